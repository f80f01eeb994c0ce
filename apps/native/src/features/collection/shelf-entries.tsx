import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { price } from "@/lib/locale";
import { Badge } from "@/ui/badge";
import { CaptionedCover } from "@/ui/captioned-cover";
import { Cover } from "@/ui/cover";
import { FormatBadges, itemCaption, spokenItem } from "@/ui/item-badges";
import { Tappable } from "@/ui/tappable";
import { Text } from "@/ui/text";
import type { Item } from "@shelf/rules/item";

export const ROW_COVER_WIDTH = 44;

function spoken(item: Item): string {
  return `${spokenItem(item)}${item.listingId ? ", listed" : ""}`;
}

const open = (item: Item): void => router.push(`/item/${item.id}`);

export function ShelfTile({ item, width }: { item: Item; width: number }): ReactNode {
  return (
    <Tappable
      aria-label={spoken(item)}
      style={{ width }}
      className="gap-1 rounded-lg"
      onPress={() => open(item)}
    >
      <CaptionedCover item={item} width={width} />
      {item.listingId !== null && (
        <View className="absolute top-1.5 left-1.5 rounded-md bg-page">
          <Badge label="Listed" />
        </View>
      )}
    </Tappable>
  );
}

export function ShelfRow({ item }: { item: Item }): ReactNode {
  return (
    <Tappable
      aria-label={spoken(item)}
      className="flex-1 flex-row items-center gap-3"
      onPress={() => open(item)}
    >
      <Cover of={item} width={ROW_COVER_WIDTH} />
      <View className="flex-1 gap-1">
        <Text variant="row" numberOfLines={1}>
          {item.title}
        </Text>
        <View className="flex-row items-center gap-1.5">
          <FormatBadges item={item} />
          {item.listingId !== null && <Badge label="Listed" />}
          <Text variant="caption" numberOfLines={1} className="flex-1">
            {itemCaption(item)}
          </Text>
        </View>
      </View>
      {item.purchasePrice !== null && (
        <Text tone="quiet">{price(item.purchasePrice, item.currency)}</Text>
      )}
    </Tappable>
  );
}
