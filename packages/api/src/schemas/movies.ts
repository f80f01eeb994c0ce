import { z } from "zod";

import { filmCard, format } from "./common";
import { packageCard } from "./contents";
import { airedSeasons, people } from "./facts";

/** `starter` is the built-in list that a server with no TMDB token searches. */
export const catalogueSource = z.enum(["tmdb", "starter"]);

export const filmHit = filmCard.extend({
  tmdbId: z.int(),
  /** Only where it differs from the title. */
  originalTitle: z.string().nullable(),
});
export type FilmHit = z.infer<typeof filmHit>;

export const SEARCH_KINDS = ["film", "series", "set", "person"] as const;
export type SearchKind = (typeof SEARCH_KINDS)[number];

/** A film, seasons of a series, or a set, ready to be an item. */
export const packageHit = packageCard.extend({
  kind: z.enum(SEARCH_KINDS).exclude(["person"]),
  tmdbId: z.int().nullable().describe("Of the film or the series. Null for a set"),
  originalTitle: z.string().nullable(),
  otherTitle: z.string().nullable().describe("A title to show beneath the one that matched"),
  director: z.string().nullable().describe("Null until the server has the film's facts"),
  franchiseId: z.string().nullable(),
});
export type PackageHit = z.infer<typeof packageHit>;

const personHit = filmCard.extend({
  kind: z.literal("person"),
  id: z.string(),
  title: z.string().describe("The person's name"),
  role: z.enum(["director", "actor"]),
  knownFor: z.array(z.string()),
});
export type PersonHit = z.infer<typeof personHit>;
export type SearchHit = PackageHit | PersonHit;

const workDetails = packageHit.extend({
  backdropPath: z.string().nullable(),
  overview: z.string(),
});
const named = z.object({ id: z.string(), name: z.string() });

export const filmDetails = workDetails.extend({
  tmdbId: z.int(),
  /** In minutes. */
  runtime: z.int().nullable(),
  directors: people,
  cast: people,
  franchise: named.nullable(),
});
export type FilmDetails = z.infer<typeof filmDetails>;

export const seriesDetails = workDetails.extend({ seasons: airedSeasons });
export type SeriesDetails = z.infer<typeof seriesDetails>;

export const personDetails = named.extend({
  posterPath: z.string().nullable(),
  directed: z.array(packageHit),
  actedIn: z.array(packageHit),
});
export type PersonDetails = z.infer<typeof personDetails>;

export const franchiseDetails = named.extend({ parts: z.array(packageHit) });
export type FranchiseDetails = z.infer<typeof franchiseDetails>;

export const filmDirector = z.object({ tmdbId: z.int(), director: z.string().nullable() });
export type FilmDirector = z.infer<typeof filmDirector>;

/** What the typed text says of the copy: "alien 4k steelbook" names both. */
const copyNamed = z.object({ format: format.nullable(), edition: z.string().nullable() });

export const filmSearch = copyNamed.extend({
  results: z.array(z.discriminatedUnion("kind", [packageHit, personHit])),
  nextCursor: z.string().nullable(),
  /** TMDB failed, so these come from the cache alone. */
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
