import iconv from "iconv-lite";
import { expect, test } from "vitest";

import { read, valuesOf } from "./support";

const titles = (text) => valuesOf("title", text);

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
])("reads %s", async (_, text) => {
  expect(await titles(text)).toEqual(["Alien", "Heat", "Jaws"]);
});

test("never takes a title's own number or mark for numbering", async () => {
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
  expect(await titles(films.join("\n"))).toEqual(films);
  expect(await titles(films.map((film, at) => `${at + 1}. ${film}`).join("\n"))).toEqual(films);
  expect(await titles("12 Angry Men\n13 Assassins")).toEqual(["12 Angry Men", "13 Assassins"]);
});

test("pasted titles that are also the words of headings, blanks or file signatures stay titles", async () => {
  const films = [
    "BMX Bandits",
    "Wanted",
    "Unknown",
    "Total Recall",
    "M",
    "[REC]",
    "#Alive",
    "Year One",
  ];
  expect(await titles(`\ufeff${films.join("\n")}`)).toEqual(films);
  expect(await titles("Matrix, The\nFly, The\nI, Robot")).toHaveLength(3);
});

test("a heading gives the lines under it a format or a list, unless a line says otherwise", async () => {
  const { rows, leftOut } = await read(
    "DVDs:\nAlien (1979)\nJaws 4K\n-----\n## Blu-ray (1)\nHeat - 1995\nWishlist\nUp [VHS]\nUs",
  );
  expect(rows.map(({ list, draft }) => [list, draft.title, draft.year, draft.format])).toEqual([
    ["items", "Alien", 1979, "DVD"],
    ["items", "Jaws", undefined, "UHD4K"],
    ["items", "Heat", 1995, "BLURAY"],
    ["wishes", "Up", undefined, "VHS"],
    ["wishes", "Us", undefined, undefined],
  ]);
  expect(leftOut[0].examples).toEqual(["DVDs:", "-----", "## Blu-ray (1)", "Wishlist"]);
});

test("where titles have bullets, the lines without one are not titles", async () => {
  const films = ["Alien", "Heat", "Jaws", "Up", "Us", "Ran"];
  expect(await titles(`My shelf\nby Sam\n${films.map((film) => `* ${film}\n`).join("")}`)).toEqual(
    films,
  );
});

test.each([
  ["utf8", ""],
  ["latin1", ""],
  ["utf16le", "\ufeff"],
  ["utf16le", ""],
])("reads a short list in %s", async (encoding, mark) => {
  for (const title of ["Amélie", "£5 Alien", "Für immer"]) {
    expect(await titles(Buffer.from(`${mark}${title}\nHeat`, encoding))).toEqual([title, "Heat"]);
  }
});

test("reads a list that Japanese Windows saved", async () => {
  const films = ["七人の侍", "千と千尋の神隠し"];
  expect(await titles(iconv.encode(films.join("\n"), "cp932"))).toEqual(films);
});

test.each([
  "The Thing (1982, Blu-ray) £4.50",
  "The Thing - 1982 - Blu-ray - £4.50",
  "**The Thing** [Blu-ray, 1982] (4,50 £)",
])("takes the year, format and price off %j", async (line) => {
  expect((await read(`${line}\nHeat\nUp`)).drafts[0]).toMatchObject({
    title: "The Thing",
    year: 1982,
    format: "BLURAY",
    purchasePrice: "4.50",
    currency: "GBP",
  });
});
