import { type Href, router } from "expo-router";

import { homeAtom } from "./session-state";
import { store } from "./store";

export function goHome(): void {
  router.dismissTo(store.get(homeAtom));
}

/** Goes back, or to `fallback` when a link or a reload opened this screen with nothing under it. */
export function goBack(fallback: Href = store.get(homeAtom)): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}
