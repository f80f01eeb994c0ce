import { numbersSpelt } from "../numerals";
import { titleWords } from "../title-key";
import { isEssential, OTHER_FORM, similarityTo, type TypedWord } from "./typed-words";
import { commonForm, initialsOf, isDistinctive, wordWeight } from "./vocabulary";

/** How well typed words and one title account for each other. The shares run from 0 to 1. */
export interface TitleFit {
  /** The share of what was typed that the title has. */
  typed: number;
  /** The share of the title that was typed. */
  title: number;
  /** How nearly each typed word was found. */
  found: number[];
  /** How many distinctive words, that are not optional, the title lacks. */
  missing: number;
  /** How often the typed words skip a distinctive word of the title, or jump back. */
  jumps: number;
}

/** A run of typed words paired with a run of the title's. One of the runs is a single word. */
interface Pairing {
  typedAt: number;
  typedCount: number;
  titleAt: number;
  titleCount: number;
  similarity: number;
}

const RESPACED = 0.99;
const INITIALS = 0.85;
/** Naming one part of a title in full, as "Birdman" or "Fury Road", is nearly naming it all. */
const PART_OF_TITLE = 0.8;
const TITLE_BREAK = /:\s|\s[-–—]\s|(?:,|\s)+or\s\(?(?=[A-Z])|\s\(/;

function similarityOf(word: TypedWord, titleWord: string, form: string): number {
  const inOtherForm = form === titleWord || commonForm(word.key) !== form ? 0 : OTHER_FORM;
  return Math.max(similarityTo(word, titleWord), inOtherForm);
}

function byInitials(typed: TypedWord[], title: string[]): Pairing[] {
  return typed.flatMap(({ key, mayBeInitials }, typedAt) => {
    if (!mayBeInitials) return [];
    const titleAt = initialsOf(title).indexOf(key);
    if (titleAt < 0) return [];
    return { typedAt, typedCount: 1, titleAt, titleCount: key.length, similarity: INITIALS };
  });
}

function pairings(typed: TypedWord[], title: string[]): Pairing[] {
  const all = byInitials(typed, title);
  title.forEach((titleWord, titleAt) => {
    const form = commonForm(titleWord);
    const numbers = form === titleWord ? [] : numbersSpelt(title, titleAt);
    typed.forEach((word, typedAt) => {
      const pair = (similarity: number, typedCount: number, titleCount: number): void => {
        if (similarity > 0) all.push({ typedAt, typedCount, titleAt, titleCount, similarity });
      };
      pair(similarityOf(word, titleWord, form), 1, 1);
      for (const { digits, count } of word.numbers)
        if (digits === titleWord) pair(RESPACED, count, 1);
      for (const { digits, count } of numbers) if (digits === word.key) pair(RESPACED, 1, count);
      if (titleWord[0] !== word.key[0]) return;

      let run = titleWord;
      for (let count = 2; run.length < word.key.length && title[titleAt + count - 1]; count += 1) {
        run += title[titleAt + count - 1];
        pair(RESPACED * similarityOf(word, run, run), 1, count);
      }
      run = word.key;
      for (let count = 2; run.length < titleWord.length && typed[typedAt + count - 1]; count += 1) {
        run += typed[typedAt + count - 1]?.key;
        if (run === titleWord) pair(RESPACED, count, 1);
      }
    });
  });
  return all;
}

/** Pairs each word at most once: the nearest and longest pairs first, then from left to right. */
function choose(candidates: Pairing[], typed: number[], title: number[]): Pairing[] {
  const worth = (pair: Pairing): number =>
    pair.similarity + 0.02 * (pair.typedCount + pair.titleCount);
  const isFree = (taken: number[], at: number, count: number): boolean =>
    taken.slice(at, at + count).every((similarity) => similarity === 0);

  return candidates
    .sort((a, b) => worth(b) - worth(a))
    .filter(({ typedAt, typedCount, titleAt, titleCount, similarity }) => {
      if (!isFree(typed, typedAt, typedCount) || !isFree(title, titleAt, titleCount)) return false;
      typed.fill(similarity, typedAt, typedAt + typedCount);
      title.fill(similarity, titleAt, titleAt + titleCount);
      return true;
    });
}

function share(weights: number[], found: number[]): number {
  const total = weights.reduce((sum, weight) => sum + weight, 0);
  return total && weights.reduce((sum, weight, at) => sum + weight * (found[at] ?? 0), 0) / total;
}

function countJumps(chosen: Pairing[], title: string[]): number {
  const path = chosen
    .filter((pair) => pair.titleCount > 1 || isDistinctive(title[pair.titleAt] ?? ""))
    .sort((a, b) => a.typedAt - b.typedAt);
  return path.filter((pair, at) => {
    const before = path[at - 1] ?? { titleAt: 0, titleCount: 0 };
    const skipped = title.slice(before.titleAt + before.titleCount, pair.titleAt);
    return pair.titleAt < before.titleAt || skipped.some(isDistinctive);
  }).length;
}

export function fitTitle(typed: TypedWord[], title: string): TitleFit {
  const parts = title.split(TITLE_BREAK).map(titleWords);
  const words = parts.flat();
  const [found, covered] = [typed.map(() => 0), words.map(() => 0)];
  const chosen = choose(pairings(typed, words), found, covered);

  // A small word counts only beside another that was found: any long title has an "of" somewhere.
  for (const { typedAt, titleAt } of chosen) {
    const isIsolatedMatch =
      !isDistinctive(words[titleAt] ?? "") && !covered[titleAt - 1] && !covered[titleAt + 1];
    if (isIsolatedMatch && typed.length > 1 && words.length > 1)
      found[typedAt] = covered[titleAt] = 0;
  }

  let partStart = 0;
  const partShares = parts.map((part) => {
    const partCovered = covered.slice(partStart, (partStart += part.length));
    return PART_OF_TITLE * share(part.map(wordWeight), partCovered);
  });
  const typedWeights = typed.map((word, at) => (word.optional && !found[at] ? 0 : word.weight));

  return {
    typed: share(typedWeights, found),
    title: Math.max(share(words.map(wordWeight), covered), ...partShares),
    found,
    jumps: countJumps(chosen, words),
    missing: typed.filter((word, at) => isEssential(word) && !found[at]).length,
  };
}

export function hasEveryWord(fit: TitleFit): boolean {
  return fit.missing === 0 && fit.typed > 0;
}

/** 1.5 for a title typed exactly. */
export function fitScore({
  typed,
  title,
  jumps,
}: Pick<TitleFit, "typed" | "title" | "jumps">): number {
  return typed + 0.5 * title - 0.04 * jumps;
}
