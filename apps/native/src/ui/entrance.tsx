import { type ReactNode, useEffect, useState } from "react";
import { Animated, Easing, Platform, type ViewStyle } from "react-native";

import { useReducedMotion } from "./reduced-motion";

interface Props {
  /** How far below its place it starts. */
  rise?: number;
  style?: ViewStyle;
  children: ReactNode;
}

/** Slides its content up into place once. It is readable from the first frame. */
export function Entrance({ rise = 12, style, children }: Props): ReactNode {
  const reduced = useReducedMotion();
  const [offset] = useState(() => new Animated.Value(reduced ? 0 : rise));

  useEffect(() => {
    const slide = Animated.timing(offset, {
      toValue: 0,
      duration: 220,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== "web",
    });
    slide.start();
    return () => slide.stop();
  }, [offset]);

  return (
    <Animated.View style={[style, { transform: [{ translateY: offset }] }]}>
      {children}
    </Animated.View>
  );
}
