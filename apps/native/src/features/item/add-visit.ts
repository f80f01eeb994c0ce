import { atom } from "jotai";

import { useItems } from "@/lib/collection/hooks";
import { store } from "@/lib/store";
import type { Item } from "@shelf/rules/item";

export interface Added {
  item: Item;
  /** A copy saved from its form has none: typed details go only by Delete. */
  undo?: () => void;
}

/** One visit to Add movie search. The Item form opens above it, and reports to it from there. */
export const typedAtom = atom("");
export const addedAtom = atom<Added[]>([]);

export function resetAddVisit(): void {
  store.set(typedAtom, "");
  store.set(addedAtom, []);
}

export function countAdded(added: Added, { readyForNext }: { readyForNext: boolean }): void {
  const others = store.get(addedAtom).filter(({ item }) => item.id !== added.item.id);
  store.set(addedAtom, [added, ...others]);
  if (readyForNext) store.set(typedAtom, "");
}

/** Those that were not undone or deleted since, with their items as they are now. */
export function useStillOnShelf(added: readonly Added[]): Added[] {
  const items = useItems();
  const ids = new Set(added.map(({ item }) => item.id));
  const existing = new Map(items.filter(({ id }) => ids.has(id)).map((item) => [item.id, item]));
  return added.flatMap((entry) => {
    const item = existing.get(entry.item.id);
    return item ? { ...entry, item } : [];
  });
}
