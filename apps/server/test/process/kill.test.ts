import { rmSync } from "node:fs";

import { expect, onTestFinished, test } from "vitest";

import { apiAt, ok, signUpAt } from "@shelf/test/client";
import { scratchFolder, spawnShelf } from "@shelf/test/process";

const KILLS = 20;
const WRITERS = 4;

async function allItems(api, cursor) {
  const { items, nextCursor } = await ok(api.GET("/items", { params: { query: { cursor } } }));
  return nextCursor ? [...items, ...(await allItems(api, nextCursor))] : items;
}

test(`every acknowledged write survives ${KILLS} kills`, { timeout: 600_000 }, async () => {
  const DATA_PATH = scratchFolder();
  let server = await spawnShelf({ DATA_PATH });
  onTestFinished(async () => {
    await server.stop();
    rmSync(DATA_PATH, { recursive: true });
  });
  const { token } = await signUpAt(server.url);
  await ok(apiAt(server.url, token).POST("/billing/checkout", { body: { period: "year" } }));
  const acknowledged = [];

  for (let round = 0; round < KILLS; round += 1) {
    const api = apiAt(server.url, token);
    const killAt = acknowledged.length + 5 + round;
    const writeUntilKilled = async () => {
      for (;;) {
        const reply = await api
          .POST("/items", { body: { title: `Tape ${round}`, format: "VHS" } })
          .catch(() => undefined);
        if (!reply) return;
        expect(reply.error).toBeUndefined();
        if (acknowledged.push(reply.data.id) === killAt) void server.stop("SIGKILL");
      }
    };
    await Promise.all(Array.from({ length: WRITERS }, writeUntilKilled));
    await server.stop("SIGKILL");
    server = await spawnShelf({ DATA_PATH });
  }

  const api = apiAt(server.url, token);
  const stored = new Set((await allItems(api)).map(({ id }) => id));
  expect(acknowledged.filter((id) => !stored.has(id))).toEqual([]);
  expect((await ok(api.GET("/me"))).itemCount).toBe(stored.size);
});
