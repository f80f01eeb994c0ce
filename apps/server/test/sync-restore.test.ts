import { afterAll, beforeAll, expect, test } from "vitest";

import { ok } from "@shelf/test/client";
import { seedShelf } from "@shelf/test/seed";
import { startShelf, type TestShelf } from "@shelf/test/shelf";

import {
  addItem,
  backUp,
  byId,
  collectorWith,
  edit,
  remove,
  retryAll,
  stateOf,
  sync,
  unsaved,
} from "./support/devices";

let shelf: TestShelf;
beforeAll(async () => void (shelf = await startShelf()));
afterAll(() => shelf.stop());

test("devices match the restored server, and offer back what it forgot", async () => {
  const { ids, phone, tablet, onServer } = await collectorWith(shelf, 3);
  const backedUp = await onServer();
  const restore = await backUp(shelf);
  const added = await addItem(phone, { title: "Added since" });
  await edit(phone, ids[0], { notes: "Edited since" });
  await remove(phone, ids[1]);
  await sync(phone, tablet);

  await restore();
  await sync(phone, tablet);
  await tablet.relaunch();
  for (const device of [phone, tablet]) {
    expect(byId(stateOf(device).items)).toEqual(backedUp);
    expect(byId(stateOf(device).unsaved.map(({ row }) => row))).toMatchObject({
      [added.id]: { title: "Added since" },
      [ids[0]]: { notes: "Edited since" },
    });
  }

  await retryAll(phone);
  await sync(phone, tablet);
  expect(byId(stateOf(tablet).items)).toEqual(await onServer());
  expect(await onServer()).toMatchObject({ [added.id]: {}, [ids[0]]: { notes: "Edited since" } });
  expect([unsaved(phone), unsaved(tablet)]).toEqual([[], []]);
});

test("a device that was behind the backup has nothing to offer", async () => {
  const { ids, phone, tablet, onServer } = await collectorWith(shelf, 2);
  await edit(phone, ids[0], { notes: "Before the backup" });
  await remove(phone, ids[1]);
  await sync(phone);
  const restore = await backUp(shelf);
  await restore();
  await sync(tablet);
  expect([byId(stateOf(tablet).items), unsaved(tablet)]).toEqual([await onServer(), []]);
});

test("work that was on its way during the restore is kept", async () => {
  const { phone, onServer } = await collectorWith(shelf, 0);
  const restore = await backUp(shelf);
  const forgotten = await addItem(phone, { title: "Forgotten" });
  await sync(phone);
  phone.fetch = (request) => {
    phone.online = request.method !== "POST";
    return fetch(request);
  };
  const deliveredButNotPulled = await addItem(phone);
  await sync(phone);

  await restore();
  await edit(phone, forgotten.id, { notes: "Typed after the restore" });
  await sync(Object.assign(phone, { online: true, fetch: (request) => fetch(request) }));
  expect(Object.keys(await onServer())).toEqual([deliveredButNotPulled.id]);
  expect(unsaved(phone)).toEqual([["Forgotten", "LOST_IN_RESTORE"]]);
  await retryAll(phone);
  await sync(phone);
  expect((await onServer())[forgotten.id].notes).toBe("Typed after the restore");
});

test("a device too full to store its offers keeps its old copy until it can", async () => {
  const { phone } = await collectorWith(shelf, 0);
  const restore = await backUp(shelf);
  await addItem(phone, { title: "Forgotten" });
  await sync(phone);
  await restore();
  phone.storage.quota = phone.storage.used;
  await sync(phone);
  await phone.relaunch();
  expect(stateOf(phone).items).toMatchObject([{ title: "Forgotten" }]);

  phone.storage.quota = Infinity;
  await sync(phone);
  expect(unsaved(phone)).toEqual([["Forgotten", "LOST_IN_RESTORE"]]);
});

test("9,000 adds that a 12,000-item shelf loses in a restore come back with one retry", async () => {
  const { owner, phone, goPro } = await collectorWith(shelf, 3000);
  await goPro();
  const restore = await backUp(shelf);
  await seedShelf(shelf, owner.id, 9000);
  await sync(phone);
  await restore();
  await sync(phone);
  await phone.relaunch();
  expect([stateOf(phone).itemCount, unsaved(phone).length]).toEqual([3000, 9000]);

  await retryAll(phone);
  await sync(phone);
  expect([stateOf(phone).itemCount, unsaved(phone).length]).toEqual([12_000, 0]);
  expect((await ok(owner.api.GET("/me"))).itemCount).toBe(12_000);
}, 120_000);
