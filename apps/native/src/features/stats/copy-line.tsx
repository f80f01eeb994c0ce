import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { FormatBadge } from "@/ui/badge";
import { Cover } from "@/ui/cover";
import { Tappable } from "@/ui/tappable";
import { Text } from "@/ui/text";
import type { Item } from "@shelf/rules/item";
import { CONDITION_NAMES, FORMAT_NAMES } from "@shelf/rules/media";

/** What tells one copy from another. */
export function CopyFacts({ item }: { item: Item }): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
      <FormatBadge format={item.format} />
      <Text variant="caption" className="shrink">
        {[item.year, item.edition, CONDITION_NAMES[item.condition]].filter(Boolean).join(" · ")}
      </Text>
    </View>
  );
}

interface Props {
  item: Item;
  amount?: string;
  rank?: number;
}

/** An item and its part in a figure. The first of a ranking is drawn larger. */
export function CopyLine({ item, amount, rank }: Props): ReactNode {
  const leads = rank === 1;
  const title = rank === undefined ? item.title : `${rank}. ${item.title}`;
  return (
    <Tappable
      aria-label={[title, FORMAT_NAMES[item.format], amount].filter(Boolean).join(", ")}
      className={
        leads ? "flex-row items-center gap-4 p-4" : "flex-row items-center gap-3 px-4 py-2"
      }
      onPress={() => router.push(`/item/${item.id}`)}
    >
      <Cover film={item} width={leads ? 88 : 40} />
      <View className="flex-1 gap-1">
        {leads && <Text variant="overline">No. 1</Text>}
        <View
          className={leads ? "gap-1" : "flex-row flex-wrap items-baseline justify-between gap-x-3"}
        >
          <Text
            variant={leads ? "heading" : "label"}
            className={leads ? undefined : "shrink grow basis-28"}
          >
            {leads ? item.title : title}
          </Text>
          {amount !== undefined && (
            <Text
              variant={leads ? "title" : "heading"}
              tone={leads ? "amber" : "ink"}
              className={leads ? undefined : "text-base"}
            >
              {amount}
            </Text>
          )}
        </View>
        <CopyFacts item={item} />
      </View>
    </Tappable>
  );
}
