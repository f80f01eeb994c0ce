import { FACTS_AGES } from "@shelf/rules/facts";

import type { Clock } from "../infrastructure";

const DAY_MS = 24 * 60 * 60 * 1000;

/** TMDB's terms allow its content to be kept for six months. These are in days. */
export const AGES = {
  discoverList: 0.25,
  /** Older rows are fetched again when they are next needed. */
  fresh: FACTS_AGES.fresh,
  /** A day short, since expiry runs only hourly. */
  row: FACTS_AGES.kept - 1,
  /** With the month that a device may then keep it, a picture stays within 180. */
  picture: 149,
  pictureOnDevice: 30,
} as const;

export function daysAgo(clock: Clock, days: number): Date {
  return new Date(clock.now().getTime() - days * DAY_MS);
}

/** YYYY-MM-DD, in UTC. */
export function today(clock: Clock): string {
  return clock.now().toISOString().slice(0, 10);
}
