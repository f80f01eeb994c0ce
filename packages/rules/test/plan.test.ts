import { expect, test } from "vitest";

import { endAfterBuying, fullnessOf, isInLastWeek } from "../src/plan";

const FREE = { plan: "free", proUntil: null };
const noon = (day) => Date.parse(`${day}T12:00:00Z`);
const proUntil = (day) => ({ plan: "pro", proUntil: `${day}T12:00:00Z` });

test.each([
  ["month", FREE, "2027-01-31", "2027-02-28"],
  ["month", FREE, "2028-01-31", "2028-02-29"],
  ["year", FREE, "2028-02-29", "2029-02-28"],
  ["month", FREE, "2027-12-15", "2028-01-15"],
  ["month", proUntil("2027-06-20"), "2027-06-01", "2027-07-20"],
  ["month", proUntil("2027-01-20"), "2027-06-01", "2027-07-01"],
])("a %s on top of %o, bought on %s, ends on %s", (period, planState, bought, ends) => {
  expect(+endAfterBuying(period, planState, noon(bought))).toBe(noon(ends));
});

test("the last week runs from seven days before the end up to the end", () => {
  const moments = [noon("2027-06-13") - 1, noon("2027-06-13"), noon("2027-06-20")];
  expect(moments.map((now) => isInLastWeek(proUntil("2027-06-20"), now))).toEqual([
    false,
    true,
    false,
  ]);
  expect(isInLastWeek({ plan: "pro", proUntil: null }, 0)).toBe(false);
});

test("a free shelf warns from 135, and Pro never does", () => {
  expect([134, 135, 149, 150, 151].map((count) => fullnessOf(count, "free")).join()).toBe(
    "normal,nearly-full,nearly-full,full,over",
  );
  expect(fullnessOf(150, "pro")).toBe("unlimited");
});
