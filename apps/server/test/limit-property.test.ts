import { randomUUID } from "node:crypto";

import fc from "fast-check";
import { afterAll, beforeAll, expect, test } from "vitest";

import { ok } from "@shelf/test/client";
import { sampleItem } from "@shelf/test/samples";
import { startShelf, type TestShelf } from "@shelf/test/shelf";

import { addItem, addWish, collectorWith, edit, retryAll, stateOf, sync } from "./support/devices";

let shelf: TestShelf;
beforeAll(async () => void (shelf = await startShelf()));
afterAll(() => shelf.stop());

const pick = (list, n) => list[n % list.length];
const waitingId = ({ phone }, n) => pick(stateOf(phone).unsaved, n)?.row.id;

async function save(run, form) {
  run.typed.set(form.wishId ?? form.id, form);
  await addItem(run.phone, form);
}

async function checkOut(run) {
  run.countBeforePro ??= (await ok(run.owner.api.GET("/me"))).itemCount;
  await ok(run.owner.api.POST("/billing/checkout", { body: { period: "month" } }));
}

/** `typed` has what was last typed, under the id of each form or of the wish that it fulfils. */
const STEPS = {
  add: (run, _, title) => save(run, { id: randomUUID(), title }),
  async gotIt(run, n, title) {
    const wish = pick(stateOf(run.phone).wishes, n);
    if (wish) await save(run, { id: randomUUID(), wishId: wish.id, title });
  },
  async saveFormAgain(run, n, title) {
    const form = pick([...run.typed.values()], n);
    if (form) await save(run, { ...form, title });
  },
  async edit({ phone, typed }, n, title) {
    const form = pick([...typed.values()], n);
    if (form) await edit(phone, Object.assign(form, { title }).id, { title });
  },
  async discard(run, n) {
    const form = [...run.typed.values()].find(({ id }) => id === waitingId(run, n));
    if (!form) return;
    run.typed.delete(form.wishId ?? form.id);
    await run.phone.collection.discard([form.id]);
  },
  async unlockOnThePaywall(run) {
    await checkOut(run);
    run.phone.planUsage.plan = "pro";
    await retryAll(run.phone);
  },
  /** Also a lost reply, or the operator's grant: the device is not told. */
  unlockAndCloseThePaywall: checkOut,
  /** The device is not told, so the server is the one to refuse the next adds. */
  endProElsewhere: ({ owner }) => ok(owner.api.POST("/billing/cancel")),
  loseReplies: (run, n) => void (run.repliesToLose = 1 + (n % 3)),
  flipNetwork: ({ phone }) => void (phone.online = !phone.online),
  restart: ({ phone }) => phone.relaunch(),
  sync: ({ phone }) => sync(phone),
};

const OFTEN = ["add", "add", "gotIt", "edit", "discard", "endProElsewhere", "endProElsewhere"];
const step = fc.tuple(fc.constantFrom(...Object.keys(STEPS), ...OFTEN), fc.nat(59));

async function play(script) {
  const run = {
    ...(await collectorWith(shelf, 150)),
    typed: new Map(),
    repliesToLose: 0,
  };
  const { phone, ids, onServer } = run;
  const added = async () =>
    Object.values(await onServer()).flatMap(({ id, title }) => (ids.includes(id) ? [] : title));
  for (const n of [201, 202]) await addWish(phone, sampleItem(n));
  phone.fetch = async (request) => {
    const response = await fetch(request);
    if (request.method === "POST" && run.repliesToLose-- > 0) throw new Error("The reply was lost");
    return response;
  };

  for (const [at, [kind, n]] of script.entries()) {
    await phone.idle();
    await STEPS[kind](run, n, `Typed at step ${at}`);
  }

  await checkOut(run);
  expect(run.countBeforePro).toBe(150);
  run.repliesToLose = 0;
  await sync(Object.assign(phone, { online: true }));
  expect((await added()).sort()).toEqual([...run.typed.values()].map(({ title }) => title).sort());
  expect(stateOf(phone)).toMatchObject({ unsaved: [], itemCount: 150 + run.typed.size });
}

test("at the limit, what was last typed and not discarded is saved exactly once", async () => {
  const script = fc.noBias(fc.array(step, { minLength: 25, maxLength: 25 }));
  await fc.assert(fc.asyncProperty(script, play), {
    seed: Number(process.env.SYNC_SEED ?? 151),
    numRuns: Number(process.env.SYNC_RUNS ?? 12),
    endOnFailure: true,
  });
}, 600_000);
