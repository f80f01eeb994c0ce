import { rmSync } from "node:fs";
import { join } from "node:path";

import { describe, expect, onTestFinished, test } from "vitest";

import { apiAt, ok, signUpAt } from "@shelf/test/client";
import { postgresServer, scratchPostgres } from "@shelf/test/databases";
import { runShelf, scratchFolder, spawnShelf } from "@shelf/test/process";

import { proxyTo } from "../support/postgres-proxy";

const SOON = { timeout: 20_000 };
const TAPE = { title: "Home movies", format: "VHS", purchasePrice: "12.00" };

async function scratchSettings() {
  const postgres = await scratchPostgres();
  const DATA_PATH = scratchFolder();
  onTestFinished(async () => {
    await postgres.drop();
    rmSync(DATA_PATH, { recursive: true });
  });
  return { DATA_PATH, DATABASE_URL: postgres.url };
}

async function serve(settings) {
  const server = await spawnShelf(settings);
  onTestFinished(() => server.stop());
  return server;
}

const statusOfMe = async (server, token) =>
  (await apiAt(server.url, token).GET("/me")).response.status;

describe.skipIf(!postgresServer)("on PostgreSQL", () => {
  test("servers started together share accounts, sign-outs and the sign-in limit", async () => {
    const settings = await scratchSettings();
    const servers = await Promise.all([1, 2, 3].map(() => serve(settings)));
    const [first, second] = servers;

    const { api, token, email } = await signUpAt(first.url);
    expect(await statusOfMe(second, token)).toBe(200);
    await ok(api.POST("/auth/sign-out"));
    await expect.poll(() => statusOfMe(second, token), SOON).toBe(401);

    const statuses = [];
    for (let guess = 0; guess < 21; guess += 1) {
      const { response } = await apiAt(servers[guess % 3].url).POST("/auth/sign-in", {
        body: { email, password: "a wrong guess" },
        headers: { "x-forwarded-for": "127.0.0.9" },
      });
      statuses.push(response.status);
    }
    expect(statuses).toEqual([...Array(20).fill(401), 429]);
  });

  test("a lost connection gives a clear error, signs nobody out, and recovers", async () => {
    const settings = await scratchSettings();
    const proxy = await proxyTo(settings.DATABASE_URL);
    const server = await serve({ ...settings, DATABASE_URL: proxy.url });
    const { api, email, password } = await signUpAt(server.url);
    const signIn = () => apiAt(server.url).POST("/auth/sign-in", { body: { email, password } });
    const neverSeen = apiAt(server.url, (await ok(signIn())).token);

    proxy.disconnect();
    for (const request of [
      api.POST("/items", { body: TAPE }),
      neverSeen.GET("/me"),
      api.GET("/health"),
      signIn(),
    ]) {
      expect((await request).error).toMatchObject({ code: "DATABASE_UNAVAILABLE", status: 503 });
    }

    proxy.reconnect();
    await ok(api.POST("/items", { body: TAPE }));
    expect((await ok(neverSeen.GET("/me"))).itemCount).toBe(1);

    // More outages than the pool has connections, each catching a transaction as it begins.
    for (let outage = 0; outage < 15; outage += 1) {
      proxy.cutAtNextBegin();
      expect((await api.POST("/items", { body: TAPE })).response.status).toBe(503);
    }
    await ok(api.POST("/items", { body: TAPE }));
  });

  test("a backup moves a running embedded server's data to PostgreSQL, sessions included", async () => {
    const settings = await scratchSettings();
    const { DATA_PATH } = settings;
    const embedded = await serve({ DATA_PATH });
    const { api, token } = await signUpAt(embedded.url);
    const item = await ok(api.POST("/items", { body: TAPE }));

    const backup = join(DATA_PATH, "move");
    expect(await runShelf(["backup", backup], { DATA_PATH })).toMatchObject({ code: 0 });
    await embedded.stop();
    const postgres = await serve(settings);
    expect(await runShelf(["restore", backup], settings)).toMatchObject({ code: 0 });

    await expect.poll(() => statusOfMe(postgres, token), SOON).toBe(200);
    const moved = apiAt(postgres.url, token);
    expect((await ok(moved.GET("/items"))).items).toEqual([item]);
    await ok(moved.POST("/items", { body: TAPE }));
    expect((await ok(moved.GET("/me"))).itemCount).toBe(2);
  });
});
