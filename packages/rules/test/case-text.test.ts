import fc from "fast-check";
import { expect, test } from "vitest";

import { copyNamed, isInTitle, readCaseText } from "../src/case-text";
import { MAX_LENGTH } from "../src/limits";

test.each([
  ["alien 4k steelbook", "alien", null, "UHD4K", "Steelbook"],
  [
    "Scanners [Criterion Collection] [2 Discs] [Blu-ray/DVD] [1981]",
    "Scanners",
    1981,
    "BLURAY",
    "Criterion Collection",
  ],
  ["Heat (DVD + 4K Ultra HD + Digital Code)", "Heat", null, "UHD4K", null],
  ["Jaws bluray, 4K restoration", "Jaws", null, "BLURAY", null],
  ["Brazil - 30TH ANNIVERSARY EDITION dvd", "Brazil", null, "DVD", "30th Anniversary Edition"],
  ["Bambi (Friendship Edition) VHS", "Bambi", null, "VHS", "Friendship Edition"],
  ["Blade Runner: The Director's Cut", "Blade Runner", null, null, "The Director's Cut"],
  ["Speed [Blu-ray] Keanu Reeves, Action", "Speed", null, "BLURAY", null],
  ["Matrix, The (1999)", "The Matrix", 1999, null, null],
  ["1984 - Dune", "Dune", 1984, null, null],
  ["the_thing\t1982", "the thing", 1982, null, null],
  ["Annie (198", "Annie", null, null, null],
])("reads %s", (typed, title, year, format, edition) => {
  const text = readCaseText(typed);
  expect([text.title, text.year]).toEqual([title, year]);
  expect(copyNamed(text)).toEqual({ format, edition });
});

test.each([
  "1917",
  "The Final Cut",
  "V/H/S",
  "vhs",
  "M",
  "2001: A Space Odyssey",
  "Blade Runner 2049",
  "[REC]",
])("cleaning leaves the title %s whole", (title) => {
  expect(readCaseText(title)).toMatchObject({ title, year: null });
  expect(copyNamed(readCaseText(title))).toEqual({ format: null, edition: null });
  expect(readCaseText(`${title} DVD`).longTitle).toBe(title);
});

test("a year that may be part of the title is kept in the long one", () => {
  expect(readCaseText("Class of 1984 DVD")).toMatchObject({
    longTitle: "Class of 1984",
    year: 1984,
  });
});

test("season wording is a title's own whichever way its number is spelt", () => {
  const { contentsWording } = readCaseText("Open Season II");
  expect(isInTitle(contentsWording, "Open Season 2")).toBe(true);
  expect(isInTitle(contentsWording, "Open Season")).toBe(false);
});

test("words of the film's own title name no edition", () => {
  const text = readCaseText("Urban Legends: Final Cut DVD");
  expect(copyNamed(text, "Urban Legends: Final Cut")).toEqual({ format: "DVD", edition: null });
  expect(copyNamed(text, "Urban Legend").edition).toBe("Final Cut");
});

test.each([
  ["TT0078748", { imdbId: "tt0078748" }],
  ["https://m.imdb.com/de/title/tt0078748/?ref_=fn_al_tt_1", { imdbId: "tt0078748" }],
  ["https://www.themoviedb.org/movie/348-alien?language=de", { kind: "film", tmdbId: 348 }],
  ["https://www.themoviedb.org/tv/348", { kind: "series", tmdbId: 348 }],
  ["themoviedb.org/movie/99999999999", null],
])("finds the id in %s", (typed, ids) => {
  expect(readCaseText(typed).link).toEqual(ids);
});

test.each([
  ["murder she wrote season 3 dvd", "murder she wrote", [3]],
  ["The Wire S02", "The Wire", [2]],
  ["Hannibal (series 1)", "Hannibal", [1]],
  ["Friends - Die komplette 4. Staffel", "Friends", [4]],
  ["Lost: Saisons 1 à 3", "Lost", [1, 2, 3]],
  ["Dark, fünfte Staffel", "Dark", [5]],
  ["The X-Files: The Complete First Season", "The X-Files", [1]],
  ["South Park: The Complete Twenty-First Season", "South Park", [21]],
  ["Monk Seasons One, Two & Four", "Monk", [1, 2, 4]],
  ["South Park seasons 1–5", "South Park", [1, 2, 3, 4, 5]],
  ["Friends Season 1 Disc 2", "Friends", [1]],
  ["Rome Season 1 - 6 Discs", "Rome", [1]],
  ["Chucky: Season 1 Good Guys Edition", "Chucky", [1]],
  ["24 season 2", "24", [2]],
  ["1923: Season 1", "1923", [1]],
  ["30 Rock complete series", "30 Rock", "all"],
  ["Mad Men: The Final Season", "Mad Men", "last"],
])("reads the seasons of %s", (typed, title, seasons) => {
  expect(readCaseText(typed)).toMatchObject({ title, seasons, parts: null });
});

test.each([
  ["alien quadrilogy", "alien", [1, 2, 3, 4]],
  ["Die Hard 5 Movie Collection", "Die Hard", [1, 2, 3, 4, 5]],
  ["Shrek (2-Film Collection)", "Shrek", [1, 2]],
  ["rocky I-III", "rocky", [1, 2, 3]],
  ["Kill Bill Vol. 1 & 2", "Kill Bill", [1, 2]],
  ["Star Wars Prequel Trilogy", "Star Wars", [4, 5, 6]],
  ["Back to the Future box set", "Back to the Future", "all"],
  ["The Bourne Ultimate Collection", "The Bourne", "all"],
  ["2020 James Bond Collection", "James Bond", "all"],
  ["Ran Criterion Collection", "Ran", null],
  ["Heat 2-disc set", "Heat", null],
  ["The Collection", "The Collection", null],
  ["9 to 5", "9 to 5", null],
])("reads the parts of %s", (typed, title, parts) => {
  expect(readCaseText(typed)).toMatchObject({ title, parts, seasons: null });
});

test.each([
  ["Face/Off / Snake Eyes", ["Face/Off", "Snake Eyes"]],
  ["Firefly + Serenity [Blu-ray + DVD]", ["Firefly", "Serenity"]],
  ["The Fly (1958) / The Fly (1986)", ["The Fly (1958)", "The Fly (1986)"]],
  ["Grease & Footloose Double Feature", ["Grease", "Footloose"]],
  ["Firefly: Season 1 + Serenity", ["Firefly: Season 1", "Serenity"]],
  ["Nip/Tuck Season 1", []],
  ["Fast & Furious", []],
  ["Jaws DVD Action / Thriller", []],
])("finds the titles in %s", (typed, titles) => {
  expect(readCaseText(typed).titles).toEqual(titles);
});

test.each([
  ["[REC] trilogy", { title: "[REC]", parts: [1, 2, 3] }],
  ["[REC] 2007", { title: "[REC]", year: 2007 }],
  ["[DVD] 1917", { title: "1917", year: null }],
  ["Dune (Lynch, 1984) Blu-ray", { title: "Dune", year: 1984, remark: "lynch" }],
])("reads the brackets of %s", (typed, meant) => {
  expect(readCaseText(typed)).toMatchObject(meant);
});

test("any text that has words keeps a title, and an edition that fits its field", () => {
  const piece = fc.oneof(
    fc.string({ unit: "grapheme", maxLength: 6 }),
    fc.constantFrom("(", ")", "[", "]", "the", "DVD", "1999", "Special Edition", "uncut", "-"),
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 40 }), (pieces) => {
      const text = readCaseText(pieces.join(" "));
      expect(text.title === "" && text.words.length > 0).toBe(false);
      expect(copyNamed(text).edition?.length ?? 0).toBeLessThanOrEqual(MAX_LENGTH.edition);
    }),
    { seed: 1, numRuns: 500 },
  );
});
