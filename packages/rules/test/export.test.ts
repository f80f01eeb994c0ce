import fc from "fast-check";
import Papa from "papaparse";
import { describe, expect, it } from "vitest";

import { readList, readWork } from "../src/export-cells";
import { shelfAsCsv } from "../src/export-csv";
import { unescapeFormula } from "../src/formula";
import type { Item } from "../src/item";
import { ALIEN, itemsWith, theWire } from "./items";

const rowsOf = (items: Item[]) =>
  Papa.parse<Record<string, string>>(shelfAsCsv(items), { header: true, delimiter: "," }).data;

describe("the CSV", () => {
  it("has a byte-order mark, a header, and a column for every field of an item", () => {
    const items = itemsWith(
      { title: "Zodiac" },
      {
        title: "The Abyss",
        format: "UHD4K",
        purchasePrice: "12.00",
        estimatedValue: "0.00",
        barcode: "0715515116916",
      },
    );
    expect(shelfAsCsv(items)).toMatch(/^\ufeffTitle,Year,/);
    const rows = rowsOf(items);
    expect(rows.map((row) => row.Title)).toEqual(["The Abyss", "Zodiac"]);
    expect(Object.keys(rows[0]!)).toHaveLength(Object.keys(items[0]!).length);
    expect(rows[0]).toMatchObject({
      Format: "4K",
      "Purchase price": "12.00",
      "Estimated value": "0.00",
      Barcode: "'715515116916",
    });
    expect(rows[1]).toMatchObject({ "Purchase price": "", Barcode: "" });
  });

  it("keeps the first release's columns first, in their order", () => {
    expect(shelfAsCsv([])).toContain(
      "\ufeffTitle,Year,Format,Edition,Condition,Purchase price,Estimated value,Currency,Purchase date," +
        "Barcode,Notes,Genres,TMDB id,Poster path,Added,Updated,Item id,Release id,Listing id,",
    );
  });

  it("writes contents, formats and tags as lists that a person can read", () => {
    const items = itemsWith({
      contents: [{ ...ALIEN, posterPath: "/a.jpg" }, theWire(0, 2)],
      extraFormats: ["BLURAY", "DVD"],
      tags: ["Signed", "Keep; never lend"],
      watched: true,
    });
    expect(rowsOf(items)[0]).toMatchObject({
      "TMDB id": "",
      Contents:
        "Alien [film, year 1979, TMDB 348, genres 27 878, poster /a.jpg]; " +
        "The Wire [series, year 2002, seasons 0 2, TMDB 1438, genres 80 10768]",
      "Extra formats": "Blu-ray; DVD",
      Tags: 'Signed; "Keep; never lend"',
      Watched: "Yes",
    });
  });

  it("gives back exactly the same contents and tags, whatever their text", () => {
    const unit = fc.constantFrom(..."a;,\"'=[] \t\r\n기", "; ", " [film]", ", year 1999");
    const text = fc.string({ unit, minLength: 1, maxLength: 6 });
    const details = {
      title: text,
      tmdbId: fc.option(fc.integer({ min: 1 })),
      year: fc.option(fc.integer({ min: 1870, max: 2200 })),
      posterPath: fc.option(fc.constant("/a-1_b.jpg")),
      genreIds: fc.subarray([27, 878, 1]),
    };
    const work = fc.oneof(
      fc.record({ ...details, kind: fc.constant("film") }),
      fc.record({ ...details, kind: fc.constant("series"), seasons: fc.subarray([0, 1, 12]) }),
    );
    const listIn = (cell) => readList(unescapeFormula(cell));
    fc.assert(
      fc.property(fc.array(work), fc.array(text), (contents, tags) => {
        const [row] = rowsOf(itemsWith({ contents, tags }));
        expect(listIn(row.Contents).map(readWork)).toEqual(contents);
        expect(listIn(row.Tags)).toEqual(tags);
      }),
      { seed: 11, numRuns: 500, examples: [[[], ["'=1"]]] },
    );
  });

  it.each(["I, Robot", 'The "Burbs', "one\r\ntwo\nthree", "기생충", "a;=1+1"])(
    "keeps %j",
    (text) => {
      expect(rowsOf(itemsWith({ title: text, notes: text }))).toMatchObject([
        { Title: text, Notes: text },
      ]);
    },
  );

  it.each(["=1+1", "+1", "-5", "@ in the mood for love", "＝1", "\t=1", " =1", "=1\n2"])(
    "keeps %j from being a formula",
    (text) => {
      const safe = `'${text}`;
      expect(rowsOf(itemsWith({ title: text, edition: text, notes: text }))).toMatchObject([
        { Title: safe, Edition: safe, Notes: safe },
      ]);
    },
  );
});
