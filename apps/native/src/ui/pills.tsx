import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "./text";

/** Outlined words that wrap, such as genres or tags. Unlike chips, they cannot be tapped. */
export function Pills({ labels }: { labels: readonly string[] }): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {labels.map((label) => (
        <View key={label} className="max-w-full rounded-full border border-line px-2.5 py-1">
          <Text variant="caption">{label}</Text>
        </View>
      ))}
    </View>
  );
}
