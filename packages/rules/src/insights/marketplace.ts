import type { Item } from "../item";
import { isBetterFormat } from "../media";
import { toHundredths } from "../money";
import { includesAll } from "../ownership";
import { completionOf } from "../statistics/completion";
import { ownedTwice } from "../statistics/owned-twice";
import { type Finder, itemsOf, roughly, sumOf } from "./finding";
import { agree, counted, eitherOf, say } from "./sentence";

const ALSO_OWNED = ["in a set", "on a better format", "on the same format"] as const;

function howAlsoOwned(spare: Item, bestFirst: readonly Item[]): (typeof ALSO_OWNED)[number] {
  const kept = bestFirst.find((other) => includesAll(other, spare)) ?? spare;
  if (kept.contents.length > Math.max(1, spare.contents.length)) return "in a set";
  return isBetterFormat(kept.format, spare.format) ? "on a better format" : "on the same format";
}

/** A price paid years ago says little of what a disc fetches now, so the sentence names its basis. */
function basisOf(items: readonly Item[]): string {
  const estimated = items.filter(({ estimatedValue }) => estimatedValue !== null).length;
  if (estimated === 0) return "if you got back what you paid";
  return estimated === items.length
    ? "at your own estimates"
    : "at your estimates or what you paid";
}

/** What is listed or lent is neither spare, nor the copy that its owner would keep. */
export const spareItems: Finder = ({ shelf, byValue, amount }) => {
  const staying = shelf.items.filter(
    ({ listingId, lentTo }) => listingId === null && lentTo === null,
  );
  const reasons = new Map(
    ownedTwice({ items: staying }).flatMap(({ items, spare }) =>
      spare.map((item) => [item, howAlsoOwned(item, items)] as const),
    ),
  );
  const spares = byValue.filter(({ item, figure }) => figure > 0 && reasons.has(item));
  const total = roughly(sumOf(spares));
  if (total === 0) return undefined;
  const ways = ALSO_OWNED.filter((way) => spares.some(({ item }) => reasons.get(item) === way));
  return {
    kind: "doubles",
    sentence: say`Selling ${{ items: counted(spares.length, "item") }} that you also own ${eitherOf(ways)} would bring about ${{ total: amount(total) }}, ${basisOf(itemsOf(spares))}.`,
    items: itemsOf(spares),
  };
};

/** Films complete a franchise only if all that it lacks are for sale. */
export const forSale: Finder = ({ shelf, offers, today, currency, amount }) => {
  const offerOf = new Map(
    offers.filter((offer) => offer.currency === currency).map((offer) => [offer.tmdbId, offer]),
  );
  if (offerOf.size === 0) return undefined;
  const started = completionOf(shelf, today)
    .incomplete.filter(({ kind }) => kind === "franchise")
    .map((franchise) => ({
      ...franchise,
      offered: franchise.missing.flatMap(({ tmdbId }) => offerOf.get(tmdbId ?? 0) ?? []),
    }))
    .filter(({ offered }) => offered.length > 0);
  const completed = started.filter(({ offered, missing }) => offered.length === missing.length);
  const franchises = completed.length > 0 ? completed : started;
  const found = franchises
    .flatMap(({ offered }) => offered)
    .sort((a, b) => toHundredths(a.price) - toHundredths(b.price));
  if (!found[0]) return undefined;

  const which = agree(
    franchises,
    `your ${franchises[0]?.name} franchise`,
    `${counted(franchises.length)} of your franchises`,
  );
  return {
    kind: "for-sale",
    sentence: say`${{ films: counted(found.length, "film") }} ${completed.length > 0 ? "that would complete" : "missing from"} ${{ franchises: which }} ${agree(found, "is for sale now, at", "are for sale now, from")} ${{ price: amount(toHundredths(found[0].price)) }}.`,
    items: [...new Set(franchises.flatMap(({ parts }) => parts.flatMap(({ item }) => item ?? [])))],
    listingIds: [...new Set(found.map(({ listingId }) => listingId))],
  };
};
