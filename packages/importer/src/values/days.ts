import { type DateOrder, readDay } from "@shelf/rules/day";
import type { Reading } from "@shelf/rules/reading";

/** Spreadsheets count days from 30 December 1899. */
const SERIAL = /^([2-5]\d{4})(?:[.,]\d+)?$/;
const NUMERIC = /^(\d\d?)([/. -]+)(\d\d?)\2(?:\d\d){1,2}(?!\d)/;

export function dayIn(text: string, locale: string, today: string, order?: DateOrder): Reading {
  const serial = SERIAL.exec(text)?.[1];
  const written = serial ? new Date(Date.UTC(1899, 11, 30 + Number(serial))).toISOString() : text;
  return readDay(written, locale, today, order);
}

export function looksLikeDay(text: string): boolean {
  return dayIn(text, "en", "2099-12-31", "dayFirst").value !== null;
}

/** The order that a column's dates prove, as 12/25/2023 does. Undefined if they prove none, or both. */
export function orderOfDays(texts: string[]): DateOrder | undefined {
  const parts = texts.map((text) => NUMERIC.exec(text));
  const dayFirst = parts.some((part) => Number(part?.[1]) > 12);
  const monthFirst = parts.some((part) => Number(part?.[3]) > 12);
  if (dayFirst !== monthFirst) return dayFirst ? "dayFirst" : "monthFirst";
  // Those who write dates with dots put the day first.
  return parts.every((part) => !part || part[2]?.includes(".")) ? "dayFirst" : undefined;
}

export function dependsOnOrder(text: string): boolean {
  const [, first = 0, , second = 0] = (NUMERIC.exec(text) ?? []).map(Number);
  return first !== second && Math.max(first, second) <= 12;
}
