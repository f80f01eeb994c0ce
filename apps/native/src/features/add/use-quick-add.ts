import { useAtomValue } from "jotai";
import { AccessibilityInfo } from "react-native";

import { useWishIndex } from "@/features/film/ownership";
import { type Added, addedAtom, countAdded, typedAtom } from "@/features/item/add-visit";
import { saveAddingAs, useAddingAs } from "@/features/item/adding-as";
import { useProGate } from "@/features/plan/use-pro-gate";
import { addWish, removeItem } from "@/lib/collection/actions";
import { useItems, useWaitingForPro } from "@/lib/collection/hooks";
import { haptic } from "@/lib/haptics";
import { newId } from "@/lib/new-id";
import { useOneAtATime } from "@/lib/one-at-a-time";
import { store } from "@/lib/store";
import { copyNamed, readCaseText } from "@shelf/rules/case-text";
import type { Package } from "@shelf/rules/contents";
import type { Item } from "@shelf/rules/item";
import { fulfilledWish, identical, indexByWork } from "@shelf/rules/ownership";

import { saveRecentSearch } from "./recent-searches";

/** What this visit has added and is still on the shelf, newest first. */
export function useAdded(): Added[] {
  const added = useAtomValue(addedAtom);
  const items = useItems();
  const ids = new Set(added.map(({ item }) => item.id));
  const existing = new Map(items.filter(({ id }) => ids.has(id)).map((item) => [item.id, item]));
  return added.flatMap((entry) => {
    const item = existing.get(entry.item.id);
    return item ? { ...entry, item } : [];
  });
}

/** Adds an item with no form. A format or edition typed with the title wins over the usual one. */
export function useQuickAdd(): (pkg: Package) => void {
  const gate = useProGate();
  const [addingAs] = useAddingAs();
  const wishes = useWishIndex();
  const waitingForPro = useWaitingForPro();

  return useOneAtATime(async (pkg: Package) => {
    const typed = store.get(typedAtom).trim();
    const { format, edition } = copyNamed(readCaseText(typed), pkg.title);
    const draft = {
      ...pkg,
      ...addingAs,
      id: newId(),
      format: format ?? addingAs.format,
      edition,
    };
    const wish = fulfilledWish(wishes, draft);
    // The same disc may already wait for Pro, with details from its form. That one is tried again.
    const waiting = identical(indexByWork(waitingForPro), pkg).find(
      (row): row is Item => "format" in row && row.format === draft.format,
    );
    const [item] = (await gate.addItems([waiting ?? { ...draft, wishId: wish?.id }])) ?? [];
    if (!item) return;
    countAdded({ item, before: waiting ? undefined : { typed, wish } }, { readyForNext: true });
    saveRecentSearch(typed);
    saveAddingAs(addingAs);
    haptic("success");
    AccessibilityInfo.announceForAccessibility(`Added ${item.title}`);
  });
}

/** Takes the copy off the shelf, and puts back its wish and the search that found it. */
export async function undoAdd({ item, before }: Added): Promise<void> {
  if (!before || (await removeItem(item.id)).outcome !== "saved") return;
  if (before.wish) await addWish(before.wish);
  store.set(typedAtom, before.typed);
  haptic("tap");
  AccessibilityInfo.announceForAccessibility(`Removed ${item.title}`);
}
