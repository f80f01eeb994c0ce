export const FORMATS = ["DVD", "BLURAY", "UHD4K", "VHS"] as const;
export type Format = (typeof FORMATS)[number];

export const FORMAT_NAMES: Record<Format, string> = {
  DVD: "DVD",
  BLURAY: "Blu-ray",
  UHD4K: "4K",
  VHS: "VHS",
};

export const FORMATS_BEST_FIRST: readonly Format[] = ["UHD4K", "BLURAY", "DVD", "VHS"];

export function isBetterFormat(one: Format, other: Format): boolean {
  return FORMATS_BEST_FIRST.indexOf(one) < FORMATS_BEST_FIRST.indexOf(other);
}

/** The discs in one case. A combo pack's `format` is its best disc. */
export interface Discs {
  format: Format;
  extraFormats?: readonly Format[];
}

export function formatsOf({ format, extraFormats = [] }: Discs): Format[] {
  return [...new Set([format, ...extraFormats])];
}

/** "DVD", or "4K + Blu-ray". */
export function formatsLabel(discs: Discs): string {
  return formatsOf(discs)
    .map((format) => FORMAT_NAMES[format])
    .join(" + ");
}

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

/** "Region B", whether its owner typed the word or only the code. */
export function regionLabel(region: string): string {
  return /region|zone/i.test(region) ? region : `Region ${region}`;
}
