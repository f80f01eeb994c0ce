import { expect, test } from "vitest";

import { bulkChanges, bulkProblem, undoChanges } from "../src/bulk-edit";
import { itemsWith } from "./items";

const [combo, inEuros] = itemsWith(
  { format: "UHD4K", extraFormats: ["BLURAY", "DVD"], tags: ["Noir", "gift"], store: "HMV" },
  { currency: "EUR", tags: Array.from({ length: 50 }, (_, n) => `tag ${n}`) },
);

test.each([
  [{ format: "BLURAY" }, { format: "BLURAY", extraFormats: ["DVD"] }],
  [{ format: "VHS" }, { format: "VHS", extraFormats: [] }],
  [{ tags: ["noir", "signed"] }, { tags: ["Noir", "gift", "signed"] }],
  [{ tags: ["NOIR", "signed"], removesTags: true }, { tags: ["gift"] }],
  [{ store: null }, { store: null }],
])("%j changes only %j, and can be undone", (edit, changes) => {
  expect(bulkChanges(combo, edit)).toEqual(changes);
  expect({ ...combo, ...changes, ...undoChanges(combo, edit) }).toEqual(combo);
});

test("one estimate is refused for items in two currencies, but clearing it is not", () => {
  expect(bulkProblem([combo, inEuros], { estimatedValue: "5.00" })).toMatch("USD and EUR");
  expect(bulkProblem([combo, inEuros], { estimatedValue: null })).toBeUndefined();
});

test("tags are refused when one item would have too many", () => {
  expect(bulkProblem([combo, inEuros], { tags: ["new"] })).toMatch("Film 1 would have more");
  expect(bulkProblem([combo, inEuros], { tags: ["Tag 1"] })).toBeUndefined();
});
