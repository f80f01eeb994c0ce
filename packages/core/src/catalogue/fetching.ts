// Single calls to TMDB by id, which remember for a month that it has no such thing.
import { markMissing, missingSince } from "@shelf/db/queries/facts";
import { workKey } from "@shelf/rules/contents";
import type { WorkId } from "@shelf/rules/facts";
import type { Caller, FullWork } from "@shelf/tmdb/source";

import { AGES, daysAgo } from "./ages";
import type { CatalogueContext } from "./context";

export async function unlessMissing<Found>(
  { db, clock, cache }: CatalogueContext,
  key: string,
  call: () => Promise<Found | null>,
): Promise<Found | null> {
  if (!cache.stored) return call();
  if ((await missingSince(db, [key], daysAgo(clock, AGES.fresh))).length > 0) return null;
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

/** Puts it in the cache. */
export async function fetchFranchise(
  context: CatalogueContext,
  id: string,
  caller: Caller,
): Promise<void> {
  const found = await unlessMissing(context, `franchise:${id}`, () =>
    context.source.franchise(id, caller),
  );
  if (found) await context.cache.saveFranchise(found);
}
