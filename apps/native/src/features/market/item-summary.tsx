import type { ReactNode } from "react";
import { View } from "react-native";

import { Cover } from "@/ui/cover";
import { ItemBadges } from "@/ui/item-badges";
import { Text } from "@/ui/text";
import type { SharedItem } from "@shelf/rules/shared-item";

interface Props {
  item: SharedItem;
  coverWidth?: number;
  /** More lines under the badges. */
  children?: ReactNode;
}

/** A cover beside its title, format and condition. */
export function ItemSummary({ item, coverWidth = 48, children }: Props): ReactNode {
  return (
    <View className="flex-1 flex-row items-center gap-3">
      <Cover of={item} width={coverWidth} />
      <View className="flex-1 gap-1.5">
        <Text variant="row" numberOfLines={2}>
          {item.title}
        </Text>
        <ItemBadges item={item} />
        {children}
      </View>
    </View>
  );
}
