import { distance } from "fastest-levenshtein";

import type { CaseWord } from "../case-text";
import { numbersSpelt, type SpeltNumber } from "../numerals";
import type { Dictionary, Posting } from "./dictionary";
import { commonForm, initialsTerm, isDistinctive, wordWeight } from "./vocabulary";

export interface TypedWord extends CaseWord {
  weight: number;
  /** Some indexed title has this very word. */
  known: boolean;
  /** It is short and begins no indexed word, like "lotr". */
  mayBeInitials: boolean;
  /** The numbers that it spells with the words after it. */
  numbers: SpeltNumber[];
  /** The last word of the title, which may be half typed. */
  isLast: boolean;
  /** The whole words that it may stand for, each with how nearly from 0 to 1, nearest first. */
  terms: Map<string, number>;
  /** Terms that it may be a piece of, be made of or abbreviate. They only shortlist a title. */
  respaced: string[];
}

type NearTerm = [term: string, similarity: number];

const MAX_WORDS = 30;
const LETTERS = "abcdefghijklmnopqrstuvwxyz";
export const OTHER_FORM = 0.96;

function mayBeCutShort({ key, isLast, optional }: TypedWord): boolean {
  return !optional && (isLast || key.length >= 3);
}

/** The terms that begin with the word. One letter has thousands, so they are not among its `terms`. */
export function completions(word: TypedWord, dictionary: Dictionary): readonly Posting[] {
  return mayBeCutShort(word) ? dictionary.startingWith(word.key) : [];
}

/** How nearly the typed letters stand for a word of this length that begins with them. */
export function completionSimilarity({ key, isLast }: TypedWord, length: number): number {
  const typedShare = key.length / length;
  return isLast ? 0.62 + 0.28 * typedShare : 0.4 + 0.45 * typedShare;
}

/** How nearly the word stands for a term, from 0 to 1. */
export function similarityTo(word: TypedWord, term: string): number {
  const isCompletion = mayBeCutShort(word) && term.startsWith(word.key);
  return Math.max(
    word.terms.get(term) ?? 0,
    isCompletion ? completionSimilarity(word, term.length) : 0,
  );
}

/** The word with two neighbouring letters exchanged, each way. */
function swaps(key: string): string[] {
  return Array.from(
    { length: key.length - 1 },
    (_, at) => key.slice(0, at) + key[at + 1] + key[at] + key.slice(at + 2),
  );
}

/** The word with one letter left out, each way. */
function omissions(key: string): string[] {
  return Array.from({ length: key.length - 1 }, (_, at) => key.slice(0, at) + key.slice(at + 1));
}

/** The terms within so many edits of the word that have its first letters. */
function termsWithin(edits: number, key: string, dictionary: Dictionary): string[] {
  return dictionary
    .startingWith(key.slice(0, edits === 1 ? 3 : 2))
    .filter(
      ({ term, length }) => Math.abs(length - key.length) <= edits && distance(key, term) <= edits,
    )
    .map(({ term }) => term);
}

/** The terms that one edit to the word's first three letters gives. Trying each is faster than a scan. */
function withOtherStart(key: string, dictionary: Dictionary): string[] {
  const edited: string[] = [];
  for (const at of [0, 1, 2]) {
    const [before, from, after] = [key.slice(0, at), key.slice(at), key.slice(at + 1)];
    edited.push(before + after);
    for (const letter of LETTERS) edited.push(before + letter + after, before + letter + from);
  }
  return edited.filter((term) => dictionary.has(term));
}

function* misspelt(word: TypedWord, dictionary: Dictionary): Generator<NearTerm> {
  const { key, known } = word;
  if (key.length < 3 || /\d/.test(key) || !isDistinctive(key)) return;
  // A word that titles really use is less likely to be a typo for another.
  const doubt = known ? 0.85 : 1;
  const swapped = swaps(key).filter((term) => dictionary.has(term));
  for (const term of swapped) yield [term, doubt * 0.9];
  if (key.length < 4) return;
  const isUnexplained = !known && swapped.length === 0 && key.length >= 6;
  const near = termsWithin(isUnexplained ? 2 : 1, key, dictionary);
  if (!known) near.push(...withOtherStart(key, dictionary));
  for (const term of near) {
    const edits = distance(key, term);
    const nearness = 0.97 - (0.8 * edits) / Math.max(key.length, term.length);
    yield [term, doubt * nearness];
  }
  if (!isUnexplained || !word.isLast) return;
  for (const start of [...swaps(key), ...omissions(key)]) {
    const mended = { ...word, key: start };
    for (const { term, length } of completions(mended, dictionary)) {
      yield [term, 0.85 * completionSimilarity(mended, length)];
    }
  }
}

/** The words that "starwars" or "lordoftherings" may have been run together from. */
function pieces(key: string, dictionary: Dictionary): string[] {
  return Array.from({ length: key.length - 1 }, (_, at) => [
    key.slice(0, at + 1),
    key.slice(at + 1),
  ])
    .flatMap((halves) =>
      halves.every((half) => dictionary.has(half))
        ? halves
        : halves.filter((half) => half.length > 3),
    )
    .filter((piece) => dictionary.has(piece));
}

function nearestFirst(found: NearTerm[]): Map<string, number> {
  const terms = new Map<string, number>();
  for (const [term, similarity] of found.sort((a, b) => b[1] - a[1])) {
    if (!terms.has(term)) terms.set(term, similarity);
  }
  return terms;
}

/** Works out what each typed word may stand for, and how much it says about the title. */
export function spellOut(
  typed: CaseWord[],
  dictionary: Dictionary,
  titles: number,
  typos: boolean,
): TypedWord[] {
  const words = typed.slice(0, MAX_WORDS);
  const keys = words.map((word) => word.key);
  return words.map(({ key, optional }, at) => {
    const uses = dictionary.slotsOf(key).length;
    const rarity = uses === 0 ? 0.7 : 1 - Math.log(uses) / Math.log(titles + 2);
    const word: TypedWord = {
      key,
      optional,
      known: uses > 0,
      mayBeInitials:
        !optional &&
        uses === 0 &&
        /^[a-z]{2}\w{1,3}$/.test(key) &&
        dictionary.startingWith(key).length === 0,
      numbers: numbersSpelt(keys, at),
      isLast: at === words.length - 1,
      weight: isDistinctive(key) ? 0.5 + 0.5 * rarity : wordWeight(key),
      terms: new Map(),
      respaced: [],
    };
    const withNext = words.slice(at + 1, at + 2).map((next) => key + next.key);
    const respaced = optional || uses > 0 ? withNext : [...withNext, ...pieces(key, dictionary)];
    respaced.push(...word.numbers.map(({ digits }) => digits));
    if (word.mayBeInitials) respaced.push(initialsTerm(key));
    const terms = nearestFirst([
      [key, 1],
      [commonForm(key), OTHER_FORM],
      ...(typos && !optional ? misspelt(word, dictionary) : []),
    ]);
    return { ...word, terms, respaced };
  });
}

/** A title that lacks such a word is probably not the one meant. */
export function isEssential({ key, optional }: CaseWord): boolean {
  return !optional && isDistinctive(key);
}

/** The essential words, or the small ones when there is nothing else. */
export function neededWords<Word extends CaseWord>(words: Word[]): Word[] {
  return words.filter(words.some(isEssential) ? isEssential : (word) => !word.optional);
}
