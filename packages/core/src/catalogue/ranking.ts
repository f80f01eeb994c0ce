import type { CaseText } from "@shelf/rules/case-text";

import { popularity, type FilmIndex, type IndexedFilm } from "./film-index";
import { numberedInSeries } from "./sequels";
import { fitTitle, type TitleFit } from "./title-fit";
import type { TypedWord } from "./typed-words";
import { isDistinctive } from "./vocabulary";

export interface RankedFilm {
  film: IndexedFilm;
  fit: TitleFit;
  /** How far its year is from the one typed; null when none was, or when it is in the title. */
  yearsOff: number | null;
  score: number;
}

/** What TMDB adds to a ranking. */
export interface LiveFilms {
  /** Its answer to the title as typed. It matches translated titles too, which we cannot see. */
  confirmed: IndexedFilm[];
  /** Its answers to our guesses at the title. */
  guessed: IndexedFilm[];
}

const WEIGHTS = {
  typed: 1,
  title: 0.5,
  popularity: 0.36,
  year: 0.3,
  optional: 0.12,
  jump: 0.04,
  opens: 0.04,
  tape: 0.05,
};
/** A disc often carries the year before or after TMDB's. */
const YEAR_CREDIT = [1, 0.7, 0.2];
const LAST_TAPE_YEAR = 2008;
const SHORTLIST = 120;
/** Films this far below the best are left out, unless they have every typed word. */
const MAX_SCORE_GAP = 0.55;

function textScore(fit: TitleFit): number {
  return WEIGHTS.typed * fit.typed + WEIGHTS.title * fit.title - WEIGHTS.jump * fit.jumps;
}

function bestFit(words: TypedWord[], { title, originalTitle }: IndexedFilm): TitleFit {
  const fit = fitTitle(words, title);
  const original = originalTitle === null ? fit : fitTitle(words, originalTitle);
  return textScore(original) > textScore(fit) ? original : fit;
}

function ranked(film: IndexedFilm, fit: TitleFit, words: TypedWord[], text: CaseText): RankedFilm {
  const { year } = text;
  const optionalFound = words.filter(
    (word, at) => word.optional && isDistinctive(word.key) && fit.found[at],
  );
  const yearInTitle = optionalFound.some((word) => word.key === `${year}`);
  const yearsOff = year === null || yearInTitle ? null : Math.abs(year - (film.year ?? Infinity));
  // The year settles between films that fit; it must not lift one that barely does.
  const yearCredit = (YEAR_CREDIT[yearsOff ?? -1] ?? 0) * fit.typed * (0.3 + 0.7 * fit.title ** 3);
  const isTape = text.labels.some((label) => label.format === "VHS");
  const tooNewForTape = isTape && (film.year ?? 0) > LAST_TAPE_YEAR;
  const score =
    textScore(fit) +
    WEIGHTS.popularity * popularity(film) +
    WEIGHTS.year * yearCredit +
    WEIGHTS.optional * Number(optionalFound.length > 0) * fit.typed * fit.title +
    WEIGHTS.opens * Number(fit.opens) -
    WEIGHTS.tape * Number(tooNewForTape);
  return { film, fit, yearsOff, score };
}

function atLeast(fit: TitleFit, typed: number, title: number): TitleFit {
  return { ...fit, typed: Math.max(fit.typed, typed), title: Math.max(fit.title, title) };
}

/** The index's films and TMDB's as one list, the likeliest first. */
export function rankFilms(
  index: FilmIndex,
  text: CaseText,
  live?: LiveFilms,
  depth = 0,
): RankedFilm[] {
  const words = index.spellOut(text);
  const { confirmed = [], guessed = [] } = live ?? {};
  const films = [...index.shortlist(words, text.year, SHORTLIST + depth), ...guessed, ...confirmed];
  const byId = new Map(films.map((film) => [film.tmdbId, film]));
  const fits = new Map([...byId.values()].map((film) => [film, bestFit(words, film)]));
  const confirmedIds = new Set(confirmed.map((film) => film.tmdbId));
  const sequel = numberedInSeries(words, fits);

  const all = [...fits]
    .map(([film, fit]) => {
      if (film === sequel) return ranked(film, atLeast(fit, 0.93, 0.75), words, text);
      const byOtherTitle = confirmedIds.has(film.tmdbId) && fit.typed < 0.6;
      return ranked(film, byOtherTitle ? atLeast(fit, 0.85, 0.4) : fit, words, text);
    })
    .filter(({ fit }) => fit.typed >= 0.4 || (fit.typed >= 0.1 && fit.title >= 0.75))
    .sort((a, b) => b.score - a.score || (b.film.year ?? 0) - (a.film.year ?? 0));

  const threshold = (all[0]?.score ?? 0) - MAX_SCORE_GAP;
  return all.filter(
    ({ film, fit, score }) =>
      score >= threshold || fit.typed > 0.95 || confirmedIds.has(film.tmdbId),
  );
}
