import { restoreFrom } from "@shelf/core/backups/restore";
import { backupNamed, takeBackup } from "@shelf/core/backups/take";
import { ok } from "@shelf/test/client";
import { TestDevice } from "@shelf/test/device";
import { sampleItem } from "@shelf/test/samples";
import { seedShelf, setPro } from "@shelf/test/seed";

/** A collector with a phone and a tablet that have both pulled the shelf. */
export async function collectorWith(shelf, count) {
  const owner = await shelf.signUp();
  const ids = await seedShelf(shelf, owner.id, count);
  const [phone, tablet] = [0, 1].map(() => new TestDevice(shelf.url, owner.token));
  await sync(phone, tablet);
  const onServer = async () => byId((await ok(owner.api.GET("/items"))).items);
  async function goPro() {
    await setPro(shelf, owner.id, null);
    for (const device of [phone, tablet]) device.planUsage.plan = "pro";
  }
  return { owner, ids, phone, tablet, onServer, goPro };
}

/** Takes a backup, and gives the way to restore it. */
export async function backUp({ deps }) {
  const backup = backupNamed(deps, "manual");
  await takeBackup(deps, backup);
  return () => restoreFrom(deps, backup);
}

export async function sync(...devices) {
  for (const device of devices) await device.collection.sync();
}

export function goOffline(...devices) {
  for (const device of devices) device.online = false;
}

/** Brings the devices back one after the other, then lets each catch up. */
export async function reconnect(...devices) {
  for (const device of devices) await sync(Object.assign(device, { online: true }));
  await sync(...devices);
}

export const byId = (rows) => Object.fromEntries(rows.map((row) => [row.id, row]));
export const stateOf = (device) => device.collection.state;
export const addItem = async (device, fields = {}) =>
  (await device.collection.add("items", [{ ...sampleItem(200), ...fields }])).rows[0];
export const addWish = async (device, fields = {}) =>
  (await device.collection.add("wishes", [{ ...sampleItem(200), ...fields }])).rows[0];
export const edit = (device, id, changes) => device.collection.edit("items", [id], changes);
export const remove = (device, id) => device.collection.remove("items", [id]);
export const retryAll = (device) =>
  device.collection.retry(stateOf(device).unsaved.map(({ row }) => row.id));
export const unsaved = (device) =>
  stateOf(device).unsaved.map(({ row, parked }) => [row.title, parked.code]);
