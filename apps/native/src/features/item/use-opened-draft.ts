import { useEffect, useState } from "react";

import { discardUnsaved } from "@/lib/collection/actions";
import { newId } from "@/lib/new-id";
import { askToConfirm } from "@/ui/confirm";

import { deleteDraft, type FormDraft } from "./form-drafts";

export interface OpenedDraft {
  draft: FormDraft;
  /** The draft is one that was left earlier. */
  restored: boolean;
  startOver: () => void;
}

/** Settles once what a form starts with, so that nothing that loads later changes a field. */
export function useOpenedDraft(
  blank: Omit<FormDraft, "id">,
  kept: FormDraft | undefined,
): OpenedDraft {
  // A kept draft goes on under a new id, since another tab's form may still hold the old one.
  const [formerId] = useState(kept?.id);
  const [opened, setOpened] = useState(() => ({
    draft: { ...(kept ?? blank), id: newId() },
    restored: Boolean(kept),
  }));
  useEffect(() => {
    if (formerId) deleteDraft(formerId);
  }, [formerId]);

  async function startOver(): Promise<void> {
    const question = { title: "Discard this draft?", confirmLabel: "Discard", destructive: true };
    if (!(await askToConfirm(question))) return;
    deleteDraft(opened.draft.id);
    discardUnsaved([opened.draft.id]);
    setOpened({ draft: { ...blank, id: newId() }, restored: false });
  }

  return { ...opened, startOver };
}
