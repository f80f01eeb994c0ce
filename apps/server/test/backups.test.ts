import {
  cpSync,
  existsSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  truncateSync,
} from "node:fs";
import { join } from "node:path";
import { gunzipSync } from "node:zlib";

import { afterAll, beforeAll, expect, test } from "vitest";

import { restoreFrom } from "@shelf/core/backups/restore";
import { takeBackup } from "@shelf/core/backups/take";
import { copyOut } from "@shelf/db/queries/copy-out";
import { ok } from "@shelf/test/client";
import { seedDemo } from "@shelf/test/demo/seed";
import { finishedImport, uploadImport } from "@shelf/test/imports";
import { asUpload, listItem, plainPhoto } from "@shelf/test/market";
import { seedShelf, setPro } from "@shelf/test/seed";
import { startShelf } from "@shelf/test/shelf";

const AWKWARD = 'Line one\nline two\u2028"quoted", back\\slash, 기생충 🎞️';
let shelf, users, backup, atBackup, keptPhoto;

async function everyRow(afterEachBatch) {
  const tables = {};
  await copyOut(shelf.deps, async (table, batches) => {
    tables[table] = [];
    for await (const batch of batches) {
      tables[table].push(...batch);
      await afterEachBatch?.(table);
    }
    tables[table].sort();
  });
  // A restore changes the epoch on purpose.
  delete tables.installation;
  return tables;
}

const at = (id) => ({ params: { path: { id } } });
const photo = (name) => join(shelf.deps.settings.mediaPath, name);
const inBackups = (name) => join(shelf.deps.settings.backupsPath, name);
const addTape = (notes) =>
  ok(users.you.api.POST("/items", { body: { title: "Tape", format: "VHS", notes } }));

/** Gives its path in the media folder. */
async function addPhoto() {
  const { api } = users.you;
  const upload = { ...at((await listItem(api)).id), ...asUpload(await plainPhoto()) };
  const { photoUrls } = await ok(api.POST("/listings/{id}/photos", upload));
  return photoUrls[0].replace("/api/media/", "");
}

beforeAll(async () => {
  shelf = await startShelf();
  users = await seedDemo(shelf);
  await addTape(AWKWARD);
  await seedShelf(shelf, users.theo.id, 4500, () => ({ notes: AWKWARD }));
  keptPhoto = await addPhoto();
  backup = inBackups("first");
  atBackup = await everyRow();
  await takeBackup(shelf.deps, backup);
});
afterAll(() => shelf.stop());

test("a restore brings back every row and photo, and the running server carries on", async () => {
  const later = await addTape("after the backup");
  const laterPhoto = await addPhoto();
  rmSync(photo(keptPhoto));

  const { undoWith } = await restoreFrom(shelf.deps, backup);
  expect(await everyRow()).toEqual(atBackup);
  expect([existsSync(photo(keptPhoto)), existsSync(photo(laterPhoto))]).toEqual([true, false]);
  const { itemCount } = await ok(users.you.api.GET("/me"));
  await addTape("after the restore");
  expect((await ok(users.you.api.GET("/me"))).itemCount).toBe(itemCount + 1);

  await restoreFrom(shelf.deps, undoWith);
  expect(await ok(users.you.api.GET("/items/{id}", at(later.id)))).toEqual(later);
  expect(existsSync(photo(laterPhoto))).toBe(true);
});

test("a backup is of one moment, and others write while it is read", async () => {
  const { api, id } = await shelf.signUp();
  await setPro(shelf, id, null);
  const ids = await seedShelf(shelf, id, 400);
  const leaver = await shelf.signUp();
  const before = await everyRow();

  const during = await everyRow(async (table) => {
    if (table !== "items" || ids.length < 380) return;
    for (const notes of ["Once", "Twice"])
      await ok(api.PATCH("/items/{id}", { ...at(ids.at(-1)), body: { notes } }));
    await ok(api.DELETE("/items/{id}", at(ids.pop())));
    await ok(api.DELETE("/items/{id}", at(ids.shift())));
    await ok(api.POST("/items", { body: { title: "Tape", format: "VHS" } }));
    await shelf.deps.db.execute("UPDATE items SET notes = 'Already read' WHERE ctid < '(1,0)'");
    await leaver.api.DELETE("/me");
    await shelf.deps.db.execute("VACUUM items");
  });
  expect(ids.length).toBeLessThan(380);
  expect(during).toEqual(before);
});

test.each([
  [
    "a cut table",
    "tables/items.jsonl.gz",
    (file) => truncateSync(file, statSync(file).size - 100),
    /The items table of .* cannot be read/,
  ],
  ["a missing table", "tables/users.jsonl.gz", rmSync, /The users table of .* cannot be read/],
  ["no photos", "media", (folder) => rmSync(folder, { recursive: true }), /is incomplete/],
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

test("a backup holds no caller's address or imported text, and an import comes back expired", async () => {
  const { api } = users.you;
  const file = await uploadImport(api, "Title,Format,No\0tes\nNever Added,DVD,Un\0readable");
  const { name, totals } = await finishedImport(api, file);
  await takeBackup(shelf.deps, inBackups("imported"));

  const tables = inBackups("imported/tables");
  const holding = (text) =>
    readdirSync(tables).filter((table) =>
      gunzipSync(readFileSync(join(tables, table))).includes(text),
    );
  expect(holding(name)).toEqual(["imports.jsonl.gz"]);
  expect([...holding("Never Added"), ...holding("|127.")]).toEqual([]);

  await restoreFrom(shelf.deps, inBackups("imported"));
  expect(await finishedImport(api, file)).toMatchObject({ status: "expired", name, totals });
});

test("a backup never overwrites a folder", async () => {
  await expect(takeBackup(shelf.deps, backup)).rejects.toThrow(/already exists/);
});
