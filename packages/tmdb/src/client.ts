import pMemoize from "p-memoize";
import type { z } from "zod";

import { CallQueue, type ReserveCall } from "./call-queue";
import { findReply, franchiseReply, notFoundReply, nowPlayingReply, pageReply } from "./replies";
import { SourceFailure, type Caller, type FilmPage, type WorkSource } from "./source";
import { filmReply, seriesReply } from "./work-replies";

export interface TmdbSettings {
  token: string;
  /** Ends in /3. */
  url: string;
  /** Ends in /t/p. */
  imageUrl: string;
}

type Query = Record<string, string>;

const TIMEOUT_MS = 5000;
const DEFAULT_PAUSE_SECONDS = 1;
const NOT_FOUND = Symbol("not found");
/** TMDB issues a short key beside the token, and accepts the key only in the address. */
const API_KEY = /^[0-9a-f]{32}$/i;

/** One call brings a work with all of its facts. */
const FACTS = "credits,translations,alternative_titles";
const WORK_CALLS = {
  film: { path: "/movie", append: FACTS, reply: filmReply },
  series: { path: "/tv", append: `${FACTS},season/1`, reply: seriesReply },
};

/** The failure keeps no cause, since that would carry the address and a key in it into the log. */
async function download(
  url: string,
  stop: AbortSignal,
  headers: Query = {},
): Promise<{ response: Response; body: Uint8Array }> {
  try {
    const signal = AbortSignal.any([stop, AbortSignal.timeout(TIMEOUT_MS)]);
    const response = await fetch(url, { headers, signal });
    return { response, body: await response.bytes() };
  } catch {
    throw new SourceFailure("unreachable");
  }
}

function readJson(body: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(body));
  } catch {
    throw new SourceFailure("nonsense");
  }
}

function parse<Reply>(schema: z.ZodType<Reply>, reply: unknown): Reply {
  const parsed = schema.safeParse(reply);
  if (!parsed.success) throw new SourceFailure("nonsense");
  return parsed.data;
}

export function connectTmdb(
  { token, url, imageUrl }: TmdbSettings,
  reserve: ReserveCall,
  stop: AbortSignal,
): WorkSource {
  const queue = new CallQueue(reserve);
  const keyInAddress: Query = API_KEY.test(token) ? { api_key: token } : {};
  const headers: Query = API_KEY.test(token) ? {} : { authorization: `Bearer ${token}` };

  async function send(address: string, caller: Caller): Promise<unknown> {
    if (stop.aborted) throw new SourceFailure("unreachable");
    await queue.waitForSlot(caller);
    const { response, body } = await download(address, stop, headers);
    if (response.ok) return readJson(body);
    if (response.status === 401) throw new SourceFailure("token");
    if (response.status === 429) {
      queue.pause(1000 * (Number(response.headers.get("retry-after")) || DEFAULT_PAUSE_SECONDS));
      throw new SourceFailure("rate");
    }
    if (response.status !== 404) throw new SourceFailure("refused");
    parse(notFoundReply, readJson(body));
    return NOT_FOUND;
  }

  /** Calls that overlap share one request, unless one would then wait in another's queue. */
  const sendOnce = pMemoize(send, {
    cache: false,
    cacheKey: ([address, { priority }]) => `${priority} ${address}`,
  });

  function ask(path: string, query: Query, caller: Caller): Promise<unknown> {
    const address = `${url}${path}?${new URLSearchParams({ ...query, language: "en-US", ...keyInAddress })}`;
    return sendOnce(address, caller);
  }

  async function list(path: string, query: Query, caller: Caller): Promise<FilmPage> {
    return parse(pageReply, await ask(path, { ...query, include_adult: "false" }, caller));
  }

  async function find<Found>(
    schema: z.ZodType<Found>,
    path: string,
    query: Query,
    caller: Caller,
  ): Promise<Found | null> {
    const reply = await ask(path, query, caller);
    return reply === NOT_FOUND ? null : parse(schema, reply);
  }

  return {
    name: "tmdb",
    builtIn: [],

    search: ({ title, page, year }, caller) =>
      list(
        "/search/movie",
        { query: title, page: `${page}`, ...(year && { primary_release_year: `${year}` }) },
        caller,
      ),

    work({ kind, tmdbId }, caller) {
      const { path, append, reply } = WORK_CALLS[kind];
      return find(reply, `${path}/${tmdbId}`, { append_to_response: append }, caller);
    },

    franchise: (id, caller) =>
      find(franchiseReply, `/collection/${encodeURIComponent(id)}`, {}, caller),

    filmByImdbId: (imdbId, caller) =>
      find(findReply, `/find/${imdbId}`, { external_source: "imdb_id" }, caller),

    mostVoted: (page) =>
      list(
        "/discover/movie",
        { sort_by: "vote_count.desc", page: `${page}` },
        { priority: "warming" },
      ),

    trending: async () => (await list("/trending/movie/week", {}, { priority: "typing" })).films,

    newReleases: async () =>
      parse(nowPlayingReply, await ask("/movie/now_playing", {}, { priority: "typing" })),

    async filmsLike(tmdbId) {
      const page = await find(
        pageReply,
        `/movie/${tmdbId}/recommendations`,
        {},
        { priority: "typing" },
      );
      return page?.films ?? [];
    },

    async picture(size, file) {
      const { response, body } = await download(`${imageUrl}/${size}/${file}`, stop);
      if (response.status === 404) return null;
      if (!response.ok) throw new SourceFailure("refused");
      const isPicture = response.headers.get("content-type")?.startsWith("image/");
      if (!isPicture || body.length === 0) throw new SourceFailure("nonsense");
      return body;
    },
  };
}
