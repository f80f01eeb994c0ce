import { setImmediate as yieldToRequests } from "node:timers/promises";

import { pageFranchises, readFranchises, saveFranchise } from "@shelf/db/queries/facts";
import {
  expireMovies,
  pageWorkCards,
  readWorkCards,
  saveMovies,
  trimMovies,
  type WorkCard,
} from "@shelf/db/queries/movies";
import { notify, RESTORED } from "@shelf/db/queries/notifications";
import type { Franchise, WorkId } from "@shelf/rules/facts";
import type { FullWork, ListedWork, WorkSource } from "@shelf/tmdb/source";
import { films, franchises, series } from "@shelf/tmdb/starter-data/read";

import type { Infrastructure } from "../infrastructure";
import { AGES, daysAgo, today } from "./ages";
import { CatalogueIndex } from "./search/catalogue-index";
import { type IndexedWork, workEntry, type WorkSummary } from "./search/entries";

/** Expiry trims the cache's films to the first figure. The index takes no more of a kind than the second. */
const WORKS = { kept: 120_000, most: 150_000 };
const LOAD_BATCH = 250;
const BEFORE_ALL: WorkId = { kind: "film", tmdbId: 0 };
const CACHE_SAVED = "cache_saved";

interface SavedNotification {
  processId: string;
  works?: WorkId[];
  franchiseIds?: string[];
}

function cardOf(work: ListedWork | FullWork, fetchedAt: Date): WorkCard {
  return { ...work, fetchedAt, facts: "directors" in work ? { ...work, fetchedAt } : null };
}

/** What TMDB has said, in the database, and this process's index of it. */
export class MovieCache {
  readonly index: CatalogueIndex;
  readonly #processId = crypto.randomUUID();
  /** The starter catalogue is never stored: its bare rows would hide TMDB's once a token is set. */
  readonly stored: boolean;
  #loading: Promise<void> | undefined;

  constructor(
    private readonly infra: Infrastructure,
    source: WorkSource,
  ) {
    this.stored = source.name === "tmdb";
    this.index = new CatalogueIndex(() => today(infra.clock));
    if (this.stored) return;
    const now = infra.clock.now();
    for (const work of [...films, ...series]) this.index.putWork(cardOf(work, now));
    for (const franchise of franchises) this.index.putFranchise(franchise, now);
  }

  /** Resolves once the index holds what the database did when this was first called. */
  loaded(): Promise<void> {
    this.#loading ??= this.reload().catch((error: unknown) => {
      this.#loading = undefined;
      throw error;
    });
    return this.#loading;
  }

  /** In small batches, so that requests are served meanwhile. */
  async reload(): Promise<void> {
    if (!this.stored) return;
    const { db, clock } = this.infra;
    const page = { since: daysAgo(clock, AGES.row), limit: LOAD_BATCH };
    for (let after: WorkId | undefined = BEFORE_ALL; after; await yieldToRequests()) {
      const cards: WorkCard[] = await pageWorkCards(db, { ...page, after });
      for (const card of cards) this.#addToIndex(card);
      after = cards[LOAD_BATCH - 1];
    }
    for (let afterId: string | undefined = ""; afterId !== undefined; await yieldToRequests()) {
      const rows = await pageFranchises(db, { ...page, afterId });
      for (const row of rows) this.index.putFranchise(row, row.fetchedAt);
      afterId = rows[LOAD_BATCH - 1]?.id;
    }
  }

  /** Indexes what other server processes save from now on. */
  async subscribe(): Promise<void> {
    const { notifications, log } = this.infra;
    const logFailure = (err: unknown): void =>
      log.warn({ err }, "The search index missed an update");
    const catchUp = (): void => void this.reload().catch(logFailure);
    notifications.onGap(catchUp);
    await notifications.listen(RESTORED, catchUp);
    await notifications.listen(
      CACHE_SAVED,
      (payload) => void this.#indexSaved(payload).catch(logFailure),
    );
  }

  async save(works: (ListedWork | FullWork)[]): Promise<void> {
    if (!this.stored || works.length === 0) return;
    const fetchedAt = this.infra.clock.now();
    for (const work of works) this.#addToIndex(cardOf(work, fetchedAt));
    await saveMovies(
      this.infra.db,
      works.map((work) => ({ ...work, fetchedAt })),
    );
    await this.#announce({ works: works.map(({ kind, tmdbId }) => ({ kind, tmdbId })) });
  }

  async saveFranchise(franchise: Franchise): Promise<void> {
    const fetchedAt = this.infra.clock.now();
    this.index.putFranchise(franchise, fetchedAt);
    await saveFranchise(this.infra.db, { ...franchise, fetchedAt });
    await this.#announce({ franchiseIds: [franchise.id] });
  }

  /** For an answer that someone waits for, which stands even if the disk is full. */
  async trySave(works: (ListedWork | FullWork)[]): Promise<void> {
    await this.save(works).catch((err: unknown) =>
      this.infra.log.warn({ err }, "Works were not cached"),
    );
  }

  /** Saves what is new or changed among works from TMDB, and answers them as the index has them. */
  async saveChanged(works: (ListedWork | FullWork)[]): Promise<IndexedWork[]> {
    const freshSince = daysAgo(this.infra.clock, AGES.fresh).getTime();
    const changed = works.filter((work) => {
      const cached = this.index.work(work);
      if (!cached || cached.fetchedAt < freshSince || "directors" in work) return true;
      return (["title", "year", "posterPath"] as const).some(
        (field) => cached[field] !== work[field],
      );
    });
    await this.trySave(changed);
    return works.map((work) => this.index.work(work) ?? workEntry(work));
  }

  /** A cached work, with the facts that the index has of it. */
  async entryOf(work: WorkSummary): Promise<IndexedWork> {
    await this.loaded();
    return this.index.work(work) ?? workEntry(work);
  }

  /** Runs with no token too, since what an earlier token fetched must still go. */
  async expire(): Promise<void> {
    const { db, clock } = this.infra;
    const before = daysAgo(clock, AGES.row);
    await expireMovies(db, before);
    if (!this.stored) return;
    const isOverfull = this.index.works.film.size > WORKS.kept;
    this.index.expire(before, isOverfull ? await trimMovies(db, WORKS.kept) : []);
  }

  #announce(saved: Omit<SavedNotification, "processId">): Promise<void> {
    return notify(
      this.infra.db,
      CACHE_SAVED,
      JSON.stringify({ processId: this.#processId, ...saved }),
    );
  }

  async #indexSaved(payload: string): Promise<void> {
    const { db, clock } = this.infra;
    const { processId, works, franchiseIds }: SavedNotification = JSON.parse(payload);
    if (processId === this.#processId) return;
    const since = daysAgo(clock, AGES.row);
    for (const card of works ? await readWorkCards(db, works, since) : []) this.#addToIndex(card);
    const rows = franchiseIds ? await readFranchises(db, franchiseIds, since) : [];
    for (const row of rows) this.index.putFranchise(row, row.fetchedAt);
  }

  #addToIndex(card: WorkCard): void {
    const ofItsKind = this.index.works[card.kind];
    if (ofItsKind.size < WORKS.most || ofItsKind.has(card.tmdbId)) this.index.putWork(card);
  }
}
