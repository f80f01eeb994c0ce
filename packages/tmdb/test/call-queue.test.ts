import { expect, test } from "vitest";

import { CallQueue } from "../src/call-queue";

const typing = { priority: "typing" };

async function orderSent(callers, reserve = async () => 5) {
  const queue = new CallQueue(reserve);
  const order = [];
  await Promise.all(
    callers.map((caller) => queue.waitForSlot(caller).then(() => order.push(caller))),
  );
  return order;
}

test("typing goes first, then lists, facts and warming", async () => {
  const priorities = ["typing", "list", "facts", "warming"];
  const order = await orderSent([...priorities, ...priorities].map((priority) => ({ priority })));
  expect(order.map(({ priority }) => priority)).toEqual(priorities.flatMap((name) => [name, name]));
});

test("accounts take turns, however many calls each has queued", async () => {
  const order = await orderSent([..."aaaabbc"].map((id) => ({ priority: "list", accountId: id })));
  expect(order.map(({ accountId }) => accountId).join("")).toBe("abcabaa");
});

test("endless typing slows a list but does not stop it", async () => {
  const queue = new CallQueue(async () => 5);
  const listSent = new AbortController();
  const keepTyping = async () => {
    while (!listSent.signal.aborted) await queue.waitForSlot(typing);
  };
  const typists = Promise.all([keepTyping(), keepTyping()]);
  await expect(queue.waitForSlot({ priority: "list" })).resolves.toBeUndefined();
  listSent.abort();
  await typists;
});

test("its limit allows fewer than 40 calls in any second", async () => {
  let asked;
  await new CallQueue(async (limit) => ((asked = limit), 0)).waitForSlot(typing);
  expect(asked.burst + 1000 / asked.gapMs).toBeLessThan(40);
});

test("after a rate limit, calls fail at once and reserve nothing", async () => {
  let reservations = 0;
  const queue = new CallQueue(async () => reservations++);
  queue.pause(30_000);
  await expect(queue.waitForSlot(typing)).rejects.toMatchObject({ kind: "rate" });
  expect(reservations).toBe(0);
});
