import { and, desc, eq, exists, inArray } from "drizzle-orm";

import type { Package } from "@shelf/rules/contents";

import type { Db } from "../database";
import { items } from "../schema/items";
import { workRefs } from "../schema/work-refs";

const filmInItem = and(
  eq(workRefs.rowId, items.id),
  eq(workRefs.tableName, "items"),
  eq(workRefs.kind, "film"),
);

export function latestItemsWithFilms(
  db: Db,
  ownerId: string,
  limit: number,
): Promise<Pick<Package, "title" | "contents">[]> {
  return db
    .select({ title: items.title, contents: items.contents })
    .from(items)
    .where(and(eq(items.ownerId, ownerId), exists(db.select().from(workRefs).where(filmInItem))))
    .orderBy(desc(items.createdAt), desc(items.id))
    .limit(limit);
}

/** Which of these films the collector owns, alone or in a set. */
export async function ownedAmong(db: Db, ownerId: string, tmdbIds: number[]): Promise<number[]> {
  const rows = await db
    .selectDistinct({ tmdbId: workRefs.tmdbId })
    .from(workRefs)
    .innerJoin(items, filmInItem)
    .where(and(eq(items.ownerId, ownerId), inArray(workRefs.tmdbId, tmdbIds)));
  return rows.map((row) => row.tmdbId);
}
