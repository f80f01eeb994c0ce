import { mkdir } from "node:fs/promises";

import type { Database } from "./database";

/** Loads only the engine that it uses, since each costs memory. */
export async function openDatabase(where: {
  databaseUrl?: string;
  dataPath: string;
}): Promise<Database> {
  await mkdir(where.dataPath, { recursive: true, mode: 0o700 });
  if (where.databaseUrl)
    return (await import("./engines/postgres")).openPostgres(where.databaseUrl);
  return (await import("./engines/embedded")).openEmbedded(where.dataPath);
}
