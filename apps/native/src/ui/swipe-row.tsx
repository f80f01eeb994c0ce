import type { ReactNode } from "react";
import { View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";

import { SWIPE_THRESHOLD, SwipeAction, type SwipeRowProps } from "./swipe-action";

/** Swiping left removes the row. The row needs a button for that too, for screen readers. */
export function SwipeRow({ label, onSwipe, children }: SwipeRowProps): ReactNode {
  return (
    <Swipeable
      rightThreshold={SWIPE_THRESHOLD}
      overshootRight={false}
      onSwipeableOpen={() => onSwipe()}
      renderRightActions={() => <SwipeAction label={label} />}
    >
      <View className="bg-page">{children}</View>
    </Swipeable>
  );
}
