import { lt, sql } from "drizzle-orm";

import type { Db } from "../database";
import { rateCounts } from "../schema/rates";

type RateCount = typeof rateCounts.$inferSelect;

/** Adds to a key's count. Once the stored count has ended, `added` takes its place. */
export async function addToCount(db: Db, added: RateCount, now: Date): Promise<RateCount> {
  const { key, count, endsAt } = rateCounts;
  const over = sql`${endsAt} <= ${now.toISOString()}`;
  const [total] = await db
    .insert(rateCounts)
    .values(added)
    .onConflictDoUpdate({
      target: key,
      set: {
        count: sql`excluded.count + CASE WHEN ${over} THEN 0 ELSE ${count} END`,
        endsAt: sql`CASE WHEN ${over} THEN excluded.ends_at ELSE ${endsAt} END`,
      },
    })
    .returning();
  return total ?? added;
}

export async function deleteEndedCounts(db: Db): Promise<void> {
  await db.delete(rateCounts).where(lt(rateCounts.endsAt, sql`now()`));
}
