import { isSet, type Work } from "../contents";
import type { Item } from "../item";
import { CONDITIONS, FORMATS_BEST_FIRST } from "../media";
import { includesAll } from "../ownership";
import { byTitle, compareText } from "./order";
import {
  copiesOf,
  type Copy,
  isFilm,
  itemsHolding,
  ownedWorks,
  seasonsIn,
  type Shelf,
} from "./owned-works";

export interface OwnedTwice {
  key: string;
  /** Of a series, with only the seasons that are repeated. */
  work: Work;
  /** Two or more, the one most worth keeping first. */
  items: Item[];
  /** Those with nothing that an earlier one lacks, on the same or a better format. */
  spare: Item[];
  reason: "set" | "format" | "copy";
}

function bestFirst(a: Item, b: Item): number {
  return (
    FORMATS_BEST_FIRST.indexOf(a.format) - FORMATS_BEST_FIRST.indexOf(b.format) ||
    b.contents.length - a.contents.length ||
    CONDITIONS.indexOf(a.condition) - CONDITIONS.indexOf(b.condition) ||
    compareText(a.id, b.id)
  );
}

/** The seasons of one series that are in several items, and those items. */
function repeatedSeasons(copies: readonly Copy[]): { seasons: number[]; items: Item[] } {
  const holders = (season: number): Copy[] =>
    copies.filter((copy) => seasonsIn([copy]).includes(season));
  const seasons = seasonsIn(copies).filter((season) => itemsHolding(holders(season)).length > 1);
  return { seasons, items: itemsHolding(seasons.flatMap(holders)) };
}

/** Only matched films are sure: two items of one season, or of one typed title, can hold different things. */
function isSpare(item: Item, bestFirst: readonly Item[]): boolean {
  const { contents } = item;
  if (
    contents.length === 0 ||
    contents.some(({ kind, tmdbId }) => kind === "series" || tmdbId === null)
  )
    return false;
  return bestFirst.find((other) => includesAll(other, item)) !== item;
}

function reasonFor(items: readonly Item[]): OwnedTwice["reason"] {
  if (items.some(isSet)) return "set";
  return items.every(({ format }) => format === items[0]?.format) ? "copy" : "format";
}

/** Each film that is in several items, and each series with a season that is, by title. */
export function ownedTwice(shelf: Shelf): OwnedTwice[] {
  return ownedWorks(copiesOf(shelf))
    .filter(({ copies }) => copies.length > 1)
    .flatMap((owned): OwnedTwice[] => {
      const { items, ...repeated } = isFilm(owned)
        ? { items: itemsHolding(owned.copies) }
        : repeatedSeasons(owned.copies);
      if (items.length < 2) return [];
      items.sort(bestFirst);
      const spare = items.filter((item) => isSpare(item, items));
      return [
        {
          key: owned.key,
          work: { ...owned.work, ...repeated },
          items,
          spare,
          reason: reasonFor(items),
        },
      ];
    })
    .sort((a, b) => byTitle(a.work, b.work) || compareText(a.key, b.key));
}
