import { expect, test, vi } from "vitest";

import { ok } from "@shelf/test/client";
import { DAY } from "@shelf/test/clock";
import { startShelf } from "@shelf/test/shelf";

import { SOON, startWithTmdb } from "./catalogue-support";

const ask = (api, section) => api.GET("/discover/{section}", { params: { path: { section } } });
const titlesIn = ({ rails }) => rails.flatMap((rail) => rail.films.map((film) => film.title));

async function shelve(api, ...tmdbIds) {
  for (const tmdbId of tmdbIds) await ok(api.POST("/items", { body: { tmdbId, format: "DVD" } }));
}

test("with TMDB, each section is cached and fails alone", async () => {
  await using world = await startWithTmdb();
  const { api, tmdb, shelf } = world;
  Object.assign(tmdb, { fault: "refuse", only: "/trending" });
  expect((await ask(api, "trending")).error.code).toBe("MOVIES_UNAVAILABLE");
  const newReleases = titlesIn(await ok(ask(api, "new-releases")));
  expect(newReleases).toContain("Sinners");
  expect(newReleases).not.toContain("The Terminator");

  tmdb.fault = "none";
  const trending = await ok(ask(api, "trending"));
  Object.assign(tmdb, { fault: "hang", only: "", calls: [] });
  expect(await ok(ask(api, "trending"))).toEqual(trending);
  expect(tmdb.calls).toEqual([]);

  shelf.clock.advance(DAY);
  expect(await ok(ask(api, "trending"))).toEqual(trending);
  await vi.waitFor(() => expect(world.callsTo("/trending")).toHaveLength(1), SOON);
});

test("suggestions follow the latest films owned, and leave out what is owned", async () => {
  await using world = await startWithTmdb();
  expect((await ok(ask(world.api, "because-you-own"))).rails).toEqual([]);
  await shelve(world.api, 1091, 862, 348, 348);
  const answer = await ok(ask(world.api, "because-you-own"));
  expect(answer.rails.slice(0, 2).map((rail) => rail.ownedTitle)).toEqual(["Alien", "Toy Story"]);
  const titles = titlesIn(answer);
  expect(titles).toContain("Scanners");
  expect(titles).not.toContain("The Thing");
  expect(new Set(titles).size).toBe(titles.length);
});

test("with no token, every section comes from the starter catalogue and says so", async () => {
  await using shelf = await startShelf();
  const { api } = await shelf.signUp();
  await shelve(api, 348);
  for (const section of ["because-you-own", "trending", "new-releases"]) {
    const answer = await ok(ask(api, section));
    expect(answer.catalogue).toBe("starter");
    expect(titlesIn(answer)).toHaveLength(20);
  }
});
