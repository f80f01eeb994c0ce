import { atom, useAtomValue } from "jotai";

import { itemsAtom, wishesAtom } from "@/lib/collection/hooks";
import type { Item, Wish } from "@shelf/rules/item";
import { indexByWork, type WorkIndex } from "@shelf/rules/ownership";

const shelfIndexAtom = atom((get) => indexByWork(get(itemsAtom)));
const wishIndexAtom = atom((get) => indexByWork(get(wishesAtom)));

export function useShelfIndex(): WorkIndex<Item> {
  return useAtomValue(shelfIndexAtom);
}

export function useWishIndex(): WorkIndex<Wish> {
  return useAtomValue(wishIndexAtom);
}
