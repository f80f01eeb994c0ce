import {
  and,
  asc,
  desc,
  eq,
  exists,
  getTableColumns,
  ne,
  notExists,
  or,
  type SQL,
  sql,
} from "drizzle-orm";

import type { FilmCard } from "@shelf/rules/item";
import type { Format } from "@shelf/rules/media";
import type { Verdict } from "@shelf/rules/trust";

import type { Db } from "../database";
import { items } from "../schema/items";
import { profiles } from "../schema/profiles";
import { releases, submissions } from "../schema/releases";

export type ReleaseRow = typeof releases.$inferSelect;
export type Submission = typeof submissions.$inferSelect;
export type SeenRelease = ReleaseRow & { mayReverify: boolean };

/** What one release is for. */
export interface ReleaseKey {
  barcode: string;
  format: Format;
}

/** A barcode's releases are judged against each other, so all writes to them take turns. */
export function withBarcodeLock<Result>(
  db: Db,
  barcode: string,
  work: (tx: Db) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (tx) => {
    await tx.execute(sql`SELECT pg_advisory_xact_lock(${barcode}::bigint)`);
    return work(tx);
  });
}

function seenBy(db: Db, viewerId: string, which: SQL): Promise<SeenRelease[]> {
  const linked = and(eq(items.releaseId, releases.id), eq(items.ownerId, viewerId));
  const ownsCopy = exists(db.select({ id: items.id }).from(items).where(linked));
  const involved = or(eq(releases.submittedBy, viewerId), ownsCopy);
  return db
    .select({ ...getTableColumns(releases), mayReverify: sql<boolean>`${involved} IS TRUE` })
    .from(releases)
    .where(which)
    .orderBy(desc(releases.trustScore), asc(releases.format));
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

export function releasesOf(db: Db, barcode: string): Promise<ReleaseRow[]> {
  return db.select().from(releases).where(eq(releases.barcode, barcode));
}

/** Oldest first. */
export function submissionsOf(db: Db, barcode: string): Promise<Submission[]> {
  return db
    .select()
    .from(submissions)
    .where(eq(submissions.barcode, barcode))
    .orderBy(submissions.createdAt, submissions.id);
}

/** Replaces what the same person said before of this barcode and format. */
export async function saveSubmission(db: Db, values: Omit<Submission, "id">): Promise<void> {
  const { barcode, format, submittedBy } = submissions;
  await db
    .insert(submissions)
    .values(values)
    .onConflictDoUpdate({ target: [barcode, format, submittedBy], set: values });
}

export async function refreshSubmittedFilm(
  db: Db,
  { barcode, tmdbId }: { barcode: string; tmdbId: number },
  film: FilmCard | null,
): Promise<void> {
  await db
    .update(submissions)
    .set({ film })
    .where(and(eq(submissions.barcode, barcode), eq(submissions.tmdbId, tmdbId)));
}

export async function saveRelease(db: Db, values: typeof releases.$inferInsert): Promise<void> {
  await db
    .insert(releases)
    .values(values)
    .onConflictDoUpdate({ target: [releases.barcode, releases.format], set: values });
}

export async function markReverified(db: Db, id: string, reverifiedAt: Date): Promise<void> {
  await db.update(releases).set({ reverifiedAt }).where(eq(releases.id, id));
}

/** When the submitter joined, and how their other releases fared. */
export async function submitterRecord(
  db: Db,
  submitterId: string,
  { barcode, format }: ReleaseKey,
): Promise<{ joinedAt: Date; verifiedReleases: number; rejectedReleases: number } | undefined> {
  const another = or(ne(releases.barcode, barcode), ne(releases.format, format));
  const countOf = (status: Verdict): SQL<number> =>
    db.$count(
      releases,
      and(eq(releases.submittedBy, submitterId), eq(releases.status, status), another),
    );
  const [record] = await db
    .select({
      joinedAt: profiles.createdAt,
      verifiedReleases: countOf("verified"),
      rejectedReleases: countOf("rejected"),
    })
    .from(profiles)
    .where(eq(profiles.id, submitterId));
  return record;
}

/** Points the owner's copies of a film that bear this barcode and format at their release. */
export async function linkCopies(
  db: Db,
  ownerId: string,
  { barcode, format, tmdbId }: ReleaseKey & { tmdbId: number },
  releaseId: string,
): Promise<void> {
  const copies = and(
    eq(items.ownerId, ownerId),
    eq(items.tmdbId, tmdbId),
    eq(items.barcode, barcode),
    eq(items.format, format),
    sql`${items.releaseId} IS DISTINCT FROM ${releaseId}`,
  );
  await db.update(items).set({ releaseId }).where(copies);
}

export async function unlinkCopy(db: Db, itemId: string): Promise<void> {
  await db.update(items).set({ releaseId: null }).where(eq(items.id, itemId));
}

/** Unless another of the owner's copies still bears that barcode and format. Says whether it went. */
export async function deleteSubmission(
  db: Db,
  ownerId: string,
  { barcode, format }: ReleaseKey,
): Promise<boolean> {
  const bears = and(
    eq(items.ownerId, ownerId),
    eq(items.barcode, barcode),
    eq(items.format, format),
  );
  const gone = await db
    .delete(submissions)
    .where(
      and(
        eq(submissions.submittedBy, ownerId),
        eq(submissions.barcode, barcode),
        eq(submissions.format, format),
        notExists(db.select({ id: items.id }).from(items).where(bears)),
      ),
    )
    .returning({ id: submissions.id });
  return gone.length > 0;
}

export async function deleteRelease(db: Db, id: string): Promise<void> {
  await db.delete(releases).where(eq(releases.id, id));
}
