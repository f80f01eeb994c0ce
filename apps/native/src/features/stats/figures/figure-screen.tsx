import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { ItemList } from "@/features/item-list/item-list";
import { BigFigure } from "@/ui/big-figure";
import { FORMAT_OPTIONS } from "@/ui/option";
import { GUTTER, usePageWidth } from "@/ui/page";
import { StackScreen } from "@/ui/stack-screen";
import { Text } from "@/ui/text";
import {
  breakdownOf,
  contributionsTo,
  type Figure,
  totalOf,
} from "@shelf/rules/statistics/figures";
import { UNKNOWN } from "@shelf/rules/statistics/groupings";
import { MEASURES } from "@shelf/rules/statistics/measures";
import { itemsHolding, type Shelf } from "@shelf/rules/statistics/owned-works";

import { ChartOrSentence } from "../charts/chart-or-sentence";
import { ColumnChart } from "../charts/column-chart";
import { WhenLoaded } from "../still-loading";
import { ContributionRow } from "./contribution-row";
import { type FigureParams, linkedFigure } from "./figure-link";
import { coverage, exactFigure } from "./figure-words";
import { marksOf } from "./marks-of";
import { useShelf, worksMeasure } from "./scope";

/** One figure, exactly, over the items that add up to it. */
export function FigureScreen(): ReactNode {
  const params = useLocalSearchParams<FigureParams>();
  const figure = linkedFigure(params);
  if (!figure) return <Redirect href="/stats" />;
  return (
    <StackScreen title="Stats" fallback="/stats">
      <WhenLoaded>
        <Contributions figure={figure} name={params.name} />
      </WhenLoaded>
    </StackScreen>
  );
}

function Contributions({ figure, name }: { figure: Figure; name?: string }): ReactNode {
  const shelf = useShelf();
  const room = usePageWidth() - 2 * GUTTER;
  const { measure, currency, where = {} } = figure;
  const { label, needs } = MEASURES[measure];
  const total = totalOf(shelf, figure);
  const format = FORMAT_OPTIONS.find(({ value }) => value === where.format)?.label;
  const notes = [
    coverage(total, measure, worksMeasure(shelf)),
    "ofWork" in MEASURES[measure] && "Each is counted once",
    format && !name?.includes(format) && `${format} only`,
  ].filter(Boolean);

  return (
    <ItemList
      rows={contributionsTo(shelf, figure)}
      itemOf={({ item, owned }) => (owned ? itemsHolding(owned.copies) : item)}
      header={
        <View className="gap-3 px-4 pt-2">
          <View>
            <Text role="heading" aria-level={2} variant="overline">
              {name && needs ? `${label} · ${name}` : (name ?? label)}
            </Text>
            <BigFigure size={40} room={room}>
              {exactFigure(total, measure)}
            </BigFigure>
          </View>
          {where.yearBought &&
            where.yearBought !== UNKNOWN &&
            !where.monthBought &&
            total.known > 0 && <Months shelf={shelf} figure={figure} />}
        </View>
      }
      status={<Text variant="caption">{notes.join(" · ")}</Text>}
      empty={
        <Text tone="quiet" className="px-4">
          Nothing on your shelf counts here.
        </Text>
      }
      renderRow={(row) => (
        <ContributionRow
          contribution={row}
          amount={needs && exactFigure({ ...row, currency }, measure)}
        />
      )}
    />
  );
}

function Months({ shelf, figure }: { shelf: Shelf; figure: Figure }): ReactNode {
  const marks = marksOf(breakdownOf(shelf, figure, "monthBought"), figure, "monthBought");
  const early = marks.slice(0, 6).some(({ size }) => size > 0);
  return (
    <ChartOrSentence marks={marks} sentence={({ name }) => `All in ${name}.`}>
      <ColumnChart label="By month" startAt={early ? "first" : "last"} marks={marks} />
    </ChartOrSentence>
  );
}
