import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { api, unwrap } from "@/lib/api/client";
import { queryCache } from "@/lib/query-cache";
import { showToast } from "@/lib/toast";
import type { CollectorCard } from "@shelf/api/schemas/common";

const SHOWS_OTHERS = ["listings", "people", "feed", "chat"];

/** Takes true to block, and false to unblock. */
export function useBlock({
  id,
  displayName,
}: CollectorCard): UseMutationResult<unknown, Error, boolean> {
  const at = { params: { path: { userId: id } } };
  return useMutation({
    mutationFn: (block) =>
      unwrap(block ? api.PUT("/blocks/{userId}", at) : api.DELETE("/blocks/{userId}", at)),
    onSuccess(_answer, block) {
      showToast(`${block ? "Blocked" : "Unblocked"} ${displayName}`);
      for (const subject of SHOWS_OTHERS)
        void queryCache.invalidateQueries({ queryKey: [subject] });
    },
  });
}
