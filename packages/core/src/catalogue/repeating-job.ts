import { setTimeout as sleep } from "node:timers/promises";

import { type Backoff, retryDelay } from "@shelf/rules/backoff";
import { SourceFailure } from "@shelf/tmdb/source";

import type { CatalogueContext } from "./context";

const BACKOFF: Backoff = { firstMs: 1000, longestMs: 60_000 };

/** Background work that runs at an interval, and with backoff after a failure. */
export class RepeatingJob {
  #wake = new AbortController();

  constructor(
    private readonly intervalMs: number,
    private readonly work: () => Promise<void>,
  ) {}

  /** Runs the work now, or once more as soon as it ends. */
  wake(): void {
    this.#wake.abort();
  }

  async runUntil(stop: AbortSignal, { log, guard }: CatalogueContext): Promise<void> {
    stop.addEventListener("abort", () => this.wake());
    for (let failures = 0; !stop.aborted;) {
      this.#wake = new AbortController();
      try {
        await this.work();
        failures = 0;
      } catch (error) {
        if (stop.aborted) return;
        if (error instanceof SourceFailure) guard.report(error);
        else log.warn({ err: error }, "A catalogue job failed, and will be tried again");
        failures += 1;
      }
      const waitMs = failures > 0 ? retryDelay(BACKOFF, failures, Math.random()) : this.intervalMs;
      await sleep(waitMs, undefined, { signal: this.#wake.signal }).catch(() => {});
    }
  }
}
