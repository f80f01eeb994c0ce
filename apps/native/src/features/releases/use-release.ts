import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { api, unwrap } from "@/lib/api/client";
import { cacheAnswer, useQueryKey } from "@/lib/queries";
import type { Release } from "@shelf/api/schemas/releases";

export function useRelease(id: string): UseQueryResult<Release> {
  return useQuery({
    ...useQueryKey("release", id),
    queryFn: () => unwrap(api.GET("/releases/{id}", { params: { path: { id } } })),
  });
}

/** Lets every screen that shows the release draw it at once. */
export function rememberRelease(release: Release): void {
  cacheAnswer(["release", release.id], release);
}
