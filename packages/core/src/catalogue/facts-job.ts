// Fetches the facts of the works in anyone's packages: when one is saved, and again every month.
import PQueue from "p-queue";

import type { Db } from "@shelf/db/database";
import { withOwnerLock } from "@shelf/db/queries/collection";
import { readFranchises, readFullWorks } from "@shelf/db/queries/facts";
import { FACTS_CHANGED, notify } from "@shelf/db/queries/notifications";
import {
  claimDueRefs,
  type DueRef,
  postponeRefs,
  rewritePackages,
} from "@shelf/db/queries/work-refs";
import { chunksOf } from "@shelf/rules/chunks";
import { workKey } from "@shelf/rules/contents";
import { withCurrentPostersAndGenres, type WorkId } from "@shelf/rules/facts";
import { type Caller, type FullWork, SourceFailure } from "@shelf/tmdb/source";

import { AGES, daysAgo } from "./ages";
import { franchiseIdsOf } from "./cached-facts";
import type { CatalogueContext } from "./context";
import { fetchFranchise, fetchWork } from "./fetching";
import { NO_ANSWER } from "./tmdb-guard";

/** About two seconds of calls, which is the longest that a new save waits for the job. */
const BATCH_SIZE = 50;
/** Each step is a transaction, and others' requests run in between. */
const ROWS_PER_STEP = 10;
const CALLS_AT_ONCE = 5;
const RETRY_AFTER_MS = 30_000;

export interface FactsNotification {
  ownerId: string;
  workKeys: string[];
}

interface FetchedFacts {
  byWork: Map<string, Omit<FullWork, "releaseDate">>;
  /** The works that need no retry: TMDB gave all their facts, or has none. */
  settled: WorkId[];
}

/** One failure does not stop the rest. Answers the ids whose calls failed. */
async function fetchEach<Id>(
  { guard }: CatalogueContext,
  ids: Id[],
  fetchOne: (id: Id) => Promise<void>,
): Promise<Id[]> {
  const queue = new PQueue({ concurrency: CALLS_AT_ONCE });
  try {
    const answers = await queue.addAll(ids.map((id) => () => guard.ask(fetchOne(id))));
    return ids.filter((_, at) => answers[at] === NO_ANSWER);
  } finally {
    queue.clear();
    await queue.onIdle();
  }
}

/** Caches this month's facts of the works, with their franchises. */
export async function fetchFacts(
  context: CatalogueContext,
  ids: WorkId[],
  caller: Caller,
): Promise<FetchedFacts> {
  const { db, clock, cache } = context;
  const since = daysAgo(clock, AGES.fresh);

  const cached = await readFullWorks(db, ids, since);
  const fetched: FullWork[] = [];
  const cachedKeys = new Set(cached.map(workKey));
  const failedWorks = await fetchEach(
    context,
    ids.filter((id) => !cachedKeys.has(workKey(id))),
    async (id) => {
      const work = await fetchWork(context, id, caller);
      if (work) fetched.push(work);
    },
  );
  for (const step of chunksOf(fetched, ROWS_PER_STEP)) await cache.save(step);
  const works = [...cached, ...fetched];

  const franchiseIds = franchiseIdsOf(works);
  const franchises = await readFranchises(db, franchiseIds, since);
  const failedFranchises = await fetchEach(
    context,
    franchiseIds.filter((id) => !franchises.some((franchise) => franchise.id === id)),
    (id) => fetchFranchise(context, id, caller),
  );

  const byWork = new Map(works.map((work) => [workKey(work), work]));
  const lacksFranchise = (id: WorkId): boolean =>
    failedFranchises.some((failed) => failed === byWork.get(workKey(id))?.franchiseId);
  return { byWork, settled: ids.filter((id) => !failedWorks.includes(id) && !lacksFranchise(id)) };
}

/** For refs of one owner, or of none. */
async function applyFacts(
  { db, clock }: CatalogueContext,
  ownerId: string | null,
  refs: DueRef[],
  { byWork, settled }: FetchedFacts,
): Promise<void> {
  const nextMonth = daysAgo(clock, -AGES.fresh);
  const apply = (step: DueRef[]) => async (tx: Db) => {
    for (const [tableName, ofTable] of Map.groupBy(step, (ref) => ref.tableName)) {
      const dueIds = ofTable.map((ref) => ref.rowId);
      const rowIds = await rewritePackages(tx, tableName, dueIds, (saved) =>
        withCurrentPostersAndGenres(saved, byWork),
      );
      await postponeRefs(tx, { tableName, rowIds, works: settled }, nextMonth);
    }
  };
  for (const step of chunksOf(refs, ROWS_PER_STEP).map(apply))
    await (ownerId === null ? db.transaction(step) : withOwnerLock(db, ownerId, step));

  const answered = new Set([...byWork.keys(), ...settled.map(workKey)]);
  const workKeys = [...answered.intersection(new Set(refs.map(workKey)))];
  if (ownerId === null || workKeys.length === 0) return;
  const notification: FactsNotification = { ownerId, workKeys };
  await notify(db, FACTS_CHANGED, JSON.stringify(notification));
}

/** Works until nothing is due. It throws when a whole batch fails, so that an outage backs off. */
export async function refreshDueFacts(context: CatalogueContext, stop: AbortSignal): Promise<void> {
  while (!stop.aborted) {
    const now = context.clock.now();
    const retryAt = new Date(now.getTime() + RETRY_AFTER_MS);
    const due = await claimDueRefs(context.db, { now, retryAt, limit: BATCH_SIZE });
    if (due.length === 0) return;

    const ids = [...new Map(due.map((ref) => [workKey(ref), ref])).values()];
    const facts = await fetchFacts(context, ids, { priority: "facts" });
    for (const [ownerId, refs] of Map.groupBy(due, (ref) => ref.ownerId))
      await applyFacts(context, ownerId, refs, facts);
    if (facts.settled.length === 0) throw new SourceFailure("refused");
  }
}
