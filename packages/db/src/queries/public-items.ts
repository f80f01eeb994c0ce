import { and, desc, eq, sql } from "drizzle-orm";

import { pickShared, type SharedItem } from "@shelf/rules/shared-item";

import type { Db } from "../database";
import { items } from "../schema/items";
import type { TimeCursor } from "./collection";

/** Newest first. No private column is read, apart from the time that the cursor needs. */
export async function publicItemsPage(
  db: Db,
  ownerId: string,
  size: number,
  after?: TimeCursor,
): Promise<(SharedItem & TimeCursor)[]> {
  const { id, createdAt } = items;
  const older = after && sql`(${createdAt}, ${id}) < (${after.createdAt}, ${after.id})`;
  const rows = await db
    .select({ ...pickShared(items), id, createdAt })
    .from(items)
    .where(and(eq(items.ownerId, ownerId), older))
    .orderBy(desc(createdAt), desc(id))
    .limit(size);
  return rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
}
