import { type Href, router } from "expo-router";

/** Goes back, or to `fallback` when a link or a reload opened this screen with nothing under it. */
export function goBack(fallback: Href = "/"): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}
