import type {
  ImportCard,
  ImportReading,
  ImportRow,
  ImportSummary,
} from "@shelf/api/schemas/imports";
import type { Db } from "@shelf/db/database";
import { findBatches } from "@shelf/db/queries/import-batches";
import {
  editedTitles,
  findImport,
  listImports,
  type StoredImport,
} from "@shelf/db/queries/imports";
import type { ReadRow } from "@shelf/importer/read-rows";
import { IMPORT_LIMITS } from "@shelf/rules/limits";

import type { Infrastructure } from "../infrastructure";
import { parseNumberCursor } from "../paging";
import { Refusal } from "../refusal";
import { decompressJson } from "./compressed-json";
import { type PackageMatch, reviewRow } from "./package-match";

const PAGE_SIZE = 500;
const MATCHING_FAILED = "The server failed while matching this file. Choose it again.";

export async function ownImport(db: Db, ownerId: string, id: string): Promise<StoredImport> {
  const stored = await findImport(db, ownerId, id);
  if (!stored) throw new Refusal("NOT_FOUND");
  return stored;
}

export function summaryOf(stored: StoredImport): ImportSummary {
  const { id, name, fingerprint, revision, degraded, ended, unmatchedFrom } = stored;
  const reading = stored.reading as ImportReading;
  const total = reading.totals.items + reading.totals.wishes;
  return {
    ...reading,
    id,
    name,
    fingerprint,
    revision,
    degraded,
    createdAt: stored.createdAt.toISOString(),
    status: ended ?? (unmatchedFrom === null ? "ready" : "working"),
    problem: ended === "failed" ? MATCHING_FAILED : undefined,
    progress: { matched: unmatchedFrom ?? total, total },
  };
}

export async function ownImports({ db }: Infrastructure, ownerId: string): Promise<ImportCard[]> {
  return (await listImports(db, ownerId)).map(summaryOf);
}

export async function readImport(
  { db }: Infrastructure,
  ownerId: string,
  { id, cursor }: { id: string; cursor?: string },
): Promise<ImportSummary & { rows: ImportRow[]; nextCursor: string | null }> {
  const from = parseNumberCursor(cursor, IMPORT_LIMITS.rows) ?? 0;
  const stored = await ownImport(db, ownerId, id);
  const summary = summaryOf(stored);
  if (stored.ended) return { ...summary, rows: [], nextCursor: null };

  const rows: ImportRow[] = [];
  for (const batch of await findBatches(db, stored, from, PAGE_SIZE)) {
    if (batch.matches === null || batch.position !== from + rows.length) break;
    const read = decompressJson(batch.rows) as ReadRow[];
    const matches = decompressJson(batch.matches) as PackageMatch[];
    rows.push(...read.map((row, at) => reviewRow(row, matches[at]!)));
  }
  const next = from + rows.length;
  return { ...summary, rows, nextCursor: next < summary.progress.total ? `${next}` : null };
}

export async function editedSinceImport(
  { db }: Infrastructure,
  ownerId: string,
  id: string,
): Promise<string[]> {
  await ownImport(db, ownerId, id);
  return editedTitles(db, ownerId, id);
}
