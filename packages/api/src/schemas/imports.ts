import { z } from "zod";

import { DATE_ORDERS } from "@shelf/rules/day";
import { LIST_NAMES } from "@shelf/rules/fields";
import { LEFT_OUT_NAMES, MEANING_NAMES, SOURCE_NAMES } from "@shelf/rules/imports";

import { condition, currency, format, id, instant } from "./common";
import { packageCard } from "./contents";
import { item } from "./items";

function keyOf<Key extends string>(names: Record<Key, string>): z.ZodEnum<{ [K in Key]: K }> {
  return z.enum(Object.keys(names) as Key[]);
}

const list = z.enum(LIST_NAMES);

export const columnChoice = z.object({ id: z.string(), meaning: keyOf(MEANING_NAMES) });
export type ColumnChoice = z.infer<typeof columnChoice>;

export const locale = z
  .string()
  .regex(/^[a-z]{2,3}([-_][a-z]{4})?([-_]([a-z]{2}|\d{3}))?$/i, "Use a locale such as en-US")
  .overwrite((tag) => tag.replaceAll("_", "-"));

/** For what a file leaves open. None overrules what a row says. */
export const importAnswers = z.object({
  list,
  currency,
  format: format.nullable(),
  condition: condition.nullable(),
  dateOrder: z.enum(DATE_ORDERS).describe("At first, the locale's"),
});
export type ImportAnswers = z.infer<typeof importAnswers>;

/** What was understood of a file. */
const importReading = z.object({
  source: keyOf(SOURCE_NAMES),
  totals: z
    .object({
      fileRows: z.int(),
      items: z.int(),
      wishes: z.int(),
      inSets: z.int().describe("Rows that became part of another row's package"),
      extraCopies: z.int().describe("Items that a quantity above one added"),
      paid: z.array(z.object({ currency: z.string(), amount: z.string() })),
    })
    .describe("fileRows + extraCopies = items + wishes + inSets + all that is left out"),
  leftOut: z.array(
    z.object({ reason: keyOf(LEFT_OUT_NAMES), count: z.int(), examples: z.array(z.string()) }),
  ),
  columns: z
    .array(
      columnChoice.extend({
        sheet: z.string().nullable(),
        heading: z.string().describe("Empty where the file has none"),
        samples: z.array(z.string()),
      }),
    )
    .describe("Empty unless the file is a sheet"),
  answers: importAnswers,
  open: z
    .object({
      list: z.int(),
      currency: z.int(),
      format: z.int(),
      condition: z.int(),
      dateOrder: z.int(),
    })
    .describe("How many rows each answer decides. At 0 there is nothing to ask"),
});
export type ImportReading = z.infer<typeof importReading>;

export const importCard = importReading.pick({ source: true, totals: true }).extend({
  id,
  name: z.string().describe("The file's"),
  fingerprint: z.string().describe("Equal for imports of the same file"),
  createdAt: instant,
  status: z
    .enum(["working", "ready", "failed", "expired"])
    .describe("An expired import no longer has its rows"),
  problem: z.string().optional(),
  progress: z.object({ matched: z.int(), total: z.int() }),
});
export type ImportCard = z.infer<typeof importCard>;

export const importSummary = importCard.extend(importReading.shape).extend({
  revision: z.string().describe("When it changes, fetch the rows again from the start"),
  degraded: z.boolean().describe("TMDB failed for some rows, so matching later may do better"),
});
export type ImportSummary = z.infer<typeof importSummary>;

const draft = item
  .omit({ id: true, tmdbId: true, updatedAt: true, releaseId: true, listingId: true })
  .partial()
  .required({ title: true });
export type Draft = z.infer<typeof draft>;

export const importRow = z.object({
  id: id.describe("To add it under, so that a repeat adds nothing. It outlasts a new revision"),
  line: z.int().describe("Its row in the sheet, or its place in the file"),
  list,
  verdict: z.enum(["sure", "unsure", "unmatched"]),
  draft: draft.describe("A body for POST /items. It has contents as far as they are sure"),
  candidates: z
    .array(packageCard.omit({ tmdbId: true }))
    .describe("Best first. Empty for a row that is sure"),
  unread: z
    .array(z.object({ heading: z.string(), text: z.string(), problem: z.string() }))
    .describe("Cells that could not be read. Each is kept in the draft's notes"),
});
export type ImportRow = z.infer<typeof importRow>;
