import { describe, expect, test } from "vitest";

import { filterShelf, NO_FILTER, sortShelf } from "../src/browse";
import { ALIEN_SET, itemsWith, theWire } from "./items";

const item = (title, fields = {}) => itemsWith({ id: title, title, year: null, ...fields })[0];
const titles = (items) => items.map(({ title }) => title);

const SHELF = [
  item("Amélie", { year: 2001, format: "BLURAY", listingId: "listed" }),
  item("Spider-Man", { year: 2002, format: "BLURAY", condition: "mint" }),
  item("WALL·E", { edition: "Steelbook" }),
  item("Wall Street"),
  item("The Lord of the Rings"),
  item("Fast & Furious"),
  item("Ghostbusters"),
  item("Schindler's List"),
  item("千と千尋の神隠し"),
  item("***"),
  item("Ripley Box", ALIEN_SET),
  item("Sur écoute", { contents: [theWire(2)] }),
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
    ["aliens", ["Ripley Box"]],
    ["aliens 1986", ["Ripley Box"]],
    ["the wire", ["Sur écoute"]],
    ["heat", []],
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
    const shuffled = [5, 2, 0, 4, 1, 3].map((at) => item(ordered[at]));
    expect(bothWays(shuffled, "title")).toEqual([ordered, ordered.toReversed()]);
  });

  test("an unknown year comes last either way, and ties go by title", () => {
    const items = [
      item("?"),
      item("C", { year: 1979 }),
      item("B", { year: 1986 }),
      item("Ab", { year: 1979 }),
    ];
    expect(bothWays(items, "year")).toEqual([
      ["Ab", "C", "B", "?"],
      ["B", "Ab", "C", "?"],
    ]);
  });

  test("prices sort as amounts, within each currency, and free is not unknown", () => {
    const items = [
      item("unknown"),
      item("yen", { purchasePrice: "50.00", currency: "JPY" }),
      item("expensive", { purchasePrice: "100.00" }),
      item("free", { purchasePrice: "0.00" }),
      item("cheap", { purchasePrice: "9.00" }),
    ];
    expect(bothWays(items, "price")).toEqual([
      ["free", "cheap", "expensive", "yen", "unknown"],
      ["expensive", "cheap", "free", "yen", "unknown"],
    ]);
  });

  test("date added sorts by time", () => {
    const items = [item("new", { createdAt: "2026-07-01T00:00:00.000Z" }), item("old")];
    expect(bothWays(items, "added")).toEqual([
      ["old", "new"],
      ["new", "old"],
    ]);
  });
});
