import { z } from "zod";

import { type Package, type Work, WORK_KINDS } from "@shelf/rules/contents";
import { MAX_LENGTH, MAX_SEASON, MAX_WORKS } from "@shelf/rules/limits";

import { filmCard, text, tmdbId, year } from "./common";

/** TMDB has 27, and a large set can hold them all. */
const MAX_GENRES = 40;

export const title = text(MAX_LENGTH.title).trim().min(1, "Give a title");
export const imagePath = text(100).regex(
  /^\/[\w-]+\.\w+$/,
  "Use a TMDB image path, such as /abc.jpg",
);
export const genreIds = z.array(tmdbId).max(MAX_GENRES);

/** A work as a caller names it. With a title, saving never waits for the movie database. */
const namedWork = z
  .object({
    kind: z.enum(WORK_KINDS),
    tmdbId: tmdbId.nullish(),
    title: title.optional(),
    year: year.nullish(),
    posterPath: imagePath.nullish(),
    genreIds: genreIds.optional(),
    seasons: z
      .array(z.int().min(0).max(MAX_SEASON))
      .max(MAX_SEASON + 1)
      .optional()
      .describe("Of a series. Left out, it is all of them"),
  })
  .refine((named) => named.tmdbId || named.title !== undefined, {
    path: ["title"],
    message: "Give a tmdbId, or a title for a work that TMDB lacks",
  });
export type NamedWork = z.infer<typeof namedWork>;

export const namedContents = z.array(namedWork).max(MAX_WORKS, `Name at most ${MAX_WORKS} works`);

export const work = filmCard.extend({
  kind: z.enum(WORK_KINDS),
  seasons: z.array(z.int()).optional(),
}) satisfies z.ZodType<Work>;

export const packageCard = filmCard.extend({
  contents: z.array(work),
}) satisfies z.ZodType<Package>;
