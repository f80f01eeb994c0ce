import type { FilmSource } from "@shelf/tmdb/film-source";

import type { Ground } from "../context";
import type { MovieCache } from "./movie-cache";
import type { TmdbLine } from "./tmdb-line";

/** What each of the catalogue's jobs works with. */
export interface CatalogueParts extends Ground {
  source: FilmSource;
  cache: MovieCache;
  line: TmdbLine;
}
