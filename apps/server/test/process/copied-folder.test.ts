import { cpSync, rmSync } from "node:fs";
import { join } from "node:path";

import { expect, onTestFinished, test } from "vitest";

import { apiAt, ok, signUpAt } from "@shelf/test/client";
import { TestDevice } from "@shelf/test/device";
import { scratchFolder, spawnShelf } from "@shelf/test/process";

import { held, settle, shelve, unsaved } from "../support/devices";

test("a device notices a data folder copied back by hand, also after newer writes", async () => {
  const root = scratchFolder();
  const [live, copy] = [join(root, "live"), join(root, "copy")];
  let server = await spawnShelf({ DATA_PATH: live });
  onTestFinished(async () => {
    await server.stop();
    rmSync(root, { recursive: true });
  });
  const { token } = await signUpAt(server.url);
  const phone = new TestDevice(server.url, token);
  shelve(phone, { title: "Kept" });
  await settle(phone);
  cpSync(join(live, "database"), join(copy, "database"), { recursive: true });
  shelve(phone, { title: "Forgotten" });
  await settle(phone);
  await server.stop();

  server = await spawnShelf({ DATA_PATH: copy, PORT: new URL(server.url).port });
  await ok(apiAt(server.url, token).POST("/items", { body: { title: "Newer", format: "VHS" } }));
  await settle(phone);
  expect(unsaved(phone)).toEqual([["Forgotten", "LOST_IN_RESTORE"]]);
  expect(
    held(phone)
      .items.map(({ title }) => title)
      .sort(),
  ).toEqual(["Kept", "Newer"]);
}, 120_000);
