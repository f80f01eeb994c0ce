import type { Condition, Format } from "./media";

/** What a shelf entry remembers of its film, so that it outlives the movie cache. */
export interface FilmCard {
  /** Empty for a disc added by hand. */
  tmdbId: number | null;
  title: string;
  year: number | null;
  posterPath: string | null;
  genreIds: number[];
}

/** One owned copy. Amounts are decimal strings such as "12.00"; null is unknown, and zero is free. */
export interface Item extends FilmCard {
  id: string;
  format: Format;
  edition: string | null;
  condition: Condition;
  purchasePrice: string | null;
  estimatedValue: string | null;
  currency: string;
  /** YYYY-MM-DD, with no time zone. */
  purchaseDate: string | null;
  notes: string;
  /** Thirteen digits. */
  barcode: string | null;
  releaseId: string | null;
  /** Its active or reserved listing. */
  listingId: string | null;
  createdAt: string;
  updatedAt: string;
}

export interface Wish extends FilmCard {
  id: string;
  tmdbId: number;
  preferredFormat: Format | null;
  note: string;
  createdAt: string;
  updatedAt: string;
}
