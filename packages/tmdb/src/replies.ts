import { z } from "zod";

import type { Franchise } from "@shelf/rules/facts";

import { count, filmRow, listedWork, name, orNull, positive } from "./reply-fields";
import { franchisePart, LAST_PAGE, type FilmPage, type ListedWork } from "./source";

/** One broken row costs only itself, but a list of nothing else must not read as "no results". */
const rows = z
  .array(orNull(filmRow))
  .refine((films) => films.length === 0 || films.some((film) => film !== null))
  .transform((films) =>
    films.flatMap((film) => (film && !film.adult ? [listedWork("film", film)] : [])),
  );

export const pageReply: z.ZodType<FilmPage> = z
  .object({ results: rows, total_pages: count })
  .transform((page) => ({ films: page.results, lastPage: Math.min(page.total_pages, LAST_PAGE) }));

/** A film can open in one country months before the dates that the list covers. */
const MAX_NEW_RELEASE_AGE_MS = 120 * 24 * 60 * 60 * 1000;

/** TMDB lists all that cinemas show, revivals too. This keeps what is new. */
export const nowPlayingReply: z.ZodType<ListedWork[]> = z
  .object({ results: rows, dates: z.object({ minimum: z.iso.date() }) })
  .transform(({ results, dates }) =>
    results.filter(
      ({ releaseDate }) =>
        releaseDate !== null &&
        Date.parse(releaseDate) >= Date.parse(dates.minimum) - MAX_NEW_RELEASE_AGE_MS,
    ),
  );

export const findReply: z.ZodType<ListedWork | null> = z
  .object({ movie_results: rows })
  .transform((found) => found.movie_results[0] ?? null);

/** A film with no date is only announced, and goes last. */
function byRelease(one: ListedWork, other: ListedWork): number {
  return (one.releaseDate ?? "9999").localeCompare(other.releaseDate ?? "9999");
}

export const franchiseReply: z.ZodType<Franchise> = z
  .object({ id: positive, name, parts: rows })
  .transform((franchise) => ({
    id: `${franchise.id}`,
    name: franchise.name.replace(/( -)? Collection$/i, ""),
    parts: franchise.parts.toSorted(byRelease).map(franchisePart),
  }));

/** TMDB's own "not found" and "invalid id". A 404 without them comes from something in between. */
export const notFoundReply = z.object({ status_code: z.literal([34, 6]) });
