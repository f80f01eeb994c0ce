import pMemoize from "p-memoize";
import type { z } from "zod";

import { CallQueue, type ReserveCall } from "./call-queue";
import {
  findReply,
  franchiseReply,
  notFoundReply,
  nowPlayingReply,
  pageReplies,
  personReply,
} from "./replies";
import { SourceFailure, type Caller, type ListPage, type WorkSource } from "./source";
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

const PATHS = { film: "movie", series: "tv", set: "collection", person: "person", any: "multi" };
/** For a list that someone waits for, and that is then kept for every account. */
const BROWSING: Caller = { priority: "typing" };

/** One call brings a work with all of its facts. */
const FACTS = "credits,translations,alternative_titles";
const WORK_CALLS = {
  film: { append: FACTS, reply: filmReply },
  series: { append: `${FACTS},external_ids,season/1`, reply: seriesReply },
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
    const address = `${url}${path}?${new URLSearchParams({ language: "en-US", ...query, ...keyInAddress })}`;
    return sendOnce(address, caller);
  }

  async function list<List>(
    schema: z.ZodType<List>,
    path: string,
    query: Query,
    caller: Caller,
  ): Promise<List> {
    return parse(schema, await ask(path, { ...query, include_adult: "false" }, caller));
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

    search({ scope, title, page = 1, year }, caller) {
      const query = {
        query: title,
        page: `${page}`,
        ...(year && { primary_release_year: `${year}` }),
      };
      return list<ListPage>(pageReplies[scope], `/search/${PATHS[scope]}`, query, caller);
    },

    work({ kind, tmdbId }, caller) {
      const { append, reply } = WORK_CALLS[kind];
      return find(reply, `/${PATHS[kind]}/${tmdbId}`, { append_to_response: append }, caller);
    },

    workByImdbId: (imdbId, caller) =>
      find(
        findReply,
        `/find/${encodeURIComponent(imdbId)}`,
        { external_source: "imdb_id" },
        caller,
      ),

    franchise: (id, caller) =>
      find(franchiseReply, `/collection/${encodeURIComponent(id)}`, {}, caller),

    person(id, language, caller) {
      const query = { append_to_response: "movie_credits", ...(language && { language }) };
      return find(personReply, `/person/${encodeURIComponent(id)}`, query, caller);
    },

    mostVoted(kind, page) {
      const query = { sort_by: "vote_count.desc", page: `${page}` };
      return list(pageReplies[kind], `/discover/${PATHS[kind]}`, query, { priority: "warming" });
    },

    trending: async () => (await list(pageReplies.film, "/trending/movie/week", {}, BROWSING)).rows,

    newReleases: () => list(nowPlayingReply, "/movie/now_playing", {}, BROWSING),

    async filmsLike(tmdbId) {
      const page = await find(pageReplies.film, `/movie/${tmdbId}/recommendations`, {}, BROWSING);
      return page?.rows ?? [];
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
