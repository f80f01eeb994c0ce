import { sql } from "drizzle-orm";

import type { Db } from "../database";
import { longTransaction } from "../long-transaction";
import { migrate, unmigrate } from "../migrations";
import { OWN_NAMES } from "../schema/all";
import { installation } from "../schema/installation";
import type { DatabaseOutline, RowBatches } from "./copy-out";
import { notify, RESTORED } from "./notifications";
import { putAccountsBack, setAccountsAside } from "./present-accounts";

async function fillTable(tx: Db, table: string, batches: RowBatches): Promise<void> {
  const name = sql.identifier(table);
  const { rows: stored } = await tx.execute<{ name: string }>(
    sql`SELECT column_name AS name FROM information_schema.columns
        WHERE table_schema = current_schema() AND table_name = ${table} AND is_generated = 'NEVER'`,
  );
  const columns = sql.join(
    stored.map((column) => sql.identifier(column.name)),
    sql`, `,
  );

  // Triggers would count the items and tell the feed a second time.
  await tx.execute(sql`ALTER TABLE ${name} DISABLE TRIGGER USER`);
  await tx.execute(sql`TRUNCATE ${name}`);
  for await (const batch of batches) {
    await tx.execute(sql`
      INSERT INTO ${name} (${columns}) OVERRIDING SYSTEM VALUE
      SELECT ${columns} FROM json_populate_recordset(NULL::${name}, ${`[${batch.join(",")}]`}::text::json)`);
  }
  await tx.execute(sql`ALTER TABLE ${name} ENABLE TRIGGER USER`);
}

/** Tables refer to each other in circles, so no order of filling them would do. */
async function withoutForeignKeys(
  tx: Db,
  tables: string[],
  work: () => Promise<void>,
): Promise<void> {
  const { rows: keys } = await tx.execute<{ drop: string; add: string }>(
    sql`SELECT format('ALTER TABLE %s DROP CONSTRAINT %I', conrelid::regclass, conname) AS drop,
               format('ALTER TABLE %s ADD CONSTRAINT %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) AS add
        FROM pg_constraint WHERE contype = 'f' AND conrelid::regclass::text IN ${tables}`,
  );
  for (const { drop } of keys) await tx.execute(sql.raw(drop));
  await work();
  for (const { add } of keys) await tx.execute(sql.raw(add));
}

async function tableNames(db: Db): Promise<Set<string>> {
  const { rows: tables } = await db.execute<{ name: string }>(
    sql`SELECT tablename AS name FROM pg_tables WHERE schemaname = current_schema()`,
  );
  return new Set(tables.map(({ name }) => name));
}

/** Leaves the empty tables of `version`, and names them: some may since have been renamed or dropped. */
async function recreateTables(tx: Db, version: number): Promise<string[]> {
  await unmigrate(tx);
  const others = await tableNames(tx);
  await migrate(tx, version);
  return [...(await tableNames(tx)).difference(others)];
}

/**
 * Replaces all of Shelf's tables but for the present accounts, or on any failure nothing. An older copy
 * is migrated. Gives the emails of the copy's accounts that were left out.
 */
export async function copyIn(
  db: Db,
  outline: DatabaseOutline,
  load: (table: string) => RowBatches,
): Promise<string[]> {
  return longTransaction(db, async (tx) => {
    await setAccountsAside(tx);
    const tables = await recreateTables(tx, outline.schemaVersion);
    await withoutForeignKeys(tx, tables, async () => {
      for (const table of tables) await fillTable(tx, table, load(table));
    });
    for (const [name, value] of Object.entries(outline.sequences)) {
      await tx.execute(sql`SELECT setval(quote_ident(${name}), ${value})`);
    }

    await migrate(tx);
    for (const table of OWN_NAMES.TABLE) await tx.execute(sql`ANALYZE ${sql.identifier(table)}`);
    const leftOut = await putAccountsBack(tx);
    await tx.update(installation).set({ epoch: crypto.randomUUID() });
    await notify(tx, RESTORED, "");
    return leftOut;
  });
}
