import { router } from "expo-router";
import { atom, useAtom } from "jotai";
import { useEffect } from "react";

import { requestSync } from "@/lib/collection/actions";
import { planUsageAtom, limitReachedAtom } from "@/lib/collection/current";
import { onOtherTabWrite } from "@/lib/collection/other-tabs";
import { onResume } from "@/lib/connection";
import { store } from "@/lib/store";

const planAtom = atom((get) => get(planUsageAtom).plan);

/** Syncs at launch, on foreground and reconnect, and when the plan changes. A save syncs by itself. */
export function useSyncLoop(): void {
  const [limitReached, setLimitReached] = useAtom(limitReachedAtom);

  useEffect(() => void requestSync(), []);
  useEffect(() => store.sub(planAtom, requestSync), []);
  useEffect(() => onResume(requestSync), []);
  useEffect(() => onOtherTabWrite(requestSync), []);

  useEffect(() => {
    if (!limitReached) return;
    setLimitReached(false);
    router.navigate("/paywall?reason=limit");
  }, [limitReached, setLimitReached]);
}
