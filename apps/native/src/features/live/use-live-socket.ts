import { useEffect } from "react";

import { resendUnanswered } from "@/features/chat/unsent";
import { type Change, refreshAfter } from "@/lib/queries";
import { connectSocket, onFrame } from "@/lib/socket";
import type { ServerFrame } from "@shelf/api/socket";

const CHANGES: Partial<Record<ServerFrame["type"], Change>> = {
  ready: "anything",
  "shelf:changed": "shelf",
  "message:new": "message",
  "message:read": "message",
  // Also sent when a listing ends, which outdates no more than a block does.
  "conversation:changed": "block",
  "conversation:left": "anything",
  "feed:changed": "activity",
};

function handleFrame(frame: ServerFrame): void {
  const closesDeal = frame.type === "message:new" && frame.message.kind === "deal_done";
  const change = closesDeal ? "deal" : CHANGES[frame.type];
  if (change) void refreshAfter(change);
  if (frame.type === "ready" || frame.type === "pong") resendUnanswered();
}

/** Keeps the online screens current for as long as an account is signed in. */
export function useLiveSocket(): void {
  useEffect(() => onFrame(handleFrame), []);
  useEffect(() => connectSocket(), []);
}
