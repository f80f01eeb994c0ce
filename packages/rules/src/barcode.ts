import { plainText, type Reading, refused } from "./reading";

export const BARCODE_INVALID = "Barcode check digit invalid";

/** Room for the spaces and dashes that people type between a barcode's digits. */
export const TYPED_BARCODE_LENGTH = 40;

/** Assigned to a GS1 body, or to ISBN, which some discs carry. Shop labels and coupons are not. */
const KNOWN_PREFIXES = `0-19 30-39 60-139 300-380 383 385 387 389 400-440 450-471 474-509 520-521
  528-531 535 539-549 560 569-579 590 594 599-601 603-609 611 613 615-622 624-632 640-649 680-681
  690-709 729-746 750 754-755 759-771 773 775 777-780 784 786 789-790 800-850 858-860 865 867-881
  883-885 888 890 893 896 899-919 930-950 955 958 978-979`
  .split(/\s+/)
  .map((range) => range.split("-").map(Number));

function digitsOf(typed: string): string {
  return plainText(typed).replace(/[ -]/g, "");
}

/** GS1 weights the digits 3, 1, 3… from the right, so leading zeros change nothing. */
export function checkDigitFor(body: string): number {
  const weighted = [...body].reduce(
    (sum, digit, place) => sum + Number(digit) * ((body.length - place) % 2 === 1 ? 3 : 1),
    0,
  );
  return (10 - (weighted % 10)) % 10;
}

export function hasValidCheckDigit(digits: string): boolean {
  return checkDigitFor(digits.slice(0, -1)) === Number(digits.slice(-1));
}

/** Takes the 13-digit form: unpadded, a UPC-A would read as another country's. */
export function hasKnownPrefix(barcode: string): boolean {
  if (barcode.startsWith("00000")) return false;
  const prefix = Number(barcode.slice(0, 3));
  return KNOWN_PREFIXES.some(([first = 0, last = first]) => prefix >= first && prefix <= last);
}

/** Whether search text is meant as a barcode, rightly typed or not, rather than as a title. */
export function looksLikeBarcode(typed: string): boolean {
  return /^\d{12,13}$/.test(digitsOf(typed));
}

/** What to look for in stored barcodes, if the text is a long number. People leave out zeros and the end digits. */
export function barcodeFragment(typed: string): string | undefined {
  return /^0*([1-9]\d{6,12})$/.exec(digitsOf(typed))?.[1];
}

/** A typed or scanned EAN-13 or UPC-A, as the 13 digits that are stored and compared. */
export function readBarcode(typed: string): Reading {
  const digits = digitsOf(typed);
  if (digits === "") return { value: null };
  if (/\D/.test(digits)) return refused("A barcode has only digits");
  if (!looksLikeBarcode(digits)) {
    const hint = digits.length < 12 ? ". Include the small digit at each end" : "";
    return refused(`A barcode has 12 or 13 digits, not ${digits.length}${hint}`);
  }
  if (!hasValidCheckDigit(digits)) return refused(BARCODE_INVALID);
  return { value: digits.padStart(13, "0") };
}

/** As on the case, where a UPC-A has 12 digits. */
export function printedDigits(barcode: string): string {
  return barcode.replace(/^0/, "");
}

/** Grouped as it is printed under the bars, where a UPC-A has no leading zero. */
export function showBarcode(barcode: string): string {
  return barcode.startsWith("0")
    ? barcode.replace(/^0(\d)(\d{5})(\d{5})(\d)$/, "$1 $2 $3 $4")
    : barcode.replace(/^(\d)(\d{6})(\d{6})$/, "$1 $2 $3");
}
