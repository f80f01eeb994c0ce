import type { ExitGuard } from "./browser-exits";

const popStateGuards = new Set<(event: PopStateEvent) => void>();

// Listeners run in the order they were added, so the entry imports this before the router starts.
window.addEventListener("popstate", (event) => {
  for (const guard of popStateGuards) guard(event);
});

/** Guards the open screen against a reload and the browser's Back, which the navigator never sees. */
export function guardBrowserExits(guard: ExitGuard): () => void {
  const own = { state: history.state, url: location.href };

  function warn(event: Event): void {
    if (guard.hasUnsavedWork()) event.preventDefault();
  }

  // History navigation cannot be cancelled. So the router never gets the event, and the screen's
  // entry is pushed again.
  function undoNavigation(event: PopStateEvent): void {
    if (!guard.hasUnsavedWork() || !guard.isOnTop() || location.href === own.url) return;
    event.stopImmediatePropagation();
    history.pushState(own.state, "", own.url);
    void guard.ask().then((leave) => leave && history.back());
  }

  window.addEventListener("beforeunload", warn);
  popStateGuards.add(undoNavigation);
  return () => {
    window.removeEventListener("beforeunload", warn);
    popStateGuards.delete(undoNavigation);
  };
}
