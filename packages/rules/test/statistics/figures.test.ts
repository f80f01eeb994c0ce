import { afterEach, describe, expect, it, vi } from "vitest";

import { completionOf } from "../../src/statistics/completion";
import { leadingTotals, totalsByCurrency } from "../../src/statistics/currency-totals";
import { breakdownOf, contributionsTo, totalOf } from "../../src/statistics/figures";
import { growthOf } from "../../src/statistics/growth";
import { ownedTwice } from "../../src/statistics/owned-twice";
import { percentsOf } from "../../src/statistics/percents";
import { unvaluedGroups } from "../../src/statistics/unvalued";
import { valueSummaryOf } from "../../src/statistics/value-summary";
import { yearReviewOf, yearsToReview } from "../../src/statistics/year-review";
import { ALIEN, ALIEN_SET, ALIENS, itemsWith, theWire } from "../items";

const total = (items, measure, where?) =>
  totalOf({ items }, { measure, currency: "USD", where }).figure;
const table = (items, measure, by) =>
  breakdownOf({ items }, { measure, currency: "USD" }, by).map(
    ({ name, figure }) => `${name} ${figure}`,
  );
afterEach(() => vi.unstubAllEnvs());

describe("money", () => {
  it("adds 0.10 and 0.20 to 0.30", () => {
    expect(total(itemsWith({ estimatedValue: "0.10" }, { purchasePrice: "0.20" }), "value")).toBe(
      30,
    );
  });

  it("counts an estimate of zero as zero, and leaves it out of the ranking", () => {
    const items = itemsWith({ purchasePrice: "25.00", estimatedValue: "0.00" });
    expect([total(items, "value"), total(items, "gain")]).toEqual([0, -2500]);
    expect(valueSummaryOf({ items }, { currency: "USD" }).mostValuable).toEqual([]);
    expect(unvaluedGroups(items)).toEqual([]);
  });

  it("leads with the currency of most valued items, even if one with no amounts was chosen", () => {
    const totals = totalsByCurrency(
      itemsWith(
        { currency: "GBP" },
        { currency: "GBP" },
        { currency: "EUR", purchasePrice: "4.00" },
      ),
    );
    expect(leadingTotals(totals)).toMatchObject({ currency: "EUR", value: 400 });
    expect(leadingTotals(totals, "GBP")?.currency).toBe("EUR");
  });

  it("gives a format that is all in another currency its own amount, and one with no amounts none", () => {
    const items = itemsWith(
      { purchasePrice: "10.00" },
      { format: "VHS", currency: "AUD", purchasePrice: "13.48" },
      { format: "UHD4K" },
    );
    expect(breakdownOf({ items }, { measure: "value", currency: "USD" }, "format")).toMatchObject([
      { name: "DVD", figure: 1000, currency: "USD" },
      { name: "4K", figure: null },
      { name: "VHS", figure: 1348, currency: "AUD" },
    ]);
  });

  it("makes three equal slices add up to 100", () => {
    expect(percentsOf([1, 1, 1])).toEqual([34, 33, 33]);
    expect(percentsOf([0, 0])).toEqual([0, 0]);
  });
});

it("lists equal figures in the order of the shelf", () => {
  const titles = ["alien", "The Birds", "Éclair", "Saw 9", "Saw 10"];
  const items = itemsWith(...[...titles].reverse().map((title) => ({ title })));
  const listed = contributionsTo({ items }, { measure: "count", currency: "USD" });
  expect(listed.map(({ item }) => item.title)).toEqual(titles);
});

describe("time", () => {
  it.each([
    ["Pacific/Honolulu", 600],
    ["Pacific/Auckland", -780],
  ])("keeps 1 January in its year in %s", (zone, offset) => {
    vi.stubEnv("TZ", zone);
    expect(new Date("2025-01-01").getTimezoneOffset()).toBe(offset);
    const items = itemsWith({ purchasePrice: "1.00", purchaseDate: "2025-01-01" });
    expect(table(items, "spent", "yearBought")).toEqual(["2025 100"]);
    expect(growthOf(items).periods).toEqual(["2025-01"]);
  });

  it("shows empty years and undated spending, but not the centuries after a mistyped year", () => {
    const bought = ["0224-01-01", "2021-03-01", "2023-01-01", null].map((purchaseDate) => ({
      purchaseDate,
      purchasePrice: "1.00",
    }));
    expect(table(itemsWith(...bought), "spent", "yearBought").join(", ")).toBe(
      "0224 100, 2021 100, 2022 0, 2023 100, No date 100",
    );
  });

  it("keeps the years between a silent film and a new one", () => {
    expect(table(itemsWith({ year: 1922 }, { year: 2021 }), "films", "releaseYear")).toHaveLength(
      100,
    );
  });

  it("takes an import's undated rows neither for that year's purchases nor for a leap in growth", () => {
    const items = itemsWith(
      { importId: "a" },
      { importId: "a" },
      { importId: "a", purchaseDate: "2019-05-05" },
    );
    expect(yearsToReview(items)).toEqual(["2019"]);
    expect(growthOf(items)).toEqual({
      periods: ["2019-05"],
      formats: [{ format: "DVD", counts: [1] }],
      undated: 2,
    });
  });

  it("says when a year's busiest month is tied", () => {
    const items = itemsWith({ purchaseDate: "2024-03-01" }, { purchaseDate: "2024-09-01" });
    expect(yearReviewOf({ items }, "2024").busiestMonth).toMatchObject({
      id: "2024-03",
      tiedWith: [{ id: "2024-09" }],
    });
  });
});

describe("with items that were never matched", () => {
  const typed = { contents: [], title: "ALIENS", year: 1986 };

  it("calls neither of two with one title spare", () => {
    expect(ownedTwice({ items: itemsWith(typed, typed) })).toMatchObject([{ spare: [] }]);
  });

  it("counts a film whose title and year agree, and names one with a longer title as a possible match", () => {
    const parts = [ALIEN, ALIENS].map((film) => ({ ...film, releaseDate: "1990-01-01" }));
    const facts = new Map([
      ["film:348", { ...ALIEN, franchise: { id: "1", name: "Alien", parts } }],
    ]);
    const incomplete = (other) =>
      completionOf({ items: itemsWith({ contents: [ALIEN] }, other), facts }, "2026-01-01")
        .incomplete;
    expect(incomplete(typed)).toEqual([]);
    expect(incomplete({ ...typed, year: 2014 })).toMatchObject([
      { missing: [ALIENS], possibleMatches: [] },
    ]);
    expect(incomplete({ ...typed, title: "Aliens The Return" })).toMatchObject([
      { missing: [ALIENS], possibleMatches: [{ title: "Aliens The Return" }] },
    ]);
  });
});

describe("with a set and two seasons", () => {
  const items = itemsWith(
    { ...ALIEN_SET, purchasePrice: "30.00" },
    { contents: [ALIEN], purchasePrice: "5.00", format: "UHD4K", extraFormats: ["BLURAY"] },
    { contents: [ALIENS], format: "VHS" },
    { contents: [theWire(1)] },
    { contents: [theWire(2)] },
  );

  it("counts money and formats by package, and never divides a set's price", () => {
    expect(table(items, "count", "format")).toEqual(["DVD 3", "4K 1", "VHS 1"]);
    expect(table(items, "value", "decade").slice(0, 2)).toEqual(["1970s 3500", "1980s 3000"]);
  });

  it("counts each work once, and no series as a film", () => {
    expect(["films", "works", "seasons"].map((measure) => total(items, measure))).toEqual([
      2, 3, 2,
    ]);
  });

  it("ends the years of films with the last film, whatever the year of a series", () => {
    expect(table(items, "films", "releaseYear").at(-1)).toBe("1986 1");
  });

  it("puts a set in two groups at once only if one of its films is in both", () => {
    expect(total(items, "count", { genre: "Horror", decade: "1980" })).toBe(0);
  });

  it("calls a copy spare only if another is at least as good, and two seasons no repeat", () => {
    expect(ownedTwice({ items })).toMatchObject([
      { work: { title: "Alien" }, reason: "set", spare: [] },
      { work: { title: "Aliens" }, reason: "set", spare: [{ format: "VHS" }] },
    ]);
  });
});
