import { mkdirSync, readdirSync, rmSync, statSync, utimesSync } from "node:fs";
import { join } from "node:path";

import { afterAll, beforeAll, beforeEach, expect, test, vi } from "vitest";

import { takeNightlyBackup } from "@shelf/core/backups/nightly";
import { restoreFrom } from "@shelf/core/backups/restore";
import { takeBackup } from "@shelf/core/backups/take";
import { ok } from "@shelf/test/client";
import { DAY } from "@shelf/test/clock";
import { asUpload, plainPhoto } from "@shelf/test/market";
import { startShelf } from "@shelf/test/shelf";

let shelf, folder;
beforeAll(async () => {
  shelf = await startShelf();
  folder = shelf.deps.settings.backupsPath;
});
beforeEach(() => {
  vi.restoreAllMocks();
  rmSync(folder, { recursive: true, force: true });
  shelf.clock.set("2030-02-28T03:07:00Z");
});
afterAll(() => shelf.stop());

const backups = () => readdirSync(folder).sort();
const night = (day) => `nightly-2030-03-0${day}`;

function leaveRoomFor(count) {
  const { write } = Bun;
  const noSpace = Object.assign(new Error("No space left on device"), { code: "ENOSPC" });
  vi.spyOn(Bun, "write").mockImplementation((...file) =>
    backups().length > count ? Promise.reject(noSpace) : write(...file),
  );
}

async function passNights(count, kept = 7) {
  for (let passed = 0; passed < count; passed += 1) {
    shelf.clock.advance(DAY);
    await takeNightlyBackup(shelf.deps, kept);
  }
}

test("it runs once a day and keeps the newest, leaving other backups alone", async () => {
  await takeBackup(shelf.deps, join(folder, "by-hand"));
  await passNights(2, 2);
  shelf.clock.advance(DAY);
  await Promise.all([takeNightlyBackup(shelf.deps, 2), takeNightlyBackup(shelf.deps, 2)]);
  expect(backups()).toEqual(["by-hand", night(2), night(3)]);
});

test("an unchanged photo takes room once, and each backup restores alone", async () => {
  const { api } = await shelf.signUp();
  const { avatarUrl } = await ok(api.POST("/me/avatar", asUpload(await plainPhoto())));
  await passNights(3);
  const copies = backups().map((name) => join(folder, name, avatarUrl.replace("/api", "")));
  expect(new Set(copies.map((copy) => statSync(copy).ino)).size).toBe(1);

  for (const lost of [
    shelf.deps.settings.mediaPath,
    join(folder, night(1)),
    join(folder, night(3)),
  ])
    rmSync(lost, { recursive: true });
  await restoreFrom(shelf.deps, join(folder, night(2)));
  expect((await fetch(shelf.url + avatarUrl)).status).toBe(200);
});

test("on a full disk, an abandoned draft and then the oldest backups make room", async () => {
  await passNights(4);
  mkdirSync(join(folder, ".unfinished-killed"));
  utimesSync(join(folder, ".unfinished-killed"), 0, 0);
  leaveRoomFor(3);
  await passNights(1);
  expect(backups()).toEqual([night(3), night(4), night(5)]);
});

test("the last good backup is never removed, even where a newer one is damaged", async () => {
  await passNights(3);
  rmSync(join(folder, night(3), "tables/items.jsonl.gz"));
  leaveRoomFor(1);
  await expect(passNights(1)).rejects.toThrow(/No space/);
  expect(backups()).toEqual([night(2)]);
});
