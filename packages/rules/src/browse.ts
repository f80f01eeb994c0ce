import type { Item } from "./item";
import type { Condition, Format } from "./media";
import { titleSortKey, titleWords } from "./title-key";

export const SORT_FIELDS = ["title", "year", "added", "price"] as const;
export type SortField = (typeof SORT_FIELDS)[number];

export interface ShelfOrder {
  by: SortField;
  descending: boolean;
}

export interface ShelfFilter {
  text: string;
  format: Format | null;
  condition: Condition | null;
  listedOnly: boolean;
}

export const BY_TITLE: ShelfOrder = { by: "title", descending: false };

export const NO_FILTER: ShelfFilter = {
  text: "",
  format: null,
  condition: null,
  listedOnly: false,
};

/** Words that people add or leave out at will. */
const STOP_WORDS = new Set(["the", "a", "an", "and", "of"]);

/** An unchanged item keeps its identity, so what is derived from it is worked out once. */
function memoizeByItem(derive: (item: Item) => string): (item: Item) => string {
  const known = new WeakMap<Item, string>();
  return (item) => {
    let value = known.get(item);
    if (value === undefined) known.set(item, (value = derive(item)));
    return value;
  };
}

const sortKeyOf = memoizeByItem((item) => titleSortKey(item.title));

/** From each word on, run together: " 2 man2 spiderman2". */
function suffixesOf(title: string): string {
  let suffix = "";
  let text = "";
  for (const word of titleWords(title).reverse()) {
    suffix = word + suffix;
    text += ` ${suffix}`;
  }
  return text;
}

/** The edition's words, and the title and year of the item and of each work in it. */
const searchTextOf = memoizeByItem(({ title, year, edition, contents }) => {
  let text = `${suffixesOf(title)} ${edition ? titleWords(edition).join(" ") : ""} ${year ?? ""}`;
  for (const work of contents)
    text += `${work.title === title ? "" : suffixesOf(work.title)} ${work.year ?? ""}`;
  return text;
});

const SORT_VALUES: Record<SortField, (item: Item) => string | number | null> = {
  title: sortKeyOf,
  year: (item) => item.year,
  added: (item) => item.createdAt,
  price: (item) => (item.purchasePrice === null ? null : Number(item.purchasePrice)),
};

function compare<Value>(a: Value, b: Value): number {
  if (a === b) return 0;
  return a < b ? -1 : 1;
}

/** Each currency's rank, the most used first. Prices in two currencies cannot be compared. */
function currencyRanks(items: readonly Item[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { currency } of items) counts.set(currency, (counts.get(currency) ?? 0) + 1);
  const ranked = [...counts].sort(([a, inA], [b, inB]) => inB - inA || compare(a, b));
  return new Map(ranked.map(([currency], rank) => [currency, rank]));
}

interface SortRow {
  item: Item;
  group: number;
  value: string | number | null;
  titleKey?: string;
}

/** Worked out only for a tie, and then kept on the row, which is quicker to read than the memo. */
const titleKeyOf = (row: SortRow): string => (row.titleKey ??= sortKeyOf(row.item));

/** An unknown year or price comes last either way. Ties go by title, then year. */
export function sortShelf(items: readonly Item[], { by, descending }: ShelfOrder): Item[] {
  const ranks = by === "price" ? currencyRanks(items) : undefined;
  const sign = descending ? -1 : 1;
  return items
    .map((item): SortRow => {
      const value = SORT_VALUES[by](item);
      const group = value === null ? items.length : (ranks?.get(item.currency) ?? 0);
      return { item, group, value, titleKey: undefined };
    })
    .sort(
      (a, b) =>
        a.group - b.group ||
        sign * compare(a.value, b.value) ||
        compare(titleKeyOf(a), titleKeyOf(b)) ||
        (a.item.year ?? 0) - (b.item.year ?? 0) ||
        compare(a.item.id, b.item.id),
    )
    .map(({ item }) => item);
}

function search(items: readonly Item[], typed: string): Item[] {
  const words = titleWords(typed);
  if (words.length === 0) return items.filter(({ title }) => title.includes(typed));

  const keywords = words.filter((word) => !STOP_WORDS.has(word));
  const starts = (keywords.length > 0 ? keywords : words).map((word) => ` ${word}`);
  const joined = words.join("");
  const joinedStart = ` ${joined}`;
  const found = items.filter((item) => {
    const text = searchTextOf(item);
    return starts.every((start) => text.includes(start)) || text.includes(joinedStart);
  });
  // The middle of a word is the last resort, and the only one in scripts without spaces.
  return found.length > 0 ? found : items.filter((item) => searchTextOf(item).includes(joined));
}

export function isFiltered({ text, format, condition, listedOnly }: ShelfFilter): boolean {
  return text.trim() !== "" || format !== null || condition !== null || listedOnly;
}

/** Keeps the order. Typed words may come in any order, with any case, accents or punctuation. */
export function filterShelf(items: readonly Item[], filter: ShelfFilter): readonly Item[] {
  if (!isFiltered(filter)) return items;
  const { format, condition, listedOnly } = filter;
  const kept = items.filter(
    (item) =>
      (format === null || item.format === format) &&
      (condition === null || item.condition === condition) &&
      (!listedOnly || item.listingId !== null),
  );
  const typed = filter.text.trim();
  return typed === "" ? kept : search(kept, typed);
}
