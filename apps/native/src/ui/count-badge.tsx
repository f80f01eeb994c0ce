import type { ReactNode } from "react";
import { View } from "react-native";

import { classes } from "./classes";
import { Text } from "./text";

/** A count over an icon, such as of unread messages. `className` places it. Nothing for 0. */
export function CountBadge({ count, className }: { count: number; className: string }): ReactNode {
  if (count === 0) return null;
  return (
    <View
      className={classes("absolute min-w-4.5 items-center rounded-full bg-amber px-1", className)}
    >
      <Text variant="caption" tone="onAmber" className="font-medium">
        {count > 99 ? "99+" : count}
      </Text>
    </View>
  );
}
