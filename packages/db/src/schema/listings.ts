import { sql } from "drizzle-orm";
import {
  char,
  check,
  customType,
  index,
  numeric,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";

import { MAX_LENGTH, MAX_LISTING_PHOTOS } from "@shelf/rules/limits";
import { LISTING_STATUSES, LISTING_TYPES } from "@shelf/rules/listing";
import type { SharedField } from "@shelf/rules/shared-item";

import { condition, formatColumns, instant, lengthBetween, packageColumns } from "./columns";
import { items } from "./items";
import { profiles } from "./profiles";

export const listingType = pgEnum("listing_type", LISTING_TYPES);
export const listingStatus = pgEnum("listing_status", LISTING_STATUSES);

/** A copy of what others may see of the item. A trigger renews it while the listing is active. */
const sharedColumns = {
  ...packageColumns,
  ...formatColumns,
  edition: text(),
  condition: condition().notNull(),
  region: text(),
} satisfies Record<SharedField, unknown>;

const tsvector = customType<{ data: string }>({ dataType: () => "tsvector" });
const titles = sql`title || ' ' || jsonb_path_query_array(contents, '$[*].title')::text`;

const searchColumns = {
  /** Of its own title and of its works': "Spider-Man" gives spider, man and spiderman. */
  titleWords: tsvector().generatedAlwaysAs(
    sql`array_to_tsvector(search_words(${titles}, ' ') || search_words(${titles}, ''))`,
  ),
  contentKeys: text()
    .array()
    .generatedAlwaysAs(sql`content_keys(title, contents)`),
};

export const listings = pgTable(
  "listings",
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Empty once the item is deleted, which withdraws the listing. */
    itemId: uuid().references(() => items.id, { onDelete: "set null" }),
    sellerId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: "cascade" }),
    type: listingType().notNull(),
    status: listingStatus().notNull().default("active"),
    price: numeric({ precision: 10, scale: 2 }),
    /** At first the item's. It does not follow the item, which would reprice the listing unseen. */
    currency: char({ length: 3 }).notNull(),
    tradeWants: text(),
    description: text().notNull().default(""),
    photoUrls: text().array().notNull().default([]),
    ...sharedColumns,
    ...searchColumns,
    createdAt: instant().notNull(),
  },
  (table) => {
    const live = sql`${table.status} IN ('active', 'reserved')`;
    const active = sql`${table.status} = 'active'`;
    return [
      uniqueIndex("one_live_listing").on(table.itemId).where(live),
      index("listings_by_item").on(table.itemId),
      index("listings_by_seller").on(table.sellerId, table.createdAt, table.id),
      index("listings_by_age").on(table.createdAt, table.id).where(active),
      index("listings_by_type").on(table.type, table.createdAt, table.id).where(active),
      index("listings_by_format").on(table.format, table.createdAt, table.id).where(active),
      index("listings_by_price").on(table.currency, table.price).where(active),
      index("listings_by_title")
        .using("gin", table.titleWords)
        .with({ fastupdate: "off" })
        .where(active),
      index("listings_by_first_key").on(sql`(${table.contentKeys}[1])`),
      index("listings_by_set_keys")
        .using("gin", table.contentKeys)
        .with({ fastupdate: "off" })
        .where(sql`cardinality(${table.contentKeys}) > 1`),
      check("live_listing_has_item", sql`${table.itemId} IS NOT NULL OR NOT (${live})`),
      check(
        "listing_price",
        sql`CASE WHEN ${table.type} = 'trade' THEN ${table.price} IS NULL ELSE coalesce(${table.price}, 0) >= 0.01 END`,
      ),
      check("listing_wants_length", lengthBetween(table.tradeWants, 1, MAX_LENGTH.tradeWants)),
      check(
        "listing_description_length",
        lengthBetween(table.description, 0, MAX_LENGTH.listingDescription),
      ),
      check(
        "listing_photo_count",
        sql`cardinality(${table.photoUrls}) <= ${sql.raw(`${MAX_LISTING_PHOTOS}`)}`,
      ),
    ];
  },
);

/** Photos that no listing has taken yet. */
export const uploads = pgTable(
  "uploads",
  {
    url: text().primaryKey(),
    ownerId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: "cascade" }),
    createdAt: instant().notNull(),
  },
  (table) => [index("uploads_by_owner").on(table.ownerId, table.createdAt)],
);
