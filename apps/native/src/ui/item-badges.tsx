import type { ReactNode } from "react";
import { View } from "react-native";

import type { Item } from "@shelf/rules/item";
import { CONDITION_NAMES } from "@shelf/rules/media";

import { FormatBadge } from "./badge";
import { Text } from "./text";

/** What tells one copy from another. */
export function ItemBadges({
  item,
}: {
  item: Pick<Item, "format" | "year" | "edition" | "condition">;
}): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
      <FormatBadge format={item.format} />
      <Text variant="caption" className="shrink">
        {[item.year, item.edition, CONDITION_NAMES[item.condition]].filter(Boolean).join(" · ")}
      </Text>
    </View>
  );
}
