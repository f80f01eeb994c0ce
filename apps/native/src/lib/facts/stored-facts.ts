import type { FactsPage } from "@shelf/api/schemas/facts";
import { workKey } from "@shelf/rules/contents";
import {
  type Facts,
  FACTS_AGES,
  type FactsByWork,
  type FactsRecord,
  type Fetched,
  type FranchiseRecord,
} from "@shelf/rules/facts";
import { isFactsRecord, isFranchiseRecord } from "@shelf/rules/row-guards";

import { forEachInSlices } from "../in-slices";
import type { RecordStore } from "../storage/types";

const WORK = "v2:work:";
const FRANCHISE = "v2:franchise:";
const UNAVAILABLE = "v2:unavailable:";
const DAY_MS = 24 * 60 * 60 * 1000;

/** The server checks monthly for facts over a month old, so past this age it has newer ones. */
const STALE_DAYS = 2 * FACTS_AGES.fresh;

function isExpired({ fetchedAt }: Fetched, now: number): boolean {
  return fetchedAt !== null && now - Date.parse(fetchedAt) >= FACTS_AGES.kept * DAY_MS;
}

/** The starter catalogue's always are, since the server may have been given a token. */
function isStale(record: Fetched | undefined, now: number): boolean {
  return !record?.fetchedAt || now - Date.parse(record.fetchedAt) > STALE_DAYS * DAY_MS;
}

/** One account's facts on this device: a record for each work, and one for each franchise. */
export class StoredFacts {
  readonly #works = new Map<string, FactsRecord>();
  readonly #franchises = new Map<string, FranchiseRecord>();
  readonly #unavailable = new Map<string, true>();
  readonly #joined = new WeakMap<FactsRecord, Facts>();
  readonly #unsaved = new Map<string, unknown>();
  #snapshot: FactsByWork | undefined;

  private constructor(private readonly store: RecordStore) {}

  /** A damaged record is deleted, to be fetched again. Keys of another version are left alone. */
  static async read(store: RecordStore): Promise<StoredFacts> {
    const facts = new StoredFacts(store);
    const records = await store.readAll().catch(() => new Map<string, unknown>());
    await forEachInSlices(records, ([key, value]) => {
      if (key.startsWith(UNAVAILABLE)) facts.#unavailable.set(key.slice(UNAVAILABLE.length), true);
      if (!key.startsWith(WORK) && !key.startsWith(FRANCHISE)) return;
      if (isFactsRecord(value)) facts.#works.set(workKey(value), value);
      else if (isFranchiseRecord(value)) facts.#franchises.set(value.id, value);
      else facts.#unsaved.set(key, undefined);
    });
    return facts;
  }

  /** The same map until something changes, and in it the same object for each unchanged work. */
  async snapshot(): Promise<FactsByWork> {
    if (this.#snapshot) return this.#snapshot;
    const joined = new Map<string, Facts>();
    await forEachInSlices(this.#works, ([key, record]) => joined.set(key, this.#join(record)));
    return (this.#snapshot = joined);
  }

  /** Whether the server may know more of the work than this device does. */
  needsFetch(key: string, now: number): boolean {
    const work = this.#works.get(key);
    if (isStale(work, now)) return true;
    return work?.franchiseId ? isStale(this.#franchises.get(work.franchiseId), now) : false;
  }

  /** The works whose facts will not come. */
  unavailable(): ReadonlySet<string> {
    return new Set(this.#unavailable.keys());
  }

  /** The page is the server's answer for the works that were `asked`. */
  add(asked: readonly string[], { works, franchises, unavailable }: FactsPage): void {
    const lacking = new Set(unavailable);
    for (const key of asked)
      this.#set(UNAVAILABLE, this.#unavailable, key, lacking.has(key) || undefined);
    for (const work of works) this.#set(WORK, this.#works, workKey(work), work);
    for (const franchise of franchises)
      this.#set(FRANCHISE, this.#franchises, franchise.id, franchise);
  }

  /** Drops what has expired, and what none of the wanted works needs. */
  async prune(wanted: ReadonlyMap<string, unknown>, now: number): Promise<void> {
    const franchiseIds = new Set<string | null>();
    await forEachInSlices(this.#works, ([key, work]) => {
      if (wanted.has(key) && !isExpired(work, now)) franchiseIds.add(work.franchiseId);
      else this.#set(WORK, this.#works, key, undefined);
    });
    await forEachInSlices(this.#unavailable.keys(), (key) => {
      if (!wanted.has(key)) this.#set(UNAVAILABLE, this.#unavailable, key, undefined);
    });
    for (const [id, franchise] of this.#franchises) {
      if (franchiseIds.has(id) && !isExpired(franchise, now)) continue;
      this.#set(FRANCHISE, this.#franchises, id, undefined);
    }
  }

  /** On a full device the facts stay in memory, and the next save tries again. */
  async save(): Promise<void> {
    if (this.#unsaved.size === 0) return;
    await this.store.write(new Map(this.#unsaved)).then(
      () => this.#unsaved.clear(),
      () => undefined,
    );
  }

  #set<Value>(
    prefix: string,
    records: Map<string, Value>,
    key: string,
    value: Value | undefined,
  ): void {
    const previous = records.get(key);
    if (previous === value) return;
    if (previous && JSON.stringify(previous) === JSON.stringify(value)) return;
    if (value === undefined) records.delete(key);
    else records.set(key, value);
    this.#unsaved.set(prefix + key, value);
    this.#snapshot = undefined;
  }

  #join(record: FactsRecord): Facts {
    const franchise = this.#franchises.get(record.franchiseId ?? "") ?? null;
    const before = this.#joined.get(record);
    const facts = before?.franchise === franchise ? before : { ...record, franchise };
    this.#joined.set(record, facts);
    return facts;
  }
}
