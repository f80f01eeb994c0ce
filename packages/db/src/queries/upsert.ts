import { getTableColumns, sql } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { PgTable } from "drizzle-orm/pg-core";

import type { Db } from "../database";

/** Inserts or replaces whole rows. They go as one JSON value, far cheaper than a parameter a cell. */
export async function upsertById<Table extends PgTable>(
  db: Db,
  table: Table,
  rows: Table["$inferSelect"][],
): Promise<void> {
  if (rows.length === 0) return;
  const columns = Object.entries(getTableColumns(table));
  const names = columns.map(([key]) => `"${toSnakeCase(key)}"`);
  const types = columns.map(([key, column]) => `"${key}" ${column.getSQLType()}`);
  await db.execute(sql`
    INSERT INTO ${table} (${sql.raw(names.join())})
    SELECT * FROM jsonb_to_recordset(${JSON.stringify(rows)}::text::jsonb) sent(${sql.raw(types.join())})
    ON CONFLICT (id) DO UPDATE SET ${sql.raw(names.map((name) => `${name} = excluded.${name}`).join())}`);
}
