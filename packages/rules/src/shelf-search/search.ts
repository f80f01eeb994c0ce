import { barcodeFragment, readBarcode } from "../barcode";
import { copyNamed, readCaseText } from "../case-text";
import type { FactsByWork } from "../facts";
import { asNamed, copyBoost, type Found, hasFormat, preferFormat } from "./copy-fit";
import { barcodeReason, formatReason, textReason } from "./reasons";
import type { ShelfIndex } from "./shelf-index";
import type { Searchable } from "./texts";

export interface SearchResult<Row> {
  /** Best first. Equal matches keep their order. */
  rows: readonly Row[];
  /** False when these are only the closest: another spelling, sequel, year or season. */
  exact: boolean;
  /** Why a row is here. Empty where its card shows that already. */
  reasonFor: (row: Row) => string;
}

/** Searches the given rows, of those in the index. Blank text finds them all. */
export function searchShelf<Row extends Searchable>(
  { index, facts }: { index: ShelfIndex; facts: FactsByWork },
  rows: readonly Row[],
  text: string,
): SearchResult<Row> {
  if (text.trim() === "" || rows.length === 0)
    return { rows, exact: rows.length > 0, reasonFor: () => "" };
  const digits = readBarcode(text).value ?? barcodeFragment(text);
  const byBarcode = digits ? rows.filter((row) => row.barcode?.includes(digits)) : [];
  if (byBarcode.length > 0) return { rows: byBarcode, exact: true, reasonFor: barcodeReason };

  const typed = readCaseText(text);
  const { format, edition } = copyNamed(typed);
  const withEveryWord = index.exactMatches(typed);
  const matches = withEveryWord.size > 0 ? withEveryWord : index.closeMatches(typed);
  const all: Found<Row>[] = [];
  for (const row of rows) {
    const match = matches.get(row.id);
    if (match) all.push({ row, match, score: match.score + copyBoost(row, typed, edition) });
  }
  const named = asNamed(all, typed);
  const best = (named.length > 0 ? named : all).sort((a, b) => b.score - a.score);

  return {
    rows: (format ? preferFormat(best, format) : best).map(({ row }) => row),
    exact: withEveryWord.size > 0 && named.length > 0,
    reasonFor(row) {
      const match = matches.get(row.id);
      const reasons = [
        format && !hasFormat(row, format) && formatReason(row),
        match && textReason(row, facts, match, typed),
      ];
      return reasons.filter(Boolean).join(". ");
    },
  };
}
