import type { Work } from "./contents";

export interface Person {
  tmdbId: number;
  name: string;
}

export interface FranchisePart extends Omit<Work, "kind" | "seasons"> {
  tmdbId: number;
  /** YYYY-MM-DD. Empty, or ahead, for a film that is only announced. */
  releaseDate: string | null;
}

/** What TMDB calls a collection. */
export interface Franchise {
  tmdbId: number;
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
  /** Its original and translated titles. */
  otherTitles: string[];
  /** A series' creators stand here. */
  directors: Person[];
  /** The top of the bill. */
  cast: Person[];
  /** Minutes: of the film, or of one episode. */
  runtime: number | null;
  franchise: Franchise | null;
  /** Empty for a film. */
  seasons: Season[];
}

/** By `workKey`. Any work may be missing. */
export type FactsByWork = ReadonlyMap<string, Facts>;
