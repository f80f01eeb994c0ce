import { afterAll, beforeAll, expect, test } from "vitest";

import { ok } from "@shelf/test/client";

import { startWithTmdb } from "./catalogue-support";
import { describeHit, FILMS } from "./search-kinds";

let fixture;
beforeAll(async () => void (fixture = await startWithTmdb(FILMS)));
afterAll(() => fixture.stop());

const idOf = (title) => FILMS.find((film) => film.title === title).id;

async function match(row) {
  const [{ verdict, candidates }] = await fixture.shelf.deps.catalogue.match([row]);
  return [verdict, ...candidates.map(describeHit)];
}

test.each([
  [{ title: "The Nest 2019" }, "sure", "The Nest (2019)"],
  [{ title: "Jaws", year: 1976 }, "sure", "Jaws (1975)"],
  [{ title: "Der Pate", year: 1972 }, "sure", "The Godfather (1972)"],
  [{ title: "Dødens gab", originalTitle: "Jaws" }, "sure", "Jaws (1975)"],
  [{ title: "Jaws: Dødens gab", year: 1975 }, "sure", "Jaws (1975)"],
  [{ title: "Jaws: The Revenge" }, "unsure", "Jaws (1975)"],
  [{ title: "Jaws of Satan", year: 1981 }, "unmatched"],
  [{ title: "Into the Jaws: Diving with Whale Sharks in Belize" }, "unmatched"],
  [{ title: "", year: 1975 }, "unmatched"],
  [{ title: "Suspiria", director: "Guadagnino, Luca" }, "sure", "Suspiria (2018)"],
  [{ title: "Friends" }, "unsure", "Friends, Seasons 1–10"],
  [{ title: "Hannibal (series 1)" }, "sure", "Hannibal, Season 1"],
  [{ title: "Hannibal Season 2", kind: "film" }, "sure", "Hannibal, Season 2"],
  [{ title: "Rocky 1-5", year: 1976, director: "Alan Smithee" }, "sure"],
  [{ title: "Hannibal", kind: "film" }, "sure", "Hannibal (2001)"],
  [{ title: "Hannibal", kind: "series" }, "unsure", "Hannibal, Seasons 1–3"],
  [{ title: "The Wire: The Complete Series", year: 2015 }, "sure", "The Wire, Seasons 1–5"],
  [{ title: "Back to the Future box set" }, "unsure", "set of 1985 1989 1990", "set of 1985 1989"],
  [{ title: "Back to the Future Trilogy" }, "sure", "set of 1985 1989 1990"],
  [{ title: "Jaws / Barry Lyndon" }, "sure", "set of 1975 1975"],
  [{ title: "Rocky (2 discs)" }, "sure", "Rocky (1976)"],
  [{ title: "Rocky [2 DVDs]" }, "sure", "Rocky (1976)"],
  [{ title: "Rocky Region 2" }, "sure", "Rocky (1976)"],
  [{ title: "Rocky 2 DVD" }, "sure", "Rocky II (1979)"],
  [{ title: "Rocky and Rocky II" }, "unsure"],
  [{ title: "Jaws / qqqq" }, "unsure", "Jaws (1975)"],
])("the title of %j is %s", async (row, ...expected) => {
  expect((await match(row)).slice(0, expected.length)).toEqual(expected);
});

test.each([
  [{ title: "", imdbId: "tt0068646" }, "sure", "The Godfather (1972)"],
  [{ title: "Der Pate", imdbId: "tt0068646" }, "sure", "The Godfather (1972)"],
  [
    { title: "Ondskabens hotel", year: 1980, tmdbId: idOf("The Shining") },
    "sure",
    "The Shining (1980)",
  ],
  [{ title: "Breaking Bad: Season 2", imdbId: "tt0903747" }, "sure", "Breaking Bad, Season 2"],
  [{ title: "Jaws", tmdbId: 8_888_888 }, "sure", "Jaws (1975)"],
  [
    { title: "Jaws", year: 1975, tmdbId: idOf("Barry Lyndon") },
    "unsure",
    "Barry Lyndon (1975)",
    "Jaws (1975)",
  ],
  [
    { title: "Suspiria", year: 2018, tmdbId: idOf("Suspiria") },
    "unsure",
    "Suspiria (1977)",
    "Suspiria (2018)",
  ],
  [
    { title: "Alien Quadrilogy", tmdbId: idOf("Alien") },
    "unsure",
    "Alien (1979)",
    "set of 1979 1986 1992 1997",
  ],
])("the id of %j is %s", async (row, ...expected) => {
  expect((await match(row)).slice(0, expected.length)).toEqual(expected);
});

test("a caller that takes only films is never sure of one for a series or a set", async () => {
  const lines = ["Friends", "Hannibal (series 1)", "Back to the Future Trilogy"];
  const { matches } = await ok(fixture.api.POST("/movies/match", { body: { lines } }));
  expect(matches.map(({ verdict, candidates }) => [verdict, candidates[0].year])).toEqual([
    ["unsure", 1971],
    ["unsure", 2001],
    ["unsure", 1985],
  ]);
});
