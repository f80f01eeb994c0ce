import { deviceLocale, typedAmount } from "@/lib/locale";
import type { Listing, Terms } from "@shelf/api/schemas/listings";
import { askingPriceProblem, asksPrice, type ListingType } from "@shelf/rules/listing";
import { editableAmount } from "@shelf/rules/money";

import type { DraftPhoto } from "./listing-saver";

/** The form's fields, as typed. */
interface ListingValues {
  type: ListingType;
  price: string;
  currency: string;
  tradeWants: string;
  description: string;
  photos: DraftPhoto[];
}

export function valuesOf(listing: Partial<Listing> & { currency: string }): ListingValues {
  return {
    type: listing.type ?? "sale",
    price: editableAmount(listing.price ?? null, deviceLocale),
    currency: listing.currency,
    tradeWants: listing.tradeWants ?? "",
    description: listing.description ?? "",
    photos: listing.photoUrls?.map((url) => ({ key: url, uri: url })) ?? [],
  };
}

export function termsOf({ type, price, currency, tradeWants, description }: ListingValues): Terms {
  return { type, price: typedAmount(price, currency).value, currency, tradeWants, description };
}

export function priceProblem({ type, price, currency }: ListingValues): string | undefined {
  const { value, problem } = typedAmount(price, currency);
  return asksPrice(type) ? (problem ?? askingPriceProblem(type, value)) : undefined;
}
