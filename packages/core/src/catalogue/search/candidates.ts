import type { SearchKind } from "@shelf/api/schemas/movies";
import type { CaseText } from "@shelf/rules/case-text";
import { titleWords } from "@shelf/rules/title-key";
import type { TypedWord } from "@shelf/rules/title-search/typed-words";
import { commonForm, isDistinctive } from "@shelf/rules/title-search/vocabulary";

import type { CatalogueIndex } from "./catalogue-index";
import { type Entry, type IndexedFranchise, titlesOf } from "./entries";

const SHORTLIST = 36;

function distinctiveForms(title: string): string[] {
  return titleWords(title).filter(isDistinctive).map(commonForm);
}

/** False where titles count otherwise, as when "Star Wars: Episode I" came out fourth. */
function isNumberedByRelease({ title, parts }: IndexedFranchise): boolean {
  const name = distinctiveForms(title);
  return parts.every((part, at) => {
    const words = distinctiveForms(part.title);
    const number = name.every((word, place) => words[place] === word) && words[name.length];
    return !number || !/^\d$/.test(number) || Number(number) === at + 1;
  });
}

/** The entries worth scoring, each with the titles to try. */
export function findCandidates(
  index: CatalogueIndex,
  { kinds, parts }: CaseText & { kinds: readonly SearchKind[] },
  words: TypedWord[],
  found: ReadonlySet<Entry>,
): Map<Entry, string[]> {
  const number = Number(commonForm(words.findLast((word) => !word.optional)?.key ?? ""));
  const setsByFilm = kinds.includes("set") && (parts !== null || !kinds.includes("film"));
  const candidates = index.titles.shortlist(words, {
    limit: SHORTLIST,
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
    const part = entry.kind === "set" && isNumberedByRelease(entry) && entry.parts[number - 1];
    if (part) add(index.work(part) ?? part, [`${entry.title} ${number}`]);
  }

  for (const entry of candidates.keys()) {
    const isTooSmall = entry.kind === "set" && entry.parts.length < 2;
    if (isTooSmall || !kinds.includes(entry.kind)) candidates.delete(entry);
  }
  return candidates;
}
