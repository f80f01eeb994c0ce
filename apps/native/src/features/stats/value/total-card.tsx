import IconArrowsExchange from "@tabler/icons-react-native/IconArrowsExchange";
import IconChevronRight from "@tabler/icons-react-native/IconChevronRight";
import { router } from "expo-router";
import { useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { View } from "react-native";

import { counted, money, numeral } from "@/lib/locale";
import { mainCurrencyAtom } from "@/lib/main-currency";
import { Icon } from "@/ui/icon";
import { ProgressBar } from "@/ui/progress-bar";
import { Tappable } from "@/ui/tappable";
import { Text } from "@/ui/text";
import type { CurrencyTotals } from "@shelf/rules/statistics/currency-totals";
import { totalOf } from "@shelf/rules/statistics/figures";

import { exactFigure } from "../figures/figure-words";
import { HeadlineCard } from "../figures/headline-card";
import { type Scope, scopeColour } from "../figures/scope";

interface LinkProps {
  scope: Scope;
  /** Left out, the list has every currency. */
  currency?: string;
  text: string;
  action?: string;
  children?: ReactNode;
}

function ValuesLink({
  scope,
  currency,
  text,
  action = "Add values",
  children,
}: LinkProps): ReactNode {
  const { format } = scope.where;
  const params = { ...(currency && { currency }), ...(format && { format }) };
  return (
    <Tappable
      aria-label={`${text}. ${action}`}
      className="gap-2 px-4 py-3.5"
      onPress={() => router.push({ pathname: "/stats/values", params })}
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="label">{text}</Text>
        <View className="flex-row items-center">
          <Text variant="label" tone="amber">
            {action}
          </Text>
          <Icon glyph={IconChevronRight} size={16} tone="amber" />
        </View>
      </View>
      {children}
    </Tappable>
  );
}

/** Leads a shelf that has no amounts at all. */
export function CountCard({ scope }: { scope: Scope }): ReactNode {
  const [items = "", ...inside] = (["count", "films", "seasons"] as const).flatMap((measure) => {
    const total = totalOf(scope.shelf, { ...scope, measure });
    return total.figure ? exactFigure(total, measure) : [];
  });
  return (
    <HeadlineCard
      scope={scope}
      measure="count"
      title="On your shelf"
      figure={items}
      basis={inside.join(" and ")}
    >
      <ValuesLink scope={scope} text="What is it all worth?" />
    </HeadlineCard>
  );
}

export interface TotalProps {
  scope: Scope;
  main: CurrencyTotals;
  currencies: CurrencyTotals[];
}

export function TotalCard({ scope, main, currencies }: TotalProps): ReactNode {
  const { currency, value, valuedCount, itemCount } = main;
  return (
    <HeadlineCard
      scope={scope}
      measure="value"
      title={currencies.length > 1 ? `Total value · ${currency}` : "Total value"}
      figure={money(value, currency)}
      basis="Your estimates, or the price paid where there is none"
    >
      <ValuesLink
        scope={scope}
        currency={currency}
        text={`${numeral(valuedCount)} of ${numeral(itemCount)} valued`}
        action={valuedCount < itemCount ? "Add values" : "Estimates"}
      >
        <ProgressBar
          label="Items valued"
          value={valuedCount}
          max={itemCount}
          colour={scopeColour(scope)}
        />
      </ValuesLink>
      {currencies
        .filter((totals) => totals !== main)
        .map((totals) => (
          <View key={totals.currency} className="border-t border-line">
            <OtherCurrency scope={scope} totals={totals} />
          </View>
        ))}
    </HeadlineCard>
  );
}

function OtherCurrency({ scope, totals }: { scope: Scope; totals: CurrencyTotals }): ReactNode {
  const switchTo = useSetAtom(mainCurrencyAtom);
  const { currency, value, itemCount, valuedCount } = totals;
  const items = `${counted(itemCount, "item")} in ${currency}`;
  if (valuedCount === 0)
    return <ValuesLink scope={scope} currency={currency} text={`${items}, not valued`} />;

  const basis = valuedCount < itemCount ? `${numeral(valuedCount)} of ${items}` : items;
  return (
    <Tappable
      aria-label={`${basis}: ${money(value, currency)}. Switch to ${currency}`}
      className="min-h-11 flex-row items-center gap-2 px-4 py-2"
      onPress={() => switchTo(currency)}
    >
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text tone="quiet">{basis}</Text>
        <Text variant="heading">{money(value, currency)}</Text>
      </View>
      <Icon glyph={IconArrowsExchange} size={16} tone="amber" />
    </Tappable>
  );
}
