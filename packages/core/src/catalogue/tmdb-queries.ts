import type { CaseText } from "@shelf/rules/case-text";
import { titleKey, titleWords } from "@shelf/rules/title-key";
import type { TitleQuery } from "@shelf/tmdb/source";

import type { RankedFilm } from "./ranking";
import { swaps, type TypedWord } from "./typed-words";
import { commonForm, isDistinctive } from "./vocabulary";

const MAX_GUESSES = 7;

/** Asked beside the title itself, for films that its first page would miss. */
export function extraQueries({ title, longTitle, year }: CaseText): TitleQuery[] {
  return [
    ...(year === null ? [] : [{ title, year, page: 1 }]),
    ...(titleKey(longTitle) === titleKey(title) ? [] : [{ title: longTitle, page: 1 }]),
  ];
}

function distinctiveWords(title: string): string[] {
  return titleWords(title).filter(
    (word) => isDistinctive(word) && !/^\d\d?$/.test(commonForm(word)),
  );
}

/** The nearest word that some indexed title has. */
function respelt({ key, terms }: TypedWord): string {
  const [nearest] =
    [...terms].find(([term, similarity]) => term !== key && similarity >= 0.8) ?? [];
  return nearest ?? key;
}

/** "Sam Fuller's The Big Red One - Restored" has three clauses, and any may be the title. */
function clausesOf(title: string): string[][] {
  const clauses = title.split(/[:,]\s|\s[-–—]\s|(?<=\p{L}{3})['’]s\s/iu).map(distinctiveWords);
  return clauses.length > 1 ? clauses.sort((a, b) => b.length - a.length) : [];
}

/** "TheBigRedOne" taken apart, or else "Fun House" put together. */
function respacedTitle(title: string): string[] {
  const apart = title.replace(/(?<=\p{Ll})(?=\p{Lu})/gu, " ");
  const [first, second] = distinctiveWords(title);
  if (apart !== title) return distinctiveWords(apart);
  return first && second && first.length + second.length <= 10 ? [first + second] : [];
}

function isStrongMatch(best: RankedFilm | undefined): boolean {
  return best !== undefined && best.fit.typed >= 0.8 && best.fit.title >= 0.75;
}

/**
 * TMDB forgives no typo and no extra word, but it does match the start of a word. So when the
 * title finds little, these correct or leave out what is most likely to be wrong, likeliest first.
 */
export function guessedQueries(
  text: CaseText,
  typed: TypedWord[],
  best: RankedFilm | undefined,
): TitleQuery[] {
  const words = distinctiveWords(text.title);
  const unknown = new Map(typed.filter((word) => !word.known).map((word) => [word.key, word]));
  const withCorrections = (correctSpelling: (word: TypedWord) => string, keys = words): string[] =>
    keys.map((key) => {
      const word = unknown.get(key);
      return word ? correctSpelling(word) : key;
    });
  const half = Math.ceil(words.length / 2);

  const likeliest = unknown.size > 0 ? [withCorrections(respelt, titleWords(text.title))] : [];
  const wider = [
    words,
    withCorrections(({ key }) => key.slice(0, words.length > 1 ? 2 : 3)),
    ...clausesOf(text.title).slice(0, 2),
    // A shop puts its actors after the title, so the opening words are the safest.
    words.slice(0, Math.min(2, half)),
    words.slice(-half),
    respacedTitle(text.title),
    words.length > 2 ? words.filter((key) => !unknown.has(key)) : [],
    ...[1, 2, 3, 4].map((at) => withCorrections(({ key }) => swaps(key)[at] ?? key)),
  ];
  const guesses = isStrongMatch(best) ? likeliest : [...likeliest, ...wider];

  return [...new Set(guesses.map((guess) => guess.join(" ")))]
    .filter((title) => title.length > 1 && title !== titleWords(text.title).join(" "))
    .slice(0, MAX_GUESSES)
    .map((title) => ({ title, page: 1 }));
}
