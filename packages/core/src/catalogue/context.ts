import type { FilmSource } from "@shelf/tmdb/film-source";

import type { Infrastructure } from "../infrastructure";
import type { MovieCache } from "./movie-cache";
import type { TmdbGuard } from "./tmdb-guard";

/** What each of the catalogue's jobs works with. */
export interface CatalogueContext extends Infrastructure {
  source: FilmSource;
  cache: MovieCache;
  guard: TmdbGuard;
}
