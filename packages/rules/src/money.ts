import { withoutSigns } from "./currency-signs";
import { plainText, refused, type Reading } from "./reading";

// An amount is a decimal string ("12.00") where it is stored or sent, and whole hundredths where
// it is added up, so no sum ever meets a binary fraction.

/** 99,999,999.99, the most that numeric(10, 2) holds. */
export const MAX_HUNDREDTHS = 9_999_999_999;

export function toHundredths(amount: string): number {
  return Math.round(Number(amount) * 100);
}

export function fromHundredths(hundredths: number): string {
  const digits = String(Math.abs(hundredths)).padStart(3, "0");
  return `${hundredths < 0 ? "-" : ""}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

const NOT_AN_AMOUNT = "Enter an amount like 12.99";
const LONGEST_TYPED = 40;
// Threes, or India's twos before the last three.
const GROUPED = /^[1-9]\d{0,2}(?:([.,' ])\d{3}(?:\1\d{3})*|(,\d{2})+,\d{3})$/;

/**
 * Reads an amount as people type it. The locale decides only "1,787" and "1.787". Given the
 * currency that it will be kept in, it refuses the sign of another.
 */
export function readAmount(typed: string, locale: string, currency?: string): Reading {
  const text = plainText(typed);
  if (text === "") return { value: null };
  if (text === "free") return { value: "0.00" };
  if (text.length > LONGEST_TYPED) return refused(NOT_AN_AMOUNT);

  const { figure: bare, currencies } = withoutSigns(text);
  const figure = bare.replace(/[.,:]--?$/, "").replace(/’/g, "'");
  if (/^\D*-\D*\d/.test(figure)) return refused("An amount can't be negative");
  if (!/^[\d.,' ]+$/.test(figure) || !/\d/.test(figure)) return refused(NOT_AN_AMOUNT);

  const { whole, decimals } = splitAtDecimalMark(figure, locale);
  if (!/^\d*$/.test(whole) && !GROUPED.test(whole)) return refused(NOT_AN_AMOUNT);
  if (/[1-9]/.test(decimals.slice(2))) {
    return refused(
      GROUPED.test(figure)
        ? `${figure} reads as three decimals. Use two, or type ${whole}${decimals} for thousands`
        : "Use at most two decimals",
    );
  }

  const hundredths = Number(whole.replace(/\D/g, "") + decimals.padEnd(2, "0").slice(0, 2));
  if (hundredths > MAX_HUNDREDTHS) return refused("Enter an amount under 100 million");
  if (currency !== undefined && currencies.length > 0 && !currencies.includes(currency))
    return refused(`That looks like ${currencies[0]}, but this amount is in ${currency}`);
  return { value: fromHundredths(hundredths) };
}

function splitAtDecimalMark(figure: string, locale: string): { whole: string; decimals: string } {
  const [, whole = "", mark, decimals = ""] = /^(.*)([.,])(\d*)$/.exec(figure) ?? [];
  const groupsThousands =
    mark === undefined ||
    (GROUPED.test(figure) && (whole.includes(mark) || mark !== decimalMark(locale)));
  if (groupsThousands || whole.includes(mark)) return { whole: figure, decimals: "" };
  return { whole, decimals };
}

// Building a formatter costs about a hundred times more than using one.
const formatters = new Map<string, Intl.NumberFormat>();

function formatter(locale: string, currency?: string, digits?: number): Intl.NumberFormat {
  const key = `${locale} ${currency} ${digits}`;
  let found = formatters.get(key);
  if (!found) {
    found = new Intl.NumberFormat(locale, {
      ...(currency !== undefined && { style: "currency", currency }),
      ...(digits !== undefined && { minimumFractionDigits: digits, maximumFractionDigits: digits }),
    });
    formatters.set(key, found);
  }
  return found;
}

function decimalMark(locale: string): string {
  return formatter(locale).format(1.5).includes(",") ? "," : ".";
}

function hasNoCents(currency: string): boolean {
  return !formatter("en-US", currency).format(1).includes(".");
}

/** The exact amount: "$1,787.48", or "¥1,500" where the currency has no cents to show. */
export function showAmount(hundredths: number, currency: string, locale: string): string {
  const digits = hundredths % 100 === 0 && hasNoCents(currency) ? 0 : 2;
  return formatter(locale, currency, digits).format(hundredths / 100);
}

/** For a figure that came from dividing, such as an average: whole yen, or whole cents. */
export function roundToMinorUnit(hundredths: number, currency: string): number {
  const minorUnit = hasNoCents(currency) ? 100 : 1;
  return Math.round(hundredths / minorUnit) * minorUnit;
}

/** A stored amount as the text that a field starts with: "12,99" in Germany. */
export function editableAmount(amount: string | null, locale: string): string {
  return amount === null ? "" : amount.replace(".", decimalMark(locale));
}

export function showCount(count: number, locale: string): string {
  return formatter(locale).format(count);
}

/** A chart label of about five characters: "12.50", "840", "1.2k", "35M". Hermes has no compact notation. */
export function shortAmount(hundredths: number, locale: string): string {
  const amount = hundredths / 100;
  if (amount < 100) return formatter(locale, undefined, hundredths % 100 ? 2 : 0).format(amount);
  const suffixes = ["", "k", "M", "B", "T"];
  let scaled = amount;
  let step = 0;
  for (; scaled >= 999.5 && step < suffixes.length - 1; step++) scaled /= 1000;
  const rounded = scaled < 10 ? Math.round(scaled * 10) / 10 : Math.round(scaled);
  return `${formatter(locale).format(rounded)}${suffixes[step]}`;
}
