import { sql } from "drizzle-orm";
import {
  boolean,
  check,
  doublePrecision,
  foreignKey,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
} from "drizzle-orm/pg-core";

import { WORK_KINDS } from "@shelf/rules/contents";
import type { FranchisePart, ListedSeason, OtherTitle, Person } from "@shelf/rules/facts";

import { instant } from "./columns";

/** The films and series that TMDB has listed. Rows expire, so nothing that users save refers to one. */
export const movies = pgTable(
  "movies",
  {
    kind: text({ enum: WORK_KINDS }).notNull().default("film"),
    tmdbId: integer().notNull(),
    title: text().notNull(),
    originalTitle: text(),
    year: integer(),
    posterPath: text(),
    backdropPath: text(),
    overview: text().notNull(),
    genreIds: integer().array().notNull(),
    votes: integer().notNull(),
    fetchedAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.kind, table.tmdbId] })],
);

/** Lists carry no facts, so these are fetched and expire apart from their row in `movies`. */
export const workFacts = pgTable(
  "work_facts",
  {
    kind: text({ enum: WORK_KINDS }).notNull(),
    tmdbId: integer().notNull(),
    otherTitles: jsonb().$type<OtherTitle[]>().notNull(),
    directors: jsonb().$type<Person[]>().notNull(),
    cast: jsonb().$type<Person[]>().notNull(),
    runtime: integer(),
    franchiseId: text(),
    imdbId: text(),
    seasons: jsonb().$type<ListedSeason[]>().notNull(),
    fetchedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.kind, table.tmdbId] }),
    foreignKey({
      name: "work_facts_movie",
      columns: [table.kind, table.tmdbId],
      foreignColumns: [movies.kind, movies.tmdbId],
    }).onDelete("cascade"),
    index("work_facts_by_age").on(table.fetchedAt),
  ],
);

export const franchises = pgTable("franchises", {
  id: text().primaryKey(),
  name: text().notNull(),
  parts: jsonb().$type<FranchisePart[]>().notNull(),
  fetchedAt: instant().notNull(),
});

/** What TMDB has answered 404 for, such as "film:12" or "franchise:34". */
export const missingIds = pgTable("missing_ids", {
  key: text().primaryKey(),
  fetchedAt: instant().notNull(),
});

/** The pages of TMDB's most-voted lists that are in the cache, so that warming can resume. */
export const warmedPages = pgTable(
  "warmed_pages",
  {
    kind: text({ enum: WORK_KINDS }).notNull().default("film"),
    page: integer().notNull(),
    fetchedAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.kind, table.page] })],
);

/** A single row, through which every server process limits its calls to TMDB. */
export const tmdbRateLimit = pgTable(
  "tmdb_pace",
  {
    id: boolean().primaryKey().default(true),
    /** Milliseconds since 1970, by the database's clock. */
    bookedUntil: doublePrecision().notNull(),
  },
  (table) => [check("one_tmdb_pace", sql`${table.id}`)],
);
