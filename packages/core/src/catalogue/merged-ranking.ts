import type { CaseText } from "@shelf/rules/case-text";
import type { Caller, ListedFilm, TitleQuery } from "@shelf/tmdb/film-source";

import type { IndexedFilm } from "./film-index";
import type { CatalogueParts } from "./parts";
import { rankFilms, type RankedFilm } from "./ranking";
import { NO_ANSWER } from "./tmdb-line";
import { companionQueries, guessedQueries } from "./tmdb-queries";

export interface Asking {
  caller: Caller;
  /** On the scale of `performance.now()`. */
  deadline: number;
}

export interface MergedRanking {
  ranked: RankedFilm[];
  /** The last page that TMDB has for the title. */
  lastPage: number;
  degraded: boolean;
}

interface LiveAnswer {
  films: IndexedFilm[];
  lastPage: number;
  failed: boolean;
}

export const PAGE_SIZE = 20;
const FAILED: LiveAnswer = { films: [], lastPage: 0, failed: true };

async function askForTitle(
  { source, cache, line }: CatalogueParts,
  query: TitleQuery,
  { caller, deadline }: Asking,
): Promise<LiveAnswer> {
  const call = source.search(query, caller).then(async ({ films, lastPage }) => ({
    films: await cache.note(films),
    lastPage,
    failed: false,
  }));
  const answer = await line.ask(call, deadline);
  return answer === NO_ANSWER ? FAILED : answer;
}

/** Ranks the index with one page of TMDB's results, guessing again when neither has the film. */
export async function rankWithTmdb(
  parts: CatalogueParts,
  text: CaseText,
  page: number,
  asking: Asking,
): Promise<MergedRanking> {
  const { index } = parts.cache;
  const askAll = (queries: TitleQuery[]): Promise<LiveAnswer[]> =>
    Promise.all(page === 1 ? queries.map((query) => askForTitle(parts, query, asking)) : []);

  const [main, others] = await Promise.all([
    askForTitle(parts, { title: text.title, page }, asking),
    askAll(companionQueries(text)),
  ]);
  const rank = (): RankedFilm[] =>
    rankFilms(
      index,
      text,
      { vouched: main.films, guessed: others.flatMap((answer) => answer.films) },
      page * PAGE_SIZE,
    );

  let ranked = rank();
  const foundLittle = !main.failed && main.films.length < 3;
  const guesses = foundLittle ? guessedQueries(text, index.spellOut(text), ranked[0]) : [];
  if (guesses.length > 0) {
    others.push(...(await askAll(guesses)));
    ranked = rank();
  }
  const degraded = [main, ...others].some((answer) => answer.failed);
  return { ranked, lastPage: main.lastPage, degraded };
}

export function isLink(text: CaseText): boolean {
  return text.tmdbId !== null || text.imdbId !== null;
}

/** The one film that an id or a link names. */
export async function filmOfLink(
  { source, cache, line }: CatalogueParts,
  { tmdbId, imdbId }: CaseText,
  { caller, deadline }: Asking,
): Promise<{ films: IndexedFilm[]; degraded: boolean }> {
  const held = tmdbId === null ? undefined : cache.index.get(tmdbId);
  if (held) return { films: [held], degraded: false };

  const call: Promise<ListedFilm | null> =
    tmdbId === null ? source.filmByImdbId(imdbId ?? "", caller) : source.film(tmdbId, caller);
  const films = await line.ask(
    call.then((film) => cache.note(film ? [film] : [])),
    deadline,
  );
  return films === NO_ANSWER ? { films: [], degraded: true } : { films, degraded: false };
}
