import { checkLineCount, damaged, tooLarge } from "../refused-file";
import { meaningsWithoutHeadings } from "../sheets/columns";
import { findHeader } from "../sheets/header";
import { readSheet } from "../sheets/sheet";
import type { Line, ReadFile } from "../table";

const SEPARATORS = ["\t", ",", ";", "|"];
const LINES_SAMPLED = 60;
/** Excel's, which it may save whole however little is filled. */
const LARGEST_SHEET = { columns: 2 ** 14, rows: 2 ** 20 };

const filled = ({ cells }: Line): number => cells.filter((cell) => cell.trim()).length;

/**
 * A cell is quoted only if its quotes close just before a separator. CSV libraries go on to any
 * later quote, so that one `"Crocodile" Dundee` takes the cells and rows after it.
 */
function* splitLines(text: string, separator: string): Generator<Line, undefined> {
  const quoted = ` {0,4}"([^"]*(?:""[^"]*)*)" {0,4}`;
  const cell = new RegExp(
    `(?:${quoted}|([^${separator}\\r\\n]*))([${separator}\\n]|\\r\\n?|$)`,
    "gy",
  );
  let row: Line = { line: 1, cells: [] };
  for (const [, inQuotes, bare = "", end] of text.matchAll(cell)) {
    const width = row.cells.push(inQuotes?.replaceAll('""', '"') ?? bare);
    if (width > LARGEST_SHEET.columns) throw tooLarge("columns");
    if (row.line > LARGEST_SHEET.rows + 1) throw tooLarge("rows");
    if (end === separator) continue;
    if (filled(row) > 0) yield row;
    row = { line: row.line + 1, cells: [] };
  }
}

/** A spreadsheet that opened the file with another separator saves each row inside its first cell. */
function unwrapped(row: Line, separator: string): Line {
  if (filled(row) > 1) return row;
  const cells = splitLines(row.cells[0] ?? "", separator).next().value?.cells ?? [];
  return cells.length > 2 ? { ...row, cells } : row;
}

interface Split {
  separator: string;
  isWrapped: boolean;
  sample: Line[];
}

function trySplit(text: string, separator: string): Split {
  const plain = splitLines(text, separator).take(LINES_SAMPLED).toArray();
  const opened = plain.map((row) => unwrapped(row, separator));
  const isWrapped = opened.filter((row, at) => row !== plain[at]).length >= plain.length / 2;
  return { separator, isWrapped, sample: isWrapped ? opened : plain };
}

/** How much this looks like a table, or 0. Titles hold commas too, so splitting alone proves nothing. */
function tableScore({ separator, sample }: Split): number {
  const header = findHeader(sample);
  if (header && header.headings.length > 1) return 1 + header.score;
  const share = sample.filter((row) => filled(row) > 1).length / sample.length || 0;
  if (separator === "\t") return share >= 0.3 ? 1 : 0;
  if (share < 0.8) return 0;
  const hasValues = meaningsWithoutHeadings(sample).some(
    (meaning) => meaning !== "title" && meaning !== "unused",
  );
  const [width = 0, ...others] = new Set(sample.map(({ cells }) => cells.length));
  const mayBeTitles =
    width === 2 && separator === "," && sample.some(({ cells }) => cells[1]?.startsWith(" "));
  const isEven = sample.length > 2 && others.length === 0 && !mayBeTitles;
  // Of two separators that both split every line, the one that gives more columns is meant.
  return hasValues || isEven ? share - 0.5 / width : 0;
}

/** Whether the last row stops short of the cells that the rows before it all have. */
function endsInMidRow(lines: Line[]): boolean {
  const widths = lines.slice(-LINES_SAMPLED).map(({ cells }) => cells.length);
  const last = widths.pop() ?? 0;
  return widths.length > 2 && widths.every((width) => width > last);
}

/** Whether a file that quotes its cells opens one more, and has no whole row after it. */
function endsInsideQuotes(text: string, separator: string, width: number): boolean {
  const quote = text.lastIndexOf('"');
  if (quote === text.indexOf('"') || ![separator, "\n"].includes(text[quote - 1] ?? ""))
    return false;
  const rest = text.slice(quote + 1);
  const isClosed = /^(?:[\t,;|\r\n]|$)/.test(rest);
  return !isClosed && splitLines(rest, separator).every(({ cells }) => cells.length < width);
}

/** CSV, TSV and the like. Undefined for text that has no columns. */
export function readDelimited(text: string): ReadFile | undefined {
  const [best] = SEPARATORS.map((separator) => trySplit(text, separator))
    .map((split) => ({ ...split, score: tableScore(split) }))
    .sort((a, b) => b.score - a.score);
  if (!best?.score) return undefined;

  const lines: Line[] = [];
  for (const row of splitLines(text, best.separator)) {
    checkLineCount(lines.push(best.isWrapped ? unwrapped(row, best.separator) : row));
  }
  const { source, table, leftOut } = readSheet(lines, null, best.separator);
  const last = table.rows.at(-1);
  if (last && !/[\r\n]/.test(text.slice(-1))) {
    if (endsInsideQuotes(text, best.separator, table.columns.length)) throw damaged();
    // A row added by hand looks the same, so this is only flagged.
    if (last.line === lines.at(-1)?.line && endsInMidRow(lines))
      last.problem = "The file ends in the middle of this row, so it may be cut off";
  }
  return { source, tables: [table], leftOut, isSheet: source !== "shelf" };
}
