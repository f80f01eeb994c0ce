import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";

import { api, unwrap } from "@/lib/api/client";
import { requestSync, unsentCount } from "@/lib/collection/actions";
import type { DiscoverRail, DiscoverTopic } from "@shelf/api/schemas/discover";
import type { FilmSearch } from "@shelf/api/schemas/movies";

export type SectionQuery = UseQueryResult<{
  rails: DiscoverRail[];
  catalogue: FilmSearch["catalogue"];
}>;

const LIST_FRESH_MS = 30 * 60 * 1000;

/** Suggestions follow the shelf, so they load again at each visit, once the server has every add. */
export function useSection(section: DiscoverTopic): SectionQuery {
  const followsShelf = section === "because-you-own";
  return useQuery({
    queryKey: ["discover", section],
    async queryFn() {
      if (followsShelf && unsentCount() > 0) await requestSync();
      return unwrap(api.GET("/discover/{section}", { params: { path: { section } } }));
    },
    subscribed: useIsFocused(),
    staleTime: followsShelf ? 0 : LIST_FRESH_MS,
  });
}
