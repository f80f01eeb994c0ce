// One item's amounts, in hundredths of its own currency. Null is unknown, which is not zero.
import type { Item } from "../item";
import { toHundredths } from "../money";

type Amounts = Pick<Item, "purchasePrice" | "estimatedValue">;

/** The estimate, else the price paid. */
export function itemValue(item: Amounts): number | null {
  const amount = item.estimatedValue ?? item.purchasePrice;
  return amount === null ? null : toHundredths(amount);
}

export function itemPrice({ purchasePrice }: Amounts): number | null {
  return purchasePrice === null ? null : toHundredths(purchasePrice);
}

export function itemGain({ purchasePrice, estimatedValue }: Amounts): number | null {
  if (purchasePrice === null || estimatedValue === null) return null;
  return toHundredths(estimatedValue) - toHundredths(purchasePrice);
}
