import type { ReactNode } from "react";
import { View } from "react-native";

import { ItemTappable } from "@/features/item-list/item-tappable";
import { money } from "@/lib/locale";
import { Badge } from "@/ui/badge";
import { CaptionedCover } from "@/ui/captioned-cover";
import { Cover } from "@/ui/cover";
import { FormatBadges, itemCaption, spokenItem } from "@/ui/item-badges";
import { Text } from "@/ui/text";
import type { Item } from "@shelf/rules/item";

export const ROW_COVER_WIDTH = 44;

interface Props {
  item: Item;
  /** In hundredths of the item's currency. */
  amount: number | null;
  /** Why a search found it. */
  reason: string;
}

function spoken(item: Item, reason: string): string {
  return [spokenItem(item), item.listingId && "listed", reason].filter(Boolean).join(", ");
}

export function ShelfTile({ item, amount, reason, width }: Props & { width: number }): ReactNode {
  return (
    <ItemTappable
      tile
      item={item}
      aria-label={spoken(item, reason)}
      style={{ width }}
      className="gap-1 rounded-lg"
    >
      <CaptionedCover item={item} width={width} />
      {item.listingId !== null && (
        <View className="absolute top-1.5 left-1.5 rounded-md bg-page">
          <Badge label="Listed" />
        </View>
      )}
      {amount !== null && <Text variant="label">{money(amount, item.currency)}</Text>}
      {reason !== "" && (
        <Text variant="caption" tone="amber" numberOfLines={3}>
          {reason}
        </Text>
      )}
    </ItemTappable>
  );
}

export function ShelfLine({ item, amount, reason }: Props): ReactNode {
  return (
    <ItemTappable
      item={item}
      aria-label={spoken(item, reason)}
      className="flex-1 flex-row items-center gap-3"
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
        {reason !== "" && (
          <Text variant="caption" tone="amber" numberOfLines={1}>
            {reason}
          </Text>
        )}
      </View>
      {amount !== null && (
        <Text tone="quiet" className="pr-1.5">
          {money(amount, item.currency)}
        </Text>
      )}
    </ItemTappable>
  );
}
