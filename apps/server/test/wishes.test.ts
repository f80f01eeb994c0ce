import { randomUUID } from "node:crypto";

import { afterAll, beforeAll, expect, test } from "vitest";

import { FREE_ITEM_LIMIT } from "@shelf/rules/plan";
import { ok } from "@shelf/test/client";
import { seedShelf } from "@shelf/test/seed";
import { startShelf, type TestShelf } from "@shelf/test/shelf";

let shelf: TestShelf;
beforeAll(async () => void (shelf = await startShelf()));
afterAll(() => shelf.stop());

const at = (id) => ({ params: { path: { id } } });
const wishFor = ({ api }, body = {}) => api.POST("/wishes", { body: { tmdbId: 348, ...body } });
const gotIt = ({ api }, wishId) =>
  api.POST("/items", { body: { tmdbId: 348, format: "UHD4K", wishId } });
const wishesOf = async ({ api }) => (await ok(api.GET("/wishes"))).wishes;

test("a wish is added once, edited and removed for good", async () => {
  const owner = await shelf.signUp();
  const id = randomUUID();
  await ok(wishFor(owner, { id, preferredFormat: "UHD4K", note: "Steelbook" }));
  await ok(wishFor(owner, { id }));
  await ok(owner.api.PATCH("/wishes/{id}", { ...at(id), body: { preferredFormat: null } }));
  expect(await wishesOf(owner)).toMatchObject([
    { id, title: "Alien", year: 1979, preferredFormat: null, note: "Steelbook" },
  ]);

  await ok(owner.api.DELETE("/wishes/{id}", at(id)));
  expect((await wishFor(owner, { id })).error.code).toBe("ALREADY_DELETED");
  expect(await wishesOf(owner)).toEqual([]);
});

test("a wish goes only when its item is saved", async () => {
  const owner = await shelf.signUp();
  const [itemId] = await seedShelf(shelf, owner.id, FREE_ITEM_LIMIT);
  const wish = await ok(wishFor(owner));
  expect((await gotIt(owner, wish.id)).error.code).toBe("FREE_LIMIT_REACHED");
  expect(await wishesOf(owner)).toEqual([wish]);

  await ok(owner.api.DELETE("/items/{id}", at(itemId)));
  await ok(gotIt(owner, wish.id));
  expect(await wishesOf(owner)).toEqual([]);
});

test("a stranger cannot see, change, remove or fulfil a wish", async () => {
  const [owner, stranger] = [await shelf.signUp(), await shelf.signUp()];
  const wish = await ok(wishFor(owner));
  const edit = await stranger.api.PATCH("/wishes/{id}", { ...at(wish.id), body: { note: "x" } });
  const removal = await stranger.api.DELETE("/wishes/{id}", at(wish.id));
  await ok(gotIt(stranger, wish.id));
  expect([edit.error.code, removal.error.code]).toEqual(["NOT_FOUND", "NOT_FOUND"]);
  expect([await wishesOf(owner), await wishesOf(stranger)]).toEqual([[wish], []]);
});
