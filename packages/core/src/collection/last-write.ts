import type { EditStamp } from "@shelf/api/schemas/items";
import type { Stored } from "@shelf/db/queries/collection";

/** A repeat is known until this many other edits to the same row have overtaken it. */
const REMEMBERED_EDITS = 50;

/** The columns to write for an edit, field by field, or nothing when it has been applied before. */
export function laterEditsOnly<Values>(
  { row, stamps, editIds }: Stored<{ updatedAt: string }>,
  { editId, editedAt }: EditStamp,
  changes: Partial<Values>,
  now: Date,
): Partial<Values> | undefined {
  // A stamp from a fast clock is capped anew at each arrival, so only its id shows it to be a repeat.
  if (editId && editIds.includes(editId)) return undefined;

  // Never backwards, even when one server process's clock is behind another's.
  const arrival = Math.max(now.getTime(), Date.parse(row.updatedAt) + 1);
  const stamp = Math.min(editedAt ? Date.parse(editedAt) : arrival, arrival);
  const winners = Object.entries(changes).filter(
    ([field, value]) => value !== undefined && stamp >= (stamps[field] ?? stamp),
  );
  if (winners.length === 0) return undefined;

  const bookkeeping = {
    stamps: { ...stamps, ...Object.fromEntries(winners.map(([field]) => [field, stamp])) },
    editIds: editId ? [...editIds, editId].slice(-REMEMBERED_EDITS) : editIds,
    updatedAt: new Date(arrival),
  };
  return { ...(Object.fromEntries(winners) as Partial<Values>), ...bookkeeping };
}
