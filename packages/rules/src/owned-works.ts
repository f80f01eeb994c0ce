import { filmWork, type Work, workKey } from "./contents";
import type { Item } from "./item";

export interface OwnedWork {
  /** As `item` records it. */
  work: Work;
  /** Items can disagree on a work's year, so the one with the lowest id always stands for it. */
  item: Item;
  /** Every item that holds it. */
  items: Item[];
}

/** A disc added by hand counts as one film. */
function worksOf(item: Item): Work[] {
  return item.contents.length > 0 ? item.contents : [filmWork({ ...item, tmdbId: null })];
}

/** Each film and series once, however many items hold it. */
export function ownedWorks(items: readonly Item[]): OwnedWork[] {
  const byKey = new Map<string, OwnedWork>();
  for (const item of items) {
    for (const work of worksOf(item)) {
      const key = workKey(work);
      const owned = byKey.get(key);
      if (!owned) byKey.set(key, { work, item, items: [item] });
      else if (owned.items.at(-1) !== item) {
        owned.items.push(item);
        if (item.id < owned.item.id) Object.assign(owned, { work, item });
      }
    }
  }
  return [...byKey.values()];
}

export function isFilm({ work }: OwnedWork): boolean {
  return work.kind === "film";
}
