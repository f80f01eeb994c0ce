import fc from "fast-check";
import { afterEach, describe, expect, it, vi } from "vitest";

import type { Part } from "../src/breakdown";
import { type Grouping, itemsBehind, type Measure, UNKNOWN } from "../src/figures";
import { CONDITIONS, FORMATS } from "../src/media";
import { fromHundredths, MAX_HUNDREDTHS } from "../src/money";
import { statisticsOf } from "../src/statistics";
import { ALIEN, ALIEN_SET, itemsWith, theWire } from "./items";

const table = (parts: Part[]) => parts.map(({ key, figure }) => `${key} ${figure}`);
const sum = (parts: { figure: number }[]) => parts.reduce((total, { figure }) => total + figure, 0);
afterEach(() => vi.unstubAllEnvs());

describe("exactness", () => {
  it("adds 0.10 and 0.20 to 0.30", () => {
    const { main } = statisticsOf(itemsWith({ estimatedValue: "0.10" }, { purchasePrice: "0.20" }));
    expect(fromHundredths(main.value)).toBe("0.30");
  });

  it("counts an estimate of zero as zero, and leaves it out of the ranking", () => {
    const stats = statisticsOf(itemsWith({ purchasePrice: "25.00", estimatedValue: "0.00" }));
    expect(stats.main).toMatchObject({ value: 0, spent: 2500, gain: -2500, valuedCount: 1 });
    expect(stats.mostValuable).toEqual([]);
  });

  it("never mixes two currencies", () => {
    const items = itemsWith(
      { purchasePrice: "13.48", currency: "AUD" },
      { purchasePrice: "10.00" },
    );
    const stats = statisticsOf(items, { currency: "USD" });
    expect(stats.currencies.map(({ currency, value }) => [currency, value])).toEqual([
      ["AUD", 1348],
      ["USD", 1000],
    ]);
    expect(stats.mostValuable.map(({ figure }) => figure)).toEqual([1000]);
    expect(JSON.stringify(stats)).not.toContain("2348");
  });

  it.each([
    ["Pacific/Honolulu", 600],
    ["Pacific/Auckland", -780],
  ])("keeps 1 January in its year in %s", (zone, offset) => {
    vi.stubEnv("TZ", zone);
    expect(new Date("2025-01-01").getTimezoneOffset()).toBe(offset);
    const stats = statisticsOf(itemsWith({ purchasePrice: "1.00", purchaseDate: "2025-01-01" }));
    expect(table(stats.spendingByYear)).toEqual(["2025 100"]);
    expect(table(stats.growth)).toEqual(["2025-01 1"]);
  });

  it("gives undated spending a bar of its own", () => {
    const stats = statisticsOf(
      itemsWith({ purchasePrice: "10.00", purchaseDate: "2024-05-05" }, { purchasePrice: "5.00" }),
    );
    expect(table(stats.spendingByYear)).toEqual(["2024 1000", "unknown 500"]);
  });

  it("values every item, and counts each film once", () => {
    const expensive = { tmdbId: 348, estimatedValue: "20.00" };
    const byHand = { tmdbId: null, estimatedValue: "2.00" };
    const stats = statisticsOf(
      itemsWith(
        expensive,
        expensive,
        { ...byHand, title: "Live Aid" },
        { ...byHand, title: "live-aid" },
      ),
    );
    expect(stats).toMatchObject({ main: { value: 4400 }, itemCount: 4, filmCount: 2 });
  });

  it("makes three equal slices add up to 100", () => {
    const stats = statisticsOf(
      itemsWith({ format: "DVD" }, { format: "VHS" }, { format: "UHD4K" }),
    );
    expect(stats.formats.count.map(({ percent }) => percent)).toEqual([34, 33, 33]);
  });

  it("averages the valued items, and compares only those with both amounts", () => {
    const stats = statisticsOf(
      itemsWith(
        { purchasePrice: "10.00", estimatedValue: "15.00" },
        { estimatedValue: "5.00" },
        { purchasePrice: "1.00" },
        {},
      ),
    );
    expect(stats.averageValue).toBe(700);
    expect(stats.main).toMatchObject({ gain: 500, comparedCount: 1, valuedCount: 3, itemCount: 4 });
  });

  it("shows empty years, but not the centuries after a mistyped one", () => {
    const bought = ["0224-01-01", "2021-03-01", "2023-01-01"].map((purchaseDate) => ({
      purchaseDate,
      purchasePrice: "1.00",
    }));
    expect(table(statisticsOf(itemsWith(...bought)).spendingByYear)).toEqual([
      "0224 100",
      "2021 100",
      "2022 0",
      "2023 100",
    ]);
  });

  it("counts a missing year or genre as unknown", () => {
    const stats = statisticsOf(
      itemsWith(
        { year: 1979, genreIds: [27, 878] },
        { year: null, genreIds: [1] },
        { genreIds: [878] },
      ),
    );
    expect(table(stats.decades)).toEqual(["1970 1", "1980 0", "1990 1", "unknown 1"]);
    expect(table(stats.genres)).toEqual(["Science Fiction 2", "Horror 1", "unknown 1"]);
  });

  it("leads with the currency of most items, among those of the chosen format", () => {
    const items = itemsWith({}, {}, { currency: "GBP", format: "VHS" });
    expect(statisticsOf(items).main.currency).toBe("USD");
    expect(statisticsOf(items, { format: "VHS", currency: "USD" })).toMatchObject({
      itemCount: 1,
      main: { currency: "GBP" },
    });
  });
});

describe("with a set and two seasons", () => {
  const items = itemsWith(
    { ...ALIEN_SET, purchasePrice: "30.00" },
    { contents: [ALIEN], purchasePrice: "5.00", format: "UHD4K", extraFormats: ["BLURAY"] },
    { contents: [theWire(1)] },
    { contents: [theWire(2)] },
  );
  const stats = statisticsOf(items);

  it("counts money, items and formats by package", () => {
    expect(stats).toMatchObject({ itemCount: 4, main: { value: 3500 }, averageValue: 1750 });
    expect(stats.mostValuable.map(({ figure }) => figure)).toEqual([3000, 500]);
    expect(table(stats.formats.count)).toEqual(["DVD 3", "UHD4K 1"]);
  });

  it("counts each work once, and no series as a film", () => {
    expect(stats).toMatchObject({ filmCount: 2, repeatedFilmCount: 1, seriesCount: 1 });
    expect(table(stats.decades)).toEqual(["1970 1", "1980 1"]);
    expect(table(stats.genres).join(", ")).toBe(
      "Science Fiction 2, Action 1, Crime 1, Horror 1, War & Politics 1",
    );
  });

  it("lists a set's film under the film's own decade", () => {
    const group = { by: "decade", key: "1980" } as const;
    expect(itemsBehind(items, { measure: "films", currency: "USD", group }).parts).toMatchObject([
      { work: { title: "Aliens" }, item: { title: "Ripley Box" } },
    ]);
  });

  it("repeats no film for a second cut in its case, or for a series with its id", () => {
    const shelf = itemsWith(
      { contents: [ALIEN, ALIEN] },
      { contents: [{ ...theWire(1), tmdbId: ALIEN.tmdbId }] },
    );
    expect(statisticsOf(shelf)).toMatchObject({
      filmCount: 1,
      repeatedFilmCount: 0,
      seriesCount: 1,
    });
  });
});

describe("on any shelf", () => {
  const work = fc.record({
    kind: fc.constantFrom("film", "series"),
    title: fc.constantFrom("Alien", "Heat"),
    tmdbId: fc.option(fc.nat(20)),
    year: fc.option(fc.integer({ min: 1900, max: 2026 })),
    genreIds: fc.array(fc.constantFrom(18, 27, 878, 1), { maxLength: 3 }),
  });
  const amount = fc.option(
    fc.oneof(fc.constantFrom(0, 999), fc.nat(MAX_HUNDREDTHS)).map(fromHundredths),
  );
  const day = (from: string) =>
    fc
      .date({ min: new Date(from), max: new Date("2026-12-31"), noInvalidDate: true })
      .map((date) => date.toISOString().slice(0, 10));
  const shelf = fc.constantFrom("1985-01-01", "2025-06-01").chain((from) =>
    fc
      .array(
        fc.record({
          title: fc.constantFrom("Alien", "Heat"),
          contents: fc.array(work, { maxLength: 3 }),
          format: fc.constantFrom(...FORMATS),
          condition: fc.constantFrom(...CONDITIONS),
          purchasePrice: amount,
          estimatedValue: amount,
          currency: fc.constantFrom("USD", "JPY"),
          purchaseDate: fc.option(day(from)),
        }),
        { maxLength: 60, size: "max" },
      )
      .map((rows) => itemsWith(...rows)),
  );
  const format = fc.option(fc.constantFrom(...FORMATS), { nil: undefined, freq: 2 });
  const RUNS = { seed: 4, numRuns: 100 };

  it("each breakdown adds up to its total", () => {
    fc.assert(
      fc.property(shelf, format, (items, format) => {
        const stats = statisticsOf(items, { format });
        for (const parts of [stats.formats.count, stats.conditions])
          expect(sum(parts)).toBe(stats.itemCount);
        expect(sum(stats.decades)).toBe(stats.filmCount);
        expect(stats.growth.at(-1)?.figure ?? 0).toBe(stats.itemCount);
        expect(sum(stats.formats.value)).toBe(stats.main.value);
        expect(sum(stats.spendingByYear)).toBe(stats.main.spent);
        expect(sum(stats.spendingByMonth)).toBe(
          sum(stats.spendingByYear.filter(({ key }) => key !== UNKNOWN)),
        );
        for (const slices of Object.values(stats.formats)) {
          expect(sum(slices.map(({ percent }) => ({ figure: percent })))).toBe(
            sum(slices) === 0 ? 0 : 100,
          );
        }
      }),
      RUNS,
    );
  });

  it("the list behind each figure adds up to it", () => {
    fc.assert(
      fc.property(shelf, format, (items, format) => {
        const stats = statisticsOf(items, { format });
        const behind = (measure: Measure, group?: { by: Grouping; key: string }) =>
          itemsBehind(items, { measure, currency: stats.main.currency, format, group }).parts;
        const charts: [Part[], Measure, Grouping][] = [
          [stats.formats.count, "count", "format"],
          [stats.formats.value, "value", "format"],
          [stats.conditions, "count", "condition"],
          [stats.spendingByYear, "spent", "bought"],
          [stats.spendingByMonth, "spent", "bought"],
          [stats.growth, "count", "ownedBy"],
          [stats.decades, "films", "decade"],
          [stats.genres, "works", "genre"],
        ];
        for (const [parts, measure, by] of charts) {
          expect(parts.map(({ key }) => sum(behind(measure, { by, key })))).toEqual(
            parts.map(({ figure }) => figure),
          );
        }
        for (const measure of ["value", "spent", "gain"] as const)
          expect(sum(behind(measure))).toBe(stats.main[measure]);
        expect(stats.mostValuable).toEqual(
          behind("value")
            .filter(({ figure }) => figure > 0)
            .slice(0, 10),
        );
      }),
      RUNS,
    );
  });

  it("the order of items changes nothing", () => {
    const shuffled = shelf.chain((items) =>
      fc.tuple(fc.constant(items), fc.shuffledSubarray(items, { minLength: items.length })),
    );
    fc.assert(
      fc.property(
        shuffled,
        ([items, others]) => void expect(statisticsOf(others)).toEqual(statisticsOf(items)),
      ),
      RUNS,
    );
  });
});
