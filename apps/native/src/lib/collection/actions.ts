import { randomUUID } from "expo-crypto";

import type { Item, Wish } from "@shelf/rules/item";

import { store } from "../store";
import { showToast } from "../toast";
import { planUsageAtom, collectionStateAtom, openCollection } from "./current";
import type { ItemChanges, ItemDraft, WishChanges, WishDraft } from "./drafts";
import {
  type DeviceCollection,
  type EditResult,
  remainingCapacityOf,
  type SaveResult,
  type AddResult,
} from "./engine/collection";

async function write<Result extends { outcome: string }>(
  change: (collection: DeviceCollection) => Result,
): Promise<Result> {
  const collection = openCollection();
  if (!collection) throw new Error("Saving needs a signed-in account");
  const result = change(collection);
  if (result.outcome === "storage-full") {
    showToast("Not saved: this device's storage is full", { tone: "error" });
  }
  return result;
}

export function newRowId(): string {
  return randomUUID();
}

/** Saves all the drafts, or none when they do not all fit on the free shelf. */
export function addItems(drafts: readonly ItemDraft[]): Promise<AddResult<{ items: Item[] }>> {
  return write((collection) => collection.addItems(drafts));
}

export async function addItem(draft: ItemDraft): Promise<AddResult<{ item: Item }>> {
  const result = await addItems([draft]);
  if (result.outcome !== "saved") return result;
  return { outcome: "saved", item: result.items[0] as Item };
}

export function editItem(id: string, changes: ItemChanges): Promise<EditResult> {
  return write((collection) => collection.edit("items", id, changes));
}

export function removeItem(id: string): Promise<SaveResult> {
  return write((collection) => collection.remove("items", id));
}

export function addWish(draft: WishDraft): Promise<SaveResult<{ wish: Wish }>> {
  return write((collection) => collection.wish(draft));
}

export function editWish(id: string, changes: WishChanges): Promise<EditResult> {
  return write((collection) => collection.edit("wishes", id, changes));
}

export function removeWish(id: string): Promise<SaveResult> {
  return write((collection) => collection.remove("wishes", id));
}

export function retryUnsaved(rowIds: readonly string[]): void {
  openCollection()?.retry(rowIds);
}

export function discardUnsaved(rowIds: readonly string[]): void {
  openCollection()?.discard(rowIds);
}

/** Infinity on Pro. */
export function remainingCapacity(): number {
  return remainingCapacityOf(store.get(collectionStateAtom), store.get(planUsageAtom));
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
