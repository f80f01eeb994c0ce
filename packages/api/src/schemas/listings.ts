import { z } from "zod";

import { MAX_LENGTH } from "@shelf/rules/limits";
import { LISTING_STATUSES, LISTING_TYPES } from "@shelf/rules/listing";

import { collectorCard, currency, cursor, format, id, instant, money, text } from "./common";
import { sharedItem } from "./shared-item";

const listingType = z.enum(LISTING_TYPES);
const listingStatus = z.enum(LISTING_STATUSES);

export const listing = sharedItem.extend({
  itemId: z.string().nullable(),
  sellerId: z.string(),
  seller: collectorCard.extend({ isPublic: z.boolean() }),
  type: listingType,
  status: listingStatus,
  price: z.string().nullable(),
  currency: z.string(),
  tradeWants: z.string().nullable(),
  description: z.string(),
  /** Paths on this server. */
  photoUrls: z.array(z.string()),
  createdAt: instant,
});
export type Listing = z.infer<typeof listing>;

const photoUrls = z.array(text(200)).max(100).optional();

const terms = z.object({
  type: listingType,
  price: money.nullish().describe("At least 0.01. A trade keeps none"),
  currency: currency.optional().describe("At first the item's"),
  tradeWants: text(MAX_LENGTH.tradeWants).trim().nullish().describe("A sale keeps none"),
  description: text(MAX_LENGTH.listingDescription).trim().nullish(),
});
export type Terms = z.infer<typeof terms>;

export const newListing = terms.extend({
  id: id.optional().describe("Chosen by the caller, so that a repeated request lists nothing"),
  itemId: id,
  addPhotos: photoUrls.describe("URLs from POST /photos"),
});
export type NewListing = z.infer<typeof newListing>;

export const listingEdit = terms.partial().extend({
  id,
  status: listingStatus.optional().describe("Closed (sold or traded) and withdrawn are final"),
  addPhotos: newListing.shape.addPhotos,
  removePhotos: photoUrls.describe("URLs; one that the listing lacks is ignored"),
});
export type ListingEdit = z.infer<typeof listingEdit>;

export const listingSearch = z.object({
  query: text(MAX_LENGTH.searchQuery)
    .trim()
    .optional()
    .describe("Words of a title, also of one inside a set. The last may be half typed"),
  wished: z
    .boolean()
    .optional()
    .describe("Only those that hold a film or season on the caller's wishlist"),
  type: listingType.optional().describe("Sale and trade each include sale_or_trade"),
  format: format.optional(),
  maxPrice: money.optional().describe("Matches only listings priced in `currency`"),
  currency: currency.optional().describe("USD when only maxPrice is given"),
  cursor,
});
export type ListingSearch = z.infer<typeof listingSearch>;

export const photoFile = z.file("Send a JPEG, PNG or WebP file as multipart form data");
