import { QueryClient } from "@tanstack/react-query";

import { accountIdAtom } from "./session-state";
import { store } from "./store";

/**
 * Serves the online screens. Requests run even when offline, so that they fail at once with a
 * reason instead of pausing; what is on screen is fetched again when the connection returns.
 */
export const queryCache = new QueryClient({
  defaultOptions: {
    queries: { networkMode: "always", retry: false, refetchOnWindowFocus: false },
    mutations: { networkMode: "always" },
  },
});

store.sub(accountIdAtom, () => queryCache.clear());

export function refetchStaleQueries(): void {
  void queryCache.refetchQueries({ type: "active", stale: true }, { cancelRefetch: false });
}
