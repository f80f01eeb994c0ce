import { localDay, showDay } from "@shelf/rules/day";

import { deviceLocale, today } from "./locale";

/** "9:41 AM". */
export function clockTime(instant: string | number): string {
  return new Date(instant).toLocaleTimeString(deviceLocale, { hour: "numeric", minute: "2-digit" });
}

/** "Today", or the date, in the device's time zone. */
export function dayOf(instant: string): string {
  const day = localDay(new Date(instant));
  return day === today() ? "Today" : showDay(day, deviceLocale);
}

/** The time for something of today, and otherwise the date. */
export function timeOrDay(instant: string): string {
  return localDay(new Date(instant)) === today() ? clockTime(instant) : dayOf(instant);
}
