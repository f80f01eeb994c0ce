import { filmWork, type Work, workKey } from "../contents";
import type { Facts, FactsByWork } from "../facts";
import type { Item } from "../item";

/** What statistics are taken over. Keep one object while neither changes: its copies are cached. */
export interface Shelf {
  items: readonly Item[];
  facts?: FactsByWork;
}

/** One work in one item. */
export interface Copy {
  /** Its `workKey`. */
  key: string;
  work: Work;
  item: Item;
  facts: Facts | undefined;
  /** A film is watched once any item that holds it is. A series goes item by item. */
  watched: boolean;
}

/** Items can disagree on a work's year, so its copy in the item with the lowest id stands for it. */
export interface OwnedWork extends Pick<Copy, "key" | "work" | "item" | "facts"> {
  copies: Copy[];
}

function readCopies({ items, facts }: Shelf): Copy[] {
  const copies: Copy[] = [];
  for (const item of items) {
    // A disc added by hand counts as one film.
    const works = item.contents.length > 0 ? item.contents : [filmWork({ ...item, tmdbId: null })];
    for (const work of works) {
      const key = workKey(work);
      copies.push({ key, work, item, facts: facts?.get(key), watched: item.watched });
    }
  }
  const watched = new Set(copies.filter((copy) => copy.watched).map(({ key }) => key));
  for (const copy of copies) copy.watched ||= isFilm(copy) && watched.has(copy.key);
  return copies;
}

const cachedCopies = new WeakMap<Shelf, Copy[]>();

/** In the order of the items. */
export function copiesOf(shelf: Shelf): readonly Copy[] {
  let copies = cachedCopies.get(shelf);
  if (!copies) cachedCopies.set(shelf, (copies = readCopies(shelf)));
  return copies;
}

/** Each film and series once, however many copies it has. */
export function ownedWorks(copies: readonly Copy[]): OwnedWork[] {
  const byKey = new Map<string, OwnedWork>();
  for (const copy of copies) {
    const { key, work, item, facts } = copy;
    const owned = byKey.get(key);
    if (!owned) byKey.set(key, { key, work, item, facts, copies: [copy] });
    else {
      owned.copies.push(copy);
      if (item.id < owned.item.id) Object.assign(owned, { work, item });
    }
  }
  return [...byKey.values()];
}

/** Each item once. */
export function itemsHolding(copies: readonly Pick<Copy, "item">[]): Item[] {
  return [...new Set(copies.map(({ item }) => item))];
}

export function isFilm({ work }: Pick<Copy, "work">): boolean {
  return work.kind === "film";
}

/** Rising, without specials. A series that names no season is there whole. */
export function seasonsIn(copies: readonly Copy[]): number[] {
  const numbers = copies.flatMap(({ work, facts }) =>
    work.seasons?.length ? work.seasons : (facts?.seasons.map(({ number }) => number) ?? []),
  );
  return [...new Set(numbers)].filter((number) => number > 0).sort((a, b) => a - b);
}
