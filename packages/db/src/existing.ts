import { readdir } from "node:fs/promises";

import { failureCode } from "./failures";

async function hasShelfTables(connectionString: string): Promise<boolean> {
  const { Client } = await import("pg");
  const client = new Client({ connectionString, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    const found = await client.query("SELECT 1 WHERE to_regclass('shelf_migrations') IS NOT NULL");
    return found.rows.length > 0;
  } finally {
    await client.end();
  }
}

/** Opening a database creates it. A command must not, or a wrong setting would look like an empty server. */
export async function requireExistingData(dataPath: string, databaseUrl?: string): Promise<void> {
  const advice = "Run this with the server's DATA_PATH and DATABASE_URL.";
  const names = await readdir(dataPath).catch((error: unknown) => {
    const code = failureCode(error);
    const problem = code === "ENOENT" ? "does not exist" : `cannot be read (${code})`;
    throw new Error(`The data folder ${dataPath} ${problem}. ${advice}`);
  });
  if (!databaseUrl && !names.includes("database"))
    throw new Error(`The data folder ${dataPath} holds no Shelf database. ${advice}`);
  if (databaseUrl && !(await hasShelfTables(databaseUrl)))
    throw new Error(`The database at DATABASE_URL holds no Shelf tables. ${advice}`);
}
