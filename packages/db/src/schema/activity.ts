import { sql } from "drizzle-orm";
import { bigint, boolean, index, pgEnum, pgTable, uuid } from "drizzle-orm/pg-core";

import { instant } from "./columns";
import { items } from "./items";
import { listings } from "./listings";
import { profiles } from "./profiles";

export const eventKind = pgEnum("event_kind", ["item_added", "listing_created"]);

/** Written only by triggers. The film and format are the item's, so a correction shows here too. */
export const activityEvents = pgTable(
  "activity_events",
  {
    id: bigint({ mode: "number" }).primaryKey().generatedAlwaysAsIdentity(),
    actorId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: "cascade" }),
    kind: eventKind().notNull(),
    itemId: uuid()
      .notNull()
      .references(() => items.id, { onDelete: "cascade" }),
    listingId: uuid().references(() => listings.id, { onDelete: "cascade" }),
    /** Shared by one collector's events of one kind that follow each other closely. */
    burst: uuid().notNull(),
    /** Counted in the feed but not shown, because its burst has newer events. */
    folded: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    index("events_by_actor").on(table.actorId, table.folded, table.id),
    index("events_by_burst").on(table.burst, table.folded, table.id),
    index("events_by_item").on(table.itemId),
    index("events_by_listing")
      .on(table.listingId)
      .where(sql`${table.listingId} IS NOT NULL`),
  ],
);
