import type { Item, Wish } from "@shelf/rules/item";
import { FREE_ITEM_LIMIT } from "@shelf/rules/plan";

import type { PlanUsage } from "./dependencies";
import type { Operation, Reason } from "./operation";
import type { Outbox } from "./outbox";
import type { Row } from "./rows";
import type { ServerCopy } from "./server-copy";

/** One row under "Not saved", with all that was typed. */
export type Unsaved = Omit<Operation, "row"> & { parked: Reason } & (
    | { list: "items"; row: Item }
    | { list: "wishes"; row: Wish }
  );

/** What the screens show: the server's rows with the outbox laid over them. */
export class View {
  readonly items: Map<string, Item>;
  readonly wishes: Map<string, Wish>;
  readonly unsaved = new Map<string, Unsaved>();
  readonly unsavedByWish = new Map<string, Operation>();
  readonly waitingIds = new Set<string>();
  readonly cursor: ServerCopy["cursor"];
  readonly complete: boolean;

  constructor(
    copy: ServerCopy,
    private readonly outbox: Outbox,
  ) {
    this.items = new Map(copy.items);
    this.wishes = new Map(copy.wishes);
    this.cursor = copy.cursor;
    this.complete = copy.complete;
    for (const operation of outbox.all()) this.apply(operation);
  }

  apply(operation: Operation): void {
    const { id, list, action, row, changes, wishId, parked } = operation;
    if (parked && wishId) this.unsavedByWish.set(wishId, operation);
    if (parked) return void this.unsaved.set(row.id, operation as Unsaved);
    if (!this.outbox.delivered.has(id)) this.waitingIds.add(row.id);

    const rows: Map<string, Row> = this[list];
    const current = rows.get(row.id);
    if (action === "remove") rows.delete(row.id);
    if (action === "add" && !current) rows.set(row.id, row);
    if (action === "edit" && current) rows.set(row.id, { ...current, ...changes });
    if (wishId) this.wishes.delete(wishId);
  }

  /** Until the first pull is complete, the server's count stands in for the rows still to come. */
  itemCount({ itemCount }: PlanUsage): number {
    return this.complete ? this.items.size : Math.max(this.items.size, itemCount);
  }

  remainingCapacity(usage: PlanUsage): number {
    return usage.plan === "pro" ? Infinity : Math.max(0, FREE_ITEM_LIMIT - this.itemCount(usage));
  }
}
