import { afterAll, beforeAll, describe, expect, test } from "vitest";

import { expireOldImports } from "@shelf/core/imports/expiry";
import { importBatches, importCells, imports } from "@shelf/db/schema/imports";
import { shelfAsCsv } from "@shelf/rules/export-csv";
import { isRowOf } from "@shelf/rules/imports";
import { IMPORT_LIMITS } from "@shelf/rules/limits";
import { ok } from "@shelf/test/client";
import { DAY } from "@shelf/test/clock";
import { finishedImport, uploadImport } from "@shelf/test/imports";
import { startShelf } from "@shelf/test/shelf";

import { addItem, film, series } from "./catalogue-support";

let shelf;
beforeAll(async () => void (shelf = await startShelf()));
afterAll(() => shelf.stop());

const imported = async (api, content, fields) =>
  finishedImport(api, await uploadImport(api, content, fields));
const at = ({ id }) => ({ params: { path: { id } } });

test("a file's rows come back in order, matched, and can be added as they are", async () => {
  const { api } = await shelf.signUp();
  const csv =
    "Title,Year,Format,Price,Barcode\nALIEN,1979,DVD,4.50,715515116916\nOur Wedding Zqx,,VHS,,";
  const result = await imported(api, csv, { currency: "GBP" });
  expect(result).toMatchObject({
    status: "ready",
    name: "list.csv",
    progress: { matched: 2, total: 2 },
    totals: { items: 2, paid: [{ currency: "GBP", amount: "4.50" }] },
    rows: [
      { line: 2, verdict: "sure", draft: { title: "ALIEN", contents: [film(348)] } },
      { line: 3, verdict: "unmatched", draft: { currency: "GBP" }, candidates: [] },
    ],
  });
  const [{ id, draft }] = result.rows;
  expect(isRowOf(result.id, id)).toBe(true);
  expect(await addItem(api, { id, ...draft })).toMatchObject({
    tmdbId: 348,
    importId: result.id,
    barcode: "0715515116916",
    releaseId: null,
  });
});

test("a format or edition in a line comes before its section's", async () => {
  const { api } = await shelf.signUp();
  const { rows } = await imported(api, "DVD\nJaws Blu-ray Steelbook\nAlien");
  expect(rows).toMatchObject([
    { draft: { format: "BLURAY", edition: "Steelbook", year: 1975 } },
    { draft: { format: "DVD" } },
  ]);
});

test("a set keeps the title of a member that nothing matches", async () => {
  const { api } = await shelf.signUp();
  const { rows } = await imported(
    api,
    "Title,Year,Box set\nAlien,1979,Pair\nAliens,1986,Pair\nJaws,1975,Odd\nZqx Vvk,2001,Odd",
  );
  expect(rows).toMatchObject([
    { verdict: "sure", draft: { title: "Pair", contents: [film(348), film(679)] } },
    { verdict: "unmatched", draft: { contents: [film(578), { tmdbId: null, title: "Zqx Vvk" }] } },
  ]);
});

test("changed columns and answers give new drafts under the same ids, and add up", async () => {
  const { api } = await shelf.signUp();
  const before = await imported(api, "Title,Damage,Genre,Date\nAlien,5,Horror,3/5/2024", {
    locale: "en-GB",
  });
  expect(before).toMatchObject({
    open: { dateOrder: 1, format: 1 },
    rows: [{ draft: { purchaseDate: "2024-05-03" } }],
  });
  const [, damage, genre] = before.columns;
  const changes = [
    { columns: [{ id: damage.id, meaning: "purchasePrice" }], currency: "EUR" },
    { columns: [{ id: genre.id, meaning: "notes" }] },
    { format: "VHS", dateOrder: "monthFirst" },
  ];
  const answers = await Promise.all(
    changes.map((body) => ok(api.PATCH("/imports/{id}", { ...at(before), body }))),
  );

  expect(answers.map(({ status }) => status)).toEqual(["ready", "ready", "ready"]);
  const after = await finishedImport(api, before);
  expect(after.revision).not.toBe(before.revision);
  expect(after.rows).toMatchObject([
    {
      id: before.rows[0].id,
      draft: {
        purchasePrice: "5.00",
        currency: "EUR",
        notes: "Genre: Horror",
        format: "VHS",
        purchaseDate: "2024-03-05",
        contents: [film(348)],
      },
    },
  ]);
});

test("another column of titles is matched afresh", async () => {
  const { api } = await shelf.signUp();
  const before = await imported(api, "Title,Other\nAlien,Jaws");
  const columns = before.columns.map(({ id }, n) => ({ id, meaning: ["unused", "title"][n] }));
  await ok(api.PATCH("/imports/{id}", { ...at(before), body: { columns } }));
  expect((await finishedImport(api, before)).rows).toMatchObject([
    { draft: { title: "Jaws", contents: [film(578)] } },
  ]);
});

test("items and wishes left as typed are matched under their own ids", async () => {
  const { api } = await shelf.signUp();
  await addItem(api, { tmdbId: 679 });
  const item = await addItem(api, { title: "Alien", year: 1979 });
  const wish = await ok(api.POST("/wishes", { body: { title: "Jaws" } }));
  const { rows } = await finishedImport(
    api,
    await ok(api.POST("/imports/unmatched", { body: {} })),
  );
  expect(rows).toMatchObject([
    { id: item.id, list: "items", draft: { contents: [film(348)] } },
    { id: wish.id, list: "wishes", draft: { contents: [film(578)] } },
  ]);
});

test("a file that is no list, or too large, is refused at once and leaves nothing", async () => {
  const { api } = await shelf.signUp();
  await expect(uploadImport(api, "%PDF-1.7")).rejects.toThrow(
    /422.*FILE_UNREADABLE.*This is a PDF/,
  );
  await expect(uploadImport(api, "")).rejects.toThrow(/422.*empty/);
  await expect(uploadImport(api, new Uint8Array(IMPORT_LIMITS.bytes * 1.1))).rejects.toThrow(
    /413.*FILE_TOO_LARGE/,
  );
  expect(await ok(api.GET("/imports"))).toEqual({ imports: [] });
});

describe("Shelf's own CSV", () => {
  const OWN_TO_EACH_ITEM = { id: 0, updatedAt: 0, importId: 0, releaseId: 0 };
  const shelfOf = async (api) =>
    (await ok(api.GET("/items"))).items.map((item) => ({ ...item, ...OWN_TO_EACH_ITEM }));

  test("imports to the same shelf", async () => {
    const [from, to] = [await shelf.signUp(), await shelf.signUp()];
    const items = [];
    for (const body of [
      {
        tmdbId: 348,
        format: "UHD4K",
        extraFormats: ["DVD"],
        edition: "N/A",
        condition: "near_mint",
        purchasePrice: "1787.48",
        estimatedValue: "0.00",
        currency: "EUR",
        purchaseDate: "1949-03-05",
        barcode: "0715515116916",
        notes: ' =signed "twice"\r\n기생충 ',
        store: "None",
        location: "-",
        region: "B",
        tags: ["a, b", "c; d"],
        watched: true,
        lentTo: "Yes",
      },
      {
        title: "Total",
        contents: [
          film(578),
          { ...series(1438), seasons: [1, 2] },
          { kind: "film", title: "A; [b]" },
        ],
      },
      { title: "Jaws (1975) 4K Steelbook", notes: "'=x" },
      { title: "+1", barcode: "025192118258" },
      { title: "VHS", barcode: "715515116916" },
    ])
      items.push(await addItem(from.api, body));

    const { source, rows } = await imported(to.api, shelfAsCsv(items), { locale: "de-DE" });
    for (const { draft } of rows) await ok(to.api.POST("/items", { body: draft }));
    expect(source).toBe("shelf");
    expect(await shelfOf(to.api)).toEqual(await shelfOf(from.api));
  });

  test("of 1.0.0 gives each item its film, even one that the catalogue lacks", async () => {
    const { api } = await shelf.signUp();
    const csv = `\ufeffTitle,Year,Format,Edition,Condition,Purchase price,Estimated value,Currency,Purchase date,Barcode,Notes,Genres,TMDB id,Poster path,Added,Updated,Item id,Release id,Listing id\r
My name for it,1974,4K,,Near mint,12.00,,SEK,2024-03-05,'0715515116916,'=1,"Horror, Drama",9000001,/a.jpg,2024-03-06T10:00:00.000Z,2024-03-06T10:00:00.000Z,${crypto.randomUUID()},,\r
Alien,1979,DVD`;
    const contents = [{ ...film(9_000_001), year: 1974, posterPath: "/a.jpg", genreIds: [27, 18] }];
    expect((await imported(api, csv)).rows).toMatchObject([
      {
        verdict: "sure",
        draft: {
          title: "My name for it",
          contents,
          format: "UHD4K",
          currency: "SEK",
          notes: "=1",
          createdAt: "2024-03-06T10:00:00.000Z",
        },
      },
      { verdict: "sure", draft: { contents: [film(348)] } },
    ]);
  });
});

describe("what is kept", () => {
  test("the same file has the same fingerprint, and a deleted import is gone", async () => {
    const { api } = await shelf.signUp();
    const [first, again, other] = [
      await imported(api, "Alien"),
      await imported(api, "Alien"),
      await imported(api, "Jaws"),
    ];
    expect(again.fingerprint).toBe(first.fingerprint);
    expect(other.fingerprint).not.toBe(first.fingerprint);
    expect(again.rows[0].id).not.toBe(first.rows[0].id);
    await ok(api.DELETE("/imports/{id}", at(again)));
    expect((await ok(api.GET("/imports"))).imports).toMatchObject([
      { id: other.id },
      { id: first.id },
    ]);
  });

  test("earlier imports lose their rows past an account's allowance", async () => {
    const { api } = await shelf.signUp();
    await imported(api, "Alien");
    await shelf.deps.db.update(imports).set({ storedBytes: IMPORT_LIMITS.earlierBytes + 1 });
    await imported(api, "Jaws");
    expect((await ok(api.GET("/imports"))).imports).toMatchObject([
      { status: "ready" },
      { status: "expired" },
    ]);
  });

  test("after a week only its name and totals remain", async () => {
    const { api } = await shelf.signUp();
    const { db } = shelf.deps;
    const old = await imported(api, "Secret heading\nTitle,Notes\nAlien,Secret note");
    shelf.clock.advance(6 * DAY);
    await expireOldImports(shelf.deps);
    expect((await finishedImport(api, old)).rows).toHaveLength(1);

    shelf.clock.advance(DAY);
    await expireOldImports(shelf.deps);
    const expired = await finishedImport(api, old);
    expect(expired).toMatchObject({ status: "expired", rows: [], totals: { items: 1 } });
    expect(JSON.stringify(expired)).not.toContain("Secret");
    expect([await db.$count(importCells), await db.$count(importBatches)]).toEqual([0, 0]);
    expect((await api.PATCH("/imports/{id}", { ...at(old), body: {} })).error.code).toBe(
      "IMPORT_EXPIRED",
    );
  });
});

test("only an edit, and not a late arrival, counts an item as edited since its import", async () => {
  const { api } = await shelf.signUp();
  const result = await imported(api, "Title,Format\nAlien,DVD\nJaws,DVD");
  for (const { id, draft } of result.rows) {
    const body = { ...draft, id, createdAt: "2020-01-01T00:00:00.000Z" };
    await ok(api.POST("/items", { body }));
  }
  await ok(api.PATCH("/items/{id}", { ...at(result.rows[1]), body: { watched: true } }));
  expect(await ok(api.GET("/imports/{id}/edited", at(result)))).toEqual({ titles: ["Jaws"] });
});

test("the seasons of a series that the catalogue lacks are one series, and not films", async () => {
  const { api } = await shelf.signUp();
  const { rows } = await imported(api, "Title,Box set\nQwfp: Staffel 1,Box\nQwfp: Staffel 2,Box");
  expect(rows[0].draft.contents).toMatchObject([
    { kind: "series", title: "Qwfp", seasons: [1, 2] },
  ]);
  await ok(api.POST("/items", { body: { ...rows[0].draft, format: "DVD" } }));
});
