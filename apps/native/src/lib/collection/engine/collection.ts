import type { ListName } from "@shelf/rules/fields";

import type { CollectionStores, SyncDependencies } from "./dependencies";
import { type CollectionState, LocalStore } from "./local-store";
import { offersFrom } from "./lost-account";
import { unparked, withChanges, type Write } from "./operation";
import { changesTo, type Draft, type Row, rowFrom, wishFinder } from "./rows";
import { SyncLoop } from "./sync-loop";

/** "at-limit": an add waits for Pro. "gone": there was no such row. */
export interface SaveResult {
  outcome: "saved" | "at-limit" | "gone" | "storage-full";
}

/** One account's items and wishes on this device. Each call is one write to storage, made before it answers. */
export class DeviceCollection {
  private readonly local: LocalStore;
  private readonly loop: SyncLoop;
  readonly loading: Promise<void>;

  constructor(private readonly deps: SyncDependencies) {
    this.local = new LocalStore(deps);
    this.loop = new SyncLoop(this.local);
    this.loading = this.local.loading;
  }

  get state(): CollectionState {
    return this.local.state;
  }

  sync(): Promise<void> {
    return this.loop.request();
  }

  /** Shows what another browser tab has saved, and sends it in case that tab closes first. */
  async followOtherTab(): Promise<void> {
    await this.local.reloadOutbox();
    await this.sync();
  }

  close(): void {
    this.loop.stop();
  }

  /**
   * A draft of a row that is already here, saved or not, changes that row and adds none. Items after
   * the first `atMost` wait for Pro, even where there is room.
   */
  async add(
    list: ListName,
    drafts: readonly Draft[],
    atMost?: number,
  ): Promise<SaveResult & { rows: Row[] }> {
    const rows: Row[] = [];
    const decide = (): Write[] => {
      const wishFor = wishFinder(list === "wishes" ? this.local.view.wishes.values() : []);
      return drafts.flatMap((draft): Write[] => {
        const existing = this.find(list, draft.id) ?? wishFor(draft);
        const savedAt = draft.addedAt ?? new Date(this.local.outbox.nextStamp()).toISOString();
        const row = existing ?? rowFrom(list, draft, draft.id ?? this.deps.newId(), savedAt);
        const writes: Write[] = existing
          ? this.editOf(list, row, draft)
          : [{ list, action: "add", row }];
        rows.push(writes[0]?.row ?? row);
        return writes.map((write) =>
          write.action === "add" ? { ...write, wishId: draft.wishId } : write,
        );
      });
    };
    return { ...(await this.save(decide, atMost)), rows };
  }

  async edit(
    list: ListName,
    ids: readonly string[],
    wanted: Partial<Row> | ((row: Row) => Partial<Row>),
  ): Promise<SaveResult> {
    let rows: Row[] = [];
    const { outcome } = await this.save(() => {
      rows = ids.flatMap((id) => this.find(list, id) ?? []);
      return rows.flatMap((row) =>
        this.editOf(list, row, typeof wanted === "function" ? wanted(row) : wanted),
      );
    });
    if (outcome === "storage-full") return { outcome };
    return { outcome: rows.length > 0 ? "saved" : "gone" };
  }

  remove(list: ListName, ids: readonly string[]): Promise<SaveResult> {
    return this.save(() =>
      ids
        .flatMap((id) => this.find(list, id) ?? [])
        .map((row) => ({ list, action: "remove", row })),
    );
  }

  retry(rowIds: readonly string[]): Promise<SaveResult> {
    return this.save(() => rowIds.flatMap((id) => this.local.view.unsaved.get(id) ?? []));
  }

  async discard(rowIds: readonly string[]): Promise<void> {
    const { local } = this;
    await local.update(() => ({ drop: rowIds.flatMap((id) => local.view.unsaved.get(id) ?? []) }));
  }

  /** Parks the rows of an account that the server has lost, as adds to this one. False when storage is full. */
  async offerRowsFrom(lost: CollectionStores): Promise<boolean> {
    const offers = await offersFrom({ ...this.deps, ...lost });
    return this.local.update(() => ({ put: this.local.outbox.stamped(offers) }));
  }

  private find(list: ListName, id = ""): Row | undefined {
    const unsaved = this.local.view.unsaved.get(id);
    return unsaved?.list === list ? unsaved.row : this.local.view[list].get(id);
  }

  /** Editing a row that is under "Not saved" corrects what was refused, and sends it again. */
  private editOf(list: ListName, row: Row, wanted: Partial<Row>): Write[] {
    const changes = changesTo(list, row, wanted);
    const unsaved = this.local.view.unsaved.get(row.id);
    if (unsaved && unsaved.action !== "remove") return [withChanges(unsaved, changes)];
    return changes ? [withChanges({ list, action: "edit", row }, changes)] : [];
  }

  /** A write replaces what was parked for its row or its wish. Items that do not fit are parked to wait for Pro. */
  private async save(decide: () => Write[], atMost = Infinity): Promise<SaveResult> {
    let capacity = 0;
    const stored = await this.local.update(() => {
      const { view, outbox } = this.local;
      const writes = decide();
      capacity = Math.min(atMost, view.remainingCapacity(this.deps.planUsage()));
      const admitted = writes.flatMap((write): Write[] => {
        const { list, action, row } = write;
        const waits =
          list === "items" && action === "add" && !view.items.has(row.id) && --capacity < 0;
        return waits ? [{ ...write, parked: { code: "FREE_LIMIT_REACHED" } }] : unparked(write);
      });
      const replaced = writes.flatMap(
        ({ row, wishId = "" }) => view.unsaved.get(row.id) ?? view.unsavedByWish.get(wishId) ?? [],
      );
      return { put: outbox.stamped(admitted), drop: replaced };
    });
    if (!stored) return { outcome: "storage-full" };
    void this.sync();
    return { outcome: capacity < 0 ? "at-limit" : "saved" };
  }
}
