import { afterAll, beforeAll, expect, test } from "vitest";

import { MAX_LENGTH, MAX_SYNC_BYTES, MAX_SYNC_OPERATIONS } from "@shelf/rules/limits";
import { FREE_ITEM_LIMIT } from "@shelf/rules/plan";
import { ok } from "@shelf/test/client";
import { MINUTE } from "@shelf/test/clock";
import { sampleItem } from "@shelf/test/samples";
import { seedShelf, setPro } from "@shelf/test/seed";
import { startShelf, type TestShelf } from "@shelf/test/shelf";

import { addItem, addWish, edit, pull, remove, send } from "./support/batches";

let shelf: TestShelf;
beforeAll(async () => void (shelf = await startShelf()));
afterAll(() => shelf.stop());

const minutesAgo = (count) => new Date(+shelf.clock.now() - count * MINUTE).toISOString();
const post = ({ api }, operations) => api.POST("/sync", { body: { operations } });

test("operations apply in order, and a replay of them all changes nothing", async () => {
  const owner = await shelf.signUp();
  const [kept, deleted] = [addItem(), addItem()];
  const batch = [
    kept,
    deleted,
    edit(kept, { notes: "1" }),
    edit(kept, { notes: "2" }),
    remove(deleted),
    addWish(),
  ];
  expect(await send(owner, ...batch)).toEqual(Array(6).fill("ok"));
  const page = await pull(owner);
  expect(page).toMatchObject({
    items: [{ id: kept.rowId, notes: "2" }],
    wishes: [{ title: "Alien" }],
    removed: [deleted.rowId],
  });

  expect(await send(owner, ...batch)).toEqual(Array(6).fill("ok").with(1, "ALREADY_DELETED"));
  expect((await pull(owner)).newest).toBe(page.newest);
});

test("a bad operation gets its own error, and the rest go on", async () => {
  const owner = await shelf.signUp();
  const cases = [
    [addItem({ format: "LASERDISC" }), "INVALID_INPUT", /^format/],
    [{ ...addItem(), list: "tapes" }, "INVALID_INPUT", /^list/],
    [{ ...addItem(), rowId: "7" }, "INVALID_INPUT", /^rowId/],
    [{ ...addItem(), fields: "none" }, "INVALID_INPUT", /^fields/],
    [addWish({ contents: [{ kind: "film", tmdbId: 679 }] }), "INVALID_INPUT", /^tmdbId/],
    [addItem({ barcode: "715515116917" }), "BARCODE_INVALID", /check digit/],
    [addWish({ tmdbId: 2_000_000_000 }), "MOVIE_NOT_FOUND", /no such/],
    [edit(addItem(), { notes: "Lost" }), "NOT_FOUND", /no such/],
  ];
  const { results, now } = await ok(
    post(owner, [...cases.map(([sent]) => sent), { ...addItem(), id: "last" }]),
  );
  expect(results).toMatchObject([
    ...cases.map(([{ id }, code, message]) => ({
      id,
      error: { code, message: expect.stringMatching(message) },
    })),
    { id: "last" },
  ]);
  expect(now > minutesAgo(1)).toBe(true);
  expect(await pull(owner)).toMatchObject({ items: [{ title: "Tape" }], wishes: [] });
});

test("a full batch of sets with the longest notes fits, and anything over is refused whole", async () => {
  const owner = await shelf.signUp();
  await setPro(shelf, owner.id, null);
  const contents = Array.from({ length: 30 }, (_, n) => sampleItem(n).contents[0]);
  const notes = "語".repeat(MAX_LENGTH.notes);
  const full = Array.from({ length: MAX_SYNC_OPERATIONS }, () => addItem({ contents, notes }));
  expect((await post(owner, [...full, addItem()])).error.message).toMatch(/at most 500/);
  expect((await post(owner, undefined)).error.message).toMatch(/^operations/);
  expect((await pull(owner)).items).toEqual([]);

  await ok(post(owner, full));
  expect((await ok(owner.api.GET("/me"))).itemCount).toBe(MAX_SYNC_OPERATIONS);
  expect((await post(owner, [addItem({ notes: "x".repeat(MAX_SYNC_BYTES) })])).error.code).toBe(
    "TOO_LARGE",
  );
});

test("a batch that crosses the free limit saves what fits, counting its earlier removes", async () => {
  const owner = await shelf.signUp();
  const [rowId] = await seedShelf(shelf, owner.id, FREE_ITEM_LIMIT - 1);
  const [fits, over, freed, overAgain] = [1, 2, 3, 4].map(() => addItem());
  const full = "FREE_LIMIT_REACHED";
  const batch = [fits, over, remove({ list: "items", rowId }), freed, overAgain, addWish()];
  expect(await send(owner, ...batch)).toEqual(["ok", full, "ok", "ok", full, "ok"]);
  expect(await send(owner, ...batch)).toEqual(["ok", full, "ok", "ok", full, "ok"]);
  const ids = (await pull(owner)).items.map(({ id }) => id);
  expect(ids).toHaveLength(FREE_ITEM_LIMIT);
  expect(ids).toEqual(expect.arrayContaining([fits.rowId, freed.rowId]));
});

test("money and the package each keep their latest edit whole", async () => {
  const owner = await shelf.signUp();
  const item = addItem({ purchasePrice: "10", year: 1984 });
  await send(owner, item, edit(item, { purchasePrice: "40", title: "Later" }, minutesAgo(1)));
  await send(owner, edit(item, { currency: "JPY", tmdbId: 348, store: "Tsutaya" }, minutesAgo(2)));
  expect((await pull(owner)).items).toMatchObject([
    {
      purchasePrice: "40.00",
      currency: "USD",
      title: "Later",
      year: 1984,
      contents: [],
      store: "Tsutaya",
    },
  ]);
});

test("a caller that numbers each batch from 1 loses no edit, and repeats none", async () => {
  const owner = await shelf.signUp();
  const item = addItem();
  const [first, second] = ["First", "Second"].map((notes) => ({
    ...edit(item, { notes }),
    id: "1",
  }));
  for (const operation of [item, first, second, first]) await send(owner, operation);
  expect((await pull(owner)).items).toMatchObject([{ notes: "Second" }]);
});

test("a batch cannot touch another owner's rows", async () => {
  const [owner, stranger] = [await shelf.signUp(), await shelf.signUp()];
  const item = addItem();
  await send(owner, item);
  const { newest } = await pull(owner);
  expect(await send(stranger, remove(item), edit(item, { notes: "Mine" }), item)).toEqual([
    "ok",
    "NOT_FOUND",
    "ID_TAKEN",
  ]);
  expect([(await pull(owner)).newest, (await pull(stranger)).newest]).toEqual([newest, 0]);
});
