import { getLocales } from "expo-localization";

import { currencyOfRegion } from "@shelf/rules/currencies";
import { localDay, readDay, type DayReading } from "@shelf/rules/day";
import { readAmount, showAmount, showCount, toHundredths } from "@shelf/rules/money";
import type { Reading } from "@shelf/rules/reading";

const [{ languageTag, regionCode, currencyCode }] = getLocales();

/** A browser on Linux can report "en-US@posix", which Intl refuses. */
export const deviceLocale = languageTag.replace(/@.*/, "");

/** Phones name their currency; a browser gives only its region. */
export const regionCurrency = currencyCode ?? currencyOfRegion(regionCode);

export function money(hundredths: number, currency: string): string {
  return showAmount(hundredths, currency, deviceLocale);
}

/** A stored amount, such as "12.00", for display. */
export function price(amount: string, currency: string): string {
  return money(toHundredths(amount), currency);
}

export function numeral(count: number): string {
  return showCount(count, deviceLocale);
}

/** "1 item", "1,800 items". */
export function counted(count: number, one: string, many = `${one}s`): string {
  return `${numeral(count)} ${count === 1 ? one : many}`;
}

export function typedAmount(typed: string, currency: string): Reading {
  return readAmount(typed, deviceLocale, currency);
}

export function today(): string {
  return localDay(new Date());
}

export function typedDay(typed: string): DayReading {
  return readDay(typed, deviceLocale, today());
}
