import { expect, test } from "vitest";

import { CallQueue } from "../src/call-queue";

test("interactive calls go before batches", async () => {
  const queue = new CallQueue(async () => 0);
  const order = [];
  const callers = ["batch", "batch", "interactive"];
  await Promise.all(
    callers.map((caller) => queue.waitForSlot(caller).then(() => order.push(caller))),
  );
  expect(order).toEqual(["batch", "interactive", "batch"]);
});

test("background calls leave the burst to searches, and never hold them up", async () => {
  let reserved = 0;
  const queue = new CallQueue(async ({ gapMs, burst }) => (++reserved - burst) * gapMs);
  const order = [];
  const call = (caller) => queue.waitForSlot(caller).then(() => order.push(caller));
  await call("background");
  const searches = Array(6).fill("interactive");
  await Promise.all(["background", "background", ...searches].map(call));
  expect(order).toEqual(["background", ...searches, "background", "background"]);
});

test("its limit allows fewer than 40 calls in any second", async () => {
  let asked;
  await new CallQueue(async (limit) => ((asked = limit), 0)).waitForSlot("interactive");
  expect(asked.burst + 1000 / asked.gapMs).toBeLessThan(40);
});

test("after a rate limit, calls fail at once and reserve nothing", async () => {
  let reservations = 0;
  const queue = new CallQueue(async () => reservations++);
  queue.pause(30_000);
  await expect(queue.waitForSlot("interactive")).rejects.toMatchObject({ kind: "rate" });
  expect(reservations).toBe(0);
});
