import { and, asc, desc, eq, gt, gte, inArray, lt, notExists, sql } from "drizzle-orm";

import { workKey, type WorkKind } from "@shelf/rules/contents";
import type { SourceFacts, WorkId } from "@shelf/rules/facts";

import type { Db } from "../database";
import {
  franchises,
  missingIds,
  movies,
  tmdbRateLimit,
  warmedPages,
  workFacts,
} from "../schema/movies";
import { workRefs } from "../schema/work-refs";
import { upsertRows } from "./bulk";
import { isAmong } from "./work-ids";

export type MovieRow = typeof movies.$inferSelect;

const isFilm = eq(movies.kind, "film");

const CARD = {
  kind: movies.kind,
  tmdbId: movies.tmdbId,
  title: movies.title,
  originalTitle: movies.originalTitle,
  year: movies.year,
  posterPath: movies.posterPath,
  genreIds: movies.genreIds,
  votes: movies.votes,
  fetchedAt: movies.fetchedAt,
};

/** What the search index needs of a work. */
export interface WorkCard extends Pick<MovieRow, keyof typeof CARD> {
  facts: (SourceFacts & { fetchedAt: Date }) | null;
}

const OF_THE_WORK = and(eq(workFacts.kind, movies.kind), eq(workFacts.tmdbId, movies.tmdbId));

/** A row without facts keeps those that the cache already holds. */
export async function saveMovies(
  db: Db,
  rows: (MovieRow | (MovieRow & SourceFacts))[],
): Promise<void> {
  const distinct = [...new Map(rows.map((row) => [workKey(row), row])).values()];
  // In one order, so that two saves of the same works cannot deadlock.
  distinct.sort((a, b) => a.tmdbId - b.tmdbId || a.kind.localeCompare(b.kind));
  const withFacts = distinct.filter((row) => "directors" in row);
  await upsertRows(db, movies, distinct, "kind, tmdb_id");
  await upsertRows(db, workFacts, withFacts, "kind, tmdb_id");
}

export async function readMovie(db: Db, id: WorkId, since: Date): Promise<MovieRow | undefined> {
  const [row] = await db
    .select()
    .from(movies)
    .where(and(isAmong(movies, [id]), gte(movies.fetchedAt, since)));
  return row;
}

export function readWorkCards(db: Db, ids: WorkId[]): Promise<WorkCard[]> {
  return db
    .select({ ...CARD, facts: workFacts })
    .from(movies)
    .leftJoin(workFacts, OF_THE_WORK)
    .where(isAmong(movies, ids));
}

export function pageWorkCards(
  db: Db,
  { after, since, limit }: { after: WorkId; since: Date; limit: number },
): Promise<WorkCard[]> {
  const follows = and(eq(movies.kind, after.kind), gt(movies.tmdbId, after.tmdbId));
  return db
    .select({ ...CARD, facts: workFacts })
    .from(movies)
    .leftJoin(
      workFacts,
      and(OF_THE_WORK, gt(workFacts.tmdbId, after.tmdbId), gte(workFacts.fetchedAt, since)),
    )
    .where(and(follows, gte(movies.fetchedAt, since)))
    .orderBy(asc(movies.tmdbId))
    .limit(limit);
}

export async function expireMovies(db: Db, before: Date): Promise<void> {
  for (const table of [movies, workFacts, franchises, missingIds]) {
    await db.delete(table).where(lt(table.fetchedAt, before));
  }
}

/** Keeps the most-voted films and those in any package, and answers the ids of those that it dropped. */
export async function trimMovies(db: Db, keep: number): Promise<number[]> {
  const refs = db
    .select()
    .from(workRefs)
    .where(and(eq(workRefs.kind, movies.kind), eq(workRefs.tmdbId, movies.tmdbId)));
  const surplus = db
    .select({ tmdbId: movies.tmdbId })
    .from(movies)
    .where(isFilm)
    .orderBy(desc(movies.votes), asc(movies.tmdbId))
    .offset(keep);
  const dropped = await db
    .delete(movies)
    .where(and(isFilm, inArray(movies.tmdbId, surplus), notExists(refs)))
    .returning({ tmdbId: movies.tmdbId });
  return dropped.map((row) => row.tmdbId);
}

export function pagesWarmedSince(db: Db, kind: WorkKind, since: Date): Promise<{ page: number }[]> {
  return db
    .select({ page: warmedPages.page })
    .from(warmedPages)
    .where(and(eq(warmedPages.kind, kind), gte(warmedPages.fetchedAt, since)));
}

export function markPagesWarmed(db: Db, rows: (typeof warmedPages.$inferSelect)[]): Promise<void> {
  return upsertRows(db, warmedPages, rows, "kind, page");
}

/** Reservations run no further ahead than this, so that a clock set back cannot stall every call. */
const MAX_RESERVATION_MS = 5000;

/** Reserves the next call to TMDB, and answers how many milliseconds it must wait. */
export async function reserveTmdbCall(
  db: Db,
  limit: { gapMs: number; burst: number },
): Promise<number> {
  const now = sql`extract(epoch FROM clock_timestamp())::float8 * 1000`;
  const nextFree = sql`greatest(${now}, least(${tmdbRateLimit.bookedUntil}, ${now} + ${MAX_RESERVATION_MS}))`;
  const [reservation] = await db
    .insert(tmdbRateLimit)
    .values({ bookedUntil: sql`${now} + ${limit.gapMs}` })
    .onConflictDoUpdate({
      target: tmdbRateLimit.id,
      set: { bookedUntil: sql`${nextFree} + ${limit.gapMs}` },
    })
    .returning({
      aheadMs: sql<number>`${tmdbRateLimit.bookedUntil} - ${now}`,
      // A reservation lost in a crash harms nothing, so this commit need not wait for the disk.
      unsynced: sql`set_config('synchronous_commit', 'off', true)`,
    });
  return (reservation?.aheadMs ?? 0) - limit.burst * limit.gapMs;
}
