import { sql } from "drizzle-orm";
import { index, integer, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";

import { WORK_KINDS } from "@shelf/rules/contents";

import { conversations } from "./chat";
import { instant } from "./columns";
import { items, wishes } from "./items";
import { listings } from "./listings";
import { releases, submissions } from "./releases";

/** The tables that have contents. Each needs the three triggers that keep `work_refs`. */
export const PACKAGE_TABLES = { items, wishes, listings, conversations, submissions, releases };
export type PackageTableName = keyof typeof PACKAGE_TABLES;

/**
 * One row for each TMDB work in any package's contents, kept by triggers. It finds the packages
 * that hold a work, and it is the queue of the job that fetches facts.
 */
export const workRefs = pgTable(
  "work_refs",
  {
    rowId: uuid().notNull(),
    tableName: text().$type<PackageTableName>().notNull(),
    kind: text({ enum: WORK_KINDS }).notNull(),
    tmdbId: integer().notNull(),
    /** When the job should next look at it. What was just saved is due before all else. */
    dueAt: instant()
      .notNull()
      .default(sql`'epoch'`),
    savedAt: instant().notNull().defaultNow(),
  },
  (table) => [
    primaryKey({ columns: [table.rowId, table.tableName, table.kind, table.tmdbId] }),
    index("work_refs_by_work").on(table.tmdbId, table.kind),
    index("work_refs_by_due").on(table.dueAt, table.savedAt.desc().nullsFirst()),
  ],
);
