import { boolean, index, integer, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";

import type { InsightKind } from "@shelf/rules/insights/kinds";

import { instant } from "./columns";
import { profiles } from "./profiles";

const owned = {
  ownerId: uuid()
    .notNull()
    .references(() => profiles.id, { onDelete: "cascade" }),
};
const onePerOwner = {
  ownerId: uuid()
    .primaryKey()
    .references(() => profiles.id, { onDelete: "cascade" }),
};

/** An owner's latest insights. Generating replaces them all. */
export const insights = pgTable(
  "insights",
  {
    id: uuid().primaryKey(),
    ...owned,
    rank: integer().notNull(),
    kind: text().$type<InsightKind>().notNull(),
    text: text().notNull(),
    itemIds: uuid().array().notNull(),
    itemCount: integer().notNull(),
    /** Names all that it came from. Any other basis makes it stale. */
    basis: text().notNull(),
    generatedAt: instant().notNull(),
    listingIds: uuid().array().notNull().default([]),
  },
  (table) => [index("insights_by_owner").on(table.ownerId, table.rank)],
);

/** What can outdate an owner's insights while their shelf stays the same. */
export const insightDependencies = pgTable("insight_dependencies", {
  ...onePerOwner,
  /** Of the franchises that they have started. A listing of one can come or go. */
  missingFilmIds: integer().array().notNull(),
  /** Whether any facts were still to be fetched. */
  lacksFacts: boolean().notNull(),
});

export const insightDismissals = pgTable(
  "insight_dismissals",
  { ...owned, kind: text().$type<InsightKind>().notNull(), createdAt: instant().notNull() },
  (table) => [primaryKey({ columns: [table.ownerId, table.kind] })],
);

/** When each owner may next ask for a refresh. */
export const insightRefreshes = pgTable("insight_refreshes", {
  ...onePerOwner,
  nextAt: instant().notNull(),
});
