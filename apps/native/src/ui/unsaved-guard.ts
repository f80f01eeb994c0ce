import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { type RefObject, useEffect, useRef } from "react";

import { guardBrowserExits } from "@/lib/browser-exits";

import { askToConfirm } from "./confirm";

async function mayLeave(released: RefObject<boolean>): Promise<boolean> {
  released.current ||= await askToConfirm({
    title: "Discard your changes?",
    message: "What you entered here has not been saved.",
    confirmLabel: "Discard",
    cancelLabel: "Keep editing",
    destructive: true,
  });
  return released.current;
}

/**
 * Asks before a screen with unsaved work is left, by button, gesture, a reload, or Android's or the
 * browser's Back. Call what it returns once the work is saved, just before navigating away.
 */
export function useUnsavedGuard(unsaved: boolean): () => void {
  const navigation = useNavigation();
  const released = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    if (released.current || (await mayLeave(released))) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (!unsaved) return;
    released.current = false;
    return guardBrowserExits({
      hasUnsavedWork: () => !released.current,
      isOnTop: () => navigation.isFocused(),
      ask: () => mayLeave(released),
    });
  }, [unsaved, navigation]);

  return () => {
    released.current = true;
  };
}
