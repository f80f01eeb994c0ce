import { expect, test } from "vitest";

import { filmReply, nowPlayingReply, pageReply } from "../src/replies";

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
  expect(pageReply.parse(page(row))).toMatchObject({
    lastPage: 500,
    films: [
      { tmdbId: 1, title: "Reel \ufffd", year: null, posterPath: null, genreIds: [], votes: 0 },
    ],
  });
});

test("a broken or adult row is dropped, but a page of broken rows is no answer", () => {
  const rows = [{ id: 1, title: "Reel" }, { id: "2" }, null, { id: 3, title: "Blue", adult: true }];
  expect(pageReply.parse(page(...rows)).films.map((film) => film.tmdbId)).toEqual([1]);
  expect(pageReply.safeParse(page({ name: "A series" })).success).toBe(false);
  expect(pageReply.parse(page()).films).toEqual([]);
});

test("details give genres, directors and a runtime, of which zero is unknown", () => {
  const crew = [
    { job: "Editor", name: "Ed" },
    { job: "Director", name: "Ann" },
    { job: "Director", name: "Bo" },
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
    director: "Ann, Bo",
    runtime: null,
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
