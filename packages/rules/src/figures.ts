import type { Work } from "./contents";
import { localDay } from "./day";
import { genreNames } from "./genres";
import type { Item } from "./item";
import type { Format } from "./media";
import { toHundredths } from "./money";
import { isFilm, ownedWorks } from "./owned-works";

// What one item or work adds to a figure, and which group it falls in. The statistics and the lists behind
// them both read these, which is why a list always adds up to its figure.

/** The key of the group with no date, year or genre. */
export const UNKNOWN = "unknown";

/** In hundredths, the counts aside. Null is an item that has nothing to add, not even a zero. */
export const MEASURES = {
  count: (): number => 1,
  /** This and `works` are taken over `ownedWorks`. */
  films: (): number => 1,
  works: (): number => 1,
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

export type AmountMeasure = Exclude<Measure, "count" | "films" | "works">;

function countsWorks(measure: Measure): boolean {
  return measure === "films" || measure === "works";
}

export function isAmount(measure: Measure): measure is AmountMeasure {
  return measure !== "count" && !countsWorks(measure);
}

export function purchaseMonth(item: Item): string {
  return item.purchaseDate?.slice(0, 7) ?? UNKNOWN;
}

/** The month it was bought, else the month it was added. */
export function ownedSince(item: Item): string {
  return (item.purchaseDate ?? localDay(new Date(item.createdAt))).slice(0, 7);
}

export function decadeOf({ year }: Work): string {
  return year === null ? UNKNOWN : String(year - (year % 10));
}

export function genresOf({ genreIds }: Work): string[] {
  const names = genreNames(genreIds);
  return names.length > 0 ? names : [UNKNOWN];
}

/** What a figure counts: an item, or one work in it. */
interface Counted {
  item: Item;
  work?: Work;
}

/** Whether it is in the group with this key. A period's key is "2024" or "2024-03". */
export const GROUPINGS = {
  format: ({ item }, key): boolean => item.format === key,
  condition: ({ item }, key): boolean => item.condition === key,
  bought: ({ item }, period): boolean => purchaseMonth(item).startsWith(period),
  ownedBy: ({ item }, period): boolean => ownedSince(item).slice(0, period.length) <= period,
  decade: ({ work }, key): boolean => work !== undefined && decadeOf(work) === key,
  genre: ({ work }, key): boolean => work !== undefined && genresOf(work).includes(key),
} satisfies Record<string, (counted: Counted, key: string) => boolean>;
export type Grouping = keyof typeof GROUPINGS;

/** Names one number on the Stats screen. Counts span all currencies; amounts never do. */
export interface Figure {
  measure: Measure;
  currency: string;
  format?: Format;
  group?: { by: Grouping; key: string };
}

export interface Contribution extends Counted {
  figure: number;
}

function compareText(a: string, b: string): number {
  return a < b ? -1 : Number(a > b);
}

/** Largest first. Ties go by title and then id, so the order never depends on the input's. */
export function byContribution(a: Contribution, b: Contribution): number {
  return (
    b.figure - a.figure ||
    compareText((a.work ?? a.item).title, (b.work ?? b.item).title) ||
    compareText(a.item.id, b.item.id)
  );
}

function countedBy(measure: Measure, items: readonly Item[]): Counted[] {
  if (!countsWorks(measure)) return items.map((item) => ({ item }));
  return measure === "films" ? ownedWorks(items).filter(isFilm) : ownedWorks(items);
}

/** The items or works that make up a figure, each with its part of it. */
export function itemsBehind(
  shelf: readonly Item[],
  { measure, currency, format, group }: Figure,
): { total: number; parts: Contribution[] } {
  const items = format ? shelf.filter((item) => item.format === format) : shelf;
  const parts: Contribution[] = [];
  let total = 0;
  for (const { item, work } of countedBy(measure, items)) {
    if (isAmount(measure) && item.currency !== currency) continue;
    if (group !== undefined && !GROUPINGS[group.by]({ item, work }, group.key)) continue;
    const figure = MEASURES[measure](item);
    if (figure === null) continue;
    parts.push({ item, work, figure });
    total += figure;
  }
  return { total, parts: parts.sort(byContribution) };
}
