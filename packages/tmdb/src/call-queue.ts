import { setTimeout as sleep } from "node:timers/promises";

import PQueue from "p-queue";

import { SourceFailure, type Caller } from "./source";

export interface RateLimit {
  gapMs: number;
  /** How many calls may go at once after an idle time. */
  burst: number;
}

/**
 * Reserves the next free slot for a call, and answers how many milliseconds away it is. Every
 * process that uses the token must reserve in the same place.
 */
export type ReserveCall = (limit: RateLimit) => Promise<number>;

/** At most 36 calls in any second, which leaves room under TMDB's 40 for uneven delivery. */
const RATE_LIMIT: RateLimit = { gapMs: 1000 / 28, burst: 8 };
const MAX_PAUSE_MS = 30_000;

/** Background calls go evenly spaced, which leaves the whole burst for whoever searches next. */
const BACKGROUND_LIMIT: RateLimit = { ...RATE_LIMIT, burst: 1 };

/** A call still queued at its timeout is dropped, so that a burst cannot build a backlog. */
const CALLERS: Record<Caller, { priority: number; timeoutMs: number; limit: RateLimit }> = {
  interactive: { priority: 1, timeoutMs: 1200, limit: RATE_LIMIT },
  batch: { priority: 0, timeoutMs: 10_000, limit: RATE_LIMIT },
  background: { priority: 0, timeoutMs: Infinity, limit: BACKGROUND_LIMIT },
};

export class CallQueue {
  readonly #foreground = new PQueue({ concurrency: 1 });
  /** Apart, so that nobody waits while a background call sleeps until its slot. */
  readonly #background = new PQueue({ concurrency: 1 });
  #pausedUntil = 0;

  constructor(private readonly reserve: ReserveCall) {}

  /** Resolves when the call may be sent. */
  async waitForSlot(caller: Caller): Promise<void> {
    const { priority, timeoutMs, limit } = CALLERS[caller];
    const giveUpAt = performance.now() + timeoutMs;
    const queue = caller === "background" ? this.#background : this.#foreground;
    await queue.add(
      async () => {
        const now = performance.now();
        if (now > giveUpAt || now < this.#pausedUntil) throw new SourceFailure("rate");
        const waitMs = await this.reserve(limit);
        if (waitMs > 0) await sleep(waitMs);
      },
      { priority },
    );
  }

  /** Sends nothing for a while, because TMDB has asked for that. */
  pause(ms: number): void {
    this.#pausedUntil = performance.now() + Math.min(ms, MAX_PAUSE_MS);
  }
}
