import { and, desc, eq, getTableColumns, isNotNull, isNull, lte, type SQL, sql } from "drizzle-orm";

import type { Db } from "../database";
import { imports } from "../schema/imports";
import { items } from "../schema/items";

type ImportValues = typeof imports.$inferInsert;

export type StoredImport = typeof imports.$inferSelect & {
  revision: string;
  /** The position of its first batch with no matches. */
  unmatchedFrom: number | null;
};

const unmatchedFrom = sql<number | null>`(
  SELECT min(position) FROM import_batches batch
  WHERE batch.revision = imports.revision AND batch.matches IS NULL)`;
const isWorking = and(isNull(imports.ended), isNotNull(unmatchedFrom));

function selectImports(db: Db, ...conditions: (SQL | undefined)[]): Promise<StoredImport[]> {
  return db
    .select({ ...getTableColumns(imports), revision: sql<string>`imports.revision`, unmatchedFrom })
    .from(imports)
    .where(and(isNotNull(imports.revision), ...conditions))
    .orderBy(desc(imports.createdAt));
}

export function listImports(db: Db, ownerId: string): Promise<StoredImport[]> {
  return selectImports(db, eq(imports.ownerId, ownerId));
}

export async function findImport(
  db: Db,
  ownerId: string,
  id: string,
): Promise<StoredImport | undefined> {
  return (await selectImports(db, eq(imports.ownerId, ownerId), eq(imports.id, id)))[0];
}

export async function findWorkingImport(
  db: Db,
  ownerId: string,
): Promise<StoredImport | undefined> {
  return (await selectImports(db, eq(imports.ownerId, ownerId), isWorking))[0];
}

export function findStalledImports(db: Db, since: Date): Promise<StoredImport[]> {
  return selectImports(db, lte(imports.workedAt, since), isWorking);
}

export async function insertImport(db: Db, values: ImportValues): Promise<void> {
  await db.insert(imports).values(values);
}

export async function updateImport(
  db: Db,
  id: string,
  changes: Partial<ImportValues>,
): Promise<void> {
  await db.update(imports).set(changes).where(eq(imports.id, id));
}

export async function deleteImport(db: Db, id: string): Promise<void> {
  await db.delete(imports).where(eq(imports.id, id));
}

/** Also those that a stopped server never finished storing. */
export function findImportsToExpire(
  db: Db,
  createdBefore: Date,
): Promise<(typeof imports.$inferSelect)[]> {
  return db
    .select()
    .from(imports)
    .where(
      and(
        lte(imports.createdAt, createdBefore),
        sql`EXISTS (SELECT FROM import_cells WHERE import_id = imports.id)`,
      ),
    );
}

/** JSON of [id, title, year, list] for each item and wish with no contents, oldest first. */
export async function unmatchedRowsJson(
  db: Db,
  ownerId: string,
  { importId, limit }: { importId?: string; limit: number },
): Promise<string> {
  const { rows } = await db.execute<{ json: string }>(sql`
    SELECT coalesce(json_agg(json_build_array(id, title, year, list)), '[]')::text AS json FROM (
      SELECT id, title, year, created_at, 'items' AS list FROM items
      WHERE owner_id = ${ownerId} AND contents = '[]' AND ${importId ? sql`import_id = ${importId}` : sql`true`}
      UNION ALL
      SELECT id, title, year, created_at, 'wishes' FROM wishes
      WHERE owner_id = ${ownerId} AND contents = '[]' AND ${!importId}
      ORDER BY created_at, id LIMIT ${limit}) typed`);
  return rows[0]?.json ?? "[]";
}

/** An item has no stamps until its first edit. */
export async function editedTitles(db: Db, ownerId: string, importId: string): Promise<string[]> {
  const edited = await db
    .select({ title: items.title })
    .from(items)
    .where(
      and(eq(items.ownerId, ownerId), eq(items.importId, importId), sql`${items.stamps} <> '{}'`),
    )
    .orderBy(desc(items.updatedAt));
  return edited.map(({ title }) => title);
}
