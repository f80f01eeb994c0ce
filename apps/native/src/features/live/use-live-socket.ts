import { useEffect } from "react";

import { resendUnanswered } from "@/features/chat/unsent";
import { queryCache } from "@/lib/query-cache";
import { connectSocket, onFrame } from "@/lib/socket";
import type { ServerFrame } from "@shelf/api/socket";

/** A request already under way may have been answered before the event, so it starts again. */
function reload(...queryKey: string[]): void {
  void queryCache
    .cancelQueries({ queryKey })
    .then(() => queryCache.invalidateQueries({ queryKey }));
}

function reloadFor(frame: ServerFrame): void {
  switch (frame.type) {
    case "ready":
      reload("chat");
      reload("feed");
      return resendUnanswered();
    case "message:new":
      if (frame.message.kind === "deal_done") reload("chat", "conversation");
      return reload("chat", "inbox");
    case "message:read":
      return reload("chat", "inbox");
    case "conversation:changed":
      reload("chat", "conversation", frame.conversationId);
      return reload("chat", "inbox");
    case "conversation:left":
      return reload("chat");
    case "feed:changed":
      return reload("feed");
    case "pong":
      return resendUnanswered();
  }
}

/** Keeps chats and the feed current for as long as an account is signed in. */
export function useLiveSocket(): void {
  useEffect(() => onFrame(reloadFor), []);
  useEffect(() => connectSocket(), []);
}
