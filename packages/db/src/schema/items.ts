import { type SQL, sql } from "drizzle-orm";
import {
  type AnyPgColumn,
  bigint,
  boolean,
  char,
  check,
  date,
  index,
  integer,
  json,
  jsonb,
  numeric,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core";

import { FILM_YEARS, MAX_LENGTH, MAX_TAGS, MAX_WORKS } from "@shelf/rules/limits";

import { condition, format, instant, lengthBetween, packageColumns } from "./columns";
import { profiles } from "./profiles";
import { releases } from "./releases";

const owned = {
  ownerId: uuid()
    .notNull()
    .references(() => profiles.id, { onDelete: "cascade" }),
};

/**
 * The versions that each write gave, recorded by a trigger. None is ever given twice, so a device
 * whose cursor is in no range has seen writes that this database has lost.
 */
export const versionRanges = pgTable(
  "version_ranges",
  {
    ...owned,
    first: bigint({ mode: "number" }).notNull(),
    last: bigint({ mode: "number" }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.last] })],
);

const versioned = {
  ...owned,
  /** Set by a trigger at every write. Devices ask for what is newer than the last one they saw. */
  version: bigint({ mode: "number" }).notNull().default(0),
};

/** The works are copied in, with no key to the movie cache, so that the owner's record outlives it. */
const rowColumns = {
  id: uuid().primaryKey().defaultRandom(),
  ...versioned,
  ...packageColumns,
  /**
   * The row as the API shows it, built by a trigger at every write. A large pull would otherwise spend
   * most of its time building it. A field missing from the trigger fails the output schema of each read.
   */
  apiJson: json(),
  /** When each field, or group of fields, was last edited, in milliseconds. */
  stamps: jsonb().$type<Record<string, number>>().notNull().default({}),
  /** The latest edits applied, so that a repeat of one is known. */
  editIds: uuid().array().notNull().default([]),
  /** When the collector saved it, which is before the server heard of it if they were offline. */
  createdAt: instant().notNull(),
  /** The server's time at the owner's latest write. No stamp is later. */
  updatedAt: instant().notNull(),
};

function fitsInPackage(contents: AnyPgColumn): SQL {
  return sql`jsonb_array_length(${contents}) <= ${sql.raw(`${MAX_WORKS}`)}`;
}

export const items = pgTable(
  "items",
  {
    ...rowColumns,
    tmdbId: integer(),
    format: format().notNull(),
    edition: text(),
    condition: condition().notNull().default("good"),
    purchasePrice: numeric({ precision: 10, scale: 2 }),
    estimatedValue: numeric({ precision: 10, scale: 2 }),
    currency: char({ length: 3 }).notNull().default("USD"),
    purchaseDate: date(),
    notes: text().notNull().default(""),
    barcode: text(),
    releaseId: uuid().references(() => releases.id, { onDelete: "set null" }),
    listingId: uuid(),
    extraFormats: format().array().notNull().default([]),
    store: text(),
    location: text(),
    region: text(),
    tags: text().array().notNull().default([]),
    watched: boolean().notNull().default(false),
    lentTo: text(),
    importId: uuid(),
  },
  (table) => [
    index("items_by_version").on(table.ownerId, table.version),
    index("items_by_age").on(table.ownerId, table.createdAt, table.id),
    index("items_by_release")
      .on(table.releaseId)
      .where(sql`${table.releaseId} IS NOT NULL`),
    index("items_by_barcode")
      .on(table.ownerId, table.barcode)
      .where(sql`${table.barcode} IS NOT NULL`),
    check("item_title_length", lengthBetween(table.title, 1, MAX_LENGTH.title)),
    check("item_edition_length", lengthBetween(table.edition, 1, MAX_LENGTH.edition)),
    check("item_notes_length", lengthBetween(table.notes, 0, MAX_LENGTH.notes)),
    check(
      "item_year",
      sql`${table.year} BETWEEN ${sql.raw(`${FILM_YEARS.first} AND ${FILM_YEARS.last}`)}`,
    ),
    check("item_amounts", sql`${table.purchasePrice} >= 0 AND ${table.estimatedValue} >= 0`),
    check("item_currency", sql`${table.currency} ~ '^[A-Z]{3}$'`),
    check("item_barcode", sql`${table.barcode} ~ '^[0-9]{13}$'`),
    check("item_contents", fitsInPackage(table.contents)),
    check("item_extra_formats", sql`${table.format} <> ALL (${table.extraFormats})`),
    check("item_store_length", lengthBetween(table.store, 1, MAX_LENGTH.store)),
    check("item_location_length", lengthBetween(table.location, 1, MAX_LENGTH.location)),
    check("item_region_length", lengthBetween(table.region, 1, MAX_LENGTH.region)),
    check("item_lent_to_length", lengthBetween(table.lentTo, 1, MAX_LENGTH.lentTo)),
    check("item_tags", sql`cardinality(${table.tags}) <= ${sql.raw(`${MAX_TAGS}`)}`),
  ],
);

export const wishes = pgTable(
  "wishes",
  {
    ...rowColumns,
    tmdbId: integer(),
    preferredFormat: format(),
    note: text().notNull().default(""),
  },
  (table) => [
    index("wishes_by_version").on(table.ownerId, table.version),
    index("wishes_by_age").on(table.ownerId, table.createdAt, table.id),
    check("wish_title_length", lengthBetween(table.title, 1, MAX_LENGTH.title)),
    check("wish_note_length", lengthBetween(table.note, 0, MAX_LENGTH.wishNote)),
    check("wish_contents", fitsInPackage(table.contents)),
  ],
);

/** The ids of deleted items and wishes. They tell devices of the deletion, and keep it final. */
export const tombstones = pgTable(
  "tombstones",
  {
    ...versioned,
    id: uuid().notNull(),
    /** The row that this one was merged into, or the item that this wish became. */
    replacedBy: uuid(),
  },
  (table) => [
    primaryKey({ columns: [table.id, table.ownerId] }),
    index("tombstones_by_version").on(table.ownerId, table.version),
  ],
);
