import { and, eq, inArray, isNotNull, sql } from "drizzle-orm";

import type { Db } from "../database";
import { listings } from "../schema/listings";
import { movies } from "../schema/movies";
import { releases, submissions } from "../schema/releases";

const cachedCard = sql`jsonb_build_object(
  'tmdbId', ${movies.tmdbId}, 'title', ${movies.title}, 'year', ${movies.year},
  'posterPath', ${movies.posterPath}, 'genreIds', ${movies.genreIds})`;

/**
 * Gives releases, submissions and ended listings what the cache now has for their films. A live
 * listing follows its item. Rows that are being edited wait for the next round.
 */
export async function renewFilmCopies(db: Db): Promise<void> {
  for (const table of [submissions, releases]) {
    const stale = and(eq(movies.tmdbId, table.tmdbId), sql`${table.film} <> ${cachedCard}`);
    const unlocked = db
      .select({ id: table.id })
      .from(table)
      .innerJoin(movies, stale)
      .for("no key update", { of: table, skipLocked: true });
    await db
      .update(table)
      .set({ film: cachedCard })
      .from(movies)
      .where(and(stale, inArray(table.id, unlocked)));
  }
  await db
    .update(listings)
    .set({ posterPath: sql`${movies.posterPath}` })
    .from(movies)
    .where(
      and(
        inArray(listings.status, ["closed", "withdrawn"]),
        eq(movies.tmdbId, listings.tmdbId),
        isNotNull(listings.posterPath),
        sql`${listings.posterPath} IS DISTINCT FROM ${movies.posterPath}`,
      ),
    );
}
