import type { ImportRow } from "@shelf/api/schemas/imports";
import { contentsKey } from "@shelf/rules/contents";
import type { ListName } from "@shelf/rules/fields";
import type { Item } from "@shelf/rules/item";
import { titleKey } from "@shelf/rules/title-key";

/** An item, a wish or a row's draft. */
type Copy = Pick<Item, "title"> & Partial<Item>;

interface Identity {
  title: string;
  contents: string;
  edition: string;
}

/** Keys are slow to make, and the comparison runs again for each page of rows. */
const identities = new WeakMap<Copy, Identity>();

function identityOf(copy: Copy): Identity {
  const identity = identities.get(copy) ?? {
    title: titleKey(copy.title) || copy.title,
    contents: contentsKey(copy.contents ?? []),
    edition: titleKey(copy.edition ?? ""),
  };
  identities.set(copy, identity);
  return identity;
}

const agree = <Value>(a: Value, b: Value): boolean => !a || !b || a === b;

/** Of two that share a title or their contents: whether nothing that both say tells them apart. */
function mayBeSame(a: Copy, b: Copy): boolean {
  const [first, second] = [identityOf(a), identityOf(b)];
  return (
    (first.contents && second.contents
      ? first.contents === second.contents
      : agree(a.year, b.year)) &&
    agree(a.format, b.format) &&
    agree(a.barcode, b.barcode) &&
    agree(first.edition, second.edition)
  );
}

function keysOf(list: ListName, copy: Copy): string[] {
  const { title, contents } = identityOf(copy);
  return [title, contents].flatMap((key) => (key ? `${list}/${key}` : []));
}

/**
 * The rows that are on their list already. Each item stands for one row at most, so a file with two
 * copies of what is owned once still adds one. The same film on another format is new.
 */
export function alreadyOwned(
  rows: readonly ImportRow[],
  owned: readonly { list: ListName; row: Copy }[],
): Set<ImportRow> {
  const index = new Map<string, Set<Copy>>();
  for (const { list, row } of owned) {
    for (const key of keysOf(list, row))
      index.set(key, (index.get(key) ?? new Set<Copy>()).add(row));
  }

  function takeCopy({ list, draft }: ImportRow): boolean {
    for (const key of keysOf(list, draft)) {
      for (const copy of index.get(key) ?? []) {
        if (!mayBeSame(copy, draft)) continue;
        for (const held of keysOf(list, copy)) index.get(held)?.delete(copy);
        return true;
      }
    }
    return false;
  }
  return new Set(owned.length > 0 ? rows.filter(takeCopy) : []);
}
