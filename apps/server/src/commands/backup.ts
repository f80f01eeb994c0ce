import { resolve } from "node:path";

import type { Command } from "commander";

import type { Manifest } from "@shelf/core/backups/folder";
import { restoreFrom } from "@shelf/core/backups/restore";
import { backupNamed, takeBackup } from "@shelf/core/backups/take";

import type { Operator } from "./operator";

function contents({ rowCounts, photos }: Manifest): string {
  return `accounts: ${rowCounts.users}, items: ${rowCounts.items}, photos: ${photos}`;
}

export function addBackupCommands(program: Command, operator: Operator): void {
  program
    .command("backup")
    .description("copy the database and photos to a new folder")
    .argument("[folder]", "where to put it (default: inside the data folder's backups/)")
    .action((folder?: string) =>
      operator.run(async ({ core }) => {
        const backup = folder ? resolve(operator.folder, folder) : backupNamed(core, "manual");
        return `Backed up (${contents(await takeBackup(core, backup))}) to ${backup}`;
      }),
    );

  program
    .command("restore")
    .description("replace the database and photos with a backup, saving the present ones first")
    .argument("<folder>", "the backup")
    .action((folder: string) =>
      operator.run(async ({ core }) => {
        const { manifest, undoWith } = await restoreFrom(core, resolve(operator.folder, folder));
        return `Restored the backup of ${manifest.takenAt} (${contents(manifest)}).\nWhat it replaced is in ${undoWith}`;
      }),
    );
}
