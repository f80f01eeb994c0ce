import { setTimeout as sleep } from "node:timers/promises";

import { copyPostersToRows, shelvedFilmsDue } from "@shelf/db/queries/shelved-films";
import { SourceFailure } from "@shelf/tmdb/source";

import { AGES, daysAgo } from "./ages";
import type { CatalogueContext } from "./context";
import { fetchFilm } from "./works";

const HOUR_MS = 60 * 60 * 1000;
const RETRY_MS = { first: 1000, longest: 60_000 };

/** Runs a job now and every hour until stopped, and sooner after a failure. */
export async function repeatHourly(
  { log, guard }: CatalogueContext,
  stop: AbortSignal,
  job: () => Promise<void>,
): Promise<void> {
  for (let failures = 0; !stop.aborted;) {
    try {
      await job();
      failures = 0;
    } catch (error) {
      if (stop.aborted) return;
      if (error instanceof SourceFailure) guard.report(error);
      else log.warn({ err: error }, "The catalogue's upkeep failed, and will be tried again");
      failures += 1;
    }
    const backoff = Math.min(RETRY_MS.first * 2 ** (failures - 1), RETRY_MS.longest);
    await sleep(failures > 0 ? backoff : HOUR_MS, undefined, { signal: stop }).catch(() => {});
  }
}

async function copyFromCache({ db }: CatalogueContext): Promise<void> {
  await copyPostersToRows(db);
}

/** Keeps the films on people's shelves in the cache, and gives their items any new poster. */
export async function refreshShelvedFilms(
  context: CatalogueContext,
  stop: AbortSignal,
): Promise<void> {
  await copyFromCache(context);
  const due = await shelvedFilmsDue(context.db, daysAgo(context.clock, AGES.shelved));
  for (const tmdbId of due) {
    stop.throwIfAborted();
    // One film that TMDB cannot serve must not keep the rest from their turn.
    await context.guard.ask(fetchFilm(context, tmdbId, "background"));
  }
  if (due.length > 0) await copyFromCache(context);
}
