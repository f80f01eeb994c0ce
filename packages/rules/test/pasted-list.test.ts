import { describe, expect, test } from "vitest";

import { shelfAsCsv } from "../src/export-csv";
import { MAX_LIST_CHARACTERS, readPastedList } from "../src/pasted-list/read-list";
import { readable } from "../src/readable";
import { itemsWith } from "./items";

const read = (text: string, locale = "en-US") =>
  readPastedList(text, { locale, today: "2026-06-01" });
const titles = (text: string) => read(text).lines.map((line) => line.text);

describe("a list of titles", () => {
  test.each([
    ["plain", "Alien\nHeat\nJaws"],
    ["Windows line ends and blank lines", "\ufeff\r\nAlien\r\n\r\n  \r\nHeat\r\nJaws\r\n"],
    ["old Mac and word-processor breaks", "Alien\rHeat\u2028Jaws"],
    ["bullets", "• Alien\n- Heat\n* Jaws"],
    ["tick boxes", "- [ ] Alien\n- [x] Heat\n☐ Jaws"],
    ["numbering", "1. Alien\n2) Heat\n10.Jaws"],
    ["bare numbers that count up", "1 Alien\n2 Heat\n3 Jaws"],
    ["numbers with dashes", "01 - Alien\n02 - Heat\n03 - Jaws"],
    ["numbers in brackets", "(1) Alien\n(2) Heat\n(3) Jaws"],
    ["indents", "\tAlien\n\t\tHeat\n    Jaws\t"],
    ["a word processor's bullets", "•\tAlien\n•\tHeat\n3.\tJaws"],
    ["a column of row numbers", "1\tAlien\n2\tHeat\n3\tJaws"],
    ["a row of totals", "Alien\t5\nHeat\t5\nJaws\t5\nTotal\t15"],
    ["one spreadsheet column", 'Title\n"Alien"\nHeat\nJaws'],
  ])("reads %s", (_, text) => {
    expect(titles(text)).toEqual(["Alien", "Heat", "Jaws"]);
  });

  test("never takes a title's own number or mark for numbering", () => {
    const films = [
      "10 Things I Hate About You",
      "12 Angry Men",
      "13 Assassins",
      "300: Rise of an Empire",
      "(500) Days of Summer",
      "3:10 to Yuma",
      "1917",
      "2001: A Space Odyssey",
      "*batteries not included",
      '"Crocodile" Dundee',
      "Good Night, and Good Luck",
      "V/H/S",
      "기생충",
    ];
    expect(titles(films.join("\n"))).toEqual(films);
    expect(titles(films.map((film, at) => `${at + 1}. ${film}`).join("\n"))).toEqual(films);
    expect(titles("12 Angry Men\n13 Assassins")).toEqual(["12 Angry Men", "13 Assassins"]);
  });

  test("a format on its own line applies to the titles under it", () => {
    const list = read("DVDs:\nAlien\n-----\nBlu-ray\nHeat");
    expect(list.lines.map(({ text, copy }) => [text, copy.format])).toEqual([
      ["Alien", "DVD"],
      ["Heat", "BLURAY"],
    ]);
    expect(list.notTitles).toEqual(["DVDs:", "-----", "Blu-ray"]);
  });

  test("takes 500 titles, and says where to split a longer list", () => {
    const films = Array.from({ length: 501 }, (_, at) => `Film ${at + 1}`);
    expect(read(films.slice(0, 500).join("\n\n")).problem).toBeUndefined();
    expect(read(films.join("\n")).problem).toMatch(/501 titles.*“Film 500”/);
    expect(read("x\n".repeat(20_000)).problem).toMatch(/too much text/);
    expect(read("x".repeat(MAX_LIST_CHARACTERS + 1)).problem).toMatch(/too much text/);
  });
});

describe("rows from a spreadsheet", () => {
  test("with no headings, years, formats and conditions are recognised by their content", () => {
    const list = read("Alien\t1979\tBlu-ray\tNear mint\n1917\t2019\t4K\tSam Mendes\n300\t\tDVD");
    expect(list.lines).toMatchObject([
      { text: "Alien (1979)", copy: { format: "BLURAY", condition: "near_mint" } },
      { text: "1917 (2019)", copy: { format: "UHD4K" } },
      { text: "300", copy: { format: "DVD" } },
    ]);
    expect(list.unusedColumns).toEqual([]);
  });

  test("the title need not come first", () => {
    expect(titles("1979\tAlien\n2019\t1917\n1995\tHeat")).toEqual([
      "Alien (1979)",
      "1917 (2019)",
      "Heat (1995)",
    ]);
  });

  test.each(["\t", ",", ";", "|"])("headings name the columns, split by %j", (delimiter) => {
    const list = read(
      [
        ["Movies", "", ""],
        ["Director", "Movie Title", "YEAR", "Format", "Price paid", "Currency", "Bought", "Notes"],
        ["Scott", "Alien", "1979", "4K UHD", '"12,99"', "eur", "25.03.2024", '"Two\nlines"'],
        ["Clooney", '"Good Night, and Good Luck"'],
        ["Mann", "", "1995"],
      ]
        .map((row) => row.join(delimiter))
        .join("\n"),
    );
    expect(list.lines).toMatchObject([
      {
        text: "Alien (1979)",
        copy: {
          format: "UHD4K",
          purchasePrice: "12.99",
          currency: "EUR",
          purchaseDate: "2024-03-25",
          notes: "Two\nlines",
        },
      },
      { text: "Good Night, and Good Luck" },
    ]);
    expect(list.unusedColumns).toEqual(["Director"]);
    expect(list.notTitles).toEqual(["Movies", expect.stringMatching(/^Director/), "Mann 1995"]);
  });

  test("a cell that cannot be read is kept in the notes, not guessed", () => {
    const [line] = read("Title\tBought\tFormat\tNotes\nAlien\t3/5/2024\tLaserDisc\tGift").lines;
    expect(line?.unread).toEqual(["Format: LaserDisc", "Bought: 3/5/2024"]);
    expect(line?.copy).toEqual({ notes: "Format: LaserDisc\nBought: 3/5/2024\nGift" });
  });

  test("a sign on an amount names the row's currency, and never gives way to another", () => {
    const { lines } = read("Title,Price,Currency\nAlien,€12,\nHeat,$12,\nJaws,€12,USD");
    expect(lines.map(({ copy }) => copy)).toEqual([
      { purchasePrice: "12.00", currency: "EUR" },
      { purchasePrice: "12.00" },
      { currency: "USD", notes: "Price paid: €12" },
    ]);
  });

  test("the app's own CSV export reads back whole", () => {
    const copy = {
      format: "UHD4K",
      edition: "Steelbook, boxed",
      condition: "near_mint",
      purchasePrice: "1787.48",
      estimatedValue: "0.00",
      currency: "EUR",
      purchaseDate: "2024-03-05",
      barcode: "0715515116916",
      notes: '=signed "twice"\n기생충',
    };
    const items = itemsWith({ ...copy, tmdbId: 348, title: "+1", year: 2013 });
    expect(read(shelfAsCsv(items), "de-DE").lines).toEqual([
      { text: "+1 (2013)", query: "tmdb:348", copy, unread: [] },
    ]);
  });

  test("a column of ids is matched in place of the title", () => {
    const { lines } = read("Title,IMDb ID,TMDB id\nAlien,tt0078748,\nHeat,,949\nJaws,,");
    expect(lines.map((line) => line.query)).toEqual(["tt0078748", "tmdb:949", "Jaws"]);
  });
});

test("readable text has no control characters and no half of an emoji", () => {
  expect(readable(" Ali\0en\u200b\n2 ", 20)).toBe("Alien\n2");
  expect(readable("Up 🎈", 4)).toBe("Up");
  expect(readable("Up 🎈", 5)).toBe("Up 🎈");
});
