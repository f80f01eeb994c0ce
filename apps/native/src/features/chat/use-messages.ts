import { useInfiniteQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { api, unwrap } from "@/lib/api/client";
import { useQueryKey } from "@/lib/queries";
import { useAccount } from "@/lib/session";
import { onFrame } from "@/lib/socket";
import { BY_CURSOR } from "@/ui/paged-list";
import type { Message } from "@shelf/api/schemas/chat";

export interface Thread {
  /** Newest first. */
  data: Message[] | undefined;
  error: unknown;
  refetch: () => unknown;
  loadOlder: () => void;
  /** The position up to which the other side has read. */
  readUpTo: number;
  /** The position of their newest message, unless it is known to be read. */
  newestUnread: number | undefined;
}

interface SocketUpdates {
  updates: Message[];
  /** The position up to which each side has read. */
  read: { own: number; theirs: number };
}

/** What the socket has delivered since the screen opened. A fetch cannot overwrite it, however slow. */
function useSocketUpdates(id: string, ownId: string): SocketUpdates {
  const [updates, setUpdates] = useState<Message[]>([]);
  const [read, setRead] = useState({ own: 0, theirs: 0 });

  useEffect(
    () =>
      onFrame((frame) => {
        if (frame.type === "message:new" && frame.message.conversationId === id)
          setUpdates((earlier) => [...earlier, frame.message]);
        if (!("conversationId" in frame) || frame.conversationId !== id) return;
        if (frame.type === "conversation:left") setUpdates([]);
        if (frame.type !== "message:read") return;
        const side = frame.readerId === ownId ? "own" : "theirs";
        setRead((earlier) => ({ ...earlier, [side]: Math.max(earlier[side], frame.position) }));
      }),
    [id, ownId],
  );
  return { updates, read };
}

export function useMessages(id: string): Thread {
  const { id: ownId } = useAccount();
  const { updates, read } = useSocketUpdates(id, ownId);
  // A refetch starts at the newest message and follows fresh cursors, so it leaves no gap.
  const query = useInfiniteQuery({
    ...useQueryKey("messages", id),
    queryFn: ({ pageParam: cursor }) =>
      unwrap(
        api.GET("/conversations/{id}/messages", { params: { path: { id }, query: { cursor } } }),
      ),
    ...BY_CURSOR,
  });

  const fetched = query.data?.pages.flatMap((page) => page.messages);
  const newer = updates.filter(({ position }) => position > (fetched?.[0]?.position ?? 0));
  const byId = new Map([...newer, ...(fetched ?? [])].map((message) => [message.id, message]));
  const messages = [...byId.values()].sort((a, b) => b.position - a.position);

  const theirs = messages.find(({ senderId }) => senderId !== ownId);
  const ownRead = messages.find(({ senderId, readAt }) => senderId === ownId && readAt);

  return {
    data: fetched && messages,
    error: query.error,
    refetch: query.refetch,
    loadOlder: () => void (query.hasNextPage && !query.isFetching && query.fetchNextPage()),
    readUpTo: Math.max(read.theirs, ownRead?.position ?? 0),
    newestUnread:
      theirs?.readAt === null && theirs.position > read.own ? theirs.position : undefined,
  };
}
