import { readdir } from "node:fs/promises";
import { join } from "node:path";

import { afterAll, beforeAll, expect, test } from "vitest";

import { PictureCache } from "@shelf/core/catalogue/pictures";
import { TmdbGuard } from "@shelf/core/catalogue/tmdb-guard";
import { fakeFilm } from "@shelf/test/fake-tmdb/films";

import { startWithTmdb } from "./catalogue-support";

let fixture;
beforeAll(
  async () => void (fixture = await startWithTmdb([1, 2].map((id) => fakeFilm(id, "Reel", 1990)))),
);
afterAll(() => fixture.stop());

const get = (path) => fetch(`${fixture.shelf.url}/api/posters/${path}`);

test("a poster needs no sign-in, is fetched once, and is served through an outage", async () => {
  const [first] = await Promise.all([get("w342/poster1.jpg"), get("w342/poster1.jpg")]);
  expect(first.headers.get("content-type")).toBe("image/jpeg");
  expect(first.headers.get("cache-control")).toContain("max-age=2592000");

  fixture.tmdb.fault = "refuse";
  expect(await (await get("w342/poster1.jpg")).bytes()).toEqual(await first.bytes());
  expect(fixture.callsTo("poster1.jpg")).toHaveLength(1);
  expect((await get("w342/poster2.jpg")).status).toBe(503);
  fixture.tmdb.fault = "nonsense";
  expect((await get("w342/poster2.jpg")).status).toBe(503);
  fixture.tmdb.fault = "none";
  expect((await get("w342/poster2.jpg")).status).toBe(200);
});

test.each([
  "original/poster1.jpg",
  "w999/poster1.jpg",
  "w342/poster1.svg",
  "w342/..%2Fposter1.jpg",
  "w342/a%00.jpg",
  "w342/poster1.jpg%3Fa=b",
])("%s is refused without a call", async (path) => {
  const calls = fixture.tmdb.calls.length;
  expect((await get(path)).status).toBe(404);
  expect(fixture.tmdb.calls).toHaveLength(calls);
});

test("a picture that TMDB lacks is asked for once", async () => {
  expect([(await get("w92/gone.jpg")).status, (await get("w92/gone.jpg")).status]).toEqual([
    404, 404,
  ]);
  expect(fixture.callsTo("gone.jpg")).toHaveLength(1);
});

test("the cache keeps the newest pictures that fit its size", async () => {
  const { deps, clock } = fixture.shelf;
  const cachePath = join(deps.settings.cachePath, "small");
  const source = { picture: async () => new Uint8Array(1000) };
  const guard = new TmdbGuard(deps.log, new AbortController().signal);
  const pictures = new PictureCache({ ...deps, settings: { cachePath }, source, guard }, 4000);
  for (let number = 1; number <= 9; number += 1) {
    clock.advance(1000);
    await pictures.read("w92", `${number}.jpg`);
  }
  expect((await readdir(join(cachePath, "posters"))).sort()).toEqual([
    "w92-7.jpg",
    "w92-8.jpg",
    "w92-9.jpg",
  ]);
});
