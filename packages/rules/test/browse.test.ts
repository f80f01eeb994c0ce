import { describe, expect, test } from "vitest";

import { filterShelf, NO_FILTER, sortShelf } from "../src/browse";

const copy = (title, fields = {}) => ({
  id: title,
  title,
  year: null,
  edition: null,
  format: "DVD",
  condition: "good",
  purchasePrice: null,
  currency: "USD",
  listingId: null,
  createdAt: "2026-01-01T00:00:00.000Z",
  ...fields,
});
const titles = (items) => items.map(({ title }) => title);

const SHELF = [
  copy("Amélie", { year: 2001, format: "BLURAY", listingId: "listed" }),
  copy("Spider-Man", { year: 2002, format: "BLURAY", condition: "mint" }),
  copy("WALL·E", { edition: "Steelbook" }),
  copy("Wall Street"),
  copy("The Lord of the Rings"),
  copy("Fast & Furious"),
  copy("Ghostbusters"),
  copy("Schindler's List"),
  copy("千と千尋の神隠し"),
  copy("***"),
];

describe("filterShelf", () => {
  test.each([
    ["amelie", ["Amélie"]],
    ["  AME\u0301LIE ", ["Amélie"]],
    ["spiderman", ["Spider-Man"]],
    ["wall-e", ["WALL·E"]],
    ["walle", ["WALL·E"]],
    ["wall", ["WALL·E", "Wall Street"]],
    ["lord rings", ["The Lord of the Rings"]],
    ["Rings, The Lord of", ["The Lord of the Rings"]],
    ["the fast and the furious", ["Fast & Furious"]],
    ["ghost busters", ["Ghostbusters"]],
    ["schindler’s", ["Schindler's List"]],
    ["steelbook", ["WALL·E"]],
    ["spider 2002", ["Spider-Man"]],
    ["千尋", ["千と千尋の神隠し"]],
    ["*", ["***"]],
    ["%", []],
    ["alien", []],
  ])("%j finds %j", (text, expected) => {
    expect(titles(filterShelf(SHELF, { ...NO_FILTER, text }))).toEqual(expected);
  });

  test("every filter must hold", () => {
    const only = (filter) => titles(filterShelf(SHELF, { ...NO_FILTER, ...filter }));
    expect(only({ format: "BLURAY" })).toEqual(["Amélie", "Spider-Man"]);
    expect(only({ format: "BLURAY", condition: "mint" })).toEqual(["Spider-Man"]);
    expect(only({ listedOnly: true })).toEqual(["Amélie"]);
    expect(only({ listedOnly: true, text: "spider" })).toEqual([]);
    expect(only({ text: "  " })).toHaveLength(SHELF.length);
  });
});

describe("sortShelf", () => {
  const bothWays = (items, by) =>
    [false, true].map((descending) => titles(sortShelf(items, { by, descending })));

  test("titles sort without article, case or accent, and numbers as numbers", () => {
    const ordered = ["9", "12 Monkeys", "The Abyss", "alien", "Élite", "Zodiac"];
    const shuffled = [5, 2, 0, 4, 1, 3].map((at) => copy(ordered[at]));
    expect(bothWays(shuffled, "title")).toEqual([ordered, ordered.toReversed()]);
  });

  test("an unknown year comes last either way, and ties go by title", () => {
    const items = [
      copy("?"),
      copy("C", { year: 1979 }),
      copy("B", { year: 1986 }),
      copy("Ab", { year: 1979 }),
    ];
    expect(bothWays(items, "year")).toEqual([
      ["Ab", "C", "B", "?"],
      ["B", "Ab", "C", "?"],
    ]);
  });

  test("prices sort as amounts, within each currency, and free is not unknown", () => {
    const items = [
      copy("unknown"),
      copy("yen", { purchasePrice: "50.00", currency: "JPY" }),
      copy("dear", { purchasePrice: "100.00" }),
      copy("free", { purchasePrice: "0.00" }),
      copy("cheap", { purchasePrice: "9.00" }),
    ];
    expect(bothWays(items, "price")).toEqual([
      ["free", "cheap", "dear", "yen", "unknown"],
      ["dear", "cheap", "free", "yen", "unknown"],
    ]);
  });

  test("date added sorts by time", () => {
    const items = [copy("new", { createdAt: "2026-06-01T00:00:00.000Z" }), copy("old")];
    expect(bothWays(items, "added")).toEqual([
      ["old", "new"],
      ["new", "old"],
    ]);
  });
});
