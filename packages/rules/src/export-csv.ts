import Papa from "papaparse";

import { inExportOrder } from "./export-order";
import { genreNames } from "./genres";
import type { Item } from "./item";
import { CONDITION_NAMES, FORMAT_NAMES } from "./media";

const COLUMNS: Record<string, (item: Item) => string | number | null> = {
  Title: (item) => item.title,
  Year: (item) => item.year,
  Format: (item) => FORMAT_NAMES[item.format],
  Edition: (item) => item.edition,
  Condition: (item) => CONDITION_NAMES[item.condition],
  "Purchase price": (item) => item.purchasePrice,
  "Estimated value": (item) => item.estimatedValue,
  Currency: (item) => item.currency,
  "Purchase date": (item) => item.purchaseDate,
  // Bare digits would open in a spreadsheet as 7.15515E+11, without their leading zero.
  Barcode: (item) => item.barcode && `'${item.barcode}`,
  Notes: (item) => item.notes,
  Genres: (item) => genreNames(item.genreIds).join(", "),
  "TMDB id": (item) => item.tmdbId,
  "Poster path": (item) => item.posterPath,
  Added: (item) => item.createdAt,
  Updated: (item) => item.updatedAt,
  "Item id": (item) => item.id,
  "Release id": (item) => item.releaseId,
  "Listing id": (item) => item.listingId,
};

/** Papa's own pattern misses a cell of several lines, and the full-width signs. */
const FORMULA = /^[\t\r\n]|^\s*[=+\-@＝＋－＠]/;

/** A header and one row an item. The byte-order mark tells Excel that it is UTF-8. */
export function shelfAsCsv(items: readonly Item[]): string {
  const cells = Object.values(COLUMNS);
  const rows = inExportOrder(items).map((item) => cells.map((cell) => cell(item)));
  const table = Papa.unparse([Object.keys(COLUMNS), ...rows], {
    escapeFormulae: FORMULA,
    // Where a spreadsheet splits on these, an unquoted one would start a cell of its own.
    quotes: (cell: unknown) => typeof cell === "string" && /[;\t]/.test(cell),
  });
  return Papa.BYTE_ORDER_MARK + table;
}
