// What items and wishes have in common: every write is safe to repeat, and a delete is final.
import type { EditStamp } from "@shelf/api/schemas/items";
import type { Db } from "@shelf/db/database";
import {
  hasTombstone,
  withOwnerLock,
  type List,
  type TimeCursor,
  reserveTombstone,
  type Stored,
} from "@shelf/db/queries/collection";

import type { Infrastructure } from "../infrastructure";
import { pageOf, parseTimeCursor } from "../paging";
import { Refusal } from "../refusal";
import { laterEditsOnly } from "./last-write";

const PAGE_SIZE = 500;

type Held = TimeCursor & { updatedAt: string };

/** One collector's items, or their wishes. */
export interface OwnList<Row, Values> {
  list: List<Row, Values>;
  ownerId: string;
}

export async function findOwn<Row, Values>(
  db: Db,
  { list, ownerId }: OwnList<Row, Values>,
  id: string,
): Promise<Stored<Row> | undefined> {
  const stored = await list.find(db, id);
  return stored?.ownerId === ownerId ? stored : undefined;
}

export async function pageRows<Row extends Held, Values>(
  deps: Infrastructure,
  { list, ownerId }: OwnList<Row, Values>,
  cursor: string | undefined,
): Promise<{ rows: Row[]; nextCursor: string | null }> {
  return pageOf(
    await list.page(deps.db, ownerId, PAGE_SIZE + 1, parseTimeCursor(cursor)),
    PAGE_SIZE,
  );
}

/** Repeating an add answers with the row as it now stands. `alongside` runs only the first time. */
export function addRow<Row, Values>(
  deps: Infrastructure,
  own: OwnList<Row, Values>,
  { id, createdAt }: { id?: string; createdAt?: string },
  values: Omit<Values, "ownerId" | "createdAt" | "updatedAt">,
  alongside?: (tx: Db) => Promise<void>,
): Promise<Row> {
  const { list, ownerId } = own;
  return withOwnerLock(deps.db, ownerId, async (tx) => {
    if (id && (await hasTombstone(tx, ownerId, id))) throw new Refusal("ALREADY_DELETED");
    const now = deps.clock.now();
    const savedAt = Math.max(0, Math.min(createdAt ? Date.parse(createdAt) : Infinity, +now));
    const times = { createdAt: new Date(savedAt), updatedAt: now };
    const added = await list.insert(tx, { ...values, ...times, id, ownerId } as Values);
    if (added) {
      await alongside?.(tx);
      return added;
    }
    const standing = id && (await findOwn(tx, own, id));
    if (!standing) throw new Refusal("ID_TAKEN");
    return standing.row;
  });
}

export function editRow<Row extends Held, Values>(
  deps: Infrastructure,
  own: OwnList<Row, Values>,
  stamp: EditStamp,
  changes: Partial<Values>,
): Promise<Row> {
  const { list, ownerId } = own;
  return withOwnerLock(deps.db, ownerId, async (tx) => {
    const stored = await findOwn(tx, own, stamp.id);
    if (!stored) {
      const deleted = await hasTombstone(tx, ownerId, stamp.id);
      throw new Refusal(deleted ? "ALREADY_DELETED" : "NOT_FOUND");
    }
    const values = laterEditsOnly(stored, stamp, changes, deps.clock.now());
    return (values && (await list.update(tx, stamp.id, values))) ?? stored.row;
  });
}

export async function removeRow<Row, Values>(
  deps: Infrastructure,
  own: OwnList<Row, Values>,
  id: string,
): Promise<Row> {
  const removed = await withOwnerLock(deps.db, own.ownerId, async (tx) => {
    const stored = await findOwn(tx, own, id);
    // A delete can overtake its own add, which must then find the id already gone.
    await (stored ? own.list.remove(tx, id) : reserveTombstone(tx, own.ownerId, id));
    return stored?.row;
  });
  if (!removed) throw new Refusal("NOT_FOUND");
  return removed;
}
