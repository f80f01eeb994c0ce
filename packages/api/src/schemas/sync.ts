import { JSON_SCHEMA_OUTPUT_REGISTRY, ZodToJsonSchemaConverter } from "@orpc/zod/zod4";
import { z } from "zod";

import { LIST_NAMES } from "@shelf/rules/fields";
import { MAX_SYNC_OPERATIONS } from "@shelf/rules/limits";
import { PLANS } from "@shelf/rules/plan";

import { type RefusalBody, type RefusalCode, REFUSALS } from "../errors";
import { id, instant, text } from "./common";
import { editStamp, item, wish } from "./items";

const version = z.coerce.number<number>().int().min(0).optional();
const now = instant.describe("The server's time, by which a device corrects its `editedAt`");

export const syncCursor = z.object({
  epoch: text(100).optional().describe("From the last answer. Any other epoch starts afresh"),
  after: version.describe(
    "The last answer's `upTo`. One that this database never gave starts afresh",
  ),
  removedAfter: version.describe(
    "Leaves out the deletions up to this version, unless the cursor starts afresh",
  ),
});
export type SyncCursor = z.infer<typeof syncCursor>;

const changePage = z.object({
  epoch: z.string().describe("Changes when the server is restored from a backup"),
  after: z.int().describe("The version that this page follows; 0 is the start"),
  upTo: z.int(),
  newest: z.int().describe("The owner's newest version, and the last page's `upTo`"),
  more: z.boolean(),
  items: z.array(item),
  wishes: z.array(wish),
  removed: z.array(z.string()).describe("Ids of deleted items and wishes"),
  plan: z.enum(PLANS).describe("The plan in force"),
  now,
});
export type ChangePage = z.infer<typeof changePage>;

/** A page goes out as the database wrote it: to parse, check and serialize it again doubles a pull's time. */
export const changePageJson = z.custom<Blob>();
const [, described] = new ZodToJsonSchemaConverter().convert(changePage, { strategy: "output" });
JSON_SCHEMA_OUTPUT_REGISTRY.add(changePageJson, { ...(described as object), not: undefined });

export const rowOperation = z.object({
  list: z.enum(LIST_NAMES),
  action: z.enum(["add", "edit", "remove"]),
  rowId: id,
  fields: z.looseObject({}).nullish().describe("The body of that list's POST or PATCH"),
  editedAt: editStamp.shape.editedAt,
});
export type RowOperation = z.infer<typeof rowOperation>;

const identified = z.looseObject({
  id: text(100).min(1).describe("Names its result, and makes a repeated edit harmless"),
});
const syncOperation = rowOperation.extend(identified.shape);
export type SyncOperation = z.infer<typeof syncOperation>;

export const syncBatch = z.object({
  operations: z
    .array(syncOperation.or(identified.describe("Any other operation gets an error of its own")))
    .max(MAX_SYNC_OPERATIONS, `Send at most ${MAX_SYNC_OPERATIONS} operations at a time`)
    // Otherwise oRPC reads a missing list as empty, and a misspelt body would succeed.
    .optional()
    .nonoptional("Give a list of operations"),
});

const refusal = z.object({
  code: z.enum(Object.keys(REFUSALS) as RefusalCode[]),
  status: z.int(),
  message: z.string(),
}) satisfies z.ZodType<RefusalBody>;

export const syncResults = z.object({
  results: z.array(z.object({ id: z.string(), error: refusal.optional() })).describe("In order"),
  now,
});
