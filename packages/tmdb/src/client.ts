import pMemoize from "p-memoize";
import type { z } from "zod";

import { CallQueue, type ReserveCall } from "./call-queue";
import { SourceFailure, type Caller, type FilmPage, type WorkSource } from "./source";
import { filmReply, findReply, notFoundReply, nowPlayingReply, pageReply } from "./replies";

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

  /** Calls for one address that overlap share one request. */
  const sendOnce = pMemoize(send, { cache: false });

  function ask(path: string, query: Query, caller: Caller): Promise<unknown> {
    const address = `${url}${path}?${new URLSearchParams({ ...query, language: "en-US", ...keyInAddress })}`;
    return sendOnce(address, caller);
  }

  async function list(path: string, query: Query, caller: Caller): Promise<FilmPage> {
    return parse(pageReply, await ask(path, { ...query, include_adult: "false" }, caller));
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

    async film(tmdbId, caller) {
      const reply = await ask(`/movie/${tmdbId}`, { append_to_response: "credits" }, caller);
      return reply === NOT_FOUND ? null : parse(filmReply, reply);
    },

    async filmByImdbId(imdbId, caller) {
      const reply = await ask(`/find/${imdbId}`, { external_source: "imdb_id" }, caller);
      return reply === NOT_FOUND ? null : parse(findReply, reply);
    },

    mostVoted: (page) =>
      list("/discover/movie", { sort_by: "vote_count.desc", page: `${page}` }, "background"),

    trending: async () => (await list("/trending/movie/week", {}, "interactive")).films,

    newReleases: async () => parse(nowPlayingReply, await ask("/movie/now_playing", {}, "interactive")),

    async filmsLike(tmdbId) {
      const reply = await ask(`/movie/${tmdbId}/recommendations`, {}, "interactive");
      return reply === NOT_FOUND ? [] : parse(pageReply, reply).films;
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
