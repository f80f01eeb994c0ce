import { cpSync, readFileSync } from "node:fs";
import { join } from "node:path";

import { afterAll, beforeAll, describe, expect, test, vi } from "vitest";

import { restoreFrom } from "@shelf/core/backups/restore";
import { knownMigrations, migrate, unmigrate } from "@shelf/db/migrations";
import { apiAt, ok } from "@shelf/test/client";
import { startFakeTmdb } from "@shelf/test/fake-tmdb/server";
import { startShelf } from "@shelf/test/shelf";

import accounts from "./1.0.0/accounts.json";
import manifest from "./1.0.0/backup/backup.json";

const fixture = (name) => join(import.meta.dirname, "1.0.0", name);
const dump = readFileSync(fixture("database.sql"), "utf8").trim();
const recorded = readFileSync(fixture("answers.jsonl"), "utf8").trim();
const exchanges = recorded
  .split("\n")
  .map((line) => JSON.parse(line))
  // Insights are written afresh from the shelf, by today's rules.
  .map((each) =>
    each.answer.insights
      ? {
          ...each,
          answer: {
            ...each.answer,
            insights: expect.arrayContaining([expect.objectContaining({ kind: "insurance" })]),
          },
        }
      : each,
  );

function startOnOldDatabase(settings) {
  return startShelf({
    settings,
    async prepare({ db, clock, dataPath }) {
      clock.set(manifest.takenAt);
      cpSync(fixture("backup/media"), join(dataPath, "media"), { recursive: true });
      await db.transaction(async (tx) => {
        await unmigrate(tx);
        await migrate(tx, manifest.schemaVersion);
        // The dump already holds all that triggers wrote.
        await tx.execute("SET LOCAL session_replication_role = replica");
        await tx.execute("TRUNCATE installation, shelf_migrations");
        for (const statement of dump.split(";\n")) await tx.execute(statement);
      });
      await migrate(db);
    },
  });
}

async function startAndRestore(settings) {
  const shelf = await startShelf({ settings, prepare: ({ clock }) => clock.set(manifest.takenAt) });
  await restoreFrom(shelf.deps, fixture("backup"));
  // The server hears of the restored signing secret by NOTIFY.
  await vi.waitFor(() => ok(apiAt(shelf.url, accounts.ada.token).GET("/me")), 30_000);
  return shelf;
}

test("the migrations of 1.0.0 are unchanged", () => {
  for (const { hash } of knownMigrations().slice(0, manifest.schemaVersion))
    expect(dump).toContain(hash);
});

describe.each([
  ["database", startOnOldDatabase],
  ["backup", startAndRestore],
])("a %s of 1.0.0", (_, start) => {
  let tmdb, shelf, ada;

  beforeAll(async () => {
    // With TMDB down, every film in an answer comes from what was stored.
    tmdb = await startFakeTmdb();
    tmdb.fault = "refuse";
    shelf = await start(tmdb.env);
    ada = apiAt(shelf.url, accounts.ada.token);
  });
  afterAll(async () => {
    await shelf?.stop();
    await tmdb.close();
  });

  test.each(exchanges)("answers $method $path for $as as 1.0.0 did", async (exchange) => {
    const { as, method, path, body, status, answer } = exchange;
    const response = await fetch(`${shelf.url}/api${path}`, {
      method,
      headers: {
        authorization: `Bearer ${accounts[as].token}`,
        "content-type": "application/json",
      },
      body: JSON.stringify(body),
    });
    expect(await response.json()).toMatchObject(answer);
    expect(response.status).toBe(status);
  });

  test("accepts each password", async () => {
    for (const { id, email, password } of Object.values(accounts)) {
      const { token } = await ok(
        shelf.visitor().POST("/auth/sign-in", { body: { email, password } }),
      );
      expect(await ok(apiAt(shelf.url, token).GET("/me"))).toMatchObject({ id });
    }
  });

  test("serves each photo", async () => {
    const photos = new Set(recorded.match(/\/[\w/-]+\.webp/g));
    expect(photos.size).toBe(manifest.photos);
    for (const path of photos) {
      expect((await fetch(shelf.url + path)).headers.get("content-type")).toBe("image/webp");
    }
  });

  test("keeps the report and every barcode claim", async () => {
    const rowsOf = async (table) => (await shelf.deps.db.execute(`SELECT * FROM ${table}`)).rows;
    expect(await rowsOf("reports")).toMatchObject([
      { excerpt: "Would you take 30?", reason: "Haggling" },
    ]);
    expect(await rowsOf("submissions")).toHaveLength(manifest.rowCounts.submissions);
  });

  test("has each film as contents, and none for a disc added by hand", async () => {
    const { items } = await ok(ada.GET("/items"));
    const { wishes } = await ok(ada.GET("/wishes"));
    const { listings } = await ok(ada.GET("/listings"));
    const query = { barcode: "5050000000017" };
    const { releases } = await ok(ada.GET("/releases", { params: { query } }));
    const packages = [...items, ...wishes, ...listings, ...releases];

    expect(packages).toHaveLength(15);
    for (const { tmdbId, title, year, posterPath, contents } of packages) {
      const film = { kind: "film", tmdbId, title, year, posterPath };
      expect(contents, title).toMatchObject(tmdbId === null ? [] : [film]);
    }
  });

  test("gives a new device every row, and then only what changes", async () => {
    const idsOf = (rows) => rows.map(({ id }) => id).sort();
    const first = await ok(ada.GET("/sync"));
    expect(idsOf(first.items)).toEqual(idsOf((await ok(ada.GET("/items"))).items));
    expect(idsOf(first.wishes)).toEqual(idsOf((await ok(ada.GET("/wishes"))).wishes));

    const [edited, removed] = idsOf(first.items);
    const added = await ok(ada.POST("/items", { body: { title: "Tape", format: "VHS" } }));
    await ok(
      ada.PATCH("/items/{id}", { params: { path: { id: edited } }, body: { notes: "New" } }),
    );
    await ok(ada.DELETE("/items/{id}", { params: { path: { id: removed } } }));

    const query = { epoch: first.epoch, after: first.upTo };
    const next = await ok(ada.GET("/sync", { params: { query } }));
    expect(idsOf(next.items)).toEqual([added.id, edited].sort());
    expect(next.removed).toEqual([removed]);
    expect(await ok(ada.GET("/me"))).toMatchObject({ itemCount: first.items.length });
  });
});
