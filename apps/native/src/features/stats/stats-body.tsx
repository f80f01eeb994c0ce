import { type ReactNode, useDeferredValue } from "react";
import { View } from "react-native";

import { InsightsCard } from "@/features/insights/insights-card";
import { ItemLine, TopItem } from "@/features/item-list/item-line";
import { counted, money } from "@/lib/locale";
import { Notice } from "@/ui/notice";
import { ScrollBody } from "@/ui/page";
import { RowGroup } from "@/ui/rows";
import { Section } from "@/ui/section";
import type { Part } from "@shelf/rules/breakdown";
import type { Grouping, Measure } from "@shelf/rules/figures";
import type { Format } from "@shelf/rules/media";
import type { Statistics } from "@shelf/rules/statistics";

import { ColumnChart } from "./charts/column-chart";
import type { Mark } from "./charts/mark";
import { FormatsSection } from "./formats-section";
import { GenresSection } from "./genres-section";
import { marksOf, type Scope } from "./marks-of";
import { Tiles } from "./tiles";
import { TotalCard } from "./total-card";

export function StatsBody({ stats, format }: { stats: Statistics; format?: Format }): ReactNode {
  const scope = { currency: stats.main.currency, format };
  // What is below the first screenful is drawn just after it.
  const showRest = useDeferredValue(true, false);
  return (
    <ScrollBody>
      <View className="gap-3">
        <TotalCard stats={stats} format={format} />
        <Tiles stats={stats} scope={scope} />
      </View>
      <FormatsSection stats={stats} scope={scope} />
      {showRest && <Breakdowns stats={stats} scope={scope} />}
    </ScrollBody>
  );
}

function Breakdowns({ stats, scope }: { stats: Statistics; scope: Scope }): ReactNode {
  const { currency, itemCount, pricedCount } = stats.main;
  const marks = (parts: Part[], measure: Measure, by: Grouping): Mark[] =>
    marksOf(parts, { ...scope, measure }, by);
  const unpriced = itemCount - pricedCount;
  const leftOut = unpriced > 0 ? `, leaving out ${counted(unpriced, "item")} with no price` : "";

  return (
    <>
      {scope.format === undefined && <InsightsCard />}
      <Section title="Condition">
        <ColumnChart
          label="Condition"
          startAt="first"
          marks={marks(stats.conditions, "count", "condition")}
        />
      </Section>
      <Section
        title="Most valuable"
        caption={stats.currencies.length > 1 ? `Among the items in ${currency}` : undefined}
      >
        {stats.mostValuable.length === 0 ? (
          <Notice message="Give your items a price or an estimate, and the top 10 appear here." />
        ) : (
          <RowGroup>
            {stats.mostValuable.map(({ item, figure }, index) =>
              index === 0 ? (
                <TopItem key={item.id} item={item} amount={money(figure, currency)} />
              ) : (
                <ItemLine
                  key={item.id}
                  item={item}
                  rank={index + 1}
                  amount={money(figure, currency)}
                />
              ),
            )}
          </RowGroup>
        )}
      </Section>
      <Section
        title="Spending by year"
        caption={
          pricedCount > 0 ? `In ${currency}${leftOut}. Tap a year for its months.` : undefined
        }
      >
        {pricedCount === 0 ? (
          <Notice message="Enter what you paid for your items, and each year's spending appears here." />
        ) : (
          <ColumnChart
            label="Spending by year"
            marks={marks(stats.spendingByYear, "spent", "bought")}
          />
        )}
      </Section>
      <Section title="Growth" caption="Items owned, by purchase date or else the day added">
        <ColumnChart label="Growth" shape="area" marks={marks(stats.growth, "count", "ownedBy")} />
      </Section>
      <Section
        title="Films by decade"
        caption="By release year, sets included. Each film counts once."
      >
        <ColumnChart label="Films by decade" marks={marks(stats.decades, "films", "decade")} />
      </Section>
      <GenresSection genres={stats.genres} scope={scope} />
    </>
  );
}
