import type { Item } from "./item";
import { itemPrice, itemValue } from "./statistics/amounts";
import { totalsByCurrency } from "./statistics/currency-totals";
import { sortKeyOf } from "./title-key";

export const SORT_FIELDS = ["title", "year", "added", "price", "value"] as const;
export type SortField = (typeof SORT_FIELDS)[number];

export interface ShelfOrder {
  by: SortField;
  descending: boolean;
}

export const BY_TITLE: ShelfOrder = { by: "title", descending: false };

/** The letter under which a title sorts: "#" before A, and "…" for the scripts after Z. */
export function initialOf(item: Item): string {
  const [first = ""] = sortKeyOf(item);
  if (first > "z") return "…";
  return first < "a" ? "#" : first.toUpperCase();
}

/** Amounts in two currencies cannot be compared, so these sort one currency after another. */
export const MONEY_SORTS: Partial<Record<SortField, (item: Item) => number | null>> = {
  price: itemPrice,
  value: itemValue,
};

const SORT_VALUES: Record<SortField, (item: Item) => string | number | null> = {
  title: sortKeyOf,
  year: (item) => item.year,
  added: (item) => Date.parse(item.createdAt),
  price: itemPrice,
  value: itemValue,
};

function compare<Value>(a: Value, b: Value): number {
  if (a === b) return 0;
  return a < b ? -1 : 1;
}

interface SortRow {
  item: Item;
  group: number;
  value: string | number | null;
  titleKey: string;
}

/** An unknown year or amount comes last either way. Ties go by title, then year. */
export function sortShelf(items: readonly Item[], { by, descending }: ShelfOrder): Item[] {
  const currencies = by in MONEY_SORTS ? totalsByCurrency(items).map((each) => each.currency) : [];
  const sign = descending ? -1 : 1;
  return items
    .map((item): SortRow => {
      const value = SORT_VALUES[by](item);
      const group = value === null ? items.length : currencies.indexOf(item.currency);
      // A launch sorts by date added, where ties matter too little to work out every sort key.
      return { item, group, value, titleKey: by === "added" ? item.title : sortKeyOf(item) };
    })
    .sort(
      (a, b) =>
        a.group - b.group ||
        sign * compare(a.value, b.value) ||
        compare(a.titleKey, b.titleKey) ||
        (a.item.year ?? 0) - (b.item.year ?? 0) ||
        compare(a.item.id, b.item.id),
    )
    .map(({ item }) => item);
}
