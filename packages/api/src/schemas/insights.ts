import { z } from "zod";

import { INSIGHT_KINDS } from "@shelf/rules/insights/kinds";

import { id, instant } from "./common";

export const insightKind = z.enum(INSIGHT_KINDS);

const insight = z.object({
  id,
  kind: insightKind,
  text: z.string(),
  /** The first 1,000 of the items that it is about. */
  itemIds: z.array(id),
  itemCount: z.int(),
  /** Cheapest first. */
  listingIds: z.array(id),
});
export type Insight = z.infer<typeof insight>;

export const insightReport = z.object({
  /** Most pressing first. Empty for an empty shelf. */
  insights: z.array(insight),
  dismissedCount: z.int(),
  writer: z.enum(["built-in", "model"]),
  generatedAt: instant,
});
export type InsightReport = z.infer<typeof insightReport>;
