import type { ReactNode } from "react";
import {
  Platform,
  ScrollView,
  type ScrollViewProps,
  useWindowDimensions,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { classes } from "./classes";

const WIDEST_PAGE = 720;

export const GUTTER = 16;

/** The width of a screen's column, gutters included. */
export function usePageWidth(): number {
  const { left, right } = useSafeAreaInsets();
  return Math.min(useWindowDimensions().width - left - right, WIDEST_PAGE);
}

/** The black background of every screen, with a column that stays readable on a tablet. */
export function Page({ children }: { children: ReactNode }): ReactNode {
  const width = usePageWidth();
  return (
    <View className="flex-1 items-center bg-page">
      <View className="flex-1" style={{ width }}>
        {children}
      </View>
    </View>
  );
}

/** Scrolling content with the gutter, and sections 24 points apart. */
export function ScrollBody({ contentContainerClassName, ...props }: ScrollViewProps): ReactNode {
  return (
    <ScrollView
      // In a browser, the arrow keys can scroll only what can take the focus.
      tabIndex={Platform.OS === "web" ? 0 : undefined}
      keyboardShouldPersistTaps="handled"
      className="flex-1"
      contentContainerClassName={classes("grow gap-6 px-4 pt-2 pb-8", contentContainerClassName)}
      {...props}
    />
  );
}
