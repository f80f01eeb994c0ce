import { type ChildProcess, fork } from "node:child_process";

import type { Workers } from "@shelf/core/infrastructure";
import { Refusal } from "@shelf/core/refusal";
import { FairQueue } from "@shelf/rules/fair-queue";

import type { Outcome, Reply, TaskCall } from "./serve-tasks";

const DEFAULTS = {
  // Without an extension, so that it is found in the source and in the bundle.
  script: Bun.resolveSync("./worker", import.meta.dirname),
  timeoutMs: 60_000,
  maxBytes: 1024 ** 3,
};
const SIZE = 2;
const IDLE_MS = 60_000;
/** A worker that holds more is ended, or what a large task left would count against the next. */
const IDLE_BYTES = 160 * 2 ** 20;

/**
 * Processes and not threads, because Bun can neither measure nor cap a thread's memory. They start
 * when needed and end when idle.
 */
export class WorkerPool implements Workers {
  readonly #queue = new FairQueue(SIZE);
  /** Each idle worker, with the timer that ends it. */
  readonly #idle = new Map<ChildProcess, Timer>();
  readonly #closed = new AbortController();

  constructor(private readonly options = DEFAULTS) {}

  async run<Input, Result>(
    accountId: string,
    { name }: (input: Input) => Result | Promise<Result>,
    input: Input,
  ): Promise<Result> {
    const outcome = await this.#queue.add(accountId, () => this.#send({ name, input }));
    if ("error" in outcome) throw outcome.error;
    if ("refusal" in outcome) throw new Refusal(outcome.refusal.code, outcome.refusal.data);
    return outcome.result as Result;
  }

  close(): void {
    this.#closed.abort();
  }

  async #send(call: TaskCall): Promise<Outcome> {
    this.#closed.signal.throwIfAborted();
    const [worker = this.#start()] = this.#idle.keys();
    this.#take(worker);
    const { promise, resolve, reject } = Promise.withResolvers<Reply>();
    const onExit = (code: number, signal: string): void =>
      reject(
        signal === "SIGKILL"
          ? new Refusal("TOO_MUCH_WORK")
          : new Error(`A worker ended (${signal ?? code}) during ${call.name}`),
      );
    worker.once("message", resolve).once("error", reject).once("exit", onExit).send(call);
    const deadline = setTimeout(() => worker.kill("SIGKILL"), this.options.timeoutMs);
    const { outcome, bytes } = await promise.finally(() => clearTimeout(deadline));
    worker.off("error", reject).off("exit", onExit);
    if (bytes > IDLE_BYTES) worker.kill();
    else this.#idle.set(worker, setTimeout(() => this.#take(worker).kill(), IDLE_MS).unref());
    return outcome;
  }

  #take(worker: ChildProcess): ChildProcess {
    clearTimeout(this.#idle.get(worker));
    this.#idle.delete(worker);
    return worker;
  }

  #start(): ChildProcess {
    const worker = fork(this.options.script, [`${this.options.maxBytes}`], {
      serialization: "advanced",
      signal: this.#closed.signal,
      // Workers read what users send, so they get none of the server's settings.
      execArgv: ["--smol", "--no-install", "--no-env-file"],
      env: { DO_NOT_TRACK: "1" },
    });
    // Closing raises "error" in idle workers too. Unhandled, it would end the server.
    return worker.on("error", () => {}).on("exit", () => this.#take(worker));
  }
}
