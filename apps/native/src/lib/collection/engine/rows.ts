// All that the engine knows of a row's fields, which it takes from the field table.
import { contentsKey, type Package, soleFilmId } from "@shelf/rules/contents";
import { type Field, LIST_FIELDS, type ListName } from "@shelf/rules/fields";
import { type Item, ITEM_DEFAULTS, type Wish, WISH_DEFAULTS } from "@shelf/rules/item";

export type Row = Item | Wish;

export interface Draft extends Package {
  /** Made when the form opens: the same id is never saved twice. */
  id?: string;
  /** The wish that this item fulfils. */
  wishId?: string;
  /** When it first joined the collection, where an imported file says so. */
  addedAt?: string;
}

const DEFAULTS = { items: ITEM_DEFAULTS, wishes: WISH_DEFAULTS };

const editableOf = (list: ListName): { name: keyof Row; group: string }[] =>
  Object.entries<Field>(LIST_FIELDS[list]).flatMap(([name, { readOnly, group = name }]) =>
    readOnly ? [] : [{ name: name as keyof Row, group }],
  );
const EDITABLE = { items: editableOf("items"), wishes: editableOf("wishes") };

/** Those of the values that are the owner's to set. */
export function ownFields(list: ListName, values: Partial<Row>): Partial<Row> {
  const given = EDITABLE[list].filter(({ name }) => values[name] !== undefined);
  return Object.fromEntries(given.map(({ name }) => [name, values[name]]));
}

export function rowFrom(list: ListName, draft: Draft, id: string, savedAt: string): Row {
  const derived = { id, tmdbId: soleFilmId(draft.contents), createdAt: savedAt };
  return { ...DEFAULTS[list], ...ownFields(list, draft), ...derived, updatedAt: savedAt } as Row;
}

/** What differs, if anything, each group whole. Sending only that keeps another device's other edits. */
export function changesTo<R extends Partial<Row>>(
  list: ListName,
  row: R,
  wanted: Partial<R>,
): Partial<R> | undefined {
  const after: Partial<Row> = { ...row, ...ownFields(list, wanted) };
  const differing = EDITABLE[list].filter(
    ({ name }) =>
      after[name] !== row[name] && JSON.stringify(after[name]) !== JSON.stringify(row[name]),
  );
  if (differing.length === 0) return undefined;
  const changed = EDITABLE[list].filter(({ group }) =>
    differing.some((each) => each.group === group),
  );
  return Object.fromEntries(changed.map(({ name }) => [name, after[name]])) as Partial<R>;
}

/** A package is on the wishlist once: wishing for it again changes the wish that is there. */
export function wishFinder(wishes: Iterable<Wish>): (draft: Package) => Wish | undefined {
  const byContents = new Map([...wishes].map((wish) => [contentsKey(wish.contents), wish]));
  return ({ contents }) =>
    contents.length > 0 ? byContents.get(contentsKey(contents)) : undefined;
}
