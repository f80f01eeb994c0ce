// One collector's two devices, the things that can happen to them, and a record of what they were told was saved.
import { randomUUID } from "node:crypto";

import { expect } from "vitest";

import { FREE_ITEM_LIMIT } from "@shelf/rules/plan";
import { apiAt, ok } from "@shelf/test/client";
import { DAY, MINUTE } from "@shelf/test/clock";
import { TestDevice } from "@shelf/test/device";
import { sampleItem } from "@shelf/test/samples";
import { seedShelf, setPro } from "@shelf/test/seed";

import { backUp, byId, edit, remove, retryAll, stateOf, sync } from "./devices";

const FIELDS = ["notes", "edition"];
const CLOCK_ERRORS = [0, MINUTE, -MINUTE, 400 * DAY, -400 * DAY];
const BLOCKED = "Blocked by the proxy";

export const moneyOf = ({ currency, purchasePrice }) => `${currency} ${purchasePrice}`;

export async function twoDevices(shelf) {
  const owner = await shelf.signUp({ isPublic: true });
  const seeded = await seedShelf(shelf, owner.id, FREE_ITEM_LIMIT - 2);
  const { email, password } = owner;
  const signIn = async () =>
    (await ok(shelf.visitor().POST("/auth/sign-in", { body: { email, password } }))).token;
  const targetIds = seeded.slice(0, 3);
  const saved = { adds: [], wishes: [], edits: [], removals: [], restored: false };
  const [maybeRemoved, moneyTyped, moneyEdited] = [new Set(), new Set(), new Set()];
  const late = [];
  let [present, gone] = [new Set(), new Set()];
  let pro = false;
  let restore;

  async function deliver(request) {
    if (pro || request.method === "GET") return fetch(request);
    const count = async () => (await ok(owner.api.GET("/me"))).itemCount;
    const allowed = Math.max(FREE_ITEM_LIMIT, await count());
    const response = await fetch(request);
    saved.pastTheLimit ||= (await count()) > allowed;
    return response;
  }

  const devices = [];
  for (const clockError of [400 * DAY, -400 * DAY]) {
    const device = Object.assign(new TestDevice(shelf.url, await signIn()), {
      faults: [],
      clockError,
    });
    device.fetch = async (original) => {
      const { url, method, headers } = original;
      const body = (await original.text()) || undefined;
      if (body?.includes(BLOCKED)) return new Response("<h1>Forbidden</h1>", { status: 403 });
      const request = () => new Request(url, { method, headers, body });
      // The pull that opens a round is spared, or few faults would ever meet a write.
      const fault = body || device.hasSent ? device.faults.shift() : undefined;
      device.hasSent ||= Boolean(body);
      if (fault === "lateDuplicate") late.push(request());
      if (fault === "duplicate" || fault === "lostReply") await deliver(request());
      if (fault && !["none", "duplicate"].includes(fault)) throw new Error(fault);
      return deliver(request());
    };
    await sync(device);
    devices.push(device);
  }

  const pick = (device, n) => {
    const { items, unsaved } = stateOf(device);
    const shown = byId([...items, ...unsaved.map(({ row }) => row)]);
    const rows = targetIds.flatMap((id) => shown[id] ?? []).slice(-3);
    return rows[n % rows.length];
  };
  const wasKept = ({ outcome }) => outcome === "saved" || outcome === "at-limit";

  const moves = {
    async add(device, n, fields) {
      const id = randomUUID();
      targetIds.push(id);
      const draft = { ...sampleItem(n), id, title: id, ...fields };
      if (wasKept(await device.collection.add("items", [draft]))) saved.adds.push(draft);
    },
    addBlocked: (device, n) => moves.add(device, n, { location: BLOCKED }),
    async edit(device, n) {
      const row = pick(device, n >> 1);
      const field = FIELDS[n % 2];
      if (row && wasKept(await edit(device, row.id, { [field]: randomUUID() })))
        saved.edits.push({ id: row.id, field, replaced: row[field] });
    },
    async editMoney(device, n) {
      const row = pick(device, n >> 1);
      if (!row) return;
      const changes =
        n % 2 ? { currency: n % 4 === 1 ? "EUR" : "GBP" } : { purchasePrice: `${n}.50` };
      moneyEdited.add(row.id);
      moneyTyped.add(moneyOf(row)).add(moneyOf({ ...row, ...changes }));
      await edit(device, row.id, changes);
    },
    async remove(device, n) {
      const row = pick(device, n);
      if (!row) return;
      maybeRemoved.add(row.id).add(row.title);
      if (wasKept(await remove(device, row.id))) saved.removals.push(row.id);
    },
    async wish(device, n) {
      const draft = { ...sampleItem(n % 2), note: randomUUID().slice(0, 8) };
      if (stateOf(device).wishes.some(({ title }) => title === draft.title)) return;
      if (wasKept(await device.collection.add("wishes", [draft]))) saved.wishes.push(draft);
    },
    async gotIt(device) {
      const [wish] = stateOf(device).wishes;
      maybeRemoved.add(`wish for ${wish?.title}`);
      await moves.add(device, 0, { wishId: wish?.id });
    },
    async sync(device) {
      if (stateOf(device).problem === "signed-out") device.token = await signIn();
      const me = await apiAt(shelf.url, device.token).GET("/me");
      if (device.online && me.data) device.planUsage = me.data;
      await sync(device);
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
    retry: retryAll,
    fillStorage: ({ storage }, n) => (storage.quota = n % 2 ? storage.used + n * 40 : Infinity),
    backUp: async () => (restore = await backUp(shelf)),
    /** A restore rightly undoes edits and deletes. It must still lose no row. */
    async restore() {
      await restore();
      Object.assign(saved, { edits: [], removals: [], restored: true });
    },
  };

  async function expectNothingToReturn() {
    const { items } = await ok(owner.api.GET("/items"));
    const now = new Set(
      items.flatMap((item) => [item.id, ...FIELDS.map((f) => item.id + f + item[f])]),
    );
    expect(now.intersection(gone), "no deleted item or replaced value returns").toEqual(new Set());
    gone = gone.union(present.difference(now));
    present = now;
  }

  async function play({ kind, device: which, n, faults }) {
    const device = Object.assign(devices[which], { faults: [...faults], hasSent: false });
    await moves[kind](device, n);
    // Asking again during the round that a save starts would mend each fault at once.
    await device.idle();
    if (device.killed) await device.relaunch();
    if (!saved.restored) await expectNothingToReturn();
  }

  async function endFaults() {
    for (const device of devices) {
      Object.assign(device, { online: true, faults: [], token: await signIn() });
      device.storage.quota = Infinity;
      await device.relaunch();
      await sync(device);
    }
    await moves.deliverLate();
    await sync(...devices, ...devices);
  }

  return { owner, devices, saved, maybeRemoved, moneyTyped, moneyEdited, play, endFaults };
}
