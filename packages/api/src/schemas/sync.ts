import { z } from "zod";

import { PLANS } from "@shelf/rules/plan";

import { text } from "./common";
import { item, wish } from "./items";

export const syncCursor = z.object({
  epoch: text(100).optional().describe("From the last answer. Any other epoch starts afresh"),
  after: z.coerce.number<number>().int().min(0).optional().describe("The last answer's `upTo`"),
});
export type SyncCursor = z.infer<typeof syncCursor>;

export const changePage = z.object({
  epoch: z.string().describe("Changes when the server is restored from a backup"),
  after: z.int().describe("The version that this page follows; 0 is the start"),
  upTo: z.int(),
  more: z.boolean(),
  items: z.array(item),
  wishes: z.array(wish),
  removed: z.array(z.string()).describe("Ids of deleted items and wishes"),
  plan: z.enum(PLANS).describe("The plan in force"),
});
export type ChangePage = z.infer<typeof changePage>;
