import IconChartPie from "@tabler/icons-react-native/IconChartPie";
import IconFileExport from "@tabler/icons-react-native/IconFileExport";
import IconPlus from "@tabler/icons-react-native/IconPlus";
import { router } from "expo-router";
import { useAtomValue } from "jotai";
import { type ReactNode, useState } from "react";

import { useCollectionReady, useItems } from "@/lib/collection/hooks";
import { Chip, ChipStrip } from "@/ui/chip";
import { EmptyView } from "@/ui/empty-view";
import { IconButton } from "@/ui/icon-button";
import { FORMAT_OPTIONS } from "@/ui/option";
import { StackScreen } from "@/ui/stack-screen";
import type { Format } from "@shelf/rules/media";
import { statisticsOf } from "@shelf/rules/statistics";

import { mainCurrencyAtom } from "./main-currency";
import { StatsBody } from "./stats-body";
import { StillLoading } from "./still-loading";

export function StatsScreen(): ReactNode {
  const ready = useCollectionReady();
  return (
    <StackScreen
      title="Stats"
      actions={
        <IconButton
          icon={IconFileExport}
          label="Export"
          variant="raised"
          onPress={() => router.push("/export")}
        />
      }
    >
      {ready ? <FilteredStats /> : <StillLoading />}
    </StackScreen>
  );
}

function FilteredStats(): ReactNode {
  const items = useItems();
  const currency = useAtomValue(mainCurrencyAtom);
  const [chosen, setChosen] = useState<Format>();
  const owned = FORMAT_OPTIONS.filter(({ value }) => items.some((item) => item.format === value));
  // The last item of the chosen format can be deleted while this screen is open.
  const format =
    owned.length > 1 && owned.some(({ value }) => value === chosen) ? chosen : undefined;

  if (items.length === 0) {
    return (
      <EmptyView
        icon={IconChartPie}
        title="Add items to see stats"
        hint="What your shelf is worth, what you have spent, and what it is made of."
        action={{ label: "Add", icon: IconPlus, onPress: () => router.push("/add") }}
      />
    );
  }
  return (
    <>
      {owned.length > 1 && (
        <ChipStrip>
          <Chip
            label="All formats"
            selected={format === undefined}
            onPress={() => setChosen(undefined)}
          />
          {owned.map(({ value, label, colour }) => (
            <Chip
              key={value}
              label={label}
              colour={colour}
              selected={value === format}
              onPress={() => setChosen(value === format ? undefined : value)}
            />
          ))}
        </ChipStrip>
      )}
      <StatsBody stats={statisticsOf(items, { format, currency })} format={format} />
    </>
  );
}
