import { z } from "zod";

import { MAX_LENGTH } from "@shelf/rules/limits";
import { REPORT_KINDS } from "@shelf/rules/listing";

import { collectorCard, id, text } from "./common";

export const byUserId = z.object({ userId: id });

export const foundCollector = collectorCard.extend({
  itemCount: z.int(),
  /** By the caller. */
  isFollowed: z.boolean(),
});
export type FoundCollector = z.infer<typeof foundCollector>;

export const collectorProfile = foundCollector.extend({
  isPublic: z.boolean(),
  followerCount: z.int(),
  followingCount: z.int(),
});
export type CollectorProfile = z.infer<typeof collectorProfile>;

export const followList = z.enum(["followers", "following"]);
export type FollowList = z.infer<typeof followList>;

export const followCard = collectorCard.extend({ isPublic: z.boolean(), isFollowed: z.boolean() });
export type FollowCard = z.infer<typeof followCard>;

export const newReport = z.object({
  kind: z.enum(REPORT_KINDS),
  subjectId: id.describe("The id of the user, listing or message"),
  reason: text(MAX_LENGTH.reportReason).trim().optional(),
});
export type NewReport = z.infer<typeof newReport>;
