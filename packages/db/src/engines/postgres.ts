import { type Client, Pool } from "pg";

import type { Database } from "../database";
import { serverTimeouts, timeoutOverride } from "../long-transaction";
import { migrate } from "../migrations";
import { pooledDb, type SendQuery } from "./pooled-db";
import { listenForNotifications } from "./postgres-notifications";
import { snapshotsByTransaction } from "./snapshots";

/** For getting a connection, and for each query. */
const TIMEOUT_MS = 8000;

export async function openPostgres(url: string, timeoutMs = TIMEOUT_MS): Promise<Database> {
  const listener = await listenForNotifications(url, timeoutMs);
  const pool = new Pool({
    connectionString: url,
    max: 10,
    keepAlive: true,
    connectionTimeoutMillis: timeoutMs,
    // When one query times out, the idle connections that went silent with it are gone too.
    idleTimeoutMillis: timeoutMs,
    // With stale statistics, JIT spends up to a second compiling a query that runs in milliseconds.
    onConnect: (client) =>
      send(client as Client, { text: `SET jit = off; ${serverTimeouts("SESSION", timeoutMs)}` }),
  });

  /** pg's own query timeout would leave the silent connection in the pool. */
  const send: SendQuery = (client, query, values) => {
    const timer = setTimeout(() => client.end(), timeoutOverride.getStore() ?? timeoutMs);
    return client.query(query, values).finally(() => clearTimeout(timer));
  };

  const db = pooledDb(pool, send);
  await migrate(db);
  return {
    db,
    notifications: listener.notifications,
    readSnapshot: snapshotsByTransaction(db),
    vacuum: async () => {},
    async close() {
      await listener.close();
      await pool.end();
    },
  };
}
