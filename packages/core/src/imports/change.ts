import { randomUUID } from "node:crypto";

import type { ColumnChoice, ImportAnswers, ImportSummary } from "@shelf/api/schemas/imports";
import type { Db } from "@shelf/db/database";
import { withOwnerLock } from "@shelf/db/queries/collection";
import { deleteRevision, findCells, insertBatches } from "@shelf/db/queries/import-batches";
import { findWorkingImport, type StoredImport, updateImport } from "@shelf/db/queries/imports";

import type { Dependencies } from "../dependencies";
import { invalidInput, Refusal } from "../refusal";
import { ownImport, summaryOf } from "./read";
import { latestDay } from "./start";
import { readImportAgain } from "./tasks";

interface Changes extends Partial<ImportAnswers> {
  id: string;
  columns?: ColumnChoice[];
}

async function changeable(db: Db, ownerId: string, id: string): Promise<StoredImport> {
  const stored = await ownImport(db, ownerId, id);
  if (stored.ended === "expired") throw new Refusal("IMPORT_EXPIRED");
  const working = await findWorkingImport(db, ownerId);
  if (working && working.id !== id) throw new Refusal("IMPORT_RUNNING");
  return stored;
}

/** Reads the stored cells again into a new revision, which takes the old one's place only when whole. */
export async function changeImport(
  deps: Dependencies,
  ownerId: string,
  changes: Changes,
): Promise<ImportSummary> {
  const { db } = deps;
  const { id, columns = [], ...answers } = changes;
  const answered = Object.entries(answers).filter(([, answer]) => answer !== undefined);
  const before = await changeable(db, ownerId, id);
  const known = summaryOf(before);
  if (!columns.every((column) => known.columns.some((each) => each.id === column.id))) {
    throw invalidInput("columns", "Use the id of one of the import's columns");
  }
  const { reading, batches } = await deps.workers.run(ownerId, readImportAgain, {
    cells: await findCells(db, id),
    columns: [...known.columns, ...columns],
    answers: { ...known.answers, ...Object.fromEntries(answered) },
    importId: id,
    locale: before.locale,
    today: latestDay(before.createdAt),
  });

  const revision = randomUUID();
  let replaced = false;
  try {
    await insertBatches(db, { id, revision }, batches);
    replaced = await withOwnerLock(db, ownerId, async (tx) => {
      const isLatest = (await changeable(tx, ownerId, id)).revision === before.revision;
      if (isLatest) await updateImport(tx, id, { revision, reading, ended: null });
      return isLatest;
    });
  } catch (error) {
    // An import that was deleted meanwhile is no fault.
    await changeable(db, ownerId, id);
    throw error;
  } finally {
    await deleteRevision(db, replaced ? before : { id, revision });
  }
  // Another change came first, so this one is made on top of it.
  if (!replaced) return changeImport(deps, ownerId, changes);
  deps.importMatcher.start(before);
  return summaryOf(await ownImport(db, ownerId, id));
}
