import type { FactsPage } from "@shelf/api/schemas/facts";
import type { LineMatch } from "@shelf/api/schemas/movies";
import { reserveTmdbCall } from "@shelf/db/queries/movies";
import { WORKS_DUE } from "@shelf/db/queries/notifications";
import type { Work, WorkKind } from "@shelf/rules/contents";
import type { WorkId } from "@shelf/rules/facts";
import { connectTmdb, type TmdbSettings } from "@shelf/tmdb/client";
import type { WorkSource } from "@shelf/tmdb/source";
import { starterCatalogue } from "@shelf/tmdb/starter";

import type { Infrastructure } from "../infrastructure";
import { type BriefFacts, readBriefFacts } from "./brief-facts";
import { readFacts } from "./cached-facts";
import type { CatalogueContext } from "./context";
import { Details } from "./details";
import { Discover } from "./discover";
import { refreshDueFacts } from "./facts-job";
import {
  asLineMatch,
  type MatchOptions,
  matchRows,
  type RowMatch,
  type RowToMatch,
} from "./match-rows";
import { MovieCache } from "./movie-cache";
import { PictureCache } from "./pictures";
import { RepeatingJob } from "./repeating-job";
import { Finder } from "./search/finder";
import { TmdbGuard } from "./tmdb-guard";
import { warmFacts, warmLists } from "./warming";
import { lookUpWork } from "./works";

const HOUR_MS = 60 * 60 * 1000;
/** A save wakes the facts job at once. This is for retries and monthly refreshes. */
const FACTS_INTERVAL_MS = 10_000;

/** All that the server knows of works, whether from TMDB or from the starter catalogue. */
export class Catalogue {
  readonly finder: Finder;
  readonly details: Details;
  readonly discover: Discover;
  readonly pictures: PictureCache;
  readonly #context: CatalogueContext;
  readonly #stop: AbortController;
  readonly #factsJob = new RepeatingJob(FACTS_INTERVAL_MS, () => this.refreshFacts());
  #jobs: Promise<void>[] = [];
  #warming: boolean;

  private constructor(infra: Infrastructure, tmdb?: TmdbSettings) {
    this.#stop = new AbortController();
    const source = tmdb
      ? connectTmdb(tmdb, (limit) => reserveTmdbCall(infra.db, limit), this.#stop.signal)
      : starterCatalogue;
    const guard = new TmdbGuard(infra.log, this.#stop.signal);
    this.#context = { ...infra, source, guard, cache: new MovieCache(infra, source) };
    this.finder = new Finder(this.#context);
    this.details = new Details(this.#context);
    this.discover = new Discover(this.#context);
    this.pictures = new PictureCache(this.#context);
    this.#warming = source.name === "tmdb";
  }

  get source(): WorkSource["name"] {
    return this.#context.source.name;
  }

  status(): { films: number; warming: boolean; source: WorkSource["name"] } {
    return {
      films: this.#context.cache.index.works.film.size,
      warming: this.#warming,
      source: this.source,
    };
  }

  /**
   * Null when there is no such work; refuses with MOVIES_UNAVAILABLE when that cannot be known. A
   * series comes with all its aired seasons. It may wait for TMDB, so never call it in a transaction.
   */
  work(kind: WorkKind, tmdbId: number, accountId?: string): Promise<Work | null> {
    return lookUpWork(this.#context, { kind, tmdbId }, accountId);
  }

  facts(works: WorkId[]): Promise<FactsPage> {
    return readFacts(this.#context, works);
  }

  briefFacts(works: WorkId[]): Promise<BriefFacts> {
    return readBriefFacts(this.#context, works);
  }

  match(rows: RowToMatch[], options: MatchOptions = {}): Promise<RowMatch[]> {
    return matchRows(this.#context, rows, options, !this.#warming);
  }

  async matchLines(lines: string[], accountId: string): Promise<LineMatch[]> {
    const rows = lines.map((title) => ({ title }));
    return (await this.match(rows, { accountId })).map(asLineMatch);
  }

  /** Drops the rows and pictures that are too old or too many. */
  async expire(): Promise<void> {
    await this.#context.cache.expire();
    await this.pictures.evict();
    this.finder.clearCache();
  }

  /** Fetches the most-voted works and then their facts, as far as they are missing or old. */
  async warm(): Promise<void> {
    const { cache } = this.#context;
    await cache.loaded();
    const fetchedAny = await warmLists(this.#context, this.#stop.signal, () =>
      this.finder.clearCache(),
    );
    // Pages that another process fetched are in the database, but maybe not yet in this index.
    if (fetchedAny) await cache.reload();
    this.#warming = false;
    await warmFacts(this.#context, this.#stop.signal);
  }

  refreshFacts(): Promise<void> {
    return refreshDueFacts(this.#context, this.#stop.signal);
  }

  /** Starts the background work. A serving process calls it; a one-off command does not. */
  start(): void {
    const jobs = [new RepeatingJob(HOUR_MS, () => this.expire())];
    if (this.source === "tmdb")
      jobs.push(new RepeatingJob(HOUR_MS, () => this.warm()), this.#factsJob);
    this.#jobs = jobs.map((job) => job.runUntil(this.#stop.signal, this.#context));
  }

  async close(): Promise<void> {
    this.#stop.abort();
    await Promise.all(this.#jobs);
  }

  static async open(infra: Infrastructure, tmdb?: TmdbSettings): Promise<Catalogue> {
    const catalogue = new Catalogue(infra, tmdb);
    if (tmdb) {
      await catalogue.#context.cache.subscribe();
      await infra.notifications.listen(WORKS_DUE, () => catalogue.#factsJob.wake());
    }
    return catalogue;
  }
}
