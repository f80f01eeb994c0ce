import { atom, useAtomValue } from "jotai";

import { itemsAtom, wishesAtom } from "@/lib/collection/hooks";
import { filmWork, type Package, packageOf, pickPackage } from "@shelf/rules/contents";
import type { FilmCard, Item, Wish } from "@shelf/rules/item";

const copiesByFilmAtom = atom((get) => {
  const copiesByFilm = new Map<number, Item[]>();
  for (const item of get(itemsAtom)) {
    if (item.tmdbId === null) continue;
    const copies = copiesByFilm.get(item.tmdbId);
    if (copies) copies.push(item);
    else copiesByFilm.set(item.tmdbId, [item]);
  }
  return copiesByFilm;
});

const wishedFilmsAtom = atom(
  (get) => new Map(get(wishesAtom).map((wish) => [wish.tmdbId ?? 0, wish])),
);

export function useCopiesByFilm(): ReadonlyMap<number, Item[]> {
  return useAtomValue(copiesByFilmAtom);
}

export function useWishedFilms(): ReadonlyMap<number, Wish> {
  return useAtomValue(wishedFilmsAtom);
}

/** The package of one film, or of a disc added by hand. */
export function cardOf(film: FilmCard | (FilmCard & Package)): Package & FilmCard {
  const { tmdbId, title, year } = film;
  if ("contents" in film) return { ...pickPackage(film), tmdbId };
  return { ...packageOf(tmdbId === null ? [] : [filmWork(film)]), tmdbId, title, year };
}
