import { filmWork, soleFilmId, type Work } from "../src/contents";
import { type Item, ITEM_DEFAULTS } from "../src/item";

const film = (tmdbId: number, title: string, year: number, genreIds: number[]): Work =>
  filmWork({ tmdbId, title, year, genreIds, posterPath: null });

export const ALIEN = film(348, "Alien", 1979, [27, 878]);
export const ALIENS = film(679, "Aliens", 1986, [28, 878]);
export const ALIEN_SET = { title: "Ripley Box", year: 1979, contents: [ALIEN, ALIENS] };

export function theWire(...seasons: number[]): Work {
  return { ...film(1438, "The Wire", 2002, [80, 10768]), kind: "series", seasons };
}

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
