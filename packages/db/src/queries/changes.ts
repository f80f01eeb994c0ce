import { type SQL, sql } from "drizzle-orm";

import type { Item, Wish } from "@shelf/rules/item";
import type { Plan } from "@shelf/rules/plan";

import type { Db } from "../database";
import { items, skippedVersions, tombstones, wishes } from "../schema/items";
import { profiles } from "../schema/profiles";
import { planInForce } from "./accounts";
import { itemList, wishList } from "./collection";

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

function newestVersion(ownerId?: string): SQL {
  const newest = [items, wishes, tombstones].map((table) => {
    const owned = ownerId ? sql`${table.ownerId} = ${ownerId}` : sql`true`;
    return sql`(SELECT max(version) FROM ${table} WHERE ${owned})`;
  });
  return sql`greatest(0, ${sql.join(newest, sql`, `)})`;
}

/**
 * Moves the versions on to the present microsecond. An old copy of the data folder, put back by
 * hand, so skips all those given out since it was made. Call it before anything else writes.
 */
export async function skipVersionsToNow(db: Db): Promise<void> {
  await db.execute(sql`
    INSERT INTO ${skippedVersions} (above, up_to) VALUES (
      ${newestVersion()},
      setval('row_versions', greatest(nextval('row_versions'), ${Date.now() * 1000}::bigint))
    )`);
}

/** An owner's newest version never falls, since a deleted row leaves a tombstone with a newer one. */
export async function couldHaveGiven(db: Db, ownerId: string, version: number): Promise<boolean> {
  const found = await db.execute<{ given: boolean }>(sql`
    SELECT ${version} <= ${newestVersion(ownerId)} AND NOT EXISTS (
      SELECT FROM ${skippedVersions} WHERE above < ${version} AND ${version} <= up_to
    ) AS given`);
  return found.rows[0]?.given ?? false;
}
