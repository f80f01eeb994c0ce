import { and, eq, getTableColumns, type SQL, sql } from "drizzle-orm";
import type { AnyPgColumn } from "drizzle-orm/pg-core";

import { type Field, LIST_FIELDS, type ListName } from "@shelf/rules/fields";
import type { Item, RowIn } from "@shelf/rules/item";

import type { Db } from "../database";
import { items, wishes } from "../schema/items";

export type TimeCursor = Pick<Item, "createdAt" | "id">;

/** A field without a column is a type error here. */
export const TABLES = { items, wishes } satisfies {
  [List in ListName]: Record<keyof RowIn[List], AnyPgColumn>;
};

function shownValue(column: AnyPgColumn | undefined, { type }: Field): SQL {
  if (type === "money") return sql`${column}::text`;
  if (type !== "instant") return sql`${column}`;
  return sql`to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** A row as the API shows it. */
export function rowJson<List extends ListName>(list: List): SQL<RowIn[List]> {
  const columns: Record<string, AnyPgColumn> = getTableColumns(TABLES[list]);
  const named = Object.entries<Field>(LIST_FIELDS[list]).map(
    ([name, field]) => sql`${shownValue(columns[name], field)} AS ${sql.identifier(name)}`,
  );
  return sql`(SELECT row_to_json(shown) FROM (SELECT ${sql.join(named, sql`, `)}) shown)`;
}

export async function findItem(db: Db, ownerId: string, id: string): Promise<Item | undefined> {
  const own = and(eq(items.id, id), eq(items.ownerId, ownerId));
  const [found] = await db
    .select({ row: rowJson("items") })
    .from(items)
    .where(own);
  return found?.row;
}

export async function newestRows<List extends ListName>(
  db: Db,
  list: List,
  ownerId: string,
  size: number,
  after?: TimeCursor,
): Promise<RowIn[List][]> {
  const older = after ? sql`(created_at, id) < (${after.createdAt}, ${after.id})` : sql`true`;
  const { rows } = await db.execute<{ row: RowIn[List] }>(sql`
    SELECT ${rowJson(list)} AS row FROM ${TABLES[list]} WHERE owner_id = ${ownerId} AND ${older}
    ORDER BY created_at DESC, id DESC LIMIT ${size}`);
  return rows.map(({ row }) => row);
}

/**
 * A transaction that takes turns with the owner's other writes, so a replayed add cannot cross a
 * delete. The lock is advisory because every write locks its row first and the profile second.
 */
export function withOwnerLock<Result>(
  db: Db,
  ownerId: string,
  work: (tx: Db) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (tx) => {
    await tx.execute(sql`SELECT pg_advisory_xact_lock(hashtextextended(${ownerId}, 0))`);
    return work(tx);
  });
}
