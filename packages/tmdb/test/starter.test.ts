import { expect, test } from "vitest";

import { workKey } from "@shelf/rules/contents";
import { genreNames } from "@shelf/rules/genres";

import { films, franchises, series } from "../src/starter-data/read";
import titles from "../src/starter-data/titles.json";

const works = [...films, ...series];
const repeated = (values) => values.filter((value, at) => values.indexOf(value) < at);

test("no work is listed twice, and no film is in two franchises", () => {
  expect(repeated(works.map(workKey))).toEqual([]);
  expect(repeated(franchises.flatMap(({ parts }) => parts.map((part) => part.tmdbId)))).toEqual([]);
});

test("the films, and the parts of each franchise, go oldest first", () => {
  for (const list of [films, ...franchises.map(({ parts }) => parts)]) {
    expect(list.filter((film, at) => film.year < list[at - 1]?.year)).toEqual([]);
  }
});

test("every genre is one of TMDB's, and every person has one spelling", () => {
  expect(
    works.filter(({ genreIds }) => genreIds.some((id) => genreNames([id]).length === 0)),
  ).toEqual([]);
  const idsByName = new Map(
    works.flatMap(({ directors }) => directors.map(({ id, name }) => [name, id])),
  );
  expect(repeated([...idsByName.values()])).toEqual([]);
});

test("it holds at least 1,000 films and 50 series, and titles only for its own films", () => {
  expect(films.length).toBeGreaterThanOrEqual(1000);
  expect(series.length).toBeGreaterThanOrEqual(50);
  expect(films.filter((film) => film.otherTitles.length > 0)).toHaveLength(
    Object.keys(titles).length,
  );
});
