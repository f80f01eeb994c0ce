import IconTrash from "@tabler/icons-react-native/IconTrash";
import type { ReactNode } from "react";
import { View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";

import { Icon } from "./icon";
import { Text } from "./text";

interface Props {
  label: string;
  onSwipe: () => void;
  children: ReactNode;
}

/** Swiping left removes the row. The row needs a button for that too, for screen readers. */
export function SwipeRow({ label, onSwipe, children }: Props): ReactNode {
  return (
    <Swipeable
      rightThreshold={72}
      overshootRight={false}
      onSwipeableOpen={() => onSwipe()}
      renderRightActions={() => (
        <View aria-hidden className="w-24 items-center justify-center gap-1 bg-danger">
          <Icon glyph={IconTrash} size={20} tone="onAmber" />
          <Text variant="label" tone="onAmber">
            {label}
          </Text>
        </View>
      )}
    >
      <View className="bg-page">{children}</View>
    </Swipeable>
  );
}
