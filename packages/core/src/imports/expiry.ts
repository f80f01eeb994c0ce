import type { ImportReading } from "@shelf/api/schemas/imports";
import type { Db } from "@shelf/db/database";
import { deleteImportRows } from "@shelf/db/queries/import-batches";
import {
  deleteImport,
  findImportsToExpire,
  listImports,
  type StoredImport,
  updateImport,
} from "@shelf/db/queries/imports";
import { IMPORT_LIMITS } from "@shelf/rules/limits";

import { saveOperations } from "../collection/write";
import type { Dependencies } from "../dependencies";
import type { Infrastructure } from "../infrastructure";
import { ownImport } from "./read";

const DAY_MS = 24 * 60 * 60 * 1000;

/** An expired import keeps its name and totals, and none of the file's text. */
export function expiredFields(reading: unknown): Pick<StoredImport, "ended" | "reading"> {
  const { leftOut, ...rest } = reading as ImportReading;
  const counts = leftOut.map((rows) => ({ ...rows, examples: [] }));
  return { ended: "expired", reading: { ...rest, columns: [], leftOut: counts } };
}

async function expire(
  db: Db,
  { id, reading }: Pick<StoredImport, "id" | "reading">,
): Promise<void> {
  await updateImport(db, id, expiredFields(reading));
  await deleteImportRows(db, id);
}

export async function forgetImport(db: Db, id: string): Promise<void> {
  // With no revision it is hidden, and its matching stops.
  await updateImport(db, id, { revision: null });
  await deleteImportRows(db, id);
  await deleteImport(db, id);
}

export async function forgetImportsOf(db: Db, ownerId: string): Promise<void> {
  for (const { id } of await listImports(db, ownerId)) await forgetImport(db, id);
}

export async function removeImport(
  deps: Dependencies,
  ownerId: string,
  { id, undone }: { id: string; undone?: boolean },
): Promise<void> {
  await ownImport(deps.db, ownerId, id);
  // Devices learn of an undo as of any delete: their next pull lists the import's id as removed.
  if (undone) await saveOperations(deps, ownerId, [{ list: "items", action: "remove", rowId: id }]);
  await forgetImport(deps.db, id);
}

export async function expireOldImports({ db, clock }: Infrastructure): Promise<void> {
  const createdBefore = new Date(clock.now().getTime() - IMPORT_LIMITS.daysKept * DAY_MS);
  for (const old of await findImportsToExpire(db, createdBefore)) {
    await (old.revision ? expire(db, old) : forgetImport(db, old.id));
  }
}

/** Bounds what one account stores besides its newest import. The oldest give way. */
export async function keepWithinAllowance(
  db: Db,
  ownerId: string,
  newestId: string,
): Promise<void> {
  const earlier = (await listImports(db, ownerId)).filter(({ id }) => id !== newestId);
  let bytes = 0;
  for (const [at, stored] of earlier.entries()) {
    bytes += stored.storedBytes;
    if (at >= IMPORT_LIMITS.earlierListed) await forgetImport(db, stored.id);
    else if (bytes > IMPORT_LIMITS.earlierBytes && stored.ended !== "expired")
      await expire(db, stored);
  }
}
