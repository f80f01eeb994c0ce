import { existsSync } from "node:fs";
import { mkdir, mkdtemp, readdir, rename, rm, stat } from "node:fs/promises";
import { dirname, join } from "node:path";

import { syncPath, syncTree } from "@shelf/db/disk";
import { copyOut } from "@shelf/db/queries/whole-database";

import type { Infrastructure } from "../infrastructure";
import { copyFiles, filesIn, type Manifest, mediaIn, writeManifest, writeTable } from "./folder";

const DRAFT = ".unfinished-";
const NIGHTLY = "nightly-";
const ABANDONED_AFTER_MS = 24 * 60 * 60_000;

/** A path in the backups folder, such as `manual-2027-01-06T10-15-00-000Z`. */
export function backupNamed(deps: Infrastructure, kind: "manual" | "before-restore"): string {
  return join(
    deps.settings.backupsPath,
    `${kind}-${deps.clock.now().toISOString().replace(/[:.]/g, "-")}`,
  );
}

async function fill(deps: Infrastructure, backup: string): Promise<Manifest> {
  const { mediaPath } = deps.settings;
  // Photos come and go while the tables are read, so both those before and those after are copied.
  const before = new Set(await filesIn(mediaPath));
  await copyFiles(mediaPath, mediaIn(backup), before);
  const takenAt = deps.clock.now().toISOString();
  const outline = await copyOut(deps.db, (table, rows) => writeTable(backup, table, rows));
  await copyFiles(mediaPath, mediaIn(backup), new Set(await filesIn(mediaPath)).difference(before));

  const manifest: Manifest = {
    format: 1,
    takenAt,
    ...outline,
    photos: (await filesIn(mediaIn(backup))).length,
  };
  await writeManifest(backup, manifest);
  return manifest;
}

/** The backup gets its name only once it is whole and on disk. */
export async function takeBackup(deps: Infrastructure, backup: string): Promise<Manifest> {
  if (existsSync(backup)) throw new Error(`${backup} already exists. Name a new folder.`);
  await mkdir(dirname(backup), { recursive: true });
  const draft = await mkdtemp(join(dirname(backup), DRAFT));
  try {
    const manifest = await fill(deps, draft);
    await syncTree(draft);
    await rename(draft, backup);
    syncPath(dirname(backup));
    return manifest;
  } finally {
    await rm(draft, { recursive: true, force: true });
  }
}

async function rotate(folder: string, kept: number): Promise<void> {
  const names = (await readdir(folder)).toSorted();
  const unwanted = names.filter((name) => name.startsWith(NIGHTLY)).slice(0, -kept);
  for (const draft of names.filter((name) => name.startsWith(DRAFT))) {
    const { mtimeMs } = await stat(join(folder, draft));
    if (Date.now() - mtimeMs > ABANDONED_AFTER_MS) unwanted.push(draft);
  }
  for (const name of unwanted) await rm(join(folder, name), { recursive: true, force: true });
}

/** Takes the day's backup unless it is there already, then keeps only the newest `kept`. */
export async function takeNightlyBackup(deps: Infrastructure, kept: number): Promise<void> {
  const { backupsPath } = deps.settings;
  const backup = join(backupsPath, NIGHTLY + deps.clock.now().toISOString().slice(0, 10));
  if (kept === 0 || existsSync(backup)) return;
  await takeBackup(deps, backup).catch((error: unknown) => {
    const anotherProcessTookIt = existsSync(backup);
    if (!anotherProcessTookIt) throw error;
  });
  await rotate(backupsPath, kept);
}
