import type { ReactNode } from "react";
import { Animated } from "react-native";

import { useEasedValue } from "@/ui/eased-value";

const DRAWING = { position: "absolute", top: 0, left: 0, pointerEvents: "none" } as const;

/**
 * Eases a finished drawing into place. Victory's own animation would redraw every path in
 * JavaScript on each frame; a transform runs on the UI thread.
 */
export function Grow({
  from,
  children,
}: {
  from: "bottom" | "center";
  children: ReactNode;
}): ReactNode {
  const scale = useEasedValue(from === "bottom" ? 0.4 : 0.9, 1, 420);
  const transform = from === "bottom" ? [{ scaleY: scale }] : [{ scale }];
  return (
    <Animated.View
      aria-hidden
      testID="drawing"
      style={[DRAWING, { transformOrigin: from, transform }]}
    >
      {children}
    </Animated.View>
  );
}
