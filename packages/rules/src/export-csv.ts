import Papa from "papaparse";

import { BY_TITLE, sortShelf } from "./browse";
import { writeCell } from "./export-cells";
import { ITEM_FIELDS } from "./fields";
import { FORMULA } from "./formula";
import type { Item } from "./item";

const COLUMNS = (Object.keys(ITEM_FIELDS) as (keyof Item)[]).map((name) => {
  const { heading, type } = ITEM_FIELDS[name];
  return { name, heading, type };
});

/** A header and one row an item. The byte-order mark tells Excel that it is UTF-8. */
export function shelfAsCsv(items: readonly Item[]): string {
  const headings = COLUMNS.map(({ heading }) => heading);
  const rows = sortShelf(items, BY_TITLE).map((item) =>
    COLUMNS.map(({ name, type }) => writeCell(type, item[name])),
  );
  const table = Papa.unparse([headings, ...rows], {
    escapeFormulae: FORMULA,
    // Where a spreadsheet splits on these, an unquoted one would start a cell of its own.
    quotes: (cell: unknown) =>
      typeof cell === "string" && (cell.includes(";") || cell.includes("\t")),
  });
  return Papa.BYTE_ORDER_MARK + table;
}
