import { setTimeout } from "node:timers/promises";

import { afterAll, beforeAll, describe, expect, test } from "vitest";

import { DAY, MINUTE } from "@shelf/test/clock";
import { startShelf, type TestShelf } from "@shelf/test/shelf";

import {
  addItem,
  addWish,
  collectorWith,
  edit,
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

function expectOnBoth({ phone, tablet }, state) {
  for (const device of [phone, tablet])
    expect(stateOf(device)).toMatchObject({ unsaved: [], ...state });
}

test("edits to different fields both stand, even from whole forms", async () => {
  const { ids, phone, tablet } = await collectorWith(shelf, 1);
  const [before] = stateOf(phone).items;
  goOffline(phone, tablet);
  await edit(phone, ids[0], { ...before, notes: "From the phone" });
  await edit(tablet, ids[0], { ...before, tags: ["From the tablet"] });
  await reconnect(phone, tablet);
  expectOnBoth(
    { phone, tablet },
    { items: [{ notes: "From the phone", tags: ["From the tablet"] }] },
  );
});

test("one device's money stands whole", async () => {
  const { phone, tablet } = await collectorWith(shelf, 0);
  const { id } = await addItem(phone, { purchasePrice: "10.00", estimatedValue: null });
  await sync(phone, tablet);
  goOffline(phone, tablet);
  await edit(phone, id, { currency: "JPY" });
  await setTimeout(20);
  await edit(tablet, id, { purchasePrice: "40.00" });
  await reconnect(tablet, phone);
  expectOnBoth({ phone, tablet }, { items: [{ purchasePrice: "40.00", currency: "USD" }] });
});

test("edits that meet a delete are offered back as one new item", async () => {
  const { ids, phone, tablet } = await collectorWith(shelf, 1);
  const [{ title }] = stateOf(phone).items;
  goOffline(phone);
  await edit(phone, ids[0], { notes: "Signed" });
  await edit(phone, ids[0], { location: "Attic" });
  await remove(tablet, ids[0]);
  await reconnect(tablet, phone);
  expect([stateOf(phone).items, unsaved(phone)]).toEqual([[], [[title, "ALREADY_DELETED"]]]);

  await retryAll(phone);
  await sync(phone, tablet);
  expectOnBoth({ phone, tablet }, { items: [{ title, notes: "Signed", location: "Attic" }] });
});

test("a device's own add, edit and delete offer nothing when a lost reply repeats them", async () => {
  const { phone, tablet } = await collectorWith(shelf, 0);
  goOffline(phone);
  const { id } = await addItem(phone);
  await edit(phone, id, { notes: "Scratched" });
  await remove(phone, id);
  phone.fetch = (request) => fetch(request.clone()).then(() => fetch(request));
  await reconnect(phone, tablet);
  expectOnBoth({ phone, tablet }, { items: [] });
});

test('the same wish, and "Got it", on two devices make one of each, with both notes', async () => {
  const { phone, tablet } = await collectorWith(shelf, 0);
  goOffline(phone, tablet);
  await addWish(phone, { preferredFormat: "VHS", note: "Big box" });
  await addWish(tablet, { preferredFormat: "VHS", note: "Under £5" });
  await reconnect(phone, tablet);
  expectOnBoth({ phone, tablet }, { wishes: [{ note: "Big box\nUnder £5" }] });

  const wishId = stateOf(phone).wishes[0].id;
  goOffline(phone, tablet);
  await addItem(phone, { wishId, notes: "From the market" });
  await addItem(tablet, { wishId, notes: "Plays well" });
  await reconnect(phone, tablet);
  expectOnBoth(
    { phone, tablet },
    { wishes: [], items: [{ notes: "From the market\nPlays well" }] },
  );
});

describe.each(["measured", "not yet measured"])(
  "with clocks that are wrong, and %s",
  (measured) => {
    test.each([
      ["slow", "first"],
      ["slow", "last"],
      ["fast", "first"],
      ["fast", "last"],
    ])("the later edit wins from the %s one, syncing %s", async (clock, turn) => {
      const { ids, phone, tablet } = await collectorWith(shelf, 1);
      phone.clockError = (clock === "slow" ? -400 : 400) * DAY;
      tablet.clockError = -phone.clockError;
      await sync(phone, tablet);
      goOffline(phone, tablet);
      for (const device of [phone, tablet]) {
        if (measured !== "measured") device.storage.outbox.clear();
        await device.relaunch();
      }
      const passAMinute = () => {
        shelf.clock.advance(MINUTE);
        for (const device of [phone, tablet]) device.clockError += MINUTE;
      };

      passAMinute();
      await edit(tablet, ids[0], { notes: "Earlier" });
      passAMinute();
      await edit(phone, ids[0], { notes: "Later" });
      passAMinute();
      await reconnect(...(turn === "first" ? [phone, tablet] : [tablet, phone]));
      expectOnBoth({ phone, tablet }, { items: [{ notes: "Later" }] });
    });
  },
);

test("the later edit wins from a clock that fell behind while offline", async () => {
  shelf.clock.set(new Date());
  const { ids, phone, tablet } = await collectorWith(shelf, 1);
  goOffline(phone);
  await edit(tablet, ids[0], { notes: "Earlier" });
  await sync(tablet);
  shelf.clock.advance(MINUTE);
  phone.clockError = -400 * DAY;
  await edit(phone, ids[0], { notes: "Later" });
  await reconnect(phone, tablet);
  expectOnBoth({ phone, tablet }, { items: [{ notes: "Later" }] });
});
