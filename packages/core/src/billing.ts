import type { Subscription } from "@shelf/api/schemas/billing";
import { findPlanEvents, findStanding, recordPlanChange } from "@shelf/db/queries/billing";
import { inOwnersTurn } from "@shelf/db/queries/holdings";
import {
  endAfterBuying,
  type Period,
  type Plan,
  type PlanEventKind,
  type Standing,
} from "@shelf/rules/plan";

import type { Ground } from "./context";
import { Refusal } from "./refusal";

interface PlanChange {
  id?: string;
  kind: PlanEventKind;
  plan: Plan;
  proUntil: Date | null;
}

async function readStanding(core: Ground, userId: string): Promise<Standing> {
  const standing = await findStanding(core.db, userId, core.clock.now());
  if (!standing) throw new Refusal("SIGNED_OUT");
  return standing;
}

/** Changes take turns, so two purchases at one moment both add their time. */
function changePlan(
  core: Ground,
  ownerId: string,
  decide: (standing: Standing, now: Date) => PlanChange | undefined,
): Promise<Standing> {
  return inOwnersTurn(core.db, ownerId, async (tx) => {
    const within = { ...core, db: tx };
    const standing = await readStanding(within, ownerId);
    const createdAt = core.clock.now();
    const change = decide(standing, createdAt);
    if (!change) return standing;
    const { plan, ...event } = change;
    await recordPlanChange(tx, plan, { ...event, ownerId, createdAt });
    return readStanding(within, ownerId);
  });
}

export async function readSubscription(core: Ground, userId: string): Promise<Subscription> {
  // History first: a checkout that it lists is then sure to show in the plan.
  const events = await findPlanEvents(core.db, userId);
  return {
    ...(await readStanding(core, userId)),
    canCheckOut: core.settings.billing === "local",
    history: events.map(({ id, kind, proUntil, createdAt }) => ({
      id,
      kind,
      proUntil: proUntil?.toISOString() ?? null,
      createdAt: createdAt.toISOString(),
    })),
  };
}

export async function checkOut(
  core: Ground,
  userId: string,
  { period, id }: { period: Period; id?: string },
): Promise<Standing> {
  if (core.settings.billing === "off") throw new Refusal("BILLING_OFF");
  return changePlan(core, userId, (standing, now) => ({
    id,
    kind: period,
    plan: "pro",
    proUntil: endAfterBuying(period, standing, now.getTime()),
  }));
}

/** Adds a period to the time left. Without one, Pro has no end. */
export function grantPro(core: Ground, userId: string, period?: Period): Promise<Standing> {
  return changePlan(core, userId, (standing, now) => ({
    kind: "granted",
    plan: "pro",
    proUntil: period ? endAfterBuying(period, standing, now.getTime()) : null,
  }));
}

export function endPro(
  core: Ground,
  userId: string,
  kind: "cancelled" | "revoked",
): Promise<Standing> {
  return changePlan(core, userId, ({ plan }, now) =>
    plan === "pro" ? { kind, plan: "free", proUntil: now } : undefined,
  );
}

export async function requirePro(core: Ground, userId: string): Promise<void> {
  const { plan } = await readStanding(core, userId);
  if (plan !== "pro") throw new Refusal("PRO_REQUIRED");
}
