import { drizzle } from "drizzle-orm/node-postgres";
import { Pool, type PoolClient } from "pg";

import { CASING, type Database, type Db } from "../database";
import { migrate } from "../migrations";
import { listenForNotifications } from "./postgres-notifications";
import { snapshotsByTransaction } from "./snapshots";

/** Drizzle never returns a connection whose BEGIN failed, so each outage would shrink the pool for good. */
function transactionsOn(pool: Pool): Db["transaction"] {
  const sessions = new WeakMap<PoolClient, Db>();
  return async (work, config) => {
    const client = await pool.connect();
    try {
      const session = sessions.get(client) ?? drizzle(client, CASING);
      sessions.set(client, session);
      return await session.transaction(work, config);
    } finally {
      client.release();
    }
  };
}

export async function openPostgres(url: string): Promise<Database> {
  const notifications = await listenForNotifications(url);
  const pool = new Pool({
    connectionString: url,
    max: 10,
    keepAlive: true,
    connectionTimeoutMillis: 10_000,
    // With stale statistics, JIT spends up to a second compiling a query that runs in milliseconds.
    onConnect: (client) => client.query("SET jit = off"),
  });
  // A broken connection fails the query that uses it. Unhandled, its event would end the process.
  pool.on("error", () => {});
  pool.on("connect", (client) => client.on("error", () => {}));

  const db: Db = drizzle(pool, CASING);
  db.transaction = transactionsOn(pool);
  await migrate(db);
  return {
    db,
    notifications,
    readSnapshot: snapshotsByTransaction(db),
    vacuum: async () => {},
    async close() {
      await notifications.close();
      await pool.end();
    },
  };
}
