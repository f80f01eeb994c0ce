import fc from "fast-check";
import { expect, test } from "vitest";

import { copyNamed, readCaseText } from "../src/case-text";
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

test("words of the film's own title name no edition", () => {
  const text = readCaseText("Urban Legends: Final Cut DVD");
  expect(copyNamed(text, "Urban Legends: Final Cut")).toEqual({ format: "DVD", edition: null });
  expect(copyNamed(text, "Urban Legend").edition).toBe("Final Cut");
});

test.each([
  ["TT0078748", { imdbId: "tt0078748", tmdbId: null }],
  ["https://m.imdb.com/de/title/tt0078748/?ref_=fn_al_tt_1", { imdbId: "tt0078748" }],
  ["https://www.themoviedb.org/movie/348-alien?language=de", { imdbId: null, tmdbId: 348 }],
  ["https://www.themoviedb.org/tv/348", { tmdbId: null }],
  ["themoviedb.org/movie/99999999999", { tmdbId: null }],
])("finds the id in %s", (typed, ids) => {
  expect(readCaseText(typed)).toMatchObject(ids);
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
