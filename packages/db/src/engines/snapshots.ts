import { sql } from "drizzle-orm";

import type { Db, ReadSnapshot, Snapshot } from "../database";
import { longTransaction } from "../long-transaction";
import { OWN_NAMES } from "../schema/all";

export function snapshotsByTransaction(db: Db): ReadSnapshot {
  const rows: Snapshot["rows"] = (table) =>
    sql`SELECT ctid AS place, row_to_json(t) AS json FROM ${sql.identifier(table)} t`;
  return (read) =>
    longTransaction(db, (tx) => read({ db: tx, rows }), {
      isolationLevel: "repeatable read",
      accessMode: "read only",
    });
}

/** The setting ends with the session, so triggers that a crash leaves behind never fire. */
const predatesSnapshot = (row: string): string =>
  `age(${row}.xmin) > age(nullif(current_setting('shelf.snapshot', true), '')::xid)`;

const END = [
  "DROP FUNCTION IF EXISTS pg_temp.keep_replaced_row CASCADE",
  "DROP TABLE IF EXISTS pg_temp.replaced_rows",
];

const BEGIN = [
  ...END,
  "CREATE TEMP TABLE replaced_rows (source text, place tid, json json)",
  `CREATE FUNCTION pg_temp.keep_replaced_row() RETURNS trigger LANGUAGE plpgsql AS $$
   BEGIN
     INSERT INTO replaced_rows VALUES (TG_TABLE_NAME, OLD.ctid, row_to_json(OLD));
     RETURN NULL;
   END $$`,
  ...OWN_NAMES.TABLE.map(
    (table) => `CREATE TRIGGER keep_replaced_row AFTER UPDATE OR DELETE ON "${table}"
      FOR EACH ROW WHEN (${predatesSnapshot("OLD")}) EXECUTE FUNCTION pg_temp.keep_replaced_row()`,
  ),
  "SELECT set_config('shelf.snapshot', pg_current_xact_id()::xid::text, false)",
];

/**
 * For an engine with one connection, where a long transaction would make everyone wait. While the
 * snapshot lasts, triggers keep a copy of each of its rows that is changed or deleted. So each of
 * those rows is either still in its place or among the copies, and any short query can find it.
 */
export function snapshotsByCopyOnWrite(db: Db): ReadSnapshot {
  const rows: Snapshot["rows"] = (table) => sql`
    SELECT ctid AS place, row_to_json(t) AS json FROM ${sql.identifier(table)} t
    WHERE ${sql.raw(predatesSnapshot("t"))}
    UNION ALL SELECT place, json FROM replaced_rows WHERE source = ${table}`;
  const run = (statements: string[]): Promise<void> =>
    db.transaction(async (tx) => {
      for (const statement of statements) await tx.execute(sql.raw(statement));
    });

  let previous: Promise<unknown> = Promise.resolve();
  return (read) => {
    const result = previous
      .then(() => run(BEGIN))
      .then(() => read({ db, rows }).finally(() => run(END)));
    previous = result.catch(() => {});
    return result;
  };
}
