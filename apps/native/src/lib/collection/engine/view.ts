import type { Item, Wish } from "@shelf/rules/item";

import { type Operation, type Reason, unblocked } from "./operation";
import type { ServerCopy } from "./server-copy";

/** One row under "Not saved", with all that was typed. */
export type Unsaved = ({ list: "items"; row: Item } | { list: "wishes"; row: Wish }) & {
  action: Operation["action"];
  reason: Reason;
};

type Overlay<Row> = Map<string, Row | null>;

function layOver<Row extends { id: string }>(
  overlay: Overlay<Row>,
  held: Map<string, Row>,
  { action, row, changes }: { action: Operation["action"]; row: Row; changes?: Partial<Row> },
): void {
  const current = overlay.has(row.id) ? overlay.get(row.id) : held.get(row.id);
  if (action === "remove") overlay.set(row.id, null);
  else if (action === "add" && current === undefined) overlay.set(row.id, row);
  else if (action === "edit" && current) overlay.set(row.id, { ...current, ...changes });
}

function overlaysOf(
  copy: ServerCopy,
  operations: readonly Operation[],
): { items: Overlay<Item>; wishes: Overlay<Wish> } {
  const items: Overlay<Item> = new Map();
  const wishes: Overlay<Wish> = new Map();
  for (const operation of operations) {
    if (operation.list === "items") layOver(items, copy.items, operation);
    else layOver(wishes, copy.wishes, operation);
    if (operation.wishId) wishes.set(operation.wishId, null);
  }
  return { items, wishes };
}

function flatten<Row>(held: Map<string, Row>, overlay: Overlay<Row>): Row[] {
  if (overlay.size === 0) return [...held.values()];
  const rows: Row[] = [];
  held.forEach((row, id) => {
    const laid = overlay.get(id);
    if (laid !== null) rows.push(laid ?? row);
  });
  overlay.forEach((row, id) => {
    if (row && !held.has(id)) rows.push(row);
  });
  return rows;
}

/** What the screens show: the server's rows with the waiting operations laid over them. */
export function visibleRows(
  copy: ServerCopy,
  operations: readonly Operation[],
): { items: Item[]; wishes: Wish[] } {
  const { items, wishes } = overlaysOf(copy, unblocked(operations));
  return { items: flatten(copy.items, items), wishes: flatten(copy.wishes, wishes) };
}

export function unsavedRows(copy: ServerCopy, operations: readonly Operation[]): Unsaved[] {
  const parked = operations.filter((operation) => operation.parked);
  if (parked.length === 0) return [];
  const asTyped = overlaysOf(copy, operations);
  const byRow = new Map<string, Unsaved>();
  for (const { list, action, row, parked: reason } of parked) {
    const typed = asTyped[list].get(row.id);
    if (byRow.has(row.id) || (typed === null && action !== "remove")) continue;
    byRow.set(row.id, { list, action, row: typed ?? row, reason } as Unsaved);
  }
  return [...byRow.values()];
}
