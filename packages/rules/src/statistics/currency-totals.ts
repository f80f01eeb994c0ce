import type { Item } from "../item";
import { itemPrice, itemValue } from "./amounts";

/** The items in one currency. An amount is in hundredths, and is no total while its count is 0. */
export interface CurrencyTotals {
  currency: string;
  itemCount: number;
  value: number;
  /** Items with an estimate or a price. */
  valuedCount: number;
  spent: number;
  pricedCount: number;
}

/** Every currency on the shelf. The one with most valued items leads. */
export function totalsByCurrency(items: readonly Item[]): CurrencyTotals[] {
  const found = new Map<string, CurrencyTotals>();
  for (const item of items) {
    const { currency } = item;
    let totals = found.get(currency);
    if (!totals) {
      totals = { currency, itemCount: 0, value: 0, valuedCount: 0, spent: 0, pricedCount: 0 };
      found.set(currency, totals);
    }
    totals.itemCount += 1;
    const value = itemValue(item);
    if (value === null) continue;
    totals.value += value;
    totals.valuedCount += 1;
    const price = itemPrice(item);
    if (price === null) continue;
    totals.spent += price;
    totals.pricedCount += 1;
  }
  return [...found.values()].sort(
    (a, b) =>
      b.valuedCount - a.valuedCount ||
      b.itemCount - a.itemCount ||
      (a.currency < b.currency ? -1 : 1),
  );
}

/** The currency that the owner chose, while it has a total, and else the leading one. */
export function leadingTotals(
  totals: readonly CurrencyTotals[],
  chosen?: string,
): CurrencyTotals | undefined {
  return totals.find((each) => each.currency === chosen && each.valuedCount > 0) ?? totals[0];
}
