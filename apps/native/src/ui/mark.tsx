import type { ReactNode } from "react";
import { View } from "react-native";

import { type IconComponent, Icon } from "./icon";
import type { Tone } from "./palette";
import { Text } from "./text";

/** A small icon and a few words in one colour, under a row's title. */
export function Mark({
  icon,
  tone,
  text,
}: {
  icon: IconComponent;
  tone: Tone;
  text: string;
}): ReactNode {
  return (
    <View className="max-w-full flex-row items-center gap-1">
      <Icon glyph={icon} size={14} tone={tone} />
      <Text variant="caption" tone={tone} className="shrink">
        {text}
      </Text>
    </View>
  );
}
