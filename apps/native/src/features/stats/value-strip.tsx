import IconChartPie from "@tabler/icons-react-native/IconChartPie";
import IconChevronRight from "@tabler/icons-react-native/IconChevronRight";
import { router } from "expo-router";
import { useAtomValue } from "jotai";
import { type ReactNode, useDeferredValue } from "react";
import { View } from "react-native";

import { useCollectionReady, useItems } from "@/lib/collection/hooks";
import { counted, money, numeral } from "@/lib/locale";
import { classes } from "@/ui/classes";
import { Icon } from "@/ui/icon";
import { Tappable } from "@/ui/tappable";
import { Text } from "@/ui/text";
import { totalsByCurrency } from "@shelf/rules/statistics";

import { mainCurrencyAtom } from "./main-currency";
import { StatsOnDemand } from "./stats-on-demand";

/** What the shelf is worth, and the way into Stats. */
export function ValueStrip({ className }: { className?: string }): ReactNode {
  const totals = totalsByCurrency(useDeferredValue(useItems()));
  const chosen = useAtomValue(mainCurrencyAtom);
  const ready = useCollectionReady();
  const main = totals.find(({ currency }) => currency === chosen) ?? totals[0];
  if (!main) return null;

  const others =
    totals.length > 1
      ? ` · ${counted(totals.length - 1, "other currency", "other currencies")}`
      : "";
  const figure = ready ? money(main.value, main.currency) : "Adding up…";
  const basis = ready
    ? `${numeral(main.valuedCount)} of ${numeral(main.itemCount)} valued${others}`
    : "Your shelf is still loading";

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
