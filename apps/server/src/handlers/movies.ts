import { collector } from "./base";

export const moviesHandlers = {
  search: collector.movies.search.handler(({ context: { core }, input }) =>
    core.catalogue.finder.search(input),
  ),

  match: collector.movies.match.handler(async ({ context: { core }, input }) => ({
    matches: await core.catalogue.match(input.lines),
    catalogue: core.catalogue.source,
  })),

  details: collector.movies.details.handler(({ context: { core }, input }) =>
    core.catalogue.details(input.tmdbId),
  ),
};
