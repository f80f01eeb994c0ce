import type { Item, Wish } from "@shelf/rules/item";
import { FREE_ITEM_LIMIT } from "@shelf/rules/plan";

import {
  changesTo,
  type ItemChanges,
  type ItemDraft,
  itemFrom,
  type WishChanges,
  type WishDraft,
  wishFrom,
} from "../drafts";
import { type Holdings, Ledger } from "./ledger";
import { type Operation, unblocked } from "./operation";
import type { Allowance, Ports } from "./ports";
import { SyncLoop } from "./sync-loop";

export type Saving<Saved = unknown> = ({ outcome: "saved" } & Saved) | { outcome: "storage-full" };
export type Shelving<Saved> = Saving<Saved> | { outcome: "at-limit" };
export type Editing = Saving | { outcome: "gone" };

type List = Operation["list"];

export interface CollectionListener {
  onChange(holdings: Holdings): void;
  /** The server refused an add for the free limit, and no other was waiting for that reason. */
  onLimitMet(): void;
}

/** Until the first pull is complete, the server's count stands in for the rows still to come. */
export function itemCountOf({ items, ready }: Holdings, allowance: Allowance): number {
  return ready ? items.length : Math.max(items.length, allowance.itemCount);
}

export function placesLeftOf(holdings: Holdings, allowance: Allowance): number {
  if (allowance.plan === "pro") return Infinity;
  return Math.max(0, FREE_ITEM_LIMIT - itemCountOf(holdings, allowance));
}

/** One account's items and wishes on this device. Every write is in storage before it answers. */
export class DeviceCollection {
  private readonly ledger: Ledger;
  private readonly loop: SyncLoop;

  constructor(
    private readonly ports: Ports,
    listener: CollectionListener,
  ) {
    this.ledger = new Ledger(ports, listener.onChange);
    this.loop = new SyncLoop(this.ledger, ports, listener.onLimitMet);
  }

  get holdings(): Holdings {
    return this.ledger.holdings;
  }

  /** Shows at once what this tab or another has stored, then sends and pulls. */
  sync(): Promise<void> {
    return this.loop.request();
  }

  close(): void {
    this.loop.stop();
  }

  /** Every add comes through here. It saves all the drafts or none. */
  shelve(drafts: readonly ItemDraft[]): Shelving<{ items: Item[] }> {
    const first = this.nextStamp();
    const named = new Set(drafts.map(({ id }) => id));
    const known = new Map<string | undefined, Item>();
    for (const item of this.holdings.items) if (named.has(item.id)) known.set(item.id, item);

    const adds: Operation[] = [];
    const items = drafts.map((draft, at) => {
      const saved = known.get(draft.id);
      if (saved) return saved;
      const stamp = first + at;
      const row = itemFrom(draft, draft.id ?? this.ports.newId(), new Date(stamp).toISOString());
      const { wishId } = draft;
      adds.push({ id: this.ports.newId(), stamp, list: "items", action: "add", row, wishId });
      known.set(row.id, row);
      return row;
    });

    if (adds.length > placesLeftOf(this.holdings, this.ports.allowance())) {
      return { outcome: "at-limit" };
    }
    const saving = this.save(adds);
    return saving.outcome === "saved" ? { ...saving, items } : saving;
  }

  /** A film is on the wishlist once: wishing for it again changes the wish that is there. */
  wish(draft: WishDraft): Saving<{ wish: Wish }> {
    const stamp = this.nextStamp();
    const standing = this.holdings.wishes.find(({ tmdbId }) => tmdbId === draft.tmdbId);
    const row = standing ?? wishFrom(draft, this.ports.newId(), new Date(stamp).toISOString());
    const { outcome } = standing
      ? this.edit("wishes", row.id, { preferredFormat: draft.preferredFormat, note: draft.note })
      : this.save([{ id: this.ports.newId(), stamp, list: "wishes", action: "add", row }]);
    return outcome === "storage-full" ? { outcome } : { outcome: "saved", wish: row };
  }

  /** Editing a row that is under "Not saved" corrects what was refused, and sends it again. */
  edit(list: List, id: string, wanted: ItemChanges | WishChanges): Editing {
    const stamp = this.nextStamp();
    const current = this.find(list, id);
    if (!current) return { outcome: "gone" };

    const changes = changesTo(current, wanted);
    const row = { ...current, ...changes };
    const edit = { id: this.ports.newId(), stamp, list, action: "edit", row, changes } as Operation;
    const saving = this.save(Object.keys(changes).length > 0 ? [edit] : []);
    if (saving.outcome === "saved") this.resend([id], changes);
    return saving;
  }

  remove(list: List, id: string): Saving {
    const stamp = this.nextStamp();
    const row = this.find(list, id);
    const removal = { id: this.ports.newId(), stamp, list, action: "remove", row } as Operation;
    return this.save(row ? [removal] : []);
  }

  retry(rowIds: readonly string[]): void {
    this.resend(rowIds, {});
  }

  /** Forgets what was refused, and with a refused add, the edits that waited behind it. */
  discard(rowIds: readonly string[]): void {
    const ids = new Set(rowIds);
    const own = this.ledger.outbox.read().filter(({ row }) => ids.has(row.id));
    const going = new Set(unblocked(own));
    // Newest first, so that a kill part-way never leaves an edit without the add that held it back.
    this.ledger.outbox.drop(own.filter((operation) => !going.has(operation)).reverse());
    this.ledger.reread();
  }

  private resend(rowIds: readonly string[], corrections: Operation["changes"]): void {
    const ids = new Set(rowIds);
    const refused = this.ledger.operations.filter(({ parked, row }) => parked && ids.has(row.id));
    if (refused.length === 0) return;
    for (const { parked: _, row, changes, ...operation } of refused) {
      this.ledger.outbox.amend({
        ...operation,
        row: { ...row, ...corrections },
        changes: changes && { ...changes, ...corrections },
      } as Operation);
    }
    void this.sync();
  }

  private find(list: List, id: string): Item | Wish | undefined {
    const unsaved = this.holdings.unsaved.find(
      (entry) => entry.list === list && entry.row.id === id,
    );
    const rows: readonly (Item | Wish)[] = this.holdings[list];
    return unsaved?.row ?? rows.find((row) => row.id === id);
  }

  private nextStamp(): number {
    return this.ledger.nextStamp(this.ports.clock.now());
  }

  private save(operations: readonly Operation[]): Saving {
    if (!this.ledger.outbox.add(operations)) return { outcome: "storage-full" };
    void this.sync();
    return { outcome: "saved" };
  }
}
