import { sql } from "drizzle-orm";
import { boolean, check, doublePrecision, integer, pgTable, text } from "drizzle-orm/pg-core";

import { instant } from "./columns";

/** What TMDB has told us. Rows expire, so no other table may depend on one. */
export const movies = pgTable("movies", {
  tmdbId: integer().primaryKey(),
  title: text().notNull(),
  originalTitle: text(),
  year: integer("release_year"),
  posterPath: text(),
  backdropPath: text(),
  overview: text().notNull(),
  genreIds: integer().array().notNull(),
  votes: integer().notNull(),
  fetchedAt: instant().notNull(),
  director: text(),
  runtime: integer(),
  /** When the director and runtime were fetched. Lists carry neither, so they age apart. */
  detailedAt: instant(),
});

/** The pages of TMDB's most-voted list that are in the cache, so that warming can resume. */
export const warmedPages = pgTable("warmed_pages", {
  page: integer().primaryKey(),
  fetchedAt: instant().notNull(),
});

/** A single row, through which every server process paces its calls to TMDB. */
export const tmdbPace = pgTable(
  "tmdb_pace",
  {
    id: boolean().primaryKey().default(true),
    /** Milliseconds since 1970, by the database's clock. */
    bookedUntil: doublePrecision().notNull(),
  },
  (table) => [check("one_tmdb_pace", sql`${table.id}`)],
);
