import type { ImportReading, ImportRow } from "@shelf/api/schemas/imports";
import { importRowId } from "@shelf/rules/imports";
import { IMPORT_LIMITS, MAX_LENGTH } from "@shelf/rules/limits";
import { readable } from "@shelf/rules/readable";

import { tooLarge } from "./refused-file";
import type { Entry, Question, ReadingOptions, WorkQuery } from "./rows/entry";
import { readEntries } from "./rows/read-entry";
import { joinSets, mayHaveSets } from "./rows/sets";
import { countLeftOut, describeColumns, type Price, sumPaid } from "./rows/summary";
import { type LeftOut, leftOutLine, type ReadFile, type Table } from "./table";

const UNREAD_SHOWN = 20;

/** An item or wish that is ready to be matched. */
export interface ReadRow extends Omit<ImportRow, "verdict" | "candidates"> {
  works: WorkQuery[];
  /** Its format is only its section's or its owner's answer, so one in its title comes first. */
  formatIsOpen: boolean;
}

function withUnreadInNotes({ row, draft, unread }: Entry): Pick<Entry, "draft" | "unread"> {
  const lines = new Set([draft.notes, ...unread.map(({ heading, text }) => `${heading}: ${text}`)]);
  const whole = [...lines].filter(Boolean).join("\n");
  const isCut = whole.length > MAX_LENGTH.notes;
  const flagged = [
    ...(row.problem ? [{ heading: "Row", text: row.cells.join(" | "), problem: row.problem }] : []),
    ...(isCut
      ? [{ heading: "Notes", text: whole, problem: `Cut to ${MAX_LENGTH.notes} characters` }]
      : []),
    ...unread.slice(0, UNREAD_SHOWN),
  ];
  return {
    draft: { ...draft, notes: (isCut ? readable(whole, MAX_LENGTH.notes) : whole) || undefined },
    unread: flagged.map((cell) => ({ ...cell, text: readable(cell.text, MAX_LENGTH.title) })),
  };
}

function questionsOf({ status, formats, row, draft, open }: Entry, isItem: boolean): Question[] {
  const asked: Question[] = status ? [] : ["list"];
  if (!isItem) return asked;
  if (!(draft.format ?? formats[0] ?? row.section?.format)) asked.push("format");
  if (!draft.condition) asked.push("condition");
  return [...asked, ...open];
}

/** One row for each copy, with the owner's answers for what the file leaves open. */
function rowsOf(
  entry: Entry,
  firstNumber: number,
  { importId, answers }: ReadingOptions,
): ReadRow[] {
  const { row, status, quantity } = entry;
  const [format, ...extraFormats] = entry.formats;
  const list = status === "items" || status === "wishes" ? status : answers.list;
  const { draft, unread } = withUnreadInNotes(entry);
  const filled = {
    format: format ?? row.section?.format ?? answers.format ?? undefined,
    extraFormats: extraFormats.length > 0 && !row.exact ? extraFormats : undefined,
    ...draft,
    condition: draft.condition ?? answers.condition ?? undefined,
    importId,
  };
  return Array.from({ length: list === "items" ? quantity : 1 }, (_, copy) => ({
    id: row.id ?? importRowId(importId, 100 * (firstNumber + entry.index) + copy),
    line: row.line,
    list,
    draft: filled,
    unread,
    works: entry.works,
    formatIsOpen: !format,
  }));
}

/** A table's packages. Only a table with sets is held in memory whole. */
function packagesOf(table: Table, options: ReadingOptions, leftOut: LeftOut[]): Iterable<Entry> {
  const kept = readEntries(table, options).filter(({ status, row, draft }) => {
    if (!status || status === "items" || status === "wishes") return true;
    leftOut.push(draft.title ? { reason: status, text: draft.title } : leftOutLine(status, row));
    return false;
  });
  return mayHaveSets(table) ? joinSets(kept.toArray()) : kept;
}

/** Visits a file's items and wishes in its own order, and gives a summary that accounts for every row. */
export function readRows(
  file: ReadFile,
  options: ReadingOptions,
  visit: (row: ReadRow) => void,
): ImportReading {
  const leftOut = [...file.leftOut];
  const open = { list: 0, currency: 0, format: 0, condition: 0, dateOrder: 0 };
  const counts = { items: 0, wishes: 0 };
  const prices: Price[] = [];
  let [tableRows, packages, copies, works] = [0, 0, 0, 0];

  for (const table of file.tables) {
    for (const entry of packagesOf(table, options, leftOut)) {
      packages += 1;
      for (const row of rowsOf(entry, tableRows, options)) {
        works += row.works.length;
        if (++copies > IMPORT_LIMITS.rows || works > 2 * IMPORT_LIMITS.rows) throw tooLarge("rows");
        counts[row.list] += 1;
        for (const question of questionsOf(entry, row.list === "items")) open[question] += 1;
        const { purchasePrice: amount, currency } = row.draft;
        if (row.list === "items" && amount && currency) prices.push({ amount, currency });
        visit(row);
      }
    }
    tableRows += table.rows.length;
  }

  const fileRows = tableRows + file.leftOut.length;
  return {
    source: file.source,
    totals: {
      fileRows,
      ...counts,
      inSets: fileRows - leftOut.length - packages,
      extraCopies: copies - packages,
      paid: sumPaid(prices),
    },
    leftOut: countLeftOut(leftOut),
    columns: file.isSheet ? describeColumns(file.tables) : [],
    answers: options.answers,
    open,
  };
}
