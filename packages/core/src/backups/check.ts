import { knownMigrations } from "@shelf/db/migrations";

import { filesIn, type Manifest, mediaIn, readManifest, readTable } from "./folder";

async function countRows(backup: string, table: string): Promise<number> {
  let rows = 0;
  for await (const batch of readTable(backup, table)) rows += batch.length;
  return rows;
}

/** Reads a backup through, and throws unless this server can restore it. */
export async function checkBackup(backup: string): Promise<Manifest> {
  const manifest = await readManifest(backup);
  if (manifest.schemaVersion > knownMigrations().length)
    throw new Error(`${backup} was made by a newer Shelf. Upgrade this server first.`);

  const photos = (await filesIn(mediaIn(backup))).length;
  if (photos < manifest.photos)
    throw new Error(
      `${backup} is incomplete: it holds ${photos} of its ${manifest.photos} photos.`,
    );

  for (const [table, expected] of Object.entries(manifest.rowCounts)) {
    const rows = await countRows(backup, table).catch(({ message }: Error) => {
      throw new Error(`The ${table} table of ${backup} cannot be read: ${message}`);
    });
    if (rows !== expected)
      throw new Error(
        `${backup} is incomplete: its ${table} table holds ${rows} of ${expected} rows.`,
      );
  }
  return manifest;
}
