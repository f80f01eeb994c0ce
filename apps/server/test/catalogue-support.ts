import { expect, vi } from "vitest";

import { ok } from "@shelf/test/client";
import { FAKE_FILMS } from "@shelf/test/fake-tmdb/films";
import { startFakeTmdb } from "@shelf/test/fake-tmdb/server";
import { startShelf } from "@shelf/test/shelf";

export const SOON = { timeout: 60_000, interval: 20 };

export const searcher =
  (api) =>
  (query, more = {}) =>
    ok(api.GET("/movies/search", { params: { query: { query, ...more } } }));

export const film = (tmdbId) => ({ kind: "film", tmdbId });
export const series = (tmdbId) => ({ kind: "series", tmdbId });
export const addItem = (api, body) => ok(api.POST("/items", { body: { format: "DVD", ...body } }));
export const readItem = (api, { id }) => ok(api.GET("/items/{id}", { params: { path: { id } } }));
export const factsOf = (api, works) => ok(api.POST("/facts", { body: { works } }));

export async function warmed(api) {
  await vi.waitFor(
    async () => expect((await ok(api.GET("/health"))).catalogue.warming).toBe(false),
    SOON,
  );
}

/** A warmed server on its own fake TMDB, with one collector signed in. */
export async function startWithTmdb(films = FAKE_FILMS) {
  const tmdb = await startFakeTmdb({ films });
  const shelf = await startShelf({ settings: tmdb.env });
  const { api } = await shelf.signUp();
  await warmed(api);
  const stop = async () => {
    await shelf.stop();
    await tmdb.close();
  };
  return {
    tmdb,
    shelf,
    api,
    search: searcher(api),
    callsTo: (part) => tmdb.calls.filter((call) => call.address.includes(part)),
    stop,
    [Symbol.asyncDispose]: stop,
  };
}
