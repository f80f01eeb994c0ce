import { type Package, soleFilmId } from "./contents";
import { type Field, ITEM_FIELDS, type NamesWith, namesWith } from "./fields";
import type { Item, ItemChanges } from "./item";

/** The read-only ones are left out: a listing or an event has its own id, and `tmdbId` is derived. */
export type SharedField = NamesWith<typeof ITEM_FIELDS, { shared: true }> & keyof ItemChanges;

/** All that others see of someone's item. */
export type SharedItem = Pick<Item, SharedField>;

const SHARED_FIELDS = namesWith(ITEM_FIELDS, { shared: true }).filter(
  (name): name is SharedField => !(ITEM_FIELDS[name] as Field).readOnly,
);

/** The shared part of anything that is keyed by field: an item, its columns or the field table. */
export function pickShared<Source extends Record<SharedField, unknown>>(
  source: Source,
): Pick<Source, SharedField> {
  const entries = SHARED_FIELDS.map((name) => [name, source[name]]);
  return Object.fromEntries(entries) as Pick<Source, SharedField>;
}

export function withFilmId<Row extends Package>(row: Row): Row & Pick<Item, "tmdbId"> {
  return { ...row, tmdbId: soleFilmId(row.contents) };
}
