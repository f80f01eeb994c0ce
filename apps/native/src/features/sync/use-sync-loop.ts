import { router } from "expo-router";
import { atom, useAtom } from "jotai";
import { useEffect } from "react";

import { requestSync } from "@/lib/collection/actions";
import { limitReachedAtom, openCollection, planUsageAtom } from "@/lib/collection/current";
import { onResume } from "@/lib/connection";
import { onFrame } from "@/lib/socket";
import { onOtherTabWrite } from "@/lib/storage/record-store";
import { store } from "@/lib/store";
import type { ServerFrame } from "@shelf/api/socket";

const planAtom = atom((get) => get(planUsageAtom).plan);

/** A socket that has just connected may have missed a change. */
function followServer({ type }: ServerFrame): void {
  if (type === "shelf:changed" || type === "ready") void requestSync();
}

function followOtherTab(storeName: string): void {
  if (storeName === "outbox") void openCollection()?.followOtherTab();
}

/** Syncs at launch, on foreground and reconnect, and when the plan or the shelf changes elsewhere. */
export function useSyncLoop(): void {
  const [limitReached, setLimitReached] = useAtom(limitReachedAtom);

  useEffect(() => void requestSync(), []);
  useEffect(() => store.sub(planAtom, requestSync), []);
  useEffect(() => onResume(requestSync), []);
  useEffect(() => onFrame(followServer), []);
  useEffect(() => onOtherTabWrite(followOtherTab), []);

  useEffect(() => {
    if (!limitReached) return;
    setLimitReached(false);
    router.navigate("/paywall?reason=limit");
  }, [limitReached, setLimitReached]);
}
