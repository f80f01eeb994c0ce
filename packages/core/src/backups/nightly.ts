import { existsSync } from "node:fs";
import { mkdir, readdir, rm, stat } from "node:fs/promises";
import { join } from "node:path";

import { isDiskFull } from "@shelf/db/failures";

import type { Infrastructure } from "../infrastructure";
import { checkBackup } from "./check";
import { DRAFT, takeBackup } from "./take";

const NIGHTLY = "nightly-";
const ABANDONED_AFTER_MS = 6 * 60 * 60_000;

const remove = (backup: string): Promise<void> => rm(backup, { recursive: true, force: true });

async function newestFirst(folder: string, prefix: string): Promise<string[]> {
  const names = (await readdir(folder)).filter((name) => name.startsWith(prefix));
  return names
    .sort()
    .reverse()
    .map((name) => join(folder, name));
}

async function removeAbandonedDrafts(folder: string): Promise<void> {
  for (const draft of await newestFirst(folder, DRAFT)) {
    // Another process may have just finished it.
    const found = await stat(draft).catch(() => undefined);
    if (found && Date.now() - found.mtimeMs > ABANDONED_AFTER_MS) await remove(draft);
  }
}

/** The oldest backup that is not the last good one. */
async function oldestSpare(backups: string[]): Promise<string | undefined> {
  for (const backup of backups) {
    if (await checkBackup(backup).catch(() => false))
      return backups.findLast((other) => other !== backup);
  }
  return backups.slice(1).at(-1);
}

async function takeMakingRoom(deps: Infrastructure, backup: string): Promise<void> {
  const earlier = await newestFirst(deps.settings.backupsPath, NIGHTLY);
  try {
    await takeBackup(deps, backup, earlier[0]);
  } catch (error) {
    const anotherProcessTookIt = existsSync(backup);
    if (anotherProcessTookIt) return;
    const spare = isDiskFull(error) && (await oldestSpare(earlier));
    if (!spare) throw error;
    deps.log.warn(`The disk is full, so ${spare} makes room for today's backup`);
    await remove(spare);
    await takeMakingRoom(deps, backup);
  }
}

/** Takes the day's backup unless it is there already, then keeps only the newest `kept`. */
export async function takeNightlyBackup(deps: Infrastructure, kept: number): Promise<void> {
  const { backupsPath } = deps.settings;
  const backup = join(backupsPath, NIGHTLY + deps.clock.now().toISOString().slice(0, 10));
  if (kept === 0 || existsSync(backup)) return;
  await mkdir(backupsPath, { recursive: true });
  await removeAbandonedDrafts(backupsPath);
  await takeMakingRoom(deps, backup);
  const others = (await newestFirst(backupsPath, NIGHTLY)).filter((other) => other !== backup);
  for (const old of others.slice(kept - 1)) await remove(old);
}
