// What each import has brought. It is read from the shelf, so every device knows it.
import { atom, useAtomValue } from "jotai";

import { collectionStateAtom } from "@/lib/collection/current";
import type { Unsaved } from "@/lib/collection/engine/view";
import { isRowOf } from "@shelf/rules/imports";
import type { Item, Wish } from "@shelf/rules/item";

export interface Imported {
  items: Item[];
  wishes: Wish[];
  /** Adds that wait on this device, under "Not saved". */
  waiting: Unsaved[];
  count: number;
}

export const importedByAtom = atom((get) => {
  const state = get(collectionStateAtom);
  return (importId: string): Imported => {
    const isOurs = ({ id }: { id: string }): boolean => isRowOf(importId, id);
    const items = state.items.filter(isOurs);
    const wishes = state.wishes.filter(isOurs);
    const waiting = state.unsaved.filter(({ action, row }) => action === "add" && isOurs(row));
    return { items, wishes, waiting, count: items.length + wishes.length + waiting.length };
  };
});

export function useImportedBy(): (importId: string) => Imported {
  return useAtomValue(importedByAtom);
}
