import { FlashList } from "@shopify/flash-list";
import IconSparkles from "@tabler/icons-react-native/IconSparkles";
import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useMemo } from "react";
import { View } from "react-native";

import { ItemLine } from "@/features/item-list/item-line";
import { ItemList } from "@/features/item-list/item-list";
import { useListing } from "@/features/market/listing-cache";
import { ListingRow } from "@/features/market/listing-row";
import { ProOnly } from "@/features/plan/pro-only";
import { useItems } from "@/lib/collection/hooks";
import { counted, money, numeral } from "@/lib/locale";
import { goBack } from "@/lib/navigation";
import { Button } from "@/ui/button";
import { EmptyView } from "@/ui/empty-view";
import { QueryView } from "@/ui/query-view";
import { SkeletonBlock } from "@/ui/skeleton";
import { StackScreen } from "@/ui/stack-screen";
import { Text } from "@/ui/text";
import type { Insight } from "@shelf/api/schemas/insights";
import type { InsightKind } from "@shelf/rules/insights/kinds";
import type { Item } from "@shelf/rules/item";
import { itemPrice, itemValue } from "@shelf/rules/statistics/amounts";

import { KINDS } from "./insight-kinds";
import { useInsights } from "./use-insights";

function Heading({ insight: { kind, text } }: { insight: Insight }): ReactNode {
  return (
    <View className="gap-2 px-4 py-2">
      <Text variant="overline" tone="amber">
        {KINDS[kind].name}
      </Text>
      <Text variant="heading">{text}</Text>
    </View>
  );
}

function InsightItem({ item, kind }: { item: Item; kind: InsightKind }): ReactNode {
  const { forItem, ofSpending } = KINDS[kind];
  const figure = ofSpending ? itemPrice(item) : itemValue(item);
  return (
    <View className="flex-row items-center">
      <View className="flex-1">
        <ItemLine
          item={item}
          caption={item.lentTo === null ? undefined : `Lent to ${item.lentTo}`}
          amount={figure === null ? undefined : money(figure, item.currency)}
        />
      </View>
      {forItem && (
        <Button
          small
          variant="secondary"
          label={forItem.label}
          aria-label={`${forItem.label}: ${item.title}`}
          className="mr-4"
          onPress={() => forItem.run(item.id)}
        />
      )}
    </View>
  );
}

function InsightItems({ insight }: { insight: Insight }): ReactNode {
  const { kind, itemIds, itemCount } = insight;
  const items = useItems();
  const listed = useMemo(() => {
    const byId = new Map(items.map((item) => [item.id, item]));
    return itemIds.flatMap((id) => byId.get(id) ?? []);
  }, [items, itemIds]);
  const part = itemIds.length < itemCount ? `The first ${numeral(itemIds.length)} of ` : "";

  return (
    <ItemList
      rows={listed}
      itemOf={(item) => item}
      status={<Text tone="quiet">{part + counted(itemCount, "item")}</Text>}
      header={<Heading insight={insight} />}
      renderRow={(item) => <InsightItem item={item} kind={kind} />}
    />
  );
}

function InsightListing({ id }: { id: string }): ReactNode {
  const skeleton = <SkeletonBlock className="mx-4 my-3 h-24 rounded-xl" />;
  return (
    <QueryView inline query={useListing(id)} skeleton={skeleton}>
      {(listing) => <ListingRow listing={listing} />}
    </QueryView>
  );
}

function InsightList({ insight }: { insight: Insight | undefined }): ReactNode {
  if (!insight) {
    return (
      <EmptyView
        icon={IconSparkles}
        title="Nothing more to do here"
        hint="This no longer stands out. Stats has your latest insights."
        action={{ label: "Back to Stats", onPress: () => goBack("/stats") }}
      />
    );
  }
  if (insight.listingIds.length === 0) return <InsightItems insight={insight} />;
  return (
    <FlashList
      data={insight.listingIds}
      ListHeaderComponent={<Heading insight={insight} />}
      renderItem={({ item: id }) => <InsightListing id={id} />}
    />
  );
}

function ChosenInsight(): ReactNode {
  const { kind } = useLocalSearchParams<{ kind?: string }>();
  return (
    <QueryView query={useInsights()}>
      {({ insights }) => <InsightList insight={insights.find((each) => each.kind === kind)} />}
    </QueryView>
  );
}

/** The items or listings behind one insight. */
export function InsightScreen(): ReactNode {
  return (
    <ProOnly reason="insights">
      <StackScreen title="Insight" fallback="/stats">
        <ChosenInsight />
      </StackScreen>
    </ProOnly>
  );
}
