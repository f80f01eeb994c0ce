import IconCameraOff from "@tabler/icons-react-native/IconCameraOff";
import { openSettings } from "expo-linking";
import { type ReactNode, useState } from "react";
import { Platform } from "react-native";

import { EmptyView } from "@/ui/empty-view";
import { ScrollBody } from "@/ui/page";
import { Sheet } from "@/ui/sheet";
import { Text } from "@/ui/text";

/** There a browser reports the camera as denied, though no setting would allow it. */
const onPlainHttp = globalThis.isSecureContext === false;

export function NoCamera({ state }: { state: "denied" | "unavailable" }): ReactNode {
  const [explaining, setExplaining] = useState(false);

  function showSettings(): void {
    // A page cannot open its browser's settings.
    if (Platform.OS === "web") setExplaining(true);
    else void openSettings();
  }

  return (
    <ScrollBody contentContainerClassName="p-0">
      {state === "denied" && !onPlainHttp ? (
        <EmptyView
          icon={IconCameraOff}
          title="Camera access is off"
          hint="Allow it in Settings to scan, or type the barcode below."
          secondAction={{ label: "Open Settings", onPress: showSettings }}
        />
      ) : (
        <EmptyView
          icon={IconCameraOff}
          title={onPlainHttp ? "The camera needs HTTPS" : "The camera didn't start"}
          hint="You can still type the barcode below."
        />
      )}
      <Sheet open={explaining} title="Allow the camera" onClose={() => setExplaining(false)}>
        <Text>1. Tap the icon beside this page's address.</Text>
        <Text>2. Under Site settings or Permissions, set Camera to Allow.</Text>
        <Text>3. Reload the page.</Text>
      </Sheet>
    </ScrollBody>
  );
}
