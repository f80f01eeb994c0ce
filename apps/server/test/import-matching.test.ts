import { rmSync } from "node:fs";

import { expect, onTestFinished, test, vi } from "vitest";

import { apiAt, ok, signUpAt } from "@shelf/test/client";
import { RARE_FILMS } from "@shelf/test/fake-tmdb/films";
import { startFakeTmdb } from "@shelf/test/fake-tmdb/server";
import { finishedImport, uploadImport } from "@shelf/test/imports";
import { scratchFolder, spawnShelf } from "@shelf/test/process";

import { film, SOON, startWithTmdb, warmed } from "./catalogue-support";

const RARE = RARE_FILMS.lighthouse;

test("review starts while matching goes on, and a killed server carries on where it was", async () => {
  const tmdb = await startFakeTmdb();
  const settings = { ...tmdb.env, DATA_PATH: scratchFolder() };
  let server = await spawnShelf(settings);
  onTestFinished(async () => {
    await server.stop();
    await tmdb.close();
    rmSync(settings.DATA_PATH, { recursive: true });
  });
  const { api, token } = await signUpAt(server.url);
  await warmed(api);
  Object.assign(tmdb, { fault: "hang", only: "/search" });

  const list = `${"Alien (1979)\n".repeat(100)}${RARE.title}`;
  const started = await uploadImport(api, list);
  await vi.waitFor(async () => {
    const page = await ok(api.GET("/imports/{id}", { params: { path: started } }));
    expect(page).toMatchObject({
      status: "working",
      progress: { matched: 100, total: 101 },
      nextCursor: "100",
    });
  }, SOON);
  expect(await uploadImport(api, list)).toEqual(started);
  await expect(uploadImport(api, "Jaws")).rejects.toThrow("IMPORT_RUNNING");

  await server.stop("SIGKILL");
  tmdb.fault = "none";
  server = await spawnShelf(settings);
  const { rows } = await finishedImport(apiAt(server.url, token), started);
  expect(rows[100]).toMatchObject({ verdict: "sure", draft: { contents: [film(RARE.id)] } });
});

test("with TMDB down an import still ends, and says that it may be incomplete", async () => {
  await using server = await startWithTmdb();
  server.tmdb.fault = "refuse";
  const started = await uploadImport(server.api, `Alien (1979)\n${RARE.title}`);
  const { degraded, rows } = await finishedImport(server.api, started);
  expect([degraded, ...rows.map(({ verdict }) => verdict === "sure")]).toEqual([true, true, false]);
});
