import type { NewWish, WishEdit } from "@shelf/api/schemas/items";
import { wishList, type WishValues } from "@shelf/db/queries/collection";
import type { Wish } from "@shelf/rules/item";

import type { Dependencies } from "../dependencies";
import type { Infrastructure } from "../infrastructure";
import { resolvePackage } from "./named-package";
import { addRow, editRow, type OwnList, pageRows, removeRow } from "./rows";

function wishlistOf(ownerId: string): OwnList<Wish, WishValues> {
  return { list: wishList, ownerId };
}

function wishValues({ preferredFormat, note }: NewWish | WishEdit): Partial<WishValues> {
  return { preferredFormat, note: note === null ? "" : note };
}

export async function listWishes(
  deps: Infrastructure,
  ownerId: string,
  cursor?: string,
): Promise<{ wishes: Wish[]; nextCursor: string | null }> {
  const { rows, nextCursor } = await pageRows(deps, wishlistOf(ownerId), cursor);
  return { wishes: rows, nextCursor };
}

export async function makeWish(deps: Dependencies, ownerId: string, input: NewWish): Promise<Wish> {
  const values = { ...wishValues(input), ...(await resolvePackage(deps, input)) };
  return addRow(deps, wishlistOf(ownerId), input, values);
}

export function changeWish(deps: Infrastructure, ownerId: string, input: WishEdit): Promise<Wish> {
  return editRow(deps, wishlistOf(ownerId), input, wishValues(input));
}

export function deleteWish(deps: Infrastructure, ownerId: string, id: string): Promise<Wish> {
  return removeRow(deps, wishlistOf(ownerId), id);
}
