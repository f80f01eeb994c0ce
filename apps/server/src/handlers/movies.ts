import { signedInRoutes } from "./base";

export const moviesHandlers = {
  search: signedInRoutes.movies.search.handler(({ context: { deps }, input }) =>
    deps.catalogue.finder.search(input),
  ),

  match: signedInRoutes.movies.match.handler(async ({ context: { deps }, input }) => ({
    matches: await deps.catalogue.match(input.lines),
    catalogue: deps.catalogue.source,
  })),

  details: signedInRoutes.movies.details.handler(({ context: { deps }, input }) =>
    deps.catalogue.details(input.tmdbId),
  ),
};
