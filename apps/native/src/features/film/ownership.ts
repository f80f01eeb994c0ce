import { atom, useAtomValue } from "jotai";

import { itemsAtom, wishesAtom } from "@/lib/collection/hooks";
import { counted } from "@/lib/locale";
import type { Package } from "@shelf/rules/contents";
import type { Item, Wish } from "@shelf/rules/item";
import { countHeld, indexByWork, type WorkIndex } from "@shelf/rules/ownership";

const shelfIndexAtom = atom((get) => indexByWork(get(itemsAtom)));
const wishIndexAtom = atom((get) => indexByWork(get(wishesAtom)));

export function useShelfIndex(): WorkIndex<Item> {
  return useAtomValue(shelfIndexAtom);
}

export function useWishIndex(): WorkIndex<Wish> {
  return useAtomValue(wishIndexAtom);
}

/** "You own 2 of 4 films", or "4 films". Empty until the parts are known. */
export function useOwnedShare(parts: Package[], noun: string): string {
  const owned = countHeld(useShelfIndex(), parts);
  if (parts.length === 0) return "";
  return `${owned > 0 ? `You own ${owned} of ` : ""}${counted(parts.length, noun)}`;
}
