import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";

import { api, unwrap } from "@/lib/api/client";
import { useQueryKey } from "@/lib/queries";
import { BY_CURSOR } from "@/ui/paged-list";
import type { Conversation } from "@shelf/api/schemas/chat";

interface InboxPage {
  conversations: Conversation[];
  unread: number;
}

export function useInbox(): UseInfiniteQueryResult<InfiniteData<InboxPage>> {
  return useInfiniteQuery({
    ...useQueryKey("inbox"),
    queryFn: ({ pageParam: cursor }) =>
      unwrap(api.GET("/conversations", { params: { query: { cursor } } })),
    ...BY_CURSOR,
  });
}

export function useUnreadCount(): number {
  return useInbox().data?.pages[0]?.unread ?? 0;
}
