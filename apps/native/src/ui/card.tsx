import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";

import { classes } from "./classes";

const CONTINUOUS = { borderCurve: "continuous" } as const;

export function Card({ className, style, ...props }: ViewProps): ReactNode {
  return (
    <View
      className={classes(
        "gap-3 overflow-hidden rounded-xl border border-edge bg-card p-4",
        className,
      )}
      style={[CONTINUOUS, style]}
      {...props}
    />
  );
}
