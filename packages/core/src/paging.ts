import { id as uuid, instant } from "@shelf/api/schemas/common";

import { invalidInput, type Refusal } from "./refusal";

/** Where a row stands in a list ordered by time. */
interface Place {
  createdAt: string;
  id: string;
}

interface Page<Row> {
  rows: Row[];
  nextCursor: string | null;
}

function madeUpCursor(): Refusal {
  return invalidInput("cursor", "Use a page's nextCursor");
}

export function placeAt(cursor: string | undefined): Place | undefined {
  if (!cursor) return undefined;
  const [createdAt = "", id = ""] = cursor.split("_");
  const readable = instant.safeParse(createdAt).success && uuid.safeParse(id).success;
  if (!readable || Date.parse(createdAt) < 0) throw madeUpCursor();
  return { createdAt, id };
}

export function numberAt(cursor: string | undefined, largest = 2 ** 31 - 1): number | undefined {
  if (!cursor) return undefined;
  if (!/^\d+$/.test(cursor) || Number(cursor) > largest) throw madeUpCursor();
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

/** A page of a list ordered by time, whose cursor `placeAt` reads. */
export function pageOf<Row extends Place>(rows: Row[], size: number): Page<Row> {
  return pageBy(rows, size, ({ createdAt, id }) => `${createdAt}_${id}`);
}
