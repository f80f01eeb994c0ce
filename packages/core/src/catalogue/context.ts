import type { WorkSource } from "@shelf/tmdb/source";

import type { Infrastructure } from "../infrastructure";
import type { MovieCache } from "./movie-cache";
import type { TmdbGuard } from "./tmdb-guard";

/** What each of the catalogue's jobs works with. */
export interface CatalogueContext extends Infrastructure {
  source: WorkSource;
  cache: MovieCache;
  guard: TmdbGuard;
}
