import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { api, unwrap } from "@/lib/api/client";
import { refreshAfter } from "@/lib/queries";
import { showToast } from "@/lib/toast";
import type { CollectorCard } from "@shelf/api/schemas/common";

/** Takes true to block, and false to unblock. */
export function useBlock({
  id,
  displayName,
}: CollectorCard): UseMutationResult<unknown, Error, boolean> {
  const at = { params: { path: { userId: id } } };
  return useMutation({
    mutationFn: (block) =>
      unwrap(block ? api.PUT("/blocks/{userId}", at) : api.DELETE("/blocks/{userId}", at)),
    onSuccess: (_answer, block) => showToast(`${block ? "Blocked" : "Unblocked"} ${displayName}`),
    onSettled: () => void refreshAfter("block"),
  });
}
