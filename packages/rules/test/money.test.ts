import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { CURRENCY_NAMES, currencyOfRegion } from "../src/currencies";
import {
  editableAmount,
  fromHundredths,
  MAX_HUNDREDTHS,
  readAmount,
  roundToMinorUnit,
  shortAmount,
  showAmount,
  toHundredths,
} from "../src/money";

const LOCALES = ["en-US", "de-DE", "fr-FR", "de-CH", "en-IN", "pt-BR", "sv-SE", "ja-JP"];
const hundredths = fc.integer({ min: 0, max: MAX_HUNDREDTHS });

describe("readAmount", () => {
  it.each([
    ["12", "12.00"],
    ["12,99", "12.99"],
    ["12.5", "12.50"],
    [",5", "0.50"],
    ["12.", "12.00"],
    ["0", "0.00"],
    ["Free", "0.00"],
    ["007", "7.00"],
    ["1,787.48", "1787.48"],
    ["1.787,48", "1787.48"],
    ["1 787,48", "1787.48"],
    ["1\u202f787,48\u00a0€", "1787.48"],
    ["1’787.48", "1787.48"],
    ["1,234,567", "1234567.00"],
    ["1.234.567", "1234567.00"],
    ["1,23,456.50", "123456.50"],
    ["0,500", "0.50"],
    ["$12", "12.00"],
    [" US$ 12 ", "12.00"],
    ["$12 USD", "12.00"],
    ["eur 12", "12.00"],
    ["99 kr", "99.00"],
    ["12,- €", "12.00"],
    ["１５００円", "1500.00"],
    ["١٢٫٥", "12.50"],
    ["99999999.99", "99999999.99"],
    ["", null],
    ["  ", null],
  ])("reads %j as %j in every locale", (typed, value) => {
    for (const locale of LOCALES) expect(readAmount(typed, locale), locale).toEqual({ value });
  });

  it("lets the locale decide a mark before three digits", () => {
    expect(readAmount("1,787", "en-US").value).toBe("1787.00");
    expect(readAmount("1.787", "de-DE").value).toBe("1787.00");
    expect(readAmount("1,500", "de-DE").value).toBe("1.50");
    expect(readAmount("1,787", "de-DE").problem).toBe(
      "1,787 reads as three decimals. Use two, or type 1787 for thousands",
    );
  });

  it.each([
    ["-5", /negative/],
    ["−$5", /negative/],
    ["12.3456", /two decimals/],
    ["100000000", /under 100 million/],
    ...[
      "12k",
      "1e3",
      "2 for 10",
      "12 99",
      "1,2,3",
      "1.234.56",
      "10-12",
      "$",
      ".",
      "NaN",
      "9".repeat(5000),
    ].map((typed) => [typed, /like 12.99/]),
  ])("refuses %.20s and says why", (typed, reason) => {
    expect(readAmount(typed, "en-US")).toEqual({
      value: null,
      problem: expect.stringMatching(reason),
    });
  });

  it.each([
    ["€12", "USD", "EUR"],
    ["12 euros", "GBP", "EUR"],
    ["$12", "EUR", "USD"],
    ["A$12", "USD", "AUD"],
    ["CAD $12", "USD", "CAD"],
    ["12 $ca", "USD", "CAD"],
    ["12 kr.", "EUR", "SEK"],
  ])("refuses %s as an amount in %s", (typed, currency, meant) => {
    expect(readAmount(typed, "en-US", currency)).toEqual({
      value: null,
      problem: `That looks like ${meant}, but this amount is in ${currency}`,
    });
    expect(readAmount(typed, "en-US", meant)).toEqual({ value: "12.00" });
  });

  it("takes a shared sign as the amount's own currency", () => {
    expect(readAmount("$12", "en-US", "AUD").value).toBe("12.00");
    expect(readAmount("12 kr", "en-US", "NOK").value).toBe("12.00");
  });

  it("reads back whatever the app shows", () => {
    const currency = fc.constantFrom("USD", "EUR", "GBP", "JPY", "BRL", "SEK", "INR");
    fc.assert(
      fc.property(hundredths, currency, fc.constantFrom(...LOCALES), (sum, code, locale) => {
        const value = fromHundredths(sum);
        expect(toHundredths(value)).toBe(sum);
        expect(readAmount(editableAmount(value, locale), locale)).toEqual({ value });
        const shown = showAmount(sum, code, locale);
        expect(readAmount(shown, locale, code), shown).toEqual({ value });
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe("showing amounts", () => {
  it("shows yen without cents, unless that would hide some", () => {
    expect(showAmount(150_000, "JPY", "en-US")).toBe("¥1,500");
    expect(showAmount(150_050, "JPY", "en-US")).toBe("¥1,500.50");
    expect(showAmount(1200, "USD", "en-US")).toBe("$12.00");
    expect(roundToMinorUnit(33_333.3, "JPY")).toBe(33_300);
    expect(roundToMinorUnit(33_333.3, "USD")).toBe(33_333);
  });

  it.each([
    [0, "0"],
    [1250, "12.50"],
    [84_020, "840"],
    [99_960, "1k"],
    [123_400, "1.2k"],
    [99_960_000, "1M"],
    [3_500_000_000, "35M"],
  ])("shortens %i hundredths to %s", (sum, label) => {
    expect(shortAmount(sum, "en-US")).toBe(label);
  });
});

it.each([
  ["US", "USD"],
  ["de", "EUR"],
  ["GB", "GBP"],
  ["JP", "JPY"],
  ["CH", "CHF"],
  ["419", "USD"],
  [null, "USD"],
])("pays in %s with %s", (region, code) => {
  expect(currencyOfRegion(region)).toBe(code);
  expect(CURRENCY_NAMES).toHaveProperty(code);
});
