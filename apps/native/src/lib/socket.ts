import {
  type ClientFrame,
  PING_EVERY_MS,
  type ServerFrame,
  SOCKET_CLOSED,
} from "@shelf/api/socket";
import { retryDelay } from "@shelf/rules/backoff";

import { serverUrl } from "./api/client";
import { connectionAtom, currentConnection, onResume } from "./connection";
import { expireSession, sessionToken } from "./session-state";
import { store } from "./store";

const TIMEOUT_MS = 10_000;
const BACKOFF = { firstMs: 500, longestMs: 30_000 };

type Listener = (frame: ServerFrame) => void;

const listeners = new Set<Listener>();

export function onFrame(listener: Listener): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** Also takes what the app has learned over HTTP, so that screens have one source of events. */
export function dispatchFrame(frame: ServerFrame): void {
  for (const listener of listeners) listener(frame);
}

/** Keeps one socket open for the signed-in account, until what it returns is called. */
export function connectSocket(): () => void {
  let socket: WebSocket | undefined;
  let ready = false;
  let failures = 0;
  // One timer serves every state: the wait before a try, for an answer, or for the next ping.
  let timer: ReturnType<typeof setTimeout> | undefined;

  function after(milliseconds: number, step: () => void): void {
    clearTimeout(timer);
    timer = setTimeout(step, milliseconds);
  }

  function disconnect(): void {
    clearTimeout(timer);
    const last = socket;
    socket = undefined;
    ready = false;
    last?.close();
  }

  function backOff(): void {
    disconnect();
    failures += 1;
    after(retryDelay(BACKOFF, failures, Math.random()), connect);
  }

  /** A dead connection often looks open, and only the lack of an answer shows it. */
  function send(frame: ClientFrame): void {
    socket?.send(JSON.stringify(frame));
    after(TIMEOUT_MS, backOff);
  }

  function receive(frame: ServerFrame): void {
    ready = true;
    if (frame.type === "ready" || frame.type === "pong") {
      failures = 0;
      after(PING_EVERY_MS, () => send({ type: "ping" }));
    }
    dispatchFrame(frame);
  }

  function connect(): void {
    disconnect();
    const token = sessionToken();
    if (!token || currentConnection() === "offline") return;
    const own = new WebSocket(serverUrl("/api/socket").replace(/^http/, "ws"));
    socket = own;
    after(TIMEOUT_MS, backOff);
    own.addEventListener("open", () => own === socket && send({ type: "hello", token }));
    own.addEventListener("message", ({ data }) => own === socket && receive(JSON.parse(data)));
    own.addEventListener("close", ({ code }) => {
      if (own !== socket) return;
      backOff();
      if (code === SOCKET_CLOSED.signedOut) expireSession(token);
    });
  }

  connect();
  const stopResuming = onResume(() => (ready ? send({ type: "ping" }) : connect()));
  const stopWatching = store.sub(
    connectionAtom,
    () => currentConnection() === "offline" && disconnect(),
  );
  return () => {
    stopResuming();
    stopWatching();
    disconnect();
  };
}
