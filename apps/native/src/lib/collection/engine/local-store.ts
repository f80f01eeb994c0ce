import type { Item, Wish } from "@shelf/rules/item";

import type { SyncDependencies } from "./dependencies";
import { type Operation, unblocked } from "./operation";
import { Outbox } from "./outbox";
import { ServerCopy } from "./server-copy";
import { StoredPages } from "./stored-pages";
import type { SyncProblem } from "./sync-client";
import { type Unsaved, unsavedRows, visibleRows } from "./view";

export interface CollectionState {
  items: readonly Item[];
  wishes: readonly Wish[];
  /** Whether a first pull is complete, so that a total cannot be short. */
  ready: boolean;
  unsaved: readonly Unsaved[];
  /** Rows with a change that the server has not got yet. */
  waitingIds: ReadonlySet<string>;
  problem: SyncProblem | null;
}

export const EMPTY_COLLECTION: CollectionState = {
  items: [],
  wishes: [],
  ready: false,
  unsaved: [],
  waitingIds: new Set(),
  problem: null,
};

/** Screens sort and total a list again whenever it is a new one. */
function reuse<Row>(before: readonly Row[], after: readonly Row[]): readonly Row[] {
  const same = before.length === after.length && before.every((row, at) => row === after[at]);
  return same ? before : after;
}

/** One account's copy of the server and its outbox, and the holdings that the two add up to. */
export class LocalStore {
  readonly pages: StoredPages;
  readonly outbox: Outbox;
  copy = new ServerCopy();
  operations: readonly Operation[] = [];
  state = EMPTY_COLLECTION;
  /**
   * Operations that the server has taken. They stay in the outbox until a pull shows their effect,
   * and a kill before then only repeats them.
   */
  readonly delivered = new Set<string>();

  constructor(
    deps: SyncDependencies,
    private readonly onChange: (state: CollectionState) => void,
  ) {
    this.pages = new StoredPages(deps.copyStore);
    this.outbox = new Outbox(deps.outboxStore, () => this.pages.clear());
    this.reread();
  }

  /** Reads storage again, and tells the screens. */
  reread(): void {
    // The outbox first: another tab drops an operation only after it stores the page that shows it.
    this.operations = this.outbox.read();
    this.pages.catchUp(this.copy);
    const { items, wishes } = visibleRows(this.copy, this.operations);
    this.report({
      items: reuse(this.state.items, items),
      wishes: reuse(this.state.wishes, wishes),
      ready: this.copy.complete,
      unsaved: reuse(this.state.unsaved, unsavedRows(this.copy, this.operations)),
    });
  }

  report(news: Partial<CollectionState> = {}): void {
    const waitingIds = new Set(this.undelivered().map(({ row }) => row.id));
    this.state = { ...this.state, waitingIds, ...news };
    this.onChange(this.state);
  }

  undelivered(): Operation[] {
    return unblocked(this.operations).filter(({ id }) => !this.delivered.has(id));
  }

  /** The device's time, or just after the newest stamp it has seen when its clock is behind that. */
  nextStamp(now: number): number {
    const newestPulled = Date.parse(this.copy.newestUpdate) || 0;
    const newestSaved = this.outbox.read().at(-1)?.stamp ?? 0;
    return Math.max(now, newestPulled + 1, newestSaved + 1);
  }
}
