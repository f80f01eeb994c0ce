import { type SQL, sql } from "drizzle-orm";

import type { Db } from "../database";
import { planInForce } from "./accounts";

interface Wanted {
  ownerId: string;
  epoch?: string;
  after?: number;
  removedAfter?: number;
  size: number;
  now: Date;
}

/**
 * A page as JSON text. It is one statement, so a row that changes meanwhile is never missed. A cursor
 * that this database never gave, as after any kind of restore, starts again and leaves nothing out.
 */
export async function changesAfter(db: Db, wanted: Wanted): Promise<string | undefined> {
  const { ownerId, epoch = null, after = 0, removedAfter = 0, size, now } = wanted;
  const newer = (table: string): SQL => sql`
    FROM ${sql.raw(table)} WHERE owner_id = ${ownerId}
    AND version > ${table === "tombstones" ? sql`greatest(start, removed_after)` : sql`start`}`;
  // A limit that the planner cannot see makes it walk the index, even when it has no statistics.
  const versions = (table: string): SQL =>
    sql`(SELECT version ${newer(table)} ORDER BY version LIMIT (SELECT ${size}::int))`;
  const rows = (table: string, column = sql`api_json`): SQL =>
    sql`(SELECT coalesce(json_agg(${column}), '[]') ${newer(table)} AND version <= up_to)`;

  const found = await db.execute<{ json: string }>(sql`
    WITH history AS (
      SELECT epoch,
        (SELECT coalesce(max(last), 0) FROM version_ranges WHERE owner_id = ${ownerId}) AS newest,
        ${after === 0} OR epoch::text = coalesce(${epoch}, epoch::text) AND EXISTS (
          SELECT FROM version_ranges WHERE owner_id = ${ownerId} AND ${after} BETWEEN first AND last
        ) AS known
      FROM installation LIMIT 1
    ), bounds AS MATERIALIZED (
      SELECT epoch, newest,
        CASE WHEN known THEN ${after}::bigint ELSE 0 END AS start,
        CASE WHEN known THEN ${removedAfter}::bigint ELSE 0 END AS removed_after
      FROM history
    ), page AS MATERIALIZED (
      SELECT *, coalesce((
        ${versions("items")} UNION ALL ${versions("wishes")} UNION ALL ${versions("tombstones")}
        ORDER BY version OFFSET ${size - 1} LIMIT 1
      ), newest) AS up_to FROM bounds
    )
    SELECT row_to_json(answer)::text AS json FROM (
      SELECT epoch, start AS after, up_to AS "upTo", newest, up_to < newest AS more,
        ${rows("items")} AS items, ${rows("wishes")} AS wishes, ${rows("tombstones", sql`id`)} AS removed,
        ${planInForce(now)} AS plan, ${now.toISOString()}::text AS now
      FROM page, profiles WHERE profiles.id = ${ownerId}
    ) answer`);
  return found.rows[0]?.json;
}
