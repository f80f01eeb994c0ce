import { type ReactNode, useRef, useState } from "react";
import { Animated, type ScrollViewProps, StyleSheet } from "react-native";

import { useEasedValue } from "@/ui/eased-value";
import { palette } from "@/ui/palette";
import { useReducedMotion } from "@/ui/reduced-motion";

/** Its height at the usual text size, so that the first cards are drawn in their place. */
const USUAL_HEIGHT = 96;
/** A smaller move is a resting thumb. */
const LEAST_SCROLL = 12;

interface SlidingHeaderState {
  hidden: boolean;
  atTop: boolean;
  /** The list leaves this much room at its top. */
  height: number;
  setHeight: (height: number) => void;
  onScroll: ScrollViewProps["onScroll"];
}

export function useSlidingHeader(): SlidingHeaderState {
  const [height, setHeight] = useState(USUAL_HEIGHT);
  const [hidden, setHidden] = useState(false);
  const [atTop, setAtTop] = useState(true);
  const lastOffset = useRef(0);
  return {
    hidden,
    atTop,
    height,
    setHeight,
    onScroll({ nativeEvent: { contentOffset } }) {
      setAtTop(contentOffset.y <= 0);
      const moved = contentOffset.y - lastOffset.current;
      if (Math.abs(moved) < LEAST_SCROLL) return;
      lastOffset.current = contentOffset.y;
      setHidden(moved > 0 && contentOffset.y > height);
    },
  };
}

/** Lies over the top of a list. It leaves as the list scrolls down, and returns as it scrolls up. */
export function SlidingHeader({
  hidden,
  height,
  setHeight,
  children,
}: SlidingHeaderState & { children: ReactNode }): ReactNode {
  const translateY = useEasedValue(0, hidden ? -height : 0, useReducedMotion() ? 0 : 180);
  return (
    <Animated.View
      style={[styles.header, { transform: [{ translateY }] }]}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  header: { position: "absolute", left: 0, right: 0, zIndex: 1, backgroundColor: palette.page },
});
