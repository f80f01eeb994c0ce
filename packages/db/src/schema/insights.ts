import { index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";

import type { FindingKind } from "@shelf/rules/insights/finding";

import { instant } from "./columns";
import { profiles } from "./profiles";

/** An owner's latest insights. Generating replaces them all. */
export const insights = pgTable(
  "insights",
  {
    id: uuid().primaryKey(),
    ownerId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: "cascade" }),
    rank: integer().notNull(),
    kind: text().$type<FindingKind>().notNull(),
    text: text().notNull(),
    itemIds: uuid().array().notNull(),
    itemCount: integer().notNull(),
    /** Names the shelf, day and writer that it came from. Any other basis makes it stale. */
    basis: text().notNull(),
    generatedAt: instant().notNull(),
  },
  (table) => [index("insights_by_owner").on(table.ownerId, table.rank)],
);

/** When each owner may next ask for a refresh. */
export const insightRefreshes = pgTable("insight_refreshes", {
  ownerId: uuid()
    .primaryKey()
    .references(() => profiles.id, { onDelete: "cascade" }),
  nextAt: instant().notNull(),
});
