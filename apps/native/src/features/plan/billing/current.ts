import type { Billing } from "./billing";
import { LocalBilling } from "./local-billing";

/** The one line that a store's version replaces. */
export const billing: Billing = new LocalBilling();
