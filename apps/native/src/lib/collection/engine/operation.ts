import type { RefusalCode } from "@shelf/api/errors";
import type { ListName } from "@shelf/rules/fields";

import type { Row } from "./rows";

export interface Reason {
  /** The last two are the device's own findings. */
  code: RefusalCode | "LOST_IN_RESTORE" | "PROXY_REFUSED";
  /** The server's message about the field at fault. */
  detail?: string;
}

/** One change to one row. */
export interface Write {
  list: ListName;
  action: "add" | "edit" | "remove";
  /** The whole row as the collector left it. */
  row: Row;
  /** Of a parked add, the edits made to it since. */
  changes?: Partial<Row>;
  /** The wish that an added item fulfils. */
  wishId?: string;
  /** Why it waits under "Not saved". */
  parked?: Reason;
}

/** A write in the outbox. */
export interface Operation extends Write {
  /** Lets the server tell a repeat from a new edit. */
  id: string;
  /** When it was saved, in milliseconds by the server's clock. It orders the outbox and settles conflicts. */
  stamp: number;
}

export function waitsForPro({ parked }: Write): boolean {
  return parked?.code === "FREE_LIMIT_REACHED";
}

export function withChanges<W extends Write>(write: W, changes: Write["changes"]): W {
  if (!changes) return write;
  return { ...write, row: { ...write.row, ...changes }, changes: { ...write.changes, ...changes } };
}

/** An add's later edits also go by themselves, since the server ignores an add that it already has. */
export function unparked({ list, action, row, changes, wishId }: Write): Write[] {
  if (action !== "add") return [{ list, action, row, changes }];
  const add = { list, action, row, wishId };
  return changes ? [add, { list, action: "edit", row, changes }] : [add];
}
