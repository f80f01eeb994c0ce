import { type ReactNode, useEffect, useState } from "react";
import { Animated, Platform, View, type ViewProps } from "react-native";

import { classes } from "./classes";
import { useReducedMotion } from "./reduced-motion";

/** Pulses the bones inside it as one, and says "Loading" once. */
export function Skeleton({
  className,
  children,
}: {
  className?: string;
  children: ReactNode;
}): ReactNode {
  const reduced = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (reduced) return;
    const fade = (toValue: number): Animated.CompositeAnimation =>
      Animated.timing(opacity, { toValue, duration: 800, useNativeDriver: Platform.OS !== "web" });
    const pulse = Animated.loop(Animated.sequence([fade(0.4), fade(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [opacity, reduced]);

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={{ opacity }}>
      <View className={className}>{children}</View>
    </Animated.View>
  );
}

export function SkeletonBlock({
  className,
  style,
}: Pick<ViewProps, "className" | "style">): ReactNode {
  return <View className={classes("rounded-lg bg-raised", className)} style={style} />;
}

/** The shape of a list of films or people. */
export function RowsSkeleton({
  rows = 6,
  round = false,
}: {
  rows?: number;
  round?: boolean;
}): ReactNode {
  return (
    <Skeleton className="gap-4 p-4">
      {Array.from({ length: rows }, (_, row) => (
        <View key={row} className="flex-row items-center gap-3">
          <SkeletonBlock className={round ? "size-11 rounded-full" : "h-16.5 w-11"} />
          <View className="flex-1 gap-2">
            <SkeletonBlock className={row % 2 ? "h-4 w-1/2" : "h-4 w-2/3"} />
            <SkeletonBlock className="h-3 w-1/4" />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}
