import { afterAll, beforeAll, beforeEach, expect, test } from "vitest";

import { sampleBarcode } from "@shelf/test/barcodes";
import { ok } from "@shelf/test/client";
import { DAY, MINUTE } from "@shelf/test/clock";
import { startFakeTmdb } from "@shelf/test/fake-tmdb/server";
import { startShelf, type TestShelf } from "@shelf/test/shelf";

import { ALIEN, ALIENS, at, failed, films, NO_FILM, releaseCalls } from "./support/releases";

const NEW_ACCOUNT_FAILURES = ["settledAccount", "provenSubmitter", "seconded"];

let shelf: TestShelf;
let barcode: string;
let used = 0;
beforeAll(async () => void (shelf = await startShelf()));
beforeEach(() => void (barcode = sampleBarcode((used += 1))));
afterAll(() => shelf.stop());

const { submit, addItem, reverify, lookUp, people } = releaseCalls(() => ({ shelf, barcode }));

test("a new account scores 75 for a plausible claim, and 67 for Alien on 4K with no year", async () => {
  const user = await shelf.signUp();
  const plausible = await ok(submit(user, { barcode: sampleBarcode(1, "400") }));
  expect(plausible).toMatchObject({ status: "verified", trustScore: 75, film: { title: "Alien" } });
  expect(failed(plausible)).toEqual(NEW_ACCOUNT_FAILURES);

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
  for (const save of [submit, addItem]) {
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
  const item = await ok(addItem(first));
  const tied = await ok(submit(second, { tmdbId: ALIENS }));
  expect(tied).toMatchObject({ id: item.releaseId, tmdbId: ALIEN, status: "pending" });
  expect(failed(tied)).toContain("noConflict");

  const outvoted = await ok(submit(third, { tmdbId: ALIENS }));
  expect(outvoted).toMatchObject({ id: tied.id, film: { title: "Aliens" }, trustScore: 75 });
  expect(await ok(first.api.GET("/items/{id}", at(item.id)))).toEqual(item);
});

test("a rejected release counts against its submitter, and one other claim replaces it", async () => {
  const [careless, other] = await people(2);
  barcode = sampleBarcode(1, "250");
  const junk = { tmdbId: NO_FILM, format: "UHD4K", edition: "Fucking cheap" };
  const rejected = await ok(submit(careless, junk));
  expect(rejected).toMatchObject({ status: "rejected", trustScore: 33, film: null });
  expect(rejected.edition).toBe(junk.edition);
  expect(await lookUp(other)).toMatchObject([{ edition: null }]);
  const next = await ok(submit(careless, { barcode: sampleBarcode(2, "400") }));
  expect(failed(next)).toContain("noRejections");

  const corrected = await ok(submit(other, { format: "UHD4K" }));
  expect(corrected).toMatchObject({ id: rejected.id, tmdbId: ALIEN, status: "pending" });
});

test("another film on another format is a duplicate", async () => {
  const [first, second] = await people(2);
  await ok(submit(first));
  const duplicate = await ok(submit(second, { tmdbId: ALIENS, format: "DVD" }));
  expect(failed(duplicate)).toEqual(["noDuplicate", ...NEW_ACCOUNT_FAILURES, "noConflict"]);
});

test("a correction replaces its submitter's claim, whatever its format", async () => {
  const user = await shelf.signUp();
  await ok(submit(user, { format: "DVD" }));
  await ok(submit(user, { tmdbId: ALIENS }));
  expect(await lookUp(user)).toMatchObject([{ title: "Aliens", format: "BLURAY", trustScore: 75 }]);
});

test("among a barcode's formats, the claim with most submitters comes first", async () => {
  const [wrong, ...others] = await people(3);
  await ok(submit(wrong, { format: "DVD" }));
  for (const user of others) await ok(submit(user, { tmdbId: ALIENS }));
  expect(await lookUp(wrong)).toMatchObject([
    { title: "Aliens", submitters: 2, trustScore: 67 },
    { title: "Alien", submitters: 1, trustScore: 75 },
  ]);
});

test("a set is one claim in any order, and a look-up gives all of it", async () => {
  const [first, second, third] = await people(3);
  const box = { title: "Alien Double Feature", extraFormats: ["DVD"], region: "B" };
  await ok(submit(first, { ...box, ...films(ALIEN, ALIENS) }));
  await ok(submit(second, films(ALIENS, ALIEN)));
  const contents = [
    { title: "Alien", year: 1979 },
    { title: "Aliens", year: 1986 },
  ];
  expect(await lookUp(third)).toMatchObject([
    { ...box, contents, tmdbId: null, film: null, submitters: 2, trustScore: 83 },
  ]);
  expect(failed(await ok(submit(third)))).toContain("noConflict");
});

test("each season is a claim of its own, and a series with none named has them all", async () => {
  const [first, second] = await people(2);
  const wire = (seasons) => ({
    tmdbId: undefined,
    contents: [{ kind: "series", tmdbId: 1438, seasons }],
  });
  expect(await ok(submit(first, wire([2])))).toMatchObject({
    title: "The Wire: Season 2",
    trustScore: 75,
  });
  expect(failed(await ok(submit(second, wire([3]))))).toContain("noConflict");
  const whole = await ok(submit(first, { ...wire(), barcode: sampleBarcode(3, "400") }));
  expect(whole.title).toBe("The Wire: Seasons 1–5");
});

test("one unknown work fails a set's signals, and a known one keeps its real title", async () => {
  const contents = [
    { kind: "film", tmdbId: ALIEN, title: "Not Alien", year: 2020 },
    { kind: "series", tmdbId: NO_FILM, title: "Home Videos", year: 2001, seasons: [2, 1] },
  ];
  const spam = { title: "Cheap at www.example.test", region: "www.example.test" };
  const release = await ok(submit(await shelf.signUp(), { tmdbId: undefined, contents, ...spam }));
  expect(failed(release)).toEqual(["filmExists", "filmDated", ...NEW_ACCOUNT_FAILURES]);
  expect(release).toMatchObject({
    title: "Alien / Home Videos: Seasons 1–2",
    year: 1979,
    region: null,
  });
});

test("titles and shops are not abuse, in an edition or in what is typed of a set", async () => {
  const typed = { title: "Kick-Ass Double Feature", edition: "Amazon.com Exclusive" };
  const contents = [...films(ALIEN).contents, { kind: "film", title: "Moby Dick" }];
  await ok(submit(await shelf.signUp(), { ...typed, tmdbId: undefined, contents }));
  const [release] = await lookUp(await shelf.signUp());
  expect(release).toMatchObject({ ...typed, contents });
  expect(failed(release)).not.toContain("cleanEdition");
});

test("a claim must name something", async () => {
  const user = await shelf.signUp();
  for (const body of [{ tmdbId: undefined }, films()])
    expect((await submit(user, body)).error).toMatchObject({ code: "INVALID_INPUT" });
});

test("Re-verify is for the submitter and owners, once in 10 minutes however they tap", async () => {
  const [submitter, owner, stranger] = await people(3);
  const release = await ok(submit(submitter));
  await ok(addItem(owner));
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

test("a submitter's signals improve with their record, and outlive the account", async () => {
  const [veteran, owner] = await people(2);
  const release = await ok(submit(veteran));
  await ok(addItem(owner));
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
  const item = await ok(addItem(user, { title: "Alien" }));
  expect([item.barcode, item.releaseId, await lookUp(user)]).toEqual([barcode, null, []]);

  tmdb.fault = "none";
  own.clock.advance(10 * MINUTE);
  await expect
    .poll(async () => (await submit(user)).data?.trustScore, { timeout: 30_000 })
    .toBe(75);
  expect((await ok(user.api.GET("/items/{id}", at(item.id)))).releaseId).not.toBeNull();
  await tmdb.close();
});
