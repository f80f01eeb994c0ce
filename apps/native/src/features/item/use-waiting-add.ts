import { useEffect, useEffectEvent } from "react";

import { addItems } from "@/lib/collection/actions";
import type { ItemDraft } from "@/lib/collection/drafts";

import { type FormValues, problemsOf } from "./form-values";

const PAUSE_MS = 300;

/**
 * Writes a form's changes into its add that waits for Pro, so that an unlock from anywhere saves what
 * was last typed. `changed` is the form's values while they differ from that add's.
 */
export function useWaitingAdd(
  changed: FormValues | undefined,
  draftOf: (values: FormValues) => ItemDraft[],
  onWritten: (values: FormValues) => void,
): void {
  const write = useEffectEvent(async (values: FormValues) => {
    if (Object.values(problemsOf(values)).some(Boolean)) return;
    const { outcome } = await addItems(draftOf(values));
    if (outcome !== "storage-full") onWritten(values);
  });
  useEffect(() => {
    if (!changed) return undefined;
    const timer = setTimeout(() => void write(changed), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [changed]);
}
