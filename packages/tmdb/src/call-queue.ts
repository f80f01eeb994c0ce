import { setTimeout as sleep } from "node:timers/promises";

import { FairQueue } from "@shelf/rules/fair-queue";

import { type Caller, PRIORITIES, type Priority, SourceFailure } from "./source";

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

/** With the largest burst that is 36 calls in any second, which leaves room under TMDB's 40. */
const GAP_MS = 1000 / 28;
const MAX_PAUSE_MS = 30_000;
/** A call leaves no more slots than this to higher priorities, so endless typing cannot stop a list. */
const MAX_SLOTS_YIELDED = 10;

/** Shares TMDB's rate limit: by priority, and within one priority by account in turn. */
export class CallQueue {
  /**
   * A smaller burst leaves the rest to the priorities above. A call still queued at its timeout is
   * dropped, so that no backlog builds.
   */
  readonly #priorities = {
    typing: { burst: 8, timeoutMs: 1200, queue: new FairQueue(1) },
    list: { burst: 2, timeoutMs: 10_000, queue: new FairQueue(1) },
    facts: { burst: 1, timeoutMs: Infinity, queue: new FairQueue(1) },
    warming: { burst: 1, timeoutMs: Infinity, queue: new FairQueue(1) },
  };
  #pausedUntil = 0;

  constructor(private readonly reserve: ReserveCall) {}

  /** Resolves when the call may be sent. */
  async waitForSlot({ priority, accountId }: Caller): Promise<void> {
    const { burst, timeoutMs, queue } = this.#priorities[priority];
    const giveUpAt = performance.now() + timeoutMs;
    await queue.add(accountId, async () => {
      const now = performance.now();
      if (now > giveUpAt || now < this.#pausedUntil) throw new SourceFailure("rate");
      for (let slots = 0; slots < MAX_SLOTS_YIELDED && this.#isOutranked(priority); slots++)
        await sleep(GAP_MS);
      const waitMs = await this.reserve({ gapMs: GAP_MS, burst });
      if (waitMs > 0) await sleep(waitMs);
    });
  }

  /** Sends nothing for a while, because TMDB has asked for that. */
  pause(ms: number): void {
    this.#pausedUntil = performance.now() + Math.min(ms, MAX_PAUSE_MS);
  }

  #isOutranked(priority: Priority): boolean {
    const higher = PRIORITIES.slice(0, PRIORITIES.indexOf(priority));
    return higher.some((name) => !this.#priorities[name].queue.isIdle);
  }
}
