import { drizzle } from "drizzle-orm/node-postgres";
import { Pool } from "pg";

import { CASING, type Database } from "../database";
import { migrate } from "../migrations";
import { hearNotices } from "./postgres-notices";

export async function openPostgres(url: string): Promise<Database> {
  const notices = await hearNotices(url);
  const pool = new Pool({
    connectionString: url,
    max: 10,
    keepAlive: true,
    connectionTimeoutMillis: 10_000,
  });
  // A broken connection fails the query that uses it. Unheard, its event would end the process.
  pool.on("error", () => {});
  pool.on("connect", (client) => client.on("error", () => {}));

  const db = drizzle(pool, CASING);
  await migrate(db);
  return {
    db,
    notices,
    tidy: async () => {},
    async close() {
      await notices.close();
      await pool.end();
    },
  };
}
