import { showToast } from "./toast";

/** Lets a browser launch the app with no network. Browsers allow that only on HTTPS and localhost. */
export async function registerServiceWorker(): Promise<void> {
  if (__DEV__ || !("serviceWorker" in navigator)) return;
  const workers = navigator.serviceWorker;

  if (workers.controller) {
    workers.addEventListener("controllerchange", () => {
      showToast("Shelf has been updated", {
        action: { label: "Reload", onPress: () => location.reload() },
      });
    });
  }
  // The app works without the worker, and the next launch tries again.
  await workers.register("/service-worker.js").catch(() => undefined);
}
