import IconActivity from "@tabler/icons-react-native/IconActivity";
import IconBooks from "@tabler/icons-react-native/IconBooks";
import IconBuildingStore from "@tabler/icons-react-native/IconBuildingStore";
import IconCompass from "@tabler/icons-react-native/IconCompass";
import IconHeart from "@tabler/icons-react-native/IconHeart";
import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useUnreadCount } from "@/features/chat/use-inbox";
import { haptic } from "@/lib/haptics";
import { CountBadge } from "@/ui/count-badge";
import { Icon } from "@/ui/icon";
import { Tappable } from "@/ui/tappable";
import { Text } from "@/ui/text";

const TABS = [
  { name: "index", label: "Collection", icon: IconBooks },
  { name: "wishlist", label: "Wishlist", icon: IconHeart },
  { name: "discover", label: "Discover", icon: IconCompass },
  { name: "marketplace", label: "Marketplace", icon: IconBuildingStore },
  { name: "activity", label: "Activity", icon: IconActivity },
];

export function ShelfTabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const unread = useUnreadCount();
  return (
    <View
      className="items-center border-t border-line bg-page"
      style={{ paddingBottom: insets.bottom }}
    >
      <View role="tablist" className="w-full max-w-xl flex-row px-1">
        {TABS.map(({ name, label, icon }) => {
          const route = state.routes.find((candidate) => candidate.name === name);
          if (!route) return null;
          const selected = route === state.routes[state.index];
          const tone = selected ? "amber" : "quiet";
          const badge = name === "marketplace" ? unread : 0;
          return (
            <Tappable
              key={name}
              role="tab"
              aria-label={badge > 0 ? `${label}, ${badge} unread` : undefined}
              aria-selected={selected}
              className="min-h-14 flex-auto items-center justify-center gap-0.5 py-1"
              onPress={() => {
                haptic("tap");
                // Lists listen for this, to scroll to their top when their own tab is pressed.
                navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
                if (!selected) navigation.navigate(name);
              }}
            >
              <Icon glyph={icon} size={23} tone={tone} />
              <Text
                tone={tone}
                numberOfLines={1}
                maxFontSizeMultiplier={1.1}
                className="font-medium text-[11px]/4"
              >
                {label}
              </Text>
              <CountBadge count={badge} className="top-1 left-1/2 ml-1.5" />
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}
