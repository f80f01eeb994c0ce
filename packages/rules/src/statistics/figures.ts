// A total, a chart and the list behind either all come from one selection and one measure, which is
// why a list always adds up to its figure.
import type { Item } from "../item";
import { roundToMinorUnit } from "../money";
import { totalsByCurrency } from "./currency-totals";
import { type Group, type GroupingName, GROUPINGS, UNKNOWN } from "./groupings";
import { type Measure, type MeasureName, MEASURES } from "./measures";
import { byTitle, compareText, firstInOrder } from "./order";
import { type OwnedWork, ownedWorks, type Shelf } from "./owned-works";
import { copiesIn, itemsIn, select, type Selection, split, type Where } from "./selection";

/** Names one number. Counts span all currencies; amounts never do. */
export interface Figure {
  measure: MeasureName;
  currency: string;
  where?: Where;
}

export interface Total {
  /** Null when there is something to count and none of it is known. */
  figure: number | null;
  currency: string;
  /** How many items or works it rests on. */
  known: number;
  /** How many it is about, with those that are unknown or in another currency. */
  outOf: number;
  /** How many are left out only for their currency. */
  inOtherCurrencies: number;
}

/** One bar or slice. */
export type Part = Group & Total;

/** An item's or a work's share of a figure. */
export interface Contribution {
  item: Item;
  owned?: OwnedWork;
  figure: number;
}

/** Lists in step. With a measure of works, each item is the one that stands for its work. */
interface Measured {
  items: readonly Item[];
  works?: OwnedWork[];
  figures: (number | null)[];
}

function measureEach(selection: Selection, measure: Measure): Measured {
  if ("ofItem" in measure) {
    const items = itemsIn(selection);
    return { items, figures: items.map(measure.ofItem) };
  }
  const works = ownedWorks(copiesIn(selection));
  return { items: works.map(({ item }) => item), works, figures: works.map(measure.ofWork) };
}

/** Given a list, it also puts each contribution there. */
function addUp(
  selection: Selection,
  measure: Measure,
  currency: string,
  list?: Contribution[],
): Total {
  const { items, works, figures } = measureEach(selection, measure);
  const isMoney = measure.unit === "money";
  let [sum, known, inOtherCurrencies] = [0, 0, 0];
  for (let index = 0; index < items.length; index += 1) {
    const item = items[index]!;
    const figure = figures[index];
    if (typeof figure !== "number") continue;
    if (isMoney && item.currency !== currency) inOtherCurrencies += 1;
    else {
      sum += figure;
      known += 1;
      list?.push({ item, owned: works?.[index], figure });
    }
  }

  const total = { currency, known, outOf: items.length, inOtherCurrencies };
  if (known === 0) return { ...total, figure: items.length > 0 || measure.average ? null : 0 };
  return { ...total, figure: measure.average ? roundToMinorUnit(sum / known, currency) : sum };
}

function selectFor(shelf: Shelf, { measure, where }: Figure, by?: GroupingName): Selection {
  const needsCopies =
    "ofWork" in MEASURES[measure] || (by !== undefined && "ofWork" in GROUPINGS[by]);
  return select(shelf, { ...where, ...MEASURES[measure].where }, needsCopies);
}

export function totalOf(shelf: Shelf, figure: Figure): Total {
  return addUp(selectFor(shelf, figure), MEASURES[figure.measure], figure.currency);
}

/** Largest first. Ties go by title and then id, so the order never depends on the input's. */
function byContribution(a: Contribution, b: Contribution): number {
  return (
    b.figure - a.figure ||
    byTitle(a.owned?.work ?? a.item, b.owned?.work ?? b.item) ||
    compareText(a.owned?.key ?? a.item.id, b.owned?.key ?? b.item.id)
  );
}

/** The items or works that make up a figure, largest first: all, or only the first few. */
export function contributionsTo(shelf: Shelf, figure: Figure, limit?: number): Contribution[] {
  const list: Contribution[] = [];
  addUp(selectFor(shelf, figure), MEASURES[figure.measure], figure.currency, list);
  return limit === undefined
    ? list.sort(byContribution)
    : firstInOrder(list, limit, byContribution);
}

/** A group whose amounts are all in other currencies gives its total in the leading one of those. */
function inOwnCurrency(selection: Selection, measure: Measure, currency: string): Total {
  const total = addUp(selection, measure, currency);
  if (total.known > 0 || total.inOtherCurrencies === 0) return total;
  const { items, figures } = measureEach(selection, measure);
  const [own = total] = totalsByCurrency(items.filter((_, index) => figures[index] !== null));
  return addUp(selection, measure, own.currency);
}

/**
 * A figure for each group, the unknown one last. Whatever is in several groups counts whole in each,
 * so a set's price is never divided.
 */
export function breakdownOf(shelf: Shelf, figure: Figure, by: GroupingName): Part[] {
  const { currency } = figure;
  const [measure, grouping] = [MEASURES[figure.measure], GROUPINGS[by]];
  const selection = selectFor(shelf, figure, by);
  const groups = new Map(split(selection, grouping).map((group) => [group.id, group]));
  const partFor = (
    id: string,
    name = groups.get(id)?.name || (grouping.nameOf?.(id) ?? id),
  ): Part => ({
    id,
    name,
    ...inOwnCurrency(groups.get(id) ?? { items: [] }, measure, currency),
  });

  const found = [...groups.keys()].filter((id) => id !== UNKNOWN);
  const parts = (grouping.axis?.(found) ?? found).map((id) => partFor(id));
  if (!grouping.axis) {
    // Amounts in another currency cannot be ranked against the rest, so they follow them.
    const rank = (part: Part): number =>
      (part.currency === currency ? part.figure : null) ?? -Number.MAX_VALUE;
    parts.sort(
      (a, b) => rank(b) - rank(a) || compareText(a.name, b.name) || compareText(a.id, b.id),
    );
  }
  return groups.has(UNKNOWN) ? [...parts, partFor(UNKNOWN, grouping.unknown)] : parts;
}

export function isKnown({ id }: Pick<Group, "id">): boolean {
  return id !== UNKNOWN;
}
