import type { Clock } from "@shelf/core/infrastructure";

export const MINUTE = 60_000;
export const DAY = 24 * 60 * MINUTE;

/** Runs like the real clock, from wherever it was last put. */
export class MovableClock implements Clock {
  #offset = 0;

  now(): Date {
    return new Date(Date.now() + this.#offset);
  }

  advance(milliseconds: number): void {
    this.#offset += milliseconds;
  }

  set(time: Date | string): void {
    this.#offset = new Date(time).getTime() - Date.now();
  }
}
