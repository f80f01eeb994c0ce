import { and, desc, eq, gte, inArray, isNotNull, notExists, sql } from "drizzle-orm";

import type { Db } from "../database";
import { items, wishes } from "../schema/items";
import { movies } from "../schema/movies";

const HOLDINGS = [items, wishes];

/** The films that someone owns, wants, listed or submitted, and that the cache has not fetched since then. */
export async function shelvedFilmsDue(db: Db, since: Date): Promise<number[]> {
  const due = new Set<number>();
  for (const table of HOLDINGS) {
    const cached = db
      .select({ tmdbId: movies.tmdbId })
      .from(movies)
      .where(and(eq(movies.tmdbId, table.tmdbId), gte(movies.fetchedAt, since)));
    const rows = await db
      .selectDistinct({ tmdbId: table.tmdbId })
      .from(table)
      .where(notExists(cached));
    for (const { tmdbId } of rows) if (tmdbId !== null) due.add(tmdbId);
  }
  return [...due];
}

/** Gives each item and wish the poster that the cache now has for its film. */
export async function copyPostersToRows(db: Db): Promise<void> {
  for (const table of HOLDINGS) {
    const lacksPoster = and(
      eq(movies.tmdbId, table.tmdbId),
      isNotNull(movies.posterPath),
      sql`${table.posterPath} IS DISTINCT FROM ${movies.posterPath}`,
    );
    const owners = await db
      .selectDistinct({ id: table.ownerId })
      .from(table)
      .innerJoin(movies, lacksPoster);
    // An owner at a time, past rows that are being edited, so that it deadlocks with no one.
    for (const owner of owners) {
      const unlocked = db
        .select({ id: table.id })
        .from(table)
        .innerJoin(movies, lacksPoster)
        .where(eq(table.ownerId, owner.id))
        .for("no key update", { of: table, skipLocked: true });
      await db
        .update(table)
        .set({ posterPath: sql`${movies.posterPath}` })
        .from(movies)
        .where(and(lacksPoster, inArray(table.id, unlocked)));
    }
  }
}

export async function latestFilmsOf(
  db: Db,
  ownerId: string,
  limit: number,
): Promise<{ tmdbId: number; title: string }[]> {
  return db
    .select({ tmdbId: sql<number>`${items.tmdbId}`, title: items.title })
    .from(items)
    .where(and(eq(items.ownerId, ownerId), isNotNull(items.tmdbId)))
    .orderBy(desc(items.createdAt), desc(items.id))
    .limit(limit);
}

export async function ownedAmong(db: Db, ownerId: string, tmdbIds: number[]): Promise<number[]> {
  const rows = await db
    .selectDistinct({ tmdbId: sql<number>`${items.tmdbId}` })
    .from(items)
    .where(and(eq(items.ownerId, ownerId), inArray(items.tmdbId, tmdbIds)));
  return rows.map((row) => row.tmdbId);
}
