import { and, asc, desc, eq, gt, gte, inArray, lt, type SQL, sql } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";

import type { Db } from "../database";
import { movies, tmdbPace, warmedPages } from "../schema/movies";

export type MovieRow = typeof movies.$inferSelect;
export type NewMovieRow = typeof movies.$inferInsert;

const CARD = {
  tmdbId: movies.tmdbId,
  title: movies.title,
  originalTitle: movies.originalTitle,
  year: movies.year,
  posterPath: movies.posterPath,
  genreIds: movies.genreIds,
  votes: movies.votes,
  fetchedAt: movies.fetchedAt,
};
export type MovieCard = Pick<MovieRow, keyof typeof CARD>;

function excluded(column: string): SQL {
  return sql.raw(`excluded.${column}`);
}

/** A row from a list keeps the details that the cache already holds. */
function detail(name: string, held: PgColumn): SQL {
  return sql`CASE WHEN excluded.detailed_at IS NULL THEN ${held} ELSE ${excluded(name)} END`;
}

export async function saveMovies(db: Db, rows: NewMovieRow[]): Promise<void> {
  const distinct = new Map(rows.map((row) => [row.tmdbId, row]));
  await db
    .insert(movies)
    // In one order, so that two saves of the same films cannot deadlock.
    .values([...distinct.values()].sort((a, b) => a.tmdbId - b.tmdbId))
    .onConflictDoUpdate({
      target: movies.tmdbId,
      set: {
        title: excluded("title"),
        originalTitle: excluded("original_title"),
        year: excluded("release_year"),
        posterPath: excluded("poster_path"),
        backdropPath: excluded("backdrop_path"),
        overview: excluded("overview"),
        genreIds: excluded("genre_ids"),
        votes: excluded("votes"),
        fetchedAt: excluded("fetched_at"),
        director: detail("director", movies.director),
        runtime: detail("runtime", movies.runtime),
        detailedAt: detail("detailed_at", movies.detailedAt),
      },
    });
}

export async function readMovie(
  db: Db,
  tmdbId: number,
  since: Date,
): Promise<MovieRow | undefined> {
  const [row] = await db
    .select()
    .from(movies)
    .where(and(eq(movies.tmdbId, tmdbId), gte(movies.fetchedAt, since)));
  return row;
}

export function readMovieCards(db: Db, tmdbIds: number[]): Promise<MovieCard[]> {
  return db.select(CARD).from(movies).where(inArray(movies.tmdbId, tmdbIds));
}

export function pageMovieCards(
  db: Db,
  { afterId, since, limit }: { afterId: number; since: Date; limit: number },
): Promise<MovieCard[]> {
  return db
    .select(CARD)
    .from(movies)
    .where(and(gt(movies.tmdbId, afterId), gte(movies.fetchedAt, since)))
    .orderBy(asc(movies.tmdbId))
    .limit(limit);
}

export async function expireMovies(db: Db, before: Date): Promise<void> {
  await db.delete(movies).where(lt(movies.fetchedAt, before));
  await db
    .update(movies)
    .set({ director: null, runtime: null, detailedAt: null })
    .where(lt(movies.detailedAt, before));
}

/** Keeps the most-voted films, and answers the ids of those that it dropped. */
export async function trimMovies(db: Db, keep: number): Promise<number[]> {
  const surplus = db
    .select({ tmdbId: movies.tmdbId })
    .from(movies)
    .orderBy(desc(movies.votes), asc(movies.tmdbId))
    .offset(keep);
  const dropped = await db
    .delete(movies)
    .where(inArray(movies.tmdbId, surplus))
    .returning({ tmdbId: movies.tmdbId });
  return dropped.map((row) => row.tmdbId);
}

export async function pagesWarmedSince(db: Db, since: Date): Promise<number[]> {
  const rows = await db.select().from(warmedPages).where(gte(warmedPages.fetchedAt, since));
  return rows.map((row) => row.page);
}

export async function markPagesWarmed(db: Db, pages: number[], fetchedAt: Date): Promise<void> {
  await db
    .insert(warmedPages)
    .values(pages.map((page) => ({ page, fetchedAt })))
    .onConflictDoUpdate({ target: warmedPages.page, set: { fetchedAt } });
}

/** Reservations run no further ahead than this, so that a clock set back cannot stall every call. */
const MAX_RESERVATION_MS = 5000;

/** Reserves the next call to TMDB, and answers how many milliseconds it must wait. */
export async function reserveTmdbCall(
  db: Db,
  pace: { gapMs: number; burst: number },
): Promise<number> {
  const now = sql`extract(epoch FROM clock_timestamp())::float8 * 1000`;
  const nextFree = sql`greatest(${now}, least(${tmdbPace.bookedUntil}, ${now} + ${MAX_RESERVATION_MS}))`;
  const [reservation] = await db
    .insert(tmdbPace)
    .values({ bookedUntil: sql`${now} + ${pace.gapMs}` })
    .onConflictDoUpdate({
      target: tmdbPace.id,
      set: { bookedUntil: sql`${nextFree} + ${pace.gapMs}` },
    })
    .returning({
      aheadMs: sql<number>`${tmdbPace.bookedUntil} - ${now}`,
      // A reservation lost in a crash harms nothing, so this commit need not wait for the disk.
      unsynced: sql`set_config('synchronous_commit', 'off', true)`,
    });
  return (reservation?.aheadMs ?? 0) - pace.burst * pace.gapMs;
}
