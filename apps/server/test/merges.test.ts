import { afterAll, beforeAll, expect, test } from "vitest";

import { MAX_LENGTH } from "@shelf/rules/limits";
import { FREE_ITEM_LIMIT } from "@shelf/rules/plan";
import { seedShelf } from "@shelf/test/seed";
import { startShelf, type TestShelf } from "@shelf/test/shelf";

import { addItem, addWish, edit, pull, remove, send } from "./support/batches";

let shelf: TestShelf;
beforeAll(async () => void (shelf = await startShelf()));
afterAll(() => shelf.stop());

const gotIt = (wish, fields) => addItem({ wishId: wish.rowId, ...fields });
const wishFor = (...contents) => addWish({ tmdbId: undefined, contents });
const film = (tmdbId) => ({ kind: "film", tmdbId });
const theWire = (season) => ({
  kind: "series",
  tmdbId: 1438,
  title: "The Wire",
  seasons: [season],
});

test("one wish gives one item with both notes, even on a shelf that the first has filled", async () => {
  const owner = await shelf.signUp();
  await seedShelf(shelf, owner.id, FREE_ITEM_LIMIT - 1);
  const after = (await pull(owner)).upTo;
  const wish = addWish();
  const first = gotIt(wish, { notes: "Sealed", store: "HMV" });
  const second = gotIt(wish, { notes: "A gift", store: "Fopp", location: "Loft" });
  await send(owner, wish, first);
  expect(await send(owner, second, second)).toEqual(["ok", "ok"]);

  const { items, wishes, removed } = await pull(owner, { after });
  expect(items).toMatchObject([
    { id: first.rowId, notes: "Sealed\nA gift", store: "HMV", location: "Loft" },
  ]);
  expect([wishes, new Set(removed)]).toEqual([[], new Set([wish.rowId, second.rowId])]);
});

test.each([
  [{}, { purchasePrice: "900", currency: "JPY" }, ["900.00", null, "JPY"]],
  [{ currency: "GBP" }, { purchasePrice: "900", currency: "JPY" }, ["900.00", null, "JPY"]],
  [{ currency: "GBP" }, {}, [null, null, "GBP"]],
  [{ purchasePrice: "5" }, { estimatedValue: "9" }, ["5.00", "9.00", "USD"]],
  [{ purchasePrice: "5" }, { purchasePrice: "6", estimatedValue: "9" }, ["5.00", "9.00", "USD"]],
  [{ purchasePrice: "5" }, { estimatedValue: "900", currency: "JPY" }, ["5.00", null, "USD"]],
])(
  "the money %j merged with %j is %j",
  async (first, second, [purchasePrice, estimatedValue, currency]) => {
    const owner = await shelf.signUp();
    const wish = addWish();
    await send(owner, wish, gotIt(wish, first), gotIt(wish, second));
    expect((await pull(owner)).items).toMatchObject([{ purchasePrice, estimatedValue, currency }]);
  },
);

test("equal wishes become one, which the second's id then stands for", async () => {
  const owner = await shelf.signUp();
  const [first, second] = [addWish({ note: "Steelbook" }), addWish({ note: "Under 20" })];
  for (const operation of [first, second, edit(second, { note: "Under 15" })])
    expect(await send(owner, operation)).toEqual(["ok"]);
  expect(await pull(owner)).toMatchObject({
    wishes: [{ id: first.rowId, note: "Steelbook\nUnder 20\nUnder 15" }],
    removed: [second.rowId],
  });

  await Promise.all([send(owner, gotIt(second)), send(owner, gotIt(first))]);
  expect(await send(owner, remove(first), edit(second, { note: "Late" }))).toEqual([
    "ok",
    "ALREADY_DELETED",
  ]);
  expect(await pull(owner)).toMatchObject({ wishes: [], items: { length: 1 } });
});

test.each([
  ["a set in another order", 1, wishFor(film(348), film(679)), wishFor(film(679), film(348))],
  [
    "a title typed twice",
    1,
    addWish({ tmdbId: null, title: "Été 85" }),
    addWish({ tmdbId: null, title: "Été 85" }),
  ],
  ["a film and a set with it", 2, addWish(), wishFor(film(348), film(679))],
  ["two formats", 2, addWish(), addWish({ preferredFormat: "VHS" })],
  ["two seasons", 2, wishFor(theWire(1)), wishFor(theWire(2))],
])("wishing for %s leaves %i", async (_what, count, first, second) => {
  const owner = await shelf.signUp();
  await Promise.all([send(owner, first), send(owner, second)]);
  expect((await pull(owner)).wishes).toHaveLength(count);
});

test("notes too long to share a row are refused, not cut", async () => {
  const owner = await shelf.signUp();
  const note = "x".repeat(MAX_LENGTH.wishNote);
  expect(await send(owner, addWish({ note }), addWish({ note: "More" }))).toEqual([
    "ok",
    "INVALID_INPUT",
  ]);
  expect(await pull(owner)).toMatchObject({ wishes: [{ note }], removed: [] });
});

test("a wish whose item was deleted gives one item again", async () => {
  const owner = await shelf.signUp();
  const wish = addWish();
  const [first, second, third] = [gotIt(wish), gotIt(wish), gotIt(wish)];
  for (const operation of [wish, first, remove(first), second, third]) await send(owner, operation);
  expect((await pull(owner)).items).toMatchObject([{ id: second.rowId }]);
});
