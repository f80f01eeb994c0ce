import { findBatches, storeMatches } from "@shelf/db/queries/import-batches";
import {
  findImport,
  findStalledImports,
  type StoredImport,
  updateImport,
} from "@shelf/db/queries/imports";
import type { ReadRow } from "@shelf/importer/read-rows";
import type { WorkQuery } from "@shelf/importer/rows/entry";

import type { Catalogue } from "../catalogue/catalogue";
import type { Infrastructure } from "../infrastructure";
import { compressJson, decompressJson } from "./compressed-json";
import { type MatchedWork, packageMatch } from "./package-match";

type ImportKey = Pick<StoredImport, "id" | "ownerId">;

/**
 * Matches imports in the background. Each batch is stored as it is matched, so any process can take
 * up an import where another stopped, and two at once only repeat some work.
 */
export class ImportMatcher {
  readonly #running = new Map<string, Promise<void>>();
  #closed = false;

  constructor(
    private readonly infra: Infrastructure,
    private readonly catalogue: Catalogue,
  ) {}

  start(key: ImportKey): void {
    const run = (this.#running.get(key.id) ?? Promise.resolve())
      .then(() => this.#matchAll(key))
      .catch((err: unknown) => this.infra.log.error({ err }, "Matching an import failed"))
      .finally(() => this.#running.get(key.id) === run && this.#running.delete(key.id));
    this.#running.set(key.id, run);
  }

  /** Takes up every unfinished import that has made no progress for this long. */
  async resume(idleMs: number): Promise<void> {
    const { db, clock } = this.infra;
    const stalled = await findStalledImports(db, new Date(clock.now().getTime() - idleMs));
    for (const stored of stalled) this.start(stored);
  }

  async close(): Promise<void> {
    this.#closed = true;
    await Promise.all(this.#running.values());
  }

  async #matchAll({ id, ownerId }: ImportKey): Promise<void> {
    while (!this.#closed) {
      const stored = await findImport(this.infra.db, ownerId, id);
      if (!stored || stored.ended || stored.unmatchedFrom === null) return;
      await this.#matchBatch(stored, stored.unmatchedFrom);
    }
  }

  async #matchBatch(stored: StoredImport, position: number): Promise<void> {
    const { db, clock } = this.infra;
    const [batch] = await findBatches(db, stored, position, 1);
    if (!batch) return;
    const rows = decompressJson(batch.rows) as ReadRow[];
    const matched = await this.#matchWorks(
      stored,
      rows.flatMap(({ works }) => works),
    );
    // Closing cuts off calls to TMDB, and what came of those must not be kept.
    if (this.#closed) return;
    const degraded = stored.degraded || matched.some((match) => match.degraded);
    const matches = rows.map(({ works }) => packageMatch(matched.splice(0, works.length)));
    await db.transaction(async (tx) => {
      await updateImport(tx, stored.id, { degraded, workedAt: clock.now() });
      await storeMatches(tx, stored, position, compressJson(matches));
    });
  }

  async #matchWorks(stored: StoredImport, queries: WorkQuery[]): Promise<MatchedWork[]> {
    const match = () =>
      this.catalogue.match(queries, { language: stored.locale, accountId: stored.ownerId });
    try {
      let matches = await match();
      // A second try costs only the calls that failed. Once that has failed too, TMDB is down.
      if (!stored.degraded && matches.some(({ degraded }) => degraded)) matches = await match();
      return matches.map((each, at) => ({ ...each, query: queries[at]! }));
    } catch (error) {
      if (!this.#closed) await updateImport(this.infra.db, stored.id, { ended: "failed" });
      throw error;
    }
  }
}
