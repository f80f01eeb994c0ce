import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { api, unwrap } from "@/lib/api/client";
import { queryCache } from "@/lib/query-cache";
import type { Release } from "@shelf/api/schemas/releases";

export function useRelease(id: string): UseQueryResult<Release> {
  return useQuery({
    queryKey: ["release", id],
    queryFn: () => unwrap(api.GET("/releases/{id}", { params: { path: { id } } })),
  });
}

/** Lets every screen that shows the release draw it at once. */
export function rememberRelease(release: Release): void {
  queryCache.setQueryData(["release", release.id], release);
}

export function refreshRelease(id: string): void {
  void queryCache.invalidateQueries({ queryKey: ["release", id] });
}
