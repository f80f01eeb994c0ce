import IconArrowUp from "@tabler/icons-react-native/IconArrowUp";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { Platform, type TextInputKeyPressEvent, View } from "react-native";

import { numeral } from "@/lib/locale";
import { preferenceList } from "@/lib/preference";
import { IconButton } from "@/ui/icon-button";
import { InputFrame } from "@/ui/input-frame";
import { Text } from "@/ui/text";
import { isString, objectOf } from "@shelf/rules/guards";
import { MAX_LENGTH } from "@shelf/rules/limits";
import { readable } from "@shelf/rules/readable";

import { queueMessage } from "./unsent";

/** What is typed and not yet sent, by conversation. */
const drafts = preferenceList(
  "chat.drafts.v2",
  objectOf<{ id: string; text: string }>({ id: isString, text: isString }),
);

/** A phone's field grows with its text; a browser's must be told how many lines to show. */
function rowsFor(typed: string): { rows: number } | undefined {
  if (Platform.OS !== "web") return undefined;
  const rows = typed.split("\n").reduce((sum, line) => sum + Math.ceil((line.length || 1) / 34), 0);
  return { rows };
}

const FIVE_LINES = { maxHeight: 128 };

export function Composer({ conversationId }: { conversationId: string }): ReactNode {
  const typed = useAtomValue(drafts.atom).find(({ id }) => id === conversationId)?.text ?? "";
  const body = readable(typed, Infinity);
  const excess = body.length - MAX_LENGTH.message;
  const sendable = body !== "" && excess <= 0;
  const type = (text: string): void =>
    text === "" ? drafts.remove(conversationId) : drafts.save({ id: conversationId, text });

  function send(): void {
    if (!sendable) return;
    queueMessage(conversationId, body);
    type("");
  }

  function sendOnEnter(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing } = event.nativeEvent as KeyboardEvent;
    if (key !== "Enter" || shiftKey || isComposing) return;
    event.preventDefault();
    send();
  }

  return (
    <>
      {excess > 0 && (
        <Text role="alert" tone="danger">
          Use at most {numeral(MAX_LENGTH.message)} characters. This is {numeral(excess)} over.
        </Text>
      )}
      <View className="flex-row items-end gap-1">
        <InputFrame
          aria-label="Message"
          placeholder="Message"
          multiline
          {...rowsFor(typed)}
          invalid={excess > 0}
          className="flex-1"
          style={FIVE_LINES}
          value={typed}
          onChangeText={type}
          onKeyPress={Platform.OS === "web" ? sendOnEnter : undefined}
        />
        <IconButton
          icon={IconArrowUp}
          label="Send"
          variant="primary"
          disabled={!sendable}
          onPress={send}
        />
      </View>
    </>
  );
}
