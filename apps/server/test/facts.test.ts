import { afterAll, afterEach, beforeAll, describe, expect, test, vi } from "vitest";

import { ok } from "@shelf/test/client";
import { startShelf } from "@shelf/test/shelf";
import { listenAs } from "@shelf/test/socket";

import { addItem, factsOf, film, readItem, series, SOON, startWithTmdb } from "./catalogue-support";

const ALIEN_FILMS = [348, 679, 8077, 8078];

describe("with TMDB", () => {
  let fixture;
  beforeAll(async () => void (fixture = await startWithTmdb()));
  afterEach(() => void Object.assign(fixture.tmdb, { fault: "none", only: "" }));
  afterAll(() => fixture.stop());

  const factsOnceFetched = (works, franchises = 0) =>
    vi.waitFor(async () => {
      const facts = await factsOf(fixture.api, works);
      expect([facts.works.length, facts.franchises.length]).toEqual([works.length, franchises]);
      return facts;
    }, SOON);

  test("a set's facts take one call for each film, and one for their franchise", async () => {
    const works = ALIEN_FILMS.map(film);
    await addItem(fixture.api, { title: "Alien Anthology", contents: works });
    const facts = await factsOnceFetched(works, 1);

    expect(facts.works.find((work) => work.tmdbId === 348)).toMatchObject({
      directors: [{ name: "Ridley Scott" }],
      cast: [{ name: "Sigourney Weaver" }],
      runtime: 117,
      franchiseId: "8091",
    });
    expect(facts.franchises).toMatchObject([
      { id: "8091", name: "Alien", parts: ALIEN_FILMS.map((tmdbId) => ({ tmdbId })) },
    ]);

    await addItem(fixture.api, { contents: works });
    await fixture.shelf.deps.catalogue.refreshFacts();
    expect([fixture.callsTo("/3/movie/").length, fixture.callsTo("/collection/").length]).toEqual([
      4, 1,
    ]);
  });

  test("a series has its aired seasons, and is kept apart from the film with its id", async () => {
    const works = [film(1398), series(1398), series(9_100_001)];
    const { contents } = await addItem(fixture.api, { contents: works });
    expect(contents).toMatchObject([
      { title: "Stalker" },
      { title: "The Sopranos", year: 1999, seasons: [1, 2, 3, 4, 5, 6] },
      { title: "Harbour Watch", seasons: [1, 2] },
    ]);

    const facts = Object.groupBy((await factsOnceFetched(works)).works, (work) => work.title);
    expect(facts).toMatchObject({
      Stalker: [{ otherTitles: ["Сталкер"], seasons: [] }],
      "The Sopranos": [{ directors: [{ name: "David Chase" }], runtime: 59 }],
      "Harbour Watch": [{ seasons: [{ number: 0 }, { number: 1 }, { year: 2021, episodes: 10 }] }],
    });
  });

  test("the owner's socket is notified when a wish's facts are ready", async () => {
    const collector = await fixture.shelf.signUp();
    const socket = await listenAs(fixture.shelf.url, collector);
    await ok(collector.api.POST("/wishes", { body: { tmdbId: 238 } }));
    await vi.waitFor(
      () => expect(socket.frames).toContainEqual({ type: "facts:changed", workKeys: ["film:238"] }),
      SOON,
    );
    expect((await factsOf(collector.api, [film(238)])).works[0].otherTitles).toEqual(["Der Pate"]);
  });

  test("a work that TMDB lacks is announced as unavailable, and one not fetched yet is not", async () => {
    const collector = await fixture.shelf.signUp();
    const socket = await listenAs(fixture.shelf.url, collector);
    await addItem(collector.api, { contents: [{ ...film(99_999_991), title: "Dropped" }] });
    const workKeys = ["film:99999991"];
    await vi.waitFor(
      () => expect(socket.frames).toContainEqual({ type: "facts:changed", workKeys }),
      SOON,
    );
    const facts = await factsOf(collector.api, [film(99_999_991), film(99_999_992)]);
    expect(facts.unavailable).toEqual(workKeys);
  });

  test("works saved by title in an outage gain posters and genres, and nothing else changes", async () => {
    fixture.tmdb.fault = "refuse";
    const contents = [
      { ...film(578), title: "Les Dents de la mer" },
      { ...series(1438), title: "Sur écoute", seasons: [2] },
      { kind: "film", title: "Our wedding" },
    ];
    const saved = await addItem(fixture.api, { title: "Coffret", contents });
    await vi.waitFor(() => expect(fixture.callsTo("/tv/1438")).toHaveLength(1), SOON);
    expect(await readItem(fixture.api, saved)).toEqual(saved);

    fixture.tmdb.fault = "none";
    fixture.shelf.clock.advance(60_000);
    await fixture.shelf.deps.catalogue.refreshFacts();
    const jaws = {
      posterPath: "/poster578.jpg",
      genreIds: fixture.tmdb.films.find(({ id }) => id === 578).genre_ids,
    };
    expect(await readItem(fixture.api, saved)).toEqual({
      ...saved,
      posterPath: jaws.posterPath,
      genreIds: [...jaws.genreIds, 80, 18],
      contents: [
        { ...saved.contents[0], ...jaws },
        { ...saved.contents[1], posterPath: "/series1438.jpg", genreIds: [80, 18] },
        saved.contents[2],
      ],
    });
  });

  test("a work that fails does not hold back the others, nor a set lose its own poster", async () => {
    Object.assign(fixture.tmdb, { fault: "refuse", only: "/movie/949" });
    const contents = [949, 275].map((tmdbId) => ({ ...film(tmdbId), title: "Crime" }));
    const saved = await addItem(fixture.api, { contents, posterPath: "/box.jpg" });
    await vi.waitFor(async () => {
      expect(await readItem(fixture.api, saved)).toMatchObject({
        posterPath: "/box.jpg",
        contents: [{ posterPath: null }, { posterPath: "/poster275.jpg" }],
      });
    }, SOON);
  });

  test("an edit's new contents get facts, and a device's old copy of them gets its posters back", async () => {
    const saved = await addItem(fixture.api, { title: "Unlabelled tape" });
    const edit = { params: { path: { id: saved.id } }, body: { tmdbId: 426, title: "Vertigo" } };
    for (let round = 0; round < 2; round += 1) {
      await ok(fixture.api.PATCH("/items/{id}", edit));
      await vi.waitFor(
        async () => expect((await readItem(fixture.api, saved)).posterPath).toBe("/poster426.jpg"),
        SOON,
      );
    }
  });
});

test("with no token, the starter catalogue has series and facts", async () => {
  await using shelf = await startShelf();
  const { api } = await shelf.signUp();
  expect((await addItem(api, { contents: [series(1438)] })).contents).toMatchObject([
    { title: "The Wire", year: 2002, seasons: [1, 2, 3, 4, 5] },
  ]);
  expect(await factsOf(api, [film(348), film(679), series(348)])).toMatchObject({
    works: [
      { directors: [{ id: "name-ridley-scott", name: "Ridley Scott" }], fetchedAt: null },
      { runtime: 137, franchiseId: "name-alien" },
    ],
    franchises: [{ id: "name-alien", parts: ALIEN_FILMS.map((tmdbId) => ({ tmdbId })) }],
  });
});
