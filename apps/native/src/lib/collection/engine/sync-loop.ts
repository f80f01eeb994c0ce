import { retryDelay } from "@shelf/rules/backoff";

import { ApiFailure } from "../../api/failure";
import type { LocalStore, SyncProblem } from "./local-store";
import { pull } from "./pull";
import { Sender } from "./sender";

const BACKOFF = { firstMs: 1000, longestMs: 30_000 };

function problemOf(error: unknown): SyncProblem {
  if (!(error instanceof ApiFailure) || ["offline", "unreachable"].includes(error.code))
    return "unreachable";
  return error.status === 401 ? "signed-out" : "failing";
}

/** Pulls and sends in turn until the device and the server agree. One round runs at a time. */
export class SyncLoop {
  private readonly sender: Sender;
  private running: Promise<void> | undefined;
  private needsRound = false;
  private failures = 0;
  private cancelRetry: (() => void) | undefined;

  constructor(private readonly local: LocalStore) {
    this.sender = new Sender(local);
  }

  /** Resolves once a round that began after this call has ended, well or badly. */
  request(): Promise<void> {
    this.needsRound = true;
    return (this.running ??= this.run());
  }

  stop(): void {
    this.local.closed = true;
    this.cancelRetry?.();
  }

  private async run(): Promise<void> {
    const { local } = this;
    await local.loading;
    this.cancelRetry?.();
    while (this.needsRound && !local.closed) {
      this.needsRound = false;
      local.problem = await this.round().catch(problemOf);
    }
    this.running = undefined;
    this.failures = local.problem ? this.failures + 1 : 0;
    if (local.problem && local.problem !== "signed-out" && !local.closed) {
      const delay = retryDelay(BACKOFF, this.failures, Math.random());
      this.cancelRetry = local.deps.schedule(() => void this.request(), delay);
    }
    local.deps.onChange();
  }

  /** The pull goes first: it corrects the clock, notices a restore, and shows that the server works. */
  private async round(): Promise<SyncProblem | null> {
    const stored = await pull(this.local);
    if (this.local.outbox.undelivered().length > 0) {
      if (!(await this.sender.sendAll())) return "storage-full";
      this.needsRound = true;
    }
    return stored ? null : "storage-full";
  }
}
