import { atom } from "jotai";

import { haptic } from "./haptics";
import { store } from "./store";
import { showSystemToast } from "./system-toast";

export interface Toast {
  message: string;
  tone: "success" | "error";
  action?: { label: string; onPress: () => void };
}

/** The toast that the app draws itself: the phones' own cannot hold a button. */
export const drawnToastAtom = atom<Toast | null>(null);

export function showToast(
  message: string,
  { tone = "success", action }: Partial<Omit<Toast, "message">> = {},
): void {
  haptic(tone);
  const shown = !action && showSystemToast(message, tone === "error");
  store.set(drawnToastAtom, shown ? null : { message, tone, action });
}
