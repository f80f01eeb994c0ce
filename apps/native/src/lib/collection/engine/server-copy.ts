import type { ChangePage } from "@shelf/api/schemas/sync";
import type { Item, Wish } from "@shelf/rules/item";

export type Page = Omit<ChangePage, "plan" | "newest" | "now">;

/** The version of a copy that has seen no page, not even an empty one. */
export const NO_VERSION = -1;

/** Whether a page carries a copy on from the version it has reached. */
export function continues(page: Pick<Page, "after" | "upTo">, version: number): boolean {
  return page.after <= Math.max(version, 0) && page.upTo > version;
}

/** The server's rows as of one version, in memory. Only pulled pages change it. */
export class ServerCopy {
  readonly items = new Map<string, Item>();
  readonly wishes = new Map<string, Wish>();
  epoch: string | undefined;
  version = NO_VERSION;
  /** Whether a pull has ever reached the end. */
  complete = false;
  newestUpdate = "";

  apply(page: Page): void {
    this.take(this.items, page.items);
    this.take(this.wishes, page.wishes);
    for (const id of page.removed) {
      this.items.delete(id);
      this.wishes.delete(id);
    }
    this.epoch = page.epoch;
    this.version = page.upTo;
    this.complete ||= !page.more;
  }

  private take<Row extends Item | Wish>(held: Map<string, Row>, rows: Row[]): void {
    for (const row of rows) {
      held.set(row.id, row);
      if (row.updatedAt > this.newestUpdate) this.newestUpdate = row.updatedAt;
    }
  }
}
