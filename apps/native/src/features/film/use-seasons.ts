import { useFacts } from "@/lib/facts/use-facts";
import { type Work, workKey } from "@shelf/rules/contents";
import type { Season } from "@shelf/rules/facts";

import { useSeries } from "./catalogue-queries";

interface Seasons {
  /** The numbers of those that have aired, without specials. Empty while they are not known. */
  aired: number[];
  /** Rising and then the specials, with any that the work holds but the movie database lacks. */
  listed: Season[];
}

/** Offline, the stored facts of an owned series serve. */
export function useSeasons(series: Work): Seasons {
  const stored = useFacts().get(workKey(series));
  const known = (useSeries(series.tmdbId).data ?? stored)?.seasons ?? [];
  const numbers = known.map(({ number }) => number);
  const others = (series.seasons ?? [])
    .filter((number) => !numbers.includes(number))
    .map((number) => ({ number, year: null, episodes: null }));
  return {
    aired: numbers.filter((number) => number > 0),
    listed: [...known, ...others].sort((a, b) => (a.number || Infinity) - (b.number || Infinity)),
  };
}
