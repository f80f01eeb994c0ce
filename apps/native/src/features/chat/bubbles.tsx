import IconCircleCheck from "@tabler/icons-react-native/IconCircleCheck";
import IconFlag from "@tabler/icons-react-native/IconFlag";
import type { ReactNode } from "react";
import { View } from "react-native";

import { clockTime } from "@/lib/times";
import { Button } from "@/ui/button";
import { classes } from "@/ui/classes";
import { Icon } from "@/ui/icon";
import { Tappable } from "@/ui/tappable";
import { Text } from "@/ui/text";
import type { Message } from "@shelf/api/schemas/chat";

import { discardUnsent, retryUnsent, type UnsentMessage } from "./unsent";

interface BubbleProps {
  own: boolean;
  body: string;
  note: string;
  dealDone?: boolean;
}

function Bubble({ own, body, note, dealDone }: BubbleProps): ReactNode {
  return (
    <View
      accessible
      testID="message"
      className={classes(
        "max-w-[80%] shrink gap-0.5 rounded-2xl px-3.5 py-2",
        own ? "self-end rounded-br-md bg-amber/15" : "self-start rounded-bl-md bg-raised",
      )}
    >
      {dealDone && <Icon glyph={IconCircleCheck} tone="good" />}
      <Text selectable className="text-[15px]/5.5">
        {body}
      </Text>
      <Text variant="caption" className={own ? "text-right" : undefined}>
        {note}
      </Text>
    </View>
  );
}

interface SentProps {
  message: Message;
  own: boolean;
  read: boolean;
  onReport: () => void;
}

export function SentBubble({ message, own, read, onReport }: SentProps): ReactNode {
  const time = clockTime(message.createdAt);
  const bubble = (
    <Bubble
      own={own}
      body={message.body}
      note={own ? `${time} · ${read ? "Read" : "Sent"}` : time}
      dealDone={message.kind === "deal_done"}
    />
  );
  if (own) return bubble;
  return (
    <View className="flex-row items-center">
      {bubble}
      <Tappable
        aria-label="Report this message"
        className="size-11 items-center justify-center"
        onPress={() => onReport()}
      >
        <Icon glyph={IconFlag} size={14} tone="quiet" />
      </Tappable>
    </View>
  );
}

export function UnsentBubble({ message }: { message: UnsentMessage }): ReactNode {
  const { id, conversationId, body, failure } = message;
  return (
    <>
      <Bubble own body={body} note={failure ? "Not sent" : "Sending…"} />
      {failure && (
        <View className="flex-row items-center justify-end">
          <Text role="alert" variant="caption" tone="danger" className="shrink">
            {failure.words}
          </Text>
          <Button small variant="plain" label="Discard" onPress={() => discardUnsent(id)} />
          <Button small variant="plain" label="Retry" onPress={() => retryUnsent(conversationId)} />
        </View>
      )}
    </>
  );
}
