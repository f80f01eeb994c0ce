import { afterAll, beforeAll, describe, expect, test } from "vitest";

import { ok } from "@shelf/test/client";
import { DAY, MINUTE } from "@shelf/test/clock";
import { type FakeModel, startFakeModel } from "@shelf/test/fake-model";
import { sampleItem } from "@shelf/test/samples";
import { setPro, seedShelf } from "@shelf/test/seed";
import { startShelf, type TestShelf } from "@shelf/test/shelf";

async function proWith(shelf, count, vary?) {
  const collector = await shelf.signUp();
  await setPro(shelf, collector.id, null);
  return { ...collector, ids: await seedShelf(shelf, collector.id, count, vary) };
}

const read = (api) => ok(api.GET("/insights"));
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

  test("reads all of a shelf that takes several pages", async () => {
    const bare = () => ({ purchasePrice: null, estimatedValue: null });
    const { insights } = await read((await proWith(shelf, 2100, bare)).api);
    const gaps = insights.find(({ kind }) => kind === "insurance");
    expect(gaps.text).toContain("2,100 items with no price or value");
    expect([gaps.itemCount, gaps.itemIds.length]).toEqual([2100, 1000]);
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

  test("words the findings once, and sees no title, year, note or edition", async () => {
    const { api } = await proWith(shelf, 40, (n) => ({
      title: `Secret film ${n}`,
      year: 1931,
      notes: "Secret note",
      edition: "Secret edition",
    }));
    const [{ insights, writer }] = await Promise.all([read(api), read(api), read(api)]);
    expect(writer).toBe("model");
    for (const { text } of insights) expect(text).toMatch(/^Notably: [^[]+$/);
    expect(insights.some(({ text }) => text.includes("Secret film"))).toBe(true);
    expect(model.heard).toMatchObject([
      { path: "/v1/chat/completions", prompt: { model: "tiny" } },
    ]);
    expect(JSON.stringify(model.heard)).not.toMatch(/Secret|1931/);
  });

  test.each(["slow", "down", "lying", "nonsense"])(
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
