import type { Item } from "../item";
import { showAmount, showCount } from "../money";
import { type CurrencyTotals, totalsByCurrency } from "../statistics/currency-totals";
import { type Contribution, contributionsTo } from "../statistics/figures";

export const FINDING_KINDS = [
  "typo",
  "concentration",
  "best-buy",
  "worst-buy",
  "worn",
  "doubles",
  "format-shift",
  "pace",
  "insurance",
  "worth",
  "most-valuable",
  "leading-format",
] as const;
export type FindingKind = (typeof FINDING_KINDS)[number];

/** Stands for a finding's title, so that a sentence holds no film data. */
export const TITLE = "[TITLE]";

/** The sentences are English, and so are their numbers. */
const LOCALE = "en-US";

export interface Finding {
  kind: FindingKind;
  /** From 0, true of any shelf, to 1, most unusual. */
  score: number;
  sentence: string;
  /** What it is about, the most relevant item first. */
  items: readonly Item[];
  /** Left out, it is the first item's. */
  title?: string;
}

/** What every finder reads. Amounts cover the main currency alone, as they do in Stats. */
export interface ShelfSummary {
  items: readonly Item[];
  /** YYYY-MM-DD. */
  today: string;
  totals: CurrencyTotals;
  /** The main currency's items that have each figure, largest first. */
  ranked: Record<"value" | "spent" | "gain", Contribution[]>;
  amount(hundredths: number): string;
  /** " in USD" on a shelf with several currencies, and empty otherwise. */
  inCurrency: string;
}

export type Finder = (summary: ShelfSummary) => Finding | undefined;

export function summariseShelf(items: readonly Item[], today: string): ShelfSummary | undefined {
  const [totals, ...otherCurrencies] = totalsByCurrency(items);
  if (!totals) return undefined;
  const rank = (measure: keyof ShelfSummary["ranked"]): Contribution[] =>
    contributionsTo({ items }, { measure, currency: totals.currency });
  return {
    items,
    today,
    totals,
    ranked: { value: rank("value"), spent: rank("spent"), gain: rank("gain") },
    amount: (hundredths) => showAmount(hundredths, totals.currency, LOCALE),
    inCurrency: otherCurrencies.length > 0 ? ` in ${totals.currency}` : "",
  };
}

export function counted(count: number, noun = ""): string {
  const numeral = showCount(count, LOCALE);
  return noun ? `${numeral} ${noun}${count === 1 ? "" : "s"}` : numeral;
}

/** Rounded, but never to 0% or 100% unless it is exactly that. */
export function percent(part: number, whole: number): string {
  const rounded = Math.round((100 * part) / whole);
  const exact = part === 0 || part === whole;
  return `${exact ? rounded : Math.min(99, Math.max(1, rounded))}%`;
}

/** Maps a size from 0 upwards onto 0 to 1, reaching a half at `notable`. */
export function scoreOf(size: number, notable: number): number {
  return size / (size + notable);
}

export function itemsOf(parts: readonly Contribution[]): Item[] {
  return parts.map(({ item }) => item);
}

export function sumOf(parts: readonly Contribution[]): number {
  return parts.reduce((sum, { figure }) => sum + figure, 0);
}
