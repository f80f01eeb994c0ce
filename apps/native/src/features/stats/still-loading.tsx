import type { ReactNode } from "react";
import { View } from "react-native";

import { useCollectionReady } from "@/lib/collection/hooks";
import { useConnection } from "@/lib/connection";
import { Notice } from "@/ui/notice";
import { SkeletonBlock, Skeleton } from "@/ui/skeleton";

/** Stands in for the figures until this device holds the whole collection. */
export function StillLoading(): ReactNode {
  const online = useConnection() === "online";
  return (
    <View className="gap-3 px-4 pt-2">
      <Notice
        message="Your collection is still loading"
        detail={
          online
            ? "The totals appear once every item is here, so that none is short."
            : "It needs to reach the server once. After that, this works offline."
        }
      />
      <Skeleton className="gap-3">
        <SkeletonBlock className="h-44 rounded-xl" />
        <View className="flex-row gap-3">
          <SkeletonBlock className="h-28 flex-1 rounded-xl" />
          <SkeletonBlock className="h-28 flex-1 rounded-xl" />
        </View>
      </Skeleton>
    </View>
  );
}

export function WhenLoaded({ children }: { children: ReactNode }): ReactNode {
  return useCollectionReady() ? children : <StillLoading />;
}
