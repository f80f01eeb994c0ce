import type { Client, PoolConfig } from "pg";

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

  /** pg's own query timeout could not be lifted for a long transaction. */
  const send: SendQuery = (client, query) => {
    const limitMs = timeoutOverride.getStore() ?? timeoutMs;
    const timer = setTimeout(() => client.connection.stream.destroy(), limitMs);
    return client.query(query).finally(() => clearTimeout(timer));
  };

  // With stale statistics, JIT spends up to a second compiling a query that runs in milliseconds.
  const text = `SET jit = off; ${serverTimeouts("SESSION", timeoutMs)}`;
  const config: PoolConfig = {
    connectionString: url,
    max: 10,
    keepAlive: true,
    connectionTimeoutMillis: timeoutMs,
    // When one query times out, the idle connections that went silent with it are gone too.
    idleTimeoutMillis: timeoutMs,
    onConnect: (client) => send(client as Client, { text }),
  };
  const { db, pool } = pooledDb(config, send);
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
