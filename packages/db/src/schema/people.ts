import { sql } from "drizzle-orm";
import { check, index, pgEnum, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";

import { MAX_LENGTH } from "@shelf/rules/limits";
import { REPORT_KINDS } from "@shelf/rules/listing";

import { instant, lengthBetween } from "./columns";
import { profiles } from "./profiles";

const person = () =>
  uuid()
    .notNull()
    .references(() => profiles.id, { onDelete: "cascade" });

/** A follow outlasts its followee going private, and shows nothing until they are public again. */
export const follows = pgTable(
  "follows",
  { followerId: person(), followeeId: person(), createdAt: instant().notNull() },
  (table) => [
    primaryKey({ columns: [table.followerId, table.followeeId] }),
    index("follows_by_followee").on(table.followeeId),
    check("follow_someone_else", sql`${table.followerId} <> ${table.followeeId}`),
  ],
);

/** A block works in both directions, but only the blocker can lift it. */
export const blocks = pgTable(
  "blocks",
  { blockerId: person(), blockedId: person(), createdAt: instant().notNull() },
  (table) => [
    primaryKey({ columns: [table.blockerId, table.blockedId] }),
    index("blocks_by_blocked").on(table.blockedId),
    check("block_someone_else", sql`${table.blockerId} <> ${table.blockedId}`),
  ],
);

export const reportKind = pgEnum("report_kind", REPORT_KINDS);

export const reports = pgTable(
  "reports",
  {
    id: uuid().primaryKey().defaultRandom(),
    reporterId: uuid().references(() => profiles.id, { onDelete: "set null" }),
    /** Whose profile, listing or message it is. */
    authorId: person(),
    kind: reportKind().notNull(),
    subjectId: uuid().notNull(),
    /** Its words when it was reported, since its author may change them. */
    excerpt: text().notNull(),
    reason: text().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index("reports_by_reporter").on(table.reporterId),
    index("reports_by_author").on(table.authorId),
    check("report_reason_length", lengthBetween(table.reason, 0, MAX_LENGTH.reportReason)),
  ],
);
