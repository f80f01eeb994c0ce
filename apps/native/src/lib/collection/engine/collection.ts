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
import type { PlanUsage, SyncDependencies } from "./dependencies";
import { type CollectionState, LocalStore } from "./local-store";
import { type Operation, unblocked } from "./operation";
import { SyncLoop } from "./sync-loop";

export type SaveResult<Saved = unknown> =
  | ({ outcome: "saved" } & Saved)
  | { outcome: "storage-full" };
export type AddResult<Saved> = SaveResult<Saved> | { outcome: "at-limit" };
export type EditResult = SaveResult | { outcome: "gone" };

type List = Operation["list"];

export interface CollectionListener {
  onChange(state: CollectionState): void;
  /** The server refused an add for the free limit, and no other was waiting for that reason. */
  onLimitReached(): void;
}

/** Until the first pull is complete, the server's count stands in for the rows still to come. */
export function itemCountOf({ items, ready }: CollectionState, planUsage: PlanUsage): number {
  return ready ? items.length : Math.max(items.length, planUsage.itemCount);
}

export function remainingCapacityOf(state: CollectionState, planUsage: PlanUsage): number {
  if (planUsage.plan === "pro") return Infinity;
  return Math.max(0, FREE_ITEM_LIMIT - itemCountOf(state, planUsage));
}

/** One account's items and wishes on this device. Every write is in storage before it answers. */
export class DeviceCollection {
  private readonly local: LocalStore;
  private readonly loop: SyncLoop;

  constructor(
    private readonly deps: SyncDependencies,
    listener: CollectionListener,
  ) {
    this.local = new LocalStore(deps, listener.onChange);
    this.loop = new SyncLoop(this.local, deps, listener.onLimitReached);
  }

  get state(): CollectionState {
    return this.local.state;
  }

  /** Shows at once what this tab or another has stored, then sends and pulls. */
  sync(): Promise<void> {
    return this.loop.request();
  }

  close(): void {
    this.loop.stop();
  }

  /** Every add comes through here. It saves all the drafts or none. */
  addItems(drafts: readonly ItemDraft[]): AddResult<{ items: Item[] }> {
    const first = this.nextStamp();
    const named = new Set(drafts.map(({ id }) => id));
    const known = new Map<string | undefined, Item>();
    for (const item of this.state.items) if (named.has(item.id)) known.set(item.id, item);

    const adds: Operation[] = [];
    const items = drafts.map((draft, at) => {
      const saved = known.get(draft.id);
      if (saved) return saved;
      const stamp = first + at;
      const row = itemFrom(draft, draft.id ?? this.deps.newId(), new Date(stamp).toISOString());
      const { wishId } = draft;
      adds.push({ id: this.deps.newId(), stamp, list: "items", action: "add", row, wishId });
      known.set(row.id, row);
      return row;
    });

    if (adds.length > remainingCapacityOf(this.state, this.deps.planUsage())) {
      return { outcome: "at-limit" };
    }
    const saving = this.save(adds);
    return saving.outcome === "saved" ? { ...saving, items } : saving;
  }

  /** A film is on the wishlist once: wishing for it again changes the wish that is there. */
  wish(draft: WishDraft): SaveResult<{ wish: Wish }> {
    const stamp = this.nextStamp();
    const standing = this.state.wishes.find(({ tmdbId }) => tmdbId === draft.contents[0]?.tmdbId);
    const row = standing ?? wishFrom(draft, this.deps.newId(), new Date(stamp).toISOString());
    const { outcome } = standing
      ? this.edit("wishes", row.id, { preferredFormat: draft.preferredFormat, note: draft.note })
      : this.save([{ id: this.deps.newId(), stamp, list: "wishes", action: "add", row }]);
    return outcome === "storage-full" ? { outcome } : { outcome: "saved", wish: row };
  }

  /** Editing a row that is under "Not saved" corrects what was refused, and sends it again. */
  edit(list: List, id: string, wanted: ItemChanges | WishChanges): EditResult {
    const stamp = this.nextStamp();
    const current = this.find(list, id);
    if (!current) return { outcome: "gone" };

    const changes = changesTo(current, wanted);
    const row = { ...current, ...changes };
    const edit = { id: this.deps.newId(), stamp, list, action: "edit", row, changes } as Operation;
    const saving = this.save(Object.keys(changes).length > 0 ? [edit] : []);
    if (saving.outcome === "saved") this.resend([id], changes);
    return saving;
  }

  remove(list: List, id: string): SaveResult {
    const stamp = this.nextStamp();
    const row = this.find(list, id);
    const removal = { id: this.deps.newId(), stamp, list, action: "remove", row } as Operation;
    return this.save(row ? [removal] : []);
  }

  retry(rowIds: readonly string[]): void {
    this.resend(rowIds, {});
  }

  /** Forgets what was refused, and with a refused add, the edits that waited behind it. */
  discard(rowIds: readonly string[]): void {
    const ids = new Set(rowIds);
    const own = this.local.outbox.read().filter(({ row }) => ids.has(row.id));
    const going = new Set(unblocked(own));
    // Newest first, so that a kill part-way never leaves an edit without the add that held it back.
    this.local.outbox.drop(own.filter((operation) => !going.has(operation)).reverse());
    this.local.reread();
  }

  private resend(rowIds: readonly string[], corrections: Operation["changes"]): void {
    const ids = new Set(rowIds);
    const refused = this.local.operations.filter(({ parked, row }) => parked && ids.has(row.id));
    if (refused.length === 0) return;
    for (const { parked: _, row, changes, ...operation } of refused) {
      this.local.outbox.amend({
        ...operation,
        row: { ...row, ...corrections },
        changes: changes && { ...changes, ...corrections },
      } as Operation);
    }
    void this.sync();
  }

  private find(list: List, id: string): Item | Wish | undefined {
    const unsaved = this.state.unsaved.find((entry) => entry.list === list && entry.row.id === id);
    const rows: readonly (Item | Wish)[] = this.state[list];
    return unsaved?.row ?? rows.find((row) => row.id === id);
  }

  private nextStamp(): number {
    return this.local.nextStamp(this.deps.clock.now());
  }

  private save(operations: readonly Operation[]): SaveResult {
    if (!this.local.outbox.add(operations)) return { outcome: "storage-full" };
    void this.sync();
    return { outcome: "saved" };
  }
}
