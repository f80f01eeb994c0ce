import type { ReactNode } from "react";
import { View } from "react-native";

import { InsightsCard } from "@/features/insights/insights-card";
import { ItemLine, TopItem } from "@/features/item-list/item-line";
import { money } from "@/lib/locale";
import { RowGroup } from "@/ui/rows";
import { Section } from "@/ui/section";
import { type ValueSummary, valueSummaryOf } from "@shelf/rules/statistics/value-summary";

import { ChartOrSentence } from "../charts/chart-or-sentence";
import { ColumnChart } from "../charts/column-chart";
import { Deferred } from "../figures/deferred";
import { coverage } from "../figures/figure-words";
import { marksOf } from "../figures/marks-of";
import type { Scope } from "../figures/scope";
import { YearBanner } from "../year/year-banner";
import { FormatsSection } from "./formats-section";
import { MoneyTiles } from "./money-tiles";
import { CountCard, TotalCard, type TotalProps } from "./total-card";

interface SectionProps {
  scope: Scope;
  summary: ValueSummary;
}

export function ValueView({ scope, main, currencies }: TotalProps): ReactNode {
  const hasValues = main.valuedCount > 0;
  return (
    <View className="gap-3">
      {hasValues ? (
        <TotalCard scope={scope} main={main} currencies={currencies} />
      ) : (
        <CountCard scope={scope} />
      )}
      <FormatsSection scope={scope} hasValues={hasValues} />
      <Deferred>
        <Details scope={scope} />
      </Deferred>
    </View>
  );
}

function Details({ scope }: { scope: Scope }): ReactNode {
  const summary = valueSummaryOf(scope.shelf, scope);
  const hasTiles = summary.averageValue.known > 0;
  return (
    <View className={hasTiles ? "gap-6" : "gap-6 pt-3"}>
      {hasTiles && <MoneyTiles scope={scope} summary={summary} />}
      {scope.where.format === undefined && <InsightsCard />}
      <Conditions scope={scope} summary={summary} />
      {summary.mostValuable.length > 0 && <MostValuable scope={scope} summary={summary} />}
      {summary.spent.known > 0 && <Spending scope={scope} summary={summary} />}
      <YearBanner shelf={scope.shelf} />
    </View>
  );
}

function Conditions({ scope, summary }: SectionProps): ReactNode {
  const marks = marksOf(summary.conditions, { ...scope, measure: "count" }, "condition");
  return (
    <Section title="Condition">
      <ChartOrSentence
        marks={marks}
        sentence={({ name, exactFigure }) => `Everything is graded ${name}: ${exactFigure}.`}
      >
        <ColumnChart label="Condition" startAt="first" marks={marks} />
      </ChartOrSentence>
    </Section>
  );
}

function MostValuable({ scope: { currency }, summary }: SectionProps): ReactNode {
  const mixed = summary.averageValue.inOtherCurrencies > 0;
  return (
    <Section title="Most valuable" caption={mixed ? `Among the items in ${currency}` : undefined}>
      <RowGroup>
        {summary.mostValuable.map(({ item, figure }, index) =>
          index === 0 ? (
            <TopItem key={item.id} item={item} amount={money(figure, currency)} />
          ) : (
            <ItemLine key={item.id} item={item} rank={index + 1} amount={money(figure, currency)} />
          ),
        )}
      </RowGroup>
    </Section>
  );
}

function Spending({ scope, summary }: SectionProps): ReactNode {
  const marks = marksOf(summary.spendingByYear, { ...scope, measure: "spent" }, "yearBought");
  return (
    <Section title="Spending by year" caption={coverage(summary.spent, "spent")}>
      <ChartOrSentence
        marks={marks}
        sentence={({ name, exactFigure, unknown }) =>
          `You spent ${exactFigure}, all ${unknown ? "on items with no purchase date" : `in ${name}`}.`
        }
      >
        <ColumnChart label="Spending by year" marks={marks} />
      </ChartOrSentence>
    </Section>
  );
}
