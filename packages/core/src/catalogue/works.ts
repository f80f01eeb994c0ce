import type { FilmDetails, FilmHit } from "@shelf/api/schemas/movies";
import { readMovie, type MovieRow } from "@shelf/db/queries/movies";
import type { Caller, FullWork } from "@shelf/tmdb/source";

import { Refusal } from "../refusal";
import { AGES, daysAgo } from "./ages";
import type { CatalogueContext } from "./context";
import { NO_ANSWER, INTERACTIVE_TIMEOUT_MS } from "./tmdb-guard";

export function hitOf(film: FilmHit): FilmHit {
  const { tmdbId, title, originalTitle, year, posterPath, genreIds } = film;
  return { tmdbId, title, originalTitle, year, posterPath, genreIds };
}

function detailsOf(film: FilmDetails): FilmDetails {
  const { backdropPath, overview, director, runtime } = film;
  return { ...hitOf(film), backdropPath, overview, director, runtime };
}

async function storedFilm(
  context: CatalogueContext,
  tmdbId: number,
): Promise<MovieRow | undefined> {
  if (!context.cache.stored) return undefined;
  return readMovie(context.db, tmdbId, daysAgo(context.clock, AGES.row));
}

export async function fetchFilm(
  { source, cache }: CatalogueContext,
  tmdbId: number,
  caller: Caller,
): Promise<FullWork | null> {
  const film = await source.film(tmdbId, caller);
  if (film) await cache.saveChanged([film]);
  return film;
}

/** Null means that there is no such film. When that cannot be known, it refuses. */
export async function lookUpFilm(
  context: CatalogueContext,
  tmdbId: number,
): Promise<FilmHit | null> {
  const film =
    context.cache.index.get(tmdbId) ??
    (await storedFilm(context, tmdbId)) ??
    (await context.guard.ask(fetchFilm(context, tmdbId, "batch")));
  if (film === NO_ANSWER) throw new Refusal("MOVIES_UNAVAILABLE");
  return film && hitOf(film);
}

/** A cached film still opens when TMDB is down, or has dropped its id. */
export async function describeFilm(
  context: CatalogueContext,
  tmdbId: number,
): Promise<FilmDetails> {
  const stored = await storedFilm(context, tmdbId);
  if (stored?.detailedAt && stored.detailedAt >= daysAgo(context.clock, AGES.fresh)) {
    return detailsOf(stored);
  }
  const deadline = stored && performance.now() + INTERACTIVE_TIMEOUT_MS;
  const fetched = await context.guard.ask(fetchFilm(context, tmdbId, "interactive"), deadline);
  if (fetched && fetched !== NO_ANSWER) return detailsOf(fetched);
  if (stored) return detailsOf(stored);
  throw new Refusal(fetched === NO_ANSWER ? "MOVIES_UNAVAILABLE" : "MOVIE_NOT_FOUND");
}
