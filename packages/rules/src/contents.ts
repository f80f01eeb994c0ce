import { MAX_LENGTH } from "./limits";
import { readable } from "./readable";
import { titleKey } from "./title-key";

export const WORK_KINDS = ["film", "series"] as const;
export type WorkKind = (typeof WORK_KINDS)[number];

/** A film, or a TV series with its seasons, as the owner's record has it. It outlives the movie cache. */
export interface Work {
  kind: WorkKind;
  /** Empty for a work that TMDB lacks. A film and a series can have the same id. */
  tmdbId: number | null;
  title: string;
  year: number | null;
  posterPath: string | null;
  genreIds: number[];
  /** Only of a series: the seasons in the case, rising. Season 0 is its specials. */
  seasons?: number[];
}

/** What is in one case and what the case says. Items, wishes, releases, listings and feed events are all one. */
export interface Package {
  title: string;
  year: number | null;
  posterPath: string | null;
  genreIds: number[];
  /** Empty for a disc added by hand. */
  contents: Work[];
}

/** Equal for the same work, wherever it is held. */
export function workKey({
  kind,
  tmdbId,
  title = "",
  year,
}: Pick<Work, "kind" | "tmdbId"> & Partial<Pick<Work, "title" | "year">>): string {
  return `${kind}:${tmdbId ?? `${titleKey(title) || title}:${year ?? ""}`}`;
}

/** Equal for the same works and seasons, in any order. Empty for a disc added by hand. */
export function contentsKey(contents: readonly Work[]): string {
  return contents
    .map((work) => [workKey(work), ...(work.seasons ?? [])].join("."))
    .sort()
    .join(",");
}

/** Each work once, where it first stands. A series gets the seasons of all its mentions, rising. */
export function distinctWorks(works: readonly Work[]): Work[] {
  const distinct = new Map<string, Work>();
  for (const work of works) {
    const first = distinct.get(workKey(work)) ?? work;
    const seasons = [...new Set(first.seasons?.concat(work.seasons ?? []))].sort((a, b) => a - b);
    distinct.set(workKey(work), first.seasons ? { ...first, seasons } : first);
  }
  return [...distinct.values()];
}

export function filmWork({ tmdbId, title, year, posterPath, genreIds }: Omit<Work, "kind">): Work {
  return { kind: "film", tmdbId, title, year, posterPath, genreIds };
}

export function isSet({ contents }: Pick<Package, "contents">): boolean {
  return contents.length > 1;
}

/** The API's `tmdbId`: the film's id when the case holds exactly one film. */
export function soleFilmId(contents: readonly Work[]): number | null {
  return contents.length === 1 && contents[0]?.kind === "film" ? contents[0].tmdbId : null;
}

/** "Season 2", "Seasons 1–3, 5" or "Specials". Empty for no seasons. */
export function seasonsLabel(seasons: readonly number[] = []): string {
  const numbered = seasons.filter((season) => season > 0);
  if (numbered.length === 0) return seasons.length > 0 ? "Specials" : "";
  const firsts = numbered.filter((season) => !numbered.includes(season - 1));
  const lasts = numbered.filter((season) => !numbered.includes(season + 1));
  const runs = firsts.map((first, n) => (first === lasts[n] ? first : `${first}–${lasts[n]}`));
  return `${numbered.length === 1 ? "Season" : "Seasons"} ${runs.join(", ")}`;
}

/** "4 films", "Season 2" or "1 film, 1 series". Empty for one film, or a disc added by hand. */
export function contentsLabel(contents: readonly Work[]): string {
  const [first] = contents;
  if (contents.length < 2) {
    return first?.kind === "series" ? seasonsLabel(first.seasons) || "TV series" : "";
  }
  const films = contents.filter(({ kind }) => kind === "film").length;
  const series = contents.length - films;
  return [
    films > 0 && `${films} ${films === 1 ? "film" : "films"}`,
    series > 0 && `${series} series`,
  ]
    .filter(Boolean)
    .join(", ");
}

/** What follows a title in a row or a spoken label: the year, and "4 films" unless the title ends so. */
export function packageDetails({
  title,
  year,
  contents = [],
}: Pick<Package, "title"> & Partial<Package>): string[] {
  const inside = contentsLabel(contents);
  return [`${year ?? ""}`, title.endsWith(` ${inside}`) ? "" : inside].filter(Boolean);
}

function caseTitle({ title, seasons }: Work): string {
  return [title, seasonsLabel(seasons)].filter(Boolean).join(": ");
}

/** A case of these works, titled after them until its owner says otherwise. */
export function packageOf(contents: Work[]): Package {
  return {
    title: readable(contents.map(caseTitle).join(" / "), MAX_LENGTH.title),
    year: contents[0]?.year ?? null,
    posterPath: contents.find((work) => work.posterPath)?.posterPath ?? null,
    genreIds: [...new Set(contents.flatMap((work) => work.genreIds))],
    contents,
  };
}

/** A case that holds just this film. */
export function filmPackage(film: Omit<Work, "kind">): Package {
  return packageOf([filmWork(film)]);
}

/** A disc added by hand. */
export function handPackage(title: string, year: number | null): Package {
  return { ...packageOf([]), title, year };
}

/** Only the package of an item, a wish or the like. */
export function pickPackage({ title, year, posterPath, genreIds, contents }: Package): Package {
  return { title, year, posterPath, genreIds, contents };
}

/** The package with other works in it. Its title and year follow them, unless they were its own. */
export function withContents(pkg: Package, contents: Work[]): Package {
  if (contents.length === 0) return handPackage(pkg.title, pkg.year);
  const [before, after] = [packageOf(pkg.contents), packageOf(contents)];
  return {
    ...after,
    title: pkg.title === before.title || pkg.title === "" ? after.title : pkg.title,
    year: pkg.year === before.year ? after.year : pkg.year,
  };
}

/** A case for each of these seasons. */
export function seasonPackages(series: Work, seasons: readonly number[]): Package[] {
  return seasons.map((season) => packageOf([{ ...series, seasons: [season] }]));
}

export function toggledSeason(seasons: readonly number[], season: number): number[] {
  const others = seasons.filter((other) => other !== season);
  return seasons.includes(season) ? others : [...others, season].sort((a, b) => a - b);
}
