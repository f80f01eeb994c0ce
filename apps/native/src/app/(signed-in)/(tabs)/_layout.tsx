import { type BottomTabBarProps, Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";

import { ShelfTabBar } from "@/features/shell/tab-bar";

const drawTabBar = (props: BottomTabBarProps): ReactNode => <ShelfTabBar {...props} />;

export default function FiveTabs(): ReactNode {
  return <Tabs screenOptions={{ headerShown: false }} tabBar={drawTabBar} />;
}
