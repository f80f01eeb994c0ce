import type { Subscription } from "@shelf/api/schemas/billing";
import type { Period } from "@shelf/rules/plan";

export type CheckoutEnd =
  /** The period is an earlier checkout's, if that turns out to have gone through. */
  | { outcome: "done"; period: Period }
  | { outcome: "cancelled" }
  | { outcome: "failed"; error: unknown }
  /** The request went out and nothing came back. The next reading of the plan settles it. */
  | { outcome: "unconfirmed" };

export type RestoreEnd = "restored" | "nothing" | "unreachable";

/** All that screens know of buying Pro. Each call leaves the account with the plan that it found. */
export interface Billing {
  /** Shown beside every button that starts a checkout. */
  terms: string;
  /** Throws when the plan cannot be read. */
  getPlan(): Promise<Subscription>;
  startCheckout(period: Period): Promise<CheckoutEnd>;
  restore(): Promise<RestoreEnd>;
  /** Throws when Pro could not be ended. */
  endPro(): Promise<void>;
}
