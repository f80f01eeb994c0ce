import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { api, unwrap } from "@/lib/api/client";
import type { FilmDetails } from "@shelf/api/schemas/movies";

const FRESH_MS = 60 * 60 * 1000;

/** A film in full. With no id, as for a disc added by hand, it asks nothing and has no data. */
export function useFilm(tmdbId: number | null | undefined): UseQueryResult<FilmDetails> {
  return useQuery({
    queryKey: ["film", tmdbId],
    queryFn: () =>
      unwrap(api.GET("/movies/{tmdbId}", { params: { path: { tmdbId: Number(tmdbId) } } })),
    enabled: Boolean(tmdbId),
    staleTime: FRESH_MS,
  });
}
