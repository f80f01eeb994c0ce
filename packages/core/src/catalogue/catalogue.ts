import type { FilmDetails, FilmHit, LineMatch } from "@shelf/api/schemas/movies";
import { bookTmdbCall } from "@shelf/db/queries/movies";
import { connectTmdb, type TmdbSettings } from "@shelf/tmdb/client";
import type { FilmSource } from "@shelf/tmdb/film-source";
import { starterCatalogue } from "@shelf/tmdb/starter";

import type { Ground } from "../context";
import { Discover } from "./discover";
import { describeFilm, lookUpFilm } from "./films";
import { matchLines } from "./match-lines";
import { MovieCache } from "./movie-cache";
import type { CatalogueParts } from "./parts";
import { PictureCache } from "./pictures";
import { FilmFinder } from "./search";
import { TmdbLine } from "./tmdb-line";
import { keepDoing, refreshShelvedFilms } from "./upkeep";
import { warmCache } from "./warming";

/** All that the server knows of films, whether from TMDB or from the starter catalogue. */
export class Catalogue {
  readonly finder: FilmFinder;
  readonly discover: Discover;
  readonly pictures: PictureCache;
  readonly #parts: CatalogueParts;
  readonly #stop: AbortController;
  #jobs: Promise<void>[] = [];
  #warming: boolean;

  private constructor(ground: Ground, tmdb?: TmdbSettings) {
    this.#stop = new AbortController();
    const source = tmdb
      ? connectTmdb(tmdb, (pace) => bookTmdbCall(ground.db, pace), this.#stop.signal)
      : starterCatalogue;
    const line = new TmdbLine(ground.log, this.#stop.signal);
    this.#parts = { ...ground, source, line, cache: new MovieCache(ground, source) };
    this.finder = new FilmFinder(this.#parts);
    this.discover = new Discover(this.#parts);
    this.pictures = new PictureCache(this.#parts);
    this.#warming = source.name === "tmdb";
  }

  get source(): FilmSource["name"] {
    return this.#parts.source.name;
  }

  status(): { films: number; warming: boolean; source: FilmSource["name"] } {
    return { films: this.#parts.cache.index.size, warming: this.#warming, source: this.source };
  }

  /**
   * Null when there is no such film; refuses with MOVIES_UNAVAILABLE when that cannot be known.
   * It may wait for TMDB, so call it before a transaction, never inside one.
   */
  film(tmdbId: number): Promise<FilmHit | null> {
    return lookUpFilm(this.#parts, tmdbId);
  }

  details(tmdbId: number): Promise<FilmDetails> {
    return describeFilm(this.#parts, tmdbId);
  }

  match(lines: string[]): Promise<LineMatch[]> {
    return matchLines(this.#parts, lines, !this.#warming);
  }

  /** Drops the rows and pictures that are too old or too many. */
  async expire(): Promise<void> {
    await this.#parts.cache.expire();
    await this.pictures.sweep();
    this.finder.forget();
  }

  /** Fetches what is missing or old: the most-voted films, then those on people's shelves. */
  async refresh(): Promise<void> {
    const { cache } = this.#parts;
    await cache.loaded();
    await warmCache(this.#parts, this.#stop.signal, () => this.finder.forget());
    if (this.#warming) {
      // Pages that another process fetched are in the database, but maybe not yet in this index.
      await cache.reload();
      this.finder.forget();
      this.#warming = false;
    }
    await refreshShelvedFilms(this.#parts, this.#stop.signal);
  }

  /** Starts the background work. A serving process calls it; a one-off command does not. */
  start(): void {
    const repeat = (job: () => Promise<void>): Promise<void> =>
      keepDoing(this.#parts, this.#stop.signal, job);
    this.#jobs = [repeat(() => this.expire())];
    if (this.source === "tmdb") this.#jobs.push(repeat(() => this.refresh()));
  }

  async close(): Promise<void> {
    this.#stop.abort();
    await Promise.all(this.#jobs);
  }

  static async open(ground: Ground, tmdb?: TmdbSettings): Promise<Catalogue> {
    const catalogue = new Catalogue(ground, tmdb);
    if (tmdb) await catalogue.#parts.cache.follow();
    return catalogue;
  }
}
