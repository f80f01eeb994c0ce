import Papa from "papaparse";

import { BY_TITLE, sortShelf } from "./browse";
import { writeCell } from "./export-cells";
import { ITEM_FIELDS } from "./fields";
import { FORMULA } from "./formula";
import type { Item } from "./item";

const NAMES = Object.keys(ITEM_FIELDS) as (keyof Item)[];

/** A header and one row an item. The byte-order mark tells Excel that it is UTF-8. */
export function shelfAsCsv(items: readonly Item[]): string {
  const headings = NAMES.map((name) => ITEM_FIELDS[name].heading);
  const rows = sortShelf(items, BY_TITLE).map((item) =>
    NAMES.map((name) => writeCell(ITEM_FIELDS[name].type, item[name])),
  );
  const table = Papa.unparse([headings, ...rows], {
    escapeFormulae: FORMULA,
    // Where a spreadsheet splits on these, an unquoted one would start a cell of its own.
    quotes: (cell: unknown) => typeof cell === "string" && /[;\t]/.test(cell),
  });
  return Papa.BYTE_ORDER_MARK + table;
}
