import { afterAll, beforeAll, expect, test } from "vitest";

import { TestDevice } from "@shelf/test/device";
import { sampleItem } from "@shelf/test/samples";
import { setPro } from "@shelf/test/seed";
import { startShelf, type TestShelf } from "@shelf/test/shelf";

import {
  addItem,
  addWish,
  collectorWith,
  goOffline,
  reconnect,
  remove,
  retryAll,
  stateOf,
  sync,
  unsaved,
} from "./support/devices";

let shelf: TestShelf;
beforeAll(async () => void (shelf = await startShelf()));
afterAll(() => shelf.stop());

const waiting = (...titles) => titles.map((title) => [title, "FREE_LIMIT_REACHED"]);

test("of two quick saves one takes the last slot, and a delete frees one for the other", async () => {
  const { ids, phone } = await collectorWith(shelf, 149);
  goOffline(phone);
  const saves = await Promise.all(
    [1, 2].map((n) => phone.collection.add("items", [sampleItem(n)])),
  );
  expect(saves.map(({ outcome }) => outcome)).toEqual(["saved", "at-limit"]);
  expect(await retryAll(phone)).toEqual({ outcome: "at-limit" });
  expect(stateOf(phone).itemCount).toBe(150);

  await remove(phone, ids[0]);
  expect(await retryAll(phone)).toEqual({ outcome: "saved" });
  expect(stateOf(phone)).toMatchObject({ itemCount: 150, unsaved: [] });
});

test("a new device obeys the server's count before its first pull", async () => {
  const device = new TestDevice(shelf.url, "unused");
  goOffline(device);
  device.planUsage = { plan: "free", itemCount: 150 };
  await addItem(device, { title: "One too many" });
  expect(unsaved(device)).toEqual(waiting("One too many"));
});

test("an unlock saves once what was last typed and not discarded", async () => {
  const { owner, ids, phone, onServer } = await collectorWith(shelf, 150);
  const wish = await addWish(phone);
  const { id } = await addItem(phone, { title: "First try" });
  await addItem(phone, { id, title: "Second try" });
  await addItem(phone, { wishId: wish.id, title: "Got it" });
  await addItem(phone, { wishId: wish.id, title: "Got it again" });
  await phone.collection.discard([(await addItem(phone, { title: "Discarded" })).id]);
  await phone.relaunch();
  await sync(phone);
  expect(unsaved(phone)).toEqual(waiting("Second try", "Got it again"));
  expect(Object.keys(await onServer())).toHaveLength(150);

  await setPro(shelf, owner.id, null);
  await sync(phone);
  await addItem(phone, { id, title: "Third try" });
  await sync(phone);
  const added = Object.values(await onServer()).filter((item) => !ids.includes(item.id));
  expect(added.map(({ title }) => title).sort()).toEqual(["Got it again", "Third try"]);
  expect(stateOf(phone)).toMatchObject({ unsaved: [], wishes: [] });
});

test("adds that lose the last slots are parked, open the Paywall once, and sync after the unlock", async () => {
  const { owner, phone, tablet, onServer } = await collectorWith(shelf, 148);
  goOffline(phone);
  const wish = await addWish(phone);
  await addItem(phone, { title: "One", wishId: wish.id });
  await addItem(phone, { title: "Two" });
  expect(stateOf(phone).wishes).toEqual([]);
  await tablet.collection.add("items", [sampleItem(201), sampleItem(202)]);

  await reconnect(tablet, phone);
  await phone.relaunch();
  await sync(phone);
  expect(unsaved(phone)).toEqual(waiting("One", "Two"));
  expect(stateOf(phone)).toMatchObject({ itemCount: 150, wishes: [{ id: wish.id }] });
  expect(phone.paywallsOpened).toBe(1);

  await setPro(shelf, owner.id, null);
  await sync(phone);
  expect(Object.keys(await onServer())).toHaveLength(152);
  expect(stateOf(phone)).toMatchObject({ unsaved: [], wishes: [] });
});
