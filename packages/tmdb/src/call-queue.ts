import { setTimeout as sleep } from "node:timers/promises";

import PQueue from "p-queue";

import { SourceFailure, type Caller } from "./film-source";

export interface Pace {
  gapMs: number;
  /** How many calls may go at once after a quiet spell. */
  burst: number;
}

/**
 * Books the next free moment for a call, and answers how many milliseconds away it is. Every
 * process that uses the token must book in the same place.
 */
export type BookCall = (pace: Pace) => Promise<number>;

/** At most 36 calls in any second, which leaves room under TMDB's 40 for uneven delivery. */
const PACE: Pace = { gapMs: 1000 / 28, burst: 8 };
const LONGEST_HOLD_MS = 30_000;

/** A call that has outwaited its caller is dropped, so that a rush cannot build a backlog. */
const CALLERS: Record<Caller, { priority: number; patienceMs: number }> = {
  person: { priority: 2, patienceMs: 1200 },
  list: { priority: 1, patienceMs: 10_000 },
  background: { priority: 0, patienceMs: Infinity },
};

export class CallQueue {
  readonly #queue = new PQueue({ concurrency: 1 });
  #heldUntil = 0;

  constructor(private readonly book: BookCall) {}

  /** Resolves when the call may be sent. */
  async turn(caller: Caller): Promise<void> {
    const { priority, patienceMs } = CALLERS[caller];
    const giveUpAt = performance.now() + patienceMs;
    await this.#queue.add(
      async () => {
        const now = performance.now();
        if (now > giveUpAt || now < this.#heldUntil) throw new SourceFailure("rate");
        const waitMs = await this.book(PACE);
        if (waitMs > 0) await sleep(waitMs);
      },
      { priority },
    );
  }

  /** Sends nothing for a while, because TMDB has asked for that. */
  hold(ms: number): void {
    this.#heldUntil = performance.now() + Math.min(ms, LONGEST_HOLD_MS);
  }
}
