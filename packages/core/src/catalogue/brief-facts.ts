import { setImmediate } from "node:timers/promises";

import { readBriefWorks } from "@shelf/db/queries/facts";
import { airedSeasons, type FactsRecord, type Franchise, type WorkId } from "@shelf/rules/facts";

import { AGES, daysAgo, today } from "./ages";
import { cachedFranchises, cachedWorks, franchiseIdsOf } from "./cached-facts";
import type { CatalogueContext } from "./context";

const IDS_PER_READ = 500;

/** Facts without titles and people, which makes them small enough to read for a whole shelf. */
export interface BriefFacts {
  works: Pick<FactsRecord, keyof WorkId | "runtime" | "franchiseId" | "seasons">[];
  franchises: Franchise[];
  /** False while any that were asked for have not been fetched. */
  complete: boolean;
}

async function inShortReads<Id, Found>(
  ids: Id[],
  read: (some: Id[]) => Promise<Found[]>,
): Promise<Found[]> {
  const found: Found[] = [];
  for (let from = 0; from < ids.length; from += IDS_PER_READ) {
    found.push(...(await read(ids.slice(from, from + IDS_PER_READ))));
    // The starter catalogue answers from memory, which by itself gives other requests no turn.
    await setImmediate();
  }
  return found;
}

/** Each id must be given once. */
export async function readBriefFacts(
  context: CatalogueContext,
  ids: WorkId[],
): Promise<BriefFacts> {
  const { cache, db, clock } = context;
  const works = await inShortReads(ids, (some) =>
    cache.stored ? readBriefWorks(db, some, daysAgo(clock, AGES.row)) : cachedWorks(context, some),
  );
  const franchiseIds = franchiseIdsOf(works);
  const franchises = await inShortReads(franchiseIds, (some) => cachedFranchises(context, some));
  const day = today(clock);
  return {
    works: works.map(({ kind, tmdbId, runtime, franchiseId, seasons }) => ({
      kind,
      tmdbId,
      runtime,
      franchiseId,
      seasons: airedSeasons(seasons, day),
    })),
    franchises,
    complete: works.length === ids.length && franchises.length === franchiseIds.length,
  };
}
