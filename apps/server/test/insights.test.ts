import { afterAll, beforeAll, describe, expect, onTestFinished, test } from "vitest";

import { deleteStaleInsights } from "@shelf/core/insights/insights";
import { findInsights } from "@shelf/db/queries/insights";
import { findingsFor } from "@shelf/rules/insights/choose";
import { ok } from "@shelf/test/client";
import { DAY, MINUTE } from "@shelf/test/clock";
import { type FakeModel, startFakeModel } from "@shelf/test/fake-model";
import { startFakeTmdb } from "@shelf/test/fake-tmdb/server";
import { sampleItem } from "@shelf/test/samples";
import { setPro, seedShelf } from "@shelf/test/seed";
import { startShelf, type TestShelf } from "@shelf/test/shelf";

async function proWith(shelf, count, vary?) {
  const collector = await shelf.signUp();
  await setPro(shelf, collector.id, null);
  return { ...collector, ids: await seedShelf(shelf, collector.id, count, vary) };
}

const read = (api, currency?) => ok(api.GET("/insights", { params: { query: { currency } } }));
const insightOf = async (kind, ...asked) =>
  (await read(...asked)).insights.find((each) => each.kind === kind);
const add = (api, body) =>
  ok(api.POST("/items", { body: { format: "DVD", purchasePrice: "5.00", ...body } }));
const at = (id) => ({ params: { path: { id } } });

describe("the built-in generator", () => {
  let shelf: TestShelf;
  beforeAll(async () => {
    shelf = await startShelf();
    shelf.clock.set("2027-03-10T12:00:00Z");
  });
  afterAll(() => shelf.stop());

  test("refuses a free account", async () => {
    const { api } = await shelf.signUp();
    expect((await api.GET("/insights")).error).toMatchObject({ code: "PRO_REQUIRED", status: 402 });
    expect((await api.POST("/insights/refresh")).error.code).toBe("PRO_REQUIRED");
  });

  test("says nothing of an empty shelf, and something from the first item on", async () => {
    const { api } = await proWith(shelf, 0);
    expect((await read(api)).insights).toEqual([]);
    const item = await ok(api.POST("/items", { body: { title: "$& [TITLE]", format: "VHS" } }));
    const { insights, writer } = await read(api);
    expect(writer).toBe("built-in");
    expect(insights).toContainEqual(
      expect.objectContaining({
        text: "Your shelf begins with $& [TITLE] on VHS.",
        itemIds: [item.id],
      }),
    );
  });

  test("keeps its rows until an add, an edit, a delete or a new day", async () => {
    const { api, ids } = await proWith(shelf, 40);
    let last = await read(api);
    await ok(api.POST("/wishes", { body: sampleItem(0) }));
    expect(await read(api)).toEqual(last);
    for (const change of [
      () => ok(api.POST("/items", { body: sampleItem(41) })),
      () => ok(api.DELETE("/items/{id}", at(ids[1]))),
      () => shelf.clock.advance(DAY),
      () => ok(api.PATCH("/items/{id}", { ...at(ids[0]), body: { purchasePrice: "1299.00" } })),
    ]) {
      await change();
      const next = await read(api);
      expect(next.insights[0].id).not.toBe(last.insights[0].id);
      last = next;
    }
    expect(last.insights[0]).toMatchObject({ kind: "typo", itemIds: [ids[0]] });
  });

  test("has its rows deleted once they are a day old", async () => {
    const [old, recent] = [await proWith(shelf, 5), await proWith(shelf, 5)];
    await read(old.api);
    shelf.clock.advance(DAY);
    const { insights } = await read(recent.api);
    await deleteStaleInsights(shelf.deps);
    expect(await findInsights(shelf.deps.db, old.id)).toEqual([]);
    expect(await findInsights(shelf.deps.db, recent.id)).toMatchObject(insights);
  });

  test("reads all of a shelf that takes several pages", async () => {
    const bare = () => ({ purchasePrice: null, estimatedValue: null });
    const gaps = await insightOf("unvalued", (await proWith(shelf, 2100, bare)).api);
    expect(gaps.text).toContain("2,100 items with no price or value");
    expect([gaps.itemCount, gaps.itemIds.length]).toEqual([2100, 1000]);
  });

  test("finds from the fields that it reads what the rules find from whole items", async () => {
    const { api } = await proWith(shelf, 90, (n) => ({
      ...sampleItem(n % 80),
      ...(n % 2 ? { store: "HMV" } : { store: "CeX", purchasePrice: "2.00" }),
      watched: n % 3 === 0,
      lentTo: n % 11 === 0 ? "Sam" : null,
    }));
    const { items } = await ok(api.GET("/items"));
    const expected = findingsFor({
      shelf: { items },
      offers: [],
      today: shelf.clock.now().toISOString().slice(0, 10),
    });
    expect(expected.length).toBeGreaterThan(6);
    expect((await read(api)).insights.map(({ kind, itemIds }) => [kind, new Set(itemIds)])).toEqual(
      expected.map((found) => [found.kind, new Set(found.items.map(({ id }) => id))]),
    );
  });

  test("follows the listings that would complete a franchise, in the currency asked for", async () => {
    const [{ api }, seller] = [await proWith(shelf, 0), await shelf.signUp()];
    await add(api, { tmdbId: 105, currency: "GBP" });
    for (const title of ["One", "Two"]) await add(api, { title });
    const forSale = () => insightOf("for-sale", api, "GBP");
    async function offer(tmdbId, price) {
      const { id: itemId } = await add(seller.api, { tmdbId, currency: "GBP" });
      return (await ok(seller.api.POST("/listings", { body: { itemId, type: "sale", price } }))).id;
    }
    expect(await forSale()).toBeUndefined();

    const second = await offer(165, "12.50");
    expect((await forSale()).text).toBe(
      "1 film missing from your Back to the Future franchise is for sale now, at £12.50.",
    );
    await offer(196, "10.00");
    const third = await offer(196, "4.00");
    expect(await insightOf("for-sale", api)).toBeUndefined();
    expect(await forSale()).toMatchObject({
      text: "2 films that would complete your Back to the Future franchise are for sale now, from £4.",
      listingIds: [third, second],
    });

    await ok(seller.api.PATCH("/listings/{id}", { ...at(third), body: { status: "reserved" } }));
    expect((await forSale()).text).toMatch(/from £10.$/);
    await ok(api.PUT("/blocks/{userId}", { params: { path: { userId: seller.id } } }));
    expect(await forSale()).toBeUndefined();
  });

  test("hides a dismissed kind from its owner alone, for 30 days or until it is restored", async () => {
    const [{ api }, other] = [await proWith(shelf, 40), await proWith(shelf, 40)];
    const dismiss = () =>
      ok(api.PUT("/insights/dismissed/{kind}", { params: { path: { kind: "insurance" } } }));
    for (const bringBack of [
      () => ok(api.DELETE("/insights/dismissed")),
      () => shelf.clock.advance(DAY),
    ]) {
      await dismiss();
      shelf.clock.advance(29 * DAY + MINUTE);
      expect(await insightOf("insurance", api)).toBeUndefined();
      expect([(await read(api)).dismissedCount, (await read(other.api)).dismissedCount]).toEqual([
        1, 0,
      ]);
      await bringBack();
      expect(await insightOf("insurance", api)).toBeDefined();
    }
  });

  test("refreshes at most once in ten minutes", async () => {
    const { api } = await proWith(shelf, 5);
    const before = await read(api);
    const refreshed = await ok(api.POST("/insights/refresh"));
    expect(refreshed.insights[0].id).not.toBe(before.insights[0].id);
    shelf.clock.advance(9 * MINUTE);
    const { error } = await api.POST("/insights/refresh");
    expect(error).toMatchObject({ code: "RATE_LIMITED", data: { retryAt: expect.any(String) } });
    shelf.clock.set(error.data.retryAt);
    await ok(api.POST("/insights/refresh"));
  });
});

test("with a TMDB token, the unwatched hours are told once the facts have arrived", async () => {
  const tmdb = await startFakeTmdb();
  onTestFinished(() => tmdb.close());
  await using shelf = await startShelf({ settings: tmdb.env });
  const { api } = await proWith(shelf, 0);
  await add(api, { title: "Seen", watched: true });
  await add(api, { tmdbId: 348, purchaseDate: "2020-01-01" });
  await expect
    .poll(async () => (await insightOf("unwatched", api)).text, { timeout: 30_000 })
    .toBe(
      "$5 of what you bought over a year ago is unwatched: 1 item, 2 hours. Watch Alien tonight.",
    );
}, 60_000);

describe("a language model", () => {
  let model: FakeModel;
  let shelf: TestShelf;
  beforeAll(async () => {
    model = await startFakeModel();
    shelf = await startShelf({ settings: { INSIGHTS_MODEL_URL: `${model.url}?model=tiny` } });
  });
  afterAll(async () => {
    await model[Symbol.asyncDispose]();
    await shelf.stop();
  });

  test("words the findings once, and sees no name or figure", async () => {
    const { api } = await proWith(shelf, 40, (n) => ({
      title: `Secret film ${n}`,
      year: 1931,
      notes: "Secret note",
      lentTo: "Secret friend",
    }));
    const [{ insights, writer }] = await Promise.all([read(api), read(api), read(api)]);
    expect(writer).toBe("model");
    for (const { text } of insights) expect(text).toMatch(/^Notably: [^[]+$/);
    expect(insights.some(({ text }) => text.includes("Secret film"))).toBe(true);
    expect(model.heard).toMatchObject([
      {
        path: "/v1/chat/completions",
        prompt: {
          model: "tiny",
          reasoning_effort: "none",
          chat_template_kwargs: { enable_thinking: false },
        },
      },
    ]);
    expect(JSON.stringify(model.heard[0].prompt.messages)).not.toMatch(/Secret|\d(?!K)/);
  });

  test.each([
    "thinking as Ollama does",
    "thinking as llama.cpp does",
    "thinking in tags",
    "thinking up to a closing tag",
  ])("that is %s has only its answer shown", async (manner) => {
    model.manner = manner;
    const { insights } = await read((await proWith(shelf, 12)).api);
    expect(new Set(insights.map(({ text }) => text.slice(0, 8)))).toEqual(new Set(["Notably:"]));
  });

  test.each([
    "slow",
    "down",
    "lying",
    "nonsense",
    "swapping figures",
    "only thinking",
    "cut short",
  ])(
    "that is %s gives no insights, and they come once it is well",
    async (manner) => {
      const { api } = await proWith(shelf, 12);
      model.manner = manner;
      const { error } = await api.GET("/insights");
      expect(error).toMatchObject({ code: "INSIGHTS_UNAVAILABLE", status: 503 });
      model.manner = "good";
      expect((await read(api)).insights.length).toBeGreaterThanOrEqual(3);
    },
    40_000,
  );
});
