import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { router } from "expo-router";

import { api, unwrap } from "@/lib/api/client";
import { failureMessage } from "@/lib/api/failure-messages";
import { cacheAnswer, refreshAfter } from "@/lib/queries";
import { showToast } from "@/lib/toast";
import type { Conversation } from "@shelf/api/schemas/chat";

export function openConversation(conversation: Conversation): void {
  cacheAnswer(["conversation", conversation.id], conversation);
  router.push(`/conversation/${conversation.id}`);
}

/** `mutate(listingId)` opens the user's conversation with that listing's seller. */
export function useStartConversation(): UseMutationResult<Conversation, Error, string> {
  return useMutation({
    mutationFn: (listingId) => unwrap(api.POST("/conversations", { body: { listingId } })),
    onSuccess: openConversation,
    onError(error) {
      showToast(failureMessage(error), { tone: "error" });
      void refreshAfter("listing");
    },
  });
}
