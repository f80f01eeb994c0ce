import { expect, test } from "vitest";

import {
  contentsKey,
  contentsLabel,
  handPackage,
  packageDetails,
  packageOf,
  seasonsLabel,
  soleFilmId,
  withContents,
  workKey,
} from "../src/contents";
import { MAX_LENGTH, MAX_WORKS } from "../src/limits";
import { ALIEN, ALIEN_SET, ALIENS, theWire } from "./items";

test.each([
  [[], ""],
  [[0], "Specials"],
  [[2], "Season 2"],
  [[0, 1, 2], "Seasons 1–2"],
  [[1, 2, 3, 5, 9, 10], "Seasons 1–3, 5, 9–10"],
])("seasons %j are labelled %j", (seasons, label) => {
  expect(seasonsLabel(seasons)).toBe(label);
});

test.each([
  ["", null, []],
  ["", 348, [ALIEN]],
  ["2 films", null, [ALIEN, ALIENS]],
  ["Season 2", null, [theWire(2)]],
  ["TV series", null, [theWire()]],
  ["1 film, 1 series", null, [theWire(1), ALIEN]],
])("contents labelled %j have the film id %j", (label, id, contents) => {
  expect(contentsLabel(contents)).toBe(label);
  expect(soleFilmId(contents)).toBe(id);
});

test("a work is known by its kind and id, or with no id by its title and year", () => {
  expect(workKey({ ...ALIEN, title: "Alien, le huitième passager" })).toBe(workKey(ALIEN));
  expect(workKey({ ...ALIEN, kind: "series" })).not.toBe(workKey(ALIEN));

  const typed = { ...ALIEN, tmdbId: null, title: "Spider-Man" };
  expect(workKey({ ...typed, title: "spiderman" })).toBe(workKey(typed));
  expect(workKey({ ...typed, year: 2002 })).not.toBe(workKey(typed));
  expect(workKey({ ...typed, title: "?" })).not.toBe(workKey({ ...typed, title: "$" }));
});

test("contents are the same in any order, but not with other seasons", () => {
  expect(contentsKey([ALIEN, ALIENS])).toBe(contentsKey([ALIENS, ALIEN]));
  expect(contentsKey([theWire(1, 2)])).not.toBe(contentsKey([theWire(12)]));
});

test("a package takes its title, year, first poster and genres from its works", () => {
  expect(packageOf([theWire(2), { ...ALIEN, posterPath: "/a.jpg" }, ALIENS])).toMatchObject({
    title: "The Wire: Season 2 / Alien / Aliens",
    year: 2002,
    posterPath: "/a.jpg",
    genreIds: [80, 10768, 27, 878, 28],
  });
  const largest = packageOf(Array.from({ length: MAX_WORKS }, () => ALIEN));
  expect(largest.title).toHaveLength(MAX_LENGTH.title);
});

test("a package's details do not repeat its title", () => {
  expect(packageDetails(ALIEN_SET)).toEqual(["1979", "2 films"]);
  expect(packageDetails(packageOf([theWire(2)]))).toEqual(["2002"]);
  expect(packageDetails({ title: "The Wire", contents: [theWire(2)] })).toEqual(["Season 2"]);
  expect(packageDetails(handPackage("Live", null))).toEqual([]);
});

test.each([
  ["a title made from the works follows them", packageOf([ALIEN]), "Alien / Aliens", 1979],
  ["a blank title is filled in", handPackage("", null), "Alien / Aliens", 1979],
  ["the owner's own title and year stay", handPackage("Ripley Box", 2003), "Ripley Box", 2003],
])("when contents change, %s", (_, pkg, title, year) => {
  const contents = [ALIEN, ALIENS];
  expect(withContents(pkg, contents)).toMatchObject({ title, year, contents });
});

test("a package that loses all its works keeps its title", () => {
  expect(withContents(packageOf([ALIEN]), [])).toEqual(handPackage("Alien", 1979));
});
