// The rules of a write, applied in memory. Every write is safe to repeat, and a delete is final.
import type { EditStamp } from "@shelf/api/schemas/items";
import type { SyncOperation } from "@shelf/api/schemas/sync";
import type { Snapshot, Stored } from "@shelf/db/queries/snapshot";
import { contentsKey, type Package, soleFilmId } from "@shelf/rules/contents";
import { LIST_FIELDS, LIST_NAMES, type ListName } from "@shelf/rules/fields";
import type { Item, Wish } from "@shelf/rules/item";

import { onlyRefusal, Refusal } from "../refusal";
import { filledBlanks, joinedNotes, mergeEdit } from "./merge";

type Row = Item | Wish;

/** The row as it is now, or as it was when removed. Nothing, for a remove that found nothing. */
export type Outcome = Row | Refusal | undefined;

/** An operation that is valid, and whose works have been looked up. */
export interface Write extends Pick<SyncOperation, "list" | "action">, EditStamp {
  /** Only of an add: the new row, all but its times. */
  added?: Package;
  createdAt?: string;
  wishId?: string;
  changesTo(stored: Package): Partial<Row>;
}

function isLive({ items, wishes, foreignIds }: Snapshot, id: string): boolean {
  return items.has(id) || wishes.has(id) || foreignIds.has(id);
}

/** The id of a row that was merged into another, or of a wish that became an item, stands for that row. */
function currentId(shelf: Snapshot, id: string): string {
  const replacement = shelf.tombstones.get(id);
  return replacement ? currentId(shelf, replacement) : id;
}

function put(shelf: Snapshot, list: ListName, stored: Stored): Row {
  const { row } = stored;
  row.tmdbId = soleFilmId(row.contents);
  if ("format" in row) row.extraFormats = row.extraFormats.filter((extra) => extra !== row.format);
  shelf[list].set(row.id, stored);
  return row;
}

function drop(shelf: Snapshot, id: string, replacedBy: string | null): void {
  for (const list of LIST_NAMES) if (shelf[list].delete(id)) shelf.capacity[list] += 1;
  shelf.tombstones.set(id, replacedBy);
}

/** Remembered, because a batch compares each new wish with every other. */
const wishKeys = new WeakMap<Wish, string>();

function wishKey(wish: Wish): string {
  const { contents, title, year, preferredFormat } = wish;
  const key =
    wishKeys.get(wish) ??
    [preferredFormat, contentsKey(contents) || [title.toLowerCase(), year]].join();
  wishKeys.set(wish, key);
  return key;
}

/** The row that a new one would repeat: the item that its wish already gave, or an equal wish. */
function findOriginal(shelf: Snapshot, row: Row, wishId?: string): Stored | undefined {
  if ("format" in row)
    return wishId && !isLive(shelf, wishId) ? shelf.items.get(currentId(shelf, wishId)) : undefined;
  const key = wishKey(row);
  return shelf.wishes.values().find((other) => wishKey(other.row as Wish) === key);
}

function add(shelf: Snapshot, write: Write, now: Date): Row {
  const { list, id, wishId } = write;
  if (isLive(shelf, id)) throw new Refusal("ID_TAKEN");
  const savedAt = Math.max(0, Math.min(+new Date(write.createdAt ?? now), +now));
  const times = { createdAt: new Date(savedAt).toISOString(), updatedAt: now.toISOString() };
  const row = { ...write.added, ...times, id } as Row;

  const original = findOriginal(shelf, row, wishId);
  if (original) {
    const pair = [LIST_FIELDS[list], { ...original.row }, { ...row }] as const;
    const merged = { ...original.row, ...filledBlanks(...pair), ...joinedNotes(...pair) };
    drop(shelf, id, merged.id);
    return put(shelf, list, { ...original, row: { ...merged, updatedAt: times.updatedAt } });
  }

  if (shelf.capacity[list] <= 0)
    throw new Refusal(list === "items" ? "FREE_LIMIT_REACHED" : "WISH_LIMIT_REACHED");
  shelf.capacity[list] -= 1;
  put(shelf, list, { row, stamps: {}, editIds: [] });
  const wish = wishId && shelf.wishes.get(currentId(shelf, wishId));
  if (wish) drop(shelf, wish.row.id, id);
  else if (wishId && !isLive(shelf, wishId)) drop(shelf, wishId, id);
  return row;
}

function applyWrite(shelf: Snapshot, write: Write, now: Date): Row | undefined {
  const { list, action, id } = write;
  const stored = shelf[list].get(currentId(shelf, id));

  if (action === "remove") {
    if (stored) drop(shelf, stored.row.id, null);
    // A delete can overtake its own add, which must then find the id already gone.
    else if (!isLive(shelf, id) && !shelf.tombstones.has(id)) drop(shelf, id, null);
    return stored?.row;
  }
  if (!stored && shelf.tombstones.has(id)) throw new Refusal("ALREADY_DELETED");
  if (action === "add") return stored?.row ?? add(shelf, write, now);
  if (!stored) throw new Refusal("NOT_FOUND");

  const changes = write.changesTo(stored.row);
  // Whoever still uses the id from before a merge has not seen the other note.
  const notes = stored.row.id !== id && joinedNotes(LIST_FIELDS[list], { ...stored.row }, changes);
  const edited = mergeEdit(LIST_FIELDS[list], stored, { ...changes, ...notes }, write, now);
  return put(shelf, list, edited);
}

/** Applies the writes in order to a copy of the snapshot. A refused write changes nothing. */
export function applyWrites(
  stored: Snapshot,
  writes: (Write | Refusal)[],
  now: Date,
): { shelf: Snapshot; outcomes: Outcome[] } {
  const [items, wishes] = [new Map(stored.items), new Map(stored.wishes)];
  const [tombstones, capacity] = [new Map(stored.tombstones), { ...stored.capacity }];
  const shelf = { ...stored, items, wishes, tombstones, capacity };
  const outcomes = writes.map((write) => {
    try {
      return write instanceof Refusal ? write : applyWrite(shelf, write, now);
    } catch (error) {
      return onlyRefusal(error);
    }
  });
  return { shelf, outcomes };
}
