import type { ReactNode } from "react";
import { Animated, type ViewStyle } from "react-native";

import { useEasedValue } from "./eased-value";

interface Props {
  /** How far below its place it starts. */
  rise?: number;
  style?: ViewStyle;
  children: ReactNode;
}

/** Slides its content up into place once. It is readable from the first frame. */
export function Entrance({ rise = 12, style, children }: Props): ReactNode {
  const offset = useEasedValue(rise, 0, 220);
  return (
    <Animated.View style={[style, { transform: [{ translateY: offset }] }]}>
      {children}
    </Animated.View>
  );
}
