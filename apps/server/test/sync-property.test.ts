import { randomUUID } from "node:crypto";

import { eq } from "drizzle-orm";
import fc from "fast-check";
import { afterAll, beforeAll, expect, test } from "vitest";

import { activityEvents } from "@shelf/db/schema/activity";
import { FREE_ITEM_LIMIT } from "@shelf/rules/plan";
import { apiAt, ok } from "@shelf/test/client";
import { DAY, MINUTE } from "@shelf/test/clock";
import { TestDevice } from "@shelf/test/device";
import { sampleItem } from "@shelf/test/samples";
import { setPro, seedShelf } from "@shelf/test/seed";
import { startShelf, type TestShelf } from "@shelf/test/shelf";

let shelf: TestShelf;
beforeAll(async () => void (shelf = await startShelf()));
afterAll(() => shelf.stop());

const FIELDS = ["notes", "edition"];
const FAULTS = ["none", "none", "lostRequest", "lostReply", "duplicate", "lateDuplicate"];
const CLOCK_ERRORS = [0, MINUTE, -MINUTE, 400 * DAY, -400 * DAY];
const WEIGHTS = {
  add: 5,
  edit: 12,
  remove: 4,
  wish: 1,
  gotIt: 1,
  sync: 4,
  flipNetwork: 3,
  deliverLate: 1,
  armKill: 3,
  setClock: 2,
  expireSession: 1,
  flipPlan: 2,
  retry: 1,
  fillStorage: 1,
};

const step = fc.record({
  kind: fc.constantFrom(...Object.entries(WEIGHTS).flatMap(([kind, n]) => Array(n).fill(kind))),
  device: fc.integer({ min: 0, max: 1 }),
  n: fc.integer({ min: 0, max: 59 }),
  /** What happens to the first requests that the step causes. */
  faults: fc.array(fc.constantFrom(...FAULTS), { maxLength: 2 }),
});

const byId = (rows) => new Map(rows.map((row) => [row.id, row]));

/** One collector's two devices, and a record of everything that they were told was saved. */
async function world() {
  const owner = await shelf.signUp({ isPublic: true });
  const stocked = await seedShelf(shelf, owner.id, FREE_ITEM_LIMIT - 2);
  const { email, password } = owner;
  const signIn = async () =>
    (await ok(shelf.visitor().POST("/auth/sign-in", { body: { email, password } }))).token;
  const inPlay = stocked.slice(0, 3);
  const saved = { adds: [], wishes: [], edits: [], removals: [], maybeRemoved: new Set() };
  const late = [];
  const pastTheLimit = [];
  let pro = false;

  async function deliver(request) {
    if (pro || !request.url.endsWith("/items")) return fetch(request);
    const count = async () => (await ok(owner.api.GET("/me"))).itemCount;
    const before = await count();
    const response = await fetch(request);
    if (before >= FREE_ITEM_LIMIT && (await count()) > before) pastTheLimit.push(request);
    return response;
  }

  const devices = [];
  for (const clockError of [400 * DAY, -400 * DAY]) {
    const device = Object.assign(new TestDevice(shelf.url, await signIn()), {
      faults: [],
      clockError,
    });
    device.carry = async (original) => {
      const { url, method, headers } = original;
      const body = (await original.text()) || undefined;
      const request = () => new Request(url, { method, headers, body });
      const fault = device.faults.shift();
      if (fault === "lateDuplicate") late.push(request());
      if (fault === "duplicate" || fault === "lostReply") await deliver(request());
      if (fault && !["none", "duplicate"].includes(fault)) throw new Error(fault);
      return deliver(request());
    };
    await device.collection.sync();
    devices.push(device);
  }

  const pick = (device, n) => {
    const { items, unsaved } = device.collection.state;
    const shown = byId([...items, ...unsaved.map(({ row }) => row)]);
    const rows = inPlay.flatMap((id) => shown.get(id) ?? []).slice(-3);
    return rows[n % rows.length];
  };
  // A save counts only if the app lived to say so.
  const told = (device, { outcome }) => outcome === "saved" && !device.killed;

  const moves = {
    add(device, n, wishId) {
      const id = randomUUID();
      inPlay.push(id);
      const result = device.collection.addItems([{ ...sampleItem(n), id, title: id, wishId }]);
      if (told(device, result)) saved.adds.push({ id, wishId });
    },
    edit(device, n) {
      const row = pick(device, n >> 1);
      if (!row) return;
      const [field, value] = [FIELDS[n % 2], randomUUID()];
      const editing = device.collection.edit("items", row.id, { [field]: value });
      if (told(device, editing)) saved.edits.push({ id: row.id, field, replaced: row[field] });
    },
    remove(device, n) {
      const row = pick(device, n);
      if (!row) return;
      saved.maybeRemoved.add(row.id);
      if (told(device, device.collection.remove("items", row.id))) saved.removals.push(row.id);
    },
    wish(device, n) {
      const wishing = device.collection.wish(sampleItem(n));
      if (told(device, wishing)) saved.wishes.push(wishing.wish.id);
    },
    gotIt(device, n) {
      const wishId = device.collection.state.wishes[0]?.id;
      saved.maybeRemoved.add(wishId);
      moves.add(device, n, wishId);
    },
    async sync(device) {
      if (device.collection.state.problem === "signed-out") device.token = await signIn();
      const me = await apiAt(shelf.url, device.token).GET("/me");
      if (device.online && me.data) device.planUsage = me.data;
      await device.collection.sync();
    },
    flipNetwork: (device) => (device.online = !device.online),
    async deliverLate() {
      for (const request of late.splice(0).toReversed()) await deliver(request);
    },
    armKill: (device, n) => (device.writesBeforeKill = n % 5),
    setClock: (device, n) => (device.clockError = CLOCK_ERRORS[n % 5]),
    expireSession: (device) => apiAt(shelf.url, device.token).POST("/auth/sign-out"),
    async flipPlan() {
      if (pro) shelf.clock.advance(2 * DAY);
      else await setPro(shelf, owner.id, new Date(+shelf.clock.now() + DAY));
      pro = !pro;
    },
    retry: ({ collection }) => collection.retry(collection.state.unsaved.map((u) => u.row.id)),
    fillStorage: ({ storage }, n) => (storage.quota = n % 2 ? storage.used() + n * 20 : Infinity),
  };

  async function play({ kind, device: which, n, faults }) {
    const device = Object.assign(devices[which], { faults: [...faults] });
    await moves[kind](device, n);
    // Asking again during the round that a save starts would mend each fault at once.
    await device.idle();
    if (device.killed) device.relaunch();
    await expectNothingToReturn();
  }

  let present = new Set();
  let gone = new Set();
  async function expectNothingToReturn() {
    const { items } = await ok(owner.api.GET("/items"));
    const now = new Set(
      items.flatMap((item) => [item.id, ...FIELDS.map((f) => item.id + f + item[f])]),
    );
    expect(now.intersection(gone), "no deleted item or replaced value returns").toEqual(new Set());
    gone = gone.union(present.difference(now));
    present = now;
  }

  async function heal() {
    for (const device of devices) {
      Object.assign(device, { online: true, faults: [], token: await signIn() });
      device.storage.quota = Infinity;
      device.relaunch();
      await device.collection.sync();
    }
    await moves.deliverLate();
    for (const device of [...devices, ...devices]) await device.collection.sync();
  }

  return { owner, devices, saved, pastTheLimit, play, heal };
}

async function expectNothingLost({ owner, devices, saved, pastTheLimit }) {
  const { items } = await ok(owner.api.GET("/items"));
  const { wishes } = await ok(owner.api.GET("/wishes"));
  const onServer = byId([...items, ...wishes]);
  const parked = byId(devices.flatMap((d) => d.collection.state.unsaved.map(({ row }) => row)));
  const standing = (id) => onServer.get(id) ?? parked.get(id);

  for (const { collection } of devices) {
    const held = collection.state;
    expect(byId([...held.items, ...held.wishes]), "both devices end equal").toEqual(onServer);
    expect(held).toMatchObject({ ready: true, problem: null, waitingIds: new Set() });
  }

  const kept = [...saved.adds.map(({ id }) => id), ...saved.wishes];
  const lost = kept.filter((id) => !standing(id) && !saved.maybeRemoved.has(id));
  expect(lost, "every add is applied, deleted or parked").toEqual([]);

  // Values never repeat, so a field that shows what an edit replaced has lost that edit.
  const undone = saved.edits.filter(
    ({ id, field, replaced }) => standing(id)?.[field] === replaced,
  );
  expect(undone, "every edit is applied, superseded or parked").toEqual([]);

  expect(saved.removals.filter(standing), "nothing deleted returns").toEqual([]);
  const unfulfilled = saved.adds.filter(
    ({ id, wishId }) => onServer.has(id) && onServer.has(wishId),
  );
  expect(unfulfilled, "a wish goes when its item is saved").toEqual([]);
  expect(pastTheLimit, "no free add succeeds at the limit").toEqual([]);

  expect(new Set(items.map(({ title, year }) => title + year)).size, "no item doubles").toBe(
    items.length,
  );
  expect((await ok(owner.api.GET("/me"))).itemCount).toBe(items.length);
  const events = await shelf.deps.db.$count(activityEvents, eq(activityEvents.actorId, owner.id));
  expect(events, "no feed event doubles").toBe(items.length);
}

test("two devices lose nothing, whatever fails and whenever", async () => {
  const steps = fc.array(step, { minLength: 70, maxLength: 70 });
  await fc.assert(
    fc.asyncProperty(fc.noBias(steps), async (script) => {
      shelf.clock.set(new Date());
      const run = await world();
      for (const move of script) await run.play(move);
      await run.heal();
      await expectNothingLost(run);
    }),
    {
      seed: Number(process.env.SYNC_SEED ?? 1979),
      numRuns: Number(process.env.SYNC_RUNS ?? 8),
      endOnFailure: true,
    },
  );
}, 900_000);
