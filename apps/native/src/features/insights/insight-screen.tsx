import IconSparkles from "@tabler/icons-react-native/IconSparkles";
import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useMemo } from "react";
import { View } from "react-native";

import { ItemLine } from "@/features/item-list/item-line";
import { ItemList } from "@/features/item-list/item-list";
import { ProOnly } from "@/features/plan/pro-only";
import { useItems } from "@/lib/collection/hooks";
import { counted, money, numeral } from "@/lib/locale";
import { EmptyView } from "@/ui/empty-view";
import { QueryView } from "@/ui/query-view";
import { StackScreen } from "@/ui/stack-screen";
import { Text } from "@/ui/text";
import type { Insight } from "@shelf/api/schemas/insights";
import { itemPrice, itemValue } from "@shelf/rules/statistics/amounts";

import { INSIGHT_LABELS } from "./insight-labels";
import { useInsights } from "./use-insights";

function InsightItems({ insight }: { insight: Insight }): ReactNode {
  const { kind, text, itemIds, itemCount } = insight;
  const items = useItems();
  const listed = useMemo(() => {
    const byId = new Map(items.map((item) => [item.id, item]));
    return itemIds.flatMap((id) => byId.get(id) ?? []);
  }, [items, itemIds]);
  const measure = kind === "pace" ? itemPrice : itemValue;
  const part = itemIds.length < itemCount ? `The first ${numeral(itemIds.length)} of ` : "";

  return (
    <ItemList
      rows={listed}
      itemOf={(item) => item}
      status={<Text tone="quiet">{part + counted(itemCount, "item")}</Text>}
      header={
        <View className="gap-2 px-4 pt-2">
          <Text variant="overline" tone="amber">
            {INSIGHT_LABELS[kind].name}
          </Text>
          <Text variant="heading">{text}</Text>
        </View>
      }
      renderRow={(item) => {
        const figure = measure(item);
        return (
          <ItemLine
            item={item}
            amount={figure === null ? undefined : money(figure, item.currency)}
          />
        );
      }}
    />
  );
}

function FoundInsight(): ReactNode {
  const { kind } = useLocalSearchParams<{ kind?: string }>();
  return (
    <QueryView query={useInsights()}>
      {({ insights }) => {
        const insight = insights.find((found) => found.kind === kind);
        if (insight) return <InsightItems insight={insight} />;
        return (
          <EmptyView
            icon={IconSparkles}
            title="This no longer stands out"
            hint="Your shelf has changed. Stats has its latest insights."
          />
        );
      }}
    </QueryView>
  );
}

/** The items behind one insight. */
export function InsightScreen(): ReactNode {
  return (
    <ProOnly reason="insights">
      <StackScreen title="Insight" fallback="/stats">
        <FoundInsight />
      </StackScreen>
    </ProOnly>
  );
}
