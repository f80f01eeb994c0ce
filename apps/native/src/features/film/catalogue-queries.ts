// What the movie database says, in the device's language. With no id, a query asks nothing.
import { skipToken, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { api, unwrap } from "@/lib/api/client";
import { deviceLocale } from "@/lib/locale";
import type {
  FilmDetails,
  FranchiseDetails,
  PackageHit,
  PersonDetails,
  SeriesDetails,
} from "@shelf/api/schemas/movies";
import type { Work } from "@shelf/rules/contents";

const FRESH_MS = 60 * 60 * 1000;
const query = { language: deviceLocale };

type Maybe<Id> = Id | null | undefined;

function useLookUp<Id, Data>(
  subject: string,
  id: Maybe<Id>,
  request: (id: Id) => Promise<{ data?: Data }>,
): UseQueryResult<Data> {
  return useQuery({
    queryKey: ["catalogue", subject, id],
    queryFn: id === null || id === undefined ? skipToken : () => unwrap(request(id)),
    staleTime: FRESH_MS,
  });
}

export function useFilm(id: Maybe<number>): UseQueryResult<FilmDetails> {
  return useLookUp("film", id, (tmdbId) =>
    api.GET("/movies/{tmdbId}", { params: { path: { tmdbId }, query } }),
  );
}

export function useSimilarFilms(id: number): UseQueryResult<{ films: PackageHit[] }> {
  return useLookUp("similar", id, (tmdbId) =>
    api.GET("/movies/{tmdbId}/similar", { params: { path: { tmdbId }, query } }),
  );
}

export function useSeries(id: Maybe<number>): UseQueryResult<SeriesDetails> {
  return useLookUp("series", id, (tmdbId) =>
    api.GET("/movies/series/{tmdbId}", { params: { path: { tmdbId }, query } }),
  );
}

export function useWorkDetails(
  work: Work | undefined,
): UseQueryResult<FilmDetails | SeriesDetails> {
  const film = useFilm(work?.kind === "film" ? work.tmdbId : null);
  const series = useSeries(work?.kind === "series" ? work.tmdbId : null);
  return work?.kind === "series" ? series : film;
}

export function usePerson(personId: string): UseQueryResult<PersonDetails> {
  return useLookUp("person", personId, (id) =>
    api.GET("/movies/people/{id}", { params: { path: { id }, query } }),
  );
}

export function useFranchise(franchiseId: Maybe<string>): UseQueryResult<FranchiseDetails> {
  return useLookUp("franchise", franchiseId, (id) =>
    api.GET("/movies/franchises/{id}", { params: { path: { id }, query } }),
  );
}
