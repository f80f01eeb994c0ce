import { useAtomValue } from "jotai";
import { AccessibilityInfo } from "react-native";

import { cardOf, useWishedFilms } from "@/features/film/ownership";
import { type Added, addedAtom, countAdded, typedAtom } from "@/features/item/add-visit";
import { saveAddingAs, useAddingAs } from "@/features/item/adding-as";
import { fulfilledWish } from "@/features/item/fulfilled-wish";
import { useProGate } from "@/features/plan/use-pro-gate";
import { addWish, newRowId, removeItem } from "@/lib/collection/actions";
import { useItems } from "@/lib/collection/hooks";
import { haptic } from "@/lib/haptics";
import { store } from "@/lib/store";
import { copyNamed, readCaseText } from "@shelf/rules/case-text";
import type { FilmCard } from "@shelf/rules/item";

import { saveRecentSearch } from "./recent-searches";

/** What this visit has added and is still on the shelf, newest first. */
export function useAdded(): Added[] {
  const added = useAtomValue(addedAtom);
  const items = useItems();
  const ids = new Set(added.map(({ item }) => item.id));
  const standing = new Map(items.filter(({ id }) => ids.has(id)).map((item) => [item.id, item]));
  return added.flatMap((entry) => {
    const item = standing.get(entry.item.id);
    return item ? { ...entry, item } : [];
  });
}

/** Shelves a film with no form. A format or edition typed with the title wins over the usual one. */
export function useQuickAdd(): (film: FilmCard) => Promise<void> {
  const gate = useProGate();
  const [addingAs] = useAddingAs();
  const wishes = useWishedFilms();

  return async (film) => {
    const typed = store.get(typedAtom).trim();
    const named = copyNamed(readCaseText(typed), film.title);
    const format = named.format ?? addingAs.format;
    const wish = fulfilledWish(wishes.get(film.tmdbId ?? 0), format);
    const items = await gate.addItems([
      {
        ...cardOf(film),
        ...addingAs,
        id: newRowId(),
        format,
        edition: named.edition,
        wishId: wish?.id,
      },
    ]);
    const item = items?.[0];
    if (!item) return;
    countAdded({ item, before: { typed, wish } }, { readyForNext: true });
    saveRecentSearch(typed);
    saveAddingAs(addingAs);
    haptic("success");
    AccessibilityInfo.announceForAccessibility(`Added ${item.title}`);
  };
}

/** Takes the copy off the shelf, and puts back its wish and the search that found it. */
export async function undoAdd({ item, before }: Added): Promise<void> {
  if (!before || (await removeItem(item.id)).outcome !== "saved") return;
  if (before.wish) await addWish(before.wish);
  store.set(typedAtom, before.typed);
  haptic("tap");
  AccessibilityInfo.announceForAccessibility(`Removed ${item.title}`);
}
