import Papa from "papaparse";

import { unescapeFormula } from "../formula";
import { MAX_LENGTH } from "../limits";
import type { Format } from "../media";
import { readable } from "../readable";
import {
  bareFormat,
  type Cells,
  columnNamed,
  columnOfCell,
  type ListedCopy,
  readCopy,
  type Reader,
  yearIn,
} from "./columns";
import { withoutMarkers } from "./markers";

export const MAX_LIST_LINES = 500;
export const MAX_LIST_CHARACTERS = 500_000;

/** Room for blank lines, and for notes that run over several. */
const MAX_TEXT_LINES = 20 * MAX_LIST_LINES;
/** A spreadsheet may have a few rows of its own title above its headings. */
const HEADINGS_WITHIN = 6;
const DELIMITERS = ["\t", ",", ";", "|"];

export interface ListLine {
  /** The title, with its year where the list gives one. */
  text: string;
  /** What to match: the text, or the film's id when the list has a column of them. */
  query: string;
  copy: ListedCopy;
  /** Cells that could not be read, such as "Bought: 3/5/2024". They are in the copy's notes. */
  unread: string[];
}

export interface PastedList {
  lines: ListLine[];
  /** Every other line that was not blank: headings, rules, totals, rows with no title. */
  notTitles: string[];
  /** Whether cells were left out, and the headings of those that have one. */
  unusedColumns: string[] | null;
  /** Why the list as a whole is refused. */
  problem?: string;
}

interface Rows {
  rows: { cells: Cells; whole: string }[];
  unusedColumns: string[] | null;
}

function split(text: string, delimiter: string): string[][] {
  const quoted = Papa.parse<string[]>(text, { delimiter, newline: "\n" });
  // A title that opens with a quotation mark is no quoted cell, and must not swallow the next lines.
  const { data } =
    quoted.errors.length > 0
      ? Papa.parse<string[]>(text, { delimiter, newline: "\n", fastMode: true })
      : quoted;
  return data
    .map((row) => row.map((cell) => unescapeFormula(cell.trim()).slice(0, MAX_LENGTH.notes)))
    .filter((row) => row.some(Boolean));
}

const joined = (row: string[]): string => row.filter(Boolean).join(" ");

/** Commas and semicolons are common in titles, so only a row of headings makes them delimiters. */
function rowsUnderHeadings(text: string, delimiter: string): Rows | undefined {
  const table = split(text, delimiter);
  const headingsAt = table
    .slice(0, HEADINGS_WITHIN)
    .findIndex(
      (row) => row.filter(Boolean).length > 1 && row.some((cell) => columnNamed(cell) === "title"),
    );
  const headings = table[headingsAt];
  if (!headings) return undefined;

  const named = headings.map(columnNamed);
  const columns = named.map((column, at) => (named.indexOf(column) === at ? column : undefined));
  const unused = headings.filter((heading, at) => heading !== "" && !columns[at]);
  return {
    unusedColumns: unused.length > 0 ? unused : null,
    rows: table.map((row, at) => {
      const cells: Cells = {};
      if (at > headingsAt && joined(row) !== joined(headings)) {
        for (const [index, column] of columns.entries()) if (column) cells[column] = row[index];
      }
      return { cells, whole: joined(row) };
    }),
  };
}

const isWords = (cell: string): boolean => /\p{L}/u.test(cell) && !columnOfCell(cell);

/** With no headings, the title is where most rows have their first words. */
function titleIndex(table: string[][]): number {
  const indexes = table.map((row) => row.findIndex(isWords)).filter((index) => index >= 0);
  return indexes.sort((a, b) => a - b)[Math.floor((indexes.length - 1) / 2)] ?? 0;
}

function rowsWithoutHeadings(text: string): Rows {
  const table = split(text, "\t").map((row) => row.filter(Boolean));
  const usualIndex = titleIndex(table.filter((row) => row.length > 1));
  const indexes = table.map((row) => {
    const firstWords = row.findIndex(isWords);
    return Math.min(usualIndex, firstWords < 0 ? row.length - 1 : firstWords);
  });
  // A bullet or "1." in a cell of its own, as word processors copy them, is not a title.
  const titleCells = table.map((row, at) =>
    row.findIndex(
      (cell, index) =>
        index >= Number(indexes[at]) &&
        (index === row.length - 1 || withoutMarkers([`${cell} x`])[0] !== "x"),
    ),
  );
  const titles = withoutMarkers(table.map((row, at) => row[Number(titleCells[at])] ?? ""));

  let unusedColumns: string[] | null = null;
  let section: Format | undefined;
  const rows = table.map((row, at) => {
    const title = titles[at] ?? "";
    const whole = joined(row);
    if (row.length === 1 && (bareFormat(title) || (at === 0 && columnNamed(title) === "title"))) {
      section = bareFormat(title);
      return { cells: {}, whole };
    }
    const cells: Cells = { title };
    for (const [index, cell] of row.entries()) {
      if (index === titleCells[at]) continue;
      const column = columnOfCell(cell);
      if (column) cells[column] ??= cell;
      else if (index > Number(titleCells[at])) unusedColumns = [];
    }
    cells.format ??= section;
    return { cells, whole };
  });
  return { rows, unusedColumns };
}

function lineOf(cells: Cells, reader: Reader): ListLine | undefined {
  const title = (cells.title ?? "").replace(/\s+/g, " ");
  if (!/[\p{L}\p{N}]/u.test(title) || /^(?:grand |sub)?totals?:?$/i.test(title)) return undefined;
  const year = yearIn(cells.year ?? "");
  const text = readable(year ? `${title} (${year})` : title, MAX_LENGTH.searchQuery);
  const tmdbId = /^\d{1,9}$/.test(cells.tmdbId ?? "") ? `tmdb:${cells.tmdbId}` : undefined;
  const query = tmdbId ?? /tt\d{7,9}/.exec(cells.link ?? "")?.[0] ?? text;
  return { text, query, ...readCopy(cells, reader) };
}

/** Reads a list of titles, one a line, or rows copied from a spreadsheet. No line goes unreported. */
export function readPastedList(pasted: string, reader: Reader): PastedList {
  const text = pasted.replace(/\r\n?|[\v\f\u0085\u2028\u2029]/g, "\n");
  if (text.length > MAX_LIST_CHARACTERS || text.split("\n").length > MAX_TEXT_LINES) {
    const problem = `That is too much text. Paste up to ${MAX_LIST_LINES} titles at a time.`;
    return { lines: [], notTitles: [], unusedColumns: null, problem };
  }
  const { rows, unusedColumns } =
    DELIMITERS.reduce<Rows | undefined>(
      (found, delimiter) => found ?? rowsUnderHeadings(text, delimiter),
      undefined,
    ) ?? rowsWithoutHeadings(text);

  const list: PastedList = { lines: [], notTitles: [], unusedColumns };
  for (const { cells, whole } of rows) {
    const line = lineOf(cells, reader);
    if (line) list.lines.push(line);
    else list.notTitles.push(readable(whole, MAX_LENGTH.title));
  }
  if (list.lines.length > MAX_LIST_LINES) {
    const last = list.lines[MAX_LIST_LINES - 1]?.text;
    list.problem = `That is ${list.lines.length} titles, and a list takes ${MAX_LIST_LINES}. Stop at “${last}” and paste the rest afterwards.`;
  }
  return list;
}
