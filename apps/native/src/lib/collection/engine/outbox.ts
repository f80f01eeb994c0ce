import { LIST_NAMES } from "@shelf/rules/fields";
import { isNumber, isObject, isString, objectOf, oneOf, optional } from "@shelf/rules/guards";
import { isItem, isWish } from "@shelf/rules/row-guards";

import type { SyncDependencies } from "./dependencies";
import { type Operation, type Reason, type Write } from "./operation";

const CLOCK_KEY = "v2:clock";
/** A smaller error is no more than a slow network causes. */
const CLOCK_TOLERANCE_MS = 1000;

const operationKey = ({ id }: Operation): string => `v2:${id}`;

const isOperation = objectOf<Operation>({
  id: isString,
  stamp: isNumber,
  list: oneOf(LIST_NAMES),
  action: oneOf(["add", "edit", "remove"]),
  row: (row) => isItem(row) || isWish(row),
  changes: optional(isObject),
  wishId: optional(isString),
  parked: optional((reason): reason is Reason => isObject(reason) && isString(reason.code)),
});

export interface OutboxChange {
  put?: Operation[];
  drop?: Operation[];
  clockOffset?: number;
}

/**
 * Saved operations that the copy of the server's rows does not show yet. Each is a record of its
 * own, so a save writes little, and two browser tabs never overwrite each other's.
 */
export class Outbox {
  /** Ids that the server has taken. They stay until a pull shows their effect, so a kill only repeats them. */
  readonly delivered = new Set<string>();
  private operations = new Map<string, Operation>();
  private newestStamp = 0;
  /** How far the server's clock is ahead of the device's, once that has been measured. */
  private clockOffset: number | undefined;

  constructor(private readonly deps: SyncDependencies) {}

  async load(): Promise<void> {
    const records = await this.deps.outboxStore.readAll();
    // Another tab has sent these, and this one shows them until its own pull does.
    const sent = this.all().filter((each) => !each.parked && !records.has(operationKey(each)));
    for (const { id } of sent) this.delivered.add(id);
    this.operations = new Map(sent.map((operation) => [operation.id, operation]));
    for (const [key, value] of records) {
      if (key === CLOCK_KEY && isNumber(value)) this.clockOffset = value;
      if (isOperation(value) && key === operationKey(value)) this.operations.set(value.id, value);
    }
    this.newestStamp = this.all().at(-1)?.stamp ?? 0;
  }

  /** An operation that is both dropped and put stays. Rejects, and changes nothing, when storage is full. */
  async write({ put = [], drop = [], clockOffset }: OutboxChange): Promise<void> {
    const records = new Map<string, unknown>();
    for (const operation of drop) records.set(operationKey(operation), undefined);
    for (const operation of put) records.set(operationKey(operation), operation);
    if (clockOffset !== undefined) records.set(CLOCK_KEY, clockOffset);
    if (records.size > 0) await this.deps.outboxStore.write(records);

    for (const { id } of drop) {
      this.operations.delete(id);
      this.delivered.delete(id);
    }
    for (const operation of put) this.operations.set(operation.id, operation);
    this.clockOffset = clockOffset ?? this.clockOffset;
    if (drop.length > 0 || records.has(CLOCK_KEY)) this.newestStamp = this.all().at(-1)?.stamp ?? 0;
  }

  has(id: string): boolean {
    return this.operations.has(id);
  }

  /** Oldest first. */
  all(): Operation[] {
    return [...this.operations.values()].sort((a, b) => a.stamp - b.stamp);
  }

  undelivered(): Operation[] {
    return this.all().filter(({ id, parked }) => !parked && !this.delivered.has(id));
  }

  /** The server's time as best known, and later than every stamp in the outbox. */
  nextStamp(): number {
    this.newestStamp = Math.max(this.deps.now() + (this.clockOffset ?? 0), this.newestStamp + 1);
    return this.newestStamp;
  }

  /** A row is added once, so an add is named after it, and a retry rewrites the same record. */
  stamped(writes: Write[]): Operation[] {
    return writes.map((write) => {
      const id = write.action === "add" ? write.row.id : this.deps.newId();
      return { ...write, id, stamp: this.nextStamp() };
    });
  }

  /** What to store on learning that the server's clock is ahead by between `least` and `most`. */
  clockCorrection(least: number, most: number): OutboxChange {
    const known = this.clockOffset;
    const clockOffset = Math.min(Math.max(known ?? 0, least), most);
    if (known !== undefined && Math.abs(clockOffset - known) < CLOCK_TOLERANCE_MS) return {};
    // A clock may have been reset before an edit or after it. In doubt, the edit does not lose.
    const shift = known === undefined ? clockOffset : Math.max(0, clockOffset - known);
    return { clockOffset, put: this.all().map((each) => ({ ...each, stamp: each.stamp + shift })) };
  }
}
