import { IMPORT_LIMITS } from "@shelf/rules/limits";

/** Its message tells the file's owner what to do instead. */
export class RefusedFile extends Error {
  constructor(
    readonly code: "FILE_UNREADABLE" | "FILE_TOO_LARGE",
    message: string,
  ) {
    super(message);
  }
}

export function unreadable(message: string): RefusedFile {
  return new RefusedFile("FILE_UNREADABLE", message);
}

export function damaged(): RefusedFile {
  return unreadable("This file is cut off or damaged. Export or download it again.");
}

const { bytes, unpackedBytes, rows, columns, nesting } = IMPORT_LIMITS;
const PAST_LIMIT = {
  bytes: `This file is over ${bytes / 2 ** 20} MB. Export it in parts.`,
  unpackedBytes: `This file unpacks to over ${unpackedBytes / 2 ** 20} MB. Save just the list as CSV.`,
  rows: `This file has over ${rows.toLocaleString("en-US")} rows. Export it in parts.`,
  columns: `This file has over ${columns} columns. Delete those that you don't need.`,
  cells: "This workbook has cells far outside its list. Save just the list as CSV.",
  nesting: `This file nests over ${nesting} levels deep. Export the collection again.`,
};

export function tooLarge(limit: keyof typeof PAST_LIMIT): RefusedFile {
  return new RefusedFile("FILE_TOO_LARGE", PAST_LIMIT[limit]);
}

/** Stops a reader early. It leaves room for headings: the exact count is checked once they are known. */
export function checkLineCount(count: number): void {
  if (count > rows * 1.1) throw tooLarge("rows");
}
