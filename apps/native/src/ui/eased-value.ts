import { useEffect, useState } from "react";
import { Animated, Easing, Platform } from "react-native";

import { useReducedMotion } from "./reduced-motion";

/** A value that eases to its place once, or starts there when motion is reduced. */
export function useEasedValue(from: number, toValue: number, duration: number): Animated.Value {
  const reduced = useReducedMotion();
  const [value] = useState(() => new Animated.Value(reduced ? toValue : from));

  useEffect(() => {
    const easing = Animated.timing(value, {
      toValue,
      duration,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== "web",
    });
    easing.start();
    return () => easing.stop();
  }, [value, toValue, duration]);

  return value;
}
