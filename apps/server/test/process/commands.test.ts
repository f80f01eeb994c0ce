import { existsSync, mkdirSync, rmSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { afterAll, beforeAll, expect, test } from "vitest";

import { apiAt, ok, signUpAt } from "@shelf/test/client";
import { defaultEngine, scratchPostgres } from "@shelf/test/databases";
import { asUpload, plainPhoto } from "@shelf/test/market";
import { runShelf, scratchFolder, spawnShelf } from "@shelf/test/process";

const root = scratchFolder();
let postgres, settings, server, account;
beforeAll(async () => {
  postgres = defaultEngine === "postgres" ? await scratchPostgres() : undefined;
  settings = {
    DATA_PATH: join(root, "data"),
    DATABASE_URL: postgres?.url ?? "",
    PUBLIC_URL: "https://shelf.example",
  };
  server = await spawnShelf(settings);
  account = await signUpAt(server.url);
  await ok(account.api.POST("/me/avatar", asUpload(await plainPhoto())));
});
afterAll(async () => {
  await server.stop();
  await postgres?.drop();
  rmSync(root, { recursive: true });
});

const failure = (words) => ({ code: 1, output: expect.stringContaining(words) });

test("a public server with no mail refuses links, and its operator makes them", async () => {
  const { email, id } = account;
  const visitor = apiAt(server.url);
  expect((await ok(visitor.GET("/health"))).mail).toBe("none");
  for (const path of ["/auth/magic-link", "/auth/forgot-password"]) {
    const { error } = await visitor.POST(path, { body: { email } });
    expect(error).toMatchObject({ code: "MAIL_UNAVAILABLE", status: 503 });
  }

  const { output } = await runShelf(["link", email.toUpperCase()], settings);
  const [, link] = output.match(/^https:\/\/shelf\.example\/link\?kind=magic&token=(\w+)$/m);
  const { token } = await ok(visitor.POST("/auth/magic-link/verify", { body: { token: link } }));
  expect((await ok(apiAt(server.url, token).GET("/me"))).id).toBe(id);
  expect((await runShelf(["link", "--reset", email], settings)).output).toContain("kind=reset");
  expect(await runShelf(["link", "typo@example.org"], settings)).toEqual(failure("No account"));
  expect(server.output()).not.toContain("token=");
});

test("a command with the wrong DATA_PATH fails, names the folder and creates nothing", async () => {
  const DATA_PATH = join(root, "wrong");
  const backUp = () => runShelf(["backup"], { ...settings, DATA_PATH });
  expect(await backUp()).toEqual(failure(`${DATA_PATH} does not exist`));
  mkdirSync(DATA_PATH);
  expect(await backUp()).toEqual(failure(DATA_PATH));
  expect(existsSync(join(DATA_PATH, "backups"))).toBe(false);
});

test.runIf(defaultEngine === "postgres")("so does one with the wrong DATABASE_URL", async () => {
  const other = await scratchPostgres();
  const result = await runShelf(["backup"], { ...settings, DATABASE_URL: other.url });
  await other.drop();
  expect(result).toEqual(failure("holds no Shelf tables"));
});

test("a backup made with no server running is its owner's alone", async () => {
  await server.stop();
  const backup = join(root, "backup");
  await runShelf(["backup", backup], settings);
  expect(statSync(join(backup, "tables/sessions.jsonl.gz")).mode & 0o777).toBe(0o600);
});

test.runIf(defaultEngine === "embedded")("a damaged database is named as the cause", async () => {
  writeFileSync(join(settings.DATA_PATH, "database/global/pg_control"), "damaged");
  expect(await runShelf(["backup"], settings)).toEqual(failure("may be damaged"));
});
