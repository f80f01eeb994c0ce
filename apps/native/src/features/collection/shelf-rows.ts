import { initialOf, MONEY_SORTS, type SortField } from "@shelf/rules/browse";
import { CURRENCY_NAMES } from "@shelf/rules/currencies";
import type { Item } from "@shelf/rules/item";

/** A heading, or the items that stand side by side. */
export type ShelfRow = string | Item[];

/** A shorter list is quicker to scroll than to look up by letter. */
const FEWEST_LETTERED = 30;

function headingOf(item: Item, sortedBy: SortField | null, count: number): string | null {
  const amountOf = sortedBy && MONEY_SORTS[sortedBy];
  if (!amountOf) return sortedBy === "title" && count >= FEWEST_LETTERED ? initialOf(item) : null;
  if (amountOf(item) === null) return `No ${sortedBy}`;
  return CURRENCY_NAMES[item.currency] ?? item.currency;
}

/** A list lays out every entry that it is given, so it gets whole rows: a third as many. */
export function shelfRows(
  items: readonly Item[],
  sortedBy: SortField | null,
  perRow: number,
): ShelfRow[] {
  const rows: ShelfRow[] = [];
  let row: Item[] = [];
  let lastHeading: string | null = null;
  for (const item of items) {
    const heading = headingOf(item, sortedBy, items.length);
    if (heading !== null && heading !== lastHeading) rows.push(heading);
    if (rows[rows.length - 1] !== row || row.length === perRow) rows.push((row = []));
    row.push(item);
    lastHeading = heading;
  }
  return rows;
}
