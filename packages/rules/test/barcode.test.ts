import { expect, test } from "vitest";

import { hasKnownPrefix, looksLikeBarcode, readBarcode, showBarcode } from "../src/barcode";

test.each([
  "715515116916",
  "0715515116916",
  "7 15515 11691 6",
  " 7-15515-11691-6\n",
  "7\u00a015515\u201111691\u200b6",
  "７１５５１５１１６９１６",
  "٧١٥٥١٥١١٦٩١٦",
])("%j is one barcode", (typed) => {
  expect(readBarcode(typed)).toEqual({ value: "0715515116916" });
  expect(looksLikeBarcode(typed)).toBe(true);
});

test.each([
  ["5012345678901", "Barcode check digit invalid"],
  ["1551511691", "A barcode has 12 or 13 digits, not 10. Include the small digit at each end"],
  ["07155151169160", "A barcode has 12 or 13 digits, not 14"],
  ["7.15515E+11", "A barcode has only digits"],
])("%j is refused with its reason", (typed, problem) => {
  expect(readBarcode(typed)).toEqual({ value: null, problem });
});

test("blank is no barcode, and a numeric title is not one either", () => {
  expect(readBarcode("  ")).toEqual({ value: null });
  expect(looksLikeBarcode("1917")).toBe(false);
});

test("any one wrong digit fails the check", () => {
  const right = "5012345678900";
  const typos = [...right].flatMap((digit, place) =>
    [..."0123456789"]
      .filter((other) => other !== digit)
      .map((other) => right.slice(0, place) + other + right.slice(place + 1)),
  );
  expect(readBarcode(right).value).toBe(right);
  expect(typos.filter((typo) => readBarcode(typo).value)).toEqual([]);
});

test("studios, countries and ISBNs are known prefixes; shop labels and coupons are not", () => {
  const padded = (start) => start.padEnd(13, "1");
  const known = ["0025192", "0883929", "0191329", "501", "400", "978", "979"];
  const unknown = ["00000", "021", "045", "055", "140", "250", "381", "952", "977", "981", "99"];
  expect([...known, ...unknown].filter((start) => hasKnownPrefix(padded(start)))).toEqual(known);
});

test("a barcode is shown as it is printed", () => {
  expect(showBarcode("0715515116916")).toBe("7 15515 11691 6");
  expect(showBarcode("5012345678900")).toBe("5 012345 678900");
});
