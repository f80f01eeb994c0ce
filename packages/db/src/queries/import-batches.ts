// An import can be tens of megabytes, so each statement here moves only a small part of it.
import { setImmediate } from "node:timers/promises";

import { and, eq, gte, lt, type SQL, sql } from "drizzle-orm";

import type { Db } from "../database";
import { importBatches, importCells } from "../schema/imports";

type StoredBatch = typeof importBatches.$inferSelect;
export type NewBatch = Pick<StoredBatch, "position" | "rows" | "worksHash">;

interface Revision {
  id: string;
  revision: string;
}

const INSERTED_AT_ONCE = 4;
const DELETED_AT_ONCE = 8;

function ofRevision({ id, revision }: Revision): SQL | undefined {
  return and(eq(importBatches.importId, id), eq(importBatches.revision, revision));
}

export async function insertCells(db: Db, importId: string, pieces: string[]): Promise<void> {
  for (const [position, packed] of pieces.entries()) {
    await db.insert(importCells).values({ importId, position, packed });
    await setImmediate();
  }
}

export async function findCells(db: Db, importId: string): Promise<string[]> {
  const pieces: string[] = [];
  for (;;) {
    const [piece] = await db
      .select()
      .from(importCells)
      .where(and(eq(importCells.importId, importId), eq(importCells.position, pieces.length)));
    if (!piece) return pieces;
    pieces.push(piece.packed);
    await setImmediate();
  }
}

/** Each takes the matches of the batch that it replaces, if both ask the catalogue the same. */
export async function insertBatches(
  db: Db,
  { id, revision }: Revision,
  batches: NewBatch[],
): Promise<void> {
  const values = batches.map((batch) => {
    const matches = sql`(
      SELECT matches FROM import_batches
      WHERE import_id = ${id} AND revision = (SELECT revision FROM imports WHERE id = ${id})
        AND position = ${batch.position} AND works_hash = ${batch.worksHash})`;
    return { ...batch, importId: id, revision, matches };
  });
  while (values.length > 0) {
    await db.insert(importBatches).values(values.splice(0, INSERTED_AT_ONCE));
    await setImmediate();
  }
}

/** Those that start within this many rows of a position. */
export function findBatches(
  db: Db,
  of: Revision,
  from: number,
  rows: number,
): Promise<StoredBatch[]> {
  const { position } = importBatches;
  return db
    .select()
    .from(importBatches)
    .where(and(ofRevision(of), gte(position, from), lt(position, from + rows)))
    .orderBy(position);
}

export async function storeMatches(
  db: Db,
  of: Revision,
  position: number,
  matches: string,
): Promise<void> {
  await db
    .update(importBatches)
    .set({ matches })
    .where(and(ofRevision(of), eq(importBatches.position, position)));
}

async function deleteInSteps(
  db: Db,
  table: typeof importBatches | typeof importCells,
  where?: SQL,
): Promise<void> {
  const some = sql`ctid = ANY (ARRAY(SELECT ctid FROM ${table} WHERE ${where} LIMIT ${DELETED_AT_ONCE}))`;
  while ((await db.delete(table).where(some).returning({ at: table.position })).length > 0)
    await setImmediate();
}

export function deleteRevision(db: Db, of: Revision): Promise<void> {
  return deleteInSteps(db, importBatches, ofRevision(of));
}

/** The cells go last, since an import that has any is expired again. */
export async function deleteImportRows(db: Db, id: string): Promise<void> {
  for (const table of [importBatches, importCells])
    await deleteInSteps(db, table, eq(table.importId, id));
}
