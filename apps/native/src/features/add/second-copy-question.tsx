import IconX from "@tabler/icons-react-native/IconX";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useAnnounced } from "@/ui/announced";
import { Button } from "@/ui/button";
import { IconButton } from "@/ui/icon-button";
import { Text } from "@/ui/text";
import { type Format, FORMAT_NAMES } from "@shelf/rules/media";

const QUESTION = "Add a second copy?";

interface Props {
  title: string;
  format: Format;
  onAdd: () => void;
  onCancel: () => void;
}

/** It takes a row's place and height, so it is in view and moves no other. The cross is where + was. */
export function SecondCopyQuestion({ title, format, onAdd, onCancel }: Props): ReactNode {
  useAnnounced(QUESTION);
  return (
    <View
      role="alert"
      className="-mr-3 -ml-4 min-h-20.5 flex-row items-center gap-1 bg-amber/15 py-2 pr-3 pl-4"
    >
      <View className="flex-1 gap-0.5">
        <Text variant="row">{QUESTION}</Text>
        <Text variant="caption" tone="amber" numberOfLines={2}>
          You own {title} on {FORMAT_NAMES[format]}
        </Text>
      </View>
      <Button
        small
        label="Add"
        aria-label="Add a second copy"
        className="rounded-full px-5"
        onPress={onAdd}
      />
      <IconButton icon={IconX} variant="scrim" label="Don't add" onPress={onCancel} />
    </View>
  );
}
