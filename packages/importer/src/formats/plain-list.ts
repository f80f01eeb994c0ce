import { checkLineCount } from "../refused-file";
import { meaningsOfHeading } from "../sheets/headings";
import { type LeftOut, leftOutLine, type ReadFile, type Section, type TableRow } from "../table";
import { sectionOfHeading, sectionOfLine } from "../values/sections";
import { isTitle } from "../values/title";
import { withoutMarkers } from "./list-markers";

const LONGEST_LINE = 1000;
/** "# Blu-ray", "== Horror ==", "[DVD]" or "Wanted:". */
const MARKED_HEADING = /^(?:#{1,6} |={1,6} |={2,}|-{3,}|\[(?!rec\])[^\]]*\]$)|:$/i;
const UNDERLINE = /^={3,}$/;
const YEAR_IN_BRACKETS = /\((?:19|20)\d\d\)/;

/** Without Markdown's links and bold type, or the quotes and commas around a spreadsheet's one column. */
function withoutMarkup(line: string): string {
  const text = line.replace(/(?<![,;])[,;]+$/, "");
  const quoted = /^"((?:[^"]|"")*)"$/.exec(text)?.[1]?.replaceAll('""', '"');
  return (quoted ?? text).replace(/\[([^[\]]+)\]\(http[^()]*\)|\*\*(\w[^*]*)\*\*/g, "$1$2");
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
    const title = withoutMarkup(bare[at] ?? "");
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
    } else rows.push({ line, cells: [title], section });
  }
  return {
    source: "list",
    isSheet: false,
    tables: [{ sheet: null, columns: [{ heading: "", meaning: "title" }], rows }],
    leftOut,
  };
}
