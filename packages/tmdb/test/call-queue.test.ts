import { expect, test } from "vitest";

import { CallQueue } from "../src/call-queue";

test("interactive calls go before batches, and those before background calls", async () => {
  const queue = new CallQueue(async () => 0);
  const order = [];
  const callers = ["background", "background", "batch", "interactive"];
  await Promise.all(
    callers.map((caller) => queue.waitForSlot(caller).then(() => order.push(caller))),
  );
  expect(order).toEqual(["background", "interactive", "batch", "background"]);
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
