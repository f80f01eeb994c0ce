// Tables whose rows know their height, so that they can be split into pages. Sizes are CSS pixels.
import escapeHtml from "escape-html";

const PAGE_WIDTH = 650;
export const LINE = 12;
export const CELL_PADDING = 3;
export const TITLE_HEIGHT = 40;
/** The width of a digit, and of most small letters, in Helvetica at 9 pixels. */
const LETTER = 5;
const NARROW = new Set(" ,.:;'-()fijlrtI");
const WIDE = new Set("mwMW");

/** What is never split between pages. */
export interface Block {
  html: string;
  height: number;
}

export interface Column {
  name: string;
  width: number;
  figures?: true;
}

export interface Table {
  title: string;
  columns: readonly Column[];
  rows: Block[];
}

function widthOf(letter: string): number {
  if (NARROW.has(letter)) return 0.6 * LETTER;
  if (WIDE.has(letter) || letter > "\u1fff") return 1.8 * LETTER;
  return (letter >= "A" && letter <= "Z") || letter > "\u017f" ? 1.4 * LETTER : LETTER;
}

/** Errs high: a row shorter than this only leaves a little white at the foot of its page. */
function linesOf(text: string, cellWidth: number): number {
  const room = cellWidth - 2 * CELL_PADDING;
  let width = 0;
  for (const letter of text) width += widthOf(letter);
  // Once it wraps, each line can end a word early.
  return Math.ceil(width / (width <= room ? room : room - 5 * LETTER));
}

export function row(columns: readonly Column[], cells: string[], className?: string): Block {
  const lines = Math.max(...columns.map(({ width }, at) => linesOf(cells[at] ?? "", width)));
  const html = cells.map(
    (cell, at) => `<td${columns[at]?.figures ? ' class="figure"' : ""}>${escapeHtml(cell)}</td>`,
  );
  return {
    html: `<tr${className ? ` class="${className}"` : ""}>${html.join("")}</tr>`,
    height: lines * LINE + 2 * CELL_PADDING + 1,
  };
}

/** Small print across all the columns, under the row before it. */
export function note(columns: readonly Column[], text: string): Block {
  return {
    html: `<tr class="note"><td colspan="${columns.length}">${escapeHtml(text)}</td></tr>`,
    height: linesOf(text, PAGE_WIDTH) * LINE + CELL_PADDING,
  };
}

export function together(blocks: readonly Block[]): Block {
  return {
    html: blocks.map(({ html }) => html).join(""),
    height: blocks.reduce((sum, { height }) => sum + height, 0),
  };
}

/** The table's title and header over some of its rows. */
export function tableBlock({ title, columns, rows }: Table): Block {
  const header = columns.map(
    ({ name, width, figures }) =>
      `<th style="width:${((100 * width) / PAGE_WIDTH).toFixed(1)}%"${figures ? ' class="figure"' : ""}>${name}</th>`,
  );
  const body = together(rows);
  return {
    html: `<h2>${escapeHtml(title)}</h2><table><thead><tr>${header.join("")}</tr></thead><tbody>${body.html}</tbody></table>`,
    height: TITLE_HEIGHT + LINE + 2 * CELL_PADDING + 1 + body.height,
  };
}
