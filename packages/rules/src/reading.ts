/** What typed text came to. A blank field reads as null, which is not a problem. */
export interface Reading {
  value: string | null;
  /** The sentence to show beside the field when the text was refused. */
  problem?: string;
}

export function refused(problem: string): Reading {
  return { value: null, problem };
}

/** Lower case with single spaces, and ASCII for the digits and marks of other keypads. */
export function plainText(typed: string): string {
  return typed
    .normalize("NFKC")
    .replace(/[\u200b-\u200f\u061c\u2066-\u2069]/g, "")
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[‐-―−]/g, "-")
    .replace(/٫/g, ".")
    .replace(/٬/g, ",")
    .replace(/\s+/g, " ")
    .trim()
    .toLowerCase();
}
