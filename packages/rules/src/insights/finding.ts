import type { Item } from "../item";
import { showAmount } from "../money";
import { leadingTotals, totalsByCurrency } from "../statistics/currency-totals";
import { type Contribution, contributionsTo } from "../statistics/figures";
import type { Shelf } from "../statistics/owned-works";
import type { InsightKind } from "./kinds";
import { LOCALE, type Sentence } from "./sentence";

export interface Finding {
  kind: InsightKind;
  sentence: Sentence;
  /** What it is about, the most relevant first. */
  items: readonly Item[];
  listingIds?: string[];
}

/** A film's cheapest listing in one currency. */
export interface Offer {
  tmdbId: number;
  listingId: string;
  price: string;
  currency: string;
}

export interface InsightInputs {
  shelf: Shelf;
  offers: readonly Offer[];
  /** YYYY-MM-DD. */
  today: string;
  /** The one chosen in Stats. */
  currency?: string;
}

/** What every finder reads. Amounts cover one currency, as they do in Stats. */
export interface ShelfSummary extends Required<InsightInputs> {
  /** The currency's items that have a value or a price, largest first. */
  byValue: Contribution[];
  byPrice: Contribution[];
  amount(hundredths: number): string;
  /** " in USD" on a shelf with amounts in several currencies, and empty otherwise. */
  inCurrency: string;
}

export type Finder = (summary: ShelfSummary) => Finding | undefined;

export function summariseShelf(inputs: InsightInputs): ShelfSummary | undefined {
  const totals = totalsByCurrency(inputs.shelf.items);
  const currency = leadingTotals(totals, inputs.currency)?.currency;
  if (!currency) return undefined;
  const hasOthers = totals.some((each) => each.currency !== currency && each.valuedCount > 0);
  return {
    ...inputs,
    currency,
    byValue: contributionsTo(inputs.shelf, { measure: "value", currency }),
    byPrice: contributionsTo(inputs.shelf, { measure: "spent", currency }),
    amount: (hundredths) => showAmount(hundredths, currency, LOCALE).replace(/\.00$/, ""),
    inCurrency: hasOthers ? ` in ${currency}` : "",
  };
}

export function itemsOf(parts: readonly Contribution[]): Item[] {
  return parts.map(({ item }) => item);
}

export function sumOf(parts: readonly Contribution[]): number {
  return parts.reduce((sum, { figure }) => sum + figure, 0);
}

/** The median of a ranking, without what was free. */
export function typicalOf(ranked: readonly Contribution[]): number {
  const paid = ranked.filter(({ figure }) => figure > 0);
  return paid[Math.floor(paid.length / 2)]?.figure ?? 0;
}

/** In whole units, for a figure that is an estimate. */
export function roughly(hundredths: number): number {
  return Math.round(hundredths / 100) * 100;
}

export const DAY_MS = 24 * 60 * 60 * 1000;

export function dayNumber(day: string): number {
  return Date.parse(day) / DAY_MS;
}
