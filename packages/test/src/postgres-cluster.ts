import { mkdtemp, rm } from "node:fs/promises";
import { dirname, join } from "node:path";

import { $ } from "bun";

import { postgresServer } from "./databases";

export interface PostgresCluster extends AsyncDisposable {
  url: string;
}

/** Debian keeps the server's programs off the PATH. */
function findPrograms(): string | undefined {
  const debian = "/usr/lib/postgresql";
  const PATH = [
    process.env.PATH,
    ...[18, 17, 16, 15].map((version) => `${debian}/${version}/bin`),
  ].join(":");
  const initdb = Bun.which("initdb", { PATH });
  return initdb ? dirname(initdb) : undefined;
}

export function freePort(): number {
  using listener = Bun.listen({ hostname: "127.0.0.1", port: 0, socket: { data() {} } });
  return listener.port;
}

/** The server named by TEST_POSTGRES_URL, else a throwaway one on loopback, else nothing. */
export async function providePostgres(): Promise<PostgresCluster | undefined> {
  if (postgresServer) return { url: postgresServer, [Symbol.asyncDispose]: async () => {} };
  const programs = findPrograms();
  if (!programs) return undefined;

  // PostgreSQL refuses to run as root, and root's own temporary folder may be closed to others.
  const asOwner = process.getuid?.() === 0 ? ["runuser", "-u", "nobody", "--"] : [];
  const folder = await mkdtemp("/tmp/shelf-postgres-");
  if (asOwner.length > 0) await $`chown nobody ${folder}`;
  const run = (program: string, ...words: string[]): Promise<unknown> =>
    $`${[...asOwner, join(programs, program), "-D", join(folder, "data"), ...words]}`
      .cwd(folder)
      .quiet();

  const port = freePort();
  const options = `-p ${port} -k ${folder} -c listen_addresses=127.0.0.1 -c max_connections=300`;
  await run(
    "initdb",
    "--auth=trust",
    "--username=shelf",
    "--encoding=UTF8",
    "--no-locale",
    "--no-sync",
  );
  await run("pg_ctl", "--wait", "--log", join(folder, "log"), "--options", options, "start");

  return {
    url: `postgres://shelf@127.0.0.1:${port}/postgres`,
    async [Symbol.asyncDispose]() {
      await run("pg_ctl", "--mode=immediate", "stop");
      await rm(folder, { recursive: true });
    },
  };
}
