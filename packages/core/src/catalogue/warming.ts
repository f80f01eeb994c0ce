// Fills the cache with the best-known works, so that most searches and matches need no call.
import { randomInt } from "node:crypto";

import { markPagesWarmed, pagesWarmedSince } from "@shelf/db/queries/movies";
import { WORK_KINDS, type WorkKind } from "@shelf/rules/contents";
import { LAST_PAGE, SourceFailure } from "@shelf/tmdb/source";

import { AGES, daysAgo } from "./ages";
import type { CatalogueContext } from "./context";
import { fetchFacts } from "./facts-job";
import { type IndexedWork, weightedVotes } from "./search/entries";

/** Of 20 works each. */
const PAGES = { film: LAST_PAGE, series: 100 };
const PAGES_AT_ONCE = 5;
/** Each process starts at random among this many batches, so that two seldom fetch the same one. */
const BATCHES_TO_CHOOSE_FROM = 4;
/** Facts cost a call for each work. About 7,000 works have this many votes. */
const LEAST_VOTES_FOR_FACTS = 600;
const FACTS_AT_ONCE = 20;

function pagesOf(kind: WorkKind): number[] {
  return Array.from({ length: PAGES[kind] }, (_, at) => at + 1);
}

/** The first page goes alone, since it says how many there are. */
async function nextPages({ db, clock }: CatalogueContext, kind: WorkKind): Promise<number[]> {
  const warmed = await pagesWarmedSince(db, kind, daysAgo(clock, AGES.fresh));
  const due = [...new Set(pagesOf(kind)).difference(new Set(warmed.map((row) => row.page)))];
  if (due.length === 0 || due[0] === 1) return due.slice(0, 1);
  const batches = Math.min(BATCHES_TO_CHOOSE_FROM, Math.ceil(due.length / PAGES_AT_ONCE));
  const start = PAGES_AT_ONCE * randomInt(batches);
  return due.slice(start, start + PAGES_AT_ONCE);
}

async function warmPage(
  { source, cache, db, clock }: CatalogueContext,
  kind: WorkKind,
  number: number,
): Promise<void> {
  const { rows, lastPage } = await source.mostVoted(kind, number);
  await cache.save(rows);
  const pastTheEnd = number === 1 ? pagesOf(kind).slice(Math.max(1, lastPage)) : [];
  const fetchedAt = clock.now();
  await markPagesWarmed(
    db,
    [number, ...pastTheEnd].map((page) => ({ kind, page, fetchedAt })),
  );
}

/**
 * Fetches the pages of TMDB's most-voted films and series that no process has fetched this month.
 * Each page is recorded as it lands, so a restart or a failure loses at most one batch.
 * Answers whether any page was due.
 */
export async function warmLists(
  context: CatalogueContext,
  stop: AbortSignal,
  onBatch: () => void,
): Promise<boolean> {
  let fetchedAny = false;
  for (const kind of WORK_KINDS) {
    for (let pages; (pages = await nextPages(context, kind)).length > 0;) {
      stop.throwIfAborted();
      const outcomes = await Promise.allSettled(pages.map((page) => warmPage(context, kind, page)));
      onBatch();
      const failure = outcomes.find((outcome) => outcome.status === "rejected");
      if (failure) throw failure.reason;
      fetchedAny = true;
    }
  }
  return fetchedAny;
}

/** Facts bring other titles, people, franchises and seasons into the index. The best known go first. */
export async function warmFacts(context: CatalogueContext, stop: AbortSignal): Promise<void> {
  const { index } = context.cache;
  const freshSince = daysAgo(context.clock, AGES.fresh).getTime();
  const isDue = ({ facts }: IndexedWork): boolean =>
    !facts ||
    facts.fetchedAt < freshSince ||
    (facts.franchiseId !== null && !index.franchises.has(facts.franchiseId));
  const due = WORK_KINDS.flatMap((kind) => [...index.works[kind].values()])
    .filter((work) => weightedVotes(work) >= LEAST_VOTES_FOR_FACTS && isDue(work))
    .sort((a, b) => weightedVotes(b) - weightedVotes(a));

  while (due.length > 0 && !stop.aborted) {
    const { settled } = await fetchFacts(context, due.splice(0, FACTS_AT_ONCE), {
      priority: "warming",
    });
    if (settled.length === 0) throw new SourceFailure("refused");
  }
}
