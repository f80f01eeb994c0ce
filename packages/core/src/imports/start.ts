import { randomUUID } from "node:crypto";

import type { ImportAnswers } from "@shelf/api/schemas/imports";
import { withOwnerLock } from "@shelf/db/queries/collection";
import { insertBatches, insertCells } from "@shelf/db/queries/import-batches";
import {
  findWorkingImport,
  insertImport,
  unmatchedRowsJson,
  updateImport,
} from "@shelf/db/queries/imports";
import { DEFAULT_CURRENCY } from "@shelf/rules/currencies";
import { dateOrderOf } from "@shelf/rules/day";
import { IMPORT_LIMITS, MAX_LENGTH } from "@shelf/rules/limits";
import { readable } from "@shelf/rules/readable";

import type { Dependencies } from "../dependencies";
import { Refusal } from "../refusal";
import { forgetImport, keepWithinAllowance } from "./expiry";
import { type ImportInput, readNewImport } from "./tasks";

interface Start extends Partial<Pick<ImportAnswers, "list" | "currency">> {
  locale?: string;
}

const LATEST_TIME_ZONE_MS = 14 * 60 * 60 * 1000;

/** The date where it is latest, so that nobody's purchase of today is in the future. */
export function latestDay(now: Date): string {
  return new Date(now.getTime() + LATEST_TIME_ZONE_MS).toISOString().slice(0, 10);
}

async function start(
  deps: Dependencies,
  ownerId: string,
  {
    input,
    name,
    locale = "en-US",
    list = "items",
    currency = DEFAULT_CURRENCY,
  }: Start & { input: ImportInput; name: string },
): Promise<{ id: string }> {
  const { db, workers } = deps;
  const [id, revision, now] = [randomUUID(), randomUUID(), deps.clock.now()];
  const answers = { list, currency, format: null, condition: null, dateOrder: dateOrderOf(locale) };
  const options = { importId: id, locale, today: latestDay(now), answers };
  const { fingerprint, reading, cells, batches } = await workers.run(ownerId, readNewImport, {
    input,
    ...options,
  });

  const working = await findWorkingImport(db, ownerId);
  // The same file again is a request whose answer was lost.
  if (working?.fingerprint === fingerprint) return { id: working.id };
  if (working) throw new Refusal("IMPORT_RUNNING");

  const storedBytes = [...cells, ...batches.map(({ rows }) => rows)].reduce(
    (sum, text) => sum + text.length,
    0,
  );
  await insertImport(db, {
    id,
    ownerId,
    name,
    fingerprint,
    locale,
    reading,
    storedBytes,
    createdAt: now,
    workedAt: now,
  });
  try {
    await insertCells(db, id, cells);
    await insertBatches(db, { id, revision }, batches);
    await withOwnerLock(db, ownerId, async (tx) => {
      if (await findWorkingImport(tx, ownerId)) throw new Refusal("IMPORT_RUNNING");
      await updateImport(tx, id, { revision });
    });
  } catch (error) {
    await forgetImport(db, id);
    throw error;
  }
  deps.importMatcher.start({ id, ownerId });
  await keepWithinAllowance(db, ownerId, id);
  return { id };
}

export async function importFile(
  deps: Dependencies,
  ownerId: string,
  { file, name = file.name, ...rest }: Start & { file: File; name?: string },
): Promise<{ id: string }> {
  const input = new Uint8Array(await file.arrayBuffer());
  return start(deps, ownerId, {
    ...rest,
    input,
    name: readable(name ?? "", MAX_LENGTH.title),
  });
}

export async function importUnmatched(
  deps: Dependencies,
  ownerId: string,
  { importId, locale }: { importId?: string; locale?: string },
): Promise<{ id: string }> {
  const input = await unmatchedRowsJson(deps.db, ownerId, { importId, limit: IMPORT_LIMITS.rows });
  return start(deps, ownerId, { input, locale, name: "" });
}
