import type { Item } from "../item";
import { CONDITION_NAMES } from "../media";
import { itemPrice, itemValue } from "../statistics/amounts";
import type { Contribution } from "../statistics/figures";
import {
  type ShelfSummary,
  type Finder,
  itemsOf,
  percent,
  sumOf,
  scoreOf,
  counted,
  TITLE,
} from "./finding";

const MIN_ITEMS_TO_COMPARE = 5;
const MIN_ITEMS_FOR_A_TOP_TENTH = 10;
/** A lost decimal point multiplies by 100; a box set costs about 10 times a disc. */
const TYPO = { timesTypical: 25, timesOthers: 5, mostAtOnce: 3 };

function typicalOf(ranked: readonly Contribution[]): number {
  const paid = ranked.filter(({ figure }) => figure > 0);
  return paid[Math.floor(paid.length / 2)]?.figure ?? 0;
}

function filmsAndSeasons({ contents }: Item): number {
  return contents.reduce((sum, { seasons }) => sum + (seasons?.length || 1), 0);
}

/** The few figures far above all the rest, unless the size of a set explains them. */
function outliersOf(ranked: readonly Contribution[]): Contribution[] {
  const typical = typicalOf(ranked);
  for (let count = TYPO.mostAtOnce; count > 0; count -= 1) {
    if (!ranked[count + MIN_ITEMS_TO_COMPARE - 1]?.figure) continue;
    const floor = Math.max(
      typical * TYPO.timesTypical,
      (ranked[count]?.figure ?? 0) * TYPO.timesOthers,
    );
    if ((ranked[count - 1]?.figure ?? 0) < floor) continue;
    return ranked
      .slice(0, count)
      .filter(({ item, figure }) => figure >= typical * TYPO.timesTypical * filmsAndSeasons(item));
  }
  return [];
}

/** Gains and losses that do not rest on a likely typo. */
function gainsWithoutTypos({ ranked }: ShelfSummary): Contribution[] {
  const typos = new Set(itemsOf([...outliersOf(ranked.spent), ...outliersOf(ranked.value)]));
  return ranked.gain.filter(({ item }) => !typos.has(item));
}

function paidAndValued({ amount }: ShelfSummary, item: Item): string {
  const paid = amount(itemPrice(item) ?? 0);
  return `you paid ${paid} and value it at ${amount(itemValue(item) ?? 0)}`;
}

const typo: Finder = ({ ranked, amount }) => {
  const measure = outliersOf(ranked.spent).length > 0 ? "spent" : "value";
  const outliers = outliersOf(ranked[measure]);
  const [first] = outliers;
  if (!first) return undefined;
  const what = measure === "spent" ? "price" : "value";
  return {
    kind: "typo",
    score: 1,
    sentence: `${TITLE} has a ${what} of ${amount(first.figure)}, where your typical ${what} is ${amount(typicalOf(ranked[measure]))}. It may be a typo.`,
    items: itemsOf(outliers),
  };
};

const concentration: Finder = ({ ranked: { value }, totals, inCurrency }) => {
  if (value.length < MIN_ITEMS_FOR_A_TOP_TENTH || totals.value === 0) return undefined;
  const top = value.slice(0, Math.max(2, Math.round(value.length / 10)));
  const excess = sumOf(top) / totals.value - top.length / value.length;
  if (excess < 0.1) return undefined;
  return {
    kind: "concentration",
    score: scoreOf(excess, 0.25),
    sentence: `Your ${counted(top.length)} most valuable items hold ${percent(sumOf(top), totals.value)} of your shelf's value${inCurrency}, led by ${TITLE}.`,
    items: itemsOf(top),
  };
};

const bestBuy: Finder = (summary) => {
  const [best] = gainsWithoutTypos(summary);
  if (!best || best.figure <= 0) return undefined;
  return {
    kind: "best-buy",
    score: 0.8 * scoreOf(best.figure, 2 * typicalOf(summary.ranked.value)),
    sentence: `Your best buy${summary.inCurrency} is ${TITLE}: ${paidAndValued(summary, best.item)}, up ${summary.amount(best.figure)}.`,
    items: [best.item],
  };
};

const worstBuy: Finder = (summary) => {
  const worst = gainsWithoutTypos(summary).pop();
  if (!worst || worst.figure >= 0) return undefined;
  return {
    kind: "worst-buy",
    score: 0.8 * scoreOf(-worst.figure, 2 * typicalOf(summary.ranked.spent)),
    sentence: `${TITLE} has lost the most${summary.inCurrency}: ${paidAndValued(summary, worst.item)}, down ${summary.amount(-worst.figure)}.`,
    items: [worst.item],
  };
};

const poorCondition: Finder = ({ ranked: { value }, amount }) => {
  const typical = typicalOf(value);
  if (value.length < MIN_ITEMS_TO_COMPARE || typical === 0) return undefined;
  const found = value.filter(
    ({ item, figure }) => figure >= 2 * typical && ["fair", "poor"].includes(item.condition),
  );
  const [first] = found;
  if (!first) return undefined;
  const condition = CONDITION_NAMES[first.item.condition].toLowerCase();
  const others =
    found.length > 1 ? ` In all, ${counted(found.length)} valuable items are fair or poor.` : "";
  return {
    kind: "worn",
    score: 0.8 * scoreOf(first.figure, 2 * typical),
    sentence: `${TITLE} is valued at ${amount(first.figure)} but is in ${condition} condition.${others}`,
    items: itemsOf(found),
  };
};

const worth: Finder = ({ ranked: { value }, totals, amount, inCurrency }) => {
  if (value.length < 2) return undefined;
  return {
    kind: "worth",
    score: 0.1,
    sentence: `The ${counted(value.length)} items that have a value${inCurrency} come to ${amount(totals.value)}.`,
    items: itemsOf(value),
  };
};

const mostValuable: Finder = ({ ranked: { value }, amount, inCurrency }) => {
  const [first, second] = value;
  if (!first || first.figure <= (second?.figure ?? 0)) return undefined;
  const predicate = second ? `is your most valuable item${inCurrency}, at` : "is valued at";
  return {
    kind: "most-valuable",
    score: 0.15,
    sentence: `${TITLE} ${predicate} ${amount(first.figure)}.`,
    items: [first.item],
  };
};

export const VALUE_FINDERS = [
  typo,
  concentration,
  bestBuy,
  worstBuy,
  poorCondition,
  mostValuable,
  worth,
];
