import type { CaseText } from "../case-text";
import { fitScore, hasEveryWord, type TitleFit } from "../title-search/title-fit";
import { isEssential, neededWords, type TypedWord } from "../title-search/typed-words";
import { TextIndex } from "./text-index";
import { details, isNumeral, otherTitles, savedTitles, type TextSource } from "./texts";

/** The text of a row that fits the typed words best. */
export interface Match {
  text: string;
  source: TextSource;
  score: number;
}
export type MatchesById = Map<string, Match>;

/** Added to a fit's score, which runs from 0 to 1.5. Any title comes before any detail. */
const BOOSTS = new Map([
  [savedTitles, 2.2],
  [otherTitles, 2],
]);
const SCATTERED_SCORE = -3;
const LEAST_CLOSE_SCORE = 0.98;
/** Thai, Chinese, Japanese and others, in which a word can start anywhere. */
const UNSPACED_SCRIPT = /[\u0e00-\u0eff\u3040-\u9fff]/;

function addMatch(matches: MatchesById, index: TextIndex, text: string, score: number): void {
  const match = { text, source: index.source, score: score + (BOOSTS.get(index.source) ?? 0) };
  for (const id of index.idsWith(text)) {
    if (match.score > (matches.get(id)?.score ?? -Infinity)) matches.set(id, match);
  }
}

/** A typo or a word too many, another number, or a whole title among other words, such as a subtitle. */
function isClose(fit: TitleFit, words: TypedWord[]): boolean {
  const missing = words.filter((word, at) => isEssential(word) && !fit.found[at]);
  const hasFirstWord = fit.found[words.findIndex(isEssential)] === 1;
  return (
    fitScore(fit) >= LEAST_CLOSE_SCORE ||
    (hasFirstWord && fit.title >= 0.4 && missing.every(({ key }) => isNumeral(key))) ||
    (fit.title >= 0.75 && (hasFirstWord || fit.typed >= 0.3))
  );
}

/** Many a name is one letter from a short title, as Cooper is from Looper. */
function isMisspeltDetail(fit: TitleFit): boolean {
  return hasEveryWord(fit) && fit.typed >= 0.85;
}

/** The words of a shelf or a wishlist. */
export class ShelfIndex {
  readonly #titles = [new TextIndex(savedTitles), new TextIndex(otherTitles)];
  /** In the order in which they should be built. */
  readonly parts = [...this.#titles, new TextIndex(details)];

  /** Every row that has all of the typed words, the last perhaps half typed. */
  exactMatches(typed: CaseText): MatchesById {
    const matches: MatchesById = new Map();
    if (typed.words.length === 0 || UNSPACED_SCRIPT.test(typed.title)) {
      for (const index of typed.title === "" ? [] : this.#titles) {
        for (const text of index.textsContaining(typed.title)) addMatch(matches, index, text, 0);
      }
    }
    const isOneLetter =
      neededWords(typed.words)
        .map(({ key }) => key)
        .join("").length === 1;
    for (const index of this.parts) {
      const words = index.spellOut(typed, { typos: false });
      for (const text of index.textsHaving(neededWords(words))) addMatch(matches, index, text, 0);
      for (const { text, fit } of index.likeliestTexts(words)) {
        if (hasEveryWord(fit)) addMatch(matches, index, text, fitScore(fit));
      }
      // One letter starts some name or translated title of nearly every film.
      if (matches.size > 0 && isOneLetter) break;
    }
    return matches.size > 0 ? matches : this.#scatteredMatches(typed);
  }

  /** "nolan batman": each word in a text of its own. Not with a number, or Rocky on "Shelf 2" would be "rocky 2". */
  #scatteredMatches(typed: CaseText): MatchesById {
    const needed = neededWords(typed.words);
    if (needed.length < 2 || needed.some(({ key }) => isNumeral(key))) {
      return new Map();
    }
    const byWord = needed.map((): MatchesById => new Map());
    for (const index of this.parts) {
      const words = neededWords(index.spellOut(typed, { typos: false }));
      byWord.forEach((matches, at) => {
        for (const text of index.textsHaving(words.slice(at, at + 1))) {
          addMatch(matches, index, text, SCATTERED_SCORE);
        }
      });
    }
    // Of a row's matches the lowest is kept, since that is the one which its title does not explain.
    return byWord.reduce((common, next) => {
      for (const [id, match] of common) {
        const other = next.get(id);
        if (!other) common.delete(id);
        else if (other.score < match.score) common.set(id, other);
      }
      return common;
    });
  }

  /** The few rows that come nearest. */
  closeMatches(typed: CaseText): MatchesById {
    const matches: MatchesById = new Map();
    for (const index of this.parts) {
      const words = index.spellOut(typed, { typos: true });
      const accepts = index.source === details ? isMisspeltDetail : isClose;
      const close = index.likeliestTexts(words).filter(({ fit }) => accepts(fit, words));
      for (const { text, fit } of close) addMatch(matches, index, text, fitScore(fit));
      if (close.some(({ fit }) => hasEveryWord(fit))) break;
    }
    return matches;
  }
}
