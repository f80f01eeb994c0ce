import { cpSync, rmSync } from "node:fs";
import { join } from "node:path";

import { expect, onTestFinished, test } from "vitest";

import { apiAt, ok, signUpAt } from "@shelf/test/client";
import { TestDevice } from "@shelf/test/device";
import { scratchFolder, spawnShelf } from "@shelf/test/process";

import { addItem, stateOf, sync, unsaved } from "../support/devices";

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
  await addItem(phone, { title: "Kept" });
  await sync(phone);
  cpSync(join(live, "database"), join(copy, "database"), { recursive: true });
  await addItem(phone, { title: "Forgotten" });
  await sync(phone);
  await server.stop();

  server = await spawnShelf({ DATA_PATH: copy, PORT: new URL(server.url).port });
  await ok(apiAt(server.url, token).POST("/items", { body: { title: "Newer", format: "VHS" } }));
  await sync(phone);
  expect(unsaved(phone)).toEqual([["Forgotten", "LOST_IN_RESTORE"]]);
  expect(
    stateOf(phone)
      .items.map(({ title }) => title)
      .sort(),
  ).toEqual(["Kept", "Newer"]);
}, 120_000);
