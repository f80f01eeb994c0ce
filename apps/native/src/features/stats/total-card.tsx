import IconArrowsExchange from "@tabler/icons-react-native/IconArrowsExchange";
import IconChevronRight from "@tabler/icons-react-native/IconChevronRight";
import { LinearGradient } from "expo-linear-gradient";
import { router } from "expo-router";
import { useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { counted, money, numeral } from "@/lib/locale";
import { BigFigure } from "@/ui/big-figure";
import { Card } from "@/ui/card";
import { Icon } from "@/ui/icon";
import { GUTTER, usePageWidth } from "@/ui/page";
import { ProgressBar } from "@/ui/progress-bar";
import { Tappable } from "@/ui/tappable";
import { Text } from "@/ui/text";
import type { Format } from "@shelf/rules/media";
import { FORMAT_NAMES } from "@shelf/rules/media";
import type { CurrencyTotals, Statistics } from "@shelf/rules/statistics";

import { openFigure } from "./figure-link";
import { mainCurrencyAtom } from "./main-currency";
import { scopeColour } from "./marks-of";

export function TotalCard({ stats, format }: { stats: Statistics; format?: Format }): ReactNode {
  const { currency, value, valuedCount, itemCount } = stats.main;
  const room = usePageWidth() - 2 * GUTTER - 50;
  const others = stats.currencies.filter((totals) => totals.currency !== currency);
  const colour = scopeColour({ currency, format });
  const title = ["Total value", format && FORMAT_NAMES[format], others.length > 0 && currency]
    .filter(Boolean)
    .join(" · ");
  const basis = `${numeral(valuedCount)} of ${numeral(itemCount)} valued`;
  const next = valuedCount < itemCount ? "Add values" : "Estimates";

  return (
    <Card className="gap-0 p-0">
      <LinearGradient
        colors={[`${colour}38`, `${colour}00`]}
        start={{ x: 0, y: 0 }}
        end={{ x: 0.8, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <Tappable
        aria-label={`${title}: ${money(value, currency)}`}
        className="gap-1 px-4 pt-5"
        onPress={() => openFigure({ measure: "value", currency, format })}
      >
        <Text variant="overline" tone="ink">
          {title}
        </Text>
        <BigFigure size={52} room={room}>
          {money(value, currency)}
        </BigFigure>
        <Text variant="caption">Your estimates, or the price paid where there is none</Text>
      </Tappable>
      <Tappable
        aria-label={`${basis}. ${next}`}
        className="gap-2 p-4"
        onPress={() =>
          router.push({
            pathname: "/stats/values",
            params: { currency, ...(format && { format }) },
          })
        }
      >
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="label">{basis}</Text>
          <View className="flex-row items-center">
            <Text variant="label" tone="amber">
              {next}
            </Text>
            <Icon glyph={IconChevronRight} size={16} tone="amber" />
          </View>
        </View>
        <ProgressBar label="Items valued" value={valuedCount} max={itemCount} colour={colour} />
      </Tappable>
      {others.map((totals) => (
        <OtherCurrency key={totals.currency} totals={totals} />
      ))}
    </Card>
  );
}

function OtherCurrency({ totals }: { totals: CurrencyTotals }): ReactNode {
  const switchTo = useSetAtom(mainCurrencyAtom);
  const { currency, value, itemCount } = totals;
  const countLabel = `${counted(itemCount, "item")} in ${currency}`;
  return (
    <Tappable
      aria-label={`${countLabel}: ${money(value, currency)}. Switch to ${currency}`}
      className="min-h-12 flex-row items-center gap-2 border-t border-line px-4 py-2"
      onPress={() => switchTo(currency)}
    >
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text tone="quiet">{countLabel}</Text>
        <Text variant="heading">{money(value, currency)}</Text>
      </View>
      <Icon glyph={IconArrowsExchange} size={16} tone="amber" />
    </Tappable>
  );
}
