import { readMovie, type MovieRow } from "@shelf/db/queries/movies";
import type { Work } from "@shelf/rules/contents";
import { allSeasons, type WorkId } from "@shelf/rules/facts";
import type { Caller, FullWork } from "@shelf/tmdb/source";

import { Refusal } from "../refusal";
import { AGES, daysAgo, today } from "./ages";
import { cachedWorks, type CachedWork } from "./cached-facts";
import type { CatalogueContext } from "./context";
import { fetchWork } from "./fetching";
import { workEntry } from "./search/entries";
import { workOf } from "./search/hits";
import { type Answer, INTERACTIVE_TIMEOUT_MS, NO_ANSWER } from "./tmdb-guard";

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
export async function listedFilm(
  context: CatalogueContext,
  tmdbId: number,
): Promise<MovieRow | undefined> {
  if (!context.cache.stored) return undefined;
  return readMovie(context.db, { kind: "film", tmdbId }, daysAgo(context.clock, AGES.row));
}

function isFresh({ clock }: CatalogueContext, { fetchedAt }: CachedWork): boolean {
  return fetchedAt === null || fetchedAt >= daysAgo(clock, AGES.fresh);
}

/**
 * A work with this month's facts. When TMDB is down or slow, or has dropped its id, older facts
 * will do, and then the fallback.
 */
export async function currentWork<Fallback = never>(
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

/** A film needs no facts, so any cached row of it will do. A series needs its seasons. */
export async function lookUpWork(
  context: CatalogueContext,
  id: WorkId,
  accountId?: string,
): Promise<Work | null> {
  const caller: Caller = { priority: "list", accountId };
  if (id.kind === "series") {
    const series = await currentWork(context, id, caller);
    const seasons = allSeasons(series?.seasons ?? [], today(context.clock));
    return series && workOf(workEntry(series), series.title, seasons);
  }
  const film =
    context.cache.index.work(id) ??
    (await listedFilm(context, id.tmdbId)) ??
    (await fetchAndCache(context, id, caller));
  if (film === NO_ANSWER) throw new Refusal("MOVIES_UNAVAILABLE");
  return film && workOf(workEntry(film));
}
