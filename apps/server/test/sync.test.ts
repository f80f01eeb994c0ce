import { eq } from "drizzle-orm";
import { afterAll, beforeAll, expect, test } from "vitest";

import { CHANGES_PER_PAGE } from "@shelf/core/collection/read";
import { items } from "@shelf/db/schema/items";
import { ok } from "@shelf/test/client";
import { sampleItem } from "@shelf/test/samples";
import { seedShelf } from "@shelf/test/seed";
import { startShelf, type TestShelf } from "@shelf/test/shelf";

import { addItem, pull, remove, send } from "./support/batches";

let shelf: TestShelf;
beforeAll(async () => void (shelf = await startShelf()));
afterAll(() => shelf.stop());

const at = (id) => ({ params: { path: { id } } });
const pullNext = (owner, { epoch, upTo }) => pull(owner, { epoch, after: upTo });

test("a pull brings only what changed, whoever changed it, deletions included", async () => {
  const owner = await shelf.signUp();
  const [deleted, givenPoster] = await seedShelf(shelf, owner.id, 3);
  const first = await pull(owner);
  expect(first).toMatchObject({ after: 0, more: false, plan: "free", items: { length: 3 } });

  await ok(owner.api.DELETE("/items/{id}", at(deleted)));
  await shelf.deps.db.update(items).set({ posterPath: "/a.jpg" }).where(eq(items.id, givenPoster));
  const wish = await ok(owner.api.POST("/wishes", { body: sampleItem(9) }));
  const second = await pullNext(owner, first);
  expect(second).toMatchObject({
    items: [{ id: givenPoster, posterPath: "/a.jpg" }],
    wishes: [wish],
    removed: [deleted],
  });
  expect(await pullNext(owner, second)).toMatchObject({
    upTo: second.upTo,
    items: [],
    removed: [],
  });
});

test("a cursor that this database never gave starts again, deletions included", async () => {
  const owner = await shelf.signUp();
  const deleted = addItem();
  await send(owner, deleted, addItem());
  const { upTo } = await pull(owner);
  await send(owner, remove(deleted));
  const { now: _now, ...everything } = await pull(owner);
  const { newest } = everything;
  for (const cursor of [
    { after: 7 },
    { after: upTo + 1 },
    { after: newest + 1 },
    { after: upTo, epoch: "other" },
  ])
    expect(await pull(owner, { ...cursor, removedAfter: newest })).toMatchObject(everything);
});

test("a new device gets no old deletion, and every one made during its first pull", async () => {
  const owner = await shelf.signUp();
  const ids = await seedShelf(shelf, owner.id, CHANGES_PER_PAGE + 2);
  const [old, during] = ids.map((rowId) => remove({ list: "items", rowId }));
  await send(owner, old);
  const first = await pull(owner, { removedAfter: Number.MAX_SAFE_INTEGER });
  expect([first.more, first.removed]).toEqual([true, []]);

  const next = { after: first.upTo, removedAfter: first.newest };
  expect(await pull(owner, next)).toMatchObject({ upTo: first.newest, more: false, removed: [] });
  await send(owner, during);
  expect(await pull(owner, next)).toMatchObject({
    items: [{ id: ids.at(-1) }],
    removed: [during.rowId],
  });
});

test("a page says there is more only when there is", async () => {
  const owner = await shelf.signUp();
  await seedShelf(shelf, owner.id, CHANGES_PER_PAGE);
  expect((await pull(owner)).more).toBe(false);
  const [id] = await seedShelf(shelf, owner.id, 1);
  const first = await pull(owner);
  expect([first.more, first.items.length]).toEqual([true, CHANGES_PER_PAGE]);
  expect(await pullNext(owner, first)).toMatchObject({ more: false, items: [{ id }] });
});

test("pulling during simultaneous writes misses none of them", async () => {
  const owner = await shelf.signUp();
  const ids = await seedShelf(shelf, owner.id, 40);
  let page = await pull(owner);
  const writes = ids.map((id) =>
    shelf.deps.db.update(items).set({ notes: "Changed" }).where(eq(items.id, id)),
  );
  const writing = Promise.all(writes);
  const seen = new Set();
  for (let pulls = 0; pulls < 10; pulls += 1) {
    if (pulls === 9) await writing;
    page = await pullNext(owner, page);
    for (const { id } of page.items) seen.add(id);
  }
  expect(seen).toEqual(new Set(ids));
});
