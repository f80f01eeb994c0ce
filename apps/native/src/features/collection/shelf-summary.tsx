import type { ReactNode } from "react";
import { View } from "react-native";

/** What stands above the covers. */
export function ShelfSummary(): ReactNode {
  return <View className="gap-3" />;
}
