import { strFromU8 } from "fflate";
import readExcelFile from "read-excel-file/universal";

import { damaged, tooLarge } from "../refused-file";
import { readSheet } from "../sheets/sheet";
import { leftOutLine, type Line, type ReadFile, type Table } from "../table";
import { sectionOfSheet } from "../values/sections";

/** A filled cell past column ZZ or row 999,999. The library would make a grid that reaches it. */
const DISTANT_CELL = /\br=["'](?:[A-Z]{3,9}\d|[A-Z]{1,2}\d{7})[^<>]{0,200}(?<!\/)>|\br=["']\d{8}/;

function cellText(cell: unknown): string {
  if (cell instanceof Date) return cell.toJSON()?.slice(0, 10) ?? "";
  // A formula's 3.333 must not be read as thousands.
  return String(typeof cell === "number" ? Number(cell.toFixed(2)) : (cell ?? ""));
}

function linesOf(data: unknown[][]): Line[] {
  return data.flatMap((cells, at) =>
    cells.some((cell) => cell !== null) ? [{ line: at + 1, cells: cells.map(cellText) }] : [],
  );
}

function titlesOf({ columns, rows }: Table): (string | undefined)[] {
  const title = columns.findIndex(({ meaning }) => meaning === "title");
  return rows.map(({ cells }) => cells[title]);
}

function namedColumns({ columns }: Table): string[] {
  const named = columns.filter(({ heading, meaning }) => heading && meaning !== "unused");
  return named.map(({ meaning }) => meaning);
}

/**
 * The sheets that list discs: the one that says most, those named after a format or a list, and
 * any with other titles. Sheets of ratings or awards only repeat the titles.
 */
function chooseLists(tables: Table[]): Table[] {
  const ranked = tables.toSorted(
    (a, b) => namedColumns(b).length - namedColumns(a).length || b.rows.length - a.rows.length,
  );
  const seen = new Set<string | undefined>();
  return ranked.filter((table, _, [best = table]) => {
    const titles = titlesOf(table);
    const hasOtherTitles = titles.filter((title) => seen.has(title)).length < titles.length / 2;
    const isList =
      sectionOfSheet(table.sheet) !== undefined ||
      (hasOtherTitles && (namedColumns(table).length > 0 || namedColumns(best).length === 0));
    if (isList) for (const title of titles) seen.add(title);
    return isList;
  });
}

export async function readWorkbook(bytes: Uint8Array, worksheets: Uint8Array[]): Promise<ReadFile> {
  if (worksheets.some((xml) => DISTANT_CELL.test(strFromU8(xml)))) throw tooLarge("cells");
  const workbook = await readExcelFile(new Blob([bytes])).catch(() => Promise.reject(damaged()));
  const sheets = workbook.map(({ sheet, data }) => readSheet(linesOf(data), sheet));
  const lists = chooseLists(sheets.map(({ table }) => table));
  const chosen = sheets.filter(({ table }) => lists.includes(table));
  return {
    source: chosen[0]?.source ?? "spreadsheet",
    isSheet: true,
    tables: chosen.map(({ table }) => table),
    leftOut: sheets.flatMap(({ table, leftOut }) =>
      lists.includes(table) ? leftOut : table.rows.map((row) => leftOutLine("otherSheet", row)),
    ),
  };
}
