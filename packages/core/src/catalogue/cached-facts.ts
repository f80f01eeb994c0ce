// The facts that can be had without calling TMDB: the cache's, or else the starter catalogue's.
import type { FactsPage } from "@shelf/api/schemas/facts";
import { missingSince, readFranchises, readFullWorks } from "@shelf/db/queries/facts";
import { workKey } from "@shelf/rules/contents";
import {
  airedSeasons,
  type FactsRecord,
  type FranchiseRecord,
  type WorkId,
} from "@shelf/rules/facts";
import type { FullWork } from "@shelf/tmdb/source";

import { AGES, daysAgo, today } from "./ages";
import type { CatalogueContext } from "./context";

export interface CachedWork extends Omit<FullWork, "releaseDate"> {
  /** Empty for the starter catalogue. */
  fetchedAt: Date | null;
}

async function builtIn<Found>(
  lookups: Promise<Found | null>[],
): Promise<(Found & { fetchedAt: null })[]> {
  return (await Promise.all(lookups)).flatMap((found) =>
    found ? [{ ...found, fetchedAt: null }] : [],
  );
}

export function cachedWorks(
  { cache, source, db, clock }: CatalogueContext,
  ids: WorkId[],
): Promise<CachedWork[]> {
  if (!cache.stored) return builtIn(ids.map((id) => source.work(id, { priority: "typing" })));
  return readFullWorks(db, ids, daysAgo(clock, AGES.row));
}

export async function cachedFranchises(
  { cache, source, db, clock }: CatalogueContext,
  ids: string[],
): Promise<FranchiseRecord[]> {
  if (!cache.stored) return builtIn(ids.map((id) => source.franchise(id, { priority: "typing" })));
  const rows = await readFranchises(db, ids, daysAgo(clock, AGES.row));
  return rows.map((row) => ({ ...row, fetchedAt: row.fetchedAt.toISOString() }));
}

export function franchiseIdsOf(works: Pick<FullWork, "franchiseId">[]): string[] {
  return [...new Set(works.flatMap((work) => work.franchiseId ?? []))];
}

function recordOf(work: CachedWork, day: string): FactsRecord {
  const { kind, tmdbId, title, year, posterPath, genreIds } = work;
  const { directors, cast, runtime, franchiseId } = work;
  const otherTitles = new Set(work.otherTitles.map((other) => other.title));
  otherTitles.delete(title);
  return {
    kind,
    tmdbId,
    title,
    year,
    posterPath,
    genreIds,
    directors,
    cast,
    runtime,
    franchiseId,
    otherTitles: [...otherTitles],
    seasons: airedSeasons(work.seasons, day),
    fetchedAt: work.fetchedAt?.toISOString() ?? null,
  };
}

export async function readFacts(context: CatalogueContext, ids: WorkId[]): Promise<FactsPage> {
  const { db, clock, cache } = context;
  const works = await cachedWorks(context, ids);
  const lacking = [...new Set(ids.map(workKey)).difference(new Set(works.map(workKey)))];
  const day = today(clock);
  return {
    works: works.map((work) => recordOf(work, day)),
    franchises: await cachedFranchises(context, franchiseIdsOf(works)),
    unavailable: cache.stored ? await missingSince(db, lacking, daysAgo(clock, AGES.row)) : lacking,
  };
}
