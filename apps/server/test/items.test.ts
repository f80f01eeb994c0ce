import { randomUUID } from "node:crypto";

import { afterAll, beforeAll, expect, test } from "vitest";

import { ITEM_FIELDS, namesWith, WISH_FIELDS } from "@shelf/rules/fields";
import { ok } from "@shelf/test/client";
import { DAY, MINUTE } from "@shelf/test/clock";
import { startFakeTmdb } from "@shelf/test/fake-tmdb/server";
import { seedShelf } from "@shelf/test/seed";
import { startShelf, type TestShelf } from "@shelf/test/shelf";

import { addItem, addWish, send } from "./support/batches";

let shelf: TestShelf;
beforeAll(async () => void (shelf = await startShelf()));
afterAll(() => shelf.stop());

const at = (id) => ({ params: { path: { id } } });
const add = ({ api }, body = {}) =>
  api.POST("/items", { body: { title: "Stop Making Sense", format: "DVD", ...body } });
const edit = ({ api }, id, body) => api.PATCH("/items/{id}", { ...at(id), body });
const remove = ({ api }, id) => api.DELETE("/items/{id}", at(id));
const read = ({ api }, id) => api.GET("/items/{id}", at(id));
const refusal = async (request) => (await request).error?.code;
const fromNow = (milliseconds) => new Date(+shelf.clock.now() + milliseconds).toISOString();

// A list is read from the JSON that a trigger stores, so this fails until the trigger names a new field.
test("an item keeps every field of the field table as it was sent", async () => {
  const owner = await shelf.signUp();
  const sent = {
    id: randomUUID(),
    tmdbId: 496243,
    title: "기생충",
    year: 2019,
    posterPath: "/abc.jpg",
    genreIds: [35, 53],
    contents: [{ kind: "film", tmdbId: 496243, title: "Parasite", year: 2019 }],
    format: "UHD4K",
    edition: "Criterion",
    condition: "near_mint",
    purchasePrice: "0.00",
    estimatedValue: "99999999.99",
    currency: "KRW",
    purchaseDate: "2025-01-01",
    notes: 'Line one\n"two" \\ <b>',
    barcode: "0715515116916",
    extraFormats: ["BLURAY"],
    store: "Fopp",
    location: "Loft",
    region: "B",
    tags: ['a "b"', "c,d"],
    watched: true,
    lentTo: "Jo",
    importId: randomUUID(),
    createdAt: "2026-02-03T04:05:06.007Z",
  };
  const covered = [...Object.keys(sent), ...namesWith(ITEM_FIELDS, { readOnly: true })];
  expect(new Set(covered)).toEqual(new Set(Object.keys(ITEM_FIELDS)));

  const saved = await ok(add(owner, sent));
  expect(new Set(Object.keys(saved))).toEqual(new Set(covered));
  expect(saved).toMatchObject({ ...sent, listingId: null, releaseId: null });
  expect(await ok(owner.api.GET("/items"))).toEqual({ items: [saved], nextCursor: null });
  expect(await ok(owner.api.GET("/me"))).toMatchObject({ itemCount: 1 });
});

test("a stored wish has every field of the field table", async () => {
  const { api } = await shelf.signUp();
  const body = { tmdbId: 348, preferredFormat: "VHS", note: "Big box" };
  const saved = await ok(api.POST("/wishes", { body }));
  expect(new Set(Object.keys(saved))).toEqual(new Set(Object.keys(WISH_FIELDS)));
  expect((await ok(api.GET("/wishes"))).wishes).toEqual([saved]);
});

test("a tmdbId alone is enough, with USD and good as the defaults", async () => {
  const owner = await shelf.signUp();
  const saved = await ok(add(owner, { title: undefined, tmdbId: 348, purchasePrice: "12" }));
  expect(saved).toMatchObject({
    title: "Alien",
    year: 1979,
    condition: "good",
    currency: "USD",
    purchasePrice: "12.00",
    estimatedValue: null,
    notes: "",
  });
});

test("a film that the movie database lacks saves when its card is sent", async () => {
  const owner = await shelf.signUp();
  const tmdbId = 2_000_000_000;
  expect(await refusal(add(owner, { tmdbId, title: undefined }))).toBe("MOVIE_NOT_FOUND");
  const { id } = await ok(add(owner, { tmdbId, title: "Dropped" }));
  expect(await ok(edit(owner, id, { notes: "Still mine" }))).toMatchObject({ title: "Dropped" });
});

test("with TMDB down, a film saves when its card is sent, barcode and all", async () => {
  const tmdb = await startFakeTmdb();
  tmdb.fault = "refuse";
  await using cutOff = await startShelf({ settings: tmdb.env });
  const owner = await cutOff.signUp();
  const film = { tmdbId: 348, title: "Alien", barcode: "715515116916" };
  const bare = await refusal(add(owner, { ...film, title: undefined }));
  const { data } = await add(owner, film);
  const batch = await send(owner, addWish(), addItem());
  await tmdb.close();
  expect(batch).toEqual(["MOVIES_UNAVAILABLE", "ok"]);
  expect(bare).toBe("MOVIES_UNAVAILABLE");
  expect(data).toMatchObject({ title: "Alien", barcode: "0715515116916" });
});

test.each([
  ["title", { title: undefined }],
  ["title", { title: "   " }],
  ["format", { format: "LASERDISC" }],
  ["purchasePrice", { purchasePrice: "-1" }],
  ["estimatedValue", { estimatedValue: "100000000" }],
  ["purchaseDate", { purchaseDate: "2025-02-30" }],
  ["notes", { notes: "x".repeat(2001) }],
  ["notes", { notes: "a\0b" }],
  ["posterPath", { posterPath: "/../secret" }],
])("a bad %s is refused by name", async (field, body) => {
  const { error } = await add(await shelf.signUp(), body);
  expect(error).toMatchObject({ code: "INVALID_INPUT", data: { issues: [{ field }] } });
});

test("a patch changes only the fields it names, and null empties one", async () => {
  const owner = await shelf.signUp();
  const saved = await ok(
    add(owner, { purchasePrice: "5.00", notes: "Kept", edition: "Steelbook" }),
  );
  const edited = await ok(edit(owner, saved.id, { purchasePrice: null, edition: "" }));
  expect(edited).toEqual({
    ...saved,
    purchasePrice: null,
    edition: null,
    updatedAt: edited.updatedAt,
  });
});

test("changing the film replaces its card and keeps the item's own fields", async () => {
  const owner = await shelf.signUp();
  const { id } = await ok(add(owner, { posterPath: "/old.jpg", year: 1984, notes: "Mine" }));
  expect(await ok(edit(owner, id, { tmdbId: 348 }))).toMatchObject({
    title: "Alien",
    year: 1979,
    posterPath: null,
    notes: "Mine",
  });
});

test("one collector cannot read, change, delete or take over another's item", async () => {
  const [owner, stranger] = [await shelf.signUp({ isPublic: true }), await shelf.signUp()];
  const saved = await ok(add(owner, { notes: "Private" }));
  expect(await refusal(read(stranger, saved.id))).toBe("NOT_FOUND");
  expect(await refusal(remove(stranger, saved.id))).toBe("NOT_FOUND");
  expect(await refusal(edit(stranger, saved.id, { notes: "Mine" }))).toBe("NOT_FOUND");
  expect(await refusal(add(stranger, { id: saved.id }))).toBe("ID_TAKEN");
  expect((await ok(stranger.api.GET("/items"))).items).toEqual([]);
  expect(await ok(stranger.api.GET("/sync"))).toMatchObject({ items: [], removed: [] });
  expect(await refusal(shelf.visitor().GET("/items"))).toBe("SIGNED_OUT");
  expect(await ok(read(owner, saved.id))).toEqual(saved);
});

test("a replayed add makes no second item and undoes no edit", async () => {
  const owner = await shelf.signUp();
  const id = randomUUID();
  await Promise.all(Array.from({ length: 5 }, () => ok(add(owner, { id }))));
  await ok(edit(owner, id, { notes: "Edited" }));
  expect(await ok(add(owner, { id }))).toMatchObject({ id, notes: "Edited" });
  expect(await ok(owner.api.GET("/me"))).toMatchObject({ itemCount: 1 });
});

test("a delete is final, even when it overtakes its add", async () => {
  const owner = await shelf.signUp();
  const saved = await ok(add(owner));
  expect(await ok(remove(owner, saved.id))).toEqual(saved);
  expect(await refusal(add(owner, { id: saved.id }))).toBe("ALREADY_DELETED");
  expect(await refusal(edit(owner, saved.id, { notes: "Late" }))).toBe("ALREADY_DELETED");

  const id = randomUUID();
  expect(await refusal(remove(owner, id))).toBe("NOT_FOUND");
  expect(await refusal(add(owner, { id }))).toBe("ALREADY_DELETED");
  expect(await ok(owner.api.GET("/me"))).toMatchObject({ itemCount: 0 });
});

test("each field keeps its latest edit, whatever order they arrive in", async () => {
  const owner = await shelf.signUp();
  const { id } = await ok(add(owner));
  await ok(edit(owner, id, { notes: "Later", editedAt: fromNow(-MINUTE) }));
  const earlier = { notes: "Earlier", condition: "poor", editedAt: fromNow(-DAY) };
  expect(await ok(edit(owner, id, earlier))).toMatchObject({ notes: "Later", condition: "poor" });
});

test("a fast clock wins nothing ahead of time, even when its edit is replayed", async () => {
  const owner = await shelf.signUp();
  const { id, createdAt } = await ok(add(owner, { createdAt: fromNow(DAY) }));
  expect(createdAt <= fromNow(0)).toBe(true);

  const fast = { notes: "Fast", editedAt: fromNow(365 * DAY), editId: randomUUID() };
  await ok(edit(owner, id, fast));
  await ok(edit(owner, id, { notes: "After it", editedAt: fromNow(5) }));
  expect(await ok(edit(owner, id, fast))).toMatchObject({ notes: "After it" });
});

test("paging gives every item once, newest first", async () => {
  const owner = await shelf.signUp();
  const newest = await ok(add(owner));
  await seedShelf(shelf, owner.id, 1100, () => ({ createdAt: "2026-01-01T00:00:00Z" }));
  const ids = [];
  let cursor;
  do {
    const page = await ok(owner.api.GET("/items", { params: { query: { cursor } } }));
    ids.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
  } while (cursor);
  expect([ids[0], ids.length, new Set(ids).size]).toEqual([newest.id, 1101, 1101]);

  const query = { cursor: "nonsense" };
  expect(await refusal(owner.api.GET("/items", { params: { query } }))).toBe("INVALID_INPUT");
});

test("deleting an account takes its items with it", async () => {
  const owner = await shelf.signUp();
  const { id } = await ok(add(owner));
  await ok(remove(owner, (await ok(add(owner))).id));
  await ok(owner.api.DELETE("/me", { body: { password: owner.password } }));
  expect(await ok(add(await shelf.signUp(), { id }))).toMatchObject({ id });
});

test.each([
  ["12", "12.00"],
  [" 12.5 ", "12.50"],
  ["12,99", "12.99"],
  ["1,787", undefined],
  ["1.787,48", undefined],
])("the amount %j is stored as %s", async (purchasePrice, stored) => {
  const { api } = await shelf.signUp();
  const body = { title: "Tape", format: "VHS", purchasePrice };
  const { data, response } = await api.POST("/items", { body });
  expect([response.status, data?.purchasePrice]).toEqual([stored ? 200 : 400, stored]);
});
