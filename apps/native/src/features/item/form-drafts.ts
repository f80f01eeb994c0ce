import { useAtomValue } from "jotai";

import { useItems } from "@/lib/collection/hooks";
import { preferenceList } from "@/lib/preference";
import { isBoolean, isString, nullable, objectOf, optional, recordOf } from "@shelf/rules/guards";
import type { FilmCard } from "@shelf/rules/item";
import { isFilmCard, ITEM_GUARDS } from "@shelf/rules/row-guards";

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

const isFormValues = objectOf<FormValues>({
  title: isString,
  year: isString,
  format: nullable(ITEM_GUARDS.format),
  condition: ITEM_GUARDS.condition,
  purchasePrice: isString,
  estimatedValue: isString,
  currency: ITEM_GUARDS.currency,
  purchaseDate: isString,
  edition: isString,
  barcode: isString,
  notes: isString,
});

const drafts = preferenceList(
  "item.drafts.v2",
  objectOf<FormDraft>({
    id: isString,
    request: recordOf(optional(isString)),
    film: nullable(isFilmCard),
    values: isFormValues,
    metLimit: isBoolean,
  }),
);

export const { save: saveDraft, remove: deleteDraft } = drafts;

/** Newest first. One that the Paywall saved after a restart is no longer a draft. */
export function useFormDrafts(): FormDraft[] {
  const items = useItems();
  return useAtomValue(drafts.atom)
    .filter((draft) => items.every(({ id }) => id !== draft.id))
    .reverse();
}

/** Whether two requests are for the same disc, whatever else they would fill in. */
export function asksTheSame(one: FormRequest, other: FormRequest): boolean {
  return (["tmdbId", "wish", "title", "barcode"] as const).every(
    (name) => (one[name] ?? "") === (other[name] ?? ""),
  );
}
