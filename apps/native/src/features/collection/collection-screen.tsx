import IconBarcode from "@tabler/icons-react-native/IconBarcode";
import IconChartPie from "@tabler/icons-react-native/IconChartPie";
import IconPlus from "@tabler/icons-react-native/IconPlus";
import IconSearchOff from "@tabler/icons-react-native/IconSearchOff";
import { router } from "expo-router";
import { useAtomValue } from "jotai";
import { type ReactNode, useMemo, useState } from "react";
import { View } from "react-native";

import { useItemCount, useItems } from "@/lib/collection/hooks";
import { useFrozenWhileHidden } from "@/lib/frozen-while-hidden";
import { counted } from "@/lib/locale";
import { Button } from "@/ui/button";
import { CoverFan } from "@/ui/cover-fan";
import { EmptyView } from "@/ui/empty-view";
import { IconButton } from "@/ui/icon-button";
import { ScrollBody } from "@/ui/page";
import { TabScreen } from "@/ui/tab-screen";
import { Text } from "@/ui/text";
import { filterShelf, isFiltered, NO_FILTER, sortShelf } from "@shelf/rules/browse";
import type { Item } from "@shelf/rules/item";

import { ShelfList, ShelfSkeleton } from "./shelf-list";
import { ShelfSummary } from "./shelf-summary";
import { ExportButton, ShelfTools } from "./shelf-tools";
import { orderAtom } from "./view-settings";

const ADD = { label: "Add", icon: IconPlus, onPress: () => router.push("/add") };
const SCAN = { label: "Scan", icon: IconBarcode, onPress: () => router.push("/scan") };
const STATS = { label: "Stats", icon: IconChartPie, onPress: () => router.push("/stats") };

function FilledShelf({ items }: { items: readonly Item[] }): ReactNode {
  const order = useAtomValue(orderAtom);
  const [filter, setFilter] = useState(NO_FILTER);
  const sorted = useMemo(() => sortShelf(items, order), [items, order]);
  const shown = filterShelf(sorted, filter);

  const header = isFiltered(filter) ? (
    <View className="flex-row items-center pr-1 pl-4">
      <Text role="status" aria-live="polite" tone="quiet" className="flex-1">
        {counted(shown.length, "item")} found
      </Text>
      <Button small variant="plain" label="Clear filters" onPress={() => setFilter(NO_FILTER)} />
    </View>
  ) : (
    <View className="px-4 pt-1 pb-4">
      <ShelfSummary />
    </View>
  );

  return (
    <>
      <ShelfTools filter={filter} onChange={(change) => setFilter({ ...filter, ...change })} />
      <ShelfList
        items={shown}
        arrangement={JSON.stringify([order, filter])}
        header={header}
        empty={
          <EmptyView
            icon={IconSearchOff}
            title="Not on your shelf"
            hint="Try fewer words, or clear the filters."
          />
        }
      />
    </>
  );
}

function EmptyShelf(): ReactNode {
  const expectsItems = useItemCount() > 0;
  return (
    <ScrollBody>
      <ShelfSummary />
      {expectsItems ? (
        <ShelfSkeleton />
      ) : (
        <EmptyView
          art={<CoverFan />}
          title="Your shelf is empty"
          hint="Search for a film you own, or scan the barcode on its case."
          action={ADD}
          secondAction={SCAN}
        />
      )}
    </ScrollBody>
  );
}

export function CollectionScreen(): ReactNode {
  const items = useFrozenWhileHidden(useItems());
  const empty = useItemCount() === 0;
  return (
    <TabScreen
      title="Collection"
      actions={
        empty ? (
          <>
            <IconButton {...STATS} tone="quiet" />
            <ExportButton />
          </>
        ) : (
          <>
            <IconButton {...SCAN} variant="raised" />
            <IconButton {...ADD} variant="primary" />
          </>
        )
      }
    >
      {items.length > 0 ? <FilledShelf items={items} /> : <EmptyShelf />}
    </TabScreen>
  );
}
