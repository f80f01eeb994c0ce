// What the search index holds: works, franchises and people.
import type { WorkCard } from "@shelf/db/queries/movies";
import type { FranchisePart, OtherTitle } from "@shelf/rules/facts";

interface Fetched {
  /** In milliseconds. */
  fetchedAt: number;
}

export interface IndexedFacts extends Fetched {
  /** Those that differ from its title. */
  otherTitles: OtherTitle[];
  directors: IndexedPerson[];
  cast: IndexedPerson[];
  franchiseId: string | null;
  /** Those that have aired, without the specials. */
  seasons: number[];
}

export type WorkSummary = Omit<WorkCard, "fetchedAt" | "facts">;

export interface IndexedWork extends WorkSummary, Fetched {
  facts: IndexedFacts | null;
}

export interface IndexedFranchise extends Fetched {
  kind: "set";
  id: string;
  title: string;
  /** Those that are released, in order. */
  parts: IndexedWork[];
  /** Those of its best-known part. */
  votes: number;
}

export interface IndexedPerson extends Fetched {
  kind: "person";
  id: string;
  /** Their name. */
  title: string;
  posterPath: string | null;
  works: IndexedWork[];
  /** The sum over their works, in which acting counts for less than directing. */
  votes: number;
  votesAsDirector: number;
}

export type Entry = IndexedWork | IndexedFranchise | IndexedPerson;

/** Brings each kind to a film's scale: far fewer people vote on series. */
const VOTE_WEIGHTS = { film: 1, series: 3, set: 1, person: 1 / 8 };
/** Titles from elsewhere are left to TMDB's search, which keeps the index small. */
const INDEXED_COUNTRIES = new Set("US GB CA AU FR DE ES IT NL SE DK NO FI PT BR MX PL".split(" "));

export function isWork<Other extends { kind: string }>(
  entry: Other,
): entry is Extract<Other, { tmdbId: number }> {
  return entry.kind === "film" || entry.kind === "series";
}

export function weightedVotes({ kind, votes }: Entry): number {
  return votes * VOTE_WEIGHTS[kind];
}

/** What being well known adds to a score: 0.08 for ten times the votes, and about 0.36 at most. */
export function popularity(entry: Entry): number {
  return 0.08 * Math.log10(weightedVotes(entry) + 1);
}

export function workEntry(work: WorkSummary | FranchisePart, fetchedAt = 0): IndexedWork {
  const { tmdbId, title, year, posterPath, genreIds } = work;
  const { kind = "film", originalTitle = null, votes = 0 } = "kind" in work ? work : {};
  return {
    kind,
    tmdbId,
    title,
    originalTitle,
    year,
    posterPath,
    genreIds,
    votes,
    fetchedAt,
    facts: null,
  };
}

/** "Steven Spielberg" gives Spielberg, "Robert Downey Jr." Downey, and "Brian De Palma" De Palma. */
export function surnameOf(name: string): string {
  return (
    /\s((?:(?:de|del|der|di|van|von|le|la)\s)*\S+?),?(?:\s[JS]r\.?)?$/i.exec(name)?.[1] ?? name
  );
}

/** Every name that it goes by, its own first. */
export function titlesOf(entry: Entry, which: "all" | "indexed" = "all"): string[] {
  if (entry.kind === "set") return [entry.title];
  if (entry.kind === "person") return [entry.title, surnameOf(entry.title)];
  const others = (entry.facts?.otherTitles ?? [])
    .filter(({ country }) => which === "all" || INDEXED_COUNTRIES.has(country ?? ""))
    .map((other) => other.title);
  return [...new Set([entry.title, entry.originalTitle ?? entry.title, ...others])];
}

export function isEnglish(locale = "en"): boolean {
  return /^en\b/i.test(locale);
}

/** The title for a locale such as fr-CA, or failing that its language, or else the English one. */
export function localTitle({ title, facts }: IndexedWork, locale?: string): string {
  if (!facts || !locale || isEnglish(locale)) return title;
  const [language, ...rest] = locale.toLowerCase().split("-");
  const titles = facts.otherTitles.filter((other) => other.language === language);
  const from = (country?: string): OtherTitle | undefined =>
    titles.find((other) => country && other.country === country.toUpperCase());
  return (from(rest.at(-1)) ?? from(language) ?? titles[0])?.title ?? title;
}
