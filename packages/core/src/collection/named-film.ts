import type { NamedFilm } from "@shelf/api/schemas/items";
import type { FilmCard } from "@shelf/rules/item";

import type { Dependencies } from "../dependencies";
import { Refusal } from "../refusal";

/** A film sent with its title is taken as sent, so it saves while TMDB is down or has dropped it. */
export async function cardFor(deps: Dependencies, named: NamedFilm): Promise<FilmCard> {
  const film = named.tmdbId && !named.title ? await deps.catalogue.film(named.tmdbId) : named;
  if (!film?.title) throw new Refusal("MOVIE_NOT_FOUND");
  const { tmdbId = null, title, year = null, posterPath = null, genreIds = [] } = film;
  return { tmdbId, title, year, posterPath, genreIds };
}

/** Naming another film replaces the whole card. A title or year alone corrects only that. */
export async function cardChangesFor(
  deps: Dependencies,
  named: NamedFilm,
): Promise<Partial<FilmCard>> {
  if (named.tmdbId) return cardFor(deps, named);
  const { tmdbId, title, year, posterPath, genreIds } = named;
  if (tmdbId === null) return { tmdbId, title, year, posterPath: null, genreIds: genreIds ?? [] };
  return { title, year, posterPath, genreIds };
}
