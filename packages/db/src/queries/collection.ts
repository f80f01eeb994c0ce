import { and, desc, eq, type SQL, sql } from "drizzle-orm";
import type { AnyPgColumn } from "drizzle-orm/pg-core";

import { type Field, ITEM_FIELDS, WISH_FIELDS } from "@shelf/rules/fields";
import type { Item, Wish } from "@shelf/rules/item";

import type { Db } from "../database";
import { items, tombstones, wishes } from "../schema/items";

type Table = typeof items | typeof wishes;
export type ItemValues = typeof items.$inferInsert;
export type WishValues = typeof wishes.$inferInsert;

export interface Stored<Row> {
  ownerId: string;
  stamps: Record<string, number>;
  editIds: string[];
  row: Row;
}

export type TimeCursor = Pick<Item, "createdAt" | "id">;

/** The queries that items and wishes share. */
export interface List<Row, Values> {
  /** A row as the API shows it. Building it in the database halves the time of a large pull. */
  json: SQL<Row>;
  find(db: Db, id: string): Promise<Stored<Row> | undefined>;
  /** Newest first. */
  page(db: Db, ownerId: string, size: number, after?: TimeCursor): Promise<Row[]>;
  /** Nothing when the id is in use. */
  insert(db: Db, values: Values): Promise<Row | undefined>;
  update(db: Db, id: string, values: Partial<Values>): Promise<Row | undefined>;
  remove(db: Db, id: string): Promise<void>;
}

function shownValue(column: AnyPgColumn, { type }: Field): SQL {
  if (type === "money") return sql`${column}::text`;
  if (type !== "instant") return sql`${column}`;
  return sql`to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

function listOn<Row, Values>(
  table: Table,
  columns: Record<keyof Row, AnyPgColumn>,
  fields: Record<keyof Row, Field>,
): List<Row, Values> {
  const { id, ownerId, stamps, editIds } = table;
  const named = (Object.keys(fields) as (keyof Row & string)[]).map(
    (name) => sql`${shownValue(columns[name], fields[name])} AS ${sql.identifier(name)}`,
  );
  const json = sql<Row>`(SELECT row_to_json(shown) FROM (SELECT ${sql.join(named, sql`, `)}) shown)`;

  return {
    json,
    async find(db, rowId) {
      const columns = { ownerId, stamps, editIds, row: json };
      const [stored] = await db.select(columns).from(table).where(eq(id, rowId));
      return stored;
    },
    async page(db, owner, size, after) {
      const older = after && sql`(${table.createdAt}, ${id}) < (${after.createdAt}, ${after.id})`;
      const found = await db
        .select({ row: json })
        .from(table)
        .where(and(eq(ownerId, owner), older))
        .orderBy(desc(table.createdAt), desc(id))
        .limit(size);
      return found.map(({ row }) => row);
    },
    async insert(db, values) {
      const inserting = db.insert(table).values(values as ItemValues & WishValues);
      const [inserted] = await inserting.onConflictDoNothing().returning({ row: json });
      return inserted?.row;
    },
    async update(db, rowId, values) {
      const updating = db.update(table).set(values as Partial<ItemValues>);
      const [updated] = await updating.where(eq(id, rowId)).returning({ row: json });
      return updated?.row;
    },
    async remove(db, rowId) {
      await db.delete(table).where(eq(id, rowId));
    },
  };
}

export const itemList = listOn<Item, ItemValues>(items, items, ITEM_FIELDS);
export const wishList = listOn<Wish, WishValues>(wishes, wishes, WISH_FIELDS);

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

export async function hasTombstone(db: Db, ownerId: string, id: string): Promise<boolean> {
  const matches = and(eq(tombstones.id, id), eq(tombstones.ownerId, ownerId));
  return (await db.$count(tombstones, matches)) > 0;
}

/** For an id that no row has. Deleting a row leaves its own tombstone. */
export async function reserveTombstone(db: Db, ownerId: string, id: string): Promise<void> {
  await db.execute(sql`
    INSERT INTO ${tombstones} (owner_id, id)
    SELECT ${ownerId}::uuid, ${id}::uuid
    WHERE NOT EXISTS (SELECT FROM ${items} WHERE id = ${id})
      AND NOT EXISTS (SELECT FROM ${wishes} WHERE id = ${id})
    ON CONFLICT DO NOTHING`);
}
