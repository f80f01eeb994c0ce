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

/**
 * When one route fails and another works, the connection flaps with each answer. With no cooldown
 * between them, every reconnection would send both again, for ever.
 */
const RECONNECT_COOLDOWN_MS = 2000;

/** Calls back when the app returns to the foreground, and when it is online again. */
export function onResume(listener: () => void): () => void {
  let cooldown: ReturnType<typeof setTimeout> | undefined;
  let pending = false;

  function reconnect(): void {
    if (currentConnection() !== "online") return;
    pending = cooldown !== undefined;
    if (pending) return;
    cooldown = setTimeout(() => {
      cooldown = undefined;
      if (pending) reconnect();
    }, RECONNECT_COOLDOWN_MS);
    listener();
  }

  const stopWatching = store.sub(connectionAtom, reconnect);
  const foreground = AppState.addEventListener("change", (state) => {
    if (state === "active") listener();
  });
  return () => {
    clearTimeout(cooldown);
    foreground.remove();
    stopWatching();
  };
}
