import { z } from "zod";

import { TYPED_BARCODE_LENGTH } from "@shelf/rules/barcode";
import { RELEASE_STATUSES, SIGNALS } from "@shelf/rules/trust";

import { filmCard, format, id, instant, text, tmdbId, year } from "./common";

/** Past the length of a clean edition, which fails a signal instead of being refused. */
const LONGEST_EDITION = 500;

export const typedBarcode = text(TYPED_BARCODE_LENGTH).describe(
  "EAN-13 or UPC-A; spaces and dashes are ignored",
);

export const newRelease = z.object({
  barcode: typedBarcode,
  tmdbId,
  format,
  edition: text(LONGEST_EDITION).trim().nullish(),
  editionYear: year.nullish(),
});
export type NewRelease = z.infer<typeof newRelease>;

export const release = z.object({
  id,
  barcode: z.string(),
  tmdbId: z.int(),
  film: filmCard.nullable().describe("Empty when the movie database has no such film"),
  format,
  edition: z.string().nullable().describe("One that is not clean is shown only to its submitter"),
  editionYear: z.int().nullable(),
  status: z.enum(RELEASE_STATUSES),
  trustScore: z.int(),
  signals: z.array(z.object({ signal: z.enum(SIGNALS), passed: z.boolean() })),
  verifiedAt: instant.nullable().describe("When it was last found verified"),
  mayReverify: z.boolean().describe("The caller submitted it, or owns a linked item"),
  reverifyAt: instant.nullable().describe("When Re-verify is next allowed; empty for now"),
});
export type Release = z.infer<typeof release>;
