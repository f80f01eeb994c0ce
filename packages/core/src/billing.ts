import type { Subscription } from "@shelf/api/schemas/billing";
import { findPlanEvents, findPlanState, recordPlanChange } from "@shelf/db/queries/billing";
import { withOwnerLock } from "@shelf/db/queries/collection";
import {
  endAfterBuying,
  type Period,
  type Plan,
  type PlanEventKind,
  type PlanState,
} from "@shelf/rules/plan";

import type { Infrastructure } from "./infrastructure";
import { Refusal } from "./refusal";

interface PlanChange {
  id?: string;
  kind: PlanEventKind;
  plan: Plan;
  proUntil: Date | null;
}

async function readPlanState(deps: Infrastructure, userId: string): Promise<PlanState> {
  const state = await findPlanState(deps.db, userId, deps.clock.now());
  if (!state) throw new Refusal("SIGNED_OUT");
  return state;
}

/** Under the owner's lock, so two purchases at one moment both add their time. */
function changePlan(
  deps: Infrastructure,
  ownerId: string,
  decide: (state: PlanState, now: Date) => PlanChange | undefined,
): Promise<PlanState> {
  return withOwnerLock(deps.db, ownerId, async (tx) => {
    const within = { ...deps, db: tx };
    const state = await readPlanState(within, ownerId);
    const createdAt = deps.clock.now();
    const change = decide(state, createdAt);
    if (!change) return state;
    const { plan, ...event } = change;
    await recordPlanChange(tx, plan, { ...event, ownerId, createdAt });
    return readPlanState(within, ownerId);
  });
}

export async function readSubscription(
  deps: Infrastructure,
  userId: string,
): Promise<Subscription> {
  // History first: a checkout that it lists is then sure to show in the plan.
  const events = await findPlanEvents(deps.db, userId);
  return {
    ...(await readPlanState(deps, userId)),
    canCheckOut: deps.settings.billing === "local",
    history: events.map(({ id, kind, proUntil, createdAt }) => ({
      id,
      kind,
      proUntil: proUntil?.toISOString() ?? null,
      createdAt: createdAt.toISOString(),
    })),
  };
}

export async function checkOut(
  deps: Infrastructure,
  userId: string,
  { period, id }: { period: Period; id?: string },
): Promise<PlanState> {
  if (deps.settings.billing === "off") throw new Refusal("BILLING_OFF");
  return changePlan(deps, userId, (state, now) => ({
    id,
    kind: period,
    plan: "pro",
    proUntil: endAfterBuying(period, state, now.getTime()),
  }));
}

/** Adds a period to the time left. Without one, Pro has no end. */
export function grantPro(
  deps: Infrastructure,
  userId: string,
  period?: Period,
): Promise<PlanState> {
  return changePlan(deps, userId, (state, now) => ({
    kind: "granted",
    plan: "pro",
    proUntil: period ? endAfterBuying(period, state, now.getTime()) : null,
  }));
}

export function endPro(
  deps: Infrastructure,
  userId: string,
  kind: "cancelled" | "revoked",
): Promise<PlanState> {
  return changePlan(deps, userId, ({ plan }, now) =>
    plan === "pro" ? { kind, plan: "free", proUntil: now } : undefined,
  );
}

export async function requirePro(deps: Infrastructure, userId: string): Promise<void> {
  const { plan } = await readPlanState(deps, userId);
  if (plan !== "pro") throw new Refusal("PRO_REQUIRED");
}
