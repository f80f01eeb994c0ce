import { and, eq, getTableColumns, gt, gte, inArray, sql } from "drizzle-orm";

import type { WorkId } from "@shelf/rules/facts";

import type { Db } from "../database";
import { franchises, missingIds, movies, workFacts } from "../schema/movies";
import { upsertRows } from "./bulk";
import { isAmong } from "./work-ids";

type FullWorkRow = typeof movies.$inferSelect & typeof workFacts.$inferSelect;
type FranchiseRow = typeof franchises.$inferSelect;

/** Those of the works whose facts were fetched since then. */
export function readFullWorks(db: Db, ids: WorkId[], since: Date): Promise<FullWorkRow[]> {
  return db
    .select({ ...getTableColumns(movies), ...getTableColumns(workFacts) })
    .from(workFacts)
    .innerJoin(movies, and(eq(movies.kind, workFacts.kind), eq(movies.tmdbId, workFacts.tmdbId)))
    .where(and(isAmong(workFacts, ids), isAmong(movies, ids), gte(workFacts.fetchedAt, since)));
}

export function readBriefWorks(
  db: Db,
  ids: WorkId[],
  since: Date,
): Promise<Pick<FullWorkRow, keyof WorkId | "runtime" | "franchiseId" | "seasons">[]> {
  const { kind, tmdbId, runtime, franchiseId, seasons } = workFacts;
  return db
    .select({ kind, tmdbId, runtime, franchiseId, seasons })
    .from(workFacts)
    .where(and(isAmong(workFacts, ids), gte(workFacts.fetchedAt, since)));
}

/** When the facts of any work or franchise last arrived. */
export async function newestFactsAt(db: Db): Promise<string | null> {
  const { rows } = await db.execute<{ at: string | null }>(sql`
    SELECT greatest(
      (SELECT max(fetched_at) FROM ${workFacts}), (SELECT max(fetched_at) FROM ${franchises})
    )::text AS at`);
  return rows[0]?.at ?? null;
}

export function readFranchises(db: Db, ids: string[], since: Date): Promise<FranchiseRow[]> {
  return db
    .select()
    .from(franchises)
    .where(and(inArray(franchises.id, ids), gte(franchises.fetchedAt, since)));
}

export function pageFranchises(
  db: Db,
  { afterId, since, limit }: { afterId: string; since: Date; limit: number },
): Promise<FranchiseRow[]> {
  return db
    .select()
    .from(franchises)
    .where(and(gt(franchises.id, afterId), gte(franchises.fetchedAt, since)))
    .orderBy(franchises.id)
    .limit(limit);
}

export async function saveFranchise(db: Db, row: FranchiseRow): Promise<void> {
  await upsertRows(db, franchises, [row]);
}

/** Those of the keys that TMDB was found to lack since then. */
export async function missingSince(db: Db, keys: string[], since: Date): Promise<string[]> {
  const rows = await db
    .select({ key: missingIds.key })
    .from(missingIds)
    .where(and(inArray(missingIds.key, keys), gte(missingIds.fetchedAt, since)));
  return rows.map(({ key }) => key);
}

export async function markMissing(db: Db, key: string, fetchedAt: Date): Promise<void> {
  await upsertRows(db, missingIds, [{ key, fetchedAt }], "key");
}
