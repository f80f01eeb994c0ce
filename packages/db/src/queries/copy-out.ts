// Copies the database out as lines of JSON, the same on both engines and with no pg_dump.
import { setImmediate } from "node:timers/promises";

import { type SQL, sql } from "drizzle-orm";

import type { Database, Db, Snapshot } from "../database";
import { schemaVersion } from "../migrations";
import { OWN_NAMES } from "../schema/all";
import { readInstallation } from "./installation";

export interface DatabaseOutline {
  schemaVersion: number;
  rowCounts: Record<string, number>;
  sequences: Record<string, string>;
}

/** A table's rows in batches, each row one line of JSON. */
export type RowBatches = AsyncIterable<string[]>;

/** A few milliseconds of work. */
const BYTES_PER_BATCH = 128 * 1024;
const PAGE = { bytes: 8192, slots: 292 };
/** Long values are stored apart from their rows, compressed about this much. */
const COMPRESSION = 4;

function placeOf(slot: number): SQL {
  return sql`${`(${Math.floor(slot / PAGE.slots)},${slot % PAGE.slots})`}::tid`;
}

/** Cuts the table's file into ranges of about equal work, as conditions on a row's place. */
async function rangesOf(db: Db, table: string): Promise<SQL[]> {
  const { rows } = await db.execute<{ file: number; total: number }>(
    sql`SELECT pg_relation_size(${table})::float AS file, pg_table_size(${table})::float AS total`,
  );
  const { file = 0, total = 0 } = rows[0] ?? {};
  const count = Math.ceil((file + COMPRESSION * (total - file)) / BYTES_PER_BATCH) || 1;
  const slots = Math.ceil(((file / PAGE.bytes) * PAGE.slots) / count);
  return Array.from({ length: count }, (_, n) => {
    const from = sql`place >= ${placeOf(n * slots)}`;
    // The last has no end, since a vacuum may have shortened the file after the snapshot began.
    return n === count - 1 ? from : sql`${from} AND place < ${placeOf((n + 1) * slots)}`;
  });
}

async function* readTable(snapshot: Snapshot, table: string): RowBatches {
  for (const range of await rangesOf(snapshot.db, table)) {
    const { rows } = await snapshot.db.execute<{ line: string }>(
      sql`SELECT json::text AS line FROM (${snapshot.rows(table)}) stored WHERE ${range}`,
    );
    // A json column keeps its spacing, which may include line feeds.
    if (rows.length > 0) yield rows.map(({ line }) => line.replaceAll("\n", " "));
    await setImmediate();
  }
}

async function readSequences(db: Db): Promise<DatabaseOutline["sequences"]> {
  const { rows } = await db.execute<{ name: string; value: string }>(sql`
    SELECT sequencename AS name, last_value::text AS value FROM pg_sequences
    WHERE schemaname = current_schema() AND last_value IS NOT NULL
      AND (sequencename = ANY (${sql.param(OWN_NAMES.SEQUENCE)}::text[]) OR sequencename IN (
        SELECT objid::regclass::text FROM pg_depend
        WHERE refobjid = ANY (${sql.param(OWN_NAMES.TABLE)}::text[]::regclass[])))`);
  return Object.fromEntries(rows.map(({ name, value }) => [name, value]));
}

/** Reads every table as of one moment, while others go on writing. `save` gives the number of rows. */
export async function copyOut(
  { db, readSnapshot }: Pick<Database, "db" | "readSnapshot">,
  save: (table: string, rows: RowBatches) => Promise<number>,
): Promise<DatabaseOutline> {
  const { epoch } = await readInstallation(db);
  const rowCounts: Record<string, number> = {};
  await readSnapshot(async (snapshot) => {
    for (const table of OWN_NAMES.TABLE)
      rowCounts[table] = await save(table, readTable(snapshot, table));
  });
  const outline = { schemaVersion: await schemaVersion(db), sequences: await readSequences(db) };
  // A restore replaces whole tables, which no snapshot hides.
  if ((await readInstallation(db)).epoch !== epoch)
    throw new Error("The database was restored while it was being backed up. Try again.");
  return { ...outline, rowCounts };
}
