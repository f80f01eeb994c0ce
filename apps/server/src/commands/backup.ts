import { resolve } from "node:path";

import type { Command } from "commander";

import type { Manifest } from "@shelf/core/backups/folder";
import { restoreFrom } from "@shelf/core/backups/restore";
import { backupNamed, takeBackup } from "@shelf/core/backups/take";

import type { CommandRunner } from "./runner";

function contents({ rowCounts, photos }: Manifest): string {
  return `accounts: ${rowCounts.users}, items: ${rowCounts.items}, photos: ${photos}`;
}

export function addBackupCommands(program: Command, runner: CommandRunner): void {
  program
    .command("backup")
    .description("copy the database and photos to a new folder")
    .argument("[folder]", "where to put it (default: inside the data folder's backups/)")
    .action((folder?: string) =>
      runner.run(async ({ deps }) => {
        const backup = folder ? resolve(runner.folder, folder) : backupNamed(deps, "manual");
        return `Backed up (${contents(await takeBackup(deps, backup))}) to ${backup}`;
      }),
    );

  program
    .command("restore")
    .description("replace the database and photos with a backup, saving the present ones first")
    .argument("<folder>", "the backup")
    .action((folder: string) =>
      runner.run(async ({ deps }) => {
        const { manifest, undoWith } = await restoreFrom(deps, resolve(runner.folder, folder));
        return `Restored the backup of ${manifest.takenAt} (${contents(manifest)}).\nWhat it replaced is in ${undoWith}`;
      }),
    );
}
