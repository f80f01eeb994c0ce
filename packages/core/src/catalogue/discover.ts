import { LRUCache } from "lru-cache";

import type { DiscoverRail, DiscoverTopic } from "@shelf/api/schemas/discover";
import type { PackageHit } from "@shelf/api/schemas/movies";
import { latestItemsWithFilms, ownedAmong } from "@shelf/db/queries/owned-films";
import { isSet, type Package } from "@shelf/rules/contents";
import type { ListedWork } from "@shelf/tmdb/source";

import { Refusal } from "../refusal";
import { AGES, daysAgo } from "./ages";
import type { CatalogueContext } from "./context";
import type { IndexedWork } from "./search/entries";
import { filmHit, workHit } from "./search/hits";
import { NO_ANSWER, type Answer } from "./tmdb-guard";

const RAIL_LENGTH = 20;
const SUGGESTION_RAILS = 3;
/** Enough of the latest items to hold three different films. */
const LATEST_ITEMS = 12;
const LISTS_KEPT = 1000;

/** A film that is alone in its case goes by the owner's title. */
function firstFilmIn(item: Pick<Package, "title" | "contents">): [tmdbId: number, title: string][] {
  const film = item.contents.find((work) => work.kind === "film" && work.tmdbId !== null);
  return film?.tmdbId ? [[film.tmdbId, isSet(item) ? film.title : item.title]] : [];
}

/** The Discover tab's lists. Each is fetched once for everyone who needs it. */
export class Discover {
  readonly #lists = new LRUCache<string, { films: IndexedWork[]; fetchedAt: Date }>({
    max: LISTS_KEPT,
  });

  constructor(private readonly context: CatalogueContext) {}

  async rails(section: DiscoverTopic, userId: string): Promise<DiscoverRail[]> {
    if (section === "because-you-own") return this.#suggestions(userId);
    const { source } = this.context;
    const films = await this.#list(
      section,
      section === "trending" ? source.trending : source.newReleases,
    );
    if (films === NO_ANSWER) throw new Refusal("MOVIES_UNAVAILABLE");
    return films.length > 0
      ? [{ ownedTitle: null, films: films.slice(0, RAIL_LENGTH).map(filmHit) }]
      : [];
  }

  async similar(tmdbId: number, language?: string): Promise<PackageHit[]> {
    const films = await this.#filmsLike(tmdbId);
    if (films === NO_ANSWER) throw new Refusal("MOVIES_UNAVAILABLE");
    return films.slice(0, RAIL_LENGTH).map((film) => workHit(film, language));
  }

  #filmsLike(tmdbId: number): Promise<Answer<IndexedWork[]>> {
    return this.#list(`like ${tmdbId}`, () => this.context.source.filmsLike(tmdbId));
  }

  /** A rail for each of the latest films added, without what is owned or is in a rail above. */
  async #suggestions(userId: string): Promise<DiscoverRail[]> {
    const { db } = this.context;
    const latest = await latestItemsWithFilms(db, userId, LATEST_ITEMS);
    const seeds = [...new Map(latest.flatMap(firstFilmIn))];
    const answers = await Promise.all(
      seeds.slice(0, SUGGESTION_RAILS).map(async ([tmdbId, ownedTitle]) => {
        const films = await this.#filmsLike(tmdbId);
        return films === NO_ANSWER ? null : { ownedTitle, films };
      }),
    );
    const lists = answers.filter((answer) => answer !== null);
    if (lists.length === 0 && answers.length > 0) throw new Refusal("MOVIES_UNAVAILABLE");

    const suggested = lists.flatMap(({ films }) => films.map((film) => film.tmdbId));
    const leftOut = new Set(await ownedAmong(db, userId, suggested));
    return lists.flatMap(({ ownedTitle, films: all }) => {
      const films = all.filter((film) => !leftOut.has(film.tmdbId)).slice(0, RAIL_LENGTH);
      for (const film of films) leftOut.add(film.tmdbId);
      return films.length > 0 ? { ownedTitle, films: films.map(filmHit) } : [];
    });
  }

  /** An old list is served at once while a new one is fetched, so an outage goes unnoticed. */
  async #list(key: string, fetchList: () => Promise<ListedWork[]>): Promise<Answer<IndexedWork[]>> {
    const { cache, clock, guard, log } = this.context;
    const refresh = async (): Promise<IndexedWork[]> => {
      const listed = await cache.saveChanged(await fetchList());
      const films = [...new Map(listed.map((film) => [film.tmdbId, film])).values()];
      this.#lists.set(key, { films, fetchedAt: clock.now() });
      return films;
    };

    const kept = this.#lists.get(key);
    if (!kept || kept.fetchedAt < daysAgo(clock, AGES.fresh)) return guard.ask(refresh());
    if (kept.fetchedAt < daysAgo(clock, AGES.discoverList)) {
      guard.ask(refresh()).catch((err: unknown) => log.warn({ err }, "A list was not refreshed"));
    }
    return kept.films;
  }
}
