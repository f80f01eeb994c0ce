import { sql } from "drizzle-orm";
import {
  boolean,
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

import { RELEASE_STATUSES, type Signals } from "@shelf/rules/trust";

import { formatColumns, instant, packageColumns } from "./columns";
import { profiles } from "./profiles";

export const releaseStatus = pgEnum("release_status", RELEASE_STATUSES);

const claimed = {
  id: uuid().primaryKey().defaultRandom(),
  barcode: text().notNull(),
  ...packageColumns,
  ...formatColumns,
  edition: text(),
  editionYear: integer(),
  region: text(),
  /** Emptied when the account is deleted. What it said of the barcode stays. */
  submittedBy: uuid().references(() => profiles.id, { onDelete: "set null" }),
};

/** Each person's one claim on a barcode. Claims that disagree are all kept. */
export const submissions = pgTable(
  "submissions",
  {
    ...claimed,
    /** The movie database had every one of its works when it was last asked. */
    worksFound: boolean().notNull().default(true),
    /** Made only by saving an item, so it is withdrawn with that item. */
    fromItem: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    unique("one_submission_each").on(table.barcode, table.submittedBy),
    index("submissions_by_submitter").on(table.submittedBy),
    check("submission_barcode", sql`${table.barcode} ~ '^[0-9]{13}$'`),
  ],
);

/** The leading submission for a barcode and format, and how far it is trusted. */
export const releases = pgTable(
  "releases",
  {
    ...claimed,
    /** How many people claim these contents on this format. Only the upgrade from 1.0.0 leaves a 0. */
    submitters: integer().notNull().default(1),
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
