import { rmSync } from "node:fs";
import { resolve } from "node:path";

import { expect, onTestFinished, test } from "vitest";

import { ok, signUpAt } from "@shelf/test/client";
import { scratchFolder, spawnShelf } from "@shelf/test/process";
import { sampleItem } from "@shelf/test/samples";

test("the bundled server finds the scripts of its database thread and its workers", async () => {
  const bun = resolve("node_modules/.bin/bun");
  await Bun.$`${bun} scripts/bundle-server.ts`;
  const DATA_PATH = scratchFolder();
  const command = [bun, resolve("apps/server/dist/code/shelf.js")];
  const server = await spawnShelf({ DATA_PATH }, { command, cwd: DATA_PATH });
  onTestFinished(() => server.stop().then(() => rmSync(DATA_PATH, { recursive: true })));

  const { api } = await signUpAt(server.url);
  await ok(api.POST("/billing/checkout", { body: { period: "month" } }));
  for (let n = 0; n < 10; n += 1) await ok(api.POST("/items", { body: sampleItem(n) }));
  expect((await ok(api.GET("/insights"))).insights).not.toEqual([]);
});
