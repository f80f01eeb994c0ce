// Copies the database out and in as lines of JSON, the same on both engines and with no pg_dump.
import { type SQL, sql } from "drizzle-orm";

import type { Db } from "../database";
import { migrate, schemaVersion, unmigrate } from "../migrations";
import { OWN_NAMES } from "../schema/all";
import { installation } from "../schema/installation";
import { notify, RESTORED } from "./notifications";

export interface DatabaseOutline {
  schemaVersion: number;
  rowCounts: Record<string, number>;
  sequences: Record<string, string>;
}

/** A table's rows in batches, each row one line of JSON. */
export type RowBatches = AsyncIterable<string[]>;

const ROWS_PER_BATCH = 2000;

async function rowsOf<Row extends Record<string, unknown>>(db: Db, query: SQL): Promise<Row[]> {
  return (await db.execute(query)).rows as Row[];
}

async function* readTable(tx: Db, table: string, count: (rows: number) => void): RowBatches {
  await tx.execute(
    sql`DECLARE copied CURSOR FOR SELECT to_jsonb(t)::text AS line FROM ${sql.identifier(table)} t`,
  );
  for (;;) {
    const batch = await rowsOf<{ line: string }>(
      tx,
      sql.raw(`FETCH ${ROWS_PER_BATCH} FROM copied`),
    );
    if (batch.length === 0) break;
    count(batch.length);
    yield batch.map(({ line }) => line);
  }
  await tx.execute(sql`CLOSE copied`);
}

/** Reads every table as of one moment, while others go on writing. */
export function copyOut(
  db: Db,
  save: (table: string, rows: RowBatches) => Promise<void>,
): Promise<DatabaseOutline> {
  return db.transaction(
    async (tx) => {
      const rowCounts: Record<string, number> = {};
      for (const table of OWN_NAMES.TABLE) {
        let total = 0;
        await save(
          table,
          readTable(tx, table, (rows) => (total += rows)),
        );
        rowCounts[table] = total;
      }
      const sequences = await rowsOf<{ name: string; value: string }>(
        tx,
        sql`SELECT sequencename AS name, last_value::text AS value FROM pg_sequences
            WHERE schemaname = current_schema() AND last_value IS NOT NULL
              AND (sequencename = ANY (${sql.param(OWN_NAMES.SEQUENCE)}::text[]) OR sequencename IN (
                SELECT objid::regclass::text FROM pg_depend
                WHERE refobjid::regclass::text IN ${OWN_NAMES.TABLE}))`,
      );
      return {
        schemaVersion: await schemaVersion(tx),
        rowCounts,
        sequences: Object.fromEntries(sequences.map(({ name, value }) => [name, value])),
      };
    },
    { isolationLevel: "repeatable read", accessMode: "read only" },
  );
}

async function fillTable(tx: Db, table: string, batches: RowBatches): Promise<number> {
  const name = sql.identifier(table);
  const stored = await rowsOf<{ name: string }>(
    tx,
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
  let total = 0;
  for await (const batch of batches) {
    await tx.execute(sql`
      INSERT INTO ${name} (${columns}) OVERRIDING SYSTEM VALUE
      SELECT ${columns} FROM jsonb_populate_recordset(NULL::${name}, ${`[${batch.join(",")}]`}::text::jsonb)`);
    total += batch.length;
  }
  await tx.execute(sql`ALTER TABLE ${name} ENABLE TRIGGER USER`);
  return total;
}

/** Tables refer to each other in circles, so no order of filling them would do. */
async function withoutForeignKeys(
  tx: Db,
  tables: string[],
  work: () => Promise<void>,
): Promise<void> {
  const keys = await rowsOf<{ drop: string; add: string }>(
    tx,
    sql`SELECT format('ALTER TABLE %s DROP CONSTRAINT %I', conrelid::regclass, conname) AS drop,
               format('ALTER TABLE %s ADD CONSTRAINT %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) AS add
        FROM pg_constraint WHERE contype = 'f' AND conrelid::regclass::text IN ${tables}`,
  );
  for (const { drop } of keys) await tx.execute(sql.raw(drop));
  await work();
  for (const { add } of keys) await tx.execute(sql.raw(add));
}

async function tableNames(db: Db): Promise<Set<string>> {
  const tables = await rowsOf<{ name: string }>(
    db,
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

/** Replaces all of Shelf's tables, or on any failure nothing. An older copy is migrated. */
export async function copyIn(
  db: Db,
  outline: DatabaseOutline,
  load: (table: string) => RowBatches,
): Promise<void> {
  await db.transaction(async (tx) => {
    const tables = await recreateTables(tx, outline.schemaVersion);
    await withoutForeignKeys(tx, tables, async () => {
      for (const table of tables) {
        const filled = await fillTable(tx, table, load(table));
        if (filled !== outline.rowCounts[table])
          throw new Error(`its ${table} table is incomplete`);
      }
    });
    for (const [name, value] of Object.entries(outline.sequences)) {
      await tx.execute(sql`SELECT setval(quote_ident(${name}), ${value})`);
    }

    await migrate(tx);
    await tx.update(installation).set({ epoch: crypto.randomUUID() });
    for (const table of OWN_NAMES.TABLE) await tx.execute(sql`ANALYZE ${sql.identifier(table)}`);
    await notify(tx, RESTORED, "");
  });
}
