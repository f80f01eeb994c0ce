import { afterAll, beforeAll, expect, test } from "vitest";

import { CHANGES_PER_PAGE } from "@shelf/core/collection/read";
import { TestDevice } from "@shelf/test/device";
import { sampleItem } from "@shelf/test/samples";
import { seedShelf } from "@shelf/test/seed";
import { startShelf, type TestShelf } from "@shelf/test/shelf";

import {
  addItem,
  byId,
  collectorWith,
  edit,
  goOffline,
  reconnect,
  stateOf,
  sync,
} from "./support/devices";

let shelf: TestShelf;
beforeAll(async () => void (shelf = await startShelf()));
afterAll(() => shelf.stop());

test("a first pull that is cut short resumes, and gets only the deletions made since it began", async () => {
  const owner = await shelf.signUp();
  const ids = await seedShelf(shelf, owner.id, CHANGES_PER_PAGE + 100);
  const deleteItem = (id) => owner.api.DELETE("/items/{id}", { params: { path: { id } } });
  await deleteItem(ids[0]);
  const device = new TestDevice(shelf.url, owner.token);
  const removed = [];
  device.fetch = async (request) => {
    if (device.requests === 2) throw new Error("Cut");
    const page = await (await fetch(request)).json();
    removed.push(...page.removed);
    return Response.json(page);
  };
  await sync(device);
  await device.relaunch();
  expect(stateOf(device)).toMatchObject({ ready: false, itemCount: CHANGES_PER_PAGE });

  const [{ id }] = stateOf(device).items;
  await deleteItem(id);
  await sync(device);
  expect(stateOf(device)).toMatchObject({ ready: true, itemCount: ids.length - 2 });
  expect([removed, device.requests]).toEqual([[id], 3]);
});

test("saves write little and leave few records, however large the shelf", async () => {
  const { ids, phone, onServer } = await collectorWith(shelf, 400);
  const { storage } = phone;
  const wholeShelf = storage.charactersWritten;
  for (const id of ids.slice(0, 80)) {
    await edit(phone, id, { notes: "Edited" });
    await sync(phone);
  }
  expect((storage.charactersWritten - wholeShelf) / 80).toBeLessThan(wholeShelf / 40);
  expect(storage.rows.size).toBeLessThan(20);
  await phone.relaunch();
  expect(byId(stateOf(phone).items)).toEqual(await onServer());
});

test("a save of many rows takes few records, and dropping some keeps the others", async () => {
  const { phone } = await collectorWith(shelf, 0);
  goOffline(phone);
  const drafts = Array.from({ length: 250 }, (_, n) => sampleItem(n));
  const { rows } = await phone.collection.add("items", drafts);
  expect(phone.storage.outbox.size).toBeLessThan(5);

  await phone.collection.discard([rows[150].id, rows[249].id]);
  await edit(phone, rows[151].id, { notes: "Still waiting" });
  await phone.relaunch();
  const { items, unsaved } = stateOf(phone);
  expect([items.length, unsaved.length]).toEqual([150, 98]);
  expect(unsaved.find(({ row }) => row.id === rows[151].id).row.notes).toBe("Still waiting");
});

test("a tab that rewrites a record loses nothing that another has saved since", async () => {
  const { owner, phone: first } = await collectorWith(shelf, 0);
  goOffline(first);
  const { rows } = await first.collection.add("items", [sampleItem(1), sampleItem(2)], 0);
  const second = new TestDevice(shelf.url, owner.token, first.storage);
  await second.collection.loading;

  await edit(first, rows[0].id, { notes: "Typed in the first tab" });
  await second.collection.discard([rows[1].id]);
  await first.relaunch();
  expect(stateOf(first)).toMatchObject({
    items: [{ notes: "Typed in the first tab" }],
    unsaved: [],
  });
  await reconnect(first);
  expect([...first.storage.outbox.keys()]).toEqual(["v2:clock"]);
});

test("full storage keeps the offline copy, and catches up when there is room", async () => {
  const { phone, tablet, onServer } = await collectorWith(shelf, 40);
  async function countOffline() {
    const reopened = new TestDevice(shelf.url, "unused", phone.storage);
    await reopened.collection.loading;
    return stateOf(reopened).itemCount;
  }
  goOffline(phone);
  await addItem(phone);
  phone.storage.quota = phone.storage.used;
  await addItem(tablet);
  await reconnect(tablet, phone);
  expect(stateOf(phone)).toMatchObject({ itemCount: 42, problem: "storage-full" });
  expect([Object.keys(await onServer()).length, await countOffline()]).toEqual([42, 41]);

  phone.storage.quota = Infinity;
  await sync(phone);
  expect([stateOf(phone).problem, await countOffline()]).toEqual([null, 42]);
});

test("a save that cannot be stored says so, and leaves no part of itself", async () => {
  const { phone } = await collectorWith(shelf, 0);
  phone.storage.quota = 1500;
  const drafts = [1, 2, 3].map((n) => sampleItem(n));
  expect((await phone.collection.add("items", drafts)).outcome).toBe("storage-full");
  await sync(phone);
  expect(stateOf(phone).items).toEqual([]);
});

test("a damaged page is pulled again, and an unreadable operation is left alone", async () => {
  const { phone } = await collectorWith(shelf, 3);
  const { rows, outbox } = phone.storage;
  for (const [key, text] of rows) rows.set(key, text.replace('"contents"', '"damaged"'));
  outbox.set("v2:damaged", '{"id":"damaged"}').set("v3:later", "{}");
  await phone.relaunch();
  expect(stateOf(phone)).toMatchObject({ ready: false, items: [] });
  await sync(phone);
  expect(stateOf(phone)).toMatchObject({ ready: true, itemCount: 3 });
  expect([...outbox.keys()]).toEqual(["v2:clock", "v2:damaged", "v3:later"]);
});

test("two tabs that save and send at once lose and double nothing", async () => {
  const { owner, ids, phone: first, onServer } = await collectorWith(shelf, 1);
  const second = new TestDevice(shelf.url, owner.token, first.storage);
  for (let n = 0; n < 40; n += 1) {
    const [tab, other] = n % 2 ? [first, second] : [second, first];
    await addItem(tab);
    await edit(tab, ids[0], { notes: `Edit ${n}` });
    void other.collection.followOtherTab();
    if (n % 3 === 0) await sync(tab);
  }
  await sync(first, second, first);
  const rows = await onServer();
  expect([Object.keys(rows).length, rows[ids[0]].notes]).toEqual([41, "Edit 39"]);
  await first.relaunch();
  expect([byId(stateOf(first).items), byId(stateOf(second).items)]).toEqual([rows, rows]);
});
