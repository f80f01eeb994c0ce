import { LRUCache } from "lru-cache";
import pMemoize from "p-memoize";

import type { FilmSearch } from "@shelf/api/schemas/movies";
import { copyNamed, readCaseText, type CaseText } from "@shelf/rules/case-text";

import type { CatalogueContext } from "./context";
import type { IndexedFilm } from "./film-index";
import { filmOfLink, isLink, PAGE_SIZE, rankWithTmdb, type SearchOptions } from "./merged-ranking";
import { rankFilms } from "./ranking";
import { INTERACTIVE_TIMEOUT_MS } from "./tmdb-guard";
import { hitOf } from "./works";

export interface SearchRequest {
  query: string;
  source?: "index" | "all";
  cursor?: string;
}

interface Page {
  films: IndexedFilm[];
  degraded: boolean;
  partial?: boolean;
  /** What the next page starts from. The last page has none. */
  rest?: { shownIds: number[]; unshown: IndexedFilm[] };
}

const LAST_PAGE = 25;
const PAGE_CACHE = { max: 2000, ttl: 10 * 60 * 1000 };
const NO_FILMS: Page = { films: [], degraded: false };

function pageKey(key: string, number: number): string {
  return `${number} ${key}`;
}

/** Searches, and remembers whole answers so that a repeat costs nothing and paging is steady. */
export class FilmFinder {
  readonly #pages = new LRUCache<string, Page>(PAGE_CACHE);
  readonly #buildOnce = pMemoize(this.#build.bind(this), {
    cache: false,
    cacheKey: ([key, , number]) => pageKey(key, number),
  });

  constructor(private readonly context: CatalogueContext) {}

  async search({ query, source, cursor }: SearchRequest): Promise<FilmSearch> {
    const options: SearchOptions = {
      caller: { priority: "typing" },
      deadline: performance.now() + INTERACTIVE_TIMEOUT_MS,
    };
    const text = readCaseText(query);
    const key = query.trim().toLowerCase();
    const number = Math.max(1, Number(cursor ?? 1));
    await this.context.cache.loaded();

    const atOnce = source === "index" && number === 1 && this.context.source.name === "tmdb";
    const {
      films,
      degraded,
      partial = false,
      rest,
    } = atOnce
      ? (this.#pages.get(pageKey(key, 1)) ?? this.#fromIndex(text))
      : await this.#page(key, text, number, options);

    return {
      results: films.map(hitOf),
      nextCursor: rest && number < LAST_PAGE ? `${number + 1}` : null,
      degraded,
      partial,
      catalogue: this.context.source.name,
      ...copyNamed(text, films[0]?.title),
    };
  }

  /** For when the index has changed much. */
  clearCache(): void {
    this.#pages.clear();
  }

  #fromIndex(text: CaseText): Page {
    const { index } = this.context.cache;
    if (text.words.length === 0) return NO_FILMS;
    const films = isLink(text) ? [] : rankFilms(index, text).map(({ film }) => film);
    return { films: films.slice(0, PAGE_SIZE), degraded: false, partial: true };
  }

  async #page(key: string, text: CaseText, number: number, options: SearchOptions): Promise<Page> {
    if (text.words.length === 0 || number > LAST_PAGE) return NO_FILMS;
    const known = this.#pages.get(pageKey(key, number));
    if (known) return known;

    const page = await this.#buildOnce(key, text, number, options);
    if (!page.degraded) this.#pages.set(pageKey(key, number), page);
    return page;
  }

  async #build(key: string, text: CaseText, number: number, options: SearchOptions): Promise<Page> {
    const before = number > 1 ? await this.#page(key, text, number - 1, options) : undefined;
    if (before && !before.rest) return { films: [], degraded: before.degraded };
    if (isLink(text)) return filmOfLink(this.context, text, options);

    const { shownIds = [], unshown = [] } = before?.rest ?? {};
    const { ranked, lastPage, degraded } = await rankWithTmdb(this.context, text, number, options);
    const candidates = new Map(
      [...ranked.map(({ film }) => film), ...unshown].map((film) => [film.tmdbId, film]),
    );
    for (const tmdbId of shownIds) candidates.delete(tmdbId);

    const waiting = [...candidates.values()];
    const films = waiting.splice(0, PAGE_SIZE);
    const rest = { shownIds: [...shownIds, ...films.map((film) => film.tmdbId)], unshown: waiting };
    return {
      films,
      degraded: degraded || (before?.degraded ?? false),
      rest: waiting.length > 0 || number < lastPage ? rest : undefined,
    };
  }
}
