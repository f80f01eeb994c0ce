import type { ExitGuard } from "./browser-exits";

const travelGuards = new Set<(event: PopStateEvent) => void>();

// Listeners run in the order they were added, so the entry imports this before the router starts.
window.addEventListener("popstate", (event) => {
  for (const guard of travelGuards) guard(event);
});

/** Guards the open screen against a reload and the browser's Back, which the navigator never sees. */
export function guardBrowserExits(guard: ExitGuard): () => void {
  const own = { state: history.state, url: location.href };

  function warn(event: Event): void {
    if (guard.holds()) event.preventDefault();
  }

  // Travel cannot be cancelled. So the router is kept from hearing of it, and the screen's entry
  // goes back on top of the one travelled to.
  function undoTravel(event: PopStateEvent): void {
    if (!guard.holds() || !guard.isOnTop() || location.href === own.url) return;
    event.stopImmediatePropagation();
    history.pushState(own.state, "", own.url);
    void guard.ask().then((leave) => leave && history.back());
  }

  window.addEventListener("beforeunload", warn);
  travelGuards.add(undoTravel);
  return () => {
    window.removeEventListener("beforeunload", warn);
    travelGuards.delete(undoTravel);
  };
}
