// Copies the database out as lines of JSON, the same on both engines and with no pg_dump.
import { setImmediate } from "node:timers/promises";

import { sql } from "drizzle-orm";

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

/** Of 8 KB each: a few milliseconds of work. */
const PAGES_PER_BATCH = 16;

async function* readTable(snapshot: Snapshot, table: string): RowBatches {
  const size = await snapshot.db.execute<{ pages: number }>(
    sql`SELECT (pg_relation_size(${table}) / 8192)::int AS pages`,
  );
  const pages = size.rows[0]?.pages ?? 0;
  for (let page = 0; page <= pages; page += PAGES_PER_BATCH) {
    const next = page + PAGES_PER_BATCH;
    // The last batch has no end, since a vacuum may have shortened the table after the snapshot began.
    const beforeNext = next > pages ? sql`true` : sql`place < ${`(${next},0)`}::tid`;
    const { rows } = await snapshot.db.execute<{ line: string }>(sql`
      SELECT json::text AS line FROM (${snapshot.rows(table)}) stored
      WHERE place >= ${`(${page},0)`}::tid AND ${beforeNext}`);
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
