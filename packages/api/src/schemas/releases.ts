import { z } from "zod";

import { TYPED_BARCODE_LENGTH } from "@shelf/rules/barcode";
import { MAX_LENGTH } from "@shelf/rules/limits";
import { FORMATS } from "@shelf/rules/media";
import { RELEASE_STATUSES, SIGNALS } from "@shelf/rules/trust";

import { filmCard, format, id, instant, text, tmdbId, year } from "./common";
import { namedContents, packageCard, title } from "./contents";

/** Past the length of a clean edition, which fails a signal instead of being refused. */
const LONGEST_EDITION = 500;

export const typedBarcode = text(TYPED_BARCODE_LENGTH).describe(
  "EAN-13 or UPC-A; spaces and dashes are ignored",
);

export const newRelease = z
  .object({
    barcode: typedBarcode,
    tmdbId: tmdbId.nullish().describe("Short for contents of that one film"),
    contents: namedContents.min(1, "Name at least one work").optional(),
    title: title.optional().describe("What the case of a set or a season says"),
    format,
    extraFormats: z.array(format).max(FORMATS.length).optional(),
    edition: text(LONGEST_EDITION).trim().nullish(),
    editionYear: year.nullish(),
    region: text(MAX_LENGTH.region).trim().nullish(),
  })
  .refine((claim) => claim.tmdbId || claim.contents, {
    path: ["tmdbId"],
    message: "Give a tmdbId or contents",
  });
export type NewRelease = z.infer<typeof newRelease>;

export const release = packageCard.extend({
  id,
  barcode: z.string(),
  film: filmCard.nullable().describe("Empty unless it is one film that the movie database has"),
  format,
  extraFormats: z.array(format),
  edition: z.string().nullable().describe("One that is not clean is shown only to its submitter"),
  editionYear: z.int().nullable(),
  region: z.string().nullable(),
  submitters: z.int().describe("How many people claim these contents on this format"),
  status: z.enum(RELEASE_STATUSES),
  trustScore: z.int(),
  signals: z.array(z.object({ signal: z.enum(SIGNALS), passed: z.boolean() })),
  verifiedAt: instant.nullable().describe("When it was last found verified"),
  mayReverify: z.boolean().describe("The caller submitted it, or owns a linked item"),
  reverifyAt: instant.nullable().describe("When Re-verify is next allowed; empty for now"),
});
export type Release = z.infer<typeof release>;
