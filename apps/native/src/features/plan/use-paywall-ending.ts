import { type Href, router } from "expo-router";
import { useEffect, useRef } from "react";

import { goBack } from "@/lib/navigation";
import { showToast } from "@/lib/toast";
import type { Item } from "@shelf/rules/item";

import type { PaywallReason } from "./use-pro-gate";
import { endWait, isAddAwaited, saveWaitingAdd } from "./waiting-add";

/** Where leaving leads when a restart or a link left nothing under the Paywall. */
export const WAY_BACK = {
  limit: "/",
  export: "/",
  insights: "/stats",
  settings: "/settings/subscription",
} satisfies Record<PaywallReason, Href>;

let paywallsOpen = 0;

export function isPaywallOpen(): boolean {
  return paywallsOpen > 0;
}

function carryOn(reason: PaywallReason, saved: Item[] | null): void {
  const [only] = saved?.length === 1 && !isAddAwaited() ? saved : [];
  if (reason === "export") router.replace("/export");
  else if (only) router.replace(`/item/${only.id}`);
  else goBack(WAY_BACK[reason]);
}

/** On unlocking, completes what the Paywall opened for. However it closes, the wait ends. */
export function usePaywallEnding(reason: PaywallReason, unlocked: boolean): void {
  const ending = useRef<{ saved: Item[] | null }>(undefined);

  useEffect(() => {
    if (!unlocked || ending.current) return;
    ending.current = { saved: null };
    showToast("Pro is unlocked");
    void saveWaitingAdd().then((saved) => {
      ending.current = { saved };
      carryOn(reason, saved);
    });
  }, [reason, unlocked]);

  // Answered on the way out, so that the asking screen is back on top before it navigates.
  useEffect(() => {
    paywallsOpen += 1;
    return () => {
      paywallsOpen -= 1;
      if (reason === "limit") endWait(ending.current?.saved ?? null);
    };
  }, [reason]);
}
