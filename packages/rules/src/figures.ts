import { localDay } from "./day";
import { genreNames } from "./genres";
import type { Item } from "./item";
import type { Format } from "./media";
import { toHundredths } from "./money";
import { titleKey } from "./title-key";

// What one item adds to a figure, and which group it falls in. The statistics and the lists behind
// them both read these, which is why a list always adds up to its figure.

/** The key of the group of items with no date, year or genre. */
export const UNKNOWN = "unknown";

/** In hundredths, the two counts aside. Null is an item that has nothing to add, not even a zero. */
export const MEASURES = {
  count: (): number => 1,
  /** Taken over `oneCopyEach`. */
  films: (): number => 1,
  /** The estimate, else the price paid. */
  value: (item: Item): number | null => {
    const amount = item.estimatedValue ?? item.purchasePrice;
    return amount === null ? null : toHundredths(amount);
  },
  spent: ({ purchasePrice }: Item): number | null =>
    purchasePrice === null ? null : toHundredths(purchasePrice),
  gain: ({ purchasePrice, estimatedValue }: Item): number | null =>
    purchasePrice === null || estimatedValue === null
      ? null
      : toHundredths(estimatedValue) - toHundredths(purchasePrice),
};
export type Measure = keyof typeof MEASURES;

export type AmountMeasure = Exclude<Measure, "count" | "films">;

export function isAmount(measure: Measure): measure is AmountMeasure {
  return measure !== "count" && measure !== "films";
}

/** The same for every copy of one film, including a film added by hand. */
export function filmKey(item: Item): number | string {
  return item.tmdbId ?? `${titleKey(item.title) || item.title} ${item.year}`;
}

/** Copies of a film can disagree on its year, so the same one always stands for it. */
export function oneCopyEach(items: readonly Item[]): Item[] {
  const copies = new Map<number | string, Item>();
  for (const item of items) {
    const key = filmKey(item);
    const chosen = copies.get(key);
    if (!chosen || item.id < chosen.id) copies.set(key, item);
  }
  return [...copies.values()];
}

export function purchaseMonth(item: Item): string {
  return item.purchaseDate?.slice(0, 7) ?? UNKNOWN;
}

/** The month it was bought, else the month it was added. */
export function ownedSince(item: Item): string {
  return (item.purchaseDate ?? localDay(new Date(item.createdAt))).slice(0, 7);
}

export function decadeOf({ year }: Item): string {
  return year === null ? UNKNOWN : String(year - (year % 10));
}

export function genresOf(item: Item): string[] {
  const names = genreNames(item.genreIds);
  return names.length > 0 ? names : [UNKNOWN];
}

/** Whether an item is in the group with this key. A period's key is "2024" or "2024-03". */
export const GROUPINGS = {
  format: (item: Item, key: string): boolean => item.format === key,
  condition: (item: Item, key: string): boolean => item.condition === key,
  bought: (item: Item, period: string): boolean => purchaseMonth(item).startsWith(period),
  ownedBy: (item: Item, period: string): boolean =>
    ownedSince(item).slice(0, period.length) <= period,
  decade: (item: Item, key: string): boolean => decadeOf(item) === key,
  genre: (item: Item, key: string): boolean => genresOf(item).includes(key),
};
export type Grouping = keyof typeof GROUPINGS;

/** Names one number on the Stats screen. Counts span all currencies; amounts never do. */
export interface Figure {
  measure: Measure;
  currency: string;
  format?: Format;
  group?: { by: Grouping; key: string };
}

export interface Contribution {
  item: Item;
  figure: number;
}

function compareText(a: string, b: string): number {
  return a < b ? -1 : Number(a > b);
}

/** Largest first. Ties go by title and then id, so the order never depends on the input's. */
export function byContribution(a: Contribution, b: Contribution): number {
  return (
    b.figure - a.figure ||
    compareText(a.item.title, b.item.title) ||
    compareText(a.item.id, b.item.id)
  );
}

/** The items that make up a figure, each with its part of it. */
export function itemsBehind(
  shelf: readonly Item[],
  { measure, currency, format, group }: Figure,
): { total: number; parts: Contribution[] } {
  const items = format ? shelf.filter((item) => item.format === format) : shelf;
  const parts: Contribution[] = [];
  let total = 0;
  for (const item of measure === "films" ? oneCopyEach(items) : items) {
    if (isAmount(measure) && item.currency !== currency) continue;
    if (group !== undefined && !GROUPINGS[group.by](item, group.key)) continue;
    const figure = MEASURES[measure](item);
    if (figure === null) continue;
    parts.push({ item, figure });
    total += figure;
  }
  return { total, parts: parts.sort(byContribution) };
}
