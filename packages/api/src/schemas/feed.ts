import { z } from "zod";

import { collectorCard, format, id, instant } from "./common";

export const feedEvent = z.object({
  id: z.string(),
  kind: z.enum(["item_added", "listing_created"]),
  actor: collectorCard,
  tmdbId: z.int().nullable(),
  title: z.string(),
  year: z.int().nullable(),
  posterPath: z.string().nullable(),
  format,
  listingId: id.nullable(),
  more: z.int().describe("How many earlier events of the same burst this one stands for"),
  createdAt: instant,
});
export type FeedEvent = z.infer<typeof feedEvent>;
