import { and, desc, eq, type SQL, type SQLWrapper, sql } from "drizzle-orm";

import type { Db } from "../database";
import { blocks } from "../schema/people";
import { profiles } from "../schema/profiles";
import { cardColumns, type CardRow } from "./cards";

/** Whether either has blocked the other. Each is an id or a column of the surrounding query. */
export function blockedBetween(one: SQLWrapper | string, other: SQLWrapper | string): SQL<boolean> {
  const has = (blocker: typeof one, blocked: typeof one): SQL =>
    sql`EXISTS (SELECT FROM ${blocks} WHERE blocker_id = ${blocker} AND blocked_id = ${blocked})`;
  return sql`(${has(one, other)} OR ${has(other, one)})`;
}

export async function insertBlock(db: Db, block: typeof blocks.$inferInsert): Promise<void> {
  await db.insert(blocks).values(block).onConflictDoNothing();
}

export async function deleteBlock(db: Db, blockerId: string, blockedId: string): Promise<void> {
  await db
    .delete(blocks)
    .where(and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId)));
}

export function findBlocked(db: Db, blockerId: string): Promise<CardRow[]> {
  return db
    .select(cardColumns)
    .from(blocks)
    .innerJoin(profiles, eq(profiles.id, blocks.blockedId))
    .where(eq(blocks.blockerId, blockerId))
    .orderBy(desc(blocks.createdAt));
}
