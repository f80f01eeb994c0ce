import { addItems, addWishes, editItems, editWishes } from "@/lib/collection/actions";
import { haptic } from "@/lib/haptics";
import type { ImportRow } from "@shelf/api/schemas/imports";
import type { Package } from "@shelf/rules/contents";

import { choose } from "../choices";
import { deleteImport } from "../use-import";
import { itemDraft, matchedTo, packageOfRow, wishDraft } from "./drafts";
import type { Review } from "./use-review";

/** Adds the ticked rows. Items that are not among `now` wait for Pro. */
export async function addRows(
  { importId, choices, items, wishes }: Review,
  now: ImportRow[] = items,
): Promise<void> {
  const drafts = [...new Set([...now, ...items])].map((row) => itemDraft(row, choices));
  if ((await addItems(drafts, now.length)).outcome === "storage-full") return;
  await addWishes(wishes.map((row) => wishDraft(row, choices)));
  choose(importId, { isAdded: true });
  haptic("success");
}

/** Gives rows that are still as typed their matches. False if the device could not store that. */
export async function saveMatches({ importId, choices, items, wishes }: Review): Promise<boolean> {
  const matches = new Map(
    [...items, ...wishes].map((row) => [row.id, packageOfRow(row, choices.picks[row.id])]),
  );
  const changesFor = (own: Package & { id: string }): Partial<Package> =>
    own.contents.length === 0 ? matchedTo(own, matches.get(own.id)!) : {};
  const ids = [...matches.keys()];
  const results = [await editItems(ids, changesFor), await editWishes(ids, changesFor)];
  if (results.some(({ outcome }) => outcome === "storage-full")) return false;
  await deleteImport(importId).catch(() => undefined);
  return true;
}
