import { z } from "zod";

import { WORK_KINDS } from "@shelf/rules/contents";
import type { FactsRecord, FranchiseRecord } from "@shelf/rules/facts";
import { MAX_FACTS_ASKED } from "@shelf/rules/limits";

import { filmCard, instant, tmdbId } from "./common";

const kind = z.enum(WORK_KINDS);
const sourceId = z
  .string()
  .describe('TMDB\'s id in digits, or where that is unknown "name-" and the name');
export const people = z.array(z.object({ id: sourceId, name: z.string() }));
const fetchedAt = instant
  .nullable()
  .describe("When it came from TMDB: keep it 180 days from then. Null from the starter catalogue");

export const airedSeasons = z
  .array(z.object({ number: z.int(), year: z.int().nullable(), episodes: z.int().nullable() }))
  .describe("Those that have aired. Season 0 is the specials");

const workFacts = filmCard.extend({
  kind,
  tmdbId: z.int(),
  otherTitles: z.array(z.string()),
  directors: people.describe("Of a series, its creators"),
  cast: people,
  runtime: z.int().nullable().describe("Minutes: of the film, or of one episode"),
  franchiseId: sourceId.nullable(),
  seasons: airedSeasons,
  fetchedAt,
}) satisfies z.ZodType<FactsRecord>;

const franchise = z.object({
  id: sourceId,
  name: z.string(),
  parts: z.array(filmCard.extend({ tmdbId: z.int(), releaseDate: z.string().nullable() })),
  fetchedAt,
}) satisfies z.ZodType<FranchiseRecord>;

export const factsRequest = z.object({
  works: z
    .array(z.object({ kind, tmdbId }))
    .max(MAX_FACTS_ASKED, `Ask for at most ${MAX_FACTS_ASKED} works`),
});

export const factsPage = z.object({
  works: z.array(workFacts),
  franchises: z.array(franchise),
  unavailable: z
    .array(z.string())
    .describe(
      'The works, such as "film:1", whose facts will not come, since the catalogue lacks them',
    ),
});
export type FactsPage = z.infer<typeof factsPage>;
