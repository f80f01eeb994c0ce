import { sql } from "drizzle-orm";
import {
  boolean,
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  unique,
  uuid,
} from "drizzle-orm/pg-core";

import { MAX_LENGTH } from "@shelf/rules/limits";

import { formatColumns, instant, lengthBetween, packageColumns } from "./columns";
import { listings } from "./listings";
import { profiles } from "./profiles";

export const messageKind = pgEnum("message_kind", ["text", "deal_done"]);

/** It outlives the listing and either member, so that the other side keeps what they wrote. */
export const conversations = pgTable(
  "conversations",
  {
    id: uuid().primaryKey().defaultRandom(),
    listingId: uuid().references(() => listings.id, { onDelete: "set null" }),
    buyerId: uuid().references(() => profiles.id, { onDelete: "set null" }),
    sellerId: uuid().references(() => profiles.id, { onDelete: "set null" }),
    // What was listed, for when the seller has deleted their account, and the listing with it.
    ...packageColumns,
    ...formatColumns,
    dealDone: boolean().notNull().default(false),
    /** Raised under the row's lock, so positions rise in commit order. */
    lastPosition: integer().notNull().default(0),
    lastMessageAt: instant(),
  },
  (table) => [
    unique("one_conversation_a_buyer").on(table.listingId, table.buyerId),
    index("conversations_by_buyer").on(table.buyerId),
    index("conversations_by_seller").on(table.sellerId),
    check("not_to_oneself", sql`${table.buyerId} <> ${table.sellerId}`),
  ],
);

export const messages = pgTable(
  "messages",
  {
    id: uuid().primaryKey().defaultRandom(),
    conversationId: uuid()
      .notNull()
      .references(() => conversations.id, { onDelete: "cascade" }),
    senderId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: "cascade" }),
    position: integer().notNull(),
    kind: messageKind().notNull(),
    body: text().notNull(),
    createdAt: instant().notNull(),
    readAt: instant(),
  },
  (table) => [
    unique("one_message_a_position").on(table.conversationId, table.position),
    index("messages_by_sender").on(table.senderId, table.createdAt),
    index("messages_unread")
      .on(table.conversationId, table.senderId)
      .where(sql`${table.readAt} IS NULL`),
    check("message_length", lengthBetween(table.body, 1, MAX_LENGTH.message)),
  ],
);
