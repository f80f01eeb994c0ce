import { useQueries, type UseQueryResult } from "@tanstack/react-query";

import { api, unwrap } from "@/lib/api/client";
import type { FilmDirector, SearchHit } from "@shelf/api/schemas/movies";

function directorsIn(answers: UseQueryResult<{ directors: FilmDirector[] }>[]): FilmDirector[] {
  return answers.flatMap(({ data }) => data?.directors ?? []);
}

/** Asks for the directors that pages of results came without, so that none holds back the list. */
export function useMissingDirectors(
  pages: { results: SearchHit[] }[],
  enabled: boolean,
): FilmDirector[] {
  const queries = pages
    .map(({ results }) =>
      results.flatMap((hit) => (hit.kind === "film" && !hit.director && hit.tmdbId) || []),
    )
    .filter((tmdbIds) => tmdbIds.length > 0)
    .map((tmdbIds) => ({
      queryKey: ["catalogue", "directors", tmdbIds],
      queryFn: () => unwrap(api.POST("/movies/directors", { body: { tmdbIds } })),
      staleTime: Infinity,
      enabled,
    }));
  return useQueries({ queries, combine: directorsIn });
}
