import { integer, pgTable, text } from "drizzle-orm/pg-core";

import { instant } from "./columns";

/** What each rate limit has counted so far, kept here so that every server process shares it. */
export const rateCounts = pgTable("rate_counts", {
  key: text().primaryKey(),
  count: integer().notNull(),
  endsAt: instant().notNull(),
});
