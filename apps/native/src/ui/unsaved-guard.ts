import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useRef } from "react";
import { Platform } from "react-native";

import { askToConfirm } from "./confirm";

/**
 * Asks before a screen with unsaved work is left, by button, gesture, Android's back or a reload.
 * Call what it returns once the work is saved, just before navigating away.
 */
export function useUnsavedGuard(unsaved: boolean): () => void {
  const navigation = useNavigation();
  const released = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    const leave =
      released.current ||
      (await askToConfirm({
        title: "Discard your changes?",
        message: "What you entered here has not been saved.",
        confirmLabel: "Discard",
        cancelLabel: "Keep editing",
        destructive: true,
      }));
    if (leave) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (!unsaved) return;
    released.current = false;
    if (Platform.OS !== "web") return;
    function warn(event: Event): void {
      if (!released.current) event.preventDefault();
    }
    window.addEventListener("beforeunload", warn);
    return () => window.removeEventListener("beforeunload", warn);
  }, [unsaved]);

  return () => {
    released.current = true;
  };
}
