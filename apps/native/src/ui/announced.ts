import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/** Reads a message out when it appears, on iOS, which ignores `aria-live` and the alert role. */
export function useAnnounced(message: string | undefined): void {
  useEffect(() => {
    if (message && Platform.OS === "ios")
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message]);
}
