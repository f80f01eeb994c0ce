import type { Work } from "./contents";
import { defaultsOf, ITEM_FIELDS, type NamesWith, type RowOf, WISH_FIELDS } from "./fields";

/** A film as the movie database lists it. */
export type FilmCard = Omit<Work, "kind" | "seasons">;

/** One package that someone owns: one barcode, one price, one of the 150. */
export interface Item extends RowOf<typeof ITEM_FIELDS> {}
export interface Wish extends RowOf<typeof WISH_FIELDS> {}

export interface RowIn {
  items: Item;
  wishes: Wish;
}

/** What an owner may change. */
export type ItemChanges = Partial<Omit<Item, NamesWith<typeof ITEM_FIELDS, { readOnly: true }>>>;
export type WishChanges = Partial<Omit<Wish, NamesWith<typeof WISH_FIELDS, { readOnly: true }>>>;

export const ITEM_DEFAULTS = defaultsOf(ITEM_FIELDS);
export const WISH_DEFAULTS = defaultsOf(WISH_FIELDS);
