import type { ReactNode } from "react";
import { View } from "react-native";

import { classes } from "./classes";

/** Only a drawing: the browser's switch would be a second control inside the row. */
export function SwitchTrack({ on }: { on: boolean }): ReactNode {
  return (
    <View className={classes("w-12 rounded-full p-0.5", on ? "items-end bg-amber" : "bg-ink/25")}>
      <View className={classes("size-6 rounded-full", on ? "bg-on-amber" : "bg-ink")} />
    </View>
  );
}
