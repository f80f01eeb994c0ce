import { and, desc, eq, getTableColumns, inArray, lte, not, or, type SQL, sql } from "drizzle-orm";

import type { Offer } from "@shelf/rules/insights/finding";
import type { ListingType } from "@shelf/rules/listing";
import type { Format } from "@shelf/rules/media";
import { withFilmId } from "@shelf/rules/shared-item";

import type { Db } from "../database";
import { wishes } from "../schema/items";
import { listings } from "../schema/listings";
import { profiles } from "../schema/profiles";
import { blockedBetween } from "./blocks";
import { cardColumns, type CardRow } from "./cards";
import type { TimeCursor } from "./collection";

const { titleWords, contentKeys, ...shownColumns } = getTableColumns(listings);

export type ListingValues = typeof listings.$inferInsert;
export type ListingRow = Omit<
  typeof listings.$inferSelect,
  "createdAt" | "titleWords" | "contentKeys"
> & {
  tmdbId: number | null;
  createdAt: string;
  seller: CardRow & { isPublic: boolean };
};

export interface ListingFilter {
  types?: ListingType[];
  format?: Format;
  currency?: string;
  maxPrice?: string;
  /** A listing must have all the words of one. With none, any title will do. */
  titles: string[];
  /** From `wishedKeys`. A listing must hold at least one. */
  holding?: string[];
}

async function newestWhere(
  db: Db,
  size: number,
  after: TimeCursor | undefined,
  ...tests: (SQL | undefined)[]
): Promise<ListingRow[]> {
  const older =
    after && sql`(${listings.createdAt}, ${listings.id}) < (${after.createdAt}, ${after.id})`;
  const found = await db
    .select({ listing: shownColumns, seller: { ...cardColumns, isPublic: profiles.isPublic } })
    .from(listings)
    .innerJoin(profiles, eq(profiles.id, listings.sellerId))
    .where(and(older, ...tests))
    .orderBy(desc(listings.createdAt), desc(listings.id))
    .limit(size);
  return found.map(({ listing, seller }) => ({
    ...withFilmId(listing),
    seller,
    createdAt: listing.createdAt.toISOString(),
  }));
}

export async function findListing(db: Db, id: string): Promise<ListingRow | undefined> {
  const [listing] = await newestWhere(db, 1, undefined, eq(listings.id, id));
  return listing;
}

/** `= ANY` hashes the keys, while `&&` compares every pair, so only sets are left to that. */
function holdsAny(keys: string[]): SQL {
  const wanted = sql`${sql.param(keys)}::text[]`;
  return sql`(${contentKeys}[1] = ANY (${wanted})
    OR cardinality(${contentKeys}) > 1 AND ${contentKeys} && ${wanted})`;
}

/** Needs the seller's profile joined. */
function isOpenTo(viewerId: string): SQL | undefined {
  return and(
    sql`${listings.status} = 'active'`,
    not(profiles.suspended),
    not(blockedBetween(viewerId, listings.sellerId)),
  );
}

export function findActiveListings(
  db: Db,
  viewerId: string,
  { types, format, currency, maxPrice, titles, holding }: ListingFilter,
  size: number,
  after?: TimeCursor,
): Promise<ListingRow[]> {
  return newestWhere(
    db,
    size,
    after,
    isOpenTo(viewerId),
    types && inArray(listings.type, types),
    format && eq(listings.format, format),
    currency ? eq(listings.currency, currency) : undefined,
    maxPrice ? lte(listings.price, maxPrice) : undefined,
    or(...titles.map((title) => sql`${titleWords} @@ search_query(${title})`)),
    holding && holdsAny(holding),
  );
}

/** For each of the films and each currency, the cheapest listing that holds it. */
export async function findCheapestOffers(
  db: Db,
  viewerId: string,
  filmIds: number[],
): Promise<Offer[]> {
  const keys = filmIds.map((tmdbId) => `${tmdbId}:film`);
  const { rows } = await db.execute<Pick<Offer, keyof Offer>>(sql`
    SELECT DISTINCT ON (key, currency)
      split_part(key, ':', 1)::int AS "tmdbId", ${listings.id} AS "listingId", price::text, currency
    FROM ${listings} JOIN ${profiles} ON ${profiles.id} = ${listings.sellerId}, unnest(${contentKeys}) key
    WHERE ${isOpenTo(viewerId)} AND price IS NOT NULL
      AND ${holdsAny(keys)} AND key = ANY (${sql.param(keys)}::text[])
    ORDER BY key, currency, ${listings.price}, ${listings.id}`);
  return rows;
}

/** Read apart from the listings, so that the planner sees the keys and can tell rare from common. */
export async function wishedKeys(db: Db, ownerId: string): Promise<string[]> {
  const wished = await db
    .select({ key: sql<string>`unnest(content_keys(${wishes.title}, ${wishes.contents}))` })
    .from(wishes)
    .where(eq(wishes.ownerId, ownerId));
  return wished.map(({ key }) => key);
}

export function findOwnListings(
  db: Db,
  sellerId: string,
  ended: boolean,
  size: number,
  after?: TimeCursor,
): Promise<ListingRow[]> {
  const live = inArray(listings.status, ["active", "reserved"]);
  return newestWhere(db, size, after, eq(listings.sellerId, sellerId), ended ? not(live) : live);
}

export async function insertListing(db: Db, values: ListingValues): Promise<void> {
  await db.insert(listings).values(values);
}

export async function updateListing(
  db: Db,
  id: string,
  values: Partial<ListingValues>,
): Promise<void> {
  await db.update(listings).set(values).where(eq(listings.id, id));
}
