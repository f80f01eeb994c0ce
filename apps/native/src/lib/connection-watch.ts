import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import { useEffect } from "react";

import { api } from "./api/client";
import { hasNetworkAtom, serverAnswersAtom, useConnection } from "./connection";
import { store } from "./store";

const PROBE_EVERY_MS = 3000;

// Not `isInternetReachable`: a server at home works on a network that has no internet.
function setNetworkState({ isConnected = true }: NetworkState): void {
  if (isConnected && !store.get(hasNetworkAtom)) store.set(serverAnswersAtom, true);
  store.set(hasNetworkAtom, isConnected);
}

/** Follows the device's network, and polls an unreachable server until it answers. */
export function useConnectionWatch(): void {
  const connection = useConnection();

  useEffect(() => {
    void getNetworkStateAsync().then(setNetworkState);
    const subscription = addNetworkStateListener(setNetworkState);
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (connection !== "unreachable") return;
    const timer = setInterval(() => api.GET("/health").catch(() => undefined), PROBE_EVERY_MS);
    return () => clearInterval(timer);
  }, [connection]);
}
