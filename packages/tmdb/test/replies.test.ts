import { expect, test } from "vitest";

import { airedSeasons } from "@shelf/rules/facts";

import { franchiseReply, nowPlayingReply, pageReplies, personReply } from "../src/replies";
import { filmReply, seriesReply } from "../src/work-replies";

const page = (...results) => ({ page: 1, results, total_pages: 900, total_results: 18_000 });

test("odd fields count as unknown, and unknown ones are ignored", () => {
  const row = {
    id: 1,
    title: "Reel\0 \ud83c",
    release_date: "",
    poster_path: "/../secret",
    genre_ids: null,
    softcore: false,
  };
  expect(pageReplies.film.parse(page(row))).toMatchObject({
    lastPage: 500,
    rows: [
      { tmdbId: 1, title: "Reel \ufffd", year: null, posterPath: null, genreIds: [], votes: 0 },
    ],
  });
});

test("a broken or adult row is dropped, but a page of broken rows is no answer", () => {
  const rows = [{ id: 1, title: "Reel" }, { id: "2" }, null, { id: 3, title: "Blue", adult: true }];
  expect(pageReplies.film.parse(page(...rows)).rows.map((film) => film.tmdbId)).toEqual([1]);
  expect(pageReplies.film.safeParse(page({ name: "A series" })).success).toBe(false);
  expect(pageReplies.film.parse(page()).rows).toEqual([]);
});

test("details give genres, directors and a runtime, of which zero is unknown", () => {
  const crew = [
    { id: 1, job: "Editor", name: "Ed" },
    { id: 2, job: "Director", name: "Ann" },
    { id: 2, job: "Director", name: "Ann" },
    { id: 3, job: "Director", name: "Bo" },
  ];
  const reply = {
    id: 1,
    title: "Reel",
    genres: [{ id: 80, name: "Crime" }],
    runtime: 0,
    credits: { crew },
  };
  expect(filmReply.parse(reply)).toMatchObject({
    genreIds: [80],
    directors: [
      { id: "2", name: "Ann" },
      { id: "3", name: "Bo" },
    ],
    runtime: null,
  });
});

test("other titles keep their language and country, and an empty one is dropped", () => {
  const film = filmReply.parse({
    id: 1,
    title: "Reel",
    original_title: "Rolle",
    original_language: "de",
    translations: {
      translations: [
        { iso_639_1: "fr", iso_3166_1: "CA", data: { title: "Bobine" } },
        { iso_639_1: "de", iso_3166_1: "DE", data: { title: "" } },
      ],
    },
    alternative_titles: { titles: [{ iso_3166_1: "GB", title: "Spool" }] },
  });
  expect(film.otherTitles).toEqual([
    { type: "original", title: "Rolle", language: "de", country: null },
    { type: "translated", title: "Bobine", language: "fr", country: "CA" },
    { type: "alternative", title: "Spool", language: null, country: "GB" },
  ]);
});

test("a series has its own field names, and takes its usual runtime from its episodes", () => {
  const series = seriesReply.parse({
    id: 1,
    name: "Reels",
    first_air_date: "1994-09-22",
    episode_run_time: [],
    "season/1": { episodes: [48, 22, null, 23].map((runtime) => ({ runtime })) },
    translations: { translations: [{ iso_639_1: "fr", data: { name: "Bobines" } }] },
    alternative_titles: { results: [{ title: "Spools" }] },
  });
  expect(series).toMatchObject({ kind: "series", title: "Reels", year: 1994, runtime: 23 });
  expect(series.otherTitles.map(({ title }) => title)).toEqual(["Reels", "Bobines", "Spools"]);
});

test("a season has aired if its date has come, or it has no date but has episodes", () => {
  const seasons = [
    ["2020-01-01", 8],
    [null, 52],
    ["2027-01-02", 8],
    [null, 1],
    [null, 0],
  ].map(([air_date, episode_count], at) => ({ season_number: at + 1, air_date, episode_count }));
  const series = seriesReply.parse({ id: 1, name: "Reels", seasons });
  expect(airedSeasons(series.seasons, "2027-01-01")).toEqual([
    { number: 1, year: 2020, episodes: 8 },
    { number: 2, year: null, episodes: 52 },
  ]);
});

test("a franchise's parts are put in order of release, the undated last", () => {
  const parts = ["", "1989-11-22", "1985-07-03"].map((release_date, at) => ({
    id: at + 1,
    title: "Reel",
    release_date,
  }));
  expect(franchiseReply.parse({ id: 9, name: "Reel Collection", parts })).toMatchObject({
    id: "9",
    name: "Reel",
    parts: [{ tmdbId: 3 }, { tmdbId: 2 }, { tmdbId: 1 }],
  });
});

test("new releases leave out revivals and films with no date", () => {
  const results = ["2026-05-01", "2026-02-20", "2022-05-21", ""].map((release_date, at) => ({
    id: at + 1,
    title: "Reel",
    release_date,
  }));
  const films = nowPlayingReply.parse({ results, dates: { minimum: "2026-04-15" } });
  expect(films.map((film) => film.tmdbId)).toEqual([1, 2]);
});

test("a mixed list tells a series from a person, though both have only an id and a name", () => {
  const reel = { id: 1, title: "Reel", media_type: "movie" };
  const { rows } = pageReplies.any.parse(
    page(
      reel,
      { id: 1, name: "Reels", first_air_date: "1999-01-10", media_type: "tv" },
      { id: 1, name: "Ida Reel", known_for: [reel], media_type: "person" },
      { id: 2, name: "Rex Reel", adult: true, media_type: "person" },
    ),
  );
  expect(rows).toMatchObject([
    { kind: "film", title: "Reel" },
    { kind: "series", title: "Reels", year: 1999 },
    { kind: "person", id: "1", knownFor: [{ title: "Reel" }] },
  ]);
});

test("a person's films come once each, without appearances as themselves or other jobs", () => {
  const credit = (id, more) => ({ id, title: `Reel ${id}`, ...more });
  const movie_credits = {
    cast: [
      credit(1, { character: "Twin" }),
      credit(1, { character: "Other twin" }),
      credit(2, { character: "Self (archive footage)" }),
    ],
    crew: [credit(3, { job: "Director" }), credit(4, { job: "Producer" })],
  };
  expect(personReply.parse({ id: 7, name: "Ida Reel", movie_credits })).toMatchObject({
    actedIn: [{ tmdbId: 1 }],
    directed: [{ tmdbId: 3 }],
  });
});
