import { drizzle } from "drizzle-orm/node-postgres";
import { type Client, Pool, type PoolConfig, type QueryConfig } from "pg";

import { CASING, type Db } from "../database";
import { preparedName } from "../prepared";

export type SendQuery = (client: Client, query: QueryConfig) => Promise<unknown>;

function drizzleOn(send: (query: QueryConfig) => Promise<unknown>): Db {
  const query = (config: QueryConfig, values: unknown[]): Promise<unknown> =>
    send({ ...config, values, name: preparedName(config.text) });
  // Drizzle asks for a whole client, and calls only `query`.
  return drizzle({ client: { query } as Client, ...CASING });
}

/** BEGIN, and whatever else is asked before the next answer is awaited, go in one round trip. */
function pipelined(client: Client, send: SendQuery): Db {
  const { stream } = client.connection;
  return drizzleOn(async (query) => {
    stream.cork();
    process.nextTick(() => stream.uncork());
    const answer = send(client, query);
    return query.text === "begin" ? void answer.catch(() => stream.destroy()) : answer;
  });
}

/**
 * Takes and returns the pool's connections itself. Drizzle never returns one whose BEGIN failed, and
 * pg closes one after any failed query.
 */
export function pooledDb(config: PoolConfig, send: SendQuery): { db: Db; pool: Pool } {
  const pool = new Pool({ ...config, pipeline: true });
  // A broken connection fails the query that uses it. Unhandled, its event would end the process.
  pool.on("error", () => {}).on("connect", (client) => client.on("error", () => {}));

  async function withClient<Result>(work: (client: Client) => Promise<Result>): Promise<Result> {
    const client = await pool.connect();
    return work(client).finally(() => client.release());
  }

  const sessions = new WeakMap<Client, Db>();
  const sessionOf = (client: Client): Db =>
    sessions.getOrInsertComputed(client, () => pipelined(client, send));

  const db = drizzleOn((query) => withClient((client) => send(client, query)));
  db.transaction = (work, options) =>
    withClient((client) => sessionOf(client).transaction(work, options));
  return { db, pool };
}
