import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { SkeletonBlock } from "@/ui/skeleton";

const CAPTION_HEIGHT = 60;

/**
 * Outlines of covers that lie still behind a long list. A jump moves the list at once and its rows
 * a few frames later, and these show in between.
 */
export function PlaceholderGrid({ columns, width }: { columns: number; width: number }): ReactNode {
  const grid = columns > 1;
  const height = width * 1.5;
  const rows = Math.ceil(useWindowDimensions().height / (height + (grid ? CAPTION_HEIGHT : 12)));
  return (
    <View
      aria-hidden
      testID="placeholder-grid"
      className="absolute inset-0 flex-row flex-wrap gap-x-2.5 overflow-hidden px-4"
    >
      {Array.from({ length: rows * columns }, (_, cell) => (
        <View
          key={cell}
          className={grid ? "gap-2 pb-9" : "w-full flex-row items-center gap-3 pb-3"}
        >
          <SkeletonBlock style={{ width, height }} />
          <SkeletonBlock className="h-3.5 w-2/3" />
        </View>
      ))}
    </View>
  );
}

/** Keeps the placeholders hidden while iOS bounces the list past one of its ends. */
export function BounceCover({ end }: { end: "top" | "bottom" }): ReactNode {
  const { height } = useWindowDimensions();
  if (process.env.EXPO_OS !== "ios") return null;
  return <View className="absolute inset-x-0 bg-page" style={{ height, [end]: -height }} />;
}
