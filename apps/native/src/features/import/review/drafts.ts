import type { ItemDraft, WishDraft } from "@/lib/collection/drafts";
import type { ImportRow } from "@shelf/api/schemas/imports";
import { handPackage, type Package, pickPackage } from "@shelf/rules/contents";
import { MAX_LENGTH } from "@shelf/rules/limits";
import { readable } from "@shelf/rules/readable";

import type { Choices } from "../choices";

/** A match fills a package in, and never replaces its owner's title or year. */
export function matchedTo(
  { title, year }: Pick<Package, "title"> & Partial<Package>,
  match: Package,
): Package {
  return { ...pickPackage(match), title, year: year ?? match.year };
}

/** What a row is added as: its owner's pick, else as much as is sure. */
export function packageOfRow({ draft, verdict }: ImportRow, picked?: Package | null): Package {
  const typed = handPackage(draft.title, draft.year ?? null);
  const isRejected = picked === null && verdict === "sure";
  return matchedTo(draft, picked ?? (isRejected ? typed : { ...typed, ...draft }));
}

export function isMatched({ verdict }: ImportRow, picked?: Package | null): boolean {
  return picked === undefined ? verdict === "sure" : picked !== null;
}

/** The review opens only once every item has a format. */
export function itemDraft(row: ImportRow, choices: Choices): ItemDraft {
  const { createdAt, format, ...fields } = row.draft;
  return {
    ...fields,
    ...packageOfRow(row, choices.picks[row.id]),
    id: row.id,
    format: format!,
    addedAt: createdAt,
  };
}

export function wishDraft(row: ImportRow, choices: Choices): WishDraft & { id: string } {
  const { format, edition, notes } = row.draft;
  const note = readable([edition, notes].filter(Boolean).join("\n"), MAX_LENGTH.wishNote);
  return { ...packageOfRow(row, choices.picks[row.id]), id: row.id, preferredFormat: format, note };
}
