import type { SearchKind } from "@shelf/api/schemas/movies";
import type { CaseText } from "@shelf/rules/case-text";
import type { TypedWord } from "@shelf/rules/title-search/typed-words";
import { commonForm } from "@shelf/rules/title-search/vocabulary";

import type { CatalogueIndex } from "./catalogue-index";
import { type Entry, titlesOf } from "./entries";
import { partsByNumber } from "./part-numbers";

const SHORTLIST = { limit: 24, within: 0.7 };

/** The entries worth scoring, each with the titles to try. */
export function findCandidates(
  index: CatalogueIndex,
  { kinds, parts }: CaseText & { kinds: readonly SearchKind[] },
  words: TypedWord[],
  found: ReadonlySet<Entry>,
): Map<Entry, string[]> {
  const lastWord = words.findLast((word) => !word.optional);
  const number = Number(commonForm(lastWord?.key ?? ""));
  const setsByFilm = kinds.includes("set") && (parts !== null || !kinds.includes("film"));
  const candidates = index.titles.shortlist(words, {
    ...SHORTLIST,
    accepts: ({ kind }) =>
      kinds.includes(kind) || (kind === "film" && setsByFilm) || (kind === "set" && number > 0),
  });
  for (const entry of found) candidates.set(entry, titlesOf(entry));
  const add = (entry: Entry, titles: string[]): void =>
    void candidates.set(entry, [...new Set([...(candidates.get(entry) ?? []), ...titles])]);

  // A set also goes by the titles of its films: "Der Pate Trilogie".
  for (const [entry, titles] of setsByFilm ? [...candidates] : []) {
    const franchise = entry.kind === "film" && index.franchiseOf(entry);
    if (franchise) add(franchise, [franchise.title, ...titles]);
  }
  // A film also goes by its place in its franchise: "Die Hard 4".
  for (const entry of number > 0 ? [...candidates.keys()] : []) {
    const part = entry.kind === "set" && partsByNumber(entry).get(number);
    if (part) add(index.work(part) ?? part, [`${entry.title} ${number}`]);
  }

  for (const entry of candidates.keys()) {
    const isTooSmall = entry.kind === "set" && entry.parts.length < 2;
    if (isTooSmall || !kinds.includes(entry.kind)) candidates.delete(entry);
  }
  return candidates;
}
