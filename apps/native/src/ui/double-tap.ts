import type { GestureResponderEvent } from "react-native";

const DOUBLE_TAP = { withinMs: 300, withinPoints: 24 };

interface Tap {
  pageX: number;
  pageY: number;
  /** A browser's own count of clicks in one place. A phone has none. */
  detail?: number;
}

let last: (Tap & { at: number }) | undefined;

/**
 * Notes a press, and says whether it is the second half of a double tap. One record serves every
 * button, because the second half often lands on whatever the first put under the finger.
 */
export function isSecondTap(event?: GestureResponderEvent): boolean {
  const tap: Tap | undefined = event?.nativeEvent;
  if (!tap) return false;
  const { pageX, pageY, detail = 2 } = tap;
  const at = Date.now();
  const second =
    last !== undefined &&
    detail === 2 &&
    Math.abs(at - last.at) < DOUBLE_TAP.withinMs &&
    Math.hypot(pageX - last.pageX, pageY - last.pageY) < DOUBLE_TAP.withinPoints;
  last = second ? undefined : { pageX, pageY, at };
  return second;
}
