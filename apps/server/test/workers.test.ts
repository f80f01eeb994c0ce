import { expect, onTestFinished, test } from "vitest";

import { WorkerPool } from "@shelf/server/workers/pool";

import { echo, fillMemory, refuse, spin } from "./support/worker-tasks";

function openPool(limits = {}) {
  const script = `${import.meta.dirname}/support/worker-tasks.ts`;
  const pool = new WorkerPool({ script, timeoutMs: 600_000, maxBytes: 200_000_000, ...limits });
  onTestFinished(() => pool.close());
  return pool;
}

test("a task runs in another process, without the server's settings", async () => {
  const input = { bytes: Uint8Array.of(1, 2), at: new Date(0), names: new Map([[1, "Amélie"]]) };
  const result = await openPool().run("a", echo, input);
  expect(result).toEqual({ input, pid: expect.any(Number), secret: undefined });
  expect(result.pid).not.toBe(process.pid);
});

test("a task's refusal arrives whole", async () => {
  await expect(openPool().run("a", refuse)).rejects.toMatchObject({
    code: "INVALID_INPUT",
    detail: { issues: [{ field: "file", message: "is empty" }] },
  });
});

test("a task that takes too much memory is ended, and the next one runs", async () => {
  const pool = openPool();
  await expect(pool.run("a", fillMemory)).rejects.toMatchObject({ code: "TOO_MUCH_WORK" });
  expect(await pool.run("a", echo, 1)).toMatchObject({ input: 1 });
});

test("a task that takes too long is ended", async () => {
  const pool = openPool({ timeoutMs: 200 });
  await expect(pool.run("a", spin)).rejects.toMatchObject({ code: "TOO_MUCH_WORK" });
});

test("one account's endless tasks leave a worker for the others", async () => {
  const pool = openPool();
  void Promise.allSettled([pool.run("a", spin), pool.run("a", spin)]);
  expect(await pool.run("b", echo, 1)).toMatchObject({ input: 1 });
});
