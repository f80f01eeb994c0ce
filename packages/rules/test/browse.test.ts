import { describe, expect, test } from "vitest";

import { initialOf, sortShelf } from "../src/browse";
import { itemsWith } from "./items";

const item = (title, fields = {}) => itemsWith({ id: title, title, year: null, ...fields })[0];
const titles = (items) => items.map(({ title }) => title);

test("a title's initial is the letter under which it sorts", () => {
  const sorted = ["***", "12 Monkeys", "The Abyss", "Élite", "Сталкер"];
  expect(sorted.map((title) => initialOf(item(title)))).toEqual(["#", "#", "A", "E", "…"]);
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

  test("value is the estimate, else the price", () => {
    const items = [
      item("unknown"),
      item("rose", { purchasePrice: "1.00", estimatedValue: "30.00" }),
      item("paid", { purchasePrice: "9.00" }),
    ];
    expect(bothWays(items, "value")[1]).toEqual(["rose", "paid", "unknown"]);
  });

  test("date added sorts by time", () => {
    const items = [item("new", { createdAt: "2026-07-01T00:00:00.000Z" }), item("old")];
    expect(bothWays(items, "added")).toEqual([
      ["old", "new"],
      ["new", "old"],
    ]);
  });
});
