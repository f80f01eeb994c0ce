import { Client } from "pg";

import type { Notifications } from "../database";
import { Channels } from "./channels";

const RECONNECT_MS = 500;

/** LISTEN belongs to one connection, so it gets its own, outside the pool, which reconnects. */
export async function listenForNotifications(
  connectionString: string,
  timeoutMs: number,
): Promise<{ notifications: Notifications; close(): Promise<void> }> {
  const notifications = new Channels((statement) => client?.query(statement));
  let client: Client | undefined;
  let retry: Timer | undefined;
  let closed = false;

  async function connect(): Promise<void> {
    const timeouts = { connectionTimeoutMillis: timeoutMs, query_timeout: timeoutMs };
    // "end" follows every error, and is where we reconnect.
    const next = new Client({ connectionString, ...timeouts }).on("error", () => {});
    await next.connect();
    client = next.once("end", reconnectSoon);
    await (closed ? next.end() : notifications.attach(next).catch(() => next.end()));
  }

  function reconnectSoon(): void {
    client = undefined;
    if (!closed) retry = setTimeout(() => connect().catch(reconnectSoon), RECONNECT_MS);
  }

  /** A connection that only listens would never notice that it has gone silent. */
  function ping(pinged = client): void {
    pinged?.query("SELECT").catch(() => pinged.end());
  }

  await connect();
  const pings = setInterval(ping, timeoutMs / 2).unref();
  return {
    notifications,
    async close() {
      closed = true;
      clearTimeout(retry);
      clearInterval(pings);
      await client?.end();
    },
  };
}
