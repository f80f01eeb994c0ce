import { afterAll, beforeAll, expect, test } from "vitest";

import { REFUSALS } from "@shelf/api/errors";
import { sampleItem } from "@shelf/test/samples";
import { startShelf, type TestShelf } from "@shelf/test/shelf";

import {
  addItem,
  addWish,
  byId,
  collectorWith,
  edit,
  goOffline,
  reconnect,
  remove,
  stateOf,
  sync,
  unsaved,
} from "./support/devices";

let shelf: TestShelf;
beforeAll(async () => void (shelf = await startShelf()));
afterAll(() => shelf.stop());

const proxyPage = (status) => new Response("<html><h1>Refused</h1></html>", { status });

function interceptBodies(device, matches, answer) {
  device.fetch = async (request) =>
    matches(await request.clone().text()) ? answer() : fetch(request);
}

test("work saved offline survives a restart and reaches the other device", async () => {
  const { ids, phone, tablet, onServer } = await collectorWith(shelf, 2);
  goOffline(phone);
  const added = await addItem(phone, { notes: "New" });
  await edit(phone, ids[0], { notes: "Edited" });
  await remove(phone, ids[1]);
  await phone.relaunch();
  const expected = { [added.id]: { notes: "New" }, [ids[0]]: { notes: "Edited" } };
  expect(byId(stateOf(phone).items)).toMatchObject(expected);
  expect(stateOf(phone).waitingIds.size).toBe(3);

  await reconnect(phone, tablet);
  expect(await onServer()).toMatchObject(expected);
  expect(byId(stateOf(tablet).items)).toEqual(await onServer());
  expect(stateOf(tablet).items).toHaveLength(2);
  expect([...phone.storage.outbox.keys()]).toEqual(["v2:clock"]);
});

test("many rows are added, edited and removed in one write each, and sent in batches", async () => {
  const { phone, goPro, onServer } = await collectorWith(shelf, 0);
  await goPro();
  goOffline(phone);
  Object.assign(phone, { requests: 0 }).storage.writes = 0;
  const { rows } = await phone.collection.add(
    "items",
    Array.from({ length: 400 }, (_, n) => sampleItem(n)),
  );
  const ids = rows.map(({ id }) => id);
  await phone.collection.edit("items", ids, { location: "Attic" });
  await phone.collection.remove("items", ids.slice(2));
  expect(phone.storage.writes).toBe(3);

  await phone.idle();
  await sync(Object.assign(phone, { online: true }));
  expect(phone.requests).toBe(5);
  expect(Object.values(await onServer()).map(({ location }) => location)).toEqual([
    "Attic",
    "Attic",
  ]);
});

test("two quick taps make one wish", async () => {
  const { phone } = await collectorWith(shelf, 0);
  goOffline(phone);
  await Promise.all([addWish(phone), addWish(phone, { note: "Steelbook" })]);
  expect(stateOf(phone).wishes).toMatchObject([{ note: "Steelbook" }]);
});

test.each([
  ["a proxy's 403", () => proxyPage(403), "PROXY_REFUSED", 1],
  ["a proxy's 413", () => proxyPage(413), "PROXY_REFUSED", 1],
  [
    "a crash, six times",
    () => Response.json({ code: "SERVER_FAULT" }, { status: 500 }),
    "SERVER_FAULT",
    20,
  ],
])(
  "the one operation that meets %s is parked, and the rest go on",
  async (_, answer, code, rounds) => {
    const { phone, onServer } = await collectorWith(shelf, 0);
    interceptBodies(phone, (body) => body.includes("Disc 7"), answer);
    await phone.collection.add(
      "items",
      Array.from({ length: 20 }, (_, n) => ({ ...sampleItem(n), title: `Disc ${n}` })),
    );
    for (let n = 0; n < rounds; n += 1) await sync(phone);
    expect(unsaved(phone)).toEqual([["Disc 7", code]]);
    expect(Object.keys(await onServer())).toHaveLength(19);
  },
);

test("batches shrink to what a proxy lets through, and nothing is parked", async () => {
  const { phone, onServer } = await collectorWith(shelf, 0);
  interceptBodies(
    phone,
    (body) => body.length > 10_000,
    () => proxyPage(413),
  );
  await phone.collection.add(
    "items",
    Array.from({ length: 60 }, (_, n) => sampleItem(n)),
  );
  await sync(phone);
  expect([Object.keys(await onServer()).length, unsaved(phone)]).toEqual([60, []]);
});

test("a network that refuses every request parks nothing", async () => {
  const { phone } = await collectorWith(shelf, 0);
  phone.fetch = async () => proxyPage(403);
  const { id } = await addItem(phone);
  await sync(phone);
  expect(stateOf(phone)).toMatchObject({ problem: "unreachable", unsaved: [], items: [{ id }] });
});

test.each(["RATE_LIMITED", "DATABASE_UNAVAILABLE", "STORAGE_FULL"])(
  "%s is retried with a growing delay, and parks nothing",
  async (code) => {
    const { phone, onServer } = await collectorWith(shelf, 0);
    interceptBodies(phone, Boolean, () =>
      Response.json({ code }, { status: REFUSALS[code].status }),
    );
    const { id } = await addItem(phone);
    for (let tries = 0; tries < 8; tries += 1) await sync(phone);
    const [[retry, delay], ...others] = phone.timers;
    expect([delay >= 15_000 && delay <= 30_000, others]).toEqual([true, []]);
    expect(stateOf(phone)).toMatchObject({ problem: "failing", unsaved: [] });

    phone.fetch = (request) => fetch(request);
    retry();
    await expect.poll(onServer).toHaveProperty(id);
  },
);

test("an ended session pauses, and signing in again sends what waited", async () => {
  const { owner, phone, onServer } = await collectorWith(shelf, 0);
  phone.token = "expired";
  const { id } = await addItem(phone);
  await sync(phone);
  expect(stateOf(phone)).toMatchObject({ problem: "signed-out", unsaved: [], items: [{ id }] });
  expect(phone.timers.size).toBe(0);

  phone.token = owner.token;
  await phone.relaunch();
  await sync(phone);
  expect(await onServer()).toHaveProperty(id);
});

test("a refusal parks with what was typed, the rest go on, and an edit puts it right", async () => {
  const { phone, onServer } = await collectorWith(shelf, 0);
  const refused = await addItem(phone, { title: "Refused", notes: "a\0b" });
  await edit(phone, refused.id, { edition: "Typed later" });
  const next = await addItem(phone);
  await sync(phone);
  expect(Object.keys(await onServer())).toEqual([next.id]);
  expect(stateOf(phone).unsaved).toMatchObject([
    {
      row: { notes: "a\0b", edition: "Typed later" },
      parked: { code: "INVALID_INPUT", detail: expect.stringContaining("unreadable character") },
    },
  ]);

  await edit(phone, refused.id, { notes: "ab" });
  await sync(phone);
  expect((await onServer())[refused.id]).toMatchObject({ notes: "ab", edition: "Typed later" });
  expect(unsaved(phone)).toEqual([]);
});

test("discarding a refused add takes the edits behind it too", async () => {
  const { phone } = await collectorWith(shelf, 0);
  const { id } = await addItem(phone, { notes: "\0" });
  await edit(phone, id, { edition: "Later" });
  await sync(phone);
  await phone.collection.discard([id]);
  expect([...phone.storage.outbox.keys()]).toEqual(["v2:clock"]);
});
