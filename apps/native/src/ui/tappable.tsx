import type { ReactNode } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";

interface Props extends PressableProps {
  style?: StyleProp<ViewStyle>;
}

const PRESSED = { opacity: 0.7 };
const DISABLED = { opacity: 0.5 };

/** Anything that can be tapped: a button to screen readers, dimmed while it is held. */
export function Tappable({ style, disabled, ...props }: Props): ReactNode {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [style, pressed && PRESSED, disabled && DISABLED]}
      {...props}
    />
  );
}
