import type { Meaning } from "@shelf/rules/imports";

import type { Line, TableRow } from "../table";
import { fits, widthOf } from "./columns";

const OPEN_QUOTE = /^\s*"[^"]*$/;

/**
 * A row with more cells than headings has a separator inside a cell with no quotes. Joins the cell
 * that leaves the others best fitting their columns, and flags the row unless that is the notes.
 */
export function withinColumns(row: Line, meanings: Meaning[], separator: string): TableRow {
  const extra = widthOf([row]) - meanings.length;
  const problem = row.cells.some((cell) => OPEN_QUOTE.test(cell))
    ? "A quotation mark is never closed"
    : undefined;
  if (extra <= 0) return problem ? { ...row, problem } : row;

  const last = meanings.length - 1;
  const [best] = [
    meanings.lastIndexOf("notes"),
    last,
    meanings.indexOf("title"),
    meanings.indexOf("purchasePrice"),
  ]
    .filter((at) => at >= 0)
    .map((at) => {
      const joined = row.cells.slice(at, at + extra + 1).join(separator);
      const cells = row.cells.toSpliced(at, extra + 1, joined);
      const fitting = meanings.filter((meaning, column) => fits(meaning, cells[column] ?? ""));
      return { at, cells, score: fitting.length };
    })
    .sort((a, b) => b.score - a.score);
  const { at = last, cells = row.cells, score = 0 } = best ?? {};
  const isSafe = score > 1 && (meanings[at] === "notes" || meanings[at] === "unused");
  return { ...row, cells, problem: isSafe ? undefined : "This row has more cells than headings" };
}
