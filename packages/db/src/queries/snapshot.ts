// Reads the rows that a batch can touch in one statement, and writes back what it changed in a few.
import { getTableColumns, type SQL, sql } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";

import type { Package } from "@shelf/rules/contents";
import { LIST_NAMES, type ListName } from "@shelf/rules/fields";
import type { Item, Wish } from "@shelf/rules/item";
import { FREE_ITEM_LIMIT } from "@shelf/rules/plan";

import type { Db } from "../database";
import { planInForce } from "./accounts";
import { TABLES } from "./collection";

export interface Stored {
  row: Item | Wish;
  stamps: Record<string, number>;
  editIds: string[];
}

export interface Snapshot extends Record<ListName, Map<string, Stored>> {
  /** Each deleted id, with the id of the row that took its place. */
  tombstones: Map<string, string | null>;
  /** The ids that other owners' rows have. */
  foreignIds: Set<string>;
  itemsLeft: number;
}

interface Wanted {
  ownerId: string;
  ids: string[];
  /** New wishes. The owner's wishes that may equal one are read too. */
  wished: Package[];
  now: Date;
}

type Found = Record<ListName, Stored[]> & {
  tombstones: [string, string | null][];
  foreignIds: string[];
  itemsLeft: number | null;
};

async function readSnapshot(tx: Db, { ownerId, ids, wished, now }: Wanted): Promise<Snapshot> {
  // IS TRUE keeps a planner that has no statistics from reading the owner's whole shelf by its index.
  const own = sql`(owner_id = ${ownerId}) IS TRUE`;
  const named = (table: string): SQL =>
    sql`FROM ${sql.raw(table)} WHERE id = ANY (ARRAY(SELECT id FROM wanted))`;
  const stored = (list: ListName): SQL => sql`to_json(ARRAY(
    SELECT json_build_object('row', api_json, 'stamps', stamps, 'editIds', edit_ids)
    ${named(list)} AND ${own} FOR NO KEY UPDATE))`;
  const names = wished.flatMap(({ title, contents }) =>
    contents.length > 0 ? contents.map((work) => String(work.tmdbId ?? work.kind)) : title,
  );

  const { rows } = await tx.execute<Found>(sql`
    WITH RECURSIVE wanted (id) AS (
      SELECT unnest(${sql.param(ids)}::uuid[])
      UNION SELECT id FROM wishes WHERE ${names.length > 0} AND owner_id = ${ownerId}
        AND coalesce(contents -> 0 ->> 'tmdbId', contents -> 0 ->> 'kind', lower(title))
          IN (SELECT lower(unnest(${sql.param(names)}::text[])))
      UNION SELECT (SELECT replaced_by FROM tombstones WHERE id = wanted.id AND ${own}) FROM wanted
    )
    SELECT ${stored("items")} AS items, ${stored("wishes")} AS wishes,
      to_json(ARRAY(SELECT ARRAY[id, replaced_by] ${named("tombstones")} AND ${own})) AS tombstones,
      to_json(ARRAY(
        SELECT id ${named("items")} AND NOT ${own} UNION ALL SELECT id ${named("wishes")} AND NOT ${own}
      )) AS "foreignIds",
      (SELECT ${FREE_ITEM_LIMIT} - item_count FROM profiles
        WHERE id = ${ownerId} AND ${planInForce(now)} = 'free') AS "itemsLeft"`);
  const { items, wishes, tombstones, foreignIds, itemsLeft } = rows[0] as Found;
  return {
    items: new Map(items.map((item) => [item.row.id, item])),
    wishes: new Map(wishes.map((wish) => [wish.row.id, wish])),
    tombstones: new Map(tombstones),
    foreignIds: new Set(foreignIds),
    itemsLeft: itemsLeft ?? Infinity,
  };
}

/** Rows as one JSON parameter, which is many times faster than a parameter for each value. */
function recordsOf(
  list: ListName,
  ownerId: string,
  rows: Stored[],
): Record<"columns" | "values" | "source", SQL> {
  const columns = Object.entries(getTableColumns(TABLES[list]));
  const listed = (each: (name: string, type: string) => string): SQL =>
    sql.raw(columns.map(([name, column]) => each(name, column.getSQLType())).join());
  const json = JSON.stringify(rows.map(({ row, ...edits }) => ({ ...row, ...edits, ownerId })));
  return {
    columns: listed((name) => `"${toSnakeCase(name)}"`),
    values: listed((name) => `sent."${name}"`),
    source: sql`json_to_recordset(${json}::text::json) AS sent (${listed((name, type) => `"${name}" ${type}`)})`,
  };
}

export async function insertRows(
  db: Db,
  list: ListName,
  ownerId: string,
  rows: Stored[],
): Promise<void> {
  const { columns, values, source } = recordsOf(list, ownerId, rows);
  await db.execute(sql`INSERT INTO ${TABLES[list]} (${columns}) SELECT ${values} FROM ${source}`);
}

async function updateRows(db: Db, list: ListName, ownerId: string, rows: Stored[]): Promise<void> {
  const { columns, values, source } = recordsOf(list, ownerId, rows);
  await db.execute(sql`
    UPDATE ${TABLES[list]} SET (${columns}) = (${values}) FROM ${source} WHERE ${TABLES[list].id} = sent.id`);
}

/** Call it under the owner's lock. `change` marks a row as changed by putting a new value in its map. */
export async function changeSnapshot<Result>(
  tx: Db,
  wanted: Wanted,
  change: (snapshot: Snapshot) => Result,
): Promise<{ result: Result; changedItems: { before?: Item; after?: Item }[] }> {
  const { ownerId } = wanted;
  const after = await readSnapshot(tx, wanted);
  const { items, wishes, tombstones } = after;
  const before = {
    items: new Map(items),
    wishes: new Map(wishes),
    tombstones: new Map(tombstones),
  };
  const result = change(after);
  const changedIds = (map: ListName | "tombstones"): string[] =>
    [...new Set([...before[map].keys(), ...after[map].keys()])].filter(
      (id) => before[map].get(id) !== after[map].get(id),
    );

  const deleted = changedIds("tombstones");
  if (deleted.length > 0) {
    const replacements = deleted.map((id) => after.tombstones.get(id));
    await tx.execute(sql`
      INSERT INTO tombstones (owner_id, id, replaced_by)
      SELECT ${ownerId}, * FROM unnest(${sql.param(deleted)}::uuid[], ${sql.param(replacements)}::uuid[])
      ON CONFLICT (id, owner_id) DO UPDATE SET replaced_by = excluded.replaced_by`);
  }
  for (const list of LIST_NAMES) {
    const gone = deleted.filter((id) => before[list].has(id));
    const written = changedIds(list).flatMap((id) => after[list].get(id) ?? []);
    const { added, edited } = Object.groupBy(written, ({ row }) =>
      before[list].has(row.id) ? "edited" : "added",
    );
    // Deletes go first, since the trigger that keeps the free limit counts at each insert.
    if (gone.length > 0)
      await tx.execute(
        sql`DELETE FROM ${TABLES[list]} WHERE id = ANY (${sql.param(gone)}::uuid[])`,
      );
    if (edited) await updateRows(tx, list, ownerId, edited);
    if (added) await insertRows(tx, list, ownerId, added);
  }

  const changedItems = changedIds("items").map((id) => ({
    before: before.items.get(id)?.row as Item | undefined,
    after: after.items.get(id)?.row as Item | undefined,
  }));
  return { result, changedItems };
}
