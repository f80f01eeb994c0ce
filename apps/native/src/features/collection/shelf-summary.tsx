import type { ReactNode } from "react";
import { View } from "react-native";

import { ShelfMeter } from "@/features/plan/shelf-meter";
import { ValueStrip } from "@/features/stats/value-strip";
import { SyncNotice } from "@/features/sync/sync-notice";

/** What stands above the covers. */
export function ShelfSummary(): ReactNode {
  return (
    <View className="gap-2">
      <SyncNotice />
      <ShelfMeter />
      <ValueStrip />
    </View>
  );
}
