import IconCircleCheck from "@tabler/icons-react-native/IconCircleCheck";
import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { useCollectionReady, useItems } from "@/lib/collection/hooks";
import { counted, numeral } from "@/lib/locale";
import { goBack } from "@/lib/navigation";
import { Button } from "@/ui/button";
import { EmptyView } from "@/ui/empty-view";
import { Notice } from "@/ui/notice";
import { StackScreen } from "@/ui/stack-screen";
import { Text } from "@/ui/text";
import type { Item } from "@shelf/rules/item";
import { FORMAT_NAMES } from "@shelf/rules/media";
import { itemValue } from "@shelf/rules/statistics/amounts";

import { WhenLoaded } from "../still-loading";
import { EstimateList } from "./estimate-list";
import { type AppliedRules, ValueRules } from "./value-rules";

type Filter = { currency?: string; format?: string };

/** "3 other items have no value, in GBP, on VHS". */
function leftWords(left: readonly Item[], { currency }: Filter): string {
  const places = new Set(
    left.map((item) =>
      item.currency === (currency ?? item.currency)
        ? `on ${FORMAT_NAMES[item.format]}`
        : `in ${item.currency}`,
    ),
  );
  return `${counted(left.length, "other item has", "other items have")} no value, ${[...places].join(", ")}`;
}

export function MissingValuesScreen(): ReactNode {
  const [filter, setFilter] = useState<Filter>(useLocalSearchParams<Filter>());
  // Kept here, since the list starts afresh when its filter changes.
  const [applied, setApplied] = useState<AppliedRules>({});
  const ready = useCollectionReady();
  const shelf = useItems();
  const isListed = ({ currency, format }: Item): boolean =>
    currency === (filter.currency ?? currency) && format === (filter.format ?? format);
  const items = shelf.filter(isListed);
  const valued = items.filter((item) => itemValue(item) !== null);
  const left = shelf.filter((item) => !isListed(item) && itemValue(item) === null);

  return (
    <StackScreen
      title="Add values"
      fallback="/stats"
      footer={
        ready && (
          <>
            {left.length > 0 && valued.length === items.length && (
              <Notice
                message={leftWords(left, filter)}
                action={{ label: "Show", onPress: () => setFilter({}) }}
              />
            )}
            <View className="flex-row items-center gap-3">
              <Text variant="label" className="flex-1">
                {numeral(valued.length)} of {numeral(items.length)} valued
                {items.length < shelf.length && " here"}
              </Text>
              <Button label="Done" className="min-w-28" onPress={() => goBack("/stats")} />
            </View>
          </>
        )
      }
    >
      <WhenLoaded>
        <EstimateList
          key={`${filter.currency} ${filter.format}`}
          items={items}
          header={
            <ValueRules
              items={items}
              applied={applied}
              onChange={(changed) => setApplied((rules) => ({ ...rules, ...changed }))}
            />
          }
          empty={
            <EmptyView
              icon={IconCircleCheck}
              title={
                items.length < shelf.length
                  ? "These all have an estimate"
                  : "Every item has an estimate"
              }
              hint="To change one, open the item and edit it."
            />
          }
        />
      </WhenLoaded>
    </StackScreen>
  );
}
