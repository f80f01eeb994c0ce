import { expect, test, vi } from "vitest";

import { ok } from "@shelf/test/client";
import { DAY } from "@shelf/test/clock";
import { startShelf } from "@shelf/test/shelf";

import { addItem, film, series, SOON, startWithTmdb } from "./catalogue-support";

const ask = (api, section) => api.GET("/discover/{section}", { params: { path: { section } } });
const titlesIn = ({ rails }) => rails.flatMap((rail) => rail.films.map((film) => film.title));

async function addFilms(api, ...tmdbIds) {
  for (const tmdbId of tmdbIds) await addItem(api, { tmdbId });
}

test("with TMDB, each section is cached and fails alone", async () => {
  await using fixture = await startWithTmdb();
  const { api, tmdb, shelf } = fixture;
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
  await vi.waitFor(() => expect(fixture.callsTo("/trending")).toHaveLength(1), SOON);
});

test("suggestions follow the latest films owned, and leave out what is owned", async () => {
  await using fixture = await startWithTmdb();
  expect((await ok(ask(fixture.api, "because-you-own"))).rails).toEqual([]);
  await addFilms(fixture.api, 1091, 862, 348, 348);
  const answer = await ok(ask(fixture.api, "because-you-own"));
  expect(answer.rails.slice(0, 2).map((rail) => rail.ownedTitle)).toEqual(["Alien", "Toy Story"]);
  const titles = titlesIn(answer);
  expect(titles).toContain("Scanners");
  expect(titles).not.toContain("The Thing");
  expect(new Set(titles).size).toBe(titles.length);
});

test("a film in a set counts as owned, for as long as the set holds it", async () => {
  await using shelf = await startShelf();
  const { api } = await shelf.signUp();
  const suggestions = () => ok(ask(api, "because-you-own"));
  const { id } = await addItem(api, {
    title: "Box",
    contents: [series(1438), film(348), film(1091)],
  });
  const params = { path: { id } };
  expect((await suggestions()).rails).toMatchObject([{ ownedTitle: "Alien" }]);
  expect(titlesIn(await suggestions())).not.toContain("The Thing");

  await ok(api.PATCH("/items/{id}", { params, body: { contents: [film(348)] } }));
  expect(titlesIn(await suggestions())).toContain("The Thing");
});

test("with no token, every section comes from the starter catalogue and says so", async () => {
  await using shelf = await startShelf();
  const { api } = await shelf.signUp();
  await addFilms(api, 348);
  for (const section of ["because-you-own", "trending", "new-releases"]) {
    const answer = await ok(ask(api, section));
    expect(answer.catalogue).toBe("starter");
    expect(titlesIn(answer)).toHaveLength(20);
  }
});
