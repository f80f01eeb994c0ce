import { type SQL, sql } from "drizzle-orm";

import type { Item, Wish } from "@shelf/rules/item";
import type { Plan } from "@shelf/rules/plan";

import type { Db } from "../database";
import { items, tombstones, wishes } from "../schema/items";
import { profiles } from "../schema/profiles";
import { planInForce } from "./accounts";
import { itemList, wishList } from "./holdings";

type Versioned = typeof items | typeof wishes | typeof tombstones;

export type Changes = {
  upTo: number;
  more: boolean;
  items: Item[];
  wishes: Wish[];
  removed: string[];
  plan: Plan;
};

interface Wanted {
  ownerId: string;
  after: number;
  size: number;
  now: Date;
}

/** One statement, and so one snapshot: a row that changes meanwhile is never missed. */
export async function changesAfter(
  db: Db,
  { ownerId, after, size, now }: Wanted,
): Promise<Changes | undefined> {
  const newer = (table: Versioned): SQL =>
    sql`FROM ${table} WHERE ${table.ownerId} = ${ownerId} AND ${table.version} > ${after}`;
  const versions = (table: Versioned): SQL =>
    sql`(SELECT version ${newer(table)} ORDER BY version LIMIT ${size + 1})`;
  const rows = (table: Versioned, json: SQL): SQL =>
    sql`(SELECT coalesce(json_agg(${json}), '[]') ${newer(table)} AND version <= reach.up_to)`;

  const found = await db.execute<Changes>(sql`
    WITH next AS (
      ${versions(items)} UNION ALL ${versions(wishes)} UNION ALL ${versions(tombstones)}
    ), reach AS MATERIALIZED (
      SELECT coalesce(max(version), ${after}) AS up_to
      FROM (SELECT version FROM next ORDER BY version LIMIT ${size}) page
    )
    SELECT
      reach.up_to::float8 AS "upTo",
      EXISTS (SELECT FROM next WHERE version > reach.up_to) AS more,
      ${rows(items, itemList.json)} AS items,
      ${rows(wishes, wishList.json)} AS wishes,
      ${rows(tombstones, sql`${tombstones.id}`)} AS removed,
      ${planInForce(now)} AS plan
    FROM reach, ${profiles} WHERE ${profiles.id} = ${ownerId}`);
  return found.rows[0];
}

/** An owner's newest version never falls, since a deleted row leaves a tombstone with a newer one. */
export async function newestVersion(db: Db, ownerId: string): Promise<number> {
  const newest = [items, wishes, tombstones].map(
    (table) => sql`(SELECT max(version) FROM ${table} WHERE ${table.ownerId} = ${ownerId})`,
  );
  const found = await db.execute<{ version: number }>(
    sql`SELECT greatest(0, ${sql.join(newest, sql`, `)})::float8 AS version`,
  );
  return found.rows[0]?.version ?? 0;
}
