export const FREE_ITEM_LIMIT = 150;

export const PLANS = ["free", "pro"] as const;
export type Plan = (typeof PLANS)[number];
