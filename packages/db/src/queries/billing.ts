import { desc, eq } from "drizzle-orm";

import type { Plan, PlanState } from "@shelf/rules/plan";

import type { Db } from "../database";
import { planEvents } from "../schema/billing";
import { profiles } from "../schema/profiles";
import { planInForce } from "./accounts";
import { notify, SHELF_CHANGED } from "./notifications";

const HISTORY_SHOWN = 100;

export async function findPlanState(
  db: Db,
  ownerId: string,
  now: Date,
): Promise<PlanState | undefined> {
  const [found] = await db
    .select({ plan: planInForce(now), proUntil: profiles.proUntil })
    .from(profiles)
    .where(eq(profiles.id, ownerId));
  return found && { plan: found.plan, proUntil: found.proUntil?.toISOString() ?? null };
}

export function findPlanEvents(
  db: Db,
  ownerId: string,
): Promise<(typeof planEvents.$inferSelect)[]> {
  return db
    .select()
    .from(planEvents)
    .where(eq(planEvents.ownerId, ownerId))
    .orderBy(desc(planEvents.createdAt))
    .limit(HISTORY_SHOWN);
}

/** The only writer of `plan` and `pro_until`. An event already on record changes nothing. */
export async function recordPlanChange(
  tx: Db,
  plan: Plan,
  event: typeof planEvents.$inferInsert,
): Promise<void> {
  const recorded = await tx.insert(planEvents).values(event).onConflictDoNothing().returning();
  if (recorded.length === 0) return;
  await tx
    .update(profiles)
    .set({ plan, proUntil: event.proUntil })
    .where(eq(profiles.id, event.ownerId));
  // The owner's devices then pull, which tells them the plan and sends what waits for Pro.
  await notify(tx, SHELF_CHANGED, event.ownerId);
}
