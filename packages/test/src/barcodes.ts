import { checkDigitFor } from "@shelf/rules/barcode";

/** The nth valid barcode under a prefix. The default is in the United Kingdom's range. */
export function sampleBarcode(n: number, prefix = "505"): string {
  const body = prefix + String(n).padStart(12 - prefix.length, "0");
  return body + checkDigitFor(body);
}
