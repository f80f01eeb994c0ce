import { useAtomValue } from "jotai";

import { useItems } from "@/lib/collection/hooks";
import { preferenceAtom } from "@/lib/preference";
import { store } from "@/lib/store";
import type { FilmCard } from "@shelf/rules/item";

import type { FormValues } from "./form-values";

/** The parameters of /item/new. */
export type FormRequest = Partial<
  Record<
    "tmdbId" | "wish" | "hand" | "title" | "year" | "format" | "edition" | "barcode" | "releaseId",
    string
  >
>;

/** A new item's form as it was left, kept so that neither a restart nor the free limit loses it. */
export interface FormDraft {
  /** The id that the item will have, so that it is saved once. */
  id: string;
  request: FormRequest;
  /** Null for a disc added by hand. */
  film: FilmCard | null;
  values: FormValues;
  /** Saving it opened the Paywall, so leaving the form keeps it. */
  metLimit: boolean;
}

const draftsAtom = preferenceAtom<FormDraft[]>("item.drafts.v1", []);

export function saveDraft(draft: FormDraft): void {
  store.set(draftsAtom, [draft, ...store.get(draftsAtom).filter(({ id }) => id !== draft.id)]);
}

export function deleteDraft(id: string): void {
  const drafts = store.get(draftsAtom);
  const others = drafts.filter((draft) => draft.id !== id);
  if (others.length < drafts.length) store.set(draftsAtom, others);
}

/** Newest first. One that the Paywall saved after a restart is no longer a draft. */
export function useFormDrafts(): FormDraft[] {
  const items = useItems();
  return useAtomValue(draftsAtom).filter((draft) => items.every(({ id }) => id !== draft.id));
}

/** Whether two requests are for the same disc, whatever else they would fill in. */
export function asksTheSame(one: FormRequest, other: FormRequest): boolean {
  return (["tmdbId", "wish", "title", "barcode"] as const).every(
    (name) => (one[name] ?? "") === (other[name] ?? ""),
  );
}
