import type { SourceProgram } from "@shelf/rules/imports";
import { IMPORT_LIMITS } from "@shelf/rules/limits";
import { titleKey } from "@shelf/rules/title-key";

import { tooLarge } from "../refused-file";
import {
  type Column,
  type LeftOut,
  leftOutLine,
  type Line,
  type Table,
  type TableRow,
} from "../table";
import { sectionOfLine, sectionOfSheet } from "../values/sections";
import { isTitle, isTotal } from "../values/title";
import { meaningsOf, widthOf } from "./columns";
import { findHeader } from "./header";
import { withinColumns } from "./overflow";
import { MY_MOVIES, type Program, programOf } from "./programs";
import { withExactValues } from "./shelf-csv";
import { stackedLists } from "./side-by-side";

interface Sheet {
  source: SourceProgram;
  table: Table;
  leftOut: LeftOut[];
}

function medianWidth(lines: Line[]): number {
  const widths = lines.map(({ cells }) => cells.length).sort((a, b) => a - b);
  return widths[Math.floor(widths.length / 2)] ?? 0;
}

function columnsOf(headings: string[], body: Line[], program?: Program): Column[] {
  const special = new Map(Object.entries(program?.meanings ?? {}));
  return meaningsOf(headings, body).map((meaning, at) => {
    const heading = headings[at] ?? "";
    return { heading, meaning: special.get(titleKey(heading)) ?? meaning };
  });
}

function addFormatColumn({ columns, rows }: Table, formatOf: NonNullable<Program["format"]>): void {
  const keys = columns.map(({ heading }) => titleKey(heading));
  for (const { cells } of rows)
    cells[keys.length] = formatOf((key) => cells[keys.indexOf(key)] ?? "");
  columns.push({ heading: "Format", meaning: "format" });
}

/** Makes a table of a CSV file's lines, or a worksheet's, which has no separator. */
export function readSheet(lines: Line[], sheet: string | null, separator?: string): Sheet {
  const isMyMovies = MY_MOVIES.wrote(lines);
  const header = isMyMovies ? { at: -1, headings: MY_MOVIES.headings } : findHeader(lines);
  const { at: headerAt = -1, headings: named = [] } = header ?? {};
  const body = lines.slice(headerAt + 1);
  const widest = widthOf(lines);
  if (widest > IMPORT_LIMITS.columns) throw tooLarge("columns");
  const stacked = header && stackedLists(named, body);
  if (stacked) return readSheet(stacked, sheet);

  // Cells past this width come from a separator with no quotes around it.
  const usual = header ? named.length : medianWidth(lines);
  const width = separator && separator !== "\t" ? Math.min(usual, widest) : widest;
  const headings = Array.from({ length: width }, (_, at) => named[at] ?? "");
  const program = programOf(headings);
  const source = isMyMovies ? "myMovies" : (program?.source ?? "spreadsheet");
  const columns = columnsOf(headings, body, program);
  const meanings = columns.map(({ meaning }) => meaning);
  const titleAt = meanings.indexOf("title");

  const table: Table = { sheet, columns, rows: [] };
  const leftOut: LeftOut[] = [];
  let section = sectionOfSheet(sheet);
  for (const [at, line] of lines.entries()) {
    if (at === headerAt) continue;
    const [first = "", ...others] = line.cells.map((cell) => cell.trim()).filter(Boolean);
    const opened = others.length === 0 ? sectionOfLine(first) : undefined;
    if (opened) section = { ...section, ...opened };
    let row: TableRow = separator ? withinColumns(line, meanings, separator) : line;
    if (source === "shelf") row = withExactValues(row, headings);
    const isHeading =
      opened || at < headerAt || headings.every((text, n) => text === line.cells[n]?.trim());
    const hasTitle = row.exact?.title || (isTitle(row.cells[titleAt] ?? "") && !isTotal(first));
    if (isHeading || !hasTitle) leftOut.push(leftOutLine("noTitle", line));
    else table.rows.push(section ? { ...row, section } : row);
  }
  if (program?.format) addFormatColumn(table, program.format);
  return { source, table, leftOut };
}
