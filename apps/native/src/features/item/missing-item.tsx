import IconAlertTriangle from "@tabler/icons-react-native/IconAlertTriangle";
import IconDiscOff from "@tabler/icons-react-native/IconDiscOff";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { ApiFailure } from "@/lib/api/failure";
import { requestSync } from "@/lib/collection/actions";
import { useCollectionReady, useUnsavedItem } from "@/lib/collection/hooks";
import { useConnection } from "@/lib/connection";
import { EmptyView } from "@/ui/empty-view";
import { FailureView } from "@/ui/query-view";
import { RowsSkeleton } from "@/ui/skeleton";
import { StackScreen } from "@/ui/stack-screen";

function Reason({ id }: { id: string }): ReactNode {
  const unsaved = useUnsavedItem(id);
  const ready = useCollectionReady();
  const connection = useConnection();

  if (unsaved) {
    return (
      <EmptyView
        icon={IconAlertTriangle}
        title={`${unsaved.title} was not saved`}
        hint="The server refused it. Everything you typed is kept."
        action={{ label: "See why", onPress: () => router.replace("/not-saved") }}
      />
    );
  }
  if (ready) {
    return (
      <EmptyView
        icon={IconDiscOff}
        title="Not on your shelf"
        hint="This item may have been deleted on another device."
        action={{ label: "Go to Collection", onPress: () => router.dismissTo("/") }}
      />
    );
  }
  if (connection === "online") return <RowsSkeleton rows={2} />;
  return <FailureView error={new ApiFailure(connection)} onRetry={() => void requestSync()} />;
}

/** In place of an item that this device does not hold: still loading, refused or deleted. */
export function MissingItem({ id }: { id: string }): ReactNode {
  return (
    <StackScreen>
      <Reason id={id} />
    </StackScreen>
  );
}
