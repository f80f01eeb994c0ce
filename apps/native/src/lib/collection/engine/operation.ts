import type { RefusalCode } from "@shelf/api/errors";
import type { Item, Wish } from "@shelf/rules/item";

export interface Reason {
  /** LOST_IN_RESTORE is the device's own finding: the server once had this, and no longer does. */
  code: RefusalCode | "LOST_IN_RESTORE";
  /** The server's word on the field at fault. */
  detail?: string;
}

interface Write<List extends string, Row> {
  /** Names this operation, so that the server can tell a repeat from a new edit. */
  id: string;
  /** When it was saved, in milliseconds. It orders the outbox and settles conflicts. */
  stamp: number;
  list: List;
  action: "add" | "edit" | "remove";
  /** The whole row as the collector left it. */
  row: Row;
  changes?: Partial<Row>;
  wishId?: string;
  /** Why it waits under "Not saved". */
  parked?: Reason;
}

export type Operation = Write<"items", Item> | Write<"wishes", Wish>;

function isParkedAdd(operation: Operation): boolean {
  return operation.action === "add" && operation.parked !== undefined;
}

export function waitsForPro({ parked }: Operation): boolean {
  return parked?.code === "FREE_LIMIT_REACHED";
}

/** The operations that may go to the server. An edit waits behind its row's parked add. */
export function unblocked(operations: readonly Operation[]): Operation[] {
  const unborn = new Set(operations.filter(isParkedAdd).map(({ row }) => row.id));
  return operations.filter(
    ({ parked, action, row }) => !parked && !(action === "edit" && unborn.has(row.id)),
  );
}

/** An edit to a row that the server turns out to lack becomes an offer to add the row again. */
export function offerToAddAgain(lost: Operation): Operation {
  return {
    ...lost,
    id: lost.row.id,
    stamp: lost.stamp - 1,
    action: "add",
    changes: undefined,
    parked: { code: "LOST_IN_RESTORE" },
  };
}
