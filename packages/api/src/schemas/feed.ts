import { z } from "zod";

import { collectorCard, id, instant } from "./common";
import { sharedItem } from "./shared-item";

export const feedEvent = sharedItem.extend({
  kind: z.enum(["item_added", "listing_created"]),
  actor: collectorCard,
  listingId: id.nullable(),
  more: z.int().describe("How many earlier events of the same burst this one stands for"),
  createdAt: instant,
});
export type FeedEvent = z.infer<typeof feedEvent>;
