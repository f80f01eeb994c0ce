import IconChartPie from "@tabler/icons-react-native/IconChartPie";
import IconChevronRight from "@tabler/icons-react-native/IconChevronRight";
import { router } from "expo-router";
import { useAtomValue } from "jotai";
import { type ReactNode, useDeferredValue } from "react";
import { View } from "react-native";

import { itemsAtom, useCollectionReady } from "@/lib/collection/hooks";
import { useFrozenWhileHidden } from "@/lib/frozen-while-hidden";
import { counted, money, numeral } from "@/lib/locale";
import { mainCurrencyAtom } from "@/lib/main-currency";
import { classes } from "@/ui/classes";
import { Icon } from "@/ui/icon";
import { Tappable } from "@/ui/tappable";
import { Text } from "@/ui/text";
import {
  type CurrencyTotals,
  leadingTotals,
  totalsByCurrency,
} from "@shelf/rules/statistics/currency-totals";

import { StatsOnDemand } from "./stats-on-demand";

function headline(main: CurrencyTotals, totals: readonly CurrencyTotals[]): [string, string] {
  if (main.valuedCount === 0)
    return ["Your shelf in figures", "Formats, directors, sets to complete"];
  const itemCount = totals.reduce((sum, each) => sum + each.itemCount, 0);
  const others = totals.filter((each) => each !== main && each.valuedCount > 0).length;
  const valued = `${numeral(main.valuedCount)} of ${numeral(itemCount)} valued`;
  return [
    money(main.value, main.currency),
    others > 0 ? `${valued} · ${counted(others, "other currency", "other currencies")}` : valued,
  ];
}

/** What the shelf is worth, and the way into Stats. */
export function ValueStrip({ className }: { className?: string }): ReactNode {
  const totals = totalsByCurrency(useDeferredValue(useFrozenWhileHidden(itemsAtom)));
  const chosen = useAtomValue(mainCurrencyAtom);
  const ready = useCollectionReady();
  const main = leadingTotals(totals, chosen);
  if (!main) return null;

  const [figure, basis] = ready
    ? headline(main, totals)
    : ["Adding up…", "Your shelf is still loading"];

  return (
    <Tappable
      aria-label={`Stats: ${figure}, ${basis}`}
      className={classes(
        "min-h-14 flex-row items-center gap-3 rounded-xl border border-edge bg-card px-3 py-2",
        className,
      )}
      onPressIn={StatsOnDemand.preload}
      // A browser reports a press only 50 ms after the finger lands.
      onPointerDown={StatsOnDemand.preload}
      onPress={() => router.push("/stats")}
    >
      <View className="rounded-lg bg-amber/15 p-2">
        <Icon glyph={IconChartPie} tone="amber" />
      </View>
      <View className="flex-1">
        <Text variant="heading">{figure}</Text>
        <Text variant="caption">{basis}</Text>
      </View>
      <View className="flex-row items-center">
        <Text variant="label" tone="amber">
          Stats
        </Text>
        <Icon glyph={IconChevronRight} size={16} tone="amber" />
      </View>
    </Tappable>
  );
}
