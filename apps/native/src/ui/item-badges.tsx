import type { ReactNode } from "react";
import { View } from "react-native";

import { packageDetails } from "@shelf/rules/contents";
import { CONDITION_NAMES, type Discs, formatsLabel, formatsOf } from "@shelf/rules/media";
import type { SharedItem } from "@shelf/rules/shared-item";

import { FormatBadge } from "./badge";
import { Text } from "./text";

/** For screen readers: "Alien Anthology, 1979, 4 films, 4K + Blu-ray, Steelbook, Good". */
export function spokenItem(item: SharedItem): string {
  const { title, edition, condition } = item;
  return [title, ...packageDetails(item), formatsLabel(item), edition, CONDITION_NAMES[condition]]
    .filter(Boolean)
    .join(", ");
}

/** "1979 · 4 films · Steelbook · Good". */
export function itemCaption(item: SharedItem): string {
  const details = [...packageDetails(item), item.edition, CONDITION_NAMES[item.condition]];
  return details.filter(Boolean).join(" · ");
}

/** A badge for each format in the case. Put them in a row. */
export function FormatBadges({ item }: { item: Discs }): ReactNode {
  return formatsOf(item).map((format) => <FormatBadge key={format} format={format} />);
}

/** What tells one copy from another. */
export function ItemBadges({ item }: { item: SharedItem }): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-0.5">
      <FormatBadges item={item} />
      <Text variant="caption" className="shrink">
        {itemCaption(item)}
      </Text>
    </View>
  );
}
