// Merges two devices' changes to one row, by the field table.
import type { EditStamp } from "@shelf/api/schemas/items";
import type { Stored } from "@shelf/db/queries/snapshot";
import { DEFAULT_VALUES, type FieldTable, type FieldValues } from "@shelf/rules/fields";

import { invalidInput } from "../refusal";

/** A repeat is known until this many other edits to the same row have overtaken it. */
const REMEMBERED_EDITS = 50;

type Values = Record<string, unknown>;

/** Each field, or group of fields, keeps its latest edit. An edit that wins nothing changes nothing. */
export function mergeEdit(
  fields: FieldTable,
  stored: Stored,
  changes: Values,
  { editId, editedAt }: EditStamp,
  now: Date,
): Stored {
  const { row, stamps, editIds } = stored;
  // A stamp from a fast clock is capped anew at each arrival, so only its id shows it to be a repeat.
  if (editId && editIds.includes(editId)) return stored;

  // Never backwards, even when one server process's clock is behind another's.
  const arrival = Math.max(now.getTime(), Date.parse(row.updatedAt) + 1);
  const stamp = Math.min(editedAt ? Date.parse(editedAt) : arrival, arrival);
  const groupOf = (name: string): string => fields[name]?.group ?? name;
  const won = Object.entries(changes).filter(([name]) => stamp >= (stamps[groupOf(name)] ?? stamp));
  if (won.length === 0) return stored;

  return {
    row: { ...row, ...Object.fromEntries(won), updatedAt: new Date(arrival).toISOString() },
    stamps: { ...stamps, ...Object.fromEntries(won.map(([name]) => [groupOf(name), stamp])) },
    editIds: editId ? [...editIds, editId].slice(-REMEMBERED_EDITS) : editIds,
  };
}

/** The notes of `other`, each below the row's own unless one of the two already holds the other. */
export function joinedNotes(fields: FieldTable, row: Values, other: Values): Values {
  const holds = (whole: unknown, part: unknown): boolean =>
    !part || `\n${whole}\n`.includes(`\n${part}\n`);
  const joined: Values = {};
  for (const [name, { type, maxLength = 0 }] of Object.entries(fields)) {
    const [own, added] = [row[name], other[name]];
    if (type !== "text" || added === undefined) continue;
    const both = holds(own, added) ? own : holds(added, own) ? added : `${own}\n${added}`;
    if (String(both).length > maxLength)
      throw invalidInput(name, `With the note already saved, it is over ${maxLength} characters`);
    joined[name] = both;
  }
  return joined;
}

/** What `other` knows and the row does not. The package stays, and no amount changes its currency. */
export function filledBlanks(fields: FieldTable, row: Values, other: Values): Values {
  const blanks: Partial<FieldValues> = DEFAULT_VALUES;
  const entries = Object.entries(fields);
  const hasAmount = (values: Values): boolean =>
    entries.some(([name, { type }]) => type === "money" && values[name] !== null);
  const { currency } = [row, other].find(hasAmount) ?? row;
  const filled = entries.filter(([name, { type, group, readOnly }]) => {
    if (readOnly || group === "package" || (group === "money" && other.currency !== currency))
      return false;
    return type === "currency" || Bun.deepEquals(row[name], blanks[type]);
  });
  return Object.fromEntries(filled.map(([name]) => [name, other[name]]));
}
