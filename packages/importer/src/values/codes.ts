// Each reader gives null for a placeholder that means "none", and undefined for text that it cannot read.
import { readBarcode } from "@shelf/rules/barcode";

const MAX_COPIES = 99;

/** Without what spreadsheets put around digits: '012, ="012", 12.0 and 1,979. */
function bareNumber(text: string): string {
  return text
    .replace(/^'|^="|"$|[.,]0{1,2}$/g, "")
    .replace(/(?<=\d)[,.'’\s](?=\d{3}(?:\D|$))/g, "");
}

export function yearIn(text: string): number | null | undefined {
  const bare = bareNumber(text);
  if (/^(?:0+|1900)$/.test(bare)) return null;
  const year = /(?<![\d\p{L}])(?:18[7-9]|19\d|20\d)\d(?![\d\p{L}])/u.exec(bare.slice(0, 30));
  return year ? Number(year[0]) : undefined;
}

export function barcodeIn(text: string): string | null | undefined {
  // 7.15515E+11 has lost its last digits, but 7.15515116916E+11 has not.
  const [, decimals = "", exponent] = /^\d[.,](\d+)E\+(1[0-2])$/i.exec(text) ?? [];
  const whole = decimals.length >= Number(exponent) ? `${Number(text.replace(",", "."))}` : text;
  const digits = bareNumber(whole).replace(/[\s-]/g, "");
  if (/^0+$/.test(digits)) return null;
  // A spreadsheet drops the zeros that a UPC opens with.
  return readBarcode(digits.length >= 10 ? digits.padStart(12, "0") : digits).value ?? undefined;
}

export function imdbIdIn(text: string): string | undefined {
  const number = Number(/(?:^|tt)(\d{1,9})(?![\d.,])/i.exec(bareNumber(text))?.[1]);
  return number > 0 ? `tt${String(number).padStart(7, "0")}` : undefined;
}

export function tmdbIdIn(text: string): number | undefined {
  return (
    Number(/(?:^|\/(?:movie|tv)\/)(\d{1,9})(?![\d.,])/.exec(bareNumber(text))?.[1]) || undefined
  );
}

export function quantityIn(text: string): number | undefined {
  const count = Number(bareNumber(text).replace(/^x|x$/i, ""));
  return Number.isInteger(count) && count >= 1 && count <= MAX_COPIES ? count : undefined;
}
