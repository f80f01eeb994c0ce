import type { ReactNode } from "react";
import { View } from "react-native";

import { classes } from "./classes";
import { Text } from "./text";

interface Props {
  title: string;
  caption?: string;
  /** At the right of the heading. */
  trailing?: ReactNode;
  className?: string;
  children?: ReactNode;
}

/** A serif heading, 12 points above its content. */
export function Section({ title, caption, trailing, className, children }: Props): ReactNode {
  return (
    <View className={classes("gap-3", className)}>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text role="heading" aria-level={2} variant="heading">
            {title}
          </Text>
          {caption !== undefined && <Text variant="caption">{caption}</Text>}
        </View>
        {trailing}
      </View>
      {children}
    </View>
  );
}
