export const INSIGHT_KINDS = [
  "typo",
  "for-sale",
  "doubles",
  "lent",
  "unwatched",
  "store",
  "pace",
  "insurance",
  "unvalued",
  "worn",
  "concentration",
  "best-buy",
  "worst-buy",
  "format-shift",
  "most-valuable",
  "worth",
  "leading-format",
] as const;
export type InsightKind = (typeof INSIGHT_KINDS)[number];

export const DISMISSED_FOR_DAYS = 30;
