import { afterAll, afterEach, beforeAll, expect, test, vi } from "vitest";

import { ok } from "@shelf/test/client";
import { RARE_FILMS } from "@shelf/test/fake-tmdb/films";

import { SOON, startWithTmdb } from "./catalogue-support";

let fixture;
beforeAll(async () => void (fixture = await startWithTmdb()));
afterEach(() => void Object.assign(fixture.tmdb, { fault: "none", delayMs: 0 }));
afterAll(() => fixture.stop());

const add = (tmdbId) => fixture.api.POST("/items", { body: { tmdbId, format: "DVD" } });

test.each([
  ["hang", "jaws", 578],
  ["refuse", "heat", 949],
  ["nonsense", "fargo", 275],
  ["wrong-token", "vertigo", 426],
  ["rate-limit", "brazil", 68],
])("when TMDB answers %s, cached films are found and added", async (fault, query, tmdbId) => {
  fixture.tmdb.fault = fault;
  const found = await fixture.search(query);
  expect(found.degraded).toBe(true);
  expect(found.results[0].tmdbId).toBe(tmdbId);
  expect(await ok(add(tmdbId))).toMatchObject({ tmdbId, posterPath: `/poster${tmdbId}.jpg` });

  fixture.tmdb.fault = "none";
  await vi.waitFor(
    async () => expect((await fixture.search(`${query} 1`)).degraded).toBe(false),
    SOON,
  );
});

test("an outage never reads as no such film, and is not remembered", async () => {
  fixture.tmdb.fault = "refuse";
  expect(await fixture.search("keepers almanac")).toMatchObject({ results: [], degraded: true });
  expect(await fixture.search("tt0078748")).toMatchObject({ results: [], degraded: true });
  expect((await add(RARE_FILMS.lighthouse.id)).error.code).toBe("MOVIES_UNAVAILABLE");
  const { matches } = await ok(
    fixture.api.POST("/movies/match", { body: { lines: ["Casino", "Regatta"] } }),
  );
  expect(matches).toMatchObject([{ verdict: "sure", degraded: false }, { degraded: true }]);
  const details = fixture.api.GET("/movies/{tmdbId}", { params: { path: { tmdbId: 603 } } });
  expect(await ok(details)).toMatchObject({ title: "The Matrix", director: null });

  fixture.tmdb.fault = "none";
  expect((await fixture.search("keepers almanac")).results[0].tmdbId).toBe(
    RARE_FILMS.lighthouse.id,
  );
});

test("a wrong token is named once in the log, and never quoted", async () => {
  fixture.tmdb.fault = "wrong-token";
  await Promise.all(["akira", "tron", "coco"].map((query) => fixture.search(query)));
  expect(fixture.shelf.logLines.filter((line) => line.includes("TMDB_TOKEN"))).toHaveLength(1);
  expect(fixture.shelf.logLines.join()).not.toContain(fixture.tmdb.env.TMDB_TOKEN);
});

test("identical searches share one call", async () => {
  fixture.tmdb.delayMs = 100;
  await Promise.all(Array.from({ length: 32 }, () => fixture.search("gremlins")));
  expect(fixture.callsTo("query=gremlins")).toHaveLength(1);
});

test("an id that TMDB has dropped still opens, edits and deletes", async () => {
  const { id } = await ok(add(1091));
  fixture.tmdb.films = fixture.tmdb.films.filter((film) => film.id !== 1091);
  const details = fixture.api.GET("/movies/{tmdbId}", { params: { path: { tmdbId: 1091 } } });
  expect((await ok(details)).title).toBe("The Thing");
  const params = { path: { id } };
  expect(
    (await ok(fixture.api.PATCH("/items/{id}", { params, body: { notes: "Mine" } }))).notes,
  ).toBe("Mine");
  expect((await fixture.api.DELETE("/items/{id}", { params })).response.ok).toBe(true);
});
