import { mkdir, rm } from "node:fs/promises";
import { join } from "node:path";

import { syncTree } from "@shelf/db/disk";
import { describeFailure, failureCode } from "@shelf/db/failures";
import { copyIn } from "@shelf/db/queries/copy-in";
import { photoUrlsInUse } from "@shelf/db/queries/photos";

import type { Infrastructure } from "../infrastructure";
import { photoFileAt } from "../photos/files";
import { checkBackup } from "./check";
import { copyPhotos, filesIn, type Manifest, mediaIn, readTable } from "./folder";
import { backupNamed, takeBackup } from "./take";

const DEADLOCK = "40P01";
const TRIES = 5;

async function replaceTables(
  deps: Infrastructure,
  backup: string,
  manifest: Manifest,
  triesLeft = TRIES,
): Promise<string[]> {
  try {
    return await copyIn(deps.db, manifest, (table) => readTable(backup, table));
  } catch (error) {
    // A restore locks every table, so it can deadlock with a running server's request.
    if (failureCode(error) === DEADLOCK && triesLeft > 1)
      return replaceTables(deps, backup, manifest, triesLeft - 1);
    // oxlint-disable-next-line preserve-caught-error -- the message carries the cause
    throw new Error(
      `${backup} could not be restored, and nothing was changed: ${describeFailure(error)}`,
    );
  }
}

interface Restored {
  manifest: Manifest;
  undoWith: string;
  /** The emails of the backup's accounts that newer accounts have taken. */
  leftOut: string[];
}

/** Puts back all but the accounts themselves, after saving what the database and photos hold now. */
export async function restoreFrom(deps: Infrastructure, backup: string): Promise<Restored> {
  const { mediaPath } = deps.settings;
  const manifest = await checkBackup(backup);
  const undoWith = backupNamed(deps, "before-restore");
  await takeBackup(deps, undoWith);

  // Photos arrive first and leave last, so that no row ever names a missing one.
  const present = new Set(await filesIn(mediaPath));
  const missing = new Set(await filesIn(mediaIn(backup))).difference(present);
  await mkdir(mediaPath, { recursive: true });
  await copyPhotos(missing, { from: mediaIn(backup), to: mediaPath });
  await syncTree(mediaPath);
  const leftOut = await replaceTables(deps, backup, manifest);

  const inUse = new Set((await photoUrlsInUse(deps.db)).map((url) => photoFileAt(deps, url)));
  const files = [...present, ...missing].map((file) => join(mediaPath, file));
  for (const file of files) if (!inUse.has(file)) await rm(file, { force: true });
  return { manifest, undoWith, leftOut };
}
