import { z } from "zod";

import { LINES_PER_MATCH } from "@shelf/rules/case-text";
import { MAX_LENGTH, SEARCH_PAGE_SIZE } from "@shelf/rules/limits";

import { text, tmdbId } from "../schemas/common";
import { locale } from "../schemas/imports";
import {
  catalogueSource,
  filmDetails,
  filmDirector,
  filmSearch,
  franchiseDetails,
  lineMatch,
  packageHit,
  personDetails,
  SEARCH_KINDS,
  seriesDetails,
} from "../schemas/movies";
import { refuses, signedIn } from "./base";

const typedTitle = text(MAX_LENGTH.searchQuery);
const language = locale.optional().describe("The language of titles, such as fr-FR");
const KIND = `(${SEARCH_KINDS.join("|")})`;
const kinds = z
  .string()
  .regex(new RegExp(`^${KIND}(, ?${KIND})*$`), `Choose from ${SEARCH_KINDS.join(", ")}`)
  .describe("Any of film (the default), series, set and person, with commas between");

const ofWork = z.object({ tmdbId, language });
const ofPersonOrFranchise = z.object({
  id: text(MAX_LENGTH.title).regex(/^(\d+|name-\S+)$/, "Use an id that the server gave"),
  language,
});
const lookUp = signedIn.errors(refuses("MOVIE_NOT_FOUND", "MOVIES_UNAVAILABLE"));

export const moviesContract = {
  search: signedIn
    .route({
      method: "GET",
      path: "/movies/search",
      summary: "Find a film, a series, a set or a person by what is printed on a case",
      description:
        "Ranks the server's index and TMDB's results as one list. With `source=index` it does not wait for TMDB. With `kinds` or `language`, a work comes under the title that matched.",
    })
    .input(
      z.object({
        query: typedTitle,
        kinds: kinds.optional(),
        language,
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
      description:
        "Answers one match for each line, in the same order. A line that names a series or a set is never sure.",
    })
    .input(
      z.object({
        lines: z.array(typedTitle).max(LINES_PER_MATCH, `Send at most ${LINES_PER_MATCH} lines`),
      }),
    )
    .output(z.object({ matches: z.array(lineMatch), catalogue: catalogueSource })),

  directors: signedIn
    .route({
      method: "POST",
      path: "/movies/directors",
      summary: "The directors that a page of results came without",
    })
    .input(
      z.object({
        tmdbIds: z.array(tmdbId).max(SEARCH_PAGE_SIZE, `Ask for at most ${SEARCH_PAGE_SIZE} films`),
      }),
    )
    .output(z.object({ directors: z.array(filmDirector) })),

  details: lookUp
    .route({ method: "GET", path: "/movies/{tmdbId}", summary: "One film in full" })
    .input(ofWork)
    .output(filmDetails),

  similar: lookUp
    .route({ method: "GET", path: "/movies/{tmdbId}/similar", summary: "Films like this one" })
    .input(ofWork)
    .output(z.object({ films: z.array(packageHit) })),

  series: lookUp
    .route({ method: "GET", path: "/movies/series/{tmdbId}", summary: "A series and its seasons" })
    .input(ofWork)
    .output(seriesDetails),

  person: lookUp
    .route({
      method: "GET",
      path: "/movies/people/{id}",
      summary: "A person's released films, newest first",
    })
    .input(ofPersonOrFranchise)
    .output(personDetails),

  franchise: lookUp
    .route({
      method: "GET",
      path: "/movies/franchises/{id}",
      summary: "A franchise's released parts, in order",
    })
    .input(ofPersonOrFranchise)
    .output(franchiseDetails),
};
