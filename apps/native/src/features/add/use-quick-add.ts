import { AccessibilityInfo } from "react-native";

import { useWishIndex } from "@/features/film/ownership";
import { saveAddingAs, useAddingAs } from "@/features/item/adding-as";
import { useProGate } from "@/features/plan/use-pro-gate";
import { addWish, removeItems } from "@/lib/collection/actions";
import { useWaitingForPro } from "@/lib/collection/hooks";
import { haptic } from "@/lib/haptics";
import { newId } from "@/lib/new-id";
import { useOneAtATime } from "@/lib/one-at-a-time";
import type { CopyNamed } from "@shelf/rules/case-text";
import { type Package, pickPackage } from "@shelf/rules/contents";
import type { Item } from "@shelf/rules/item";
import { fulfilledWish, identical, indexByWork } from "@shelf/rules/ownership";

/** Takes the items off the shelf and puts their wishes back. False if that could not be saved. */
export type Undo = () => Promise<boolean>;

/** Adds an item for each package, with no form. A format or edition that was typed wins over the usual one. */
export function useQuickAdd(
  onAdded: (items: Item[], undo?: Undo) => void,
): (packages: Package[], typed?: Partial<CopyNamed>) => void {
  const gate = useProGate();
  const [addingAs] = useAddingAs();
  const wishes = useWishIndex();
  const waitingForPro = useWaitingForPro();

  return useOneAtATime(async (packages: Package[], typed?: Partial<CopyNamed>) => {
    const copy = {
      ...addingAs,
      format: typed?.format ?? addingAs.format,
      edition: typed?.edition ?? null,
    };
    const waitingIndex = indexByWork(waitingForPro);
    const adds = packages.map((pkg) => {
      const draft = { ...pickPackage(pkg), ...copy, id: newId() };
      const wish = fulfilledWish(wishes, draft);
      // The same disc may already wait for Pro, with details from its form. That one is tried again.
      const waiting = identical(waitingIndex, pkg).find(
        (row): row is Item => "format" in row && row.format === copy.format,
      );
      return { wish, waiting, draft: waiting ?? { ...draft, wishId: wish?.id } };
    });
    const items = await gate.addItems(adds.map(({ draft }) => draft));
    if (!items) return;

    const titles = items.map(({ title }) => title).join(", ");
    const undo: Undo = async () => {
      if ((await removeItems(items.map(({ id }) => id))).outcome !== "saved") return false;
      for (const { wish } of adds) if (wish) await addWish(wish);
      haptic("tap");
      AccessibilityInfo.announceForAccessibility(`Removed ${titles}`);
      return true;
    };
    saveAddingAs(addingAs);
    haptic("success");
    AccessibilityInfo.announceForAccessibility(`Added ${titles}`);
    onAdded(items, adds.some(({ waiting }) => waiting) ? undefined : undo);
  });
}
