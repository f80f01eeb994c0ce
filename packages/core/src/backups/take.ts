import { existsSync } from "node:fs";
import { mkdir, mkdtemp, rename, rm } from "node:fs/promises";
import { dirname, join } from "node:path";

import { syncPath, syncTree } from "@shelf/db/disk";
import { failureCode, isDiskFull } from "@shelf/db/failures";
import { copyOut } from "@shelf/db/queries/copy-out";

import type { Infrastructure } from "../infrastructure";
import { copyPhotos, filesIn, type Manifest, mediaIn, writeManifest, writeTable } from "./folder";
import { keptRows } from "./kept-rows";

export const DRAFT = ".unfinished-";

/** A path in the backups folder, such as `manual-2027-01-06T10-15-00-000Z`. */
export function backupNamed(deps: Infrastructure, kind: "manual" | "before-restore"): string {
  return join(
    deps.settings.backupsPath,
    `${kind}-${deps.clock.now().toISOString().replace(/[:.]/g, "-")}`,
  );
}

async function fill(deps: Infrastructure, backup: string, previous?: string): Promise<Manifest> {
  const { mediaPath } = deps.settings;
  const linkFrom = previous ? [mediaPath, mediaIn(previous)] : [mediaPath];
  const folders = { from: mediaPath, to: mediaIn(backup), linkFrom };
  // Photos come and go while the tables are read, so both those before and those after are copied.
  const before = new Set(await filesIn(mediaPath));
  await copyPhotos(before, folders);
  const takenAt = deps.clock.now().toISOString();
  const outline = await copyOut(deps, (table, rows) =>
    writeTable(backup, table, keptRows(table, rows)),
  );
  await copyPhotos(new Set(await filesIn(mediaPath)).difference(before), folders);

  const manifest: Manifest = {
    format: 1,
    takenAt,
    ...outline,
    photos: (await filesIn(mediaIn(backup))).length,
  };
  await writeManifest(backup, manifest);
  return manifest;
}

async function createDraft(parent: string): Promise<string> {
  try {
    await mkdir(parent, { recursive: true });
    return await mkdtemp(join(parent, DRAFT));
  } catch (error) {
    if (isDiskFull(error)) throw error;
    // oxlint-disable-next-line preserve-caught-error -- the operator gets one plain line
    throw new Error(`${parent} is not a folder that Shelf can write to (${failureCode(error)}).`);
  }
}

/** The backup gets its name only once it is whole and on disk. It may share photos with `previous`. */
export async function takeBackup(
  deps: Infrastructure,
  backup: string,
  previous?: string,
): Promise<Manifest> {
  if (existsSync(backup)) throw new Error(`${backup} already exists. Name a new folder.`);
  const draft = await createDraft(dirname(backup));
  try {
    const manifest = await fill(deps, draft, previous);
    await syncTree(draft);
    await rename(draft, backup);
    syncPath(dirname(backup));
    return manifest;
  } finally {
    await rm(draft, { recursive: true, force: true });
  }
}
