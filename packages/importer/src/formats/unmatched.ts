import type { ListName } from "@shelf/rules/fields";

import type { Column, ReadFile } from "../table";

const COLUMNS: Column[] = [
  { heading: "", meaning: "title" },
  { heading: "", meaning: "year" },
];

/** An owner's own items and wishes that have no contents, so that they are matched as a file's rows are. */
export function readUnmatched(json: string): ReadFile {
  const typed: [string, string, number | null, ListName][] = JSON.parse(json);
  const rows = typed.map(([id, title, year, status], at) => ({
    id,
    line: at + 1,
    cells: [title, `${year ?? ""}`],
    section: { status },
  }));
  return {
    source: "unmatched",
    isSheet: false,
    tables: [{ sheet: null, columns: COLUMNS, rows }],
    leftOut: [],
  };
}
