import { atom } from "jotai";

import { store } from "@/lib/store";
import type { Item, Wish } from "@shelf/rules/item";

export interface Added {
  item: Item;
  /** What Undo puts back. A copy saved from its form has none: typed details go only by Delete. */
  before?: { typed: string; wish: Wish | undefined };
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
