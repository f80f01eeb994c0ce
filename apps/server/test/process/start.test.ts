import { rmSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { afterAll, beforeAll, expect, test } from "vitest";

import { freePort } from "@shelf/test/postgres-cluster";
import { runShelf, scratchFolder, spawnShelf } from "@shelf/test/process";

const root = scratchFolder();
// Longer than the 108 bytes that a socket's address holds.
const DATA_PATH = join(root, "a folder with a long name ".repeat(5).trim());
let server;
beforeAll(async () => void (server = await spawnShelf({ DATA_PATH })));
afterAll(async () => {
  await server.stop();
  rmSync(root, { recursive: true });
});

test.each([
  [{ PORT: "eighty" }, "PORT must be a whole number from 0 to 65535."],
  [{ BILLING: "stripe" }, "BILLING must be one of: local, off."],
  [{ DATABASE_URL: "mysql://me:secret@127.0.0.1/x" }, "DATABASE_URL must start with postgres://."],
  [{ TMDB_URL: "http://127.0.0.1:1" }, "TMDB_URL must end in /3."],
  [
    { PUBLIC_URL: "shelf.example" },
    "PUBLIC_URL must be an address that starts with http:// or https://.",
  ],
])("a bad setting stops it with one line: %o", async (setting, line) => {
  expect(await runShelf([], { DATA_PATH, ...setting })).toEqual({
    code: 1,
    output: `shelf: ${line}\n`,
  });
});

test("a taken port stops it with one line", async () => {
  const { port } = new URL(server.url);
  const { code, output } = await runShelf([], { DATA_PATH: join(root, "other"), PORT: port });
  expect(code).toBe(1);
  expect(output).toMatch(new RegExp(`^shelf: Port ${port} on 127.0.0.1 is taken.*\n$`));
});

test("an unreachable PostgreSQL stops it with one line and no password", async () => {
  const DATABASE_URL = `postgres://me:secret@127.0.0.1:${freePort()}/shelf`;
  const { code, output } = await runShelf([], { DATA_PATH, DATABASE_URL });
  expect(code).toBe(1);
  expect(output).toMatch(/^shelf: PostgreSQL cannot be reached at DATABASE_URL.*\n$/);
  expect(output).not.toContain("secret");
});

test("a second server on the same data folder is refused, and the first carries on", async () => {
  expect(await runShelf([], { DATA_PATH })).toEqual({
    code: 1,
    output: `shelf: Another Shelf server is using the data folder ${DATA_PATH}.\n`,
  });
  expect((await fetch(`${server.url}/api/health`)).status).toBe(200);
});

test("commands reach the running server through a socket that only its owner can open", async () => {
  expect(statSync(DATA_PATH).mode & 0o777).toBe(0o700);
  expect(statSync(join(DATA_PATH, "control.sock")).mode & 0o777).toBe(0o600);
  expect(await runShelf(["backup"], { DATA_PATH })).toEqual({
    code: 0,
    output: expect.stringMatching(/^Backed up/),
  });
  expect(await runShelf(["restore", root], { DATA_PATH })).toEqual({
    code: 1,
    output: expect.stringContaining("is not a Shelf backup"),
  });
});

test("a mistyped command is named, with the likely one", async () => {
  expect(await runShelf(["bakup"], { DATA_PATH })).toEqual({
    code: 1,
    output: expect.stringMatching(/unknown command 'bakup'.*backup/s),
  });
});

test("a DATA_PATH that is no folder stops it with one line", async () => {
  const file = join(root, "file");
  writeFileSync(file, "");
  expect(await runShelf([], { DATA_PATH: file })).toEqual({
    code: 1,
    output: expect.stringMatching(/^shelf: DATA_PATH must be a folder.*\n$/),
  });
});
