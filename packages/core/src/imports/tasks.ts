// These run in a worker. They answer with text, which costs the server's event loop nothing to store.
import { createHash } from "node:crypto";

import type { ColumnChoice, ImportReading } from "@shelf/api/schemas/imports";
import type { NewBatch } from "@shelf/db/queries/import-batches";
import { readUnmatched } from "@shelf/importer/formats/unmatched";
import { type ReadRow, readRows } from "@shelf/importer/read-rows";
import { RefusedFile } from "@shelf/importer/refused-file";
import type { ReadingOptions } from "@shelf/importer/rows/entry";
import { setMeanings } from "@shelf/importer/rows/summary";
import type { ReadFile } from "@shelf/importer/table";

import { Refusal } from "../refusal";
import { compressJson, decompressJson } from "./compressed-json";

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

function piecesOf(text: string): string[] {
  return Array.from({ length: Math.ceil(text.length / CHARACTERS_PER_PIECE) }, (_, at) =>
    text.slice(at * CHARACTERS_PER_PIECE, (at + 1) * CHARACTERS_PER_PIECE),
  );
}

function prepareRows(file: ReadFile, options: ReadingOptions): PreparedRows {
  const batches: NewBatch[] = [];
  let rows: ReadRow[] = [];
  function endBatch(): void {
    const worksHash = hash(JSON.stringify(rows.map(({ works }) => works)));
    batches.push({
      position: batches.length * ROWS_PER_BATCH,
      rows: compressJson(rows),
      worksHash,
    });
    rows = [];
  }
  const reading = readRows(file, options, (row) => {
    if (rows.push(row) === ROWS_PER_BATCH) endBatch();
  });
  if (rows.length > 0) endBatch();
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
    const cells = piecesOf(compressJson(file));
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
  const file = decompressJson(cells.join("")) as ReadFile;
  setMeanings(file.tables, columns);
  try {
    return prepareRows(file, options);
  } catch (error) {
    throw asRefusal(error);
  }
}
