import * as Burnt from "burnt";

/** Says whether the platform has a toast of its own to show. */
export function showSystemToast(title: string, failed: boolean): boolean {
  Burnt.toast({ title, preset: failed ? "error" : "done", duration: 4, from: "bottom" });
  return true;
}
