import { randomUUID } from "node:crypto";

import { SQL } from "bun";

import type { Database } from "@shelf/db/database";
import { blankCluster, openInMemory } from "@shelf/db/engines/in-memory";
import { openPostgres } from "@shelf/db/engines/postgres";

export type EngineName = "embedded" | "postgres";

/** A PostgreSQL server on which tests may create databases. `npm test` starts one where it can. */
export const postgresServer = process.env.TEST_POSTGRES_URL;

export const defaultEngine: EngineName =
  process.env.TEST_ENGINE === "postgres" ? "postgres" : "embedded";

export interface ScratchPostgres {
  url: string;
  drop(): Promise<void>;
}

export async function scratchPostgres(server = postgresServer): Promise<ScratchPostgres> {
  if (!server) throw new Error("Set TEST_POSTGRES_URL to a PostgreSQL server");
  const name = `shelf_${randomUUID().replaceAll("-", "")}`;
  const administer = async (statement: string): Promise<void> => {
    await using admin = new SQL(server, { max: 1 });
    await admin.unsafe(statement);
  };
  await administer(`CREATE DATABASE ${name}`);
  return {
    url: new URL(name, server).href,
    drop: () => administer(`DROP DATABASE ${name} WITH (FORCE)`),
  };
}

/** Benchmarks fill a database in a few very long statements. */
const SEEDING_TIMEOUT_MS = 10 * 60_000;

let cluster: Promise<Blob> | undefined;

/** An empty, migrated database that is gone once closed. */
export async function scratchDatabase(engine: EngineName): Promise<Database> {
  if (engine === "embedded") return openInMemory(await (cluster ??= blankCluster()));
  const scratch = await scratchPostgres();
  const database = await openPostgres(scratch.url, SEEDING_TIMEOUT_MS);
  return { ...database, close: () => database.close().then(scratch.drop) };
}
