import { atom, useAtomValue } from "jotai";
import { AppState } from "react-native";

import { store } from "./store";

/** "offline" is the device with no network; "unreachable" is a network with no server on it. */
export type Connection = "online" | "offline" | "unreachable";

export const hasNetworkAtom = atom(true);
export const serverAnswersAtom = atom(true);

export const connectionAtom = atom<Connection>((get) => {
  if (!get(hasNetworkAtom)) return "offline";
  return get(serverAnswersAtom) ? "online" : "unreachable";
});

export function useConnection(): Connection {
  return useAtomValue(connectionAtom);
}

export function currentConnection(): Connection {
  return store.get(connectionAtom);
}

/** Calls back when the app returns to the foreground, and when it is online again. */
export function onResume(listener: () => void): () => void {
  const foreground = AppState.addEventListener("change", (state) => {
    if (state === "active") listener();
  });
  const stopWatching = store.sub(connectionAtom, () => {
    if (currentConnection() === "online") listener();
  });
  return () => {
    foreground.remove();
    stopWatching();
  };
}
