// The values that TMDB's replies are made of. Only ids and names must be sound: any other field
// that is odd counts as unknown.
import { z } from "zod";

import type { WorkKind } from "@shelf/rules/contents";
import { FILM_YEARS, MAX_LENGTH } from "@shelf/rules/limits";
import { titleKey } from "@shelf/rules/title-key";

import { PICTURE_FILE, type ListedWork } from "./source";

const LONGEST_OVERVIEW = 2000;

/** Cut to length, and without the two things that PostgreSQL cannot store. */
function storable(maxLength: number): z.ZodType<string> {
  return z
    .string()
    .transform((text) => text.slice(0, maxLength).replaceAll("\0", "").toWellFormed().trim());
}

export function orNull<Value>(schema: z.ZodType<Value>): z.ZodType<Value | null> {
  return schema.nullable().catch(null);
}

/** The entries of a list that fit the schema. A missing list is empty. */
export function validEntries<Entry>(schema: z.ZodType<Entry>): z.ZodType<Entry[]> {
  return z
    .array(orNull(schema))
    .transform((entries) => entries.filter((entry) => entry !== null))
    .catch([]);
}

export const count = z.int32().min(0);
export const positive = count.min(1);
export const name = storable(MAX_LENGTH.title).refine((text) => text !== "");

export const picturePath = orNull(
  z.string().refine((path) => path.startsWith("/") && PICTURE_FILE.test(path.slice(1))),
);

/** An unknown date arrives as "". */
export const date = orNull(
  z.iso.date().refine((day) => day >= `${FILM_YEARS.first}` && day < `${FILM_YEARS.last}`),
);

/** What a film and a series have under the same names. */
const workRow = z.object({
  id: positive,
  adult: z.boolean().catch(false),
  poster_path: picturePath,
  backdrop_path: picturePath,
  overview: storable(LONGEST_OVERVIEW).catch(""),
  genre_ids: z.array(count).catch([]),
  vote_count: count.catch(0),
});

export const filmRow = workRow.extend({
  title: name,
  original_title: orNull(name),
  release_date: date,
});

type FilmRow = z.infer<typeof filmRow>;

export const seriesRow = workRow.extend({
  name,
  original_name: orNull(name),
  first_air_date: date,
});

/** Adds a series' fields under the names that a film's have. */
export function asFilmRow<Row extends z.infer<typeof seriesRow>>(row: Row): Row & FilmRow {
  const { name: title, original_name: original_title, first_air_date: release_date } = row;
  return { ...row, title, original_title, release_date };
}

export function listedWork(kind: WorkKind, row: FilmRow): ListedWork {
  const original = row.original_title;
  return {
    kind,
    tmdbId: row.id,
    title: row.title,
    originalTitle: original && titleKey(original) !== titleKey(row.title) ? original : null,
    year: row.release_date ? Number(row.release_date.slice(0, 4)) : null,
    releaseDate: row.release_date,
    posterPath: row.poster_path,
    backdropPath: row.backdrop_path,
    overview: row.overview,
    genreIds: row.genre_ids,
    votes: row.vote_count,
  };
}
