// Every scanner sees a claim, so its works are the movie database's, and its typed titles must be clean.
import type { NamedWork } from "@shelf/api/schemas/contents";
import {
  distinctWorks,
  type Package,
  packageOf,
  soleFilmId,
  type Work,
  workKey,
} from "@shelf/rules/contents";
import { UNKNOWN_TITLE } from "@shelf/rules/trust";

import type { LookUpWork } from "../named-contents";
import { Refusal } from "../refusal";
import { ifClean } from "./clean-text";

/** By `workKey`. Null for a work that does not exist; left out when the movie database is down. */
export type FoundWorks = ReadonlyMap<string, Work | null>;

export interface ClaimedPackage extends Package {
  worksFound: boolean;
}

/** It may wait for TMDB, so call it before a transaction. */
export async function lookUpWorks(named: NamedWork[], lookUp: LookUpWork): Promise<FoundWorks> {
  const ids = named.flatMap(({ kind, tmdbId }) => (tmdbId ? [{ kind, tmdbId }] : []));
  const distinct = new Map(ids.map((id) => [workKey(id), id]));
  const found = new Map<string, Work | null>();
  await Promise.all(
    [...distinct].map(async ([key, { kind, tmdbId }]) => {
      try {
        found.set(key, await lookUp(kind, tmdbId));
      } catch (error) {
        if (!(error instanceof Refusal && error.code === "MOVIES_UNAVAILABLE")) throw error;
      }
    }),
  );
  return found;
}

function claimedWork(named: NamedWork, known: Work | null | undefined): Work {
  const { kind, tmdbId = null, title, year = null, seasons = known?.seasons ?? [] } = named;
  const work = known ?? {
    kind,
    tmdbId,
    title: ifClean(title) ?? UNKNOWN_TITLE,
    year,
    posterPath: null,
    genreIds: [],
  };
  return kind === "film" ? work : { ...work, seasons };
}

/** Nothing when a work could not be looked up, so that an outage never lowers a score. */
export function claimedPackage(
  named: { title?: string; contents: NamedWork[] },
  found: FoundWorks,
): ClaimedPackage | undefined {
  const known = named.contents.map(({ kind, tmdbId }) =>
    tmdbId ? found.get(workKey({ kind, tmdbId })) : null,
  );
  if (known.includes(undefined)) return undefined;
  const works = named.contents.map((work, n) => claimedWork(work, known[n]));
  const usual = packageOf(distinctWorks(works));
  const knownWorks = known.flatMap((work) => work ?? []);
  const caseTitle = soleFilmId(usual.contents) ? null : ifClean(named.title, knownWorks);
  return { ...usual, title: caseTitle ?? usual.title, worksFound: !known.includes(null) };
}
