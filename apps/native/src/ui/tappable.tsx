import type { ReactNode } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";

import { isSecondTap } from "./double-tap";

interface Props extends PressableProps {
  style?: StyleProp<ViewStyle>;
}

const PRESSED = { opacity: 0.7 };
const DISABLED = { opacity: 0.5 };

/**
 * Anything that can be tapped: a button to screen readers, dimmed while it is held. A double tap
 * counts once.
 */
export function Tappable({ style, disabled, onPress, ...props }: Props): ReactNode {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [style, pressed && PRESSED, disabled && DISABLED]}
      onPress={(event) => {
        if (!isSecondTap(event)) onPress?.(event);
      }}
      {...props}
    />
  );
}
