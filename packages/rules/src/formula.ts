/**
 * Text that a spreadsheet would run, and which a leading apostrophe escapes. Papa's own pattern
 * misses a cell of several lines, and the full-width signs. Text that already looks escaped is
 * escaped again, so that it too reads back as typed.
 */
export const FORMULA = /^'*([\t\r\n]|\s*[=+\-@＝＋－＠])/;

export function unescapeFormula(cell: string): string {
  return FORMULA.test(cell) ? cell.replace(/^'/, "") : cell;
}
