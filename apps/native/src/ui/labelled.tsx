import type { ReactNode } from "react";
import { View } from "react-native";

import { useAnnounced } from "./announced";
import { classes } from "./classes";
import { Text } from "./text";

export interface Labels {
  label: string;
  /** Replaces the hint, and is announced. */
  error?: string;
  hint?: string;
  className?: string;
}

/** A label above any control, and its error or hint below. */
export function Labelled({
  label,
  error,
  hint,
  className,
  children,
}: Labels & { children: ReactNode }): ReactNode {
  useAnnounced(error);
  return (
    <View className={classes("gap-1.5", className)}>
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" tone="danger">
          {error}
        </Text>
      ) : (
        hint !== undefined && <Text variant="caption">{hint}</Text>
      )}
    </View>
  );
}
