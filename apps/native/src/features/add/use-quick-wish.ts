import { addWish, removeWish } from "@/lib/collection/actions";
import type { WishDraft } from "@/lib/collection/drafts";
import { useOneAtATime } from "@/lib/one-at-a-time";
import { showToast } from "@/lib/toast";

/** Adds a wish with no form, and offers Undo. */
export function useQuickWish(): (draft: WishDraft) => void {
  return useOneAtATime(async (draft: WishDraft) => {
    const { outcome, wish } = await addWish(draft);
    if (outcome !== "saved") return;
    const action = { label: "Undo", onPress: () => removeWish(wish.id) };
    showToast(`Wished for ${wish.title}`, { action });
  });
}
