import { ok } from "@shelf/test/client";
import { TestDevice } from "@shelf/test/device";
import { sampleItem } from "@shelf/test/samples";
import { seedShelf } from "@shelf/test/seed";

/** A collector with a phone and a tablet that have both pulled the shelf. */
export async function collectorWith(shelf, count) {
  const owner = await shelf.signUp();
  const ids = await seedShelf(shelf, owner.id, count);
  const [phone, tablet] = [0, 1].map(() => new TestDevice(shelf.url, owner.token));
  await settle(phone, tablet);
  const onServer = async () => byId((await ok(owner.api.GET("/items"))).items);
  return { owner, ids, phone, tablet, onServer };
}

export async function settle(...devices) {
  for (const device of devices) await device.collection.sync();
}

export const byId = (rows) => Object.fromEntries(rows.map((row) => [row.id, row]));
export const held = (device) => device.collection.state;
export const addItems = (device, fields = {}) =>
  device.collection.addItems([{ ...sampleItem(200), ...fields }]).items[0];
export const edit = (device, id, changes) => device.collection.edit("items", id, changes);
export const unsaved = (device) =>
  held(device).unsaved.map(({ row, reason }) => [row.title, reason.code]);
