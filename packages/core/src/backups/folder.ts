// A backup is a folder: backup.json, tables/<name>.jsonl.gz and media/.
import { createWriteStream, existsSync } from "node:fs";
import { constants, copyFile, link, mkdir, readdir } from "node:fs/promises";
import { dirname, join, relative } from "node:path";
import { pipeline } from "node:stream/promises";
import { createGzip } from "node:zlib";

import { z } from "zod";

import { failureCode } from "@shelf/db/failures";
import type { RowBatches } from "@shelf/db/queries/copy-out";

const manifestSchema = z.object({
  format: z.literal(1),
  takenAt: z.iso.datetime(),
  schemaVersion: z.int().positive(),
  rowCounts: z.record(z.string(), z.int()),
  sequences: z.record(z.string(), z.string()),
  photos: z.int(),
});
export type Manifest = z.infer<typeof manifestSchema>;

const manifestIn = (backup: string): string => join(backup, "backup.json");
const tableIn = (backup: string, table: string): string =>
  join(backup, "tables", `${table}.jsonl.gz`);
export const mediaIn = (backup: string): string => join(backup, "media");

export async function writeManifest(backup: string, manifest: Manifest): Promise<void> {
  await Bun.write(manifestIn(backup), JSON.stringify(manifest, null, 2));
}

export async function readManifest(backup: string): Promise<Manifest> {
  try {
    return manifestSchema.parse(await Bun.file(manifestIn(backup)).json());
  } catch (error) {
    if (failureCode(error) === "EACCES") throw error;
    const fault = existsSync(manifestIn(backup))
      ? "its backup.json is damaged"
      : "it has no backup.json";
    const problem = existsSync(backup) ? `is not a Shelf backup: ${fault}` : "does not exist";
    // oxlint-disable-next-line preserve-caught-error -- the operator gets one plain line
    throw new Error(`${backup} ${problem}.`);
  }
}

/** Gives the number of rows. */
export async function writeTable(
  backup: string,
  table: string,
  batches: RowBatches,
): Promise<number> {
  let rows = 0;
  async function* lines(): AsyncIterable<string> {
    for await (const batch of batches) {
      rows += batch.length;
      yield `${batch.join("\n")}\n`;
    }
  }
  const file = tableIn(backup, table);
  await mkdir(dirname(file), { recursive: true });
  await pipeline(lines, createGzip({ level: 3 }), createWriteStream(file));
  return rows;
}

/** Splits at line feeds alone. Node's readline also splits at U+2028, which a note may hold. */
export async function* readTable(backup: string, table: string): RowBatches {
  const text = Bun.file(tableIn(backup, table))
    .stream()
    .pipeThrough(new DecompressionStream("gzip"))
    .pipeThrough(new TextDecoderStream());
  let unfinished = "";
  for await (const chunk of text) {
    const lines = (unfinished + chunk).split("\n");
    unfinished = lines.pop() ?? "";
    if (lines.length > 0) yield lines;
  }
}

/** Paths within `folder`. */
export async function filesIn(folder: string): Promise<string[]> {
  if (!existsSync(folder)) return [];
  const entries = await readdir(folder, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map((file) => relative(folder, join(file.parentPath, file.name)));
}

async function linkFromAny(folders: string[], file: string, target: string): Promise<boolean> {
  for (const folder of folders) {
    const failure = await link(join(folder, file), target).catch((error: unknown) => error);
    if (!failure) return true;
  }
  return false;
}

/**
 * A photo's file never changes, so where a folder of `linkFrom` has it on the same disk, a hard link
 * takes the place of a copy. Someone may delete a photo while this runs, which is no fault.
 */
export async function copyPhotos(
  files: Iterable<string>,
  { from, to, linkFrom = [] }: { from: string; to: string; linkFrom?: string[] },
): Promise<void> {
  for (const file of files) {
    const target = join(to, file);
    await mkdir(dirname(target), { recursive: true });
    if (await linkFromAny(linkFrom, file, target)) continue;
    await copyFile(join(from, file), target, constants.COPYFILE_FICLONE).catch((error: unknown) => {
      if (failureCode(error) !== "ENOENT") throw error;
    });
  }
}
