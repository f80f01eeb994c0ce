import { checkLineCount } from "../refused-file";
import { meaningsOfHeading } from "../sheets/headings";
import {
  type Column,
  type LeftOut,
  leftOutLine,
  type ReadFile,
  type Section,
  type TableRow,
} from "../table";
import { sectionOfHeading, sectionOfLine } from "../values/sections";
import { isTitle, withoutMarkdown } from "../values/title";
import { withoutMarkers } from "./list-markers";

const LONGEST_LINE = 1000;
/** "# Blu-ray", "== Horror ==", "[DVD]" or "Wanted:". */
const MARKED_HEADING = /^(?:#{1,6} |={1,6} |={2,}|-{3,}|\[(?!rec\])[^\]]*\]$)|:$/i;
const UNDERLINE = /^={3,}$/;
const YEAR_IN_BRACKETS = /\((?:19|20)\d\d\)/;
const PRICE_AT_END =
  /(?: [-–—|]|,)? \(?(\p{Sc}\d{1,3}(?:[.,]\d\d)?|\d{1,3}(?:[.,]\d\d)? ?\p{Sc})\)?$/u;
const COLUMNS: Column[] = [
  { heading: "", meaning: "title" },
  { heading: "", meaning: "purchasePrice" },
];

/** Without the quotes and commas around a spreadsheet's one column. */
function unquoted(line: string): string {
  const text = line.replace(/(?<![,;])[,;]+$/, "");
  return /^"((?:[^"]|"")*)"$/.exec(text)?.[1]?.replaceAll('""', '"') ?? text;
}

function titleAndPrice(line: string): string[] {
  const price = PRICE_AT_END.exec(line);
  return price?.[1] && price.index > 0 ? [line.slice(0, price.index), price[1]] : [line];
}

function filledLines(text: string): { line: number; text: string }[] {
  const lines = [];
  let line = 0;
  for (const [whole] of text.replace(/\r\n|[\v\f\u0085]/g, "\n").matchAll(/^.*$/gm)) {
    line += 1;
    const trimmed = whole.trim().slice(0, LONGEST_LINE);
    if (trimmed) checkLineCount(lines.push({ line, text: trimmed }));
  }
  return lines;
}

/** One title a line, with or without bullets, numbers and headings. */
export function readPlainList(text: string): ReadFile {
  const lines = filledLines(text);
  const bare = withoutMarkers(lines.map((line) => line.text));
  const marked = lines.filter((line, at) => line.text !== bare[at]).length;
  const marksTitles = marked >= 5 && marked >= 0.7 * lines.length;
  const hasLetterHeadings = bare.filter((title) => /^[A-Z]$/.test(title)).length >= 5;

  const rows: TableRow[] = [];
  const leftOut: LeftOut[] = [];
  let section: Section | undefined;
  for (const [at, { line, text: whole }] of lines.entries()) {
    const title = withoutMarkdown(unquoted(bare[at] ?? ""));
    const isHeading =
      whole === bare[at] &&
      (MARKED_HEADING.test(whole) ||
        UNDERLINE.test(bare[at + 1] ?? "") ||
        (marksTitles && !YEAR_IN_BRACKETS.test(whole)) ||
        (hasLetterHeadings && whole.length === 1) ||
        (rows.length === 0 && meaningsOfHeading(title).includes("title")));
    const opened = isHeading ? sectionOfHeading(title) : sectionOfLine(title);
    if (opened) section = { ...(opened.status ? {} : section), ...opened };
    if (opened || isHeading || !isTitle(title)) {
      leftOut.push(leftOutLine("noTitle", { line, cells: [whole] }));
    } else rows.push({ line, cells: titleAndPrice(title), section });
  }
  return {
    source: "list",
    isSheet: false,
    tables: [{ sheet: null, columns: COLUMNS, rows }],
    leftOut,
  };
}
