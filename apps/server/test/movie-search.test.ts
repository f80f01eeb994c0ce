import { afterAll, beforeAll, describe, expect, test } from "vitest";

import { ok } from "@shelf/test/client";
import { RARE_FILMS } from "@shelf/test/fake-tmdb/films";
import { startShelf } from "@shelf/test/shelf";

import { searcher, startWithTmdb } from "./catalogue-support";

let fixture;
beforeAll(async () => void (fixture = await startWithTmdb()));
afterAll(() => fixture.stop());

const named = (film) => `${film?.title} (${film?.year})`;

const WELL_KNOWN = [
  ["alein", "Alien (1979)"],
  ["matirx", "The Matrix (1999)"],
  ["blade run", "Blade Runner (1982)"],
  ["amelie", "Amélie (2001)"],
  ["walle", "WALL·E (2008)"],
  ["spiderman", "Spider-Man (2002)"],
  ["fast and furious", "Fast & Furious (2009)"],
  ["Matrix, The", "The Matrix (1999)"],
  ["rocky 2", "Rocky II (1979)"],
  ["dune 1984", "Dune (1984)"],
  ["Annie (1982)", "Annie (1982)"],
  ["300 2006", "300 (2007)"],
  ["Psycho 2012", "Psycho (1960)"],
  ["1917", "1917 (2019)"],
  ["Blade Runner 2049", "Blade Runner 2049 (2017)"],
  ["Wonder Woman 1984", "Wonder Woman 1984 (2020)"],
  ["The Final Cut", "The Final Cut (2004)"],
  ["V/H/S", "V/H/S (2012)"],
  ["M", "M (1931)"],
  ["Scanners [Criterion Collection] [2 Discs] [Blu-ray/DVD] [1981]", "Scanners (1981)"],
  ["alien 4k steelbook", "Alien (1979)"],
  ["https://www.themoviedb.org/movie/348-alien", "Alien (1979)"],
  ["starwars", "Star Wars (1977)"],
  ["good fellas", "GoodFellas (1990)"],
  ["oceans 11", "Ocean's Eleven (2001)"],
  ["seven", "Se7en (1995)"],
  ["intersetl", "Interstellar (2014)"],
  ["Jurassic Park: The Lost World", "The Lost World: Jurassic Park (1997)"],
  ["fury road", "Mad Max: Fury Road (2015)"],
  ["John Carpenter's The Thing", "The Thing (1982)"],
  ["Blade Runner The Final Cut", "Blade Runner (1982)"],
  ["dune vhs", "Dune (1984)"],
  ["BTTF 2", "Back to the Future Part II (1989)"],
  ["mib", "Men in Black (1997)"],
  ["three hundred", "300 (2007)"],
  ["Rocky 1", "Rocky (1976)"],
];

describe("with TMDB", () => {
  test.each([
    ...WELL_KNOWN,
    ["기생충", "Parasite (2019)"],
    ["千と千尋", "Spirited Away (2001)"],
    ["сталкер", "Stalker (1979)"],
  ])("%s finds %s, from the index and merged", async (query, film) => {
    expect(named((await fixture.search(query, { source: "index" })).results[0])).toBe(film);
    expect(named((await fixture.search(query)).results[0])).toBe(film);
  });

  test.each([
    ["tt0078748", "Alien (1979)"],
    ["https://www.imdb.com/title/tt0078748/?ref_=fn", "Alien (1979)"],
    ["harry potter 3", "Harry Potter and the Prisoner of Azkaban (2004)"],
    ["Der Pate", "The Godfather (1972)"],
    ["A Lihgthouse Keepers Almanac [DVD]", "The Lighthouse Keeper's Almanac (1974)"],
    ["Marmalaed Project", "Untitled Marmalade Project (null)"],
    ["Regatta of 1987", "Regatta of 1987 (2003)"],
    ["Tin Orchard Ida Quill Otto Brandt Comedy", "Tin Orchard (1981)"],
    ["Ida Quill's Paper Harbour - Restored Print", "Paper Harbour (1982)"],
    ["Moth Light", "Mothlight (1983)"],
    ["TheGlassPiper", "The Glass Piper (1984)"],
    ["Newt versus Heron", "Newt vs. Heron (1985)"],
    ["44 Bridges starring Ida Quill", "Forty-Four Bridges (1986)"],
  ])("%s finds %s, which takes a call to TMDB", async (query, film) => {
    expect(named((await fixture.search(query)).results[0])).toBe(film);
  });

  test("the answer carries the format and edition typed, and an original title that differs", async () => {
    expect(await fixture.search("alien 4k steelbook")).toMatchObject({
      format: "UHD4K",
      edition: "Steelbook",
      catalogue: "tmdb",
    });
    expect(await fixture.search("The Final Cut")).toMatchObject({ format: null, edition: null });
    expect((await fixture.search("parasite")).results[0].originalTitle).toBe("기생충");
    expect((await fixture.search("alien")).results[0].originalTitle).toBeNull();
  });

  test.each(["%", "'", "🎬", " ", "\\", "qqqq xxxx", "tt9999999"])(
    "%j gives an empty list",
    async (query) => {
      expect(await fixture.search(query)).toMatchObject({
        results: [],
        degraded: false,
        nextCursor: null,
      });
    },
  );

  test("5,000 characters get a refusal that names the limit", async () => {
    const { error } = await fixture.api.GET("/movies/search", {
      params: { query: { query: "a".repeat(5000) } },
    });
    expect(error).toMatchObject({
      code: "INVALID_INPUT",
      message: expect.stringContaining("at most 300"),
    });
  });

  test("adult films are left out, and a film with no date has no year", async () => {
    const { results } = await fixture.search("marmalade");
    expect(results).toMatchObject([
      { tmdbId: RARE_FILMS.undated.id, year: null, posterPath: null },
    ]);
    expect(await fixture.shelf.deps.catalogue.work("film", RARE_FILMS.adult.id)).toBeNull();
  });

  test("paging reaches every film once", async () => {
    const ids = [];
    for (let cursor; cursor !== null;) {
      const page = await fixture.search("zeppelin diary", { cursor });
      ids.push(...page.results.map((film) => film.tmdbId));
      cursor = page.nextCursor;
    }
    expect(ids.filter((id) => id >= 9_001_000)).toHaveLength(45);
    expect(new Set(ids).size).toBe(ids.length);
  });

  test("the index answers without TMDB, and in full once the search has been made", async () => {
    const calls = fixture.tmdb.calls.length;
    expect(await fixture.search("goonies", { source: "index" })).toMatchObject({ partial: true });
    expect(fixture.tmdb.calls).toHaveLength(calls);
    await fixture.search("goonies");
    expect(await fixture.search("Goonies ", { source: "index" })).toMatchObject({ partial: false });
  });

  test("details hold the director, runtime, backdrop and overview, and are fetched once", async () => {
    const open = (tmdbId) => fixture.api.GET("/movies/{tmdbId}", { params: { path: { tmdbId } } });
    await open(348);
    expect(await ok(open(348))).toMatchObject({
      director: "Ridley Scott",
      runtime: 117,
      genreIds: [27, 878],
      backdropPath: "/backdrop348.jpg",
      overview: expect.stringContaining("Alien"),
    });
    expect(fixture.callsTo("/movie/348?")).toHaveLength(1);
    expect((await open(8_888_888)).error.code).toBe("MOVIE_NOT_FOUND");
  });

  test("a pasted list gets a verdict for each line, and exact lines cost no call", async () => {
    const lines = [
      "Casablanca [Blu-ray]",
      "Forest Gump",
      "Dune",
      "Dune 2021",
      "Jaws 1999",
      "harry potter",
      "qqqq",
      "",
      "tt0078748",
    ];
    const { matches } = await ok(fixture.api.POST("/movies/match", { body: { lines } }));
    expect(matches.map((match) => match.verdict)).toEqual([
      "sure",
      "sure",
      "unsure",
      "sure",
      "unsure",
      "unsure",
      "unmatched",
      "unmatched",
      "sure",
    ]);
    expect(matches[0]).toMatchObject({ format: "BLURAY", degraded: false });
    expect(matches[2].candidates.slice(0, 2).map(named)).toEqual(["Dune (2021)", "Dune (1984)"]);
    expect(fixture.callsTo("Casablanca")).toEqual([]);
  });
});

describe("with no token", () => {
  let shelf, api;
  beforeAll(async () => {
    shelf = await startShelf();
    ({ api } = await shelf.signUp());
  });
  afterAll(() => shelf.stop());

  test.each(WELL_KNOWN)("%s finds %s", async (query, film) => {
    expect(named((await searcher(api)(query)).results[0])).toBe(film);
  });

  test("the starter catalogue is whole from the first reply, and says what it is", async () => {
    const { catalogue } = await ok(api.GET("/health"));
    expect(catalogue).toMatchObject({ warming: false, source: "starter" });
    expect(catalogue.films).toBeGreaterThan(300);
    expect(await searcher(api)("alien", { source: "index" })).toMatchObject({
      partial: false,
      degraded: false,
      catalogue: "starter",
    });
    expect(await shelf.deps.catalogue.work("film", 348)).toMatchObject({
      title: "Alien",
      year: 1979,
    });
    expect(await shelf.deps.catalogue.work("film", 8_888_888)).toBeNull();
  });
});
