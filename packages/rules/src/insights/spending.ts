import type { Item } from "../item";
import { FORMAT_NAMES, FORMATS } from "../media";
import { roundToMinorUnit } from "../money";
import { itemPrice } from "../statistics/amounts";
import { totalOf } from "../statistics/figures";
import { GROUPINGS } from "../statistics/groupings";
import { split, itemsIn } from "../statistics/selection";
import { DAY_MS, dayNumber, type Finder, itemsOf, roughly, sumOf, typicalOf } from "./finding";
import { counted, say } from "./sentence";

const MIN_PURCHASES = 5;
/** A lost decimal point multiplies by 100; a box set costs about 10 times a disc. */
const TYPO_TIMES_TYPICAL = 50;
/** Many stores and formats are tried, so a gap must be wider than the usual two standard errors. */
const MIN_STANDARD_ERRORS = 3;
const MIN_DIFFERENCE = 0.1;
/** Long enough that one sale does not set the pace, and the same in January as in December. */
const PACE_DAYS = 180;

function filmsAndSeasons({ contents }: Item): number {
  return contents.reduce((sum, { seasons }) => sum + (seasons?.length || 1), 0) || 1;
}

/** Of prices only: an estimate far above the rest is what a rare tape looks like. */
export const likelyTypo: Finder = ({ byPrice, amount }) => {
  const typical = typicalOf(byPrice);
  if (byPrice.length < MIN_PURCHASES || typical === 0) return undefined;
  const found = byPrice.filter(
    ({ item, figure }) => figure >= typical * TYPO_TIMES_TYPICAL * filmsAndSeasons(item),
  );
  if (!found[0]) return undefined;
  return {
    kind: "typo",
    sentence: say`${{ title: found[0].item.title }} has a price of ${{ price: amount(found[0].figure) }}, where your typical price is ${{ typical: amount(typical) }}. Check that it is not a typo.`,
    items: itemsOf(found),
  };
};

interface Prices {
  count: number;
  sum: number;
  squares: number;
}

function pricesOf(items: readonly Item[]): Prices {
  const prices = items.map((item) => itemPrice(item) ?? 0);
  return {
    count: prices.length,
    sum: prices.reduce((sum, price) => sum + price, 0),
    squares: prices.reduce((sum, price) => sum + price ** 2, 0),
  };
}

const meanOf = ({ count, sum }: Prices): number => sum / count;

function varianceOfMean(prices: Prices): number {
  return Math.max(0, prices.squares / prices.count - meanOf(prices) ** 2) / (prices.count - 1);
}

/** How much lower a store's mean price is than the others', or 0 if chance could explain it. */
function savingAt(here: Prices, all: Prices): number {
  const others = {
    count: all.count - here.count,
    sum: all.sum - here.sum,
    squares: all.squares - here.squares,
  };
  if (Math.min(here.count, others.count) < MIN_PURCHASES) return 0;
  const saving = meanOf(others) - meanOf(here);
  const error = Math.sqrt(varianceOfMean(here) + varianceOfMean(others));
  const least = Math.max(MIN_STANDARD_ERRORS * error, MIN_DIFFERENCE * meanOf(others));
  return saving >= least ? saving : 0;
}

/** Compares like with like: one film on one format, paid for at a named store. */
export const cheaperStore: Finder = ({ byPrice, currency, amount, inCurrency }) => {
  const bought = itemsOf(byPrice.filter(({ figure }) => figure > 0)).filter(
    ({ store, contents }) => store && contents.length <= 1 && contents[0]?.kind !== "series",
  );
  const [best] = FORMATS.flatMap((format) => {
    const items = bought.filter((item) => item.format === format);
    const all = pricesOf(items);
    return split({ items }, GROUPINGS.store).map((store) => {
      const saving = roundToMinorUnit(savingAt(pricesOf(itemsIn(store)), all), currency);
      return { format, store, saving, compared: all.count };
    });
  }).sort((a, b) => b.saving - a.saving);
  if (!best?.saving) return undefined;
  return {
    kind: "store",
    sentence: say`A film on ${FORMAT_NAMES[best.format]} has cost you ${{ saving: amount(best.saving) }} less at ${{ store: best.store.name }} than elsewhere, on average over ${{ purchases: counted(best.compared, "purchase") }}${inCurrency}. Look there first.`,
    items: itemsIn(best.store),
  };
};

export const pace: Finder = ({ shelf, byPrice, today, currency, amount, inCurrency }) => {
  const year = Number(today.slice(0, 4));
  const [thisYear, lastYear] = [year, year - 1].map((bought) =>
    totalOf(shelf, { measure: "spent", currency, where: { yearBought: `${bought}` } }),
  );
  const since = new Date(Date.parse(today) - PACE_DAYS * DAY_MS).toISOString().slice(0, 10);
  const recent = byPrice.filter(
    ({ item: { purchaseDate: day } }) => day !== null && day > since && day <= today,
  );
  if (!lastYear?.figure || Math.min(recent.length, lastYear.known) < MIN_PURCHASES)
    return undefined;

  const daysLeft = dayNumber(`${year}-12-31`) - dayNumber(today);
  const projected = roughly((thisYear?.figure ?? 0) + (sumOf(recent) * daysLeft) / PACE_DAYS);
  const change = projected / lastYear.figure - 1;
  if (Math.abs(change) < MIN_DIFFERENCE) return undefined;
  const difference = `${counted(Math.round(100 * Math.abs(change)))}% ${change > 0 ? "more" : "less"}`;
  return {
    kind: "pace",
    sentence: say`You spent ${{ spent: amount(sumOf(recent)) }}${inCurrency} in the last ${{ days: counted(PACE_DAYS, "day") }}. At this pace you will spend about ${{ forecast: amount(projected) }} this year, ${{ difference }} than last.`,
    items: itemsOf(recent),
  };
};
