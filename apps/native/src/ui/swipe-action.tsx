import IconTrash from "@tabler/icons-react-native/IconTrash";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "./icon";
import { Text } from "./text";

/** How far a row must be dragged before letting go removes it. */
export const SWIPE_THRESHOLD = 72;

export interface SwipeRowProps {
  label: string;
  onSwipe: () => void;
  children: ReactNode;
}

/** What a swipe uncovers. */
export function SwipeAction({ label }: { label: string }): ReactNode {
  return (
    <View aria-hidden className="w-24 items-center justify-center gap-1 bg-danger">
      <Icon glyph={IconTrash} size={20} tone="onAmber" />
      <Text variant="label" tone="onAmber">
        {label}
      </Text>
    </View>
  );
}
