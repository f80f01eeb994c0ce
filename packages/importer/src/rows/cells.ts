import type { ImportRow } from "@shelf/api/schemas/imports";
import { unescapeFormula } from "@shelf/rules/formula";
import { type Meaning, MEANING_NAMES } from "@shelf/rules/imports";
import { MAX_LENGTH } from "@shelf/rules/limits";
import { readable } from "@shelf/rules/readable";

import type { Column, Table, TableRow } from "../table";
import { isBlank } from "../values/words";

export interface Cell {
  heading: string;
  text: string;
}

type ColumnsByMeaning = Partial<Record<Meaning, (Column & { at: number })[]>>;

/** Films are called "Unknown" and "None", and a note may say anything. */
const NEVER_BLANK: Meaning[] = ["title", "originalTitle", "notes"];

/** One row's cells, by what they mean. It remembers those that could not be read. */
export class RowCells {
  readonly unread: ImportRow["unread"] = [];

  constructor(
    private readonly columns: ColumnsByMeaning,
    readonly row: TableRow,
  ) {}

  all(meaning: Meaning): Cell[] {
    const filled: Cell[] = [];
    for (const { at, heading } of this.columns[meaning] ?? []) {
      const text = readable(unescapeFormula(this.row.cells[at] ?? ""), MAX_LENGTH.notes + 1);
      if (NEVER_BLANK.includes(meaning) ? text : !isBlank(text)) filled.push({ heading, text });
    }
    return filled;
  }

  /** The texts of all such columns, on one line. */
  text(meaning: Meaning): string {
    return this.all(meaning)
      .map(({ text }) => text.replace(/\s+/g, " "))
      .join(", ");
  }

  /** The first value that such a column gives. A reader answers undefined for text that it cannot read. */
  read<Value>(
    meaning: Meaning,
    reader: (text: string, heading: string) => Value | null | undefined,
    problem: string,
  ): Value | undefined {
    const cells = this.all(meaning);
    const values = cells.map(({ text, heading }) => reader(text, heading));
    const value = values.find((each) => each !== undefined && each !== null) ?? undefined;
    const failed = cells[values.indexOf(undefined)];
    if (value === undefined && failed) this.reject(failed, problem);
    return value;
  }

  /** Text cut to a field's length. What was too long is kept among the unread. */
  fit(meaning: Meaning, maxLength: number, text = this.text(meaning)): string | undefined {
    if (text.length > maxLength) {
      this.reject({ heading: MEANING_NAMES[meaning], text }, `Over ${maxLength} characters`);
    }
    return text ? readable(text, maxLength) : undefined;
  }

  reject(cell: Cell, problem: string): void {
    this.unread.push({ ...cell, problem });
  }
}

export function cellsOfRows({ columns, rows }: Table): RowCells[] {
  const named = columns.map(({ heading, meaning }, at) => ({
    at,
    meaning,
    heading: readable(heading, MAX_LENGTH.tag) || MEANING_NAMES[meaning],
  }));
  const byMeaning = Object.groupBy(named, ({ meaning }) => meaning);
  return rows.map((row) => new RowCells(byMeaning, row));
}
