import type { Item, Wish } from "@shelf/rules/item";

import type { Trouble } from "./courier";
import { type Operation, unblocked } from "./operation";
import { Outbox } from "./outbox";
import type { Ports } from "./ports";
import { ServerCopy } from "./server-copy";
import { StoredPages } from "./stored-pages";
import { type Unsaved, unsavedRows, visibleRows } from "./view";

export interface Holdings {
  items: readonly Item[];
  wishes: readonly Wish[];
  /** Whether a first pull is complete, so that a total cannot be short. */
  ready: boolean;
  unsaved: readonly Unsaved[];
  /** Rows with a change that the server has not got yet. */
  waitingIds: ReadonlySet<string>;
  trouble: Trouble | null;
}

export const NO_HOLDINGS: Holdings = {
  items: [],
  wishes: [],
  ready: false,
  unsaved: [],
  waitingIds: new Set(),
  trouble: null,
};

/** Screens sort and total a list again whenever it is a new one. */
function reuse<Row>(before: readonly Row[], after: readonly Row[]): readonly Row[] {
  const same = before.length === after.length && before.every((row, at) => row === after[at]);
  return same ? before : after;
}

/** One account's copy of the server and its outbox, and the holdings that the two add up to. */
export class Ledger {
  readonly pages: StoredPages;
  readonly outbox: Outbox;
  copy = new ServerCopy();
  operations: readonly Operation[] = [];
  holdings = NO_HOLDINGS;
  /**
   * Operations that the server has taken. They stay in the outbox until a pull shows their effect,
   * and a kill before then only repeats them.
   */
  readonly delivered = new Set<string>();

  constructor(
    ports: Ports,
    private readonly onChange: (holdings: Holdings) => void,
  ) {
    this.pages = new StoredPages(ports.copyStore);
    this.outbox = new Outbox(ports.outboxStore, () => this.pages.clear());
    this.reread();
  }

  /** Reads storage again, and tells the screens. */
  reread(): void {
    // The outbox first: another tab drops an operation only after it stores the page that shows it.
    this.operations = this.outbox.read();
    this.pages.catchUp(this.copy);
    const { items, wishes } = visibleRows(this.copy, this.operations);
    this.report({
      items: reuse(this.holdings.items, items),
      wishes: reuse(this.holdings.wishes, wishes),
      ready: this.copy.complete,
      unsaved: reuse(this.holdings.unsaved, unsavedRows(this.copy, this.operations)),
    });
  }

  report(news: Partial<Holdings> = {}): void {
    const waitingIds = new Set(this.undelivered().map(({ row }) => row.id));
    this.holdings = { ...this.holdings, waitingIds, ...news };
    this.onChange(this.holdings);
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
