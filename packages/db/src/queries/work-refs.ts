import { isDeepStrictEqual } from "node:util";

import { and, eq, inArray, sql } from "drizzle-orm";

import type { PackageCopy, WorkId } from "@shelf/rules/facts";

import type { Db } from "../database";
import { items, wishes } from "../schema/items";
import { PACKAGE_TABLES, type PackageTableName, workRefs } from "../schema/work-refs";
import { isAmong } from "./work-ids";

export type DueRef = Omit<typeof workRefs.$inferSelect, "dueAt" | "savedAt"> & {
  /** Only of an item or a wish. */
  ownerId: string | null;
};

/**
 * Takes the next that are due, the latest saves first, so that one add does not wait for a large
 * import. Other processes pass over them, and they are due again at `retryAt` unless postponed.
 */
export async function claimDueRefs(
  db: Db,
  { now, retryAt, limit }: { now: Date; retryAt: Date; limit: number },
): Promise<DueRef[]> {
  const claimed = await db.execute<DueRef>(sql`
    UPDATE ${workRefs} SET due_at = ${retryAt.toISOString()}
    WHERE ctid = ANY (ARRAY(
      SELECT ctid FROM ${workRefs} WHERE due_at <= ${now.toISOString()}
      ORDER BY due_at, saved_at DESC LIMIT ${limit} FOR UPDATE SKIP LOCKED))
    RETURNING row_id AS "rowId", table_name AS "tableName", kind, tmdb_id AS "tmdbId",
      CASE table_name
        WHEN 'items' THEN (SELECT owner_id FROM ${items} WHERE id = row_id)
        WHEN 'wishes' THEN (SELECT owner_id FROM ${wishes} WHERE id = row_id)
      END AS "ownerId"`);
  return claimed.rows;
}

export async function postponeRefs(
  db: Db,
  refs: { tableName: PackageTableName; rowIds: string[]; works: WorkId[] },
  dueAt: Date,
): Promise<void> {
  const ofRows = and(eq(workRefs.tableName, refs.tableName), inArray(workRefs.rowId, refs.rowIds));
  await db
    .update(workRefs)
    .set({ dueAt })
    .where(and(ofRows, isAmong(workRefs, refs.works)));
}

/** Passes over rows that someone else is writing, and answers the ids of the rest, now locked. */
export async function rewritePackages(
  tx: Db,
  tableName: PackageTableName,
  ids: string[],
  rewrite: (saved: PackageCopy) => PackageCopy,
): Promise<string[]> {
  const table = PACKAGE_TABLES[tableName];
  const { posterPath, genreIds, contents } = table;
  const rows = await tx
    .select({ id: table.id, posterPath, genreIds, contents })
    .from(table)
    .where(inArray(table.id, ids))
    .for("no key update", { skipLocked: true });

  const changed = rows.flatMap(({ id, ...saved }) => {
    const rewritten = rewrite(saved);
    return isDeepStrictEqual(rewritten, saved) ? [] : [{ id, ...rewritten }];
  });
  if (changed.length > 0) {
    await tx.execute(sql`
      UPDATE ${table}
      SET poster_path = changed."posterPath", genre_ids = changed."genreIds", contents = changed.contents
      FROM jsonb_to_recordset(${JSON.stringify(changed)}::text::jsonb)
        AS changed (id uuid, "posterPath" text, "genreIds" integer[], contents jsonb)
      WHERE ${table.id} = changed.id`);
  }
  return rows.map((row) => row.id);
}
