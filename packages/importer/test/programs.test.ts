import { expect, test } from "vitest";

import { BLURAY_COM, CLZ, DVD_PROFILER, LETTERBOXD, MY_MOVIES, TELLICO } from "./exports";
import { read, workbook, zip } from "./support";

const worksOf = ({ rows }) => rows.map(({ works }) => works.map(({ title }) => title));

test("DVD Profiler: sets, season discs and combos are one item each, priced once", async () => {
  const file = await read(Buffer.from(DVD_PROFILER, "latin1"));
  expect(file.source).toBe("dvdProfiler");
  expect(file.totals).toEqual({
    fileRows: 10,
    items: 3,
    wishes: 1,
    inSets: 6,
    extraCopies: 0,
    paid: [{ currency: "EUR", amount: "29.90" }],
  });
  expect(worksOf(file)).toEqual([
    ["Alien", "Aliens: Die Rückkehr"],
    ["The Wire: Season 2"],
    ["Heat"],
    ["Jaws"],
  ]);
  expect(file.drafts).toMatchObject([
    { title: "Alien 1 & 2", barcode: "5012345678900", store: "Müller", purchaseDate: "2012-04-11" },
    { purchasePrice: "10.00", lentTo: "Sam Hill" },
    {
      format: "BLURAY",
      extraFormats: ["DVD"],
      edition: "SteelBook",
      tags: ["Crime"],
      watched: true,
    },
    { year: 1975 },
  ]);
  expect(file.drafts[2]).not.toHaveProperty("purchasePrice");
  expect(file.rows.flatMap(({ unread }) => unread)).toEqual([]);
});

test("DVD Profiler: profiles that hold each other stay items", async () => {
  const dvd = (id, parent) =>
    `<DVD><ID>${id}</ID><Title>${id}</Title><BoxSet><Parent>${parent}</Parent></BoxSet></DVD>`;
  const file = await read(`<Collection>${dvd("Up", "Us")}${dvd("Us", "Up")}</Collection>`);
  expect(worksOf(file)).toEqual([["Up"], ["Us"]]);
});

test("CLZ: rows that name one box set become that set", async () => {
  const { rows } = await read(CLZ);
  expect(rows).toMatchObject([
    {
      draft: {
        title: "Alien Pair",
        format: "UHD4K",
        extraFormats: ["BLURAY"],
        barcode: "0715515116916",
      },
      works: [{ imdbId: "tt0078748" }, { title: "Aliens" }],
    },
    {
      draft: {
        title: "Heat",
        year: 1995,
        purchasePrice: "4.50",
        purchaseDate: "2012-03-05",
        location: "Loft",
        watched: true,
        lentTo: "Sam",
      },
      works: [{ tmdbId: 949 }],
    },
    { list: "wishes", works: [{ kind: "series" }] },
  ]);
});

test("Tellico: the medium is the format, and loans follow the collection", async () => {
  const { drafts } = await read(zip({ "tellico.xml": TELLICO }));
  expect(drafts).toMatchObject([
    { title: "8 Femmes", year: 2002, format: "VHS", lentTo: "Sam" },
    { purchasePrice: "3.00", currency: "GBP", purchaseDate: "2020-02-01" },
  ]);
  expect(drafts[1]).not.toHaveProperty("year");
  expect(
    (await read(TELLICO.replace('type="3"', 'type="2"').replace("VHS", ""))).leftOut,
  ).toMatchObject([{ reason: "otherMedia", count: 2 }]);
});

const resaved = (csv) => csv.replace(/\n(.+)/g, (_, row) => `\n"${row.replaceAll('"', '""')}",,,`);

test.each([
  ["as exported", BLURAY_COM],
  ["with each row saved inside one cell", resaved(BLURAY_COM)],
])("Blu-ray.com, %s: formats come from the title and the disc counts", async (_, csv) => {
  const { source, drafts } = await read(csv);
  expect(source).toBe("blurayCom");
  expect(drafts).toMatchObject([
    {
      title: "Alien",
      format: "UHD4K",
      edition: "SteelBook",
      store: "Fopp",
      purchasePrice: "14.99",
    },
    { format: "BLURAY", extraFormats: ["DVD"], barcode: "5012345678900", watched: false },
  ]);
  expect(drafts.flatMap(({ year, purchaseDate }) => year ?? purchaseDate ?? [])).toEqual([]);
});

test("My Movies: the first row is a film, and placeholders are blank", async () => {
  const { source, rows } = await read(MY_MOVIES);
  expect(source).toBe("myMovies");
  expect(rows[0]).toMatchObject({
    draft: { format: "UHD4K", barcode: "0715515116916" },
    works: [{ imdbId: "tt0078748", director: "Ridley Scott" }],
    unread: [],
  });
  expect(rows[1].works).toEqual([{ title: "Dødbringende våben" }]);
  expect(rows[1].draft).not.toHaveProperty("barcode");
});

test("Letterboxd: the list's own name and dates are neither films nor purchases", async () => {
  expect((await read(LETTERBOXD)).drafts).toMatchObject([
    { title: "Alien", year: 1979, notes: "Signed" },
  ]);
  const watched = await read("Date,Name,Year,Letterboxd URI\n2024-01-02,Alien,1979,x");
  expect(watched.drafts[0]).not.toHaveProperty("purchaseDate");
});

test("Libib and IMDb: books, music and games are left out and counted", async () => {
  const libib = await read(
    "item_type,title,ean_isbn13,copies\nbook,Dune,,1\nmovie,Dune,,2\nmusic,Low,,1",
  );
  expect(libib).toMatchObject({
    source: "libib",
    totals: { fileRows: 3, items: 2, extraCopies: 1 },
    leftOut: [{ reason: "otherMedia", count: 2, examples: ["Dune", "Low"] }],
  });
  expect(libib.rows[0].id).not.toBe(libib.rows[1].id);

  const imdb = await read(
    "const,Title,Title type\ntt0306414,The Wire,TV Series\ntt0000002,Doom,videoGame",
  );
  expect(imdb.rows).toMatchObject([{ works: [{ imdbId: "tt0306414", kind: "series" }] }]);
});

test("a workbook gives the sheets that list discs, by what their names say", async () => {
  const { rows, leftOut } = await read(
    workbook({
      Dashboard: [["My shelf"], ["Films owned", 3]],
      Ratings: [
        ["Title", "Stars"],
        ["Alien", 5],
        [1917, 4],
      ],
      Collection: [
        ["Everything"],
        [],
        ["Title", "Paid", "Bought"],
        ["Alien", 10 / 3, new Date("2021-03-14")],
        [1917],
      ],
      VHS: [["Jaws"]],
      Wishlist: [["Title"], ["Alien"]],
    }),
  );
  expect(rows).toMatchObject([
    { line: 4, list: "items", draft: { purchasePrice: "3.33", purchaseDate: "2021-03-14" } },
    { draft: { title: "1917" } },
    { draft: { title: "Jaws", format: "VHS" } },
    { list: "wishes", draft: { title: "Alien" } },
  ]);
  expect(leftOut).toMatchObject([
    { reason: "otherSheet", count: 4 },
    { reason: "noTitle", count: 1 },
  ]);
});

test("Shelf: a row whose title was damaged since is read as any other", async () => {
  const csv = `Title,Poster path,Item id\nHeat,,1\n${"Alien ".repeat(60)},,2`;
  expect((await read(csv)).totals.items).toBe(2);
});
