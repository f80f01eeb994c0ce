import type { Item } from "../item";
import type { Format } from "../media";
import { itemValue } from "./amounts";
import { compareText } from "./order";

/** The items that one rule, such as "every unvalued DVD: £2", would value. */
export interface Unvalued {
  key: string;
  format: Format;
  currency: string;
  items: Item[];
}

/** Items with no estimate and no price, by format and currency. The most come first. */
export function unvaluedGroups(items: readonly Item[]): Unvalued[] {
  const groups = new Map<string, Unvalued>();
  for (const item of items) {
    if (itemValue(item) !== null) continue;
    const { format, currency } = item;
    const key = `${format} ${currency}`;
    const group = groups.get(key);
    if (group) group.items.push(item);
    else groups.set(key, { key, format, currency, items: [item] });
  }
  return [...groups.values()].sort(
    (a, b) => b.items.length - a.items.length || compareText(a.key, b.key),
  );
}
