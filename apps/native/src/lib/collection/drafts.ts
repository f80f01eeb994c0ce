import { contentsKey, type Package, soleFilmId } from "@shelf/rules/contents";
import {
  type FieldTable,
  ITEM_FIELDS,
  LIST_FIELDS,
  type ListName,
  WISH_FIELDS,
} from "@shelf/rules/fields";
import {
  type Item,
  ITEM_DEFAULTS,
  type ItemChanges,
  WISH_DEFAULTS,
  type WishChanges,
} from "@shelf/rules/item";

import type { Row } from "./engine/operation";

export type { ItemChanges, WishChanges };

export type ItemDraft = Package &
  ItemChanges &
  Pick<Item, "format"> & {
    /** Made when the form opens: the same id is never saved twice. */
    id?: string;
    /** The wish that this copy fulfils. */
    wishId?: string;
  };

export type WishDraft = Package & WishChanges;

export type Draft = Package & Pick<ItemDraft, "id" | "wishId">;

const DEFAULTS = { items: ITEM_DEFAULTS, wishes: WISH_DEFAULTS };

/** Those of the values that are the owner's to set. */
export function ownFields(list: ListName, values: Package): Record<string, unknown> {
  const table: FieldTable = LIST_FIELDS[list];
  return Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) => value !== undefined && table[name] && !table[name].readOnly,
    ),
  );
}

export function rowFrom(list: ListName, draft: Draft, id: string, savedAt: string): Row {
  const derived = { id, tmdbId: soleFilmId(draft.contents), createdAt: savedAt };
  return { ...DEFAULTS[list], ...ownFields(list, draft), ...derived, updatedAt: savedAt } as Row;
}

/** A package is on the wishlist once: wishing for it again changes the wish that is there. */
export function isSameWish(wish: Package, draft: Package): boolean {
  return draft.contents.length > 0 && contentsKey(wish.contents) === contentsKey(draft.contents);
}

export function hasChanges(changes: object): boolean {
  return Object.keys(changes).length > 0;
}

const FIELDS: FieldTable = { ...ITEM_FIELDS, ...WISH_FIELDS };

/** What the owner changed, each group whole. Sending only that leaves another device's other edits standing. */
export function changesTo<R extends Row>(row: R, wanted: Partial<R>): Partial<R> {
  const names = (Object.keys(row) as (keyof R & string)[]).filter(
    (name) => FIELDS[name] && !FIELDS[name].readOnly,
  );
  const groupOf = (name: string): string => FIELDS[name]?.group ?? name;
  const after = (name: keyof R): unknown => (wanted[name] === undefined ? row[name] : wanted[name]);
  const differing = names.filter(
    (name) => JSON.stringify(after(name)) !== JSON.stringify(row[name]),
  );
  const groups = new Set(differing.map(groupOf));
  const changed = names.filter((name) => groups.has(groupOf(name)));
  return Object.fromEntries(changed.map((name) => [name, after(name)])) as Partial<R>;
}
