import { getTableColumns, type SQL, sql } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { PgTable } from "drizzle-orm/pg-core";

import type { Db } from "../database";

function listColumns(table: PgTable, each: (name: string, type: string) => string): SQL {
  const columns = Object.entries(getTableColumns(table));
  return sql.raw(columns.map(([name, column]) => each(name, column.getSQLType())).join());
}

const columnLists = new WeakMap<PgTable, Record<"columns" | "values" | "types", SQL>>();

/** Whole rows as one JSON parameter, which is many times faster than a parameter for each value. */
export function jsonRecords(
  table: PgTable,
  rows: object[],
): Record<"columns" | "values" | "source", SQL> {
  const { columns, values, types } = columnLists.getOrInsertComputed(table, () => ({
    columns: listColumns(table, (name) => `"${toSnakeCase(name)}"`),
    values: listColumns(table, (name) => `sent."${name}"`),
    types: listColumns(table, (name, type) => `"${name}" ${type}`),
  }));
  const source = sql`json_to_recordset(${JSON.stringify(rows)}::text::json) AS sent (${types})`;
  return { columns, values, source };
}

/** Inserts whole rows, or replaces those with the same `key`, which lists SQL column names. */
export async function upsertRows<Table extends PgTable>(
  db: Db,
  table: Table,
  rows: Table["$inferSelect"][],
  key = "id",
): Promise<void> {
  if (rows.length === 0) return;
  const { columns, values, source } = jsonRecords(table, rows);
  const excluded = listColumns(table, (name) => `excluded."${toSnakeCase(name)}"`);
  await db.execute(sql`
    INSERT INTO ${table} (${columns}) SELECT ${values} FROM ${source}
    ON CONFLICT (${sql.raw(key)}) DO UPDATE SET (${columns}) = (${excluded})`);
}
