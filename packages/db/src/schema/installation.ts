import { sql } from "drizzle-orm";
import { boolean, check, pgTable, text, uuid } from "drizzle-orm/pg-core";

/** A single row of what every server process on this database must agree on. */
export const installation = pgTable(
  "installation",
  {
    id: boolean().primaryKey().default(true),
    /** Signs session tokens and mailed links. */
    secret: text().notNull(),
    /** Changed by a restore, which tells devices that their sync cursors mean nothing now. */
    epoch: uuid().notNull().defaultRandom(),
  },
  (table) => [check("one_installation", sql`${table.id}`)],
);
