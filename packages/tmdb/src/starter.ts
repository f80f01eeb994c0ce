import { workKey } from "@shelf/rules/contents";
import type { Person } from "@shelf/rules/facts";

import type { FullWork, ListPage, WorkSource } from "./source";
import { films, franchises, series } from "./starter-data/read";

const RAIL_LENGTH = 40;
const NO_PAGE: ListPage<never> = { rows: [], lastPage: 0 };

const works = new Map([...films, ...series].map((work) => [workKey(work), work]));

/** The share of genres that two films have in common, less a little for each year between them. */
function similarity(one: FullWork, other: FullWork): number {
  const [ours, theirs] = [new Set(one.genreIds), new Set(other.genreIds)];
  const yearsApart = Math.abs((one.year ?? 0) - (other.year ?? 0));
  return ours.intersection(theirs).size / ours.union(theirs).size - yearsApart / 200;
}

/** Well-known films and series, without pictures, for a server with no TMDB token. */
export const starterCatalogue: WorkSource = {
  name: "starter",
  search: async () => NO_PAGE,
  mostVoted: async () => NO_PAGE,
  work: async (id) => works.get(workKey(id)) ?? null,
  franchise: async (id) => franchises.find((franchise) => franchise.id === id) ?? null,
  workByImdbId: async (imdbId) => works.values().find((work) => work.imdbId === imdbId) ?? null,
  picture: async () => null,

  async person(id) {
    const isThem = (person: Person): boolean => person.id === id;
    const credited = works
      .values()
      .flatMap((work) => [...work.directors, ...work.cast])
      .find(isThem);
    if (!credited) return null;
    const directed = films.filter((film) => film.directors.some(isThem));
    const actedIn = films.filter((film) => film.cast.some(isThem));
    return { ...credited, posterPath: null, directed, actedIn };
  },

  /** Nothing trends in a fixed list, so this is an even spread across its decades. */
  trending: async () =>
    films.filter((_, place) => place % Math.floor(films.length / 20) === 0).reverse(),

  newReleases: async () => films.slice(-RAIL_LENGTH / 2).reverse(),

  async filmsLike(tmdbId) {
    const film = works.get(workKey({ kind: "film", tmdbId }));
    if (!film) return [];
    return films
      .filter((other) => other !== film)
      .map((other) => ({ other, score: similarity(film, other) }))
      .sort((a, b) => b.score - a.score)
      .slice(0, RAIL_LENGTH)
      .map(({ other }) => other);
  },
};
