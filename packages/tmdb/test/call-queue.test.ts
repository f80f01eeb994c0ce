import { expect, test } from "vitest";

import { CallQueue } from "../src/call-queue";

test("people go before pasted lists, and those before warming", async () => {
  const queue = new CallQueue(async () => 0);
  const order = [];
  const callers = ["background", "background", "list", "person"];
  await Promise.all(callers.map((caller) => queue.turn(caller).then(() => order.push(caller))));
  expect(order).toEqual(["background", "person", "list", "background"]);
});

test("its pace allows fewer than 40 calls in any second", async () => {
  let asked;
  await new CallQueue(async (pace) => ((asked = pace), 0)).turn("person");
  expect(asked.burst + 1000 / asked.gapMs).toBeLessThan(40);
});

test("after a rate limit, calls fail at once and book nothing", async () => {
  let bookings = 0;
  const queue = new CallQueue(async () => bookings++);
  queue.pause(30_000);
  await expect(queue.turn("person")).rejects.toMatchObject({ kind: "rate" });
  expect(bookings).toBe(0);
});
