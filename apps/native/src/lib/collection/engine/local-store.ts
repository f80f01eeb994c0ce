import type { Item, Wish } from "@shelf/rules/item";

import type { SyncDependencies } from "./dependencies";
import { Outbox, type OutboxChange } from "./outbox";
import { ServerCopy } from "./server-copy";
import { type Unsaved, View } from "./view";

/** Why syncing has stopped for now. The outbox keeps everything through each of them. */
export type SyncProblem = "unreachable" | "failing" | "signed-out" | "storage-full";

export interface CollectionState {
  items: readonly Item[];
  wishes: readonly Wish[];
  unsaved: readonly Unsaved[];
  /** Rows with a change that the server has not got yet. */
  waitingIds: ReadonlySet<string>;
  /** Whether the device's stores have been read. */
  loaded: boolean;
  /** Whether a first pull is complete, so that a total cannot be short. */
  ready: boolean;
  itemCount: number;
  /** Infinity on Pro. */
  remainingCapacity: number;
  problem: SyncProblem | null;
}

/** Screens sort and total a list again whenever it is a new array. */
function listOf<Row>(rows: Map<string, Row>, before: readonly Row[] = []): readonly Row[] {
  const after = [...rows.values()];
  const same = before.length === after.length && before.every((row, at) => row === after[at]);
  return same ? before : after;
}

/** One account's copy of the server's rows, its outbox, and the view that the two add up to. */
export class LocalStore {
  readonly outbox: Outbox;
  copy: ServerCopy;
  view: View;
  problem: SyncProblem | null = null;
  /** Set for good when the account goes: no request starts after it, and no reply is stored. */
  closed = false;
  readonly loading: Promise<void>;
  private loaded = false;
  private lastTask: Promise<unknown>;
  private lastState: CollectionState | undefined;

  constructor(readonly deps: SyncDependencies) {
    this.outbox = new Outbox(deps);
    this.copy = new ServerCopy(deps.rowStore);
    this.view = new View(this.copy, this.outbox);
    // The outbox first: another tab drops an operation only after storing the page that shows it.
    this.loading = Promise.allSettled([this.outbox.load(), this.copy.load()]).then(() => {
      this.loaded = true;
      this.refresh();
    });
    this.lastTask = this.loading;
  }

  get state(): CollectionState {
    const { view, loaded, problem, lastState } = this;
    const usage = this.deps.planUsage();
    return (this.lastState = {
      items: listOf(view.items, lastState?.items),
      wishes: listOf(view.wishes, lastState?.wishes),
      unsaved: listOf(view.unsaved, lastState?.unsaved),
      waitingIds: view.waitingIds,
      loaded,
      ready: view.complete,
      itemCount: view.itemCount(usage),
      remainingCapacity: view.remainingCapacity(usage),
      problem,
    });
  }

  /** Stores a change to the outbox, then shows it. False when storage is full. */
  update(decide: () => OutboxChange): Promise<boolean> {
    return this.enqueue(async () => {
      const change = decide();
      const { put = [], drop = [] } = change;
      const onlyAppends = drop.length === 0 && !put.some(({ id }) => this.outbox.has(id));
      try {
        await this.outbox.write(change);
      } catch {
        return false;
      }
      if (onlyAppends) for (const operation of put) this.view.apply(operation);
      else this.view = new View(this.copy, this.outbox);
      if (put.length + drop.length > 0) this.deps.onChange();
      return true;
    });
  }

  reloadOutbox(): Promise<void> {
    return this.enqueue(() => Promise.allSettled([this.outbox.load()]).then(() => this.refresh()));
  }

  refresh(): void {
    this.view = new View(this.copy, this.outbox);
    this.deps.onChange();
  }

  /** Tasks run one at a time, so that each decides on what the one before has stored. */
  private enqueue<Result>(task: () => Promise<Result>): Promise<Result> {
    return (this.lastTask = this.lastTask.then(task, task));
  }
}
