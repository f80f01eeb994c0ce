import Papa from "papaparse";
import { describe, expect, it } from "vitest";

import { TMDB_NOTICE } from "../src/attribution";
import { shelfAsCsv } from "../src/export-csv";
import { shelfAsReport } from "../src/export-report";
import type { Item } from "../src/item";
import { itemsWith } from "./items";

const rowsOf = (items: Item[]) =>
  Papa.parse<Record<string, string>>(shelfAsCsv(items), { header: true, delimiter: "," }).data;
const report = (items: Item[], owner = "Mara") =>
  shelfAsReport(items, { owner, day: "2026-01-02", locale: "en-US" });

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
      Barcode: "'0715515116916",
    });
    expect(rows[1]).toMatchObject({ "Purchase price": "", Barcode: "" });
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

describe("the report", () => {
  it("names the owner and the day, and totals each currency alone", () => {
    const html = report(
      itemsWith(
        { purchasePrice: "13.48", currency: "AUD", barcode: "0715515116916" },
        { purchasePrice: "4.00", estimatedValue: "10.00" },
        {},
      ),
    );
    expect(html).toMatch(/Mara.*Jan 2, 2026/);
    expect(html).toContain("<td>USD</td><td>2</td><td>1</td><td>$4.00</td><td>$10.00</td>");
    expect(html).toContain("<td>AUD</td><td>1</td><td>1</td><td>A$13.48</td><td>A$13.48</td>");
    expect(html).toContain("<td>0715515116916</td>");
  });

  it("keeps markup as text", () => {
    const html = report(itemsWith({ title: "<img src=x>", edition: "<img src=y>" }), "<img src=z>");
    expect(html).not.toContain("<img");
    expect(html.match(/&lt;img src=.&gt;/g)).toHaveLength(3);
  });

  it("gives every page the header and TMDB's notice, and every item one row", () => {
    const html = report(itemsWith(...Array.from({ length: 200 }, () => ({}))));
    const pages = html.split("<section>").slice(1);
    expect(pages.length).toBeGreaterThan(3);
    for (const page of pages) {
      expect(page).toContain("<th>Title</th>");
      expect(page).toContain(TMDB_NOTICE);
    }
    expect(html.match(/<td>Film \d+</g)).toHaveLength(200);
  });
});
