import IconAlertTriangle from "@tabler/icons-react-native/IconAlertTriangle";
import IconDiscOff from "@tabler/icons-react-native/IconDiscOff";
import type { ErrorBoundaryProps } from "expo-router";
import type { ReactNode } from "react";
import { Platform } from "react-native";

import { goHome } from "@/lib/navigation";
import { EmptyView } from "@/ui/empty-view";
import { Page } from "@/ui/page";

export function UnknownRouteScreen(): ReactNode {
  return (
    <Page>
      <EmptyView
        icon={IconDiscOff}
        title="This case is empty"
        hint="There is nothing at this address."
        action={{ label: "Back to Shelf", onPress: goHome }}
      />
    </Page>
  );
}

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  // In a browser the cause may be a screen's code that never arrived, which only a reload fetches.
  const restart = Platform.OS === "web" ? () => window.location.assign("/") : retry;
  return (
    <Page>
      <EmptyView
        icon={IconAlertTriangle}
        title="Something went wrong"
        hint="Everything you saved is safe."
        action={{ label: "Start again", onPress: restart }}
      />
    </Page>
  );
}
