// Reads the rows that a batch can touch in one statement, and writes back what it changed in a few.
import { type SQL, sql } from "drizzle-orm";

import type { Package } from "@shelf/rules/contents";
import { LIST_NAMES, type ListName } from "@shelf/rules/fields";
import type { Item, Wish } from "@shelf/rules/item";
import { MAX_WISHES } from "@shelf/rules/limits";
import { FREE_ITEM_LIMIT } from "@shelf/rules/plan";

import type { Db } from "../database";
import { prepared } from "../prepared";
import { planInForce } from "./accounts";
import { jsonRecords } from "./bulk";
import { TABLES } from "./collection";

export interface Stored {
  row: Item | Wish;
  stamps: Record<string, number>;
  editIds: string[];
}

export interface Snapshot extends Record<ListName, Map<string, Stored>> {
  ownerId: string;
  /** Each deleted id, with the id of the row that replaced it. */
  tombstones: Map<string, string | null>;
  /** The ids that other owners' rows have. */
  foreignIds: Set<string>;
  /** How many more rows fit. Wishes are counted only for a batch that adds one. */
  capacity: Record<ListName, number>;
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
  wishesLeft: number;
};

/** Call it under the owner's lock. It follows each tombstone to the row that replaced it. */
export async function readSnapshot(tx: Db, wanted: Wanted): Promise<Snapshot> {
  const { ownerId, ids, wished, now } = wanted;
  // IS TRUE keeps a planner that has no statistics from reading the owner's whole shelf by its index.
  const own = sql`(owner_id = ${ownerId}) IS TRUE`;
  const named = (table: string): SQL =>
    sql`FROM ${sql.raw(table)} WHERE id = ANY (ARRAY(SELECT unnest(ids) FROM wanted))`;
  const stored = (list: ListName): SQL => sql`to_json(ARRAY(
    SELECT json_build_object('row', api_json, 'stamps', stamps, 'editIds', edit_ids)
    ${named(list)} AND ${own} FOR NO KEY UPDATE))`;
  const addsWishes = sql.raw(`${wished.length > 0}`);
  const names = wished.flatMap(({ title, contents }) =>
    contents.length > 0 ? contents.map((work) => String(work.tmdbId ?? work.kind)) : title,
  );

  const { rows } = await tx.execute<Found>(
    prepared(sql`
    WITH RECURSIVE wanted (ids) AS (
      SELECT ${sql.param(ids)}::uuid[] || ARRAY(
        SELECT id FROM wishes WHERE ${addsWishes} AND owner_id = ${ownerId}
          AND coalesce(contents -> 0 ->> 'tmdbId', contents -> 0 ->> 'kind', lower(title))
            IN (SELECT lower(unnest(${sql.param(names)}::text[]))))
      UNION SELECT ARRAY(SELECT replaced_by FROM tombstones WHERE id = ANY (ids) AND ${own}) FROM wanted
    )
    SELECT ${stored("items")} AS items, ${stored("wishes")} AS wishes,
      to_json(ARRAY(SELECT ARRAY[id, replaced_by] ${named("tombstones")} AND ${own})) AS tombstones,
      to_json(ARRAY(
        SELECT id ${named("items")} AND NOT ${own} UNION ALL SELECT id ${named("wishes")} AND NOT ${own}
      )) AS "foreignIds",
      (SELECT ${FREE_ITEM_LIMIT} - item_count FROM profiles
        WHERE id = ${ownerId} AND ${planInForce(now)} = 'free') AS "itemsLeft",
      (SELECT ${MAX_WISHES} - count(*)::int FROM wishes
        WHERE ${addsWishes} AND owner_id = ${ownerId}) AS "wishesLeft"`),
  );
  const { items, wishes, tombstones, foreignIds, itemsLeft, wishesLeft } = rows[0] as Found;
  return {
    ownerId,
    items: new Map(items.map((item) => [item.row.id, item])),
    wishes: new Map(wishes.map((wish) => [wish.row.id, wish])),
    tombstones: new Map(tombstones),
    foreignIds: new Set(foreignIds),
    capacity: { items: itemsLeft ?? Infinity, wishes: wishesLeft },
  };
}

/** Stores the difference. A row has changed when its map holds another object for it. */
export async function writeSnapshot(tx: Db, before: Snapshot, after: Snapshot): Promise<void> {
  const { ownerId, tombstones } = after;
  const deleted = [...tombstones].filter(([id, next]) => before.tombstones.get(id) !== next);
  if (deleted.length > 0)
    await tx.execute(sql`
      INSERT INTO tombstones (owner_id, id, replaced_by)
      SELECT ${ownerId}, (pair ->> 0)::uuid, (pair ->> 1)::uuid
      FROM jsonb_array_elements(${JSON.stringify(deleted)}::text::jsonb) pair
      ON CONFLICT (id, owner_id) DO UPDATE SET replaced_by = excluded.replaced_by`);

  for (const list of LIST_NAMES) {
    const [table, old] = [TABLES[list], before[list]];
    // Deletes go first, since the trigger that keeps the free limit counts at each insert.
    const gone = [...old.keys()].filter((id) => !after[list].has(id));
    if (gone.length > 0) await tx.execute(sql`DELETE FROM ${table} WHERE id IN ${gone}`);

    const changed = [...after[list].values()]
      .filter((stored) => stored !== old.get(stored.row.id))
      .map(({ row, ...edits }) => ({ ...row, ...edits, ownerId }));
    for (const [exists, rows] of Map.groupBy(changed, ({ id }) => old.has(id))) {
      // The join alone may be planned, while the table is small, as a scan of all of it.
      const isSent = sql`${table.id} = ANY (${sql.param(rows.map(({ id }) => id))})`;
      const { columns, values, source } = jsonRecords(table, rows);
      await tx.execute(
        prepared(
          exists
            ? sql`UPDATE ${table} SET (${columns}) = (${values}) FROM ${source} WHERE ${table.id} = sent.id AND ${isSent}`
            : sql`INSERT INTO ${table} (${columns}) SELECT ${values} FROM ${source}`,
        ),
      );
    }
  }
}
