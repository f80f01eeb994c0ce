import type { FactsPage } from "@shelf/api/schemas/facts";
import { type Package, workKey } from "@shelf/rules/contents";
import type { FactsByWork, WorkId } from "@shelf/rules/facts";
import { MAX_FACTS_ASKED } from "@shelf/rules/limits";

import { forEachInSlices } from "../in-slices";
import type { RecordStore } from "../storage/types";
import { StoredFacts } from "./stored-facts";

interface FactsDependencies {
  store: RecordStore;
  /** All of the account's items and wishes. */
  packages(): readonly Package[];
  fetchFacts(works: WorkId[]): Promise<FactsPage>;
  now(): number;
  onChange(facts: FactsByWork, unavailable: ReadonlySet<string>): void;
}

async function worksIn(packages: readonly Package[]): Promise<Map<string, WorkId>> {
  const works = new Map<string, WorkId>();
  await forEachInSlices(packages, ({ contents }) => {
    for (const { kind, tmdbId } of contents) {
      if (tmdbId !== null) works.set(workKey({ kind, tmdbId }), { kind, tmdbId });
    }
  });
  return works;
}

/** Keeps the facts of the account's own works on the device. It only ever reads from the server. */
export class FactsSync {
  /** Works that the server has answered for, if only to say that it lacks their facts. */
  readonly #asked = new Set<string>();
  /** Works to fetch whatever is stored: the server has announced them, or their request failed. */
  readonly #changed = new Set<string>();
  #stored: StoredFacts | undefined;
  #lastSync = Promise.resolve();
  #closed = false;

  constructor(private readonly deps: FactsDependencies) {}

  /** The next sync fetches these works, whatever it holds of them. */
  markChanged(workKeys: readonly string[]): void {
    for (const key of workKeys) this.#changed.add(key);
  }

  /** The next sync asks again for all that is missing or stale, as an announcement may have been missed. */
  recheck(): void {
    this.#asked.clear();
  }

  /** Syncs run one after another. One that fails keeps what it got, and the next does the rest. */
  sync(): Promise<void> {
    this.#lastSync = this.#lastSync.then(() => this.#sync()).catch(() => undefined);
    return this.#lastSync;
  }

  close(): void {
    this.#closed = true;
  }

  async #sync(): Promise<void> {
    const stored = (this.#stored ??= await StoredFacts.read(this.deps.store));
    if (this.#closed) return;
    const now = this.deps.now();
    const wanted = await worksIn(this.deps.packages());
    for (const key of this.#asked) if (!wanted.has(key)) this.#asked.delete(key);
    await stored.prune(wanted, now);
    await this.#publish(stored);
    if (!this.#closed) await stored.save();

    const due: WorkId[] = [];
    await forEachInSlices(wanted, ([key, id]) => {
      if (this.#changed.has(key) || (!this.#asked.has(key) && stored.needsFetch(key, now)))
        due.push(id);
    });
    try {
      while (due.length > 0 && !this.#closed) {
        await this.#fetchInto(stored, due.splice(0, MAX_FACTS_ASKED));
      }
    } finally {
      await this.#publish(stored);
    }
  }

  async #publish(stored: StoredFacts): Promise<void> {
    const facts = await stored.snapshot();
    if (!this.#closed) this.deps.onChange(facts, stored.unavailable());
  }

  async #fetchInto(stored: StoredFacts, works: WorkId[]): Promise<void> {
    const keys = works.map(workKey);
    // Marked before the request, so that an announcement or a recheck during it still counts.
    for (const key of keys) {
      this.#asked.add(key);
      this.#changed.delete(key);
    }
    try {
      stored.add(keys, await this.deps.fetchFacts(works));
    } catch (error) {
      this.markChanged(keys);
      throw error;
    }
    if (!this.#closed) await stored.save();
  }
}
