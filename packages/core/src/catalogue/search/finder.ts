import { LRUCache } from "lru-cache";
import pMemoize from "p-memoize";

import { type FilmSearch, SEARCH_KINDS, type SearchHit } from "@shelf/api/schemas/movies";
import { copyNamed, readCaseText } from "@shelf/rules/case-text";
import { SEARCH_PAGE_SIZE } from "@shelf/rules/limits";

import type { CatalogueContext } from "../context";
import { INTERACTIVE_TIMEOUT_MS } from "../tmdb-guard";
import type { Entry } from "./entries";
import { hitOf, hitsOf } from "./hits";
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
interface Results extends Pick<Finding, "more"> {
  hits: SearchHit[];
  entries: Set<Entry>;
  degraded: boolean;
}

const MAX_RESULTS = 500;
/** A search that found little is soon made again, since facts reach the index all the time. */
const KEPT_MS = { found: 10 * 60 * 1000, notFound: 10_000 };

function queryOf({ query, kinds, language }: SearchRequest): Query {
  return {
    ...readCaseText(query),
    kinds: kinds ? SEARCH_KINDS.filter((kind) => kinds.includes(kind)) : ["film"],
    language: language ?? (kinds && "en"),
  };
}

/** Searches, and remembers the results so that a repeat costs nothing. */
export class Finder {
  readonly #kept = new LRUCache<string, Results>({
    maxSize: 20_000,
    sizeCalculation: ({ hits }) => hits.length + 1,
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
    const { hits, more, degraded }: Omit<Results, "entries"> = partial
      ? { hits: hitsOf(findInIndex(cache.index, query), to), degraded: false }
      : await this.#extend(kept ?? (await this.#findOnce(key, tmdb, query)), tmdb, query, from);

    const results = hits.slice(from, to);
    const given = from + results.length;
    const hasMore = results.length > 0 && given < MAX_RESULTS && (given < hits.length || more);
    return {
      results,
      nextCursor: hasMore ? `${given}` : null,
      degraded: degraded || tmdb.degraded,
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
    const finding = await findWithTmdb(tmdb, query);
    const { ranked, more } = finding;
    const entries = new Set(ranked.map((one) => one.entry));
    const results = { hits: hitsOf(finding), entries, more, degraded: tmdb.degraded };
    const ttl = ranked.some(explainsAll) ? KEPT_MS.found : KEPT_MS.notFound;
    if (!results.degraded) this.#kept.set(key, results, { ttl });
    return results;
  }

  /** Adds TMDB's next pages until there are more results than were given before. */
  async #extend(
    results: Results,
    tmdb: TmdbSession,
    query: Query,
    given: number,
  ): Promise<Results> {
    while (results.more && results.hits.length <= given) {
      const page = await tmdb.search(results.more);
      if (!page) break;
      results.more = page.next;
      for (const one of rank(tmdb.index, query, new Set(page.entries))) {
        if (!results.entries.has(one.entry)) results.hits.push(hitOf(one, query));
        results.entries.add(one.entry);
      }
    }
    return results;
  }
}
