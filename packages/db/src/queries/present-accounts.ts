// What a restore keeps of the database that it replaces: its accounts, and all that protects them.
import { getTableColumns, getTableName, type SQL, sql } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { PgTable } from "drizzle-orm/pg-core";

import type { Db } from "../database";
import { credentials, deletions, linkTokens, sessions, users } from "../schema/auth";
import { planEvents } from "../schema/billing";
import { installation } from "../schema/installation";
import { blocks } from "../schema/people";
import { profiles } from "../schema/profiles";
import { rateCounts } from "../schema/rates";
import { deletionRecorded, wasDeleted } from "./account-deletion";

interface KeptTable {
  table: PgTable;
  key: string;
  /** Which of the backup's rows go, unless the present table has them too. */
  replaces: SQL;
}

/** It describes the shelf, which is the backup's. */
const NOT_KEPT = ["itemCount"];

function presentRows(table: PgTable): SQL {
  return sql`(SELECT stored.* FROM present_rows, json_populate_record(NULL::${table}, json) stored
    WHERE source = ${getTableName(table)}) present`;
}

/** An account that only the backup knows keeps what the backup has for it. */
const ofPresentAccount = (column: string): SQL =>
  sql`${sql.raw(column)} IN (SELECT id FROM ${presentRows(users)})`;

/** In an order that the foreign keys allow. Links follow passwords, whose trigger would end them. */
const KEPT: KeptTable[] = [
  { table: deletions, key: "digest", replaces: sql`false` },
  { table: users, key: "id", replaces: sql`false` },
  { table: profiles, key: "id", replaces: sql`false` },
  { table: credentials, key: "id", replaces: ofPresentAccount("user_id") },
  { table: sessions, key: "id", replaces: ofPresentAccount("user_id") },
  { table: planEvents, key: "owner_id, id", replaces: ofPresentAccount("owner_id") },
  { table: blocks, key: "blocker_id, blocked_id", replaces: ofPresentAccount("blocker_id") },
  { table: linkTokens, key: "id", replaces: sql`true` },
  { table: rateCounts, key: "key", replaces: sql`true` },
];

/** Sets them aside as JSON, since the restore drops their types too. Nobody changes them from here on. */
export async function setAccountsAside(tx: Db): Promise<void> {
  const tables = [...KEPT.map(({ table }) => table), installation];
  await tx.execute(sql`LOCK TABLE ${sql.join(tables, sql`, `)}`);
  await tx.execute(sql`CREATE TEMP TABLE present_rows (source text, json json) ON COMMIT DROP`);
  for (const table of tables) {
    await tx.execute(
      sql`INSERT INTO present_rows SELECT ${getTableName(table)}, row_to_json(t) FROM ${table} t`,
    );
  }
  await tx.execute(sql`ANALYZE present_rows`);
}

/** A row that stays is updated and never deleted, since deleting a session closes its sockets. */
async function putBack(tx: Db, { table, key, replaces }: KeptTable): Promise<void> {
  const keys = sql.raw(key);
  const names = Object.keys(getTableColumns(table)).filter((name) => !NOT_KEPT.includes(name));
  const columns = (prefix = ""): SQL =>
    sql.raw(names.map((name) => `${prefix}"${toSnakeCase(name)}"`).join());
  await tx.execute(sql`
    DELETE FROM ${table} WHERE (${keys}) IN (
      SELECT ${keys} FROM ${table} WHERE ${replaces} EXCEPT SELECT ${keys} FROM ${presentRows(table)})`);
  await tx.execute(sql`
    INSERT INTO ${table} (${columns()}) SELECT ${columns()} FROM ${presentRows(table)}
    ON CONFLICT (${keys}) DO UPDATE SET (${columns()}) = ROW(${columns("excluded.")})`);
}

/**
 * Lays them over the restored tables with triggers on, so that a block still ends a follow. Gives the
 * emails of the backup's accounts that were left out, undeleted, because a newer account has the email.
 */
export async function putAccountsBack(tx: Db): Promise<string[]> {
  const { rows: displaced } = await tx.execute<{ id: string; email: string }>(sql`
    DELETE FROM ${users} USING ${presentRows(users)}
    WHERE users.email = present.email AND users.id <> present.id RETURNING users.id, users.email`);
  for (const kept of KEPT) await putBack(tx, kept);
  await tx.delete(users).where(deletionRecorded(users.id));
  await tx.execute(sql`
    UPDATE ${installation} SET secret = (SELECT secret FROM ${presentRows(installation)})
    WHERE EXISTS (SELECT FROM ${presentRows(users)})`);

  const leftOut: string[] = [];
  for (const { id, email } of displaced) if (!(await wasDeleted(tx, id))) leftOut.push(email);
  return leftOut;
}
