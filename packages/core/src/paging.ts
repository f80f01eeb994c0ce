import { id as uuid, instant } from "@shelf/api/schemas/common";

import { invalidInput } from "./refusal";

/** Where a row stands in a list ordered by time. */
interface Place {
  createdAt: string;
  id: string;
}

export function placeAt(cursor: string | undefined): Place | undefined {
  if (!cursor) return undefined;
  const [createdAt = "", id = ""] = cursor.split("_");
  const readable = instant.safeParse(createdAt).success && uuid.safeParse(id).success;
  if (!readable || Date.parse(createdAt) < 0)
    throw invalidInput("cursor", "Use a page's nextCursor");
  return { createdAt, id };
}

/** Takes up to `size + 1` rows: the extra one only shows that another page follows. */
export function pageOf<Row extends Place>(
  rows: Row[],
  size: number,
): { rows: Row[]; nextCursor: string | null } {
  const last = rows.length > size ? rows[size - 1] : undefined;
  return { rows: rows.slice(0, size), nextCursor: last ? `${last.createdAt}_${last.id}` : null };
}
