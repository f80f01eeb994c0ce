import { filmWork, type Work, workKey } from "../contents";
import type { Franchise } from "../facts";
import type { Item } from "../item";
import { titleKey } from "../title-key";
import { compareText } from "./order";
import { copiesOf, isFilm, type OwnedWork, ownedWorks, seasonsIn, type Shelf } from "./owned-works";

/** A film of a franchise, or a series with one season. */
export interface CompletionPart {
  work: Work;
  /** An item that holds it, alone or in a set. Empty if it is missing. */
  item: Item | undefined;
}

/** How much of a franchise or a series is on the shelf. */
export interface Completion {
  key: string;
  kind: "franchise" | "series";
  name: string;
  /** In order of release, without any that is only announced. */
  parts: CompletionPart[];
  missing: Work[];
  /** Unmatched films on the shelf that may be among the missing. */
  possibleMatches: Work[];
}

/** Finds the unmatched films of a work's year that have its title within theirs. */
function possibleMatchFinder(works: readonly OwnedWork[]): (missing: Work) => Work[] {
  const byYear = new Map<number | null, { work: Work; key: string }[]>();
  for (const { work } of works) {
    if (work.tmdbId !== null || work.year === null) continue;
    if (!byYear.has(work.year)) byYear.set(work.year, []);
    byYear.get(work.year)?.push({ work, key: titleKey(work.title) });
  }
  return ({ title, year }) => {
    const wanted = titleKey(title);
    return byYear.get(year)?.flatMap(({ work, key }) => (key.includes(wanted) ? work : [])) ?? [];
  };
}

type Started = Omit<Completion, "missing" | "possibleMatches">;

function ofFranchise(
  { id, name, parts }: Franchise,
  owned: ReadonlyMap<string, OwnedWork>,
  today: string,
): Started {
  const released = parts.flatMap(({ releaseDate, ...film }) => {
    const work = filmWork(film);
    // A film that was imported as typed is on the shelf too, if its title and year agree.
    const item = (owned.get(workKey(work)) ?? owned.get(workKey({ ...work, tmdbId: null })))?.item;
    return item || (releaseDate && releaseDate <= today) ? [{ work, item }] : [];
  });
  return { key: `franchise:${id}`, kind: "franchise", name, parts: released };
}

function ofSeries({ key, work, facts, copies }: OwnedWork): Started {
  const holders = new Map(
    copies.flatMap((copy) => seasonsIn([copy]).map((number) => [number, copy.item] as const)),
  );
  const parts = (facts?.seasons ?? [])
    .filter(({ number }) => number > 0)
    .map(({ number }) => ({ work: { ...work, seasons: [number] }, item: holders.get(number) }));
  return { key, kind: "series", name: work.title, parts };
}

/** Each franchise and series of several parts that is started. The nearest to complete come first. */
export function completionOf(
  shelf: Shelf,
  today: string,
): Record<"incomplete" | "complete", Completion[]> {
  const works = ownedWorks(copiesOf(shelf));
  const owned = new Map(works.map((work) => [work.key, work]));
  const franchises = new Map<string, Franchise>();
  for (const { facts } of works)
    if (facts?.franchise) franchises.set(facts.franchise.id, facts.franchise);

  const possibleMatchesOf = possibleMatchFinder(works);
  const started = [
    ...[...franchises.values()].map((franchise) => ofFranchise(franchise, owned, today)),
    ...works.filter((work) => !isFilm(work)).map(ofSeries),
  ]
    .map((each) => {
      const missing = each.parts.flatMap(({ work, item }) => (item ? [] : [work]));
      return {
        ...each,
        missing,
        possibleMatches: [...new Set(missing.flatMap(possibleMatchesOf))],
      };
    })
    .filter(({ parts, missing }) => parts.length > 1 && missing.length < parts.length)
    .sort(
      (a, b) =>
        a.missing.length - b.missing.length ||
        b.parts.length - a.parts.length ||
        compareText(a.name, b.name) ||
        compareText(a.key, b.key),
    );
  return {
    incomplete: started.filter(({ missing }) => missing.length > 0),
    complete: started.filter(({ missing }) => missing.length === 0),
  };
}
