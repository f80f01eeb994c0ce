import { afterAll, beforeAll, describe, expect, test } from "vitest";

import { REFUSALS } from "@shelf/api/errors";
import { DAY } from "@shelf/test/clock";
import { TestDevice } from "@shelf/test/device";
import { sampleItem } from "@shelf/test/samples";
import { setPro } from "@shelf/test/seed";
import { startShelf, type TestShelf } from "@shelf/test/shelf";

import { byId, collectorWith, edit, held, settle, addItems, unsaved } from "./support/devices";

let shelf: TestShelf;
beforeAll(async () => void (shelf = await startShelf()));
afterAll(() => shelf.stop());

describe("the outbox", () => {
  test("work saved offline survives a restart and reaches the other device", async () => {
    const { ids, phone, tablet, onServer } = await collectorWith(shelf, 2);
    phone.online = false;
    const added = addItems(phone, { notes: "New" });
    edit(phone, ids[0], { notes: "Edited" });
    phone.collection.remove("items", ids[1]);
    phone.relaunch();
    const expected = { [added.id]: { notes: "New" }, [ids[0]]: { notes: "Edited" } };
    expect(byId(held(phone).items)).toMatchObject(expected);
    expect(held(phone).waitingIds.size).toBe(3);

    phone.online = true;
    await settle(phone, tablet);
    expect(await onServer()).toMatchObject(expected);
    expect(byId(held(tablet).items)).toEqual(await onServer());
    expect(held(tablet).items).toHaveLength(2);
    expect(phone.storage.open("outbox").getAllKeys()).toEqual([]);
  });

  test("two devices' edits to different fields both stand, even from whole forms", async () => {
    const { ids, phone, tablet, onServer } = await collectorWith(shelf, 1);
    const [before] = held(phone).items;
    edit(phone, ids[0], { ...before, notes: "From the phone" });
    edit(tablet, ids[0], { ...before, edition: "From the tablet" });
    await settle(phone, tablet);
    expect((await onServer())[ids[0]]).toMatchObject({
      notes: "From the phone",
      edition: "From the tablet",
    });
  });

  test("a clock that is years behind still overwrites what it has seen", async () => {
    const { ids, phone, tablet, onServer } = await collectorWith(shelf, 1);
    phone.clockError = 3000 * DAY;
    tablet.clockError = -3000 * DAY;
    edit(phone, ids[0], { notes: "First" });
    await settle(phone, tablet);
    edit(tablet, ids[0], { notes: "Second" });
    await settle(tablet);
    expect((await onServer())[ids[0]].notes).toBe("Second");
  });

  test("an operation that always crashes a working server is parked, and the rest go on", async () => {
    const { phone, onServer } = await collectorWith(shelf, 0);
    const { carry } = phone;
    phone.carry = async (request) =>
      (await request.clone().text()).includes("Cursed")
        ? Response.json({ code: "SERVER_FAULT" }, { status: 500 })
        : carry(request);
    addItems(phone, { title: "Cursed" });
    const { id } = addItems(phone);
    for (let tries = 0; tries < 7; tries += 1) await settle(phone);
    expect(unsaved(phone)).toEqual([["Cursed", "SERVER_FAULT"]]);
    expect(Object.keys(await onServer())).toEqual([id]);
  });

  test.each(["RATE_LIMITED", "SERVER_FAULT", "STORAGE_FULL"])(
    "%s is retried with a growing delay, and parks nothing",
    async (code) => {
      const { phone, onServer } = await collectorWith(shelf, 0);
      const { carry } = phone;
      phone.carry = async () => Response.json({ code }, { status: REFUSALS[code].status });
      const { id } = addItems(phone);
      for (let tries = 0; tries < 8; tries += 1) await settle(phone);
      const [[retry, delay], ...others] = phone.timers;
      expect([delay >= 15_000 && delay <= 30_000, others]).toEqual([true, []]);
      expect(held(phone)).toMatchObject({ problem: "failing", unsaved: [] });

      phone.carry = carry;
      retry();
      await expect.poll(onServer).toHaveProperty(id);
    },
  );

  test("an ended session pauses, and signing in again sends what waited", async () => {
    const { owner, phone, onServer } = await collectorWith(shelf, 0);
    phone.token = "expired";
    const { id } = addItems(phone);
    await settle(phone);
    expect(held(phone)).toMatchObject({ problem: "signed-out", unsaved: [], items: [{ id }] });
    expect(phone.timers.size).toBe(0);

    phone.token = owner.token;
    phone.relaunch();
    await settle(phone);
    expect(await onServer()).toHaveProperty(id);
  });

  test("a refusal parks with what was typed, the rest go on, and an edit puts it right", async () => {
    const { phone, onServer } = await collectorWith(shelf, 0);
    const refused = addItems(phone, { title: "Refused", notes: "a\0b" });
    edit(phone, refused.id, { edition: "Typed later" });
    const next = addItems(phone);
    await settle(phone);
    expect(Object.keys(await onServer())).toEqual([next.id]);
    expect(held(phone).unsaved).toMatchObject([
      {
        row: { notes: "a\0b", edition: "Typed later" },
        reason: { code: "INVALID_INPUT", detail: "Remove the unreadable character" },
      },
    ]);

    edit(phone, refused.id, { notes: "ab" });
    await settle(phone);
    expect((await onServer())[refused.id]).toMatchObject({ notes: "ab", edition: "Typed later" });
    expect(unsaved(phone)).toEqual([]);
  });

  test("discarding a refused add takes the edits behind it too", async () => {
    const { phone } = await collectorWith(shelf, 0);
    const { id } = addItems(phone, { notes: "\0" });
    edit(phone, id, { edition: "Later" });
    await settle(phone);
    phone.collection.discard([id]);
    expect(phone.storage.open("outbox").getAllKeys()).toEqual([]);
  });

  test("operations stored in format 1 are sent, and an unknown format is left alone", async () => {
    const { ids, phone, onServer } = await collectorWith(shelf, 1);
    const outbox = phone.storage.open("outbox");
    const id = "7c9e6679-7425-40de-944b-e07fc1f90ae7";
    const stored = `{"id":"${id}","stamp":1799219000000,"list":"items","action":"edit","row":{"id":"${ids[0]}"},"changes":{"notes":"Stored"}}`;
    outbox.set(`v1:001799219000000:${id}`, stored);
    outbox.set("v2:later", "?");
    phone.relaunch();
    await settle(phone);
    expect((await onServer())[ids[0]].notes).toBe("Stored");
    expect(outbox.getAllKeys()).toEqual(["v2:later"]);
  });
});

describe("the free limit", () => {
  test("a list that does not fit saves nothing, and a delete frees a place at once", async () => {
    const { ids, phone } = await collectorWith(shelf, 149);
    phone.online = false;
    expect(phone.collection.addItems([sampleItem(1), sampleItem(2)])).toEqual({
      outcome: "at-limit",
    });
    expect(held(phone).items).toHaveLength(149);
    const last = addItems(phone);
    expect(phone.collection.addItems([last])).toEqual({ outcome: "saved", items: [last] });
    expect(phone.collection.addItems([sampleItem(1)]).outcome).toBe("at-limit");
    phone.collection.remove("items", ids[0]);
    expect(phone.collection.addItems([sampleItem(1)]).outcome).toBe("saved");
  });

  test("a new device obeys the server's count before its first pull", async () => {
    const device = new TestDevice(shelf.url, "unused");
    device.planUsage = { plan: "free", itemCount: 150 };
    expect(device.collection.addItems([sampleItem(1)]).outcome).toBe("at-limit");
  });

  test("adds beaten to the last places park, open the Paywall once, and sync after the unlock", async () => {
    const { owner, phone, tablet, onServer } = await collectorWith(shelf, 148);
    phone.online = false;
    const { wish } = phone.collection.wish(sampleItem(200));
    addItems(phone, { title: "One", wishId: wish.id });
    addItems(phone, { title: "Two" });
    expect(held(phone).wishes).toEqual([]);
    tablet.collection.addItems([sampleItem(201), sampleItem(202)]);
    await settle(tablet);

    phone.online = true;
    await settle(phone);
    phone.relaunch();
    await settle(phone);
    expect(unsaved(phone)).toEqual(["One", "Two"].map((title) => [title, "FREE_LIMIT_REACHED"]));
    expect([phone.paywallsOpened, held(phone).items.length]).toEqual([1, 150]);
    expect(held(phone).wishes).toMatchObject([{ id: wish.id }]);

    await setPro(shelf, owner.id, null);
    await settle(phone);
    expect(Object.keys(await onServer())).toHaveLength(152);
    expect(held(phone)).toMatchObject({ unsaved: [], wishes: [] });
  });
});
