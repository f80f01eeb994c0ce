import { type SQL, sql } from "drizzle-orm";
import { type AnyPgColumn, integer, jsonb, pgEnum, text, timestamp } from "drizzle-orm/pg-core";

import type { Package, Work } from "@shelf/rules/contents";
import { CONDITIONS, FORMATS } from "@shelf/rules/media";

export const format = pgEnum("format", FORMATS);
export const condition = pgEnum("condition", CONDITIONS);

/** The works are copied in, with no key to the movie cache, so that the row outlives it. */
export const packageColumns = {
  title: text().notNull(),
  year: integer(),
  posterPath: text(),
  genreIds: integer().array().notNull().default([]),
  contents: jsonb().$type<Work[]>().notNull().default([]),
} satisfies Record<keyof Package, unknown>;

export const formatColumns = {
  format: format().notNull(),
  extraFormats: format().array().notNull().default([]),
};

/** Milliseconds, like a JavaScript Date, so that a value survives a round trip through a cursor. */
export function instant(): ReturnType<typeof timestamp<"date">> {
  return timestamp({ withTimezone: true, precision: 3, mode: "date" });
}

/** For a CHECK, whose numbers must be written into the migration. */
export function lengthBetween(column: AnyPgColumn, least: number, most: number): SQL {
  return sql`char_length(${column}) BETWEEN ${sql.raw(`${least} AND ${most}`)}`;
}
