import { price } from "@/lib/locale";
import type { Tone } from "@/ui/palette";
import type { Listing } from "@shelf/api/schemas/listings";
import type { ListingType } from "@shelf/rules/listing";

export const OFFER_NAMES: Record<ListingType, string> = {
  sale: "For sale",
  trade: "For trade",
  sale_or_trade: "For sale or trade",
};

export const DEAL_NAMES: Record<ListingType, string> = {
  sale: "Sold",
  trade: "Traded",
  sale_or_trade: "Sold or traded",
};

/** The price, or "Trade" where there is none. */
export function priceLabelOf(listing: Listing): string {
  return listing.price === null ? "Trade" : price(listing.price, listing.currency);
}

/** Nothing for an active listing. */
export function statusLabelOf({
  status,
  type,
}: Listing): { label: string; tone: Tone } | undefined {
  const labels = {
    active: undefined,
    reserved: { label: "Reserved", tone: "info" },
    closed: { label: DEAL_NAMES[type], tone: "good" },
    withdrawn: { label: "Withdrawn", tone: "quiet" },
  } as const;
  return labels[status];
}
