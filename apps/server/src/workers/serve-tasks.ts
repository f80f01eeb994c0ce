import { Worker } from "node:worker_threads";

import type { RefusalBody } from "@shelf/api/errors";
import { Refusal, refusalBody } from "@shelf/core/refusal";

type Task = (input: never) => unknown;

export interface TaskCall {
  /** The name of the task's function. */
  name: string;
  input: unknown;
}

export type Outcome = { result: unknown } | { refusal: RefusalBody } | { error: unknown };

export interface Reply {
  outcome: Outcome;
  /** The memory that the worker holds after the task. */
  bytes: number;
}

async function outcomeOf(tasks: Task[], { name, input }: TaskCall): Promise<Outcome> {
  const task = tasks.find((known) => known.name === name);
  if (!task) return { error: new Error(`${name} is not among the workers' tasks`) };
  try {
    return { result: await task(input as never) };
  } catch (error) {
    return error instanceof Refusal ? { refusal: refusalBody(error) } : { error };
  }
}

/** Makes this process one of the pool's workers. */
export function serveTasks(tasks: Task[]): void {
  const watchdog = Bun.resolveSync("./watchdog", import.meta.dirname);
  new Worker(watchdog, { workerData: { maxBytes: Number(process.argv[2]) } }).unref();
  process.on("message", async (call: TaskCall) => {
    const outcome = await outcomeOf(tasks, call);
    process.send?.({ outcome, bytes: process.memoryUsage.rss() } satisfies Reply);
  });
}
