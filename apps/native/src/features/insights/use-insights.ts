import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useMemo } from "react";

import { api, unwrap } from "@/lib/api/client";
import { useItems, useWaitingCount } from "@/lib/collection/hooks";
import type { InsightReport } from "@shelf/api/schemas/insights";

/** Asks again whenever the shelf has changed, once the server has had the change. */
export function useInsights(): UseQueryResult<InsightReport> {
  const items = useItems();
  const synced = useWaitingCount() === 0;
  const lastChange = useMemo(
    () => items.reduce((latest, { updatedAt }) => (updatedAt > latest ? updatedAt : latest), ""),
    [items],
  );
  return useQuery({
    queryKey: ["insights", items.length, lastChange, synced],
    queryFn: ({ signal }) => unwrap(api.GET("/insights", { signal })),
    enabled: synced,
  });
}
