import { type Href, router } from "expo-router";
import { useEffect, useRef } from "react";

import { retryUnsaved } from "@/lib/collection/actions";
import { goBack } from "@/lib/navigation";
import { store } from "@/lib/store";
import { showToast } from "@/lib/toast";

import { paywallCallerAtom, type PaywallReason } from "./use-pro-gate";

/** Where leaving leads when a restart or a link left nothing under the Paywall. */
export const FALLBACK_ROUTES = {
  limit: "/",
  import: "/import",
  export: "/",
  insights: "/stats",
  settings: "/settings/subscription",
} satisfies Record<PaywallReason, Href>;

function leave(reason: PaywallReason, savedIds: string[]): void {
  const showsItem = reason === "limit" && savedIds.length === 1 && !store.get(paywallCallerAtom);
  if (reason === "export") router.replace("/export");
  else if (showsItem) router.replace(`/item/${savedIds[0]}`);
  else goBack(FALLBACK_ROUTES[reason]);
}

/** On unlocking, saves the adds that wait and goes on to what the Paywall opened for. */
export function usePaywallEnding(
  reason: PaywallReason,
  unlocked: boolean,
  waiting: readonly { id: string }[],
): void {
  const stage = useRef<"open" | "saving" | "closed">("open");

  // Answered on the way out, so that the calling screen is back on top before it navigates.
  useEffect(() => {
    stage.current = "open";
    return () => {
      stage.current = "closed";
      store.get(paywallCallerAtom)?.resolve();
      store.set(paywallCallerAtom, null);
    };
  }, []);

  useEffect(() => {
    if (!unlocked || stage.current !== "open") return;
    stage.current = "saving";
    showToast("Pro is unlocked");
    // The next pull would save them too, but the screen underneath needs them now.
    const ids = waiting.map(({ id }) => id);
    void retryUnsaved(ids).then(() => stage.current === "saving" && leave(reason, ids));
  }, [reason, unlocked, waiting]);
}
