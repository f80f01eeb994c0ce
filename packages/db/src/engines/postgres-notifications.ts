import { EventEmitter } from "node:events";

import { Client, escapeIdentifier } from "pg";

import type { Notifications } from "../database";

const RECONNECT_MS = 500;

/** LISTEN belongs to one connection, so it gets its own, outside the pool, which reconnects. */
export async function listenForNotifications(
  url: string,
): Promise<Notifications & { close(): Promise<void> }> {
  const channels = new EventEmitter().setMaxListeners(0);
  const gapListeners: (() => void)[] = [];
  let client: Client | undefined;
  let retry: Timer | undefined;
  let closed = false;

  async function connect(): Promise<void> {
    const next = new Client({
      connectionString: url,
      keepAlive: true,
      connectionTimeoutMillis: 5000,
    });
    // "end" follows every error, and is where we reconnect.
    next.on("error", () => {});
    next.on("notification", ({ channel, payload }) => channels.emit(channel, payload ?? ""));
    await next.connect();
    client = next;
    for (const channel of channels.eventNames()) await subscribe(String(channel));
    next.once("end", reconnectSoon);
    if (closed) await next.end();
  }

  function reconnectSoon(): void {
    client = undefined;
    if (closed) return;
    retry = setTimeout(() => {
      connect().then(() => gapListeners.forEach((listener) => listener()), reconnectSoon);
    }, RECONNECT_MS);
  }

  async function subscribe(channel: string): Promise<void> {
    await client?.query(`LISTEN ${escapeIdentifier(channel)}`);
  }

  await connect();
  return {
    async listen(channel, listener) {
      channels.on(channel, listener);
      await subscribe(channel);
    },
    onGap: (listener) => void gapListeners.push(listener),
    async close() {
      closed = true;
      clearTimeout(retry);
      await client?.end();
    },
  };
}
