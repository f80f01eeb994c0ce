import fs from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { sql } from "drizzle-orm";
import { afterAll, afterEach, beforeAll, expect, test, vi } from "vitest";

import { openEmbedded } from "../src/engines/embedded";
import { openOnDisk } from "../src/engines/pglite-session";
import { isDatabaseUnreachable, isDiskFull } from "../src/failures";
import { migrate } from "../src/migrations";

const folder = fs.mkdtempSync(join(tmpdir(), "shelf-"));
let database;
const run = async (statement) => (await database.db.execute(sql.raw(statement))).rows;

/** The files that are synced from now on. */
function watchSyncs() {
  const synced = new Set();
  for (const name of ["fsync", "fsyncSync"]) {
    const sync = fs[name];
    vi.spyOn(fs, name).mockImplementation((descriptor, done) => {
      synced.add(fs.fstatSync(descriptor).ino);
      sync(descriptor, done);
    });
  }
  return (...path) => synced.has(fs.statSync(join(folder, ...path)).ino);
}

let syncedAtFirstStart;
beforeAll(async () => {
  fs.mkdirSync(join(folder, "database.new"));
  fs.writeFileSync(
    join(folder, "database.new", "PG_VERSION"),
    "left by a first start that was cut off",
  );
  syncedAtFirstStart = watchSyncs();
  // On this thread, where the tests can watch its use of the disk.
  database = await openEmbedded(folder, openOnDisk);
  vi.restoreAllMocks();
  await run("CREATE TABLE notes (id int PRIMARY KEY, body text)");
});
afterEach(() => vi.restoreAllMocks());
afterAll(async () => {
  await database.close();
  fs.rmSync(folder, { recursive: true });
});

test("a first start syncs its files and their folder, and clears a start that was cut off", () => {
  expect(syncedAtFirstStart("database", "PG_VERSION")).toBe(true);
  expect(syncedAtFirstStart("database", "global", "pg_filenode.map")).toBe(true);
  expect(syncedAtFirstStart(".")).toBe(true);
  expect(fs.existsSync(join(folder, "database.new"))).toBe(false);
});

test("a commit syncs the write-ahead log before it returns", async () => {
  const wasSynced = watchSyncs();
  await run("INSERT INTO notes VALUES (1, 'kept')");
  const [{ segment }] = await run("SELECT pg_walfile_name(pg_current_wal_lsn()) AS segment");
  expect(wasSynced("database", "pg_wal", segment)).toBe(true);
});

test("only one process can open the folder", async () => {
  await expect(openEmbedded(folder)).rejects.toThrow(/Another Shelf server is using/);
});

test("vacuuming keeps a much-edited table from growing", async () => {
  await run(
    "CREATE TABLE churn AS SELECT n, repeat('x', 200) AS body FROM generate_series(1, 2000) n",
  );
  const size = async () => (await run("SELECT pg_relation_size('churn')::int AS bytes"))[0].bytes;
  const atFirst = await size();
  for (let round = 0; round < 6; round += 1) {
    await run("UPDATE churn SET n = n + 1");
    await database.vacuum();
  }
  expect(await size()).toBeLessThan(2.5 * atFirst);
});

test("a full disk fails writes by name, and with free space again all acknowledged rows are there", async () => {
  const heard = [];
  await database.notifications.listen("bell", (payload) => heard.push(payload));
  await run("INSERT INTO notes VALUES (2, 'before')");

  vi.spyOn(fs, "statfsSync").mockReturnValue({ bavail: 0, bsize: 4096 });
  vi.spyOn(fs, "writeSync").mockImplementation(() => {
    throw Object.assign(new Error("no space left on device"), { code: "ENOSPC" });
  });
  for (const id of [3, 4]) {
    await expect(run(`INSERT INTO notes VALUES (${id}, 'refused')`)).rejects.toSatisfy(isDiskFull);
  }
  vi.restoreAllMocks();

  await run("INSERT INTO notes VALUES (5, 'after')");
  expect(await run("SELECT body FROM notes WHERE id > 1 ORDER BY id")).toEqual([
    { body: "before" },
    { body: "after" },
  ]);
  await run("NOTIFY bell, 'still listening'");
  await expect.poll(() => heard).toEqual(["still listening"]);
});

test("in its own thread too, the next query after a panic starts it again", async () => {
  await database.close();
  database = await openEmbedded(folder);
  const control = join(folder, "database", "global", "pg_control");
  fs.renameSync(control, `${control}.away`);
  await expect(run("CHECKPOINT")).rejects.toSatisfy(isDatabaseUnreachable);
  fs.renameSync(`${control}.away`, control);
  expect(await run("SELECT body FROM notes WHERE id = 1")).toEqual([{ body: "kept" }]);
});

test("a database from a newer release is left alone", async () => {
  await run("INSERT INTO shelf_migrations VALUES ('from the future')");
  await expect(migrate(database.db)).rejects.toThrow(/newer Shelf/);
});
