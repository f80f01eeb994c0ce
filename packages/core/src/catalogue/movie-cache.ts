import { setImmediate as yieldToRequests } from "node:timers/promises";

import {
  expireMovies,
  pageMovieCards,
  readMovieCards,
  saveMovies,
  trimMovies,
  type MovieCard,
} from "@shelf/db/queries/movies";
import { notify, RESTORED } from "@shelf/db/queries/notifications";
import type { WorkSource, FullWork, ListedWork } from "@shelf/tmdb/source";

import type { Infrastructure } from "../infrastructure";
import { AGES, daysAgo } from "./ages";
import { FilmIndex, type IndexedFilm } from "./film-index";

/** Expiry trims the cache to the first figure. The index takes no new film past the second. */
const FILMS = { kept: 120_000, most: 150_000 };
const LOAD_BATCH = 1000;
/** Carries the sending process's id, then the ids of the films that it saved. */
const FILMS_SAVED = "films_saved";

function indexed(film: MovieCard): IndexedFilm {
  const { tmdbId, title, originalTitle, year, posterPath, genreIds, votes } = film;
  const fetchedAt = film.fetchedAt.getTime();
  return { tmdbId, title, originalTitle, year, posterPath, genreIds, votes, fetchedAt };
}

/** TMDB's works in the database, and this process's index of the films among them. */
export class MovieCache {
  readonly index = new FilmIndex();
  readonly #processId = crypto.randomUUID();
  /** The starter catalogue is never stored: its bare rows would hide TMDB's once a token is set. */
  readonly stored: boolean;
  #loading: Promise<void> | undefined;

  constructor(
    private readonly infra: Infrastructure,
    source: WorkSource,
  ) {
    this.stored = source.name === "tmdb";
    const fetchedAt = infra.clock.now();
    for (const film of source.builtIn) this.#addToIndex(indexed({ ...film, fetchedAt }));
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
    const { db, clock } = this.infra;
    const since = daysAgo(clock, AGES.row);
    let afterId = this.stored ? 0 : undefined;
    while (afterId !== undefined) {
      const cards = await pageMovieCards(db, { afterId, since, limit: LOAD_BATCH });
      for (const card of cards) this.#addToIndex(indexed(card));
      afterId = cards[LOAD_BATCH - 1]?.tmdbId;
      await yieldToRequests();
    }
  }

  /** Indexes what other server processes save from now on. */
  async subscribe(): Promise<void> {
    const { db, notifications, log } = this.infra;
    const logFailure = (err: unknown): void => log.warn({ err }, "The film index missed an update");
    const catchUp = (): void => void this.reload().catch(logFailure);
    notifications.onGap(catchUp);
    await notifications.listen(RESTORED, catchUp);
    await notifications.listen(FILMS_SAVED, (payload) => {
      const [sender, ...ids] = payload.split(" ");
      if (sender === this.#processId) return;
      readMovieCards(db, ids.map(Number))
        .then((cards) => cards.forEach((card) => this.#addToIndex(indexed(card))))
        .catch(logFailure);
    });
  }

  async save(works: (ListedWork | FullWork)[]): Promise<void> {
    if (!this.stored || works.length === 0) return;
    const { db, clock } = this.infra;
    const fetchedAt = clock.now();
    const rows = works.map((work) => ({ ...work, fetchedAt }));
    const films = rows.filter((row) => row.kind === "film");
    for (const film of films) this.#addToIndex(indexed(film));
    await saveMovies(db, rows);
    await notify(db, FILMS_SAVED, [this.#processId, ...films.map((film) => film.tmdbId)].join(" "));
  }

  /** For an answer that someone waits for, which stands even if the disk is full. */
  async trySave(works: (ListedWork | FullWork)[]): Promise<void> {
    await this.save(works).catch((err: unknown) =>
      this.infra.log.warn({ err }, "Works were not cached"),
    );
  }

  /** Saves what is new or changed among films from TMDB, and answers them as the index has them. */
  async saveChanged(films: (ListedWork | FullWork)[]): Promise<IndexedFilm[]> {
    const { clock } = this.infra;
    const freshSince = daysAgo(clock, AGES.fresh).getTime();
    const changed = films.filter((film) => {
      const cachedFilm = this.index.get(film.tmdbId);
      if (!cachedFilm || cachedFilm.fetchedAt < freshSince || "directors" in film) return true;
      return (
        cachedFilm.title !== film.title ||
        cachedFilm.year !== film.year ||
        cachedFilm.posterPath !== film.posterPath
      );
    });
    await this.trySave(changed);
    return films.map(
      (film) => this.index.get(film.tmdbId) ?? indexed({ ...film, fetchedAt: clock.now() }),
    );
  }

  /** Runs with no token too, since what an earlier token fetched must still go. */
  async expire(): Promise<void> {
    const { db, clock } = this.infra;
    const before = daysAgo(clock, AGES.row);
    await expireMovies(db, before);
    if (!this.stored) return;
    const trimmed = new Set(this.index.size > FILMS.kept ? await trimMovies(db, FILMS.kept) : []);
    this.index.removeWhere((film) => film.fetchedAt < before.getTime() || trimmed.has(film.tmdbId));
  }

  #addToIndex(film: IndexedFilm): void {
    const cachedFilm = this.index.get(film.tmdbId);
    if (cachedFilm ? cachedFilm.fetchedAt <= film.fetchedAt : this.index.size < FILMS.most)
      this.index.put(film);
  }
}
