// These run in a worker. They answer with text, which costs the server's event loop nothing to store.
import { createHash } from "node:crypto";
import { gunzipSync, gzipSync } from "node:zlib";

import type { ColumnChoice, ImportReading } from "@shelf/api/schemas/imports";
import type { NewBatch } from "@shelf/db/queries/import-batches";
import { readUnmatched } from "@shelf/importer/formats/unmatched";
import { readRows } from "@shelf/importer/read-rows";
import { RefusedFile } from "@shelf/importer/refused-file";
import type { ReadingOptions } from "@shelf/importer/rows/entry";
import { setMeanings } from "@shelf/importer/rows/summary";
import type { ReadFile } from "@shelf/importer/table";

import { Refusal } from "../refusal";

const ROWS_PER_BATCH = 100;
const CHARACTERS_PER_PIECE = 128 * 1024;

export interface PreparedRows {
  reading: ImportReading;
  batches: NewBatch[];
}

/** An uploaded file, or the JSON of an owner's rows that have no contents. */
export type ImportInput = Uint8Array | string;

function hash(data: Uint8Array | string): string {
  return createHash("sha256").update(data).digest("base64url");
}

function starts(length: number, step: number): number[] {
  return Array.from({ length: Math.ceil(length / step) }, (_, at) => at * step);
}

function prepareRows(file: ReadFile, options: ReadingOptions): PreparedRows {
  const { rows, reading } = readRows(file, options);
  const batches = starts(rows.length, ROWS_PER_BATCH).map((position) => {
    const batch = rows.slice(position, position + ROWS_PER_BATCH);
    const worksHash = hash(JSON.stringify(batch.map(({ works }) => works)));
    return { position, rows: JSON.stringify(batch), worksHash };
  });
  return { reading, batches };
}

function asRefusal(error: unknown): unknown {
  if (!(error instanceof RefusedFile)) return error;
  return new Refusal(error.code, { issues: [{ field: "file", message: error.message }] });
}

export async function readNewImport({
  input,
  ...options
}: ReadingOptions & { input: ImportInput }): Promise<
  PreparedRows & { fingerprint: string; cells: string[] }
> {
  try {
    // Its libraries are large, and only workers need them.
    const { readFile } = await import("@shelf/importer/read-file");
    const file = typeof input === "string" ? readUnmatched(input) : await readFile(input);
    const packed = gzipSync(JSON.stringify(file), { level: 1 }).toString("base64");
    const cells = starts(packed.length, CHARACTERS_PER_PIECE).map((at) =>
      packed.slice(at, at + CHARACTERS_PER_PIECE),
    );
    return { ...prepareRows(file, options), fingerprint: hash(input), cells };
  } catch (error) {
    throw asRefusal(error);
  }
}

export function readImportAgain({
  cells,
  columns,
  ...options
}: ReadingOptions & { cells: string[]; columns: ColumnChoice[] }): PreparedRows {
  const file: ReadFile = JSON.parse(gunzipSync(Buffer.from(cells.join(""), "base64")).toString());
  setMeanings(file.tables, columns);
  try {
    return prepareRows(file, options);
  } catch (error) {
    throw asRefusal(error);
  }
}
