import type { Item } from "../item";
import { itemGain, itemPrice, itemValue } from "./amounts";
import { isFilm, type OwnedWork, seasonsIn } from "./owned-works";
import type { Where } from "./selection";

interface Described {
  label: string;
  /** Money is in hundredths of one currency. The rest span all currencies. */
  unit: "money" | "minute" | "item" | "film" | "work" | "season";
  /** What one must have to be counted, where some may lack it. */
  needs?: string;
  /** It is only of this part of a shelf. */
  where?: Where;
  /** The mean in place of the sum. */
  average?: true;
  /** It can be below zero. */
  signed?: true;
}

/** Null is unknown: it is left out, and the figure says how many were. */
interface OfItems {
  ofItem(item: Item): number | null;
}

interface OfWorks {
  ofWork(owned: OwnedWork): number | null;
}

export type Measure = Described & (OfItems | OfWorks);

const one = (): number => 1;

function seasonCount({ copies, facts }: OwnedWork): number | null {
  const known = facts !== undefined || copies.every(({ work }) => work.seasons?.length);
  return known ? seasonsIn(copies).length : null;
}

function minutesOf(owned: OwnedWork): number | null {
  const { facts, copies } = owned;
  if (!facts?.runtime) return null;
  if (isFilm(owned)) return facts.runtime;
  let episodes = 0;
  for (const season of seasonsIn(copies)) {
    const count = facts.seasons.find(({ number }) => number === season)?.episodes;
    if (!count) return null;
    episodes += count;
  }
  return episodes * facts.runtime || null;
}

const TABLE = {
  count: { label: "Items", unit: "item", ofItem: one },
  value: { label: "Value", unit: "money", needs: "Value", ofItem: itemValue },
  spent: { label: "Spent", unit: "money", needs: "Price", ofItem: itemPrice },
  averageValue: {
    label: "Average value",
    unit: "money",
    needs: "Value",
    average: true,
    ofItem: itemValue,
  },
  averagePrice: {
    label: "Average price",
    unit: "money",
    needs: "Price",
    average: true,
    ofItem: itemPrice,
  },
  gain: {
    label: "Gain",
    unit: "money",
    needs: "Price and estimate",
    signed: true,
    ofItem: itemGain,
  },
  works: { label: "Films and series", unit: "work", ofWork: one },
  films: { label: "Films", unit: "film", where: { kind: "film" }, ofWork: one },
  seasons: {
    label: "Seasons",
    unit: "season",
    where: { kind: "series" },
    needs: "Seasons",
    ofWork: seasonCount,
  },
  runtime: { label: "Runtime", unit: "minute", needs: "Runtime", ofWork: minutesOf },
} satisfies Record<string, Measure>;

export type MeasureName = keyof typeof TABLE;

/** What can be added up. Money and items go by package, and the rest by work. */
export const MEASURES: Record<MeasureName, Measure> = TABLE;
