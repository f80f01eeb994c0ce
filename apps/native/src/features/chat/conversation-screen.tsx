import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { SafetyMenu } from "@/features/safety/safety-menu";
import { api, unwrap } from "@/lib/api/client";
import { FAILURE_MESSAGES } from "@/lib/api/failure-messages";
import { useQueryKey } from "@/lib/queries";
import { Notice } from "@/ui/notice";
import { QueryView } from "@/ui/query-view";
import { StackScreen } from "@/ui/stack-screen";
import type { Conversation } from "@shelf/api/schemas/chat";

import { Composer } from "./composer";
import { DealBar } from "./deal-bar";
import { MessageList } from "./message-list";
import { otherName } from "./other-name";
import { useMessages } from "./use-messages";

function Reply({
  conversation: { id, other, blocked },
}: {
  conversation: Conversation;
}): ReactNode {
  if (!other) return <Notice message={FAILURE_MESSAGES.COLLECTOR_LEFT} />;
  if (blocked) return <Notice message={FAILURE_MESSAGES.BLOCKED} />;
  return <Composer conversationId={id} />;
}

export function ConversationScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const thread = useMessages(id);
  const about = useQuery({
    ...useQueryKey("conversation", id),
    queryFn: () => unwrap(api.GET("/conversations/{id}", { params: { path: { id } } })),
  });
  const conversation = about.data;
  const both = {
    data: conversation && thread.data,
    error: about.error ?? thread.error,
    refetch: () => Promise.all([about.refetch(), thread.refetch()]),
  };

  return (
    <StackScreen
      title={conversation ? otherName(conversation) : "Conversation"}
      fallback="/inbox"
      actions={conversation?.other && <SafetyMenu person={conversation.other} />}
      footer={conversation && both.data && <Reply conversation={conversation} />}
    >
      {conversation && <DealBar conversation={conversation} />}
      <QueryView query={both}>{() => <MessageList id={id} thread={thread} />}</QueryView>
    </StackScreen>
  );
}
