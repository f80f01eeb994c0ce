// Tables whose rows know their height, so that they can be split into pages. Sizes are CSS pixels.
import escapeHtml from "escape-html";

const PAGE_WIDTH = 650;
export const LINE = 12;
export const CELL_PADDING = 3;
export const TITLE_HEIGHT = 40;
/** A little over the mean width of a small letter at 9 pixels. */
const LETTER = 4.6;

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

/** Errs high: a row shorter than this only leaves a little white at the foot of its page. */
function linesOf(text: string, width: number): number {
  const perLine = (width - 2 * CELL_PADDING) / LETTER;
  let letters = text.length;
  for (const letter of text) {
    if (letter > "\u1fff") letters += 1;
    else if (letter >= "A" && letter <= "Z") letters += 0.5;
    else if (letter >= "0" && letter <= "9") letters += 0.1;
  }
  // Once it wraps, each line can end a word early.
  return Math.ceil(letters / (letters <= perLine ? perLine : perLine - 4));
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
