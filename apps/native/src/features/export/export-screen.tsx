import IconFileExport from "@tabler/icons-react-native/IconFileExport";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { ProOnly } from "@/features/plan/pro-only";
import { StillLoading } from "@/features/stats/still-loading";
import { useCollectionReady, useItems } from "@/lib/collection/hooks";
import { EmptyView } from "@/ui/empty-view";
import { StackScreen } from "@/ui/stack-screen";

import { ExportChoices } from "./export-choices";

export function ExportScreen(): ReactNode {
  return (
    <ProOnly reason="export">
      <StackScreen title="Export">
        <ExportBody />
      </StackScreen>
    </ProOnly>
  );
}

function ExportBody(): ReactNode {
  const ready = useCollectionReady();
  const items = useItems();
  if (!ready) return <StillLoading />;
  if (items.length > 0) return <ExportChoices />;
  return (
    <EmptyView
      icon={IconFileExport}
      title="Nothing to export yet"
      hint="Add items, then save them as a report or a spreadsheet."
      action={{ label: "Add", onPress: () => router.push("/add") }}
    />
  );
}
