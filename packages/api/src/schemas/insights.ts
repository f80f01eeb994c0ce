import { z } from "zod";

import { FINDING_KINDS } from "@shelf/rules/insights/finding";

import { id, instant } from "./common";

const insight = z.object({
  id,
  kind: z.enum(FINDING_KINDS),
  text: z.string(),
  /** The first 1,000 of the items that it is about. */
  itemIds: z.array(id),
  itemCount: z.int(),
});
export type Insight = z.infer<typeof insight>;

export const insightReport = z.object({
  /** Most unusual first. Empty for an empty shelf. */
  insights: z.array(insight),
  writer: z.enum(["built-in", "model"]),
  generatedAt: instant,
});
export type InsightReport = z.infer<typeof insightReport>;
