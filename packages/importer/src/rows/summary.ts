import type { ColumnChoice, ImportReading } from "@shelf/api/schemas/imports";
import { fromHundredths, toHundredths } from "@shelf/rules/money";
import { readable } from "@shelf/rules/readable";

import type { LeftOut, Table } from "../table";

export type Price = ImportReading["totals"]["paid"][number];

const SAMPLES = 3;
const EXAMPLES = 10;

const shown = (text: string): string => readable(text, 80);

function columnId(table: number, column: number): string {
  return `${table}.${column}`;
}

/** Takes the ids that `describeColumns` gives. Of two choices for one column, the later counts. */
export function setMeanings(tables: Table[], choices: ColumnChoice[]): void {
  const chosen = new Map(choices.map(({ id, meaning }) => [id, meaning]));
  for (const [tableAt, { columns }] of tables.entries()) {
    for (const [at, column] of columns.entries()) {
      column.meaning = chosen.get(columnId(tableAt, at)) ?? column.meaning;
    }
  }
}

function samplesOf({ rows }: Table, column: number): string[] {
  const samples = new Set<string>();
  for (const { cells } of rows) {
    const text = cells[column] && shown(cells[column]);
    if (text && samples.add(text).size === SAMPLES) break;
  }
  return [...samples];
}

export function describeColumns(tables: Table[]): ImportReading["columns"] {
  const columns = tables.flatMap((table, tableAt) =>
    table.columns.map(({ heading, meaning }, at) => ({
      id: columnId(tableAt, at),
      sheet: table.sheet && shown(table.sheet),
      heading: shown(heading),
      meaning,
      samples: samplesOf(table, at),
    })),
  );
  return columns.filter(({ samples }) => samples.length > 0);
}

export function countLeftOut(leftOut: LeftOut[]): ImportReading["leftOut"] {
  return [...Map.groupBy(leftOut, ({ reason }) => reason)].map(([reason, rows]) => ({
    reason,
    count: rows.length,
    examples: rows.slice(0, EXAMPLES).map(({ text }) => shown(text)),
  }));
}

/** By currency, the most used first. */
export function sumPaid(prices: Price[]): Price[] {
  return [...Map.groupBy(prices, ({ currency }) => currency)]
    .sort(([, a], [, b]) => b.length - a.length)
    .map(([currency, group]) => ({
      currency,
      amount: fromHundredths(group.reduce((sum, { amount }) => sum + toHundredths(amount), 0)),
    }));
}
