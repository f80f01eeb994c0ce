import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";

import { ShelfTabBar } from "@/features/shell/tab-bar";

export default function FiveTabs(): ReactNode {
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <ShelfTabBar {...props} />} />;
}
