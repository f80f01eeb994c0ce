import { atom, useAtomValue } from "jotai";
import { useMemo } from "react";

import type { Item, Wish } from "@shelf/rules/item";

import { collectionStateAtom } from "./current";
import type { SyncProblem } from "./engine/local-store";
import { waitsForPro } from "./engine/operation";
import type { Unsaved } from "./engine/view";

export const itemsAtom = atom((get) => get(collectionStateAtom).items);
export const wishesAtom = atom((get) => get(collectionStateAtom).wishes);
const readyAtom = atom((get) => get(collectionStateAtom).ready);
const unsavedAtom = atom((get) => get(collectionStateAtom).unsaved);
const problemAtom = atom((get) => get(collectionStateAtom).problem);
const waitingCountAtom = atom((get) => get(collectionStateAtom).waitingIds.size);
const loadedAtom = atom((get) => get(collectionStateAtom).loaded);
const itemCountAtom = atom((get) => get(collectionStateAtom).itemCount);
const remainingCapacityAtom = atom((get) => get(collectionStateAtom).remainingCapacity);
const waitingForProAtom = atom((get) =>
  get(unsavedAtom)
    .flatMap((each) => (waitsForPro(each) ? [each.row] : []))
    .reverse(),
);

/** In no set order. A row that has not changed is the same object as before. */
export function useItems(): readonly Item[] {
  return useAtomValue(itemsAtom);
}

export function useItem(id: string | undefined): Item | undefined {
  return useAtomValue(useMemo(() => atom((get) => get(itemsAtom).find((i) => i.id === id)), [id]));
}

export function useWishes(): readonly Wish[] {
  return useAtomValue(wishesAtom);
}

export function useWish(id: string | undefined): Wish | undefined {
  return useWishes().find((wish) => wish.id === id);
}

/** False for the moment at launch in which the device's stores are being read. */
export function useCollectionLoaded(): boolean {
  return useAtomValue(loadedAtom);
}

/** False until a first pull is complete: before then, any total would be short. */
export function useCollectionReady(): boolean {
  return useAtomValue(readyAtom);
}

export function useItemCount(): number {
  return useAtomValue(itemCountAtom);
}

/** Infinity on Pro. */
export function useRemainingCapacity(): number {
  return useAtomValue(remainingCapacityAtom);
}

export function useUnsaved(): readonly Unsaved[] {
  return useAtomValue(unsavedAtom);
}

/** The item as it was typed, while it or a change to it is under "Not saved". */
export function useUnsavedItem(id: string | undefined): Item | undefined {
  const entry = useUnsaved().find(({ row }) => row.id === id);
  return entry?.list === "items" ? entry.row : undefined;
}

/** The adds that met the free limit, newest first. */
export function useWaitingForPro(): readonly Unsaved["row"][] {
  return useAtomValue(waitingForProAtom);
}

export function useWaitingCount(): number {
  return useAtomValue(waitingCountAtom);
}

/** Whether the row has a change that the server has not got yet. */
export function useIsWaiting(id: string): boolean {
  return useAtomValue(
    useMemo(() => atom((get) => get(collectionStateAtom).waitingIds.has(id)), [id]),
  );
}

export function useSyncProblem(): SyncProblem | null {
  return useAtomValue(problemAtom);
}
