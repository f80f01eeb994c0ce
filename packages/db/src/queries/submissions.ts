import { and, eq, inArray, isNull, or, sql } from "drizzle-orm";

import { pickShared, type SharedItem } from "@shelf/rules/shared-item";

import type { Db } from "../database";
import { items } from "../schema/items";
import { releases, submissions } from "../schema/releases";
import { upsertRows } from "./bulk";

export type Submission = typeof submissions.$inferSelect;
export type ClaimingItem = SharedItem & { id: string; barcode: string };

const hasContents = sql`${items.contents} <> '[]'`;

/** Oldest first. */
export function submissionsOf(
  db: Db,
  barcodes: string[],
  submitterId?: string,
): Promise<Submission[]> {
  const { id, barcode, submittedBy, createdAt } = submissions;
  return db
    .select()
    .from(submissions)
    .where(and(inArray(barcode, barcodes), submitterId ? eq(submittedBy, submitterId) : undefined))
    .orderBy(createdAt, id);
}

export function saveSubmissions(db: Db, rows: Submission[]): Promise<void> {
  return upsertRows(db, submissions, rows);
}

export async function deleteSubmissions(db: Db, ids: string[]): Promise<void> {
  if (ids.length > 0) await db.delete(submissions).where(inArray(submissions.id, ids));
}

/** The owner's items with these barcodes, except imports and discs added by hand. Oldest edit first. */
export function claimingItems(
  db: Db,
  ownerId: string,
  barcodes: string[],
): Promise<ClaimingItem[]> {
  const { id, barcode, importId, updatedAt } = items;
  return db
    .select({ ...pickShared(items), id, barcode: sql<string>`${barcode}` })
    .from(items)
    .where(
      and(eq(items.ownerId, ownerId), inArray(barcode, barcodes), hasContents, isNull(importId)),
    )
    .orderBy(updatedAt);
}

/**
 * An item is linked to a release for as long as its owner claims its barcode on its format. This
 * renews the links of the items with these barcodes or ids, and gives those that it wrote.
 */
export async function linkItems(
  db: Db,
  ownerId: string,
  barcodes: string[],
  ids: string[] = [],
): Promise<Map<string, string | null>> {
  const claimed = sql`(
    SELECT ${releases.id} FROM ${submissions} JOIN ${releases} USING (barcode, format)
    WHERE ${submissions.submittedBy} = ${items.ownerId} AND ${hasContents}
      AND barcode = ${items.barcode} AND format = ${items.format})`;
  const stale = and(
    inArray(items.barcode, barcodes),
    sql`${items.releaseId} IS DISTINCT FROM ${claimed}`,
  );
  const linked = await db
    .update(items)
    .set({ releaseId: claimed })
    .where(and(eq(items.ownerId, ownerId), or(inArray(items.id, ids), stale)))
    .returning({ id: items.id, releaseId: items.releaseId });
  return new Map(linked.map(({ id, releaseId }) => [id, releaseId]));
}
