import { z } from "zod";

import { filmCard, format } from "./common";

/** `starter` is the built-in list that a server with no TMDB token searches. */
export const catalogueSource = z.enum(["tmdb", "starter"]);

export const filmHit = filmCard.extend({
  tmdbId: z.int(),
  /** Only where it differs from the title. */
  originalTitle: z.string().nullable(),
});
export type FilmHit = z.infer<typeof filmHit>;

export const filmDetails = filmHit.extend({
  backdropPath: z.string().nullable(),
  overview: z.string(),
  director: z.string().nullable(),
  /** In minutes. */
  runtime: z.int().nullable(),
});
export type FilmDetails = z.infer<typeof filmDetails>;

/** What the typed text says of the copy: "alien 4k steelbook" names both. */
const copyNamed = z.object({ format: format.nullable(), edition: z.string().nullable() });

export const filmSearch = copyNamed.extend({
  results: z.array(filmHit),
  nextCursor: z.string().nullable(),
  /** TMDB failed, so these are cached films only. */
  degraded: z.boolean(),
  /** Only the index was asked, and TMDB may add to it. */
  partial: z.boolean(),
  catalogue: catalogueSource,
});
export type FilmSearch = z.infer<typeof filmSearch>;

export const lineMatch = copyNamed.extend({
  verdict: z.enum(["sure", "unsure", "unmatched"]),
  /** Best first; empty when unmatched. */
  candidates: z.array(filmHit),
  /** TMDB failed for this line, so a retry may do better. */
  degraded: z.boolean(),
});
export type LineMatch = z.infer<typeof lineMatch>;
