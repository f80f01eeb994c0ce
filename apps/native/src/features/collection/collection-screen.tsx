import IconBarcode from "@tabler/icons-react-native/IconBarcode";
import IconChartPie from "@tabler/icons-react-native/IconChartPie";
import IconFileImport from "@tabler/icons-react-native/IconFileImport";
import IconPlus from "@tabler/icons-react-native/IconPlus";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { ShelfMeter } from "@/features/plan/shelf-meter";
import { SyncNotice } from "@/features/sync/sync-notice";
import { itemsAtom, useItemCount } from "@/lib/collection/hooks";
import { useFrozenWhileHidden } from "@/lib/frozen-while-hidden";
import { CoverFan } from "@/ui/cover-fan";
import { EmptyView } from "@/ui/empty-view";
import { IconButton } from "@/ui/icon-button";
import { ScrollBody } from "@/ui/page";
import { Row, RowGroup } from "@/ui/rows";
import { TabScreen } from "@/ui/tab-screen";

import { FilledShelf } from "./filled-shelf";
import { ShelfSkeleton } from "./shelf-list";
import { ExportButton } from "./shelf-tools";

const ADD = { label: "Add", icon: IconPlus, onPress: () => router.push("/add") };
const SCAN = { label: "Scan", icon: IconBarcode, onPress: () => router.push("/scan") };
const STATS = { label: "Stats", icon: IconChartPie, onPress: () => router.push("/stats") };

function EmptyShelf(): ReactNode {
  const expectsItems = useItemCount() > 0;
  return (
    <ScrollBody>
      <View className="gap-2">
        <SyncNotice />
        <ShelfMeter />
      </View>
      {expectsItems ? (
        <ShelfSkeleton />
      ) : (
        <>
          <EmptyView
            art={<CoverFan />}
            title="Your shelf is empty"
            hint="Search for a film you own, or scan the barcode on its case."
            action={ADD}
            secondAction={SCAN}
          />
          <RowGroup>
            <Row
              icon={IconFileImport}
              label="Already have a list?"
              detail="Import a spreadsheet, or another app's export"
              onPress={() => router.push("/import")}
            />
          </RowGroup>
        </>
      )}
    </ScrollBody>
  );
}

export function CollectionScreen(): ReactNode {
  const items = useFrozenWhileHidden(itemsAtom);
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
