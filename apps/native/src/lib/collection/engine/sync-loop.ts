import type { SyncDependencies } from "./dependencies";
import type { LocalStore } from "./local-store";
import { offerToAddAgain, type Operation, type Reason, waitsForPro } from "./operation";
import { pull } from "./pull";
import { type Answer, sendOperation, type SyncProblem } from "./sync-client";

/** A long outbox is sent in stretches with a pull after each, so a kill repeats at most one. */
const SENDS_PER_PULL = 100;
/** An operation that fails this often on a server that answers pulls is parked, so the rest go on. */
const MOST_CRASHES = 6;
const FIRST_RETRY_MS = 1000;
const SLOWEST_RETRY_MS = 30_000;

/** A delete is final, so it supersedes whatever else was on its way to that row. */
function isSuperseded({ action }: Operation, { code }: Reason): boolean {
  return code === "ALREADY_DELETED" || (code === "NOT_FOUND" && action === "remove");
}

/** Sends the outbox in order, then pulls. One round runs at a time. */
export class SyncLoop {
  private running: Promise<void> | undefined;
  private askedAgain = false;
  private failures = 0;
  private lastPullWorked = false;
  private crashes = { id: "", count: 0 };
  private callOffRetry: (() => void) | undefined;
  private stopped = false;

  constructor(
    private readonly local: LocalStore,
    private readonly deps: SyncDependencies,
    private readonly onLimitReached: () => void,
  ) {}

  /** Reads storage at once, and resolves once a round that began after this call has ended, well or badly. */
  request(): Promise<void> {
    if (!this.stopped) this.local.reread();
    this.askedAgain = true;
    this.running ??= this.run().finally(() => {
      this.running = undefined;
      if (this.askedAgain && !this.stopped) void this.request();
    });
    return this.running;
  }

  /** For good: no request starts after this, and no reply is stored. */
  stop(): void {
    this.stopped = true;
    this.callOffRetry?.();
  }

  private async run(): Promise<void> {
    while (this.askedAgain && !this.stopped) {
      this.askedAgain = false;
      this.callOffRetry?.();
      const problem = await this.round();
      if (this.stopped) return;
      this.local.report({ problem });
      if (problem === null) {
        this.failures = 0;
        this.askedAgain ||= this.local.undelivered().length > 0;
      } else if (problem !== "signed-out") {
        this.retryLater();
      }
    }
  }

  private retryLater(): void {
    const longest = Math.min(FIRST_RETRY_MS * 2 ** this.failures++, SLOWEST_RETRY_MS);
    // Spread out, so that a server which comes back is not met by every device at once.
    const delay = longest * (0.5 + Math.random() / 2);
    this.callOffRetry = this.deps.clock.after(delay, () => void this.request());
  }

  private async round(): Promise<SyncProblem | null> {
    const problem = await this.sendStretch();
    // A server that fails on one operation may still have news from other devices.
    if (this.stopped || (problem !== null && problem !== "failing")) return problem;
    const pullProblem = await pull(this.local, this.deps, () => this.stopped);
    this.lastPullWorked = pullProblem === null;
    return pullProblem ?? problem;
  }

  private async send(operation: Operation): Promise<Answer<unknown>> {
    const answer = await sendOperation(this.deps, operation);
    const toBlame = "problem" in answer && answer.crashed && this.lastPullWorked;
    const before = this.crashes.id === operation.id ? this.crashes.count : 0;
    this.crashes = { id: operation.id, count: toBlame ? before + 1 : 0 };
    return this.crashes.count >= MOST_CRASHES ? { refused: { code: "SERVER_FAULT" } } : answer;
  }

  private async sendStretch(): Promise<SyncProblem | null> {
    for (let sent = 0; sent < SENDS_PER_PULL; sent++) {
      const [operation] = this.local.undelivered();
      if (!operation) break;
      const answer = await this.send(operation);
      if (this.stopped) break;
      if ("problem" in answer) return answer.problem;
      if ("data" in answer || isSuperseded(operation, answer.refused)) {
        this.local.delivered.add(operation.id);
        this.local.report();
      } else if (!this.park(operation, answer.refused)) {
        return "failing";
      }
    }
    return null;
  }

  /** False when storage is too full to note the refusal. */
  private park(operation: Operation, reason: Reason): boolean {
    const { outbox, copy } = this.local;
    const limitWasKnown = outbox.read().some(waitsForPro);
    const parked = { ...operation, parked: reason };
    const rowIsLost = operation.action === "edit" && reason.code === "NOT_FOUND";
    const noted = rowIsLost ? outbox.add([offerToAddAgain(operation)]) : outbox.amend(parked);
    // While the copy showed the row, the offer would be dropped as needless and the edit sent again.
    if (noted && rowIsLost) copy[operation.list].delete(operation.row.id);
    this.local.reread();
    if (noted && waitsForPro(parked) && !limitWasKnown) this.onLimitReached();
    return noted;
  }
}
