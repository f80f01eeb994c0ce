import type { CaseText } from "@shelf/rules/case-text";
import { titleKey, titleWords } from "@shelf/rules/title-key";
import type { TitleQuery } from "@shelf/tmdb/film-source";

import type { RankedFilm } from "./ranking";
import { swaps, type TypedWord } from "./typed-words";
import { commonForm, isTelling } from "./vocabulary";

const MOST_GUESSES = 5;

/** Asked beside the title itself, for films that its first page would miss. */
export function companionQueries({ title, longTitle, year }: CaseText): TitleQuery[] {
  return [
    ...(year === null ? [] : [{ title, year, page: 1 }]),
    ...(titleKey(longTitle) === titleKey(title) ? [] : [{ title: longTitle, page: 1 }]),
  ];
}

function tellingWords(title: string): string[] {
  return titleWords(title).filter((word) => isTelling(word) && !/^\d\d?$/.test(commonForm(word)));
}

/** The nearest word that some indexed title has. */
function respelt({ key, terms }: TypedWord): string {
  const [nearest] = [...terms].find(([term, likeness]) => term !== key && likeness >= 0.8) ?? [];
  return nearest ?? key;
}

function isConvincing(best: RankedFilm | undefined): boolean {
  return best !== undefined && best.fit.typed >= 0.8 && best.fit.title >= 0.75;
}

/**
 * TMDB forgives no typo and no extra word, but it does match the start of a word. So when the
 * title finds little, these mend or leave out what is most likely to be wrong, likeliest first.
 */
export function guessedQueries(
  text: CaseText,
  typed: TypedWord[],
  best: RankedFilm | undefined,
): TitleQuery[] {
  const words = tellingWords(text.title);
  const unknown = new Map(typed.filter((word) => !word.known).map((word) => [word.key, word]));
  const mending = (mend: (word: TypedWord) => string, keys = words): string[] =>
    keys.map((key) => {
      const word = unknown.get(key);
      return word ? mend(word) : key;
    });
  const clauses = text.title.split(/:|\s[-–—]\s/).map(tellingWords);
  const half = Math.ceil(words.length / 2);

  const likeliest = unknown.size > 0 ? [mending(respelt, titleWords(text.title))] : [];
  const wider = [
    words,
    mending(({ key }) => key.slice(0, words.length > 1 ? 2 : 3)),
    ...(clauses.length > 1 ? clauses : []),
    words.slice(0, half),
    words.slice(-half),
    ...[1, 2, 3, 4].map((at) => mending(({ key }) => swaps(key)[at] ?? key)),
  ];
  const guesses = isConvincing(best) ? likeliest : [...likeliest, ...wider];

  return [...new Set(guesses.map((guess) => guess.join(" ")))]
    .filter((title) => title.length > 1 && title !== titleWords(text.title).join(" "))
    .slice(0, MOST_GUESSES)
    .map((title) => ({ title, page: 1 }));
}
