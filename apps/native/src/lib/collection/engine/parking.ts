// What goes under "Not saved", and what leaves it unasked.
import { LIST_NAMES } from "@shelf/rules/fields";

import { type Operation, type Reason, withChanges, type Write } from "./operation";
import type { OutboxChange } from "./outbox";
import { changesTo, type Row } from "./rows";
import type { ServerCopy } from "./server-copy";
import type { View } from "./view";

/** Parks the refused among `operations`, leaving each row one parked operation with all that was typed. */
export function park(operations: Operation[], refusals: ReadonlyMap<string, Reason>): OutboxChange {
  const byRow = new Map<string, Operation>();
  const drop: Operation[] = [];
  for (const operation of operations) {
    const refusal = refusals.get(operation.id);
    const next = refusal ? { ...operation, parked: refusal } : operation;
    const earlier = byRow.get(next.row.id);
    if (earlier && next.action !== "remove") {
      byRow.set(next.row.id, withChanges(earlier, next.changes));
      drop.push(next);
      continue;
    }
    if (earlier) drop.push(earlier);
    if (next.parked) byRow.set(next.row.id, next);
    else byRow.delete(next.row.id);
  }
  const unchanged = new Set(operations);
  return { put: [...byRow.values()].filter((each) => !unchanged.has(each)).map(offered), drop };
}

export function isMissingRow(reason: Reason | undefined): boolean {
  return reason?.code === "NOT_FOUND" || reason?.code === "ALREADY_DELETED";
}

/** An edit to a row that is gone is offered as an add. A delete is final, so that takes a new row id. */
function offered(operation: Operation): Operation {
  if (operation.action !== "edit" || !isMissingRow(operation.parked)) return operation;
  const id = operation.parked?.code === "ALREADY_DELETED" ? operation.id : operation.row.id;
  return { ...operation, action: "add", row: { ...operation.row, id } };
}

/** Whether the server has come to hold what was parked, say because another device sent it. */
export function isOnServer({ action, list, row, changes }: Operation, copy: ServerCopy): boolean {
  const onServer = copy[list].get(row.id);
  if (action === "remove") return !onServer;
  return onServer !== undefined && !changesTo(list, onServer, changes ?? {});
}

/** What the device showed and a restored server has forgotten. `removed` is what it knows to be deleted. */
export function lostInRestore(before: View, after: View, removed: ReadonlySet<string>): Write[] {
  return LIST_NAMES.flatMap((list) =>
    [...before[list].values()].flatMap((row: Row): Write[] => {
      const restored = after[list].get(row.id);
      if (!restored) return removed.has(row.id) ? [] : [{ list, row, action: "add" }];
      const changes = restored.updatedAt < row.updatedAt && changesTo(list, restored, row);
      return changes ? [{ list, row, action: "edit", changes }] : [];
    }),
  );
}
