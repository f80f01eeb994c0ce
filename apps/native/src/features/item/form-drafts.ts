import type { Href } from "expo-router";
import { useAtomValue } from "jotai";

import type { FormRequest } from "@/features/film/item-form-href";
import { useItems, useUnsaved } from "@/lib/collection/hooks";
import { preferenceList } from "@/lib/preference";
import type { Package } from "@shelf/rules/contents";
import { isBoolean, isString, nullable, objectOf, optional, recordOf } from "@shelf/rules/guards";
import type { Item } from "@shelf/rules/item";
import { isItem, isPackage, ITEM_GUARDS } from "@shelf/rules/row-guards";

import type { FormValues } from "./form-values";

/** An item's form as it was left, kept so that a restart does not lose it. */
export interface FormDraft {
  /** The id of the item that it may add, so that it is saved once. */
  id: string;
  request: FormRequest;
  /** What is in the case. The title and year in `values` replace its own. */
  pkg: Package;
  values: FormValues;
  /** Of an edit: the item as it was, which outlives a delete on another device. */
  original?: Item;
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
  extraFormats: ITEM_GUARDS.extraFormats,
  store: isString,
  location: isString,
  region: isString,
  tags: objectOf<FormValues["tags"]>({ chosen: ITEM_GUARDS.tags, typed: isString }),
  watched: isBoolean,
  lentTo: isString,
});

const drafts = preferenceList(
  "item.drafts.v2",
  objectOf<FormDraft>({
    id: isString,
    request: recordOf(optional(isString)),
    pkg: isPackage,
    values: isFormValues,
    original: optional(isItem),
  }),
);

export const { save: saveDraft, remove: deleteDraft } = drafts;

/** Newest first. One whose item is on the shelf or in the outbox is no longer a draft. */
export function useFormDrafts(): FormDraft[] {
  const [items, unsaved] = [useItems(), useUnsaved()];
  return useAtomValue(drafts.atom)
    .filter((draft) => items.every(({ id }) => id !== draft.id))
    .filter((draft) => unsaved.every(({ row }) => row.id !== draft.id))
    .reverse();
}

export function draftHref({ id, request, original }: FormDraft): Href {
  if (original) return `/item/${original.id}/edit`;
  return { pathname: "/item/new", params: { ...request, draft: id } };
}

export function useDraft(id: string): FormDraft | undefined {
  return useAtomValue(drafts.atom).find((draft) => draft.id === id);
}

/** The draft that the request names, or else the newest for the same disc. */
export function useDraftFor(request: FormRequest): FormDraft | undefined {
  const same = useFormDrafts().filter((draft) => asksTheSame(draft.request, request));
  return same.find(({ id }) => id === request.draft) ?? same[0];
}

/** Whether two requests are for the same disc, whatever else they would fill in. */
function asksTheSame(one: FormRequest, other: FormRequest): boolean {
  return (["item", "tmdbId", "contents", "wish", "title", "barcode"] as const).every(
    (name) => (one[name] ?? "") === (other[name] ?? ""),
  );
}
