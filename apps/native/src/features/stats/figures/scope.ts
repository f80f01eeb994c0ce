import { atom } from "jotai";

import { itemsAtom } from "@/lib/collection/hooks";
import { factsAtom } from "@/lib/facts/use-facts";
import { useFrozenWhileHidden } from "@/lib/frozen-while-hidden";
import { FORMAT_COLOURS, palette } from "@/ui/palette";
import type { Item } from "@shelf/rules/item";
import type { Format } from "@shelf/rules/media";
import type { Shelf } from "@shelf/rules/statistics/owned-works";

/** What every figure on the screen is taken over. */
export interface Scope {
  shelf: Shelf;
  currency: string;
  where: { format?: Format };
}

const shelfAtom = atom((get) => ({ items: get(itemsAtom), facts: get(factsAtom) }));

export function useShelf(): Shelf {
  return useFrozenWhileHidden(shelfAtom);
}

export function itemsInScope({
  shelf,
  where: { format },
}: Omit<Scope, "currency">): readonly Item[] {
  return format ? shelf.items.filter((item) => item.format === format) : shelf.items;
}

export function scopeColour({ where: { format } }: Scope): string {
  return format ? FORMAT_COLOURS[format] : palette.amber;
}

/** Counts works, and calls them films on a shelf with no series. */
export function worksMeasure({ items }: Shelf): "works" | "films" {
  return items.some(({ contents }) => contents.some(({ kind }) => kind === "series"))
    ? "works"
    : "films";
}
