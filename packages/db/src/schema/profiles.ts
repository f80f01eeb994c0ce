import { boolean, check, integer, pgEnum, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { MAX_LENGTH, MIN_LENGTH } from "@shelf/rules/limits";
import { PLANS } from "@shelf/rules/plan";

import { users } from "./auth";
import { instant, lengthBetween } from "./columns";

export const plan = pgEnum("plan", PLANS);

/** One for each user, opened by a trigger. Everything a collector owns hangs on it. */
export const profiles = pgTable(
  "profiles",
  {
    id: uuid()
      .primaryKey()
      .references(() => users.id, { onDelete: "cascade" }),
    displayName: text(),
    /** The display name without case, accents or spaces, for search. */
    nameKey: text().notNull().default(""),
    avatarUrl: text(),
    isPublic: boolean().notNull().default(false),
    plan: plan().notNull().default("free"),
    proUntil: instant(),
    /** Kept by the triggers on items, so that the limit never has to count a large shelf. */
    itemCount: integer().notNull().default(0),
    /** By the operator. */
    suspended: boolean().notNull().default(false),
    /** The account is deleted, and its rows are being removed in steps. */
    deleting: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    check(
      "display_name_length",
      lengthBetween(table.displayName, MIN_LENGTH.displayName, MAX_LENGTH.displayName),
    ),
  ],
);
