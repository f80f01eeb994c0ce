import { afterAll, beforeAll, expect, test } from "vitest";

import { restoreFrom } from "@shelf/core/backups/restore";
import { backupNamed, takeBackup } from "@shelf/core/backups/take";
import { readInstallation } from "@shelf/db/queries/installation";
import { installation } from "@shelf/db/schema/installation";
import { startShelf, type TestShelf } from "@shelf/test/shelf";

import { byId, collectorWith, edit, held, settle, addItems, unsaved } from "./support/devices";

let shelf: TestShelf;
beforeAll(async () => void (shelf = await startShelf()));
afterAll(() => shelf.stop());

async function backUp() {
  const backup = backupNamed(shelf.deps, "manual");
  await takeBackup(shelf.deps, backup);
  return () => restoreFrom(shelf.deps, backup);
}

test("devices match the restored server, and offer back what it forgot", async () => {
  const { ids, phone, tablet, onServer } = await collectorWith(shelf, 3);
  const backedUp = await onServer();
  const restore = await backUp();
  const added = addItems(phone, { title: "Added since" });
  edit(phone, ids[0], { notes: "Edited since" });
  phone.collection.remove("items", ids[1]);
  await settle(phone, tablet);

  await restore();
  await settle(phone, tablet);
  tablet.relaunch();
  for (const device of [phone, tablet]) {
    expect(byId(held(device).items)).toEqual(backedUp);
    expect(byId(held(device).unsaved.map(({ row }) => row))).toMatchObject({
      [added.id]: { title: "Added since" },
      [ids[0]]: { notes: "Edited since" },
    });
  }

  phone.collection.retry([added.id, ids[0]]);
  await settle(phone, tablet);
  expect(byId(held(tablet).items)).toEqual(await onServer());
  expect(await onServer()).toMatchObject({ [added.id]: {}, [ids[0]]: { notes: "Edited since" } });
  expect([unsaved(phone), unsaved(tablet)]).toEqual([[], []]);
});

test("a device that was behind the backup has nothing to offer", async () => {
  const { ids, phone, tablet, onServer } = await collectorWith(shelf, 2);
  edit(phone, ids[0], { notes: "Before the backup" });
  phone.collection.remove("items", ids[1]);
  await settle(phone);
  await (
    await backUp()
  )();
  await settle(tablet);
  expect([byId(held(tablet).items), unsaved(tablet)]).toEqual([await onServer(), []]);
});

test("a database put back by hand, with its old epoch, is noticed too", async () => {
  const { phone, onServer } = await collectorWith(shelf, 1);
  const { epoch } = await readInstallation(shelf.deps.db);
  const restore = await backUp();
  addItems(phone, { title: "Added since" });
  await settle(phone);
  await restore();
  await shelf.deps.db.update(installation).set({ epoch });

  await settle(phone);
  phone.relaunch();
  expect(byId(held(phone).items)).toEqual(await onServer());
  expect(unsaved(phone)).toEqual([["Added since", "LOST_IN_RESTORE"]]);
});

test("work that was on its way during the restore is kept", async () => {
  const { phone, onServer } = await collectorWith(shelf, 0);
  const restore = await backUp();
  const forgotten = addItems(phone, { title: "Forgotten" });
  await settle(phone);
  const { carry } = phone;
  phone.carry = (request) =>
    request.method === "GET" ? Promise.reject(new Error("Cut")) : fetch(request);
  const deliveredButNotPulled = addItems(phone);
  await settle(phone);

  await restore();
  phone.carry = carry;
  edit(phone, forgotten.id, { notes: "Typed after the restore" });
  await settle(phone);
  expect(Object.keys(await onServer())).toEqual([deliveredButNotPulled.id]);
  expect(unsaved(phone)).toEqual([["Forgotten", "LOST_IN_RESTORE"]]);
  phone.collection.retry([forgotten.id]);
  await settle(phone);
  expect((await onServer())[forgotten.id].notes).toBe("Typed after the restore");
});
