import type { FilmDetails, FilmHit, LineMatch } from "@shelf/api/schemas/movies";
import { reserveTmdbCall } from "@shelf/db/queries/movies";
import { filmWork, type Work, type WorkKind } from "@shelf/rules/contents";
import { connectTmdb, type TmdbSettings } from "@shelf/tmdb/client";
import type { WorkSource } from "@shelf/tmdb/source";
import { starterCatalogue } from "@shelf/tmdb/starter";

import type { Infrastructure } from "../infrastructure";
import type { CatalogueContext } from "./context";
import { Discover } from "./discover";
import { describeFilm, lookUpFilm } from "./works";
import { matchLines } from "./match-lines";
import { MovieCache } from "./movie-cache";
import { PictureCache } from "./pictures";
import { repeatHourly, refreshShelvedFilms } from "./refresh";
import { FilmFinder } from "./search";
import { TmdbGuard } from "./tmdb-guard";
import { warmCache } from "./warming";

/** All that the server knows of films, whether from TMDB or from the starter catalogue. */
export class Catalogue {
  readonly finder: FilmFinder;
  readonly discover: Discover;
  readonly pictures: PictureCache;
  readonly #context: CatalogueContext;
  readonly #stop: AbortController;
  #jobs: Promise<void>[] = [];
  #warming: boolean;

  private constructor(infra: Infrastructure, tmdb?: TmdbSettings) {
    this.#stop = new AbortController();
    const source = tmdb
      ? connectTmdb(tmdb, (pace) => reserveTmdbCall(infra.db, pace), this.#stop.signal)
      : starterCatalogue;
    const guard = new TmdbGuard(infra.log, this.#stop.signal);
    this.#context = { ...infra, source, guard, cache: new MovieCache(infra, source) };
    this.finder = new FilmFinder(this.#context);
    this.discover = new Discover(this.#context);
    this.pictures = new PictureCache(this.#context);
    this.#warming = source.name === "tmdb";
  }

  get source(): WorkSource["name"] {
    return this.#context.source.name;
  }

  status(): { films: number; warming: boolean; source: WorkSource["name"] } {
    return { films: this.#context.cache.index.size, warming: this.#warming, source: this.source };
  }

  /**
   * Null when there is no such film; refuses with MOVIES_UNAVAILABLE when that cannot be known.
   * It may wait for TMDB, so call it before a transaction, never inside one.
   */
  film(tmdbId: number): Promise<FilmHit | null> {
    return lookUpFilm(this.#context, tmdbId);
  }

  /** As `film`, for either kind. A series comes with all of its seasons. */
  async work(kind: WorkKind, tmdbId: number): Promise<Work | null> {
    const film = kind === "film" ? await this.film(tmdbId) : null;
    return film && filmWork(film);
  }

  details(tmdbId: number): Promise<FilmDetails> {
    return describeFilm(this.#context, tmdbId);
  }

  match(lines: string[]): Promise<LineMatch[]> {
    return matchLines(this.#context, lines, !this.#warming);
  }

  /** Drops the rows and pictures that are too old or too many. */
  async expire(): Promise<void> {
    await this.#context.cache.expire();
    await this.pictures.evict();
    this.finder.clearCache();
  }

  /** Fetches what is missing or old: the most-voted films, then those on people's shelves. */
  async refresh(): Promise<void> {
    const { cache } = this.#context;
    await cache.loaded();
    await warmCache(this.#context, this.#stop.signal, () => this.finder.clearCache());
    if (this.#warming) {
      // Pages that another process fetched are in the database, but maybe not yet in this index.
      await cache.reload();
      this.finder.clearCache();
      this.#warming = false;
    }
    await refreshShelvedFilms(this.#context, this.#stop.signal);
  }

  /** Starts the background work. A serving process calls it; a one-off command does not. */
  start(): void {
    const repeat = (job: () => Promise<void>): Promise<void> =>
      repeatHourly(this.#context, this.#stop.signal, job);
    this.#jobs = [repeat(() => this.expire())];
    if (this.source === "tmdb") this.#jobs.push(repeat(() => this.refresh()));
  }

  async close(): Promise<void> {
    this.#stop.abort();
    await Promise.all(this.#jobs);
  }

  static async open(infra: Infrastructure, tmdb?: TmdbSettings): Promise<Catalogue> {
    const catalogue = new Catalogue(infra, tmdb);
    if (tmdb) await catalogue.#context.cache.subscribe();
    return catalogue;
  }
}
