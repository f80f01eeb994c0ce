import { cpSync, rmSync } from "node:fs";
import { join } from "node:path";

import { $ } from "bun";
import { expect, onTestFinished, test } from "vitest";

import { apiAt, ok, signUpAt } from "@shelf/test/client";
import { postgresServer, scratchPostgres } from "@shelf/test/databases";
import { TestDevice } from "@shelf/test/device";
import { scratchFolder, spawnShelf } from "@shelf/test/process";

import { addItem, retryAll, stateOf, sync, unsaved } from "../support/devices";

/** The server is stopped, put back without its knowledge, and written to before the device returns. */
async function expectDeviceToNotice(root, settings, { backUp, putBack }) {
  const environment = { DATA_PATH: join(root, "data"), ...settings };
  let server = await spawnShelf(environment);
  onTestFinished(async () => {
    await server.stop();
    rmSync(root, { recursive: true });
  });
  const { token } = await signUpAt(server.url);
  const phone = new TestDevice(server.url, token);
  const titles = () => stateOf(phone).items.map(({ title }) => title);
  await addItem(phone, { title: "Kept" });
  await sync(phone);
  await backUp();
  await addItem(phone, { title: "Forgotten" });
  await sync(phone);
  await server.stop();

  await putBack();
  server = await spawnShelf({ ...environment, PORT: new URL(server.url).port });
  await ok(apiAt(server.url, token).POST("/items", { body: { title: "Newer", format: "VHS" } }));
  await sync(phone);
  expect(unsaved(phone)).toEqual([["Forgotten", "LOST_IN_RESTORE"]]);
  await retryAll(phone);
  await sync(phone);
  expect([titles().sort(), unsaved(phone)]).toEqual([["Forgotten", "Kept", "Newer"], []]);
}

test("a device notices a data folder that was copied back", async () => {
  const root = scratchFolder();
  const [live, copy] = [join(root, "data", "database"), join(root, "copy")];
  await expectDeviceToNotice(
    root,
    {},
    {
      backUp: () => cpSync(live, copy, { recursive: true }),
      putBack() {
        rmSync(live, { recursive: true });
        cpSync(copy, live, { recursive: true });
      },
    },
  );
}, 120_000);

test.skipIf(!postgresServer || !Bun.which("pg_dump"))(
  "a device notices pg_restore",
  async () => {
    const root = scratchFolder();
    const dump = join(root, "dump");
    const { url, drop } = await scratchPostgres();
    onTestFinished(drop);
    await expectDeviceToNotice(
      root,
      { DATABASE_URL: url },
      {
        backUp: () => $`pg_dump --format=custom --file=${dump} ${url}`,
        putBack: () => $`pg_restore --clean --if-exists --dbname=${url} ${dump}`,
      },
    );
  },
  120_000,
);
