import IconMessageCircle from "@tabler/icons-react-native/IconMessageCircle";
import { router } from "expo-router";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { View } from "react-native";

import { timeOrDay } from "@/lib/times";
import { Avatar } from "@/ui/avatar";
import { Badge } from "@/ui/badge";
import { EmptyView } from "@/ui/empty-view";
import { PagedList } from "@/ui/paged-list";
import { StackScreen } from "@/ui/stack-screen";
import { Tappable } from "@/ui/tappable";
import { Text } from "@/ui/text";
import type { Conversation } from "@shelf/api/schemas/chat";
import { packageDetails } from "@shelf/rules/contents";
import { formatsLabel } from "@shelf/rules/media";

import { otherName } from "./other-name";
import { unsentAtom } from "./unsent";
import { useInbox } from "./use-inbox";
import { openConversation } from "./use-start-conversation";

function preview({ other, lastMessage }: Conversation): string {
  if (!other || !lastMessage) return "This collector has left";
  return lastMessage.own ? `You: ${lastMessage.body}` : lastMessage.body;
}

function InboxRow({ conversation }: { conversation: Conversation }): ReactNode {
  const { id, other, role, listing, blocked, unread, lastMessageAt } = conversation;
  const failed = useAtomValue(unsentAtom).some((one) => one.conversationId === id && one.failure);
  const { title, contents } = listing;
  const details = [...packageDetails({ title, contents }), formatsLabel(listing)];
  const about = `${role === "buyer" ? "Buying" : "Selling"} ${title} (${details.join(", ")})`;
  return (
    <Tappable
      className="flex-row items-center gap-3 px-4 py-3"
      onPress={() => openConversation(conversation)}
    >
      <Avatar person={other ?? { displayName: null, avatarUrl: null }} size={48} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <Text variant="row" numberOfLines={1} className="flex-1">
            {otherName(conversation)}
          </Text>
          <Text variant="caption">{lastMessageAt && timeOrDay(lastMessageAt)}</Text>
        </View>
        <Text variant="caption" numberOfLines={1}>
          {about}
        </Text>
        <View className="flex-row items-center gap-2">
          <Text tone={unread > 0 ? "ink" : "quiet"} numberOfLines={1} className="flex-1">
            {preview(conversation)}
          </Text>
          {blocked && <Badge tone="ink" label="Read-only" />}
          {failed && <Badge tone="danger" label="Not sent" />}
          {unread > 0 && <Badge label={`${unread} unread`} />}
        </View>
      </View>
    </Tappable>
  );
}

export function InboxScreen(): ReactNode {
  return (
    <StackScreen title="Inbox" fallback="/marketplace">
      <PagedList
        query={useInbox()}
        rowsOf={(page) => page.conversations}
        renderRow={(conversation) => <InboxRow conversation={conversation} />}
        empty={
          <EmptyView
            icon={IconMessageCircle}
            title="No messages yet"
            hint="Message a seller from a listing. Buyers' questions about yours arrive here too."
            action={{ label: "Browse listings", onPress: () => router.dismissTo("/marketplace") }}
          />
        }
      />
    </StackScreen>
  );
}
