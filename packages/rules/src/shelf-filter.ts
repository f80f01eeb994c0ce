import { isSet } from "./contents";
import type { Item } from "./item";
import { type Condition, type Format, formatsOf } from "./media";
import { itemValue } from "./statistics/amounts";
import { type Group, GROUPINGS, UNKNOWN } from "./statistics/groupings";
import { compareText } from "./statistics/order";
import { itemsHolding, type Shelf } from "./statistics/owned-works";
import { select, split, type Where } from "./statistics/selection";
import { titleSortKey } from "./title-key";

const FLAG_TESTS = {
  listed: (item) => item.listingId !== null,
  lent: (item) => item.lentTo !== null,
  sets: isSet,
  unmatched: ({ contents }) => contents.length === 0 || contents.some((work) => !work.tmdbId),
  unvalued: (item) => itemValue(item) === null,
} satisfies Record<string, (item: Item) => boolean>;
export type FilterFlag = keyof typeof FLAG_TESTS;

export interface ShelfFilter {
  /** Any disc in the case. */
  format: Format | null;
  condition: Condition | null;
  flags: readonly FilterFlag[];
  /** The groups of the statistics, so that a filter and a chart show the same items. */
  where: Where;
}

export const NO_FILTER: ShelfFilter = { format: null, condition: null, flags: [], where: {} };

export function filterCount({ format, condition, flags, where }: ShelfFilter): number {
  return [format, condition, ...flags, ...Object.values(where)].filter(Boolean).length;
}

/** Keeps the order. */
export function filterShelf(shelf: Shelf, filter: ShelfFilter): readonly Item[] {
  if (filterCount(filter) === 0) return shelf.items;
  const { format, condition, flags, where } = filter;
  const selection = select(shelf, where, false);
  return ("items" in selection ? selection.items : itemsHolding(selection.copies)).filter(
    (item) =>
      (format === null || formatsOf(item).includes(format)) &&
      (condition === null || item.condition === condition) &&
      flags.every((flag) => FLAG_TESTS[flag](item)),
  );
}

/** The groups that the shelf has, by name. */
export function filterChoices(shelf: Shelf, by: keyof Where): Group[] {
  const grouping = GROUPINGS[by];
  return split(select(shelf, {}, "ofWork" in grouping), grouping)
    .filter(({ id }) => id !== UNKNOWN)
    .map(({ id, name }) => ({ id, name: grouping.nameOf?.(id) ?? name }))
    .sort((a, b) => compareText(titleSortKey(a.name), titleSortKey(b.name)));
}
