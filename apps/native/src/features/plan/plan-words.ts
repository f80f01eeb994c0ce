import { counted, deviceLocale, numeral } from "@/lib/locale";
import { localDay, showDay } from "@shelf/rules/day";
import { deletesNeeded, FREE_ITEM_LIMIT } from "@shelf/rules/plan";

export const WHEN_PRO_ENDS = `Every item stays: you can still view, edit, delete and count it in Stats. Only new adds past ${FREE_ITEM_LIMIT}, exports and insights lock.`;

export const CHECKOUT_OFF = {
  message: "Checkout is turned off on this server",
  detail: "Whoever runs it can give your account Pro. It then unlocks here by itself.",
};

/** The day on which a moment falls, where the device is. */
export function dayOf(moment: string | Date): string {
  return showDay(localDay(new Date(moment)), deviceLocale);
}

/** "Alien", or "Alien and 39 more". */
export function nameFilms(films: readonly { title: string }[]): string {
  const title = films[0]?.title ?? "";
  return films.length > 1 ? `${title} and ${numeral(films.length - 1)} more` : title;
}

/** For a free shelf that is full, or over the limit since Pro ended. */
export function howToMakeRoom(itemCount: number): string {
  return `To add another, unlock Pro or delete ${counted(deletesNeeded(itemCount), "item")}.`;
}
