import { signedInRoutes } from "./base";

const { movies } = signedInRoutes;

export const moviesHandlers = {
  search: movies.search.handler(({ context: { deps, userId }, input }) =>
    deps.catalogue.finder.search(input, userId),
  ),

  match: movies.match.handler(async ({ context: { deps, userId }, input }) => ({
    matches: await deps.catalogue.matchLines(input.lines, userId),
    catalogue: deps.catalogue.source,
  })),

  directors: movies.directors.handler(async ({ context: { deps, userId }, input }) => ({
    directors: await deps.catalogue.details.directors(input.tmdbIds, userId),
  })),

  details: movies.details.handler(({ context: { deps, userId }, input }) =>
    deps.catalogue.details.film(input, userId),
  ),

  similar: movies.similar.handler(async ({ context: { deps }, input }) => ({
    films: await deps.catalogue.discover.similar(input.tmdbId, input.language),
  })),

  series: movies.series.handler(({ context: { deps, userId }, input }) =>
    deps.catalogue.details.series(input, userId),
  ),

  person: movies.person.handler(({ context: { deps, userId }, input }) =>
    deps.catalogue.details.person(input, userId),
  ),

  franchise: movies.franchise.handler(({ context: { deps, userId }, input }) =>
    deps.catalogue.details.franchise(input, userId),
  ),
};
