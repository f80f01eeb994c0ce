import { id as uuid, instant } from "@shelf/api/schemas/common";

import { invalidInput, type Refusal } from "./refusal";

/** Where a row stands in a list ordered by time. */
interface TimeCursor {
  createdAt: string;
  id: string;
}

interface Page<Row> {
  rows: Row[];
  nextCursor: string | null;
}

function invalidCursor(): Refusal {
  return invalidInput("cursor", "Use a page's nextCursor");
}

export function parseTimeCursor(cursor: string | undefined): TimeCursor | undefined {
  if (!cursor) return undefined;
  const [createdAt = "", id = ""] = cursor.split("_");
  const readable = instant.safeParse(createdAt).success && uuid.safeParse(id).success;
  if (!readable || Date.parse(createdAt) < 0) throw invalidCursor();
  return { createdAt, id };
}

export function parseNumberCursor(
  cursor: string | undefined,
  largest = 2 ** 31 - 1,
): number | undefined {
  if (!cursor) return undefined;
  if (!/^\d+$/.test(cursor) || Number(cursor) > largest) throw invalidCursor();
  return Number(cursor);
}

/** Takes up to `size + 1` rows: the extra one only shows that another page follows. */
export function pageBy<Row>(
  rows: Row[],
  size: number,
  cursorOf: (last: Row) => string | number,
): Page<Row> {
  const last = rows.length > size ? rows[size - 1] : undefined;
  return { rows: rows.slice(0, size), nextCursor: last ? String(cursorOf(last)) : null };
}

/** A page of a list ordered by time, whose cursor `parseTimeCursor` reads. */
export function pageOf<Row extends TimeCursor>(rows: Row[], size: number): Page<Row> {
  return pageBy(rows, size, ({ createdAt, id }) => `${createdAt}_${id}`);
}
