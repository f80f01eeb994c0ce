import { randomInt } from "node:crypto";

import { markPagesWarmed, pagesWarmedSince } from "@shelf/db/queries/movies";
import { LAST_PAGE } from "@shelf/tmdb/source";

import { AGES, daysAgo } from "./ages";
import type { CatalogueContext } from "./context";

const ALL_PAGES = Array.from({ length: LAST_PAGE }, (_, at) => at + 1);
const PAGES_AT_ONCE = 5;
/** Each process starts at random among this many batches, so that two seldom fetch the same one. */
const BATCHES_TO_CHOOSE_FROM = 4;

async function pagesDue({ db, clock }: CatalogueContext): Promise<number[]> {
  const warmed = new Set(await pagesWarmedSince(db, daysAgo(clock, AGES.fresh)));
  return ALL_PAGES.filter((page) => !warmed.has(page));
}

async function warmPage(
  { source, cache, db, clock }: CatalogueContext,
  page: number,
): Promise<void> {
  const { films, lastPage } = await source.mostVoted(page);
  await cache.save(films);
  const pastTheEnd = page === 1 ? ALL_PAGES.slice(Math.max(1, lastPage)) : [];
  await markPagesWarmed(db, [page, ...pastTheEnd], clock.now());
}

/** The first page goes alone, since it says how many there are. */
function nextBatch(due: number[]): number[] {
  if (due[0] === 1) return [1];
  const batches = Math.min(BATCHES_TO_CHOOSE_FROM, Math.ceil(due.length / PAGES_AT_ONCE));
  const start = PAGES_AT_ONCE * randomInt(batches);
  return due.slice(start, start + PAGES_AT_ONCE);
}

/**
 * Fetches the pages of TMDB's most-voted films that no process has fetched this month. Each page
 * is recorded as it lands, so a restart or a failure loses at most one batch.
 */
export async function warmCache(
  context: CatalogueContext,
  stop: AbortSignal,
  onBatch: () => void,
): Promise<void> {
  for (let due = await pagesDue(context); due.length > 0; due = await pagesDue(context)) {
    stop.throwIfAborted();
    const outcomes = await Promise.allSettled(
      nextBatch(due).map((page) => warmPage(context, page)),
    );
    onBatch();
    const failure = outcomes.find((outcome) => outcome.status === "rejected");
    if (failure) throw failure.reason;
  }
}
