// Paging for lists ordered by a number that only rises, read from the highest down.
import { invalidInput } from "./refusal";

export function numberAt(cursor: string | undefined, largest: number): number | undefined {
  if (!cursor) return undefined;
  if (!/^\d+$/.test(cursor) || Number(cursor) > largest)
    throw invalidInput("cursor", "Use a page's nextCursor");
  return Number(cursor);
}

/** Takes up to `size + 1` numbers: the extra one only shows that another page follows. */
export function cursorAfter(numbers: number[], size: number): string | null {
  return numbers.length > size ? String(numbers[size - 1]) : null;
}
