import { afterAll, beforeAll, expect, test } from "vitest";

import { TestDevice } from "@shelf/test/device";
import { sampleItem } from "@shelf/test/samples";
import { startShelf, type TestShelf } from "@shelf/test/shelf";

import { byId, collectorWith, edit, held, settle, addItems } from "./support/devices";

let shelf: TestShelf;
beforeAll(async () => void (shelf = await startShelf()));
afterAll(() => shelf.stop());

test("a pull cut short is not ready, and resumes where it stopped", async () => {
  const { owner } = await collectorWith(shelf, 2600);
  const device = new TestDevice(shelf.url, owner.token);
  const asked = [];
  device.carry = (request) =>
    asked.push(request.url) === 2 ? Promise.reject(new Error("Cut")) : fetch(request);
  await settle(device);
  device.relaunch();
  expect([held(device).ready, held(device).items.length]).toEqual([false, 2500]);
  await settle(device);
  expect([held(device).ready, held(device).items.length]).toEqual([true, 2600]);
  expect(asked[2]).toBe(asked[1]);
});

test("saves write little and leave few keys, however large the shelf", async () => {
  const { ids, phone, onServer } = await collectorWith(shelf, 1200);
  const wholeShelf = phone.storage.charactersWritten;
  for (const id of ids.slice(0, 70)) {
    edit(phone, id, { notes: "Edited" });
    await settle(phone);
  }
  expect(phone.storage.charactersWritten - wholeShelf).toBeLessThan(wholeShelf / 3);
  expect(phone.storage.entries.size).toBeLessThan(35);
  phone.relaunch();
  expect(held(phone).items.filter(({ notes }) => notes === "Edited")).toHaveLength(70);
  expect(byId(held(phone).items)).toMatchObject(await onServer());
});

test("when it is full the stored copy gives way to a save, and never passes for whole", async () => {
  const { phone, onServer } = await collectorWith(shelf, 40);
  phone.storage.quota = phone.storage.used();
  phone.online = false;
  const { id } = addItems(phone);
  expect(held(phone).items).toHaveLength(41);

  phone.relaunch();
  expect(held(phone)).toMatchObject({ ready: false, items: [{ id }] });
  phone.online = true;
  await settle(phone);
  expect(held(phone).ready).toBe(true);
  expect(byId(held(phone).items)).toEqual(await onServer());
});

test("a save that cannot be stored says so, and leaves no part of itself", async () => {
  const { phone } = await collectorWith(shelf, 0);
  phone.storage.quota = 1000;
  const drafts = [1, 2, 3].map((n) => sampleItem(n));
  expect(phone.collection.addItems(drafts)).toEqual({ outcome: "storage-full" });
  phone.relaunch();
  expect(held(phone).items).toEqual([]);
});

test("two tabs that save and send at once lose and double nothing", async () => {
  const { owner, ids, phone: first, onServer } = await collectorWith(shelf, 1);
  const second = new TestDevice(shelf.url, owner.token, first.storage);
  for (let n = 0; n < 40; n += 1) {
    const tab = n % 2 ? first : second;
    addItems(tab);
    edit(tab, ids[0], { notes: `Edit ${n}` });
    if (n % 3 === 0) await settle(tab);
  }
  await Promise.all([settle(first), settle(second)]);
  const rows = await onServer();
  expect([Object.keys(rows).length, rows[ids[0]].notes]).toEqual([41, "Edit 39"]);
  first.relaunch();
  expect([byId(held(first).items), byId(held(second).items)]).toEqual([rows, rows]);
});
