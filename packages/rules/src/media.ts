export const FORMATS = ["DVD", "BLURAY", "UHD4K", "VHS"] as const;
export type Format = (typeof FORMATS)[number];

export const FORMAT_NAMES: Record<Format, string> = {
  DVD: "DVD",
  BLURAY: "Blu-ray",
  UHD4K: "4K",
  VHS: "VHS",
};

/** Best first. */
export const CONDITIONS = ["mint", "near_mint", "good", "fair", "poor"] as const;
export type Condition = (typeof CONDITIONS)[number];

export const CONDITION_NAMES: Record<Condition, string> = {
  mint: "Mint",
  near_mint: "Near mint",
  good: "Good",
  fair: "Fair",
  poor: "Poor",
};
