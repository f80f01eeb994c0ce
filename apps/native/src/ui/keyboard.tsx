import type { ReactNode } from "react";
import type { ScrollViewProps } from "react-native";
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

const FILL = { flex: 1 };

/** Room under the focused field for its error and the form's footer. */
const UNDER_FOCUSED_FIELD = 120;

/** Fills the screen from its top, and gives up the part that the keyboard covers. */
export function KeyboardInset({ children }: { children: ReactNode }): ReactNode {
  // The keyboard covers the home bar, so the room kept for that bar is not needed as well.
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={FILL}>
      {children}
    </KeyboardAvoidingView>
  );
}

/** Rides up on top of the keyboard. */
export function KeyboardFooter({ children }: { children: ReactNode }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardStickyView pointerEvents="box-none" offset={{ opened: bottom }}>
      {children}
    </KeyboardStickyView>
  );
}

/** Keeps the focused field in view. */
export function KeyboardScroll(props: ScrollViewProps): ReactNode {
  return <KeyboardAwareScrollView bottomOffset={UNDER_FOCUSED_FIELD} style={FILL} {...props} />;
}
