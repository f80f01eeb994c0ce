import PQueue from "p-queue";

/** Runs a few tasks at once and one of each account, so accounts take turns however many each adds. */
export class FairQueue {
  readonly #shared: PQueue;
  readonly #byAccount = new Map<string | undefined, PQueue>();

  constructor(concurrency: number) {
    this.#shared = new PQueue({ concurrency });
  }

  get isIdle(): boolean {
    return this.#byAccount.size === 0;
  }

  /** How many of an account's tasks are waiting. */
  sizeOf(accountId: string): number {
    return this.#byAccount.get(accountId)?.size ?? 0;
  }

  /** Tasks of no account take their turns as one. */
  add<Result>(accountId: string | undefined, task: () => Promise<Result>): Promise<Result> {
    let own = this.#byAccount.get(accountId);
    if (!own) {
      own = new PQueue({ concurrency: 1 }).on("idle", () => this.#byAccount.delete(accountId));
      this.#byAccount.set(accountId, own);
    }
    return own.add(() => this.#shared.add(task));
  }
}
