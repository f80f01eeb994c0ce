// A backup is a folder: backup.json, tables/<name>.jsonl.gz and media/.
import { createWriteStream, existsSync } from "node:fs";
import { constants, copyFile, mkdir, readdir } from "node:fs/promises";
import { dirname, join, relative } from "node:path";
import { pipeline } from "node:stream/promises";
import { createGzip } from "node:zlib";

import { z } from "zod";

import { failureCode } from "@shelf/db/failures";
import type { RowBatches } from "@shelf/db/queries/whole-database";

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
  const stored: unknown = await Bun.file(manifestIn(backup))
    .json()
    .catch(() => undefined);
  const { data } = manifestSchema.safeParse(stored);
  if (!data) throw new Error(`${backup} is not a Shelf backup: it has no readable backup.json.`);
  return data;
}

export async function writeTable(
  backup: string,
  table: string,
  batches: RowBatches,
): Promise<void> {
  async function* lines(): AsyncIterable<string> {
    for await (const batch of batches) yield `${batch.join("\n")}\n`;
  }
  const file = tableIn(backup, table);
  await mkdir(dirname(file), { recursive: true });
  await pipeline(lines, createGzip({ level: 3 }), createWriteStream(file));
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
    yield lines;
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

/** Someone may delete a photo while this runs, which is no fault. */
export async function copyFiles(from: string, to: string, files: Iterable<string>): Promise<void> {
  for (const file of files) {
    await mkdir(dirname(join(to, file)), { recursive: true });
    await copyFile(join(from, file), join(to, file), constants.COPYFILE_FICLONE).catch(
      (error: unknown) => {
        if (failureCode(error) !== "ENOENT") throw error;
      },
    );
  }
}
