import { randomUUID } from "node:crypto";
import { rmSync } from "node:fs";

import { afterAll, beforeAll, expect, test } from "vitest";

import { grantPro } from "@shelf/core/billing";
import { ok, signUpAt } from "@shelf/test/client";
import { DAY, MINUTE } from "@shelf/test/clock";
import { runShelf, scratchFolder, spawnShelf } from "@shelf/test/process";
import { sampleItem, variedSample } from "@shelf/test/samples";
import { seedShelf } from "@shelf/test/seed";
import { startShelf, type TestShelf } from "@shelf/test/shelf";

let shelf: TestShelf;
beforeAll(async () => void (shelf = await startShelf()));
afterAll(() => shelf.stop());

const buy = (api, period, id?) => ok(api.POST("/billing/checkout", { body: { period, id } }));
const add = (api) => api.POST("/items", { body: sampleItem(0) });
const status = async (request) => (await request).response.status;
const endDay = ({ proUntil }) => proUntil.slice(0, 10);
const kinds = async (api) => (await ok(api.GET("/billing"))).history.map(({ kind }) => kind);
const at = (id) => ({ params: { path: { id } } });

async function collectorOn(day) {
  const collector = await shelf.signUp();
  shelf.clock.set(`${day}T12:00:00Z`);
  return collector;
}

test("the whole life of a plan: full, bought, extended, lapsed, bought again, ended", async () => {
  const { api, id } = await collectorOn("2031-03-10");
  const ids = await seedShelf(shelf, id, 150);
  expect(await ok(api.GET("/billing"))).toEqual({
    plan: "free",
    proUntil: null,
    canCheckOut: true,
    history: [],
  });
  expect([await status(add(api)), await status(api.GET("/insights"))]).toEqual([402, 402]);

  expect(endDay(await buy(api, "month"))).toBe("2031-04-10");
  expect([await status(add(api)), await status(api.GET("/insights"))]).toEqual([200, 200]);

  shelf.clock.advance(20 * DAY);
  const extended = await buy(api, "year");
  expect(endDay(extended)).toBe("2032-04-10");

  shelf.clock.set(new Date(Date.parse(extended.proUntil) - MINUTE));
  expect(await status(add(api))).toBe(200);
  shelf.clock.advance(MINUTE);
  expect(await ok(api.GET("/me"))).toMatchObject({ ...extended, plan: "free", itemCount: 152 });
  expect((await add(api)).error.code).toBe("FREE_LIMIT_REACHED");
  expect((await api.GET("/insights")).error.code).toBe("PRO_REQUIRED");
  expect((await ok(api.GET("/items"))).items).toHaveLength(152);
  await ok(api.PATCH("/items/{id}", { ...at(ids[0]), body: { notes: "Still mine" } }));
  await ok(api.DELETE("/items/{id}", at(ids[1])));
  expect(await status(add(api))).toBe(402);

  shelf.clock.advance(5 * DAY);
  expect(endDay(await buy(api, "month"))).toBe("2032-05-15");
  shelf.clock.advance(DAY);
  const ended = await ok(api.POST("/billing/cancel"));
  expect([ended.plan, endDay(ended)]).toEqual(["free", "2032-04-16"]);
  expect(await ok(api.POST("/billing/cancel"))).toEqual(ended);
  expect(await status(add(api))).toBe(402);
  expect(await kinds(api)).toEqual(["cancelled", "month", "year", "month"]);
});

test("a repeated checkout buys once, even at the same moment or after Pro has ended", async () => {
  const { api } = await collectorOn("2031-03-10");
  const id = randomUUID();
  const answers = await Promise.all(Array.from({ length: 10 }, () => buy(api, "month", id)));
  expect(answers.map(endDay)).toEqual(Array(10).fill("2031-04-10"));
  await ok(api.POST("/billing/cancel"));
  expect((await buy(api, "year", id)).plan).toBe("free");
  expect((await buy((await shelf.signUp()).api, "month", id)).plan).toBe("pro");
});

test("different checkouts at the same moment all add their time", async () => {
  const { api } = await collectorOn("2031-03-10");
  await Promise.all(Array.from({ length: 6 }, () => buy(api, "month")));
  expect(endDay(await ok(api.GET("/me")))).toBe("2031-09-10");
});

test("a checkout never puts an end on Pro that has none", async () => {
  const { api, id } = await shelf.signUp();
  await grantPro(shelf.deps, id);
  expect(await buy(api, "month")).toEqual({ plan: "pro", proUntil: null });
});

test("no other route changes the plan, and billing needs an account and a known period", async () => {
  const claim = { plan: "pro", proUntil: "2099-01-01T00:00:00Z", pro_until: "2099-01-01" };
  const { api } = await shelf.signUp(claim);
  await api.PATCH("/me", { body: { ...claim, isPublic: true } });
  await api.POST("/items", { body: variedSample(0, claim) });
  const checkout = (client, period) => client.POST("/billing/checkout", { body: { period } });
  expect(await status(checkout(api, "decade"))).toBe(400);
  expect(await status(checkout(shelf.visitor(), "month"))).toBe(401);
  expect(await ok(api.GET("/me"))).toMatchObject({ plan: "free", proUntil: null });
});

test("with BILLING=off checkout is refused, and the operator grants and ends Pro while it runs", async () => {
  await using cleanUp = new AsyncDisposableStack();
  const settings = { DATA_PATH: scratchFolder(), BILLING: "off" };
  cleanUp.defer(() => rmSync(settings.DATA_PATH, { recursive: true }));
  const server = await spawnShelf(settings);
  cleanUp.defer(() => server.stop());
  const { api, email } = await signUpAt(server.url);
  const pro = (...words) => runShelf(["pro", ...words], settings);

  const { error } = await api.POST("/billing/checkout", { body: { period: "month" } });
  expect(error).toMatchObject({ code: "BILLING_OFF", status: 403 });
  expect(await ok(api.GET("/billing"))).toMatchObject({ plan: "free", canCheckOut: false });

  expect((await pro("grant", email.toUpperCase(), "--period", "year")).output).toContain("until");
  expect((await pro("grant", email)).output).toContain("no end");
  expect(await ok(api.GET("/me"))).toMatchObject({ plan: "pro", proUntil: null });
  expect((await pro("end", email)).code).toBe(0);
  expect((await ok(api.GET("/me"))).plan).toBe("free");
  expect(await kinds(api)).toEqual(["revoked", "granted", "granted"]);

  const unknown = await pro("grant", "nobody@example.org");
  expect(unknown).toMatchObject({ code: 1, output: expect.stringContaining("No account has") });
}, 120_000);
