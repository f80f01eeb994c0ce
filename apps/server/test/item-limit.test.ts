import { randomUUID } from "node:crypto";
import { rmSync } from "node:fs";

import { afterAll, beforeAll, expect, test } from "vitest";

import { brokenConstraint } from "@shelf/db/failures";
import { items } from "@shelf/db/schema/items";
import { FREE_ITEM_LIMIT } from "@shelf/rules/plan";
import { apiAt, ok, signUpAt } from "@shelf/test/client";
import { DAY } from "@shelf/test/clock";
import { postgresServer, scratchPostgres } from "@shelf/test/databases";
import { scratchFolder, spawnShelf } from "@shelf/test/process";
import { sampleItem, seedOverHttp } from "@shelf/test/samples";
import { setPro, seedShelf } from "@shelf/test/seed";
import { startShelf, type TestShelf } from "@shelf/test/shelf";

let shelf: TestShelf;
beforeAll(async () => void (shelf = await startShelf()));
afterAll(() => shelf.stop());

const add = (api, body = {}) => api.POST("/items", { body: { ...sampleItem(0), ...body } });
const status = async (request) => (await request).response.status;
const at = (id) => ({ params: { path: { id } } });

async function collectorWith(count) {
  const owner = await shelf.signUp();
  return { ...owner, ids: await seedShelf(shelf, owner.id, count) };
}

async function expectOneOfFiftyToFit(apis) {
  const adds = Array.from({ length: 50 }, (_, n) => status(add(apis[n % apis.length])));
  expect((await Promise.all(adds)).toSorted()).toEqual([200, ...Array(49).fill(402)]);
  expect((await ok(apis[0].GET("/items"))).items).toHaveLength(FREE_ITEM_LIMIT);
  expect((await ok(apis[0].GET("/me"))).itemCount).toBe(FREE_ITEM_LIMIT);
}

test("a free shelf takes exactly FREE_ITEM_LIMIT items, and a replay of the last", async () => {
  const { api } = await collectorWith(FREE_ITEM_LIMIT - 1);
  const id = randomUUID();
  expect(await status(add(api, { id }))).toBe(200);
  expect((await add(api)).error).toMatchObject({ code: "FREE_LIMIT_REACHED", status: 402 });
  expect(await status(add(api, { id }))).toBe(200);
  expect((await ok(api.GET("/me"))).itemCount).toBe(FREE_ITEM_LIMIT);
});

test("the database itself refuses the 151st item, whatever inserts it", async () => {
  const { id } = await collectorWith(FREE_ITEM_LIMIT);
  const now = shelf.clock.now();
  const row = { ownerId: id, title: "Tape", format: "VHS", createdAt: now, updatedAt: now };
  expect(await shelf.deps.db.insert(items).values(row).catch(brokenConstraint)).toBe(
    "free_item_limit",
  );
});

test("a full shelf can be edited and wished for, and a delete frees a slot", async () => {
  const { api, ids } = await collectorWith(FREE_ITEM_LIMIT);
  expect(await status(api.PATCH("/items/{id}", { ...at(ids[0]), body: { notes: "x" } }))).toBe(200);
  expect(await status(api.POST("/wishes", { body: sampleItem(0) }))).toBe(200);
  await ok(api.DELETE("/items/{id}", at(ids[0])));
  expect([await status(add(api)), await status(add(api))]).toEqual([200, 402]);
});

test("Pro lifts the limit until it lapses, whatever time an add claims", async () => {
  const { api, id } = await collectorWith(FREE_ITEM_LIMIT);
  const whilePro = shelf.clock.now();
  await setPro(shelf, id, new Date(+whilePro + DAY));
  expect(await status(add(api))).toBe(200);
  shelf.clock.advance(DAY);
  expect(await status(add(api, { createdAt: whilePro.toISOString() }))).toBe(402);
  expect((await ok(api.GET("/items"))).items).toHaveLength(FREE_ITEM_LIMIT + 1);
});

test("fifty simultaneous adds for the last slot fill only that", async () => {
  await expectOneOfFiftyToFit([(await collectorWith(FREE_ITEM_LIMIT - 1)).api]);
});

test.skipIf(!postgresServer)("so do fifty through two server processes", async () => {
  await using cleanUp = new AsyncDisposableStack();
  const database = await scratchPostgres();
  cleanUp.defer(database.drop);
  const settings = { DATA_PATH: scratchFolder(), DATABASE_URL: database.url };
  cleanUp.defer(() => rmSync(settings.DATA_PATH, { recursive: true }));
  const servers = await Promise.all([spawnShelf(settings), spawnShelf(settings)]);
  for (const server of servers) cleanUp.defer(() => server.stop());

  const { api, token } = await signUpAt(servers[0].url);
  await seedOverHttp(api, FREE_ITEM_LIMIT - 1);
  await expectOneOfFiftyToFit(servers.map(({ url }) => apiAt(url, token)));
});
