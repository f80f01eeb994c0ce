import { type ReactNode, useEffect, useState } from "react";
import { Animated, Easing, Platform } from "react-native";

import { useReducedMotion } from "@/ui/reduced-motion";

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
  const reduced = useReducedMotion();
  const [scale] = useState(() => new Animated.Value(from === "bottom" ? 0.4 : 0.9));

  useEffect(() => {
    const growth = Animated.timing(scale, {
      toValue: 1,
      duration: 420,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== "web",
    });
    growth.start();
    return () => growth.stop();
  }, [scale]);

  const transform = from === "bottom" ? [{ scaleY: scale }] : [{ scale }];
  return (
    <Animated.View
      aria-hidden
      testID="drawing"
      style={[DRAWING, !reduced && { transformOrigin: from, transform }]}
    >
      {children}
    </Animated.View>
  );
}
