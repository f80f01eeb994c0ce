import { type Package, packageOf, type Work, workKey, type WorkKind } from "./contents";

/** A film and a series can have the same id, so only the two together name a work. */
export interface WorkId {
  kind: WorkKind;
  tmdbId: number;
}

export interface Person {
  /** TMDB's id in digits, or where that is unknown one made from the name: "name-ridley-scott". */
  id: string;
  name: string;
}

export interface FranchisePart extends Omit<Work, "kind" | "seasons"> {
  tmdbId: number;
  /** YYYY-MM-DD. Empty, or ahead, for a film that is only announced. */
  releaseDate: string | null;
}

/** What TMDB calls a collection. */
export interface Franchise {
  /** Formed like a person's. */
  id: string;
  /** "Alien", where TMDB has "Alien Collection". */
  name: string;
  /** In order of release. */
  parts: FranchisePart[];
}

export interface Season {
  number: number;
  year: number | null;
  episodes: number | null;
}

/** What TMDB says of a work. It is read-only, and no save waits for it. */
export interface Facts extends Omit<Work, "seasons"> {
  tmdbId: number;
  /** Its original, translated and alternative titles. */
  otherTitles: string[];
  /** Of a series, its creators. */
  directors: Person[];
  /** The first few, as billed. */
  cast: Person[];
  /** Minutes: of the film, or of one episode. */
  runtime: number | null;
  franchise: Franchise | null;
  /** Those that have aired, with any specials as season 0. Empty for a film. */
  seasons: Season[];
}

/** By `workKey`. Any work may be missing. */
export type FactsByWork = ReadonlyMap<string, Facts>;

export interface Fetched {
  /** When the server had it from TMDB. Empty for the starter catalogue, which does not expire. */
  fetchedAt: string | null;
}

/** Facts as they are sent and stored: a franchise is a record of its own, shared by its films. */
export interface FactsRecord extends Omit<Facts, "franchise">, Fetched {
  franchiseId: string | null;
}
export interface FranchiseRecord extends Franchise, Fetched {}

export interface OtherTitle {
  title: string;
  type: "original" | "translated" | "alternative";
  /** Such as "fr". TMDB gives none for an alternative title. */
  language: string | null;
  /** Such as "CA". */
  country: string | null;
}

/** A season as TMDB lists it, which it does from the day that one is announced. */
export interface ListedSeason extends Omit<Season, "year"> {
  airDate: string | null;
}

/** Facts as the server keeps them. */
export interface SourceFacts extends Pick<
  FactsRecord,
  "directors" | "cast" | "runtime" | "franchiseId"
> {
  imdbId: string | null;
  otherTitles: OtherTitle[];
  seasons: ListedSeason[];
}

/** In days: when the server fetches TMDB's content again, and the longest that anyone keeps it. */
export const FACTS_AGES = { fresh: 30, kept: 180 } as const;

/** Some old seasons have no date. One that is only announced has no episode yet, or one placeholder. */
export function airedSeasons(seasons: readonly ListedSeason[], today: string): Season[] {
  return seasons
    .filter(({ airDate, episodes }) => (airDate ? airDate <= today : (episodes ?? 0) > 1))
    .map(({ number, airDate, episodes }) => ({
      number,
      year: airDate ? Number(airDate.slice(0, 4)) : null,
      episodes,
    }));
}

/** What "the complete series" holds: the aired seasons, without the specials. */
export function allSeasons(seasons: readonly ListedSeason[], today: string): number[] {
  return airedSeasons(seasons, today).flatMap(({ number }) => number || []);
}

/** The part of a package that follows TMDB. */
export type PackageCopy = Pick<Package, "posterPath" | "genreIds" | "contents">;

/**
 * Gives each work its current poster and genres. The package takes them too, unless it was given
 * its own. Titles, years and seasons are the owner's record, and stay.
 */
export function withCurrentPostersAndGenres(
  saved: PackageCopy,
  current: ReadonlyMap<string, Pick<Work, "posterPath" | "genreIds">>,
): PackageCopy {
  const contents = saved.contents.map((work) => {
    const { posterPath, genreIds } = current.get(workKey(work)) ?? work;
    return {
      ...work,
      posterPath: posterPath ?? work.posterPath,
      genreIds: genreIds.length > 0 ? genreIds : work.genreIds,
    };
  });
  const [before, after] = [packageOf(saved.contents), packageOf(contents)];
  const hasOwnPoster = saved.posterPath !== null && saved.posterPath !== before.posterPath;
  const hasOwnGenres = saved.genreIds.length > 0 && `${saved.genreIds}` !== `${before.genreIds}`;
  return {
    posterPath: (hasOwnPoster ? saved : after).posterPath,
    genreIds: (hasOwnGenres ? saved : after).genreIds,
    contents,
  };
}
