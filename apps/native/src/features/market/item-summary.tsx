import type { ReactNode } from "react";
import { View } from "react-native";

import { Cover } from "@/ui/cover";
import { ItemBadges } from "@/ui/item-badges";
import { Text } from "@/ui/text";
import type { ShownCopy } from "@shelf/api/schemas/listings";

interface Props {
  copy: ShownCopy;
  coverWidth?: number;
  /** More lines under the facts. */
  children?: ReactNode;
}

/** A cover beside its title, format and condition. */
export function ItemSummary({ copy, coverWidth = 48, children }: Props): ReactNode {
  return (
    <View className="flex-1 flex-row items-center gap-3">
      <Cover of={copy} width={coverWidth} />
      <View className="flex-1 gap-1.5">
        <Text variant="row" numberOfLines={2}>
          {copy.title}
        </Text>
        <ItemBadges item={copy} />
        {children}
      </View>
    </View>
  );
}
