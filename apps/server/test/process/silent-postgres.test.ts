import { rmSync } from "node:fs";

import { sql } from "drizzle-orm";
import { describe, expect, onTestFinished, test } from "vitest";

import { openPostgres } from "@shelf/db/engines/postgres";
import { isDatabaseUnreachable } from "@shelf/db/failures";
import { longTransaction } from "@shelf/db/long-transaction";
import { ok, signUpAt } from "@shelf/test/client";
import { postgresServer, scratchPostgres } from "@shelf/test/databases";
import { scratchFolder, spawnShelf } from "@shelf/test/process";

import { proxyTo } from "../support/postgres-proxy";

const TIMEOUT_MS = 1000;

async function scratchProxy() {
  const postgres = await scratchPostgres();
  onTestFinished(postgres.drop);
  return proxyTo(postgres.url);
}

async function openThrough(proxy) {
  const database = await openPostgres(proxy.url, TIMEOUT_MS);
  onTestFinished(database.close);
  return database;
}

describe.skipIf(!postgresServer)("PostgreSQL's timeouts", () => {
  test("when its connections go silent, requests get a 503 and the server recovers", async () => {
    const [proxy, DATA_PATH] = [await scratchProxy(), scratchFolder()];
    const server = await spawnShelf({ DATA_PATH, DATABASE_URL: proxy.url });
    onTestFinished(() => server.stop("SIGKILL").then(() => rmSync(DATA_PATH, { recursive: true })));
    const { api } = await signUpAt(server.url);
    const add = () => api.POST("/items", { body: { title: "Home movies", format: "VHS" } });
    // More than the pool has connections.
    const burst = () =>
      [add, () => api.GET("/health")].flatMap((ask) => Array.from({ length: 12 }, ask));
    await Promise.all(burst().map(ok));

    proxy.goSilent();
    for (const { error } of await Promise.all(burst()))
      expect(error).toMatchObject({ code: "DATABASE_UNAVAILABLE", status: 503 });

    proxy.reconnect();
    await expect.poll(async () => (await add()).response.status, { timeout: 30_000 }).toBe(200);
    expect((await ok(api.GET("/me"))).itemCount).toBe(13);
  }, 80_000);

  test("a silent connection loses its locks, and notifications resume", async () => {
    const proxy = await scratchProxy();
    const { db, notifications } = await openThrough(proxy);
    const [resumed, heard] = [Promise.withResolvers(), Promise.withResolvers()];
    notifications.onGap(resumed.resolve);
    await notifications.listen("bell", heard.resolve);

    const lock = sql`SELECT pg_advisory_xact_lock(1)`;
    const cutOff = db.transaction((tx) => tx.execute(lock).then(proxy.goSilent));
    await expect(cutOff).rejects.toSatisfy(isDatabaseUnreachable);

    proxy.reconnect();
    await resumed.promise;
    await db.execute(lock);
    await db.execute(sql`NOTIFY bell, 'again'`);
    expect(await heard.promise).toBe("again");
  });

  test("only a long transaction may outlast the timeout", async () => {
    const { db } = await openThrough(await scratchProxy());
    const slow = sql`SELECT pg_sleep(${(1.5 * TIMEOUT_MS) / 1000})`;
    const [plain, long] = await Promise.allSettled([
      db.execute(slow),
      longTransaction(db, (tx) => tx.execute(slow)),
    ]);
    expect(plain.reason).toSatisfy(isDatabaseUnreachable);
    expect(long.status).toBe("fulfilled");
  });
});
