import { and, desc, eq, exists, getTableColumns, inArray, or, type SQL, sql } from "drizzle-orm";

import type { Verdict } from "@shelf/rules/trust";

import type { Db } from "../database";
import { items } from "../schema/items";
import { profiles } from "../schema/profiles";
import { releases } from "../schema/releases";
import { upsertRows } from "./bulk";

export type ReleaseRow = typeof releases.$inferSelect;
export type SeenRelease = ReleaseRow & { mayReverify: boolean };
export type SubmitterRow = { id: string; joinedAt: Date } & Record<"verified" | "rejected", number>;

/** Barcodes share this many locks, so that large batches cannot fill PostgreSQL's lock table. */
const BARCODE_LOCKS = 61;

/**
 * A barcode's releases are judged against each other, so only one transaction writes them at a time.
 * The locks are taken in one order, which rules out a deadlock.
 */
export async function lockBarcodes(tx: Db, barcodes: string[]): Promise<void> {
  const locks = new Set(barcodes.map((barcode) => Number(barcode) % BARCODE_LOCKS));
  await tx.execute(sql`
    SELECT pg_advisory_xact_lock(hashtext('barcode'), lock)
    FROM unnest(${`{${[...locks].sort((a, b) => a - b).join()}}`}::text::int[]) lock`);
}

function seenBy(db: Db, viewerId: string, which: SQL): Promise<SeenRelease[]> {
  const { id, submittedBy, status, submitters, trustScore, format } = releases;
  const linked = and(eq(items.releaseId, id), eq(items.ownerId, viewerId));
  const ownsItem = exists(db.select({ id: items.id }).from(items).where(linked));
  const involved = or(eq(submittedBy, viewerId), ownsItem);
  return db
    .select({ ...getTableColumns(releases), mayReverify: sql<boolean>`${involved} IS TRUE` })
    .from(releases)
    .where(which)
    .orderBy(eq(status, "rejected"), desc(submitters), desc(trustScore), format);
}

export function releasesSeenBy(db: Db, viewerId: string, barcode: string): Promise<SeenRelease[]> {
  return seenBy(db, viewerId, eq(releases.barcode, barcode));
}

export async function releaseSeenBy(
  db: Db,
  viewerId: string,
  id: string,
): Promise<SeenRelease | undefined> {
  const [release] = await seenBy(db, viewerId, eq(releases.id, id));
  return release;
}

export function releasesOf(db: Db, barcodes: string[]): Promise<ReleaseRow[]> {
  return db.select().from(releases).where(inArray(releases.barcode, barcodes));
}

export function saveReleases(db: Db, rows: ReleaseRow[]): Promise<void> {
  return upsertRows(db, releases, rows);
}

export async function deleteReleases(db: Db, ids: string[]): Promise<void> {
  if (ids.length > 0) await db.delete(releases).where(inArray(releases.id, ids));
}

export async function markReverified(db: Db, id: string, reverifiedAt: Date): Promise<void> {
  await db.update(releases).set({ reverifiedAt }).where(eq(releases.id, id));
}

/** When each joined, and how many of their releases are verified and rejected. */
export function findSubmitters(db: Db, ids: string[]): Promise<SubmitterRow[]> {
  const countOf = (status: Verdict): SQL<number> =>
    sql`(count(*) FILTER (WHERE ${eq(releases.status, status)}))::int`;
  return db
    .select({
      id: profiles.id,
      joinedAt: profiles.createdAt,
      verified: countOf("verified"),
      rejected: countOf("rejected"),
    })
    .from(profiles)
    .leftJoin(releases, eq(releases.submittedBy, profiles.id))
    .where(inArray(profiles.id, ids))
    .groupBy(profiles.id);
}
