import { type SQL, sql } from "drizzle-orm";
import { type AnyPgColumn, pgEnum, timestamp } from "drizzle-orm/pg-core";

import { CONDITIONS, FORMATS } from "@shelf/rules/media";

export const format = pgEnum("format", FORMATS);
export const condition = pgEnum("condition", CONDITIONS);

/** Milliseconds, like a JavaScript Date, so that a value survives a round trip through a cursor. */
export function instant(): ReturnType<typeof timestamp<"date">> {
  return timestamp({ withTimezone: true, precision: 3, mode: "date" });
}

/** For a CHECK, whose numbers must be written into the migration. */
export function lengthBetween(column: AnyPgColumn, least: number, most: number): SQL {
  return sql`char_length(${column}) BETWEEN ${sql.raw(`${least} AND ${most}`)}`;
}
