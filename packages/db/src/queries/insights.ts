import { and, eq, gt, lte, max } from "drizzle-orm";

import type { InsightKind } from "@shelf/rules/insights/kinds";

import type { Db } from "../database";
import {
  insightDependencies,
  insightDismissals,
  insightRefreshes,
  insights,
} from "../schema/insights";
import { items } from "../schema/items";
import { profiles } from "../schema/profiles";
import { withOwnerLock } from "./collection";

export type InsightRow = typeof insights.$inferSelect;
export type InsightDependencies = Omit<typeof insightDependencies.$inferSelect, "ownerId">;

/** Differs after any change to the items: an add or edit raises the version, a delete lowers the count. */
export async function shelfFingerprint(db: Db, ownerId: string): Promise<string> {
  const [[newest], [profile]] = await Promise.all([
    db
      .select({ version: max(items.version) })
      .from(items)
      .where(eq(items.ownerId, ownerId)),
    db.select({ count: profiles.itemCount }).from(profiles).where(eq(profiles.id, ownerId)),
  ]);
  return `${newest?.version ?? 0}/${profile?.count}`;
}

export function findInsights(db: Db, ownerId: string): Promise<InsightRow[]> {
  return db.select().from(insights).where(eq(insights.ownerId, ownerId)).orderBy(insights.rank);
}

export async function findInsightDependencies(
  db: Db,
  ownerId: string,
): Promise<InsightDependencies | undefined> {
  const [found] = await db
    .select()
    .from(insightDependencies)
    .where(eq(insightDependencies.ownerId, ownerId));
  return found;
}

export function replaceInsights(
  db: Db,
  ownerId: string,
  rows: InsightRow[],
  dependencies: InsightDependencies,
): Promise<void> {
  return withOwnerLock(db, ownerId, async (tx) => {
    await tx.delete(insights).where(eq(insights.ownerId, ownerId));
    if (rows.length > 0) await tx.insert(insights).values(rows);
    await tx
      .insert(insightDependencies)
      .values({ ownerId, ...dependencies })
      .onConflictDoUpdate({ target: insightDependencies.ownerId, set: dependencies });
  });
}

export async function deleteInsightsUpTo(db: Db, moment: Date): Promise<void> {
  await db.delete(insights).where(lte(insights.generatedAt, moment));
}

export async function findDismissedKinds(
  db: Db,
  ownerId: string,
  since: Date,
): Promise<InsightKind[]> {
  const found = await db
    .select({ kind: insightDismissals.kind })
    .from(insightDismissals)
    .where(and(eq(insightDismissals.ownerId, ownerId), gt(insightDismissals.createdAt, since)));
  return found.map(({ kind }) => kind);
}

export async function saveDismissal(
  db: Db,
  dismissal: typeof insightDismissals.$inferInsert,
): Promise<void> {
  const target = [insightDismissals.ownerId, insightDismissals.kind];
  await db
    .insert(insightDismissals)
    .values(dismissal)
    .onConflictDoUpdate({ target, set: dismissal });
}

export async function deleteDismissals(db: Db, ownerId: string): Promise<void> {
  await db.delete(insightDismissals).where(eq(insightDismissals.ownerId, ownerId));
}

/** Takes the owner's turn to refresh and gives nothing, or gives when that turn comes. */
export async function claimRefresh(
  db: Db,
  ownerId: string,
  { now, nextAt }: { now: Date; nextAt: Date },
): Promise<Date | undefined> {
  const claimed = await db
    .insert(insightRefreshes)
    .values({ ownerId, nextAt })
    .onConflictDoUpdate({
      target: insightRefreshes.ownerId,
      set: { nextAt },
      setWhere: lte(insightRefreshes.nextAt, now),
    })
    .returning();
  if (claimed.length > 0) return undefined;
  const [existing] = await db
    .select()
    .from(insightRefreshes)
    .where(eq(insightRefreshes.ownerId, ownerId));
  return existing?.nextAt;
}
