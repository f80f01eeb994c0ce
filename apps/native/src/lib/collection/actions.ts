import type { Item, ItemChanges, Wish, WishChanges } from "@shelf/rules/item";

import { store } from "../store";
import { showToast } from "../toast";
import { collectionStateAtom, openCollection } from "./current";
import type { ItemDraft, WishDraft } from "./drafts";
import type { DeviceCollection, SaveResult } from "./engine/collection";
import { wishFinder } from "./engine/rows";

async function write<Result extends SaveResult>(
  change: (collection: DeviceCollection) => Promise<Result>,
): Promise<Result> {
  const collection = openCollection();
  if (!collection) throw new Error("Saving needs a signed-in account");
  const result = await change(collection);
  if (result.outcome === "storage-full") {
    showToast("Not saved: this device's storage is full", { tone: "error" });
  }
  return result;
}

/** Saves the drafts that fit; the rest wait for Pro. Screens add through `useProGate().addItems`. */
export async function addItems(
  drafts: readonly ItemDraft[],
  atMost?: number,
): Promise<SaveResult & { items: Item[] }> {
  const { outcome, rows } = await write((collection) => collection.add("items", drafts, atMost));
  return { outcome, items: rows as Item[] };
}

export async function addItem(draft: ItemDraft): Promise<SaveResult & { item: Item }> {
  const { outcome, items } = await addItems([draft]);
  return { outcome, item: items[0] as Item };
}

export function editItem(id: string, changes: ItemChanges): Promise<SaveResult> {
  return write((collection) => collection.edit("items", [id], changes));
}

/** One write, in which each item may get changes of its own. */
export function editItems(
  ids: readonly string[],
  changesFor: (item: Item) => ItemChanges,
): Promise<SaveResult> {
  return write((collection) => collection.edit("items", ids, (row) => changesFor(row as Item)));
}

export function removeItems(ids: readonly string[]): Promise<SaveResult> {
  return write((collection) => collection.remove("items", ids));
}

export function removeItem(id: string): Promise<SaveResult> {
  return removeItems([id]);
}

/** Takes a new id, so that a removed wish can be put back. */
export async function addWish(draft: WishDraft): Promise<SaveResult & { wish: Wish }> {
  const drafts = [{ ...draft, id: undefined }];
  const { outcome, rows } = await write((collection) => collection.add("wishes", drafts));
  return { outcome, wish: rows[0] as Wish };
}

/** Skips what is wished for already, so that its note and format stay. */
export function addWishes(drafts: readonly WishDraft[]): Promise<SaveResult> {
  const wishFor = wishFinder(store.get(collectionStateAtom).wishes);
  const fresh = drafts.filter((draft) => !wishFor(draft));
  return write((collection) => collection.add("wishes", fresh));
}

export function editWishes(
  ids: readonly string[],
  changesFor: (wish: Wish) => WishChanges,
): Promise<SaveResult> {
  return write((collection) => collection.edit("wishes", ids, (row) => changesFor(row as Wish)));
}

export function editWish(id: string, changes: WishChanges): Promise<SaveResult> {
  return write((collection) => collection.edit("wishes", [id], changes));
}

export function removeWishes(ids: readonly string[]): Promise<SaveResult> {
  return write((collection) => collection.remove("wishes", ids));
}

export function removeWish(id: string): Promise<SaveResult> {
  return removeWishes([id]);
}

export function retryUnsaved(rowIds: readonly string[]): Promise<SaveResult> {
  return write((collection) => collection.retry(rowIds));
}

export function discardUnsaved(rowIds: readonly string[]): void {
  void openCollection()?.discard(rowIds);
}

/** How many items and wishes have a change that only this device holds. */
export function unsentCount(): number {
  const { waitingIds, unsaved } = store.get(collectionStateAtom);
  return new Set([...waitingIds, ...unsaved.map(({ row }) => row.id)]).size;
}

/** Resolves once the outbox has been sent and the changes pulled, or the attempt has failed. */
export async function requestSync(): Promise<void> {
  await openCollection()?.sync();
}
