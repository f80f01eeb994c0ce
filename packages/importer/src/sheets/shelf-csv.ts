import type { Draft } from "@shelf/api/schemas/imports";
import { newItem } from "@shelf/api/schemas/items";
import { filmWork, handPackage } from "@shelf/rules/contents";
import { readList, readWork } from "@shelf/rules/export-cells";
import { type FieldType, ITEM_FIELDS } from "@shelf/rules/fields";
import { unescapeFormula } from "@shelf/rules/formula";
import { genreIdsNamed } from "@shelf/rules/genres";
import { FORMAT_NAMES, FORMATS } from "@shelf/rules/media";

import type { TableRow } from "../table";

const asText = (cell: string): string => cell;
const formatNamed = (name: string): unknown =>
  FORMATS.find((format) => FORMAT_NAMES[format] === name);

/** The reverse of `writeCell`, for the types that the usual reading would tidy or not know. */
const READERS: Partial<Record<FieldType, (cell: string) => unknown>> = {
  title: asText,
  line: asText,
  text: asText,
  day: asText,
  instant: asText,
  year: Number,
  tmdbId: Number,
  format: formatNamed,
  formats: (cell) => readList(cell).map(formatNamed),
  tags: readList,
  imagePath: asText,
  genreIds: (cell) => genreIdsNamed(cell.split(", ")),
  contents: (cell) => readList(cell).map(readWork),
};

const FIELDS_BY_HEADING = new Map<string, keyof typeof newItem.shape & keyof typeof ITEM_FIELDS>(
  Object.entries(ITEM_FIELDS).flatMap(([name, { heading }]) =>
    name in newItem.shape ? [[heading, name as never]] : [],
  ),
);

/**
 * Takes the values of a row that Shelf wrote exactly as they were. A row that was added to the file
 * since, and a cell that a spreadsheet has rewritten, are left to the usual reading.
 */
export function withExactValues(row: TableRow, headings: string[]): TableRow {
  if (!row.cells[headings.indexOf(ITEM_FIELDS.id.heading)]) return row;
  const values: Partial<Draft> & { tmdbId?: number } = {};
  const cells = row.cells.map((cell, at) => {
    const name = FIELDS_BY_HEADING.get(headings[at] ?? "");
    const value = name && cell && READERS[ITEM_FIELDS[name].type]?.(unescapeFormula(cell));
    if (!name || !value || !newItem.shape[name].safeParse(value).success) return cell;
    Object.assign(values, { [name]: value });
    return name === "title" ? cell : "";
  });
  const { tmdbId, title, year = null, ...rest } = values;
  if (!title) return row;
  // The first release wrote no contents: an item was one film, or a disc added by hand.
  const contents = tmdbId ? [filmWork({ ...handPackage(title, year), ...rest, tmdbId })] : [];
  return { ...row, cells, problem: undefined, exact: { title, year, contents, ...rest } };
}
