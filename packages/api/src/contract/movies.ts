import { z } from "zod";

import { LINES_PER_MATCH } from "@shelf/rules/case-text";
import { MAX_LENGTH } from "@shelf/rules/limits";

import { text, tmdbId } from "../schemas/common";
import { catalogueSource, filmDetails, filmSearch, lineMatch } from "../schemas/movies";
import { refuses, signedIn } from "./base";

const typedTitle = text(MAX_LENGTH.searchQuery);

export const moviesContract = {
  search: signedIn
    .route({
      method: "GET",
      path: "/movies/search",
      summary: "Find a film by what is printed on its case",
      description:
        "Ranks the server's index and TMDB's results as one list. With `source=index` it does not wait for TMDB.",
    })
    .input(
      z.object({
        query: typedTitle,
        source: z.enum(["index", "all"]).optional(),
        cursor: z
          .string()
          .regex(/^\d{1,3}$/, "Use the nextCursor of the page before")
          .optional(),
      }),
    )
    .output(filmSearch),

  match: signedIn
    .route({
      method: "POST",
      path: "/movies/match",
      summary: "Match lines of a pasted list to films",
      description: "Answers one match for each line, in the same order.",
    })
    .input(
      z.object({
        lines: z.array(typedTitle).max(LINES_PER_MATCH, `Send at most ${LINES_PER_MATCH} lines`),
      }),
    )
    .output(z.object({ matches: z.array(lineMatch), catalogue: catalogueSource })),

  details: signedIn
    .route({ method: "GET", path: "/movies/{tmdbId}", summary: "One film in full" })
    .errors(refuses("MOVIE_NOT_FOUND", "MOVIES_UNAVAILABLE"))
    .input(z.object({ tmdbId }))
    .output(filmDetails),
};
