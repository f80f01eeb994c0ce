import { afterAll, beforeAll, expect, test } from "vitest";

import { ok } from "@shelf/test/client";
import { startShelf, type TestShelf } from "@shelf/test/shelf";

let shelf: TestShelf;
let api;
beforeAll(async () => {
  shelf = await startShelf();
  ({ api } = await shelf.signUp());
});
afterAll(() => shelf.stop());

const [ALIEN, ALIENS] = [348, 679].map((tmdbId) => ({ kind: "film", tmdbId }));
const theWire = (...seasons) => ({ kind: "series", tmdbId: 1438, title: "The Wire", seasons });
const add = (body) => ok(api.POST("/items", { body: { format: "DVD", ...body } }));
const patch = ({ id }, body, path = "/items/{id}") =>
  api.PATCH(path, { params: { path: { id } }, body });

test("a set keeps its own title, and each work once with its title and year", async () => {
  expect(await add({ title: "Anthology", contents: [ALIEN, ALIENS, ALIEN] })).toMatchObject({
    title: "Anthology",
    tmdbId: null,
    contents: [
      { title: "Alien", year: 1979 },
      { title: "Aliens", year: 1986 },
    ],
  });
  expect(await add({ contents: [theWire(3, 2), theWire(1, 2)] })).toMatchObject({
    title: "The Wire: Seasons 1–3",
    contents: [{ seasons: [1, 2, 3] }],
  });
});

test("blanks and repeats are not stored", async () => {
  const item = await add({
    tmdbId: 348,
    store: "  ",
    barcode: "",
    lentTo: " Jo ",
    notes: null,
    tags: ["Noir", " noir", "", "80s"],
    extraFormats: ["DVD", "VHS", "BLURAY", "VHS"],
  });
  expect(item).toMatchObject({
    store: null,
    barcode: null,
    lentTo: "Jo",
    notes: "",
    tags: ["Noir", "80s"],
    extraFormats: ["VHS", "BLURAY"],
  });
  expect(await ok(patch(item, { format: "BLURAY" }))).toMatchObject({ extraFormats: ["VHS"] });
});

test("new contents change the title only if it was the old contents' own", async () => {
  const [plain, titled] = [
    await add({ contents: [ALIEN] }),
    await add({ contents: [ALIEN], title: "Box" }),
  ];
  expect(await ok(patch(plain, { contents: [ALIENS] }))).toMatchObject({
    title: "Aliens",
    year: 1986,
    tmdbId: 679,
  });
  expect(await ok(patch(titled, { contents: [ALIEN, ALIENS] }))).toMatchObject({
    title: "Box",
    tmdbId: null,
  });
  expect(await ok(patch(plain, { contents: [] }))).toMatchObject({ title: "Aliens", tmdbId: null });
});

test.each([
  [{ title: "Alien (cut)" }, [ALIEN]],
  [{ tmdbId: 679, title: "Aliens" }, [ALIENS]],
  [{ tmdbId: null }, []],
])("a whole item sent back with %j takes that change", async (change, contents) => {
  const item = await add({ tmdbId: 348 });
  expect(await ok(patch(item, { ...item, ...change }))).toMatchObject({ ...change, contents });
});

test("a program that knows only tmdbId does not empty a set", async () => {
  const set = await add({ contents: [ALIEN, ALIENS] });
  expect(await ok(patch(set, { tmdbId: null, title: "Both" }))).toMatchObject({
    title: "Both",
    contents: set.contents,
  });
});

test("new contents that contradict the tmdbId are refused", async () => {
  const item = await add({ tmdbId: 348 });
  const { error } = await patch(item, { ...item, contents: [ALIENS] });
  expect(error).toMatchObject({ code: "INVALID_INPUT", data: { issues: [{ field: "tmdbId" }] } });
});

test("a wish's contents can be changed", async () => {
  const wish = await ok(api.POST("/wishes", { body: { tmdbId: 348, note: "Kept" } }));
  expect(await ok(patch(wish, { contents: [theWire(2)] }, "/wishes/{id}"))).toMatchObject({
    title: "The Wire: Season 2",
    tmdbId: null,
    note: "Kept",
  });
});
