import type { ReactNode } from "react";
import { View } from "react-native";

import { ItemLine } from "@/features/item-list/item-line";
import { counted } from "@/lib/locale";
import { Text } from "@/ui/text";
import { isSet, packageOf } from "@shelf/rules/contents";
import type { Contribution } from "@shelf/rules/statistics/figures";
import { byTitle } from "@shelf/rules/statistics/order";
import { isFilm, itemsHolding, seasonsIn } from "@shelf/rules/statistics/owned-works";

interface Props {
  contribution: Contribution;
  amount?: string;
}

/** An item, a work in a set under its own title, or a work over all the items that hold it. */
export function ContributionRow({ contribution: { item, owned }, amount }: Props): ReactNode {
  const items = itemsHolding(owned?.copies ?? []);
  if (!owned || items.length === 1)
    return <ItemLine item={item} work={isSet(item) ? owned?.work : undefined} amount={amount} />;

  const seasons = isFilm(owned) ? undefined : seasonsIn(owned.copies);
  const { title } = packageOf([{ ...owned.work, seasons }]);
  return (
    <View role="group" aria-label={title} className="my-1 border-y border-edge bg-card py-1">
      <View className="px-4 pt-2 pb-1">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text variant="label" className="shrink">
            {title}
          </Text>
          {amount !== undefined && (
            <Text variant="heading" className="text-base">
              {amount}
            </Text>
          )}
        </View>
        <Text variant="caption">In {counted(items.length, "item")}, counted once</Text>
      </View>
      {items.sort(byTitle).map((each) => (
        <ItemLine key={each.id} item={each} />
      ))}
    </View>
  );
}
