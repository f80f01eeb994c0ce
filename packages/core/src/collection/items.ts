import type { ItemEdit, NewItem } from "@shelf/api/schemas/items";
import type { Db } from "@shelf/db/database";
import { brokenConstraint } from "@shelf/db/failures";
import { itemList, type ItemValues, wishList } from "@shelf/db/queries/collection";
import { type Field, ITEM_FIELDS } from "@shelf/rules/fields";
import { type Item, ITEM_DEFAULTS } from "@shelf/rules/item";

import type { Dependencies } from "../dependencies";
import type { Infrastructure } from "../infrastructure";
import { Refusal } from "../refusal";
import { claimBarcodes } from "../releases/item-claims";
import { validBarcode } from "../releases/look-up";
import { resolvePackage, resolvePackageChanges } from "./named-package";
import { addRow, editRow, findOwn, type OwnList, pageRows, removeRow } from "./rows";

function shelfOf(ownerId: string): OwnList<Item, ItemValues> {
  return { list: itemList, ownerId };
}

function storedBarcode(typed: string | null | undefined): string | null | undefined {
  if (typed === undefined) return undefined;
  return typed?.trim() ? validBarcode(typed) : null;
}

/** A field that was left out stays undefined; a blank one is emptied. */
function copyValues(input: NewItem | ItemEdit): Partial<ItemValues> {
  const own = Object.entries<Field>(ITEM_FIELDS).filter(
    ([, field]) => !field.readOnly && field.group !== "package",
  );
  const values = own.map(([name]) => {
    const value = input[name as keyof typeof ITEM_DEFAULTS & keyof typeof input];
    return [
      name,
      value === "" || value === null ? ITEM_DEFAULTS[name as keyof typeof ITEM_DEFAULTS] : value,
    ];
  });
  return { ...Object.fromEntries(values), barcode: storedBarcode(input.barcode) };
}

async function claimed(
  deps: Dependencies,
  ownerId: string,
  after: Item,
  before?: Item,
): Promise<Item> {
  const releaseId = (await claimBarcodes(deps, ownerId, [{ before, after }])).get(after.id);
  return releaseId === undefined ? after : { ...after, releaseId };
}

export async function listItems(
  deps: Infrastructure,
  ownerId: string,
  cursor?: string,
): Promise<{ items: Item[]; nextCursor: string | null }> {
  const { rows, nextCursor } = await pageRows(deps, shelfOf(ownerId), cursor);
  return { items: rows, nextCursor };
}

export async function readItem(deps: Infrastructure, ownerId: string, id: string): Promise<Item> {
  const stored = await findOwn(deps.db, shelfOf(ownerId), id);
  if (!stored) throw new Refusal("NOT_FOUND");
  return stored.row;
}

export async function addItem(deps: Dependencies, ownerId: string, input: NewItem): Promise<Item> {
  const values = {
    ...copyValues(input),
    ...(await resolvePackage(deps, input)),
    format: input.format,
  };

  async function fulfilWish(tx: Db): Promise<void> {
    const wish = input.wishId && (await findOwn(tx, { list: wishList, ownerId }, input.wishId));
    if (wish) await wishList.remove(tx, wish.row.id);
  }

  try {
    const item = await addRow(deps, shelfOf(ownerId), input, values, fulfilWish);
    return await claimed(deps, ownerId, item);
  } catch (error) {
    throw brokenConstraint(error) === "free_item_limit" ? new Refusal("FREE_LIMIT_REACHED") : error;
  }
}

export async function changeItem(
  deps: Dependencies,
  ownerId: string,
  input: ItemEdit,
): Promise<Item> {
  const changes = { ...copyValues(input), ...(await resolvePackageChanges(deps, input)) };
  const before = (await findOwn(deps.db, shelfOf(ownerId), input.id))?.row;
  return claimed(deps, ownerId, await editRow(deps, shelfOf(ownerId), input, changes), before);
}

export async function deleteItem(deps: Dependencies, ownerId: string, id: string): Promise<Item> {
  const before = await removeRow(deps, shelfOf(ownerId), id);
  await claimBarcodes(deps, ownerId, [{ before }]);
  return before;
}
