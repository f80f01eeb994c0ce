import { expect, test } from "vitest";

import { filmPackage } from "../src/contents";
import { ITEM_FIELDS } from "../src/fields";
import { ITEM_DEFAULTS } from "../src/item";
import { isItem } from "../src/row-guards";

const item = {
  ...ITEM_DEFAULTS,
  ...filmPackage({ tmdbId: 348, title: "Alien", year: 1979, posterPath: null, genreIds: [27] }),
  id: "a",
  format: "VHS",
  purchasePrice: "12.00",
  createdAt: "2026-01-01T00:00:00.000Z",
  updatedAt: "2026-01-01T00:00:00.000Z",
};

test("an item needs every field of the table, and may have more", () => {
  expect(isItem({ ...item, addedLater: true })).toBe(true);
  for (const name of Object.keys(ITEM_FIELDS)) {
    expect([undefined, {}].filter((value) => isItem({ ...item, [name]: value }))).toEqual([]);
  }
});

test.each([
  { format: "BETAMAX" },
  { purchasePrice: "twelve" },
  { currency: "$" },
  { purchaseDate: "last week" },
  { contents: [{ kind: "film" }] },
])("an item with %j is refused", (change) => {
  expect(isItem({ ...item, ...change })).toBe(false);
});
