import { toHundredths } from "./money";

export const LISTING_TYPES = ["sale", "trade", "sale_or_trade"] as const;
export type ListingType = (typeof LISTING_TYPES)[number];

export const LISTING_STATUSES = ["active", "reserved", "closed", "withdrawn"] as const;
export type ListingStatus = (typeof LISTING_STATUSES)[number];

export const REPORT_KINDS = ["user", "listing", "message"] as const;
export type ReportKind = (typeof REPORT_KINDS)[number];

/** A live listing is its item's only one. Any other has ended for good. */
export function isLive(status: ListingStatus): boolean {
  return status === "active" || status === "reserved";
}

export function asksPrice(type: ListingType): boolean {
  return type !== "trade";
}

export function takesTrades(type: ListingType): boolean {
  return type !== "sale";
}

/** The sentence to show beside the price, or nothing when it is fine. */
export function askingPriceProblem(type: ListingType, price: string | null): string | undefined {
  if (!asksPrice(type)) return undefined;
  if (price === null) return "Enter your asking price";
  return toHundredths(price) < 1 ? "Ask at least 0.01" : undefined;
}
