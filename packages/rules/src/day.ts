import { plainText, refused, type Reading } from "./reading";

// A day is "YYYY-MM-DD" and has no time zone: a disc bought on 1 January was, wherever it is viewed.

export const EARLIEST_DAY = "1950-01-01";

export const DATE_ORDERS = ["dayFirst", "monthFirst"] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export interface DayReading extends Reading {
  /** The days that an ambiguous date could mean. */
  choices?: string[];
}

function joinDay(year: number, month: number, date: number): string {
  const pad = (part: number, length: number): string => String(part).padStart(length, "0");
  return `${pad(year, 4)}-${pad(month, 2)}-${pad(date, 2)}`;
}

/** The day that a moment falls on where this device is. */
export function localDay(moment: Date): string {
  return joinDay(moment.getFullYear(), moment.getMonth() + 1, moment.getDate());
}

/** Noon of that day where this device is, for a picker that wants a moment. */
export function localNoon(day: string): Date {
  return new Date(`${day}T12:00:00`);
}

function utcNoon(day: string): Date {
  return new Date(`${day}T12:00:00Z`);
}

function isRealDay(day: string): boolean {
  const moment = utcNoon(day);
  return !Number.isNaN(moment.getTime()) && moment.toISOString().startsWith(day);
}

const STYLES = {
  day: { year: "numeric", month: "short", day: "numeric" },
  monthOfYear: { year: "numeric", month: "long" },
  shortMonth: { month: "short" },
  longMonth: { month: "long" },
} as const;
const formatters = new Map<string, Intl.DateTimeFormat>();

/** "Mar 5, 2024", or just its month in the other styles. */
export function showDay(day: string, locale: string, style: keyof typeof STYLES = "day"): string {
  const key = `${locale} ${style}`;
  let formatter = formatters.get(key);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat(locale, {
      ...STYLES[style],
      calendar: "gregory",
      timeZone: "UTC",
    });
    formatters.set(key, formatter);
  }
  return formatter.format(utcNoon(day));
}

/** How a locale writes the day and month of a date in figures. */
export function dateOrderOf(locale: string): DateOrder {
  const written = utcNoon("2000-11-22").toLocaleDateString(locale, { timeZone: "UTC" });
  return written.indexOf("11") < written.indexOf("22") ? "monthFirst" : "dayFirst";
}

const monthNames = new Map<string, string[]>();

function monthNamesIn(language: string): string[] {
  const names =
    monthNames.get(language) ??
    Array.from({ length: 12 }, (_, index) =>
      plainText(showDay(joinDay(2000, index + 1, 1), language, "longMonth")),
    );
  monthNames.set(language, names);
  return names;
}

function monthNamed(word: string, locale: string): number | undefined {
  if (word.length < 3) return undefined;
  for (const language of ["en", locale, "fr", "de", "es"]) {
    // Cut short ("Sept"), or with a case ending ("марта").
    const months = monthNamesIn(language).flatMap((name, index) =>
      name.startsWith(word) || word.startsWith(name) ? [index + 1] : [],
    );
    if (months.length === 1) return months[0];
  }
  return undefined;
}

/** Every day that the text could be written to mean, real or not. */
function possibleDays(text: string, locale: string, today: string, order?: DateOrder): string[] {
  const fullYear = (digits: string): number => {
    if (digits.length !== 2) return Number(digits);
    const year = 2000 + Number(digits);
    return year > Number(today.slice(0, 4)) + 1 ? year - 100 : year;
  };
  const day = (year: string, month: string | number, date: string): string =>
    joinDay(fullYear(year), Number(month), Number(date));

  const bare = text
    .replace(/[t ]\d{1,2}:\d{2}.*$/, "")
    .replace(/^((?:19|20)\d{2})(0\d|1[0-2])(\d{2})$/, "$1-$2-$3")
    .replace(/^(\d{2})(\d{2})((?:19|20)\d{2})$/, "$1/$2/$3");
  const numbers = bare.match(/\d+/g) ?? [];
  const [first = "", second = "", third = ""] = numbers;

  if (numbers.length === 2) {
    const words = bare.match(/[^\d\s.,/'-]+/g) ?? [];
    // From the end, since a weekday can read as a month: the Spanish "mar, 5 abr 2022".
    const month = words
      .reverse()
      .map((word) => monthNamed(word, locale))
      .find(Boolean);
    if (month === undefined) return [];
    return [first.length === 4 ? day(first, month, second) : day(second, month, first)];
  }
  if (numbers.length !== 3) return [];
  if (first.length === 4) return [day(first, second, third)];
  if (third.length !== 2 && third.length !== 4) return [];
  const days = { dayFirst: day(third, second, first), monthFirst: day(third, first, second) };
  // Those who write dates with dots put the day first.
  const known = order ?? (bare.includes(".") ? "dayFirst" : undefined);
  return known && isRealDay(days[known]) ? [days[known]] : [...new Set(Object.values(days))];
}

/** Reads a past date in the usual spellings. With no order, "3/5/2024" is refused with both days it could mean. */
export function readDay(
  typed: string,
  locale: string,
  today: string,
  order?: DateOrder,
): DayReading {
  const text = plainText(typed);
  if (text === "") return { value: null };
  if (text === "today") return { value: today };
  if (text === "yesterday") {
    return { value: new Date(utcNoon(today).getTime() - 86_400_000).toISOString().slice(0, 10) };
  }

  const possible = text.length > 60 ? [] : possibleDays(text, locale, today, order);
  if (possible.length === 0) return refused("Enter a day, month and year, like 2024-03-25");
  const real = possible.filter(isRealDay);
  if (real.length === 0) return refused("That day isn't in the calendar");
  const [value, other] = real.filter((day) => day <= today);
  if (value === undefined) return refused("That day is in the future");
  if (value < EARLIEST_DAY) return refused(`Enter a year from ${EARLIEST_DAY.slice(0, 4)} on`);
  if (other === undefined) return { value };
  return {
    ...refused(`That could be ${showDay(value, locale)} or ${showDay(other, locale)}`),
    choices: [value, other],
  };
}
