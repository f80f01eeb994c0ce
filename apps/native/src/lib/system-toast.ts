import * as Burnt from "burnt";

/** The phones' toasts are small and brief, and cut a sentence short. */
const LONGEST_MESSAGE = 36;

/** Says whether the platform has a toast of its own that can show this. */
export function showSystemToast(title: string, failed: boolean): boolean {
  if (title.length > LONGEST_MESSAGE) return false;
  Burnt.toast({ title, preset: failed ? "error" : "done", duration: 4, from: "bottom" });
  return true;
}
