import { filmWork, soleFilmId } from "../src/contents";
import { type Item, ITEM_DEFAULTS } from "../src/item";

/** Plain items that differ only as told, each of its own film. */
export function itemsWith(...differences: Partial<Item>[]): Item[] {
  return differences.map((difference, n) => {
    const item: Item = {
      ...ITEM_DEFAULTS,
      id: `item-${n}`,
      tmdbId: n + 1,
      title: `Film ${n}`,
      year: 1999,
      format: "DVD",
      createdAt: "2026-06-15T12:00:00.000Z",
      updatedAt: "2026-06-15T12:00:00.000Z",
      ...difference,
    };
    const contents = difference.contents ?? (item.tmdbId === null ? [] : [filmWork(item)]);
    return { ...item, contents, tmdbId: soleFilmId(contents) };
  });
}
