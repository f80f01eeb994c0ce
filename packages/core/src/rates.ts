import { addToCount } from "@shelf/db/queries/rates";
import { ACCOUNT_RATES } from "@shelf/rules/limits";

import type { Infrastructure } from "./infrastructure";
import { Refusal } from "./refusal";

type Counter = Pick<Infrastructure, "db" | "clock">;
type Action = keyof typeof ACCOUNT_RATES;

export interface Rate {
  key: string;
  max: number;
  minutes?: number;
}

interface Allowance {
  allowed: number;
  /** Only when a rate allowed less than was wanted. */
  retryAt?: string;
}

/** Counts against each rate in turn. What one does not allow is not counted by the next. */
export async function takeAllowance(
  { db, clock }: Counter,
  rates: Rate[],
  wanted: number,
): Promise<Allowance> {
  const now = clock.now();
  let allowance: Allowance = { allowed: wanted };
  for (const { key, max, minutes = 1 } of rates) {
    const { allowed: count } = allowance;
    const endsAt = new Date(+now + minutes * 60_000);
    const total = await addToCount(db, { key, count, endsAt }, now);
    const room = Math.max(0, max - (total.count - count));
    const rest = { allowed: room, retryAt: total.endsAt.toISOString() };
    if (room === 0) return rest;
    if (room < count) allowance = rest;
  }
  return allowance;
}

/** Refuses when a rate was reached before this call. With a `count` of 0 it only checks. */
export async function limitRate(counter: Counter, rates: Rate[], count: 0 | 1 = 1): Promise<void> {
  const { retryAt } = await takeAllowance(counter, rates, count);
  if (retryAt) throw new Refusal("RATE_LIMITED", { retryAt });
}

/** The keys hold a digest, so that none names an account after its deletion. */
export function accountRates(action: Action, accountId: string): Rate[] {
  const account = Bun.SHA256.hash(accountId, "base64");
  return ACCOUNT_RATES[action].map((rate) => ({
    ...rate,
    key: `${action}|${rate.minutes}|${account}`,
  }));
}
