import { existsSync } from "node:fs";
import { resolve } from "node:path";

import type { Command } from "commander";

import type { Manifest } from "@shelf/core/backups/folder";
import { restoreFrom } from "@shelf/core/backups/restore";
import { backupNamed, takeBackup } from "@shelf/core/backups/take";
import type { Infrastructure } from "@shelf/core/infrastructure";
import { photoUrlsInUse } from "@shelf/db/queries/photos";

import type { CommandRunner } from "./runner";

function contents({ rowCounts, photos }: Manifest): string {
  return `accounts: ${rowCounts.users}, items: ${rowCounts.items}, photos: ${photos}`;
}

async function restore(deps: Infrastructure, backup: string): Promise<string> {
  const { manifest, undoWith, leftOut } = await restoreFrom(deps, backup);
  return [
    `Restored the backup of ${manifest.takenAt} (${contents(manifest)}).`,
    ...leftOut.map((email) => `Left out its account ${email}: a newer account has that email.`),
    `What it replaced is in ${undoWith}`,
  ].join("\n");
}

export function addBackupCommands(program: Command, runner: CommandRunner): void {
  program
    .command("backup")
    .description("copy the database and photos to a new folder")
    .argument("[folder]", "where to put it (default: inside the data folder's backups/)")
    .action((folder?: string) =>
      runner.run(async ({ deps }) => {
        const { mediaPath } = deps.settings;
        if (!existsSync(mediaPath) && (await photoUrlsInUse(deps.db)).length > 0)
          throw new Error(
            `The photos are not in ${mediaPath}. Run this with the server's DATA_PATH.`,
          );
        const backup = folder ? resolve(runner.folder, folder) : backupNamed(deps, "manual");
        return `Backed up (${contents(await takeBackup(deps, backup))}) to ${backup}`;
      }),
    );

  program
    .command("restore")
    .description("go back to a backup, keeping the present accounts and saving all else first")
    .argument("<folder>", "the backup")
    .action((folder: string) =>
      runner.run(({ deps }) => restore(deps, resolve(runner.folder, folder)), { mayCreate: true }),
    );
}
