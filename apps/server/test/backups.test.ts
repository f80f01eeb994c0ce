import { cpSync, existsSync, readdirSync, rmSync, statSync, truncateSync } from "node:fs";
import { join } from "node:path";

import { afterAll, beforeAll, expect, test } from "vitest";

import { restoreFrom } from "@shelf/core/backups/restore";
import { takeBackup, takeNightlyBackup } from "@shelf/core/backups/take";
import { copyOut } from "@shelf/db/queries/whole-database";
import { ok } from "@shelf/test/client";
import { DAY } from "@shelf/test/clock";
import { seedDemo } from "@shelf/test/demo/seed";
import { seedShelf } from "@shelf/test/seed";
import { startShelf } from "@shelf/test/shelf";

const AWKWARD = 'Line one\nline two\u2028"quoted", back\\slash, 기생충 🎞️';
let shelf, users, backup, atBackup;

async function everyRow() {
  const tables = {};
  await copyOut(shelf.deps.db, async (table, batches) => {
    tables[table] = (await Array.fromAsync(batches)).flat().sort();
  });
  // A restore changes the epoch on purpose.
  delete tables.installation;
  return tables;
}

const photo = (name) => join(shelf.deps.settings.mediaPath, name);
const inBackups = (name) => join(shelf.deps.settings.backupsPath, name);
const addTape = (notes) =>
  ok(users.you.api.POST("/items", { body: { title: "Tape", format: "VHS", notes } }));

beforeAll(async () => {
  shelf = await startShelf();
  users = await seedDemo(shelf);
  await addTape(AWKWARD);
  await seedShelf(shelf, users.theo.id, 4500, () => ({ notes: AWKWARD }));
  await Bun.write(photo("kept.webp"), "a photo from before");
  backup = inBackups("first");
  atBackup = await everyRow();
  await takeBackup(shelf.deps, backup);
});
afterAll(() => shelf.stop());

test("a restore brings back every row and photo, and the running server carries on", async () => {
  const later = await addTape("after the backup");
  await ok(users.mara.api.DELETE("/me"));
  rmSync(photo("kept.webp"));
  await Bun.write(photo("later.webp"), "a photo from after");

  const { undoWith } = await restoreFrom(shelf.deps, backup);
  expect(await everyRow()).toEqual(atBackup);
  expect(await Bun.file(photo("kept.webp")).text()).toBe("a photo from before");
  expect(existsSync(photo("later.webp"))).toBe(false);
  await addTape("after the restore");
  expect((await ok(users.you.api.GET("/me"))).itemCount).toBe(142);

  await restoreFrom(shelf.deps, undoWith);
  expect(
    await ok(users.you.api.GET("/items/{id}", { params: { path: { id: later.id } } })),
  ).toEqual(later);
  expect(await Bun.file(photo("later.webp")).text()).toBe("a photo from after");
});

test("a backup taken during writes is of one moment", async () => {
  const { api } = await shelf.signUp();
  const add = () => ok(api.POST("/items", { body: { title: "Tape", format: "VHS" } }));
  const writes = (async () => {
    for (let count = 0; count < 60; count += 1) await add();
  })();
  await Promise.all([takeBackup(shelf.deps, inBackups("busy")), writes]);

  await restoreFrom(shelf.deps, inBackups("busy"));
  expect((await ok(api.GET("/items"))).items).toHaveLength((await ok(api.GET("/me"))).itemCount);
});

test.each([
  [
    "a cut table",
    "tables/items.jsonl.gz",
    (file) => truncateSync(file, statSync(file).size - 100),
    /nothing was changed/,
  ],
  ["a missing table", "tables/users.jsonl.gz", rmSync, /nothing was changed/],
  ["a missing photo", "media/kept.webp", rmSync, /is incomplete/],
  ["no manifest", "backup.json", rmSync, /not a Shelf backup/],
])("a backup with %s is refused, and nothing changes", async (name, file, damage, refusal) => {
  cpSync(backup, inBackups(name), { recursive: true });
  damage(join(inBackups(name), file));
  const before = await everyRow();
  await expect(restoreFrom(shelf.deps, inBackups(name))).rejects.toThrow(refusal);
  expect(await everyRow()).toEqual(before);
});

test("in a shared database, what is not Shelf's is neither backed up nor touched", async () => {
  const run = async (statement) => (await shelf.deps.db.execute(statement)).rows;
  const listTables = "SELECT tablename FROM pg_tables WHERE schemaname = 'public'";
  const own = (await run(listTables)).map(({ tablename }) => tablename);
  await run("CREATE TABLE recipes (id serial PRIMARY KEY, name text)");
  await run("INSERT INTO recipes (name) VALUES ('Soup')");
  const { rowCounts } = await takeBackup(shelf.deps, inBackups("shared"));
  expect([...Object.keys(rowCounts), "shelf_migrations"].sort()).toEqual(own.sort());

  await run("INSERT INTO recipes (name) VALUES ('Stew')");
  await restoreFrom(shelf.deps, inBackups("shared"));
  await run("INSERT INTO recipes (name) VALUES ('Pie')");
  expect(await run("SELECT id FROM recipes ORDER BY id")).toEqual([
    { id: 1 },
    { id: 2 },
    { id: 3 },
  ]);

  await run("CREATE VIEW tapes AS SELECT title FROM items");
  await expect(restoreFrom(shelf.deps, backup)).rejects.toThrow(/nothing was changed.*depend/);
  await run("DROP VIEW tapes");
});

test("a backup never overwrites a folder", async () => {
  await expect(takeBackup(shelf.deps, backup)).rejects.toThrow(/already exists/);
});

test("the nightly backup runs once a day and keeps the newest, leaving others alone", async () => {
  shelf.clock.set("2030-03-01T03:07:00Z");
  for (let night = 0; night < 3; night += 1) {
    await Promise.all([takeNightlyBackup(shelf.deps, 2), takeNightlyBackup(shelf.deps, 2)]);
    shelf.clock.advance(DAY);
  }
  const names = readdirSync(shelf.deps.settings.backupsPath).sort();
  expect(names.filter((name) => /nightly|unfinished/.test(name))).toEqual([
    "nightly-2030-03-02",
    "nightly-2030-03-03",
  ]);
  expect(names).toContain("first");
});
