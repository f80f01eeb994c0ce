import { readdir, rm } from "node:fs/promises";
import { join } from "node:path";

import { expect, onTestFinished, test, vi } from "vitest";

import { Catalogue } from "@shelf/core/catalogue/catalogue";
import { readFranchises, readFullWorks } from "@shelf/db/queries/facts";
import { reserveTmdbCall, readMovie } from "@shelf/db/queries/movies";
import { ok, signUpAt } from "@shelf/test/client";
import { DAY } from "@shelf/test/clock";
import { postgresServer, scratchPostgres } from "@shelf/test/databases";
import { FAKE_FILMS, fakeFilm, RARE_FILMS } from "@shelf/test/fake-tmdb/films";
import { startFakeTmdb } from "@shelf/test/fake-tmdb/server";
import { scratchFolder, spawnShelf } from "@shelf/test/process";
import { startShelf } from "@shelf/test/shelf";

import {
  addItem,
  film,
  readItem,
  searcher,
  series,
  SOON,
  startWithTmdb,
  warmed,
} from "./catalogue-support";

const FEW_FILMS = [
  ...FAKE_FILMS.filter((film) => [348, 603].includes(film.id)),
  RARE_FILMS.lighthouse,
];
const wellKnown = (count) =>
  Array.from({ length: count }, (_, at) =>
    fakeFilm(at + 1, `Reel ${at + 1}`, 1990, { vote_count: 500 }),
  );

/** What a server process would open on this database, once given the fake's token. */
async function withToken(shelf, { env }) {
  const catalogue = await Catalogue.open(shelf.deps, {
    token: env.TMDB_TOKEN,
    url: env.TMDB_URL,
    imageUrl: env.TMDB_IMAGE_URL,
  });
  return Object.assign(catalogue, { [Symbol.asyncDispose]: () => catalogue.close() });
}

async function fakeTmdb(films) {
  const tmdb = await startFakeTmdb({ films });
  onTestFinished(() => tmdb.close());
  return tmdb;
}

test("warming lasts through an outage, and a restart fetches only the missing pages", async () => {
  const tmdb = await fakeTmdb(wellKnown(100));
  await using shelf = await startShelf();
  Object.assign(tmdb, { fault: "refuse", only: "page=4" });
  {
    await using first = await withToken(shelf, tmdb);
    expect(first.status()).toMatchObject({ films: 0, warming: true });
    await expect(first.warm()).rejects.toThrow("TMDB gave no answer");
    expect(first.status()).toMatchObject({ films: 80, warming: true });
  }
  Object.assign(tmdb, { fault: "none", calls: [] });
  await using second = await withToken(shelf, tmdb);
  second.start();
  await vi.waitFor(
    () => expect(second.status()).toMatchObject({ films: 100, warming: false }),
    SOON,
  );
  expect(tmdb.calls.map((call) => call.address)).toEqual([
    expect.stringContaining("page=4"),
    expect.stringContaining("/discover/tv"),
  ]);
});

test("items and wishes from the starter catalogue gain posters once a token is set", async () => {
  const tmdb = await fakeTmdb([FEW_FILMS[0], fakeFilm(603, "The Matrix", 1999)]);
  await using shelf = await startShelf();
  const { api } = await shelf.signUp();
  expect(
    (await ok(api.POST("/items", { body: { tmdbId: 348, format: "VHS" } }))).posterPath,
  ).toBeNull();
  await ok(api.POST("/wishes", { body: { tmdbId: 603 } }));

  await using catalogue = await withToken(shelf, tmdb);
  await catalogue.refreshFacts();
  expect((await ok(api.GET("/items"))).items[0].posterPath).toBe("/poster348.jpg");
  expect((await ok(api.GET("/wishes"))).wishes[0].posterPath).toBe("/poster603.jpg");
});

test("a release's film is refreshed though nobody owns it", async () => {
  const tmdb = await fakeTmdb([FEW_FILMS[0]]);
  await using shelf = await startShelf();
  const { api } = await shelf.signUp();
  const body = { barcode: "715515116916", tmdbId: 348, format: "DVD" };
  const { id, film } = await ok(api.POST("/releases", { body }));

  await using catalogue = await withToken(shelf, tmdb);
  await catalogue.refreshFacts();
  const renewed = await ok(api.GET("/releases/{id}", { params: { path: { id } } }));
  expect([film.posterPath, renewed.film.posterPath]).toEqual([null, "/poster348.jpg"]);
  expect(renewed.film).toMatchObject({ tmdbId: 348, title: "Alien", year: 1979 });
});

test("nothing from TMDB is kept for 180 days without a refresh", async () => {
  await using fixture = await startWithTmdb(FEW_FILMS);
  const { deps, clock, url } = fixture.shelf;
  const stored = (tmdbId) => readMovie(deps.db, film(tmdbId), new Date(0));
  await fixture.search("lighthouse");
  await deps.catalogue.details.film({ tmdbId: 348 });
  await fetch(`${url}/api/posters/w185/poster348.jpg`);

  clock.advance(100 * DAY);
  await deps.catalogue.warm();
  await deps.catalogue.expire();
  expect(await stored(RARE_FILMS.lighthouse.id)).toBeDefined();
  expect(await readFullWorks(deps.db, [film(348)], new Date(0))).toHaveLength(1);
  expect(await readdir(join(deps.settings.cachePath, "posters"))).toHaveLength(1);

  clock.advance(79.5 * DAY);
  await deps.catalogue.expire();
  expect(await stored(RARE_FILMS.lighthouse.id)).toBeUndefined();
  expect(await stored(348)).toMatchObject({ title: "Alien" });
  expect(await readFullWorks(deps.db, [film(348)], new Date(0))).toEqual([]);
  expect(await readdir(join(deps.settings.cachePath, "posters"))).toEqual([]);
  const found = await deps.catalogue.finder.search({ query: "lighthouse", source: "index" });
  expect(found.results).toEqual([]);
});

test("an owned work is refreshed monthly, and its facts expire once nobody has it", async () => {
  const tmdb = await fakeTmdb([FEW_FILMS[0]]);
  await using shelf = await startShelf();
  await using catalogue = await withToken(shelf, tmdb);
  const { api } = await shelf.signUp();
  const item = await addItem(api, { tmdbId: 348 });
  const callsAfter = async (days) => {
    shelf.clock.advance(days * DAY);
    await catalogue.refreshFacts();
    await catalogue.expire();
    return tmdb.calls.splice(0).length;
  };

  expect(await callsAfter(0)).toBe(2);
  tmdb.films = [{ ...FEW_FILMS[0], poster_path: "/new.jpg", runtime: 116 }];
  expect([await callsAfter(29), await callsAfter(2)]).toEqual([0, 2]);
  expect((await readItem(api, item)).posterPath).toBe("/new.jpg");
  expect((await catalogue.facts([film(348)])).works).toMatchObject([{ runtime: 116 }]);

  await ok(api.DELETE("/items/{id}", { params: { path: { id: item.id } } }));
  expect(await callsAfter(179.5)).toBe(0);
  expect(await readFullWorks(shelf.deps.db, [film(348)], new Date(0))).toEqual([]);
  expect(await readFranchises(shelf.deps.db, ["8091"], new Date(0))).toEqual([]);
});

test("the latest save is fetched before the rest of a large import", async () => {
  const tmdb = await fakeTmdb(wellKnown(61));
  await using shelf = await startShelf();
  const { api } = await shelf.signUp();
  const [latest, ...imported] = tmdb.films.map(({ id, title }) => ({ ...film(id), title }));
  const set = await addItem(api, { contents: imported });
  await addItem(api, { contents: [latest] });

  await using catalogue = await withToken(shelf, tmdb);
  await catalogue.refreshFacts();
  expect(tmdb.calls).toHaveLength(61);
  expect(tmdb.calls.findIndex((call) => call.address.includes("/movie/1?"))).toBeLessThan(50);
  expect((await readItem(api, set)).contents.filter((work) => !work.posterPath)).toEqual([]);
});

test("an id that TMDB lacks is not asked for again for a month", async () => {
  const tmdb = await fakeTmdb([]);
  await using shelf = await startShelf();
  await using catalogue = await withToken(shelf, tmdb);
  const { api } = await shelf.signUp();
  await addItem(api, { contents: [{ ...series(77), title: "Lost tapes" }] });
  await catalogue.refreshFacts();
  shelf.clock.advance(29 * DAY);
  await catalogue.refreshFacts();
  expect(await catalogue.work("series", 77)).toBeNull();
  expect(tmdb.calls).toHaveLength(1);

  shelf.clock.advance(2 * DAY);
  await catalogue.refreshFacts();
  expect(tmdb.calls).toHaveLength(2);
});

test("reservations past the burst wait a gap each", async () => {
  await using shelf = await startShelf();
  const waits = [];
  for (let call = 0; call < 4; call += 1) {
    waits.push(await reserveTmdbCall(shelf.deps.db, { gapMs: 1000, burst: 2 }));
  }
  expect(waits.map((wait) => wait > 0)).toEqual([false, false, true, true]);
  expect(waits[3]).toBeGreaterThan(waits[2]);
});

test.skipIf(!postgresServer)(
  "two processes warm together under one rate limit, and share what they find",
  async () => {
    const tmdb = await fakeTmdb([...wellKnown(2000), RARE_FILMS.lighthouse]);
    const database = await scratchPostgres();
    const settings = { ...tmdb.env, DATABASE_URL: database.url, DATA_PATH: scratchFolder() };
    const servers = await Promise.all([spawnShelf(settings), spawnShelf(settings)]);
    onTestFinished(async () => {
      await Promise.all(servers.map((server) => server.stop()));
      await database.drop();
      await rm(settings.DATA_PATH, { recursive: true });
    });

    const [one, other] = await Promise.all(
      servers.map(async ({ url }) => (await signUpAt(url)).api),
    );
    for (const api of [one, other]) {
      await warmed(api);
      expect((await ok(api.GET("/health"))).catalogue.films).toBe(2000);
    }
    const seconds = (tmdb.calls.at(-1).at - tmdb.calls[0].at) / 1000;
    expect(tmdb.calls.length / seconds).toBeLessThan(40);

    await searcher(one)("lighthouse");
    await vi.waitFor(async () => {
      expect((await searcher(other)("lighthouse", { source: "index" })).results).toHaveLength(1);
    }, SOON);
  },
);
