import type { ReactNode } from "react";
import { View } from "react-native";

import { BigFigure } from "@/ui/big-figure";
import { Cover } from "@/ui/cover";
import { ItemBadges } from "@/ui/item-badges";
import { GUTTER, usePageWidth } from "@/ui/page";
import { Text } from "@/ui/text";
import { isSet, packageOf, type Work } from "@shelf/rules/contents";
import type { Item } from "@shelf/rules/item";
import { FORMAT_NAMES } from "@shelf/rules/media";

import { ItemTappable } from "./item-tappable";

interface Props {
  item: Item;
  /** One work in the item, to be shown in its place. */
  work?: Work;
  amount?: string;
  caption?: string;
  rank?: number;
}

function spoken(item: Item, name: string, amount?: string): string {
  return [name, FORMAT_NAMES[item.format], amount].filter(Boolean).join(", ");
}

/** An item and its part in a figure. */
export function ItemLine({ item: whole, work, amount, caption, rank }: Props): ReactNode {
  const item = work ? { ...whole, ...packageOf([work]) } : whole;
  const name = rank === undefined ? item.title : `${rank}. ${item.title}`;
  return (
    <ItemTappable
      item={item}
      aria-label={spoken(item, name, amount)}
      className="flex-row items-center gap-3 px-4 py-2"
    >
      <Cover of={item} width={40} />
      <View className="flex-1 gap-1">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text variant="label" className="shrink grow basis-28">
            {name}
          </Text>
          {amount !== undefined && (
            <Text variant="heading" className="text-base">
              {amount}
            </Text>
          )}
        </View>
        {work && isSet(whole) && <Text variant="caption">In {whole.title}</Text>}
        {caption !== undefined && <Text variant="caption">{caption}</Text>}
        <ItemBadges item={item} />
      </View>
    </ItemTappable>
  );
}

const TOP_ITEM_COVER = 88;

/** The first of a ranking. */
export function TopItem({ item, amount }: { item: Item; amount: string }): ReactNode {
  const room = usePageWidth() - 5 * GUTTER - TOP_ITEM_COVER;
  return (
    <ItemTappable
      item={item}
      aria-label={spoken(item, `1. ${item.title}`, amount)}
      className="flex-row items-center gap-4 p-4"
    >
      <Cover of={item} width={TOP_ITEM_COVER} />
      <View className="flex-1 gap-1">
        <Text variant="overline">No. 1</Text>
        <Text variant="heading">{item.title}</Text>
        <BigFigure size={24} room={room} tone="amber">
          {amount}
        </BigFigure>
        <ItemBadges item={item} />
      </View>
    </ItemTappable>
  );
}
