import PQueue from "p-queue";

import type { NamedWork } from "@shelf/api/schemas/contents";
import { distinctWorks, type Work, type WorkKind } from "@shelf/rules/contents";

import type { Dependencies } from "./dependencies";
import { Refusal } from "./refusal";

const LOOKUPS_AT_ONCE = 8;
const LOOKUPS_TIMEOUT_MS = 30_000;

export type LookUpWork = (kind: WorkKind, tmdbId: number) => Promise<Work | null>;

/** The lookups of one request. What they find is cached, so a retry after the timeout gets further. */
export function boundedLookUp({ catalogue }: Dependencies, accountId: string): LookUpWork {
  const queue = new PQueue({ concurrency: LOOKUPS_AT_ONCE });
  const deadline = performance.now() + LOOKUPS_TIMEOUT_MS;
  return (kind, tmdbId) =>
    queue.add(() => {
      if (performance.now() > deadline) throw new Refusal("MOVIES_UNAVAILABLE");
      return catalogue.work(kind, tmdbId, accountId);
    });
}

async function resolveWork(named: NamedWork, lookUp: LookUpWork): Promise<Work> {
  const { kind, tmdbId = null } = named;
  const isWhole = named.title && (kind === "film" || named.seasons);
  const found = tmdbId && !isWhole ? await lookUp(kind, tmdbId) : null;
  const title = named.title ?? found?.title;
  if (!title) throw new Refusal("MOVIE_NOT_FOUND");
  const { year = null, posterPath = null, genreIds = [] } = found ?? named;
  const work = { kind, tmdbId, title, year, posterPath, genreIds };
  return kind === "film" ? work : { ...work, seasons: named.seasons ?? found?.seasons ?? [] };
}

/** A work sent whole is taken as sent, so it saves while TMDB is down or has dropped it. */
export async function resolveContents(named: NamedWork[], lookUp: LookUpWork): Promise<Work[]> {
  return distinctWorks(await Promise.all(named.map((work) => resolveWork(work, lookUp))));
}
