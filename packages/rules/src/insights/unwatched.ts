import { totalOf } from "../statistics/figures";
import { copiesOf, itemsHolding } from "../statistics/owned-works";
import { dayNumber, type Finder, itemsOf, sumOf } from "./finding";
import { agree, counted, say } from "./sentence";

/** Below this share, an item that is not marked says nothing of whether it was watched. */
const MIN_SHARE_MARKED = 0.05;

/** A set counts only if none of it is watched, since its price is never divided. */
export const unwatched: Finder = ({ shelf, byPrice, today, currency, amount }) => {
  const marked = shelf.items.filter(({ watched }) => watched).length;
  if (marked < MIN_SHARE_MARKED * shelf.items.length) return undefined;
  const started = new Set(itemsHolding(copiesOf(shelf).filter(({ watched }) => watched)));
  const yearAgo = `${Number(today.slice(0, 4)) - 1}${today.slice(4)}`;
  const found = byPrice.filter(
    ({ item }) => item.purchaseDate !== null && item.purchaseDate < yearAgo && !started.has(item),
  );

  const items = itemsOf(found);
  const atHome = items.filter(({ lentTo }) => lentTo === null);
  const films = atHome.filter(({ tmdbId }) => tmdbId !== null);
  const choices = films.length > 0 ? films : atHome;
  const tonight = choices[dayNumber(today) % choices.length];
  if (!tonight || sumOf(found) === 0) return undefined;

  const runtime = totalOf({ ...shelf, items }, { measure: "runtime", currency });
  const isWhole = runtime.known === runtime.outOf;
  const hours = (isWhole ? Math.round : Math.floor)((runtime.figure ?? 0) / 60);
  const time = hours > 0 ? `, ${isWhole ? "" : "at least "}${counted(hours, "hour")}` : "";
  return {
    kind: "unwatched",
    sentence: say`${{ spent: amount(sumOf(found)) }} of what you bought over a year ago is unwatched: ${{ items: counted(items.length, "item") + time }}. ${agree(items, "Watch", "Start with")} ${{ title: tonight.title }} tonight.`,
    items: [tonight, ...items.filter((item) => item !== tonight)],
  };
};
