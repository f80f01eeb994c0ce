export const FREE_ITEM_LIMIT = 150;

/** The meter warns from this many items. */
const NEARLY_FULL = 135;
/** The app gives notice this many days before Pro ends. */
const NOTICE_DAYS = 7;
const DAY_MS = 24 * 60 * 60 * 1000;

export const PLANS = ["free", "pro"] as const;
export type Plan = (typeof PLANS)[number];

export const PERIODS = ["month", "year"] as const;
export type Period = (typeof PERIODS)[number];

/** A checkout is named by its period. The operator grants and revokes; the collector cancels. */
export const PLAN_EVENTS = [...PERIODS, "cancelled", "granted", "revoked"] as const;
export type PlanEventKind = (typeof PLAN_EVENTS)[number];

/** The plan that the database last found in force, and when Pro ends or ended. */
export interface PlanState {
  plan: Plan;
  proUntil: string | null;
}

/** Milliseconds of Pro that remain: 0 without it, Infinity when it has no end. */
export function proTimeLeft({ plan, proUntil }: PlanState, now: number): number {
  if (plan === "free") return 0;
  return proUntil === null ? Infinity : Math.max(0, Date.parse(proUntil) - now);
}

export function isInLastWeek(state: PlanState, now: number): boolean {
  const left = proTimeLeft(state, now);
  return left > 0 && left <= NOTICE_DAYS * DAY_MS;
}

/** Calendar months in UTC. A month from 31 January ends on the last day of February. */
function addMonths(from: Date, months: number): Date {
  const end = new Date(from);
  end.setUTCMonth(end.getUTCMonth() + months);
  if (end.getUTCDate() !== from.getUTCDate()) end.setUTCDate(0);
  return end;
}

/** When Pro would end after buying a period: it adds to the time left. Null is no end. */
export function endAfterBuying(period: Period, state: PlanState, now: number): Date | null {
  const left = proTimeLeft(state, now);
  return left === Infinity ? null : addMonths(new Date(now + left), period === "year" ? 12 : 1);
}

/** How many items a free shelf must lose before one more fits. */
export function deletesNeeded(itemCount: number): number {
  return Math.max(0, itemCount + 1 - FREE_ITEM_LIMIT);
}

export type Fullness = "unlimited" | "normal" | "nearly-full" | "full" | "over";

export function fullnessOf(itemCount: number, plan: Plan): Fullness {
  if (plan === "pro") return "unlimited";
  if (itemCount > FREE_ITEM_LIMIT) return "over";
  if (itemCount === FREE_ITEM_LIMIT) return "full";
  return itemCount >= NEARLY_FULL ? "nearly-full" : "normal";
}
