import type { CaseText } from "@shelf/rules/case-text";
import type { Caller, ListedWork, TitleQuery } from "@shelf/tmdb/source";

import type { CatalogueContext } from "./context";
import type { IndexedFilm } from "./film-index";
import { rankFilms, type RankedFilm } from "./ranking";
import { NO_ANSWER } from "./tmdb-guard";
import { extraQueries, guessedQueries } from "./tmdb-queries";
import { fetchWork } from "./works";

export interface SearchOptions {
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
  { source, cache, guard }: CatalogueContext,
  query: TitleQuery,
  { caller, deadline }: SearchOptions,
): Promise<LiveAnswer> {
  const call = source.search(query, caller).then(async ({ films, lastPage }) => ({
    films: await cache.saveChanged(films),
    lastPage,
    failed: false,
  }));
  const answer = await guard.ask(call, deadline);
  return answer === NO_ANSWER ? FAILED : answer;
}

/** Ranks the index with one page of TMDB's results, guessing again when neither has the film. */
export async function rankWithTmdb(
  context: CatalogueContext,
  text: CaseText,
  page: number,
  options: SearchOptions,
): Promise<MergedRanking> {
  const { index } = context.cache;
  const askAll = (queries: TitleQuery[]): Promise<LiveAnswer[]> =>
    Promise.all(page === 1 ? queries.map((query) => askForTitle(context, query, options)) : []);

  const [main, others] = await Promise.all([
    askForTitle(context, { title: text.title, page }, options),
    askAll(extraQueries(text)),
  ]);
  const rank = (): RankedFilm[] =>
    rankFilms(
      index,
      text,
      { confirmed: main.films, guessed: others.flatMap((answer) => answer.films) },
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
  return text.link !== null;
}

/** The one film that an id or a link names. */
export async function filmOfLink(
  context: CatalogueContext,
  { link }: CaseText,
  { caller, deadline }: SearchOptions,
): Promise<{ films: IndexedFilm[]; degraded: boolean }> {
  const { source, cache, guard } = context;
  const tmdbId = link && "tmdbId" in link ? link.tmdbId : null;
  const imdbId = link && "imdbId" in link ? link.imdbId : null;
  if (link && "kind" in link && link.kind !== "film") return { films: [], degraded: false };
  const cachedFilm = tmdbId === null ? undefined : cache.index.get(tmdbId);
  if (cachedFilm) return { films: [cachedFilm], degraded: false };

  const call: Promise<ListedWork | null> =
    tmdbId === null
      ? source.filmByImdbId(imdbId ?? "", caller)
      : fetchWork(context, { kind: "film", tmdbId }, caller);
  const films = await guard.ask(
    call.then((film) => cache.saveChanged(film ? [film] : [])),
    deadline,
  );
  return films === NO_ANSWER ? { films: [], degraded: true } : { films, degraded: false };
}
