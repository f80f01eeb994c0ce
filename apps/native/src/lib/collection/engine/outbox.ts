import { chunksOf } from "@shelf/rules/chunks";
import { LIST_NAMES } from "@shelf/rules/fields";
import {
  arrayOf,
  isNumber,
  isObject,
  isString,
  objectOf,
  oneOf,
  optional,
} from "@shelf/rules/guards";
import { isItem, isWish } from "@shelf/rules/row-guards";

import type { SyncDependencies } from "./dependencies";
import { type Operation, type Reason, type Write } from "./operation";

const KEY_PREFIX = "v2:";
const CLOCK_KEY = `${KEY_PREFIX}clock`;
/** A smaller error is no more than a slow network causes. */
const CLOCK_TOLERANCE_MS = 1000;
/** Storing a record costs far more than its size does, but dropping one operation rewrites the rest. */
const OPERATIONS_PER_RECORD = 100;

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
const isRecord = arrayOf(isOperation);

/** Two tabs can each store one operation. Of those copies the parked one is the later. */
function oldestFirst(a: Operation, b: Operation): number {
  return a.stamp - b.stamp || Number(!b.parked) - Number(!a.parked);
}

export interface OutboxChange {
  put?: Operation[];
  drop?: Operation[];
  clockOffset?: number;
}

/**
 * Saved operations that the copy of the server's rows does not show yet. Each save makes new
 * records, so it writes little, and a second browser tab can at worst bring back what this one dropped.
 */
export class Outbox {
  /** Ids that the server has taken. They stay until a pull shows their effect, so a kill only repeats them. */
  readonly delivered = new Set<string>();
  private operations = new Map<string, Operation>();
  private records = new Map<string, Operation[]>();
  private newestStamp = 0;
  /** How far the server's clock is ahead of the device's, once that has been measured. */
  private clockOffset: number | undefined;

  constructor(private readonly deps: SyncDependencies) {}

  async load(): Promise<void> {
    const values = await this.deps.outboxStore.readAll();
    this.records = new Map();
    for (const [key, value] of values) {
      if (key === CLOCK_KEY && isNumber(value)) this.clockOffset = value;
      if (key.startsWith(KEY_PREFIX) && isRecord(value)) this.records.set(key, value);
    }
    const stored = [...this.records.values()].flat().sort(oldestFirst);
    const storedIds = new Set(stored.map(({ id }) => id));
    // Another tab has sent these, and this one shows them until its own pull does.
    const sent = this.all().filter(({ id, parked }) => !parked && !storedIds.has(id));
    for (const { id } of sent) this.delivered.add(id);
    this.operations = new Map([...sent, ...stored].map((operation) => [operation.id, operation]));
    this.newestStamp = this.all().at(-1)?.stamp ?? 0;
  }

  /** An operation that is both dropped and put stays. Rejects, and changes nothing, when storage is full. */
  async write({ put = [], drop = [], clockOffset }: OutboxChange): Promise<void> {
    const changed = this.recordsWithout([...drop, ...put]);
    for (const record of chunksOf(put, OPERATIONS_PER_RECORD))
      changed.set(KEY_PREFIX + this.deps.newId(), record);
    const values = new Map<string, unknown>(changed);
    if (clockOffset !== undefined) values.set(CLOCK_KEY, clockOffset);
    if (values.size > 0) await this.deps.outboxStore.write(values);

    for (const [key, record] of changed) {
      if (record) this.records.set(key, record);
      else this.records.delete(key);
    }
    for (const { id } of drop) {
      this.operations.delete(id);
      this.delivered.delete(id);
    }
    for (const operation of put) this.operations.set(operation.id, operation);
    this.clockOffset = clockOffset ?? this.clockOffset;
    if (drop.length > 0 || values.has(CLOCK_KEY)) this.newestStamp = this.all().at(-1)?.stamp ?? 0;
  }

  has(id: string): boolean {
    return this.operations.has(id);
  }

  /** Oldest first. */
  all(): Operation[] {
    return [...this.operations.values()].sort(oldestFirst);
  }

  undelivered(): Operation[] {
    return this.all().filter(({ id, parked }) => !parked && !this.delivered.has(id));
  }

  /** The server's time as best known, and later than every stamp in the outbox. */
  nextStamp(): number {
    this.newestStamp = Math.max(this.deps.now() + (this.clockOffset ?? 0), this.newestStamp + 1);
    return this.newestStamp;
  }

  /** A row is added once, so an add is named after it, and a retry replaces it. */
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

  /** What is left of each record that holds any of these. Undefined where nothing is. */
  private recordsWithout(operations: Operation[]): Map<string, Operation[] | undefined> {
    const ids = new Set(operations.map(({ id }) => id).filter((id) => this.has(id)));
    const changed = new Map<string, Operation[] | undefined>();
    if (ids.size === 0) return changed;
    for (const [key, record] of this.records) {
      const rest = record.filter(({ id }) => !ids.has(id));
      if (rest.length < record.length) changed.set(key, rest.length > 0 ? rest : undefined);
    }
    return changed;
  }
}
