import { api, unwrap } from "@/lib/api/client";
import { discardUnsaved, removeItems, removeWishes, requestSync } from "@/lib/collection/actions";
import { counted, numeral } from "@/lib/locale";
import { store } from "@/lib/store";
import { askToConfirm } from "@/ui/confirm";

import { choose } from "../choices";
import { itemsAndWishes } from "../import-words";
import { type Imported, importedByAtom } from "../imported";
import { deleteImport } from "../use-import";

const TITLES_NAMED = 3;

const idsOf = (rows: { id: string }[]): string[] => rows.map(({ id }) => id);

function warningOf({ items, wishes, waiting }: Imported, edited: string[]): string {
  const titles = edited.slice(0, TITLES_NAMED);
  const others =
    edited.length > titles.length ? ` and ${numeral(edited.length - titles.length)} more` : "";
  const listed = items.filter(({ listingId }) => listingId).length;
  return [
    `This deletes ${itemsAndWishes(items.length, wishes.length)}, with any changes to them.`,
    waiting.length > 0 && `${numeral(waiting.length)} still waiting will not be added.`,
    edited.length > 0 && `Since the import you have edited ${titles.join(", ")}${others}.`,
    listed > 0 && `${counted(listed, "listing")} will be withdrawn.`,
  ]
    .filter(Boolean)
    .join(" ");
}

/** Asks first. True once nothing of the import is left. */
export async function undoImport(importId: string): Promise<boolean> {
  // The warning needs the server to have this device's edits, and this device another's adds.
  await requestSync();
  const params = { path: { id: importId } };
  const { titles } = await unwrap(api.GET("/imports/{id}/edited", { params }));
  const imported = (): Imported => store.get(importedByAtom)(importId);
  const question = { title: "Undo this import?", confirmLabel: "Undo import", destructive: true };
  if (!(await askToConfirm({ ...question, message: warningOf(imported(), titles) }))) return false;

  // A delete is final, so for as long as the server keeps the import, its rows are not offered again.
  choose(importId, { isAdded: true });
  const { items, wishes, waiting } = imported();
  discardUnsaved(waiting.map(({ row }) => row.id));
  const results = [await removeItems(idsOf(items)), await removeWishes(idsOf(wishes))];
  if (results.some(({ outcome }) => outcome === "storage-full")) return false;
  await deleteImport(importId, { undone: true });
  return true;
}
