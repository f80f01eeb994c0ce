import type { SyncCursor } from "@shelf/api/schemas/sync";
import { changesAfter } from "@shelf/db/queries/changes";
import { findItem, newestRows } from "@shelf/db/queries/collection";
import type { ListName } from "@shelf/rules/fields";
import type { Item, RowIn } from "@shelf/rules/item";

import type { Infrastructure } from "../infrastructure";
import { pageOf, parseTimeCursor } from "../paging";
import { Refusal } from "../refusal";

const ROWS_PER_PAGE = 500;
/** Few round trips for a large shelf, yet short enough not to hold up the embedded engine. */
export const CHANGES_PER_PAGE = 2500;

export async function listRows<List extends ListName>(
  deps: Infrastructure,
  ownerId: string,
  list: List,
  cursor?: string,
): Promise<{ rows: RowIn[List][]; nextCursor: string | null }> {
  const rows = await newestRows(deps.db, list, ownerId, ROWS_PER_PAGE + 1, parseTimeCursor(cursor));
  return pageOf(rows, ROWS_PER_PAGE);
}

export async function readItem(deps: Infrastructure, ownerId: string, id: string): Promise<Item> {
  const item = await findItem(deps.db, ownerId, id);
  if (!item) throw new Refusal("NOT_FOUND");
  return item;
}

export async function readChanges(
  { db, clock }: Infrastructure,
  ownerId: string,
  cursor: SyncCursor,
): Promise<Blob> {
  const page = await changesAfter(db, {
    ...cursor,
    ownerId,
    size: CHANGES_PER_PAGE,
    now: clock.now(),
  });
  if (!page) throw new Refusal("SIGNED_OUT");
  return new Blob([page], { type: "application/json" });
}
