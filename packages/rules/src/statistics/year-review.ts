import { DEFAULT_CURRENCY } from "../currencies";
import type { Item } from "../item";
import { type CurrencyTotals, totalsByCurrency } from "./currency-totals";
import { breakdownOf, type Figure, isKnown, type Part, type Total, totalOf } from "./figures";
import type { MeasureName } from "./measures";
import { compareText } from "./order";
import type { Shelf } from "./owned-works";
import { yearAdded } from "./periods";

/** One film does not make a director of the year. */
const MIN_DIRECTED = 2;

export interface Leader extends Part {
  figure: number;
  /** The other groups that have the same figure. */
  tiedWith: Part[];
}

export interface YearReview {
  year: string;
  /** Those with a poster first. */
  items: Item[];
  /** How many of them go by the day they were added, having no purchase date. */
  undated: number;
  films: Total;
  runtime: Total;
  months: Part[];
  busiestMonth: Leader | undefined;
  format: Leader | undefined;
  director: Leader | undefined;
  /** By purchase date, as spending always is. Only currencies with a price. */
  spending: CurrencyTotals[];
}

/** Every year in which something was added, newest first. */
export function yearsToReview(items: readonly Item[]): string[] {
  const years = new Set(items.map(yearAdded));
  return [...years]
    .filter((year) => year !== undefined)
    .sort()
    .reverse();
}

export function itemsAddedIn(items: readonly Item[], year: string): Item[] {
  return items.filter((item) => yearAdded(item) === year);
}

/** Ids are random, so the first few are a fair sample of the year. */
function postersFirst(a: Item, b: Item): number {
  return Number(!a.posterPath) - Number(!b.posterPath) || compareText(a.id, b.id);
}

function leaderOf(parts: readonly Part[], least = 1): Leader | undefined {
  const known = parts.filter(isKnown);
  const figure = known.reduce((most, part) => Math.max(most, part.figure ?? 0), least);
  const [first, ...tied] = known.filter((part) => part.figure === figure);
  return first && { ...first, figure, tiedWith: tied };
}

export function yearReviewOf(shelf: Shelf, year: string): YearReview {
  const figure = (measure: MeasureName): Figure => ({ measure, currency: DEFAULT_CURRENCY });
  const items = itemsAddedIn(shelf.items, year).sort(postersFirst);
  const added = { ...shelf, items };
  const bought = items.filter(({ purchaseDate }) => purchaseDate !== null);
  const months = breakdownOf(added, figure("count"), "monthAdded");
  return {
    year,
    items,
    undated: items.length - bought.length,
    films: totalOf(added, figure("films")),
    runtime: totalOf(added, figure("runtime")),
    months,
    busiestMonth: leaderOf(months),
    format: leaderOf(breakdownOf(added, figure("count"), "format")),
    director: leaderOf(breakdownOf(added, figure("films"), "director"), MIN_DIRECTED),
    spending: totalsByCurrency(bought).filter(({ pricedCount }) => pricedCount > 0),
  };
}
