import type { FilmDetails, FilmHit } from "@shelf/api/schemas/movies";
import { markMissing, wasMissingSince } from "@shelf/db/queries/facts";
import { readMovie, type MovieRow } from "@shelf/db/queries/movies";
import { filmWork, type Work, workKey } from "@shelf/rules/contents";
import { airedSeasons, type WorkId } from "@shelf/rules/facts";
import type { Caller, FullWork } from "@shelf/tmdb/source";

import { Refusal } from "../refusal";
import { AGES, daysAgo, today } from "./ages";
import { cachedWorks, type CachedWork } from "./cached-facts";
import type { CatalogueContext } from "./context";
import { type Answer, INTERACTIVE_TIMEOUT_MS, NO_ANSWER } from "./tmdb-guard";

const DIRECTORS_NAMED = 3;

export function hitOf(film: FilmHit): FilmHit {
  const { tmdbId, title, originalTitle, year, posterPath, genreIds } = film;
  return { tmdbId, title, originalTitle, year, posterPath, genreIds };
}

/** Makes the call, unless TMDB has said within a month that it has no such thing. */
export async function unlessMissing<Found>(
  { db, clock, cache }: CatalogueContext,
  key: string,
  call: () => Promise<Found | null>,
): Promise<Found | null> {
  if (!cache.stored) return call();
  if (await wasMissingSince(db, key, daysAgo(clock, AGES.fresh))) return null;
  const found = await call();
  if (!found) await markMissing(db, key, clock.now());
  return found;
}

export function fetchWork(
  context: CatalogueContext,
  id: WorkId,
  caller: Caller,
): Promise<FullWork | null> {
  return unlessMissing(context, workKey(id), () => context.source.work(id, caller));
}

/** With a deadline, the call goes on past it, so that the work is cached for next time. */
function fetchAndCache(
  context: CatalogueContext,
  id: WorkId,
  caller: Caller,
  deadline?: number,
): Promise<Answer<FullWork | null>> {
  const call = fetchWork(context, id, caller).then(async (work) => {
    if (work) await context.cache.trySave([work]);
    return work;
  });
  return context.guard.ask(call, deadline);
}

/** A film that a list or a search brought, which has no facts. */
async function listedFilm(
  context: CatalogueContext,
  tmdbId: number,
): Promise<MovieRow | undefined> {
  if (!context.cache.stored) return undefined;
  return readMovie(context.db, { kind: "film", tmdbId }, daysAgo(context.clock, AGES.row));
}

function isFresh({ clock }: CatalogueContext, { fetchedAt }: CachedWork): boolean {
  return fetchedAt === null || fetchedAt >= daysAgo(clock, AGES.fresh);
}

export async function lookUpFilm(context: CatalogueContext, tmdbId: number): Promise<Work | null> {
  const film =
    context.cache.index.get(tmdbId) ??
    (await listedFilm(context, tmdbId)) ??
    (await fetchAndCache(context, { kind: "film", tmdbId }, { priority: "list" }));
  if (film === NO_ANSWER) throw new Refusal("MOVIES_UNAVAILABLE");
  return film && filmWork(hitOf(film));
}

/**
 * A work with this month's facts. When TMDB is down or slow, or has dropped its id, older facts
 * will do, and then the fallback.
 */
async function currentWork<Fallback = never>(
  context: CatalogueContext,
  id: WorkId,
  caller: Caller,
  fallback?: Fallback,
): Promise<Omit<CachedWork, "fetchedAt"> | Fallback | null> {
  const [cached] = await cachedWorks(context, [id]);
  if (cached && isFresh(context, cached)) return cached;
  const old = cached ?? fallback;
  const deadline = old ? performance.now() + INTERACTIVE_TIMEOUT_MS : undefined;
  const fetched = await fetchAndCache(context, id, caller, deadline);
  if (fetched !== NO_ANSWER) return fetched ?? old ?? null;
  if (!old) throw new Refusal("MOVIES_UNAVAILABLE");
  return old;
}

export async function lookUpSeries(
  context: CatalogueContext,
  tmdbId: number,
): Promise<Work | null> {
  const series = await currentWork(context, { kind: "series", tmdbId }, { priority: "list" });
  if (!series) return null;
  const { kind, title, year, posterPath, genreIds } = series;
  const aired = airedSeasons(series.seasons, today(context.clock));
  const seasons = aired.map((season) => season.number).filter((number) => number > 0);
  return { kind, tmdbId, title, year, posterPath, genreIds, seasons };
}

export async function describeFilm(
  context: CatalogueContext,
  tmdbId: number,
): Promise<FilmDetails> {
  const listed = await listedFilm(context, tmdbId);
  const withoutFacts = listed && { ...listed, directors: [], runtime: null };
  const film = await currentWork(
    context,
    { kind: "film", tmdbId },
    { priority: "typing" },
    withoutFacts,
  );
  if (!film) throw new Refusal("MOVIE_NOT_FOUND");
  const { backdropPath, overview, directors, runtime } = film;
  const names = directors.slice(0, DIRECTORS_NAMED).map((person) => person.name);
  return { ...hitOf(film), backdropPath, overview, director: names.join(", ") || null, runtime };
}
