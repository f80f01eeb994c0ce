import { useEffect } from "react";

import { useUnsavedGuard } from "@/ui/unsaved-guard";

import { deleteDraft, saveDraft, useDraft } from "./form-drafts";
import type { ItemForm } from "./use-item-form";
import type { OpenedDraft } from "./use-opened-draft";

/**
 * Stores a form's typing until it is `inOutbox`, and asks before it is dropped. So a draft outlives
 * its form only when the app is closed on it. Call what this returns once the item is saved.
 */
export function useDraftSaving(
  { draft, restored }: OpenedDraft,
  { values, pkg, changed }: ItemForm,
  inOutbox: boolean,
): () => void {
  const { id } = draft;
  const release = useUnsavedGuard(changed && !restored && !inOutbox);
  const stored = useDraft(id);
  const upToDate = stored?.values === values && stored.pkg === pkg;

  useEffect(() => {
    if (inOutbox || !(changed || restored)) deleteDraft(id);
    else if (!upToDate) saveDraft({ ...draft, pkg, values });
  }, [draft, id, pkg, values, changed, restored, inOutbox, upToDate]);
  useEffect(() => (restored ? undefined : () => deleteDraft(id)), [id, restored]);

  return () => {
    deleteDraft(id);
    release();
  };
}
