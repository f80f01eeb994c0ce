import { useFocusEffect } from "expo-router";
import { type ReactNode, useCallback } from "react";

import { type PaywallReason, useProGate } from "./use-pro-gate";

interface Props {
  reason: PaywallReason;
  children: ReactNode;
}

/** Guards a whole screen. A free account gets the Paywall in its place, and the screen on unlocking. */
export function ProOnly({ reason, children }: Props): ReactNode {
  const { isPro, openPaywall } = useProGate();
  useFocusEffect(
    useCallback(() => {
      if (!isPro) openPaywall(reason, "replace");
    }, [isPro, openPaywall, reason]),
  );
  return isPro ? children : null;
}
