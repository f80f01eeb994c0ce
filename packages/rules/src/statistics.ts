import {
  addTo,
  byYear,
  largestFirst,
  monthsOfYear,
  partsFor,
  runningTotal,
  timeline,
  withPercents,
  type Part,
  type Slice,
  type Sums,
} from "./breakdown";
import { DEFAULT_CURRENCY } from "./currencies";
import {
  byContribution,
  decadeOf,
  genresOf,
  MEASURES,
  ownedSince,
  purchaseMonth,
  UNKNOWN,
  type Contribution,
} from "./figures";
import type { Item } from "./item";
import { CONDITIONS, FORMATS, type Format } from "./media";
import { roundToMinorUnit } from "./money";
import { isFilm, ownedWorks } from "./owned-works";

/** The items in one currency. Amounts are in hundredths, each with the count that it rests on. */
export interface CurrencyTotals {
  currency: string;
  itemCount: number;
  value: number;
  /** Items with an estimate or a price. */
  valuedCount: number;
  spent: number;
  pricedCount: number;
  gain: number;
  /** Items with both, the only ones that gain or lose. */
  comparedCount: number;
}

/** Counts through contents. A work counts once, however many items hold it. */
interface WorkCounts {
  filmCount: number;
  /** Films that are in more than one item. */
  repeatedFilmCount: number;
  seriesCount: number;
  /** Of films. */
  decades: Part[];
  /** A film or series counts in each of its genres. */
  genres: Part[];
}

/** Counts cover every item. Amounts cover only the items in `main.currency`. */
export interface Statistics extends WorkCounts {
  itemCount: number;
  /** Every currency on the shelf, the one with most items first. */
  currencies: CurrencyTotals[];
  main: CurrencyTotals;
  /** Over the valued items; null when there are none. */
  averageValue: number | null;
  mostValuable: Contribution[];
  /** The formats that are on the shelf. */
  formats: { count: Slice[]; value: Slice[] };
  conditions: Part[];
  spendingByYear: Part[];
  /** Twelve months for each year in `spendingByYear`, keyed "2024-03". */
  spendingByMonth: Part[];
  growth: Part[];
}

export interface StatisticsScope {
  format?: Format;
  /** The main currency. Without it, or when no item has it, the one with most items. */
  currency?: string;
}

const TOP_COUNT = 10;

export function statisticsOf(shelf: readonly Item[], scope: StatisticsScope = {}): Statistics {
  const items = scope.format ? shelf.filter((item) => item.format === scope.format) : shelf;
  const currencies = totalsByCurrency(items);
  const main =
    currencies.find(({ currency }) => currency === scope.currency) ??
    currencies[0] ??
    noTotals(scope.currency ?? DEFAULT_CURRENCY);
  const counts = countItems(items);
  const amounts = sumAmounts(items.filter((item) => item.currency === main.currency));
  const formats = FORMATS.filter((format) => counts.formats.has(format));
  const spendingByYear = timeline(byYear(amounts.months));
  const months = spendingByYear.flatMap(({ key }) => (key === UNKNOWN ? [] : monthsOfYear(key)));

  return {
    itemCount: items.length,
    ...countWorks(items),
    currencies,
    main,
    averageValue:
      main.valuedCount === 0
        ? null
        : roundToMinorUnit(main.value / main.valuedCount, main.currency),
    mostValuable: amounts.top,
    formats: {
      count: withPercents(partsFor(formats, counts.formats)),
      value: withPercents(partsFor(formats, amounts.formats)),
    },
    conditions: partsFor(CONDITIONS, counts.conditions),
    spendingByYear,
    spendingByMonth: partsFor(months, amounts.months),
    growth: runningTotal(counts.ownedSince),
  };
}

function noTotals(currency: string): CurrencyTotals {
  return {
    currency,
    itemCount: 0,
    value: 0,
    valuedCount: 0,
    spent: 0,
    pricedCount: 0,
    gain: 0,
    comparedCount: 0,
  };
}

/** The `currencies` of the statistics alone, for a place that shows nothing else. */
export function totalsByCurrency(items: readonly Item[]): CurrencyTotals[] {
  const found = new Map<string, CurrencyTotals>();
  for (const item of items) {
    let totals = found.get(item.currency);
    if (!totals) found.set(item.currency, (totals = noTotals(item.currency)));
    const value = MEASURES.value(item);
    const spent = MEASURES.spent(item);
    const gain = MEASURES.gain(item);
    totals.itemCount += 1;
    totals.value += value ?? 0;
    totals.valuedCount += Number(value !== null);
    totals.spent += spent ?? 0;
    totals.pricedCount += Number(spent !== null);
    totals.gain += gain ?? 0;
    totals.comparedCount += Number(gain !== null);
  }
  return [...found.values()].sort(
    (a, b) =>
      b.itemCount - a.itemCount ||
      b.valuedCount - a.valuedCount ||
      (a.currency < b.currency ? -1 : 1),
  );
}

type Counts = Record<"formats" | "conditions" | "ownedSince", Sums>;

function countItems(items: readonly Item[]): Counts {
  const counts: Counts = {
    formats: new Map(),
    conditions: new Map(),
    ownedSince: new Map(),
  };
  for (const item of items) {
    addTo(counts.formats, item.format, 1);
    addTo(counts.conditions, item.condition, 1);
    addTo(counts.ownedSince, ownedSince(item), 1);
  }
  return counts;
}

function countWorks(items: readonly Item[]): WorkCounts {
  const works = ownedWorks(items);
  const films = works.filter(isFilm);
  const decades: Sums = new Map();
  const genres: Sums = new Map();
  for (const { work } of films) addTo(decades, decadeOf(work), 1);
  for (const { work } of works) for (const genre of genresOf(work)) addTo(genres, genre, 1);
  return {
    filmCount: films.length,
    repeatedFilmCount: films.filter((film) => film.items.length > 1).length,
    seriesCount: works.length - films.length,
    decades: timeline(decades, 10),
    genres: largestFirst(genres),
  };
}

function sumAmounts(items: readonly Item[]): { formats: Sums; months: Sums; top: Contribution[] } {
  const formats: Sums = new Map();
  const months: Sums = new Map();
  const top: Contribution[] = [];
  for (const item of items) {
    const spent = MEASURES.spent(item);
    if (spent !== null) addTo(months, purchaseMonth(item), spent);
    const figure = MEASURES.value(item);
    if (!figure) continue;
    addTo(formats, item.format, figure);
    const lowest = top[TOP_COUNT - 1];
    if (lowest && byContribution({ item, figure }, lowest) > 0) continue;
    top.push({ item, figure });
    top.sort(byContribution).splice(TOP_COUNT);
  }
  return { formats, months, top };
}
