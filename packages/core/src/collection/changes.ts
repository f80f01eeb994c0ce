import type { ChangePage, SyncCursor } from "@shelf/api/schemas/sync";
import { changesAfter, couldHaveGiven } from "@shelf/db/queries/changes";
import { readInstallation } from "@shelf/db/queries/installation";

import type { Infrastructure } from "../infrastructure";
import { Refusal } from "../refusal";

/** Few round trips for a large shelf, yet short enough not to hold up the embedded engine. */
export const CHANGES_PER_PAGE = 2500;

export async function readChanges(
  deps: Infrastructure,
  ownerId: string,
  cursor: SyncCursor,
): Promise<ChangePage> {
  const { epoch } = await readInstallation(deps.db);
  const asked = cursor.epoch === epoch ? (cursor.after ?? 0) : 0;
  // A database put back by hand keeps its epoch, and shows only in a cursor that it never gave.
  const after = asked > 0 && (await couldHaveGiven(deps.db, ownerId, asked)) ? asked : 0;
  const wanted = { ownerId, after, size: CHANGES_PER_PAGE, now: deps.clock.now() };
  const changes = await changesAfter(deps.db, wanted);
  if (!changes) throw new Refusal("SIGNED_OUT");
  return { epoch, after, ...changes };
}
