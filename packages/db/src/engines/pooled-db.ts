import { drizzle } from "drizzle-orm/node-postgres";
import type { Client, Pool, QueryConfig, QueryResult } from "pg";

import { CASING, type Db } from "../database";

export type SendQuery = (
  client: Client,
  query: QueryConfig,
  values?: unknown[],
) => Promise<QueryResult>;

function drizzleOn(query: (query: QueryConfig, values: unknown[]) => Promise<QueryResult>): Db {
  // Drizzle asks for a whole client, and calls only `query`.
  return drizzle({ client: { query } as Client, ...CASING });
}

/**
 * Takes and returns the pool's connections itself. Drizzle never returns one whose BEGIN failed, and
 * pg closes one after any failed query.
 */
export function pooledDb(pool: Pool, send: SendQuery): Db {
  // A broken connection fails the query that uses it. Unhandled, its event would end the process.
  pool.on("error", () => {}).on("connect", (client) => client.on("error", () => {}));

  async function withClient<Result>(work: (client: Client) => Promise<Result>): Promise<Result> {
    const client = await pool.connect();
    return work(client).finally(() => client.release());
  }

  const sessions = new WeakMap<Client, Db>();
  const sessionOf = (client: Client): Db =>
    sessions.getOrInsertComputed(client, () => drizzleOn((...query) => send(client, ...query)));

  const db = drizzleOn((...query) => withClient((client) => send(client, ...query)));
  db.transaction = (work, config) =>
    withClient((client) => sessionOf(client).transaction(work, config));
  return db;
}
