import { useAtomValue } from "jotai";
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from "react";
import { FlatList, Platform, View } from "react-native";

import { ReportSheet } from "@/features/safety/report-sheet";
import { useAccount } from "@/lib/session";
import { dayOf } from "@/lib/times";
import { Button } from "@/ui/button";
import { Text } from "@/ui/text";
import type { Message } from "@shelf/api/schemas/chat";

import { SentBubble, UnsentBubble } from "./bubbles";
import { unsentAtom, type UnsentMessage } from "./unsent";
import { useMarkRead } from "./use-mark-read";
import type { Thread } from "./use-messages";

type Entry = Message | UnsentMessage;

/** Scrolled no further up than this, the reader sees a new message arrive. */
const NEWEST_IN_VIEW = 40;
const NEWEST = { offset: 0, animated: false };
const KEEP_PLACE = { minIndexForVisible: 0, autoscrollToTopThreshold: NEWEST_IN_VIEW };

function startsDay(message: Message, earlier: Entry | undefined): boolean {
  return (
    !earlier || !("createdAt" in earlier) || dayOf(earlier.createdAt) !== dayOf(message.createdAt)
  );
}

export function MessageList({ id, thread }: { id: string; thread: Thread }): ReactNode {
  const { id: ownId } = useAccount();
  const [reporting, setReporting] = useState<string>();
  const [scrolledUp, setScrolledUp] = useState(false);
  useMarkRead(id, scrolledUp ? undefined : thread.newestUnread);
  const sent = thread.data ?? [];
  // The socket can bring a message back before the request that sent it is answered.
  const unsent = useAtomValue(unsentAtom).filter(
    (one) => one.conversationId === id && !sent.some((message) => message.id === one.id),
  );
  const entries: Entry[] = [...[...unsent].reverse(), ...sent];

  const list = useRef<FlatList<Entry>>(null);
  const justWritten = unsent.at(-1)?.id;
  useEffect(() => {
    if (justWritten) list.current?.scrollToOffset(NEWEST);
  }, [justWritten]);

  function renderEntry({ item: entry, index }: { item: Entry; index: number }): ReactElement {
    return (
      <View className="px-4 py-1">
        {"position" in entry && startsDay(entry, entries[index + 1]) && (
          <Text variant="overline" className="py-3 text-center">
            {dayOf(entry.createdAt)}
          </Text>
        )}
        {"position" in entry ? (
          <SentBubble
            message={entry}
            own={entry.senderId === ownId}
            read={entry.position <= thread.readUpTo}
            onReport={() => setReporting(entry.id)}
          />
        ) : (
          <UnsentBubble message={entry} />
        )}
      </View>
    );
  }

  if (entries.length === 0) {
    return (
      <Text tone="quiet" className="my-auto px-10 text-center">
        Agree on payment and delivery between you. Shelf handles no payments.
      </Text>
    );
  }
  return (
    <View className="flex-1">
      <FlatList
        ref={list}
        inverted
        tabIndex={Platform.OS === "web" ? 0 : undefined}
        aria-live="polite"
        data={entries}
        keyExtractor={(entry) => entry.id}
        renderItem={renderEntry}
        initialNumToRender={20}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="py-2"
        maintainVisibleContentPosition={KEEP_PLACE}
        onScroll={({ nativeEvent }) => setScrolledUp(nativeEvent.contentOffset.y > NEWEST_IN_VIEW)}
        onEndReached={thread.loadOlder}
      />
      {scrolledUp && thread.newestUnread !== undefined && (
        <Button
          small
          label="New messages"
          className="absolute bottom-2 self-center"
          onPress={() => list.current?.scrollToOffset(NEWEST)}
        />
      )}
      <ReportSheet
        subject={reporting ? { kind: "message", subjectId: reporting } : null}
        onClose={() => setReporting(undefined)}
      />
    </View>
  );
}
