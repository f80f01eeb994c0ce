import type { CaseText } from "@shelf/rules/case-text";
import { titleKey, titleWords } from "@shelf/rules/title-key";
import type { TitleQuery } from "@shelf/tmdb/film-source";

import type { TypedWord } from "./typed-words";
import { commonForm, isTelling } from "./vocabulary";

const MOST_GUESSES = 4;

/** Asked beside the title itself, for films that its first page would miss. */
export function companionQueries({ title, longTitle, year }: CaseText): TitleQuery[] {
  return [
    ...(year === null ? [] : [{ title, year, page: 1 }]),
    ...(titleKey(longTitle) === titleKey(title) ? [] : [{ title: longTitle, page: 1 }]),
  ];
}

/**
 * TMDB forgives no typo and no extra word, but it does match the start of a word. So when the
 * title finds nothing, these leave out what is most likely to be wrong.
 */
export function guessedQueries(text: CaseText, typed: TypedWord[]): TitleQuery[] {
  const unknown = new Set(typed.filter((word) => !word.known).map((word) => word.key));
  const telling = (title: string): string[] =>
    titleWords(title).filter((word) => isTelling(word) && !/^\d\d?$/.test(commonForm(word)));
  const words = telling(text.title);
  const clauses = text.title.split(/:|\s[-–—]\s/).map(telling);
  const half = Math.ceil(words.length / 2);

  const guesses = [
    words,
    words.map((word) => (unknown.has(word) ? word.slice(0, words.length > 1 ? 2 : 3) : word)),
    ...(clauses.length > 1 ? clauses : []),
    words.slice(0, half),
    words.slice(-half),
  ].map((guess) => guess.join(" "));

  return [...new Set(guesses)]
    .filter((title) => title.length > 1 && title !== titleWords(text.title).join(" "))
    .slice(0, MOST_GUESSES)
    .map((title) => ({ title, page: 1 }));
}
