import IconChartPie from "@tabler/icons-react-native/IconChartPie";
import IconFileExport from "@tabler/icons-react-native/IconFileExport";
import IconPlus from "@tabler/icons-react-native/IconPlus";
import { router } from "expo-router";
import { useAtomValue } from "jotai";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { mainCurrencyAtom } from "@/lib/main-currency";
import { Segmented } from "@/ui/choice";
import { EmptyView } from "@/ui/empty-view";
import { IconButton } from "@/ui/icon-button";
import { FORMAT_OPTIONS } from "@/ui/option";
import { ScrollBody } from "@/ui/page";
import { PickerChip } from "@/ui/picker";
import { StackScreen } from "@/ui/stack-screen";
import type { Format } from "@shelf/rules/media";
import { leadingTotals, totalsByCurrency } from "@shelf/rules/statistics/currency-totals";
import type { Shelf } from "@shelf/rules/statistics/owned-works";

import { itemsInScope, useShelf } from "./figures/scope";
import { ShelfView } from "./shelf/shelf-view";
import { WhenLoaded } from "./still-loading";
import { TasteView } from "./taste/taste-view";
import { ValueView } from "./value/value-view";

const VIEWS = (["Value", "Shelf", "Taste"] as const).map((label) => ({ label, value: label }));

export function StatsScreen(): ReactNode {
  const shelf = useShelf();
  const [chosen, setChosen] = useState<Format | null>(null);
  const owned = FORMAT_OPTIONS.filter(({ value }) =>
    shelf.items.some((item) => item.format === value),
  );
  // The last item of the chosen format can be deleted while this screen is open.
  const format = owned.length > 1 ? owned.find(({ value }) => value === chosen)?.value : undefined;

  return (
    <StackScreen
      title="Stats"
      actions={
        <>
          {owned.length > 1 && (
            <PickerChip
              label="Format"
              options={[{ value: null, label: "All formats" }, ...owned]}
              value={format ?? null}
              onChange={setChosen}
            />
          )}
          <IconButton
            icon={IconFileExport}
            label="Export"
            variant="raised"
            onPress={() => router.push("/export")}
          />
        </>
      }
    >
      <WhenLoaded>
        <Views shelf={shelf} format={format} />
      </WhenLoaded>
    </StackScreen>
  );
}

function Views({ shelf, format }: { shelf: Shelf; format?: Format }): ReactNode {
  const [view, setView] = useState<(typeof VIEWS)[number]["value"]>("Value");
  const where = { format };
  const currencies = totalsByCurrency(itemsInScope({ shelf, where }));
  const main = leadingTotals(currencies, useAtomValue(mainCurrencyAtom));

  if (!main) {
    return (
      <EmptyView
        icon={IconChartPie}
        title="Add items to see stats"
        hint="What your shelf is worth, what it is made of, and what it says about your taste."
        action={{ label: "Add", icon: IconPlus, onPress: () => router.push("/add") }}
      />
    );
  }
  const scope = { shelf, where, currency: main.currency };
  return (
    <>
      <View className="px-4 pb-1">
        <Segmented label="View" options={VIEWS} value={view} onChange={setView} />
      </View>
      <ScrollBody key={view}>
        {view === "Value" && <ValueView scope={scope} main={main} currencies={currencies} />}
        {view === "Shelf" && <ShelfView scope={scope} />}
        {view === "Taste" && <TasteView scope={scope} />}
      </ScrollBody>
    </>
  );
}
