// Better Auth's tables, with the fields that it asks for.
import { boolean, index, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { instant } from "./columns";

const record = {
  id: uuid().primaryKey().defaultRandom(),
  createdAt: instant().notNull().defaultNow(),
  updatedAt: instant().notNull().defaultNow(),
};

export const users = pgTable("users", {
  ...record,
  name: text().notNull(),
  email: text().notNull().unique(),
  emailVerified: boolean().notNull().default(false),
  image: text(),
});

const ofUser = {
  userId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: "cascade" }),
};

export const sessions = pgTable(
  "sessions",
  {
    ...record,
    ...ofUser,
    token: text().notNull().unique(),
    expiresAt: instant().notNull(),
    ipAddress: text(),
    userAgent: text(),
  },
  (table) => [index().on(table.userId)],
);

export const credentials = pgTable(
  "credentials",
  {
    ...record,
    ...ofUser,
    accountId: text().notNull(),
    providerId: text().notNull(),
    password: text(),
    accessToken: text(),
    refreshToken: text(),
    idToken: text(),
    accessTokenExpiresAt: instant(),
    refreshTokenExpiresAt: instant(),
    scope: text(),
  },
  (table) => [index().on(table.userId)],
);

export const linkTokens = pgTable(
  "link_tokens",
  {
    ...record,
    // Text, because Better Auth also takes locks here under ids of its own making.
    id: text().primaryKey(),
    identifier: text().notNull(),
    value: text().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.identifier)],
);

/** SHA-256 of each deleted account's id, and of the token of each session that it then had. */
export const deletions = pgTable("deletions", { digest: text().primaryKey() });
