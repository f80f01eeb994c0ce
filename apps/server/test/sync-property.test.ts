import { eq } from "drizzle-orm";
import fc from "fast-check";
import { afterAll, beforeAll, expect, test } from "vitest";

import { activityEvents } from "@shelf/db/schema/activity";
import { ok } from "@shelf/test/client";
import { startShelf, type TestShelf } from "@shelf/test/shelf";

import { byId, stateOf } from "./support/devices";
import { moneyOf, twoDevices } from "./support/two-devices";

let shelf: TestShelf;
beforeAll(async () => void (shelf = await startShelf()));
afterAll(() => shelf.stop());

const FAULTS = ["none", "none", "lostRequest", "lostReply", "duplicate", "lateDuplicate"];
const WEIGHTS = {
  add: 5,
  addBlocked: 1,
  edit: 10,
  editMoney: 4,
  remove: 4,
  wish: 3,
  gotIt: 2,
  sync: 4,
  flipNetwork: 3,
  deliverLate: 1,
  armKill: 3,
  setClock: 2,
  expireSession: 1,
  flipPlan: 2,
  retry: 2,
  fillStorage: 1,
};

const step = fc.record({
  kind: fc.constantFrom(...Object.entries(WEIGHTS).flatMap(([kind, n]) => Array(n).fill(kind))),
  device: fc.integer({ min: 0, max: 1 }),
  n: fc.integer({ min: 0, max: 59 }),
  /** What happens to the first write that the step causes, and to the request after it. */
  faults: fc.array(fc.constantFrom(...FAULTS), { maxLength: 2 }),
});
const steps = fc.noBias(fc.array(step, { minLength: 70, maxLength: 70 }));

const doubles = (keys) => keys.filter((key, at) => keys.indexOf(key) !== at);

async function expectNothingLost({ owner, devices, saved, maybeRemoved, moneyTyped, moneyEdited }) {
  const { items } = await ok(owner.api.GET("/items"));
  const { wishes } = await ok(owner.api.GET("/wishes"));
  const onServer = byId([...items, ...wishes]);
  const parked = devices.flatMap((device) => stateOf(device).unsaved.map(({ row }) => row));
  const kept = [...items, ...wishes, ...parked];

  for (const state of devices.map(stateOf)) {
    expect(byId([...state.items, ...state.wishes]), "both devices end equal").toEqual(onServer);
    expect(state).toMatchObject({ ready: true, problem: null, waitingIds: new Set() });
  }

  const isAccountedFor = ({ id }) => maybeRemoved.has(id) || kept.some((row) => row.id === id);
  const twinsOf = (add) => (add.wishId ? saved.adds.filter(({ wishId }) => wishId) : [add]);
  const lost = saved.adds.filter((add) => !twinsOf(add).some(isAccountedFor));
  expect(lost, "every add is applied, deleted or parked").toEqual([]);

  const lostNotes = saved.wishes.filter(
    ({ title, note }) =>
      !maybeRemoved.has(`wish for ${title}`) && !kept.some((row) => row.note?.includes(note)),
  );
  expect(lostNotes, "no wish's note is lost").toEqual([]);
  expect(doubles(wishes.map(({ title }) => title)), "no wish doubles").toEqual([]);

  // Values never repeat, so a field that shows what an edit replaced has lost that edit.
  const undone = saved.edits.filter(({ id, field, replaced }) => {
    if (maybeRemoved.has(id) && !onServer[id]) return false;
    const versions = kept.filter((row) => row.id === id);
    return versions.length > 0 && versions.every((row) => row[field] === replaced);
  });
  expect(undone, "every edit is applied, superseded or parked").toEqual([]);
  const mixed = items.filter((item) => moneyEdited.has(item.id) && !moneyTyped.has(moneyOf(item)));
  expect(mixed, "an item's money is one device's").toEqual([]);

  expect(
    saved.removals.filter((id) => onServer[id]),
    "nothing deleted returns",
  ).toEqual([]);
  // A restore rightly brings back a wish that was fulfilled after the backup.
  const adds = saved.restored ? [] : saved.adds;
  const fulfilled = adds.flatMap(({ id, wishId }) => (onServer[id] && wishId) || []);
  expect(
    fulfilled.filter((id) => onServer[id]),
    "a wish goes with its item",
  ).toEqual([]);
  expect(doubles(fulfilled), "a wish gives one item").toEqual([]);
  expect(saved.pastTheLimit, "no free add succeeds at the limit").toBeFalsy();

  const neverRemoved = items.filter(({ title }) => !maybeRemoved.has(title));
  expect(doubles(neverRemoved.map(({ title, year }) => title + year)), "no item doubles").toEqual(
    [],
  );
  expect((await ok(owner.api.GET("/me"))).itemCount).toBe(items.length);
  const events = await shelf.deps.db.$count(activityEvents, eq(activityEvents.actorId, owner.id));
  expect(events, "no feed event doubles").toBe(items.length);
}

test.each([
  ["whatever fails and whenever", {}],
  ["also when the server is restored", { 15: "backUp", 45: "restore" }],
])(
  "two devices lose nothing, %s",
  async (_, fixedSteps) => {
    await fc.assert(
      fc.asyncProperty(steps, async (script) => {
        shelf.clock.set(new Date());
        const run = await twoDevices(shelf);
        for (const [at, move] of script.entries())
          await run.play({ ...move, kind: fixedSteps[at] ?? move.kind });
        await run.endFaults();
        await expectNothingLost(run);
      }),
      {
        seed: Number(process.env.SYNC_SEED ?? 1979),
        numRuns: Number(process.env.SYNC_RUNS ?? 4),
        endOnFailure: true,
      },
    );
  },
  900_000,
);
