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
