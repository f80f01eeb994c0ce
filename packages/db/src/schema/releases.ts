import { sql } from "drizzle-orm";
import {
  check,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  unique,
  uuid,
} from "drizzle-orm/pg-core";

import type { FilmCard } from "@shelf/rules/item";
import { RELEASE_STATUSES, type Signals } from "@shelf/rules/trust";

import { format, instant } from "./columns";
import { profiles } from "./profiles";

export const releaseStatus = pgEnum("release_status", RELEASE_STATUSES);

const claimed = {
  id: uuid().primaryKey().defaultRandom(),
  barcode: text().notNull(),
  format: format().notNull(),
  tmdbId: integer().notNull(),
  /** As the movie database last gave it. Empty when it has no such film. */
  film: jsonb().$type<FilmCard>(),
  edition: text(),
  editionYear: integer(),
  /** Emptied when the account is deleted. What it said of the barcode stays. */
  submittedBy: uuid().references(() => profiles.id, { onDelete: "set null" }),
};

/** Each person's word on a barcode and format. Rivals exist side by side here. */
export const submissions = pgTable(
  "submissions",
  { ...claimed, createdAt: instant().notNull() },
  (table) => [
    unique("one_submission_each").on(table.barcode, table.format, table.submittedBy),
    index("submissions_by_submitter").on(table.submittedBy),
    check("submission_barcode", sql`${table.barcode} ~ '^[0-9]{13}$'`),
  ],
);

/** The leading submission for a barcode and format, and how far it is trusted. */
export const releases = pgTable(
  "releases",
  {
    ...claimed,
    status: releaseStatus().notNull(),
    trustScore: integer().notNull(),
    signals: jsonb().$type<Signals>().notNull(),
    verifiedAt: instant(),
    /** When someone last used Re-verify. */
    reverifiedAt: instant(),
  },
  (table) => [
    unique("one_release_a_format").on(table.barcode, table.format),
    index("releases_by_submitter").on(table.submittedBy, table.status),
    check("release_barcode", sql`${table.barcode} ~ '^[0-9]{13}$'`),
    check("release_score", sql`${table.trustScore} BETWEEN 0 AND 100`),
  ],
);
