import type {
  Listing,
  ListingEdit,
  ListingSearch,
  NewListing,
  Terms,
} from "@shelf/api/schemas/listings";
import type { Db } from "@shelf/db/database";
import { isSuspended } from "@shelf/db/queries/accounts";
import { withOwnerLock } from "@shelf/db/queries/collection";
import {
  findActiveListings,
  findListing,
  findOwnListings,
  insertListing,
  type ListingValues,
  updateListing,
  wishedKeys,
} from "@shelf/db/queries/listings";
import { findProfile } from "@shelf/db/queries/people";
import { DEFAULT_CURRENCY } from "@shelf/rules/currencies";
import { askingPriceProblem, asksPrice, isLive, takesTrades } from "@shelf/rules/listing";
import { pickShared } from "@shelf/rules/shared-item";

import { readItem } from "../collection/read";
import type { Infrastructure } from "../infrastructure";
import { pageOf, parseTimeCursor } from "../paging";
import { discardPhotos } from "../photos/files";
import { invalidInput, Refusal } from "../refusal";
import { refuseSuspended } from "../suspension";
import { otherSpellings } from "./other-spellings";
import { applyPhotoChanges } from "./uploads";

const PAGE_SIZE = 30;

interface ListingPage {
  listings: Listing[];
  nextCursor: string | null;
}

function listingPage(found: Listing[]): ListingPage {
  const { rows, nextCursor } = pageOf(found, PAGE_SIZE);
  return { listings: rows, nextCursor };
}

function checkedTerms({
  type,
  price = null,
  currency,
  tradeWants,
  description,
}: Terms & { currency: string }): Pick<ListingValues, keyof Terms> {
  const problem = askingPriceProblem(type, price);
  if (problem) throw invalidInput("price", problem);
  return {
    type,
    price: asksPrice(type) ? price : null,
    currency,
    tradeWants: (takesTrades(type) && tradeWants) || null,
    description: description ?? "",
  };
}

export async function listingById(db: Db, id: string): Promise<Listing> {
  const listing = await findListing(db, id);
  if (!listing) throw new Refusal("NOT_FOUND");
  return listing;
}

export async function sellersListing(db: Db, sellerId: string, id: string): Promise<Listing> {
  const listing = await listingById(db, id);
  if (listing.sellerId !== sellerId) throw new Refusal("FORBIDDEN");
  return listing;
}

type Changes = Partial<ListingValues> | undefined;

/**
 * Changes a listing under its seller's lock, so that it cannot race their other edits or the item's
 * deletion. The photos that it loses are deleted.
 */
export async function reviseListing(
  deps: Infrastructure,
  sellerId: string,
  id: string,
  changesTo: (listing: Listing, tx: Db) => Changes | Promise<Changes>,
): Promise<Listing> {
  const { before, after } = await withOwnerLock(deps.db, sellerId, async (tx) => {
    const listing = await sellersListing(tx, sellerId, id);
    const changes = await changesTo(listing, tx);
    if (changes) await updateListing(tx, id, changes);
    return { before: listing, after: await listingById(tx, id) };
  });
  const removed = before.photoUrls.filter((url) => !after.photoUrls.includes(url));
  await discardPhotos(deps, removed);
  return after;
}

export async function browseListings(
  deps: Infrastructure,
  viewerId: string,
  { query, wished, type, format, maxPrice, currency, cursor }: ListingSearch,
): Promise<ListingPage> {
  const filter = {
    holding: wished ? await wishedKeys(deps.db, viewerId) : undefined,
    types: type && [type, "sale_or_trade" as const],
    format,
    maxPrice,
    currency: currency ?? (maxPrice && DEFAULT_CURRENCY),
  };
  const find = (titles: string[]): Promise<Listing[]> =>
    findActiveListings(
      deps.db,
      viewerId,
      { ...filter, titles },
      PAGE_SIZE + 1,
      parseTimeCursor(cursor),
    );

  const asTyped = await find(query ? [query] : []);
  const spellings = query && asTyped.length === 0 ? otherSpellings(query) : [];
  return listingPage(spellings.length > 0 ? await find(spellings) : asTyped);
}

export async function ownListings(
  deps: Infrastructure,
  sellerId: string,
  { ended = false, cursor }: { ended?: boolean; cursor?: string },
): Promise<ListingPage> {
  return listingPage(
    await findOwnListings(deps.db, sellerId, ended, PAGE_SIZE + 1, parseTimeCursor(cursor)),
  );
}

/** An ended listing stays readable, since its chats lead to it. */
export async function readListing(
  deps: Infrastructure,
  viewerId: string,
  id: string,
): Promise<Listing> {
  const listing = await listingById(deps.db, id);
  const seller = await findProfile(deps.db, viewerId, listing.sellerId);
  if (seller?.isBlocked) throw new Refusal("BLOCKED");
  if (viewerId !== listing.sellerId && (await isSuspended(deps.db, listing.sellerId)))
    throw new Refusal("NOT_FOUND");
  return listing;
}

export function addListing(
  deps: Infrastructure,
  sellerId: string,
  input: NewListing,
): Promise<Listing> {
  const { id = crypto.randomUUID(), itemId } = input;
  return withOwnerLock(deps.db, sellerId, async (tx) => {
    await refuseSuspended(tx, sellerId);
    const existing = await findListing(tx, id);
    if (existing && existing.itemId !== itemId) throw new Refusal("ID_TAKEN");
    const item = await readItem({ ...deps, db: tx }, sellerId, itemId);
    if (existing) return existing;

    const terms = checkedTerms({ ...input, currency: input.currency ?? item.currency });
    if (item.listingId) throw new Refusal("ALREADY_LISTED");
    await insertListing(tx, {
      ...pickShared(item),
      ...terms,
      id,
      itemId,
      sellerId,
      photoUrls: await applyPhotoChanges(tx, sellerId, [], input),
      createdAt: deps.clock.now(),
    });
    return listingById(tx, id);
  });
}

export function editListing(
  deps: Infrastructure,
  sellerId: string,
  { id, status, ...edits }: ListingEdit,
): Promise<Listing> {
  const named = Object.entries(edits).filter(([, value]) => value !== undefined);
  return reviseListing(deps, sellerId, id, async (listing, tx) => {
    if (isLive(listing.status))
      return {
        ...checkedTerms({ ...listing, ...Object.fromEntries(named) }),
        photoUrls: await applyPhotoChanges(tx, sellerId, listing.photoUrls, edits),
        status,
      };
    const repeatsItsEnding = status === listing.status && named.length === 0;
    if (!repeatsItsEnding) throw new Refusal("LISTING_ENDED");
    return undefined;
  });
}
