import { and, asc, desc, eq, gte, inArray, lt, notExists, sql } from "drizzle-orm";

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

/** A row without facts keeps those that the cache already holds. */
export async function saveMovies(
  db: Db,
  rows: (MovieRow | (MovieRow & SourceFacts))[],
): Promise<void> {
  const distinct = [...new Map(rows.map((row) => [workKey(row), row])).values()];
  // In one order, so that two saves of the same works cannot deadlock.
  distinct.sort((a, b) => a.tmdbId - b.tmdbId || a.kind.localeCompare(b.kind));
  const full = distinct.filter((row) => "directors" in row);
  await upsertRows(db, movies, distinct, "kind, tmdb_id");
  await upsertRows(db, workFacts, full, "kind, tmdb_id");
}

export async function readMovie(db: Db, id: WorkId, since: Date): Promise<MovieRow | undefined> {
  const [row] = await db
    .select()
    .from(movies)
    .where(and(isAmong(movies, [id]), gte(movies.fetchedAt, since)));
  return row;
}

/** A second query, since PostgreSQL may scan every work's facts for each page of a join. */
async function withFacts(
  db: Db,
  cards: Omit<WorkCard, "facts">[],
  since: Date,
): Promise<WorkCard[]> {
  const rows = await db.select().from(workFacts).where(isAmong(workFacts, cards));
  const byWork = new Map(
    rows.filter((row) => row.fetchedAt >= since).map((row) => [workKey(row), row]),
  );
  return cards.map((card) => ({ ...card, facts: byWork.get(workKey(card)) ?? null }));
}

export async function readWorkCards(db: Db, ids: WorkId[], since: Date): Promise<WorkCard[]> {
  return withFacts(db, await db.select(CARD).from(movies).where(isAmong(movies, ids)), since);
}

export async function pageWorkCards(
  db: Db,
  { after, since, limit }: { after: WorkId; since: Date; limit: number },
): Promise<WorkCard[]> {
  const cards = await db
    .select(CARD)
    .from(movies)
    .where(
      and(
        sql`(${movies.kind}, ${movies.tmdbId}) > (${after.kind}, ${after.tmdbId})`,
        gte(movies.fetchedAt, since),
      ),
    )
    .orderBy(asc(movies.kind), asc(movies.tmdbId))
    .limit(limit);
  return withFacts(db, cards, since);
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
