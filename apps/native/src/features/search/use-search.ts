import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { useEffect, useMemo, useState } from "react";

import { api, unwrap } from "@/lib/api/client";
import { ApiFailure } from "@/lib/api/failure";
import { useConnection } from "@/lib/connection";
import { deviceLocale } from "@/lib/locale";
import type { FilmSearch, SearchHit, SearchKind } from "@shelf/api/schemas/movies";
import { looksLikeBarcode } from "@shelf/rules/barcode";
import { contentsKey } from "@shelf/rules/contents";
import { MAX_LENGTH } from "@shelf/rules/limits";
import { readable } from "@shelf/rules/readable";

import { useMissingDirectors } from "./use-missing-directors";

/** The index is asked at every key. TMDB, whose calls are rationed, waits for a pause this long. */
const TYPING_PAUSE_MS = 120;
/** A missing director costs a call to TMDB for each film, so they wait for a longer one. */
const READING_PAUSE_MS = 500;
/** Nobody reads a row and reaches it sooner than this, so until then a better ranking may replace it. */
const PIN_RESULTS_AFTER_MS = 450;
/** Of the index's answer, one screenful is shown while TMDB's is awaited. */
const EARLY_ROWS = 8;
const FRESH_MS = 5 * 60 * 1000;

export const PACKAGE_KINDS = ["film", "series", "set"] as const;

export type SearchResult = SearchHit & { key: string };

const NO_RESULTS: SearchResult[] = [];
const OFFLINE = new ApiFailure("offline");
const TMDB_DOWN = new ApiFailure("MOVIES_UNAVAILABLE");

export interface Search {
  /** What was asked for. Empty before typing, and for a barcode. */
  query: string;
  /** The last query's rows stay until this one's arrive, so the list never blinks. */
  results: SearchResult[];
  /** More may still come, so an empty list does not yet mean that nothing was found. */
  busy: boolean;
  /** Why the results are missing, or are only the cached ones. */
  failure: unknown;
  fromStarter: boolean;
  /** The best match, when it came too late to be put on top of rows that may be aimed at. */
  lateBest: SearchResult | undefined;
  hasMore: boolean;
  loadMore: () => void;
  retry: () => void;
  /** Call when a finger or pointer reaches the rows: from then on they keep their places. */
  freezeResults: () => void;
}

function keyOf(hit: SearchHit): string {
  if (hit.kind === "set") return contentsKey(hit.contents);
  return `${hit.kind}:${hit.kind === "person" ? hit.id : hit.tmdbId}`;
}

async function ask(
  asked: { query: string; kinds: string; source?: "index"; cursor?: string },
  signal: AbortSignal,
): Promise<Omit<FilmSearch, "results"> & { results: SearchResult[] }> {
  const query = { ...asked, language: deviceLocale };
  const page = await unwrap(api.GET("/movies/search", { params: { query }, signal }));
  return { ...page, results: page.results.map((hit) => ({ ...hit, key: keyOf(hit) })) };
}

function eachOnce(results: SearchResult[]): SearchResult[] {
  return [...new Map(results.map((result) => [result.key, result])).values()];
}

function usePausedOn(query: string, ms: number): boolean {
  const [pausedOn, setPausedOn] = useState(query);
  useEffect(() => {
    const timer = setTimeout(() => setPausedOn(query), ms);
    return () => clearTimeout(timer);
  }, [query, ms]);
  return pausedOn === query;
}

/** Searches as the user types. Each answer is kept under its own query, so a stale one never wins. */
export function useSearch(typed: string, wanted: readonly SearchKind[]): Search {
  const query = looksLikeBarcode(typed) ? "" : readable(typed, MAX_LENGTH.searchQuery);
  const kinds = wanted.join();
  const searchKey = `${kinds} ${query}`;
  const asking = query !== "";
  const paused = usePausedOn(query, TYPING_PAUSE_MS);
  const offline = useConnection() === "offline";

  const index = useQuery({
    queryKey: ["catalogue", "index", searchKey],
    queryFn: ({ signal }) => ask({ query, kinds, source: "index" }, signal),
    enabled: asking,
    staleTime: FRESH_MS,
  });
  const whole = useInfiniteQuery({
    queryKey: ["catalogue", "search", searchKey],
    queryFn: ({ pageParam, signal }) => ask({ query, kinds, cursor: pageParam }, signal),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    enabled: asking && paused,
    staleTime: ({ state }) => (state.data?.pages.some((page) => page.degraded) ? 0 : FRESH_MS),
  });
  const pages = whole.data?.pages;
  const first = pages?.[0] ?? index.data;
  const error = whole.error ?? (first ? null : index.error);

  const [pinned, setPinned] = useState<{ searchKey: string; results: SearchResult[] } | null>(null);
  if (pinned && pinned.searchKey !== searchKey) setPinned(null);

  const answered = useMemo(() => {
    if (!first) return !asking || error ? NO_RESULTS : undefined;
    if (!pages) return first.partial ? first.results.slice(0, EARLY_ROWS) : first.results;
    return eachOnce([...(pinned?.results ?? []), ...pages.flatMap((page) => page.results)]);
  }, [asking, error, first, pages, pinned]);

  const [shown, setShown] = useState({ results: NO_RESULTS, fromStarter: false });
  if (answered && answered !== shown.results) {
    const fromStarter = first ? first.catalogue === "starter" : shown.fromStarter;
    setShown({ results: answered, fromStarter });
  }

  const early = first?.partial && !pinned ? answered : undefined;
  useEffect(() => {
    if (!early?.length) return;
    const timer = setTimeout(() => setPinned({ searchKey, results: early }), PIN_RESULTS_AFTER_MS);
    return () => clearTimeout(timer);
  }, [early, searchKey]);

  const directors = useMissingDirectors(pages ?? [], usePausedOn(query, READING_PAUSE_MS));
  const results = shown.results.map((hit) => {
    const found = hit.kind === "film" && directors.find(({ tmdbId }) => tmdbId === hit.tmdbId);
    return found ? { ...hit, ...found } : hit;
  });

  const best = results.find(({ key }) => key === pages?.[0]?.results[0]?.key);
  const degraded = (pages ?? [first]).some((page) => page?.degraded);
  return {
    query,
    ...shown,
    results,
    busy:
      asking &&
      ((!error && (first?.partial ?? true)) || (whole.isFetching && (!!pages || !!error))),
    failure: offline ? OFFLINE : (error ?? (degraded ? TMDB_DOWN : null)),
    lateBest: pinned?.results.every(({ key }) => key !== best?.key) ? best : undefined,
    hasMore: whole.hasNextPage,
    loadMore() {
      if (whole.hasNextPage && !whole.isFetching && !error) void whole.fetchNextPage();
    },
    retry() {
      setPinned(null);
      void (whole.isFetchNextPageError ? whole.fetchNextPage() : whole.refetch());
    },
    freezeResults() {
      if (early?.length) setPinned({ searchKey, results: early });
    },
  };
}
