import { type Package, soleFilmId } from "@shelf/rules/contents";
import { type FieldTable, ITEM_FIELDS, WISH_FIELDS } from "@shelf/rules/fields";
import {
  type Item,
  ITEM_DEFAULTS,
  type ItemChanges,
  type Wish,
  WISH_DEFAULTS,
  type WishChanges,
} from "@shelf/rules/item";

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

function rowFrom<Row>(
  table: FieldTable,
  defaults: Partial<Row>,
  draft: Package,
  id: string,
  savedAt: string,
): Row {
  const given = Object.entries(draft).filter(
    ([name, value]) => value !== undefined && table[name] && !table[name].readOnly,
  );
  const derived = {
    id,
    tmdbId: soleFilmId(draft.contents),
    createdAt: savedAt,
    updatedAt: savedAt,
  };
  return { ...defaults, ...Object.fromEntries(given), ...derived } as Row;
}

export function itemFrom(draft: ItemDraft, id: string, savedAt: string): Item {
  return rowFrom<Item>(ITEM_FIELDS, ITEM_DEFAULTS, draft, id, savedAt);
}

export function wishFrom(draft: WishDraft, id: string, savedAt: string): Wish {
  return rowFrom<Wish>(WISH_FIELDS, WISH_DEFAULTS, draft, id, savedAt);
}

const FIELDS: FieldTable = { ...ITEM_FIELDS, ...WISH_FIELDS };

/** What the owner changed, each group whole. Sending only that leaves another device's other edits standing. */
export function changesTo<Row extends Item | Wish>(row: Row, wanted: Partial<Row>): Partial<Row> {
  const names = (Object.keys(row) as (keyof Row & string)[]).filter(
    (name) => FIELDS[name] && !FIELDS[name].readOnly,
  );
  const groupOf = (name: string): string => FIELDS[name]?.group ?? name;
  const after = (name: keyof Row): unknown =>
    wanted[name] === undefined ? row[name] : wanted[name];
  const differing = names.filter(
    (name) => JSON.stringify(after(name)) !== JSON.stringify(row[name]),
  );
  const groups = new Set(differing.map(groupOf));
  const changed = names.filter((name) => groups.has(groupOf(name)));
  return Object.fromEntries(changed.map((name) => [name, after(name)])) as Partial<Row>;
}
