import { afterAll, beforeAll, beforeEach, expect, test } from "vitest";

import { FREE_ITEM_LIMIT } from "@shelf/rules/plan";
import { sampleBarcode } from "@shelf/test/barcodes";
import { ok } from "@shelf/test/client";
import { DAY, MINUTE } from "@shelf/test/clock";
import { startFakeTmdb } from "@shelf/test/fake-tmdb/server";
import { seedShelf } from "@shelf/test/seed";
import { startShelf, type TestShelf } from "@shelf/test/shelf";

const [ALIEN, ALIENS, NO_FILM] = [348, 679, 99_999_999];
const A_NEWCOMER_FAILS = ["settledAccount", "provenSubmitter", "seconded"];

let shelf: TestShelf;
let barcode: string;
let used = 0;
beforeAll(async () => void (shelf = await startShelf()));
beforeEach(() => void (barcode = sampleBarcode((used += 1))));
afterAll(() => shelf.stop());

const at = (id) => ({ params: { path: { id } } });
const claim = (body) => ({ body: { barcode, tmdbId: ALIEN, format: "BLURAY", ...body } });
const submit = ({ api }, body = {}) => api.POST("/releases", claim(body));
const shelve = ({ api }, body = {}) => api.POST("/items", claim(body));
const reverify = ({ api }, { id }) => api.POST("/releases/{id}/verify", at(id));
const failed = ({ signals }) => signals.filter(({ passed }) => !passed).map(({ signal }) => signal);
const lookUp = async ({ api }, typed = barcode) =>
  (await ok(api.GET("/releases", { params: { query: { barcode: typed } } }))).releases;
const people = (count) => Promise.all(Array.from({ length: count }, () => shelf.signUp()));

test("a new account scores 75 for a plausible claim, and 67 for Alien on 4K with no year", async () => {
  const user = await shelf.signUp();
  const plausible = await ok(submit(user, { barcode: sampleBarcode(1, "400") }));
  expect(plausible).toMatchObject({ status: "verified", trustScore: 75, film: { title: "Alien" } });
  expect(failed(plausible)).toEqual(A_NEWCOMER_FAILS);

  const undated = await ok(submit(user, { format: "UHD4K" }));
  expect(undated).toMatchObject({ status: "pending", trustScore: 67, verifiedAt: null });
  const dated = await ok(submit(user, { format: "UHD4K", editionYear: 2019 }));
  expect(dated).toMatchObject({ id: undated.id, status: "verified" });
  for (const editionYear of [1978, 2199]) {
    const { error } = await submit(user, { editionYear });
    expect(error.data.issues).toMatchObject([{ field: "editionYear" }]);
  }
});

test("a bad check digit saves neither a release nor an item", async () => {
  const user = await shelf.signUp();
  for (const save of [submit, shelve]) {
    const { error } = await save(user, { barcode: "5012345678901" });
    expect(error).toMatchObject({ status: 400, message: "Barcode check digit invalid" });
  }
  expect(await lookUp(user, "5012345678900")).toEqual([]);
  expect((await ok(user.api.GET("/me"))).itemCount).toBe(0);
});

test("a UPC-A and its 13-digit form are one release, also when submitted at once", async () => {
  const users = await people(3);
  const spellings = ["715515116916", "0715515116916", "7 15515-11691 6"];
  await Promise.all(users.map((user, n) => ok(submit(user, { barcode: spellings[n] }))));
  expect(await lookUp(users[0], "715515116916")).toMatchObject([
    { barcode: "0715515116916", trustScore: 83 },
  ]);
});

test("the film with the most submitters holds the release, and no item changes film", async () => {
  const [first, second, third] = await people(3);
  const item = await ok(shelve(first));
  const tied = await ok(submit(second, { tmdbId: ALIENS }));
  expect(tied).toMatchObject({ id: item.releaseId, tmdbId: ALIEN, status: "pending" });
  expect(failed(tied)).toContain("noConflict");

  const overturned = await ok(submit(third, { tmdbId: ALIENS }));
  expect(overturned).toMatchObject({ id: tied.id, film: { title: "Aliens" }, trustScore: 75 });
  expect(await ok(first.api.GET("/items/{id}", at(item.id)))).toEqual(item);
});

test("a rejected release counts against its submitter, and yields to one rival", async () => {
  const [careless, other] = await people(2);
  barcode = sampleBarcode(1, "250");
  const junk = { tmdbId: NO_FILM, format: "UHD4K", edition: "Fucking cheap" };
  const rejected = await ok(submit(careless, junk));
  expect(rejected).toMatchObject({ status: "rejected", trustScore: 33, film: null });
  expect(rejected.edition).toBe(junk.edition);
  expect(await lookUp(other)).toMatchObject([{ edition: null }]);
  const next = await ok(submit(careless, { barcode: sampleBarcode(2, "400") }));
  expect(failed(next)).toContain("noRejections");

  const righted = await ok(submit(other, { format: "UHD4K" }));
  expect(righted).toMatchObject({ id: rejected.id, tmdbId: ALIEN, status: "pending" });
});

test("another film on another format is a duplicate", async () => {
  const [first, second] = await people(2);
  await ok(submit(first));
  const duplicate = await ok(submit(second, { tmdbId: ALIENS, format: "DVD" }));
  expect(failed(duplicate)).toEqual(["noDuplicate", ...A_NEWCOMER_FAILS, "noConflict"]);
});

test("an item's barcode is a submission, which its edits follow", async () => {
  const user = await shelf.signUp();
  const release = await ok(submit(user, { format: "UHD4K", editionYear: 2019 }));
  const item = await ok(shelve(user, { format: "UHD4K" }));
  expect(item.releaseId).toBe(release.id);
  expect(await lookUp(user)).toMatchObject([{ editionYear: 2019, status: "verified" }]);

  const edit = (body) => ok(user.api.PATCH("/items/{id}", { ...at(item.id), body }));
  const moved = await edit({ barcode: sampleBarcode(3, "400") });
  expect(await lookUp(user, moved.barcode)).toMatchObject([{ id: moved.releaseId }]);
  await edit({ barcode: null });
  expect((await ok(user.api.GET("/items"))).items).toMatchObject([{ releaseId: null }]);
});

test("correcting an item takes back its earlier claim, and nobody else's", async () => {
  const [user, other] = await people(2);
  const edit = ({ id }, body) => ok(user.api.PATCH("/items/{id}", { ...at(id), body }));
  const item = await ok(shelve(user, { format: "DVD" }));
  const twin = await ok(shelve(user, { format: "DVD" }));
  await edit(item, { format: "BLURAY" });
  expect(await lookUp(user)).toHaveLength(2);
  await edit(twin, { format: "BLURAY" });
  expect(await lookUp(user)).toMatchObject([{ format: "BLURAY" }]);

  await ok(submit(other, { tmdbId: ALIENS }));
  for (const copy of [item, twin]) await edit(copy, { barcode: sampleBarcode(4, "400") });
  expect(await lookUp(user)).toMatchObject([
    { tmdbId: ALIENS, trustScore: 75, mayReverify: false },
  ]);
});

test("an add past the free limit submits nothing", async () => {
  const user = await shelf.signUp();
  await seedShelf(shelf, user.id, FREE_ITEM_LIMIT);
  expect((await shelve(user)).response.status).toBe(402);
  expect(await lookUp(user)).toEqual([]);
});

test("Re-verify is for the submitter and owners, once in 10 minutes however they tap", async () => {
  const [submitter, owner, stranger] = await people(3);
  const release = await ok(submit(submitter));
  await ok(shelve(owner));
  expect((await reverify(stranger, release)).response.status).toBe(403);

  const taps = await Promise.all(
    [owner, submitter, owner, submitter].map((user) => reverify(user, release)),
  );
  expect(taps.map(({ response }) => response.status).toSorted()).toEqual([200, 429, 429, 429]);
  const { reverifyAt } = taps.find(({ data }) => data).data;
  expect(taps.find(({ error }) => error).error.data.retryAt).toBe(reverifyAt);
  expect((await reverify(stranger, release)).response.status).toBe(403);

  shelf.clock.advance(9 * MINUTE);
  expect((await reverify(owner, release)).response.status).toBe(429);
  shelf.clock.advance(MINUTE);
  expect((await reverify(owner, release)).response.status).toBe(200);
});

test("standing is earned, and outlives the account", async () => {
  const [veteran, owner] = await people(2);
  const release = await ok(submit(veteran));
  await ok(shelve(owner));
  for (const n of [1, 2, 3]) await ok(submit(veteran, { barcode: sampleBarcode(n, "300") }));
  shelf.clock.advance(8 * DAY);
  expect((await ok(submit(veteran))).trustScore).toBe(83);
  expect((await ok(reverify(veteran, release))).trustScore).toBe(100);

  await ok(veteran.api.DELETE("/me", { body: { password: veteran.password } }));
  shelf.clock.advance(10 * MINUTE);
  expect((await ok(reverify(owner, release))).trustScore).toBe(100);
});

test("a TMDB outage refuses a submission with a retry, and still saves the item", async () => {
  const tmdb = await startFakeTmdb();
  tmdb.fault = "refuse";
  await using own = await startShelf({ settings: tmdb.env });
  const user = await own.signUp();
  expect((await submit(user)).error).toMatchObject({ status: 503, code: "MOVIES_UNAVAILABLE" });
  const item = await ok(shelve(user, { title: "Alien" }));
  expect([item.barcode, item.releaseId, await lookUp(user)]).toEqual([barcode, null, []]);

  tmdb.fault = "none";
  own.clock.advance(10 * MINUTE);
  await expect
    .poll(async () => (await submit(user)).data?.trustScore, { timeout: 30_000 })
    .toBe(75);
  expect((await ok(user.api.GET("/items/{id}", at(item.id)))).releaseId).not.toBeNull();
  await tmdb.close();
});
