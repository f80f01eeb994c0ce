// What every format's reader gives: cells of text, and what each column holds. No value is read yet.
import type { Draft } from "@shelf/api/schemas/imports";
import type { SourceProgram, LeftOutReason, Meaning } from "@shelf/rules/imports";
import type { Format } from "@shelf/rules/media";

export type Status = "items" | "wishes" | "notOwned";

/** What a heading, or a sheet's name, says of the rows under it. */
export interface Section {
  format?: Format;
  status?: Status;
}

export interface Column {
  heading: string;
  meaning: Meaning;
}

/** A row before its columns are known. */
export interface Line {
  /** Counts from 1. */
  line: number;
  cells: string[];
}

export interface TableRow extends Line {
  section?: Section;
  /** The file's own name for this row, and for the set that holds it. */
  key?: string;
  setKey?: string;
  /** Why its cells may have been split wrongly. */
  problem?: string;
  /** Values that need neither reading nor matching. */
  exact?: Partial<Draft>;
  /** The item or wish that it already is. */
  id?: string;
}

export interface Table {
  sheet: string | null;
  columns: Column[];
  rows: TableRow[];
}

export interface LeftOut {
  reason: LeftOutReason;
  text: string;
}

export interface ReadFile {
  source: SourceProgram;
  tables: Table[];
  leftOut: LeftOut[];
  /** Its owner may change what the columns mean. */
  isSheet: boolean;
}

export function leftOutLine(reason: LeftOutReason, { cells }: Line): LeftOut {
  return { reason, text: cells.filter(Boolean).slice(0, 4).join(" ") };
}
