import type { Item } from "./item";
import { titleSortKey } from "./title-key";

/** By title, as on the shelf, and the same on every device. */
export function inExportOrder(items: readonly Item[]): Item[] {
  return items
    .map((item) => ({ item, key: `${titleSortKey(item.title)}\n${item.year} ${item.id}` }))
    .sort((a, b) => (a.key < b.key ? -1 : 1))
    .map(({ item }) => item);
}
