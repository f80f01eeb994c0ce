import { CURRENCY_NAMES } from "@shelf/rules/currencies";
import { withoutSigns } from "@shelf/rules/currency-signs";
import { readAmount } from "@shelf/rules/money";
import { plainText, type Reading } from "@shelf/rules/reading";

import { memoized } from "./memoized";

const CODES = Object.keys(CURRENCY_NAMES).join("|");

/** The end of "Price (£)", "Preis in EUR" or "price_gbp". */
export const CURRENCY_IN_HEADING = new RegExp(
  `(?:[\\s_(\\[]+(?:(?:in|en) )?([a-z]{0,2}\\p{Sc}|${CODES}|kr|(?:euro|dollar|pound)s?)|(\\p{Sc}))[)\\]]?$`,
  "iu",
);

/** The currencies that the sign on an amount can mean, the likeliest first. A word alone names none. */
export const currenciesIn = memoized((amount): string[] => {
  const { figure, currencies } = withoutSigns(plainText(amount));
  return /^[\d.,'’ ]+[:-]*$/.test(figure) ? currencies : [];
});

export function currenciesInHeading(heading: string): string[] {
  const [, word, symbol] = CURRENCY_IN_HEADING.exec(heading.slice(-40)) ?? [];
  return currenciesIn(`1 ${word ?? symbol ?? ""}`);
}

/** What a cell of a currency column can mean: a code, a sign or a name. */
export function currenciesNamed(text: string): string[] {
  return /^[A-Z]{3}$/.test(text) ? [text] : currenciesIn(`1 ${text}`);
}

/** Also as a spreadsheet saves them: 1.299E+01, or a formula's 6.6666667. */
export function amountIn(text: string, locale: string): Reading {
  const isComputed = /^\d+(?:(?:[.,]\d+)?E[+-]?\d\d?|[.,]\d{4,})$/i.test(text);
  return readAmount(isComputed ? Number(text.replace(",", ".")).toFixed(2) : text, locale);
}

export function looksLikeAmount(text: string): boolean {
  return /^\d+[.,]\d\d$/.test(text) || (/\p{Sc}/u.test(text) && currenciesIn(text).length > 0);
}

/** A locale with the decimal mark that these amounts show, to read a "1.299" among them. */
export function localeOfAmounts(amounts: string[]): string | undefined {
  const marks = new Set(amounts.flatMap((text) => /\d([.,])\d\d?(?!\d)/.exec(text)?.[1] ?? []));
  if (marks.size !== 1) return undefined;
  return marks.has(",") ? "de" : "en";
}
