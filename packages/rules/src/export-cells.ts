import Papa from "papaparse";

import { printedDigits } from "./barcode";
import type { Work, WorkKind } from "./contents";
import type { FieldType, FieldValues } from "./fields";
import { genreNames } from "./genres";
import { CONDITION_NAMES, FORMAT_NAMES } from "./media";

type Cell = string | number | null;

/** A list in a cell is itself a row of CSV, so an entry that holds the separator is quoted. */
const LIST = { delimiter: "; ", newline: "\n" } as const;

/** Not by Papa, whose setup for each cell would be a quarter of the time that the file takes. */
function writeList(entries: string[]): string {
  const quoted = (entry: string): string =>
    /["\r\n\ufeff]|; |^ | $/.test(entry) ? `"${entry.replace(/"/g, '""')}"` : entry;
  return entries.map(quoted).join(LIST.delimiter);
}

export function readList(cell: string): string[] {
  return Papa.parse<string[]>(cell, LIST).data[0] ?? [];
}

/** "The Wire [series, year 2002, seasons 1 2, TMDB 1438]". Only the last brackets are read, so any title is safe. */
function writeWork({ kind, title, year, seasons, tmdbId, genreIds, posterPath }: Work): string {
  const details = [
    kind,
    year && `year ${year}`,
    seasons?.length && `seasons ${seasons.join(" ")}`,
    tmdbId && `TMDB ${tmdbId}`,
    genreIds.length && `genres ${genreIds.join(" ")}`,
    posterPath && `poster ${posterPath}`,
  ];
  return `${title} [${details.filter(Boolean).join(", ")}]`;
}

/** Undefined for an entry that `writeWork` did not write. */
export function readWork(entry: string): Work | undefined {
  const [, title, kind, details = ""] = /^([\s\S]+) \[(film|series)([^[]*)\]$/.exec(entry) ?? [];
  if (title === undefined) return undefined;
  const detail = (name: string): string | undefined =>
    new RegExp(`, ${name} ([^,]+)`).exec(details)?.[1];
  const numbers = (name: string): number[] => detail(name)?.match(/\d+/g)?.map(Number) ?? [];
  return {
    kind: kind as WorkKind,
    title,
    year: numbers("year")[0] ?? null,
    ...(kind === "series" && { seasons: numbers("seasons") }),
    tmdbId: numbers("TMDB")[0] ?? null,
    genreIds: numbers("genres"),
    posterPath: detail("poster") ?? null,
  };
}

const unchanged = (value: Cell): Cell => value;

const WRITERS: { [Type in FieldType]: (value: FieldValues[Type]) => Cell } = {
  id: unchanged,
  optionalId: unchanged,
  instant: unchanged,
  title: unchanged,
  year: unchanged,
  tmdbId: unchanged,
  imagePath: unchanged,
  genreIds: (ids) => genreNames(ids).join(", "),
  contents: (works) => writeList(works.map(writeWork)),
  format: (format) => FORMAT_NAMES[format],
  optionalFormat: (format) => format && FORMAT_NAMES[format],
  formats: (formats) => writeList(formats.map((format) => FORMAT_NAMES[format])),
  condition: (condition) => CONDITION_NAMES[condition],
  money: unchanged,
  currency: unchanged,
  day: unchanged,
  // Bare digits would open in a spreadsheet as 7.15515E+11, without their leading zero.
  barcode: (digits) => digits && `'${printedDigits(digits)}`,
  line: unchanged,
  text: unchanged,
  tags: writeList,
  flag: (on) => (on ? "Yes" : "No"),
};

export function writeCell<Type extends FieldType>(type: Type, value: FieldValues[Type]): Cell {
  return WRITERS[type](value);
}
