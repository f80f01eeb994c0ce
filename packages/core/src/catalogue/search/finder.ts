import { LRUCache } from "lru-cache";
import pMemoize from "p-memoize";

import { type FilmSearch, SEARCH_KINDS } from "@shelf/api/schemas/movies";
import { copyNamed, readCaseText } from "@shelf/rules/case-text";
import { SEARCH_PAGE_SIZE } from "@shelf/rules/limits";

import type { CatalogueContext } from "../context";
import { INTERACTIVE_TIMEOUT_MS } from "../tmdb-guard";
import { hitsOf, lacksSeasons } from "./hits";
import { type Finding, findInIndex, findWithTmdb } from "./lookup";
import { explainsAll, type Query, rank } from "./ranking";
import { TmdbSession } from "./tmdb-session";

export interface SearchRequest {
  query: string;
  /** With commas between. */
  kinds?: string;
  language?: string;
  source?: "index" | "all";
  /** How many results were given before. */
  cursor?: string;
}

/** A search's results so far. Further pages of TMDB's only add to the end, so paging is steady. */
interface Results extends Finding {
  degraded: boolean;
}

const MAX_RESULTS = 500;
/** A search that found little is soon made again, since facts reach the index all the time. */
const KEPT_MS = { found: 10 * 60 * 1000, notFound: 10_000 };

function queryOf({ query, kinds, language }: SearchRequest): Query {
  const text = readCaseText(query);
  return {
    ...text,
    director: text.remark,
    kinds: kinds ? SEARCH_KINDS.filter((kind) => kinds.includes(kind)) : ["film"],
    language: language ?? (kinds && "en"),
  };
}

/** Searches, and remembers the results so that a repeat costs nothing. */
export class Finder {
  readonly #kept = new LRUCache<string, Results>({
    maxSize: 20_000,
    sizeCalculation: ({ ranked }) => ranked.length + 1,
    ttl: KEPT_MS.found,
  });
  /** Searches that overlap share their work. */
  readonly #findOnce = pMemoize(this.#find.bind(this), { cache: false });

  constructor(private readonly context: CatalogueContext) {}

  async search(request: SearchRequest, accountId?: string): Promise<FilmSearch> {
    const { cache, source } = this.context;
    const deadline = performance.now() + INTERACTIVE_TIMEOUT_MS;
    const tmdb = new TmdbSession(this.context, { priority: "typing", accountId }, deadline);
    const query = queryOf(request);
    const key = `${query.kinds} ${query.language} ${request.query.trim().toLowerCase()}`;
    const from = Number(request.cursor ?? 0);
    const to = Math.min(from + SEARCH_PAGE_SIZE, MAX_RESULTS);
    await cache.loaded();

    const kept = this.#kept.get(key);
    const partial = !kept && request.source === "index" && from === 0 && source.name === "tmdb";
    const found = partial
      ? { ...findInIndex(cache.index, query), degraded: false }
      : await this.#extend(kept ?? (await this.#findOnce(key, tmdb, query)), tmdb, from);
    if (request.source !== "index") {
      const entries = found.ranked.slice(0, to).map(({ entry }) => entry);
      await tmdb.fetchFacts(entries.filter(({ kind }) => kind === "series"));
    }

    const hits = hitsOf(found, partial ? to : to + 1);
    const page = hits.slice(from, to);
    const given = from + page.length;
    const hasMore = page.length > 0 && given < MAX_RESULTS && (given < hits.length || found.more);
    return {
      results: page.filter((hit) => !lacksSeasons(hit)),
      nextCursor: hasMore ? `${given}` : null,
      degraded: found.degraded || tmdb.degraded,
      partial,
      catalogue: source.name,
      ...copyNamed(query, hits[0]?.title),
    };
  }

  /** For when the index has changed much. */
  clearCache(): void {
    this.#kept.clear();
  }

  async #find(key: string, tmdb: TmdbSession, query: Query): Promise<Results> {
    const results = { ...(await findWithTmdb(tmdb, query)), degraded: tmdb.degraded };
    const ttl = results.ranked.some(explainsAll) ? KEPT_MS.found : KEPT_MS.notFound;
    if (!results.degraded) this.#kept.set(key, results, { ttl });
    return results;
  }

  /** Adds TMDB's next pages until there are more results than were given before. */
  async #extend(results: Results, tmdb: TmdbSession, given: number): Promise<Results> {
    while (results.more && results.ranked.length <= given) {
      const page = await tmdb.search(results.more);
      if (!page) break;
      results.more = page.next;
      const known = new Set(results.ranked.map(({ entry }) => entry));
      const ranked = rank(tmdb.index, results.query, new Set(page.entries));
      results.ranked.push(...ranked.filter(({ entry }) => !known.has(entry)));
    }
    return results;
  }
}
