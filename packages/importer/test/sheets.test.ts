import { describe, expect, test } from "vitest";

import { read, valuesOf } from "./support";

const meanings = async (csv) => (await read(csv)).columns.map(({ meaning }) => meaning);

describe("columns", () => {
  test.each(["\t", ",", ";", "|"])(
    "are split by %j, under a title and above a total",
    async (separator) => {
      const lines = [
        ["Movies", "", ""],
        ["Director", "Movie Title", "YEAR", "Format", "Price paid", "Currency", "Bought", "Notes"],
        ["Scott", "Alien", "1979", "4K UHD", '"12,99"', "eur", "25.03.2024", '"Two\nlines"'],
        ["Clooney", '"Good Night, and Good Luck"'],
        ["Mann", "", "1995"],
        ["Total", "2", "", "", "12.99"],
      ];
      const { drafts, leftOut } = await read(
        lines.map((cells) => cells.join(separator)).join("\n"),
      );
      expect(drafts).toMatchObject([
        {
          title: "Alien",
          year: 1979,
          format: "UHD4K",
          purchasePrice: "12.99",
          currency: "EUR",
          purchaseDate: "2024-03-25",
          notes: "Two\nlines",
        },
        { title: "Good Night, and Good Luck" },
      ]);
      expect(leftOut[0].examples).toEqual(["Movies", "Mann 1995", "Total 2 12.99"]);
    },
  );

  test.each([
    "Name;Year;Cost;Est. Value;Date Bought;Qty;Remarks",
    "Film;Released;Price (£);Worth;Date;Copies;Comments",
    "Titre;Année;Prix;Valeur;Date d'achat;Quantité;Remarques",
    "Titel;Jahr;Preis in EUR;Wert;Kaufdatum;Anzahl;Bemerkung",
    "Título;Año;Precio;Valor;Fecha de compra;Cantidad;Notas",
  ])("are known by the headings %s", async (headings) => {
    expect(await meanings(`${headings}\nAlien;1979;5;9;2020-01-02;1;Signed`)).toEqual(
      "title year purchasePrice estimatedValue purchaseDate quantity notes".split(" "),
    );
  });

  test.each([
    ["Type", "DVD", "Blu-ray", "format"],
    ["Type", "Film", "TV", "kind"],
    ["Type", "Horror", "Crime", "unused"],
    ["Status", "Watched", "", "watched"],
    ["Status", "Owned", "Wanted", "status"],
    ["Bought", "£4", "£5", "purchasePrice"],
    ["Bought", "HMV", "eBay", "store"],
    ["Film/TV", "Film", "TV", "kind"],
    ["TMDB", "348", "949", "tmdbId"],
    ["TMDB", "82", "7.9", "unused"],
    ["IMDb", "8.5", "8.3", "unused"],
    ["Link", "imdb.com/title/tt0078748/", "", "imdbId"],
    ["Box set", "Yes", "No", "unused"],
    ["Decade", "1970s", "1990s", "unused"],
  ])("headed %s and holding %s and %s are told by their values", async (heading, a, b, meaning) => {
    expect(await meanings(`Title,${heading}\nAlien,${a}\nHeat,${b}`)).toEqual(["title", meaning]);
  });

  test("with no headings are told by their values alone", async () => {
    const { drafts } = await read(
      "1979\tAlien\tBlu-ray\tNear mint\n2019\t1917\t4K\tGood\n\tHeat\tDVD",
    );
    expect(drafts).toMatchObject([
      { title: "Alien", year: 1979, format: "BLURAY", condition: "near_mint" },
      { title: "1917", year: 2019, format: "UHD4K" },
      { title: "Heat", format: "DVD" },
    ]);
    expect(await valuesOf("title", "Alien,Film\nHeat,Film\nLost,TV")).toEqual([
      "Alien",
      "Heat",
      "Lost",
    ]);
  });

  test.each([
    ["a format over the titles", "DVD,Genre\nAlien,Horror\nI Robot,Action\nUp,Family"],
    ["headings in another language", "Nimi,Vuosi\nAlien,1979\nI Robot,2004\nUp,2009"],
    ["only empty cells beside the titles", 'Alien,,\n"I Robot",,\nUp,,'],
  ])("with %s still give the titles", async (_, csv) => {
    expect(await valuesOf("title", csv)).toEqual(["Alien", "I Robot", "Up"]);
  });

  test("of a list price and a price paid give the one paid", async () => {
    expect(await valuesOf("purchasePrice", "Title,Price,Price paid\nAlien,20,5")).toEqual(["5.00"]);
  });

  test("named after formats hold ticks, or lists side by side", async () => {
    expect((await read("Title,DVD,4K,Steelbook\nAlien,x,x,yes\nHeat,x,,no")).drafts).toMatchObject([
      { format: "UHD4K", extraFormats: ["DVD"], edition: "Steelbook" },
      { format: "DVD" },
    ]);
    expect((await read("DVD,VHS\nAlien,Jaws\nHeat,")).drafts).toMatchObject([
      { title: "Alien", format: "DVD" },
      { title: "Heat", format: "DVD" },
      { title: "Jaws", format: "VHS" },
    ]);
  });
});

describe("rows", () => {
  test("with an unquoted comma stay whole", async () => {
    const { rows } = await read(
      "Title,Year,Notes\nAlien,1979,Signed, worn, lent\nI, Robot,2004,Sealed",
    );
    expect(rows).toMatchObject([
      { draft: { notes: "Signed, worn, lent" }, unread: [] },
      {
        draft: { title: "I, Robot", year: 2004 },
        unread: [{ problem: "This row has more cells than headings" }],
      },
    ]);
  });

  test("with an unquoted comma and no headings stay whole", async () => {
    expect(await valuesOf("title", "Alien, 1979\nI, Robot, 2004\nUp, 2009\nUs, 2019")).toEqual([
      "Alien",
      "I, Robot",
      "Up",
      "Us",
    ]);
  });

  test("with a stray quotation mark take no other row or cell with them", async () => {
    const { rows } = await read(
      'Title,Year,Notes\n"Alien,1979,\n"Crocodile" Dundee,1986,"One\nTwo"\nHeat,1995,12" box',
    );
    expect(rows).toMatchObject([
      {
        draft: { title: '"Alien', year: 1979 },
        unread: [{ problem: "A quotation mark is never closed" }],
      },
      { draft: { title: '"Crocodile" Dundee', notes: "One\nTwo" }, unread: [] },
      { draft: { notes: '12" box' } },
    ]);
  });

  test("go to the list that they name, and the rest to the one answered", async () => {
    const file = await read("Title,Status\nAlien,Owned\nHeat,Wanted\nJaws,Sold\nUp,", {
      list: "wishes",
    });
    expect(file.rows.map(({ list }) => list)).toEqual(["items", "wishes", "wishes"]);
    expect(file).toMatchObject({ open: { list: 1 }, leftOut: [{ reason: "notOwned", count: 1 }] });
    expect((await read("Title,Wishlist\nAlien,yes\nHeat,no")).totals).toMatchObject({
      items: 1,
      wishes: 1,
    });
  });

  test("of one box set count a repeated price once, and add up prices that differ", async () => {
    const csv = "Title,Box set,Price\nAlien,Pair,30\nAliens,Pair,30\nUp,Duo,4\nUs,Duo,5";
    expect((await read(csv)).rows).toMatchObject([
      {
        draft: { title: "Pair", purchasePrice: "30.00" },
        works: [{ title: "Alien" }, { title: "Aliens" }],
      },
      { draft: { title: "Duo", purchasePrice: "9.00" } },
    ]);
  });

  test("take their season from its column", async () => {
    expect(await valuesOf("title", "Title,Season\nLost,2\nAlien,")).toEqual([
      "Lost: Season 2",
      "Alien",
    ]);
  });
});

test.each([
  ["lists side by side", "Title,Year,,Title,Year\nAlien,1979,,Heat,1995\nUp,2009,,,"],
  ["numbers and titles with no headings", "1,Alien\n2,Heat\n3,Up"],
  ["Markdown", "|Title|Year|\n|-|-|\n|Alien||\n|**Heat**||\n|[Up](https://example.org)||"],
])("finds every title in %s", async (_, text) => {
  expect(await valuesOf("title", text)).toEqual(["Alien", "Heat", "Up"]);
});

test("a last row that stops short is flagged, unless a line break shows that it is whole", async () => {
  const csv = "Title,Price,Notes\nAlien,12.99,\nHeat,13.99,\nJaws,1";
  const flags = async (text) => (await read(text)).rows.flatMap(({ unread }) => unread);
  expect(await flags(csv)).toMatchObject([{ problem: expect.stringContaining("cut off") }]);
  expect(await flags(`${csv}\n`)).toEqual([]);
});
