import { mkdir, rm } from "node:fs/promises";
import { join } from "node:path";

import { syncTree } from "@shelf/db/disk";
import { failureCode, rootCause } from "@shelf/db/failures";
import { knownMigrations } from "@shelf/db/migrations";
import { copyIn } from "@shelf/db/queries/whole-database";

import type { Infrastructure } from "../infrastructure";
import { copyFiles, filesIn, type Manifest, mediaIn, readManifest, readTable } from "./folder";
import { backupNamed, takeBackup } from "./take";

const DEADLOCK = "40P01";
const TRIES = 5;

async function replaceTables(
  deps: Infrastructure,
  backup: string,
  manifest: Manifest,
  triesLeft = TRIES,
): Promise<void> {
  try {
    await copyIn(deps.db, manifest, (table) => readTable(backup, table));
  } catch (error) {
    // A restore locks every table, so it can deadlock with a running server's request.
    if (failureCode(error) === DEADLOCK && triesLeft > 1)
      return replaceTables(deps, backup, manifest, triesLeft - 1);
    const cause = rootCause(error);
    // oxlint-disable-next-line preserve-caught-error -- the message carries the cause
    throw new Error(
      `${backup} could not be restored, and nothing was changed: ${cause instanceof Error ? cause.message : "unknown cause"}.`,
    );
  }
}

/** Puts the database and photos back as they were, after saving what they hold now. */
export async function restoreFrom(
  deps: Infrastructure,
  backup: string,
): Promise<{ manifest: Manifest; undoWith: string }> {
  const { mediaPath } = deps.settings;
  const manifest = await readManifest(backup);
  const wanted = new Set(await filesIn(mediaIn(backup)));
  if (manifest.schemaVersion > knownMigrations().length) {
    throw new Error(`${backup} was made by a newer Shelf. Upgrade this server first.`);
  }
  if (wanted.size < manifest.photos) {
    throw new Error(
      `${backup} is incomplete: it holds ${wanted.size} of its ${manifest.photos} photos.`,
    );
  }

  const undoWith = backupNamed(deps, "before-restore");
  await takeBackup(deps, undoWith);

  // Photos arrive first and leave last, so that no row ever names a missing one.
  const present = new Set(await filesIn(mediaPath));
  await mkdir(mediaPath, { recursive: true });
  await copyFiles(mediaIn(backup), mediaPath, wanted.difference(present));
  await syncTree(mediaPath);
  await replaceTables(deps, backup, manifest);
  for (const file of present.difference(wanted)) await rm(join(mediaPath, file), { force: true });

  return { manifest, undoWith };
}
