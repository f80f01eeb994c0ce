import type { NewWish, WishEdit } from "@shelf/api/schemas/items";
import { wishList, type WishValues } from "@shelf/db/queries/holdings";
import type { Wish } from "@shelf/rules/item";

import type { Core, Ground } from "../context";
import { cardFor } from "./named-film";
import { addRow, editRow, type OwnList, pageRows, removeRow } from "./rows";

function wishlistOf(ownerId: string): OwnList<Wish, WishValues> {
  return { list: wishList, ownerId };
}

function wishValues({ preferredFormat, note }: NewWish | WishEdit): Partial<WishValues> {
  return { preferredFormat, note: note === null ? "" : note };
}

export async function listWishes(
  core: Ground,
  ownerId: string,
  cursor?: string,
): Promise<{ wishes: Wish[]; nextCursor: string | null }> {
  const { rows, nextCursor } = await pageRows(core, wishlistOf(ownerId), cursor);
  return { wishes: rows, nextCursor };
}

export async function makeWish(core: Core, ownerId: string, input: NewWish): Promise<Wish> {
  const values = { ...wishValues(input), ...(await cardFor(core, input)), tmdbId: input.tmdbId };
  return addRow(core, wishlistOf(ownerId), input, values);
}

export function changeWish(core: Ground, ownerId: string, input: WishEdit): Promise<Wish> {
  return editRow(core, wishlistOf(ownerId), input, wishValues(input));
}

export function deleteWish(core: Ground, ownerId: string, id: string): Promise<Wish> {
  return removeRow(core, wishlistOf(ownerId), id);
}
