import type { RowBatches } from "@shelf/db/queries/copy-out";

import { expiredFields } from "../imports/expiry";

/** An imported file's text and callers' addresses are kept for less time than a backup may be. */
const SAVED_EMPTY = ["import_cells", "import_batches", "rate_counts"];

/** Nothing for an import that is only half stored. */
function asExpiredImport(line: string): string | [] {
  const row: { revision: string | null; reading: unknown } = JSON.parse(line);
  return row.revision ? JSON.stringify({ ...row, ...expiredFields(row.reading) }) : [];
}

/** What a backup keeps of a table. */
export async function* keptRows(table: string, batches: RowBatches): RowBatches {
  if (SAVED_EMPTY.includes(table)) return;
  for await (const batch of batches) {
    const kept = table === "imports" ? batch.flatMap(asExpiredImport) : batch;
    if (kept.length > 0) yield kept;
  }
}
