import type { Logger } from "pino";

import { SourceFailure } from "@shelf/tmdb/source";

export const NO_ANSWER = Symbol("no answer");
export type Answer<Value> = Value | typeof NO_ANSWER;

/** Leaves time to answer from the cache within two seconds. */
export const INTERACTIVE_TIMEOUT_MS = 1600;
const LOG_INTERVAL_MS = 60_000;

/** Turns TMDB's failures into a value, and keeps an outage from flooding the log. */
export class TmdbGuard {
  #tokenLogged = false;
  #nextLogAt = 0;

  constructor(
    private readonly log: Logger,
    private readonly stop: AbortSignal,
  ) {}

  /** A call that misses the deadline goes on, so that its films are cached for the retry. */
  async ask<Value>(call: Promise<Value>, deadline?: number): Promise<Answer<Value>> {
    const answer = call.catch((error: unknown): typeof NO_ANSWER => {
      if (!(error instanceof SourceFailure)) throw error;
      this.report(error);
      return NO_ANSWER;
    });
    if (deadline === undefined) return answer;

    const late = Promise.withResolvers<typeof NO_ANSWER>();
    const timer = setTimeout(late.resolve, Math.max(0, deadline - performance.now()), NO_ANSWER);
    return Promise.race([answer, late.promise]).finally(() => clearTimeout(timer));
  }

  report({ kind }: SourceFailure): void {
    if (this.stop.aborted) return;
    if (kind === "token") {
      if (!this.#tokenLogged)
        this.log.error("TMDB refuses TMDB_TOKEN; only cached films are found");
      this.#tokenLogged = true;
    } else if (performance.now() >= this.#nextLogAt) {
      this.#nextLogAt = performance.now() + LOG_INTERVAL_MS;
      this.log.warn({ kind }, "TMDB gave no answer; serving cached films");
    }
  }
}
