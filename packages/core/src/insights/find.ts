import { bestFindings } from "@shelf/rules/insights/choose";
import type { Finding } from "@shelf/rules/insights/finding";
import type { Item } from "@shelf/rules/item";

const MAX_LINKED_ITEMS = 1000;

/** Of its items only the first comes whole, since the answer is decoded on the event loop. */
type Found = Finding & { itemIds: string[]; itemCount: number };

/** Runs in a worker. Each page is a JSON array of items. */
export function computeFindings({ pages, today }: { pages: string[]; today: string }): Found[] {
  const shelf = pages.flatMap((page): Item[] => JSON.parse(page));
  return bestFindings(shelf, today).map(({ items, ...finding }) => ({
    ...finding,
    items: items.slice(0, 1),
    itemIds: items.slice(0, MAX_LINKED_ITEMS).map(({ id }) => id),
    itemCount: items.length,
  }));
}
