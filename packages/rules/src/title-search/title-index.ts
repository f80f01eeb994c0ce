import type { CaseText } from "../case-text";
import { titleKey, titleWords } from "../title-key";
import { Dictionary } from "./dictionary";
import { fitScore, fitTitle, type TitleFit } from "./title-fit";
import {
  completions,
  completionSimilarity,
  neededWords,
  spellOut,
  type TypedWord,
} from "./typed-words";
import { commonForm, initialsOf, initialsTerm, isDistinctive } from "./vocabulary";

export interface TitleMatch<Entry> {
  entry: Entry;
  /** The one of its titles that fits best. */
  title: string;
  fit: TitleFit;
  score: number;
}

interface SearchOptions<Entry> {
  limit: number;
  accepts?: (entry: Entry) => boolean;
  /** Leaves out entries that score about this much less than the best. */
  within?: number;
}

/** The numbers that a search keeps for each slot. */
const TALLY = 4;

/** Sorts one band of scores at a time, since most callers stop within the first few. */
function* rowsByFallingScore(scores: number[]): Generator<number> {
  const best = scores.reduce((most, score) => Math.max(most, score), 0);
  for (
    let left = scores.length, above = Infinity, width = 0.05;
    left > 0 && width < Infinity;
    width *= 1.6
  ) {
    const least = best - width;
    const band: number[] = [];
    for (let row = 0; row < scores.length; row += 1) {
      const score = scores[row] ?? 0;
      if (score >= least && score < above) band.push(row);
    }
    yield* band.sort((a, b) => (scores[b] ?? 0) - (scores[a] ?? 0));
    left -= band.length;
    above = least;
  }
}

/** Its words, their common forms, its initials, and punctuated runs as one word: "spiderman", "ripd". */
function termsOf(title: string, words = titleWords(title)): Set<string> {
  const terms = new Set(words);
  for (const word of words) terms.add(commonForm(word));
  const runs = title.split(" ");
  if (runs.length !== words.length) for (const run of runs) terms.add(titleKey(run));
  const afterArticle = words.slice(Number(/^(?:the|an?)$/.test(words[0] ?? "")));
  if (afterArticle.length > 2) terms.add(initialsTerm(initialsOf(afterArticle)));
  terms.delete("");
  return terms;
}

/**
 * Finds entries by any of their titles, through typos, numerals, spacing and a half-typed last word.
 * Each title has a numbered slot, and each term a plain list of slots.
 */
export class TitleIndex<Entry> {
  readonly #dictionary = new Dictionary();
  readonly #slotsByEntry = new Map<Entry, number[]>();
  readonly #freeSlots: number[] = [];
  // By slot.
  readonly #entries: (Entry | undefined)[] = [];
  readonly #titles: string[] = [];
  readonly #wordCounts: number[] = [];
  readonly #boosts: number[] = [];
  /** The last typed word found and how nearly, the weight of all found, and their count. Zero between searches. */
  #tallies = new Float32Array(0);

  /** Replaces what the entry had. Its boost is added to its score, in which an exact title is 1.5. */
  add(entry: Entry, titles: string[], boost = 0): void {
    const slots = this.#slotsByEntry.get(entry) ?? [];
    const kept = slots.filter((slot) => titles.includes(this.#titles[slot] ?? ""));
    for (const slot of slots) if (!kept.includes(slot)) this.#free(slot);
    for (const title of titles) {
      if (!kept.some((slot) => this.#titles[slot] === title)) kept.push(this.#fill(entry, title));
    }
    for (const slot of kept) this.#boosts[slot] = boost;
    this.#slotsByEntry.set(entry, kept);
  }

  remove(entry: Entry): void {
    for (const slot of this.#slotsByEntry.get(entry) ?? []) this.#free(slot);
    this.#slotsByEntry.delete(entry);
  }

  #fill(entry: Entry, title: string): number {
    const slot = this.#freeSlots.pop() ?? this.#entries.length;
    const words = titleWords(title);
    this.#entries[slot] = entry;
    this.#titles[slot] = title;
    this.#wordCounts[slot] = words.filter(isDistinctive).length || 1;
    this.#boosts[slot] = 0;
    for (const term of termsOf(title, words)) this.#dictionary.add(term, slot);
    return slot;
  }

  #free(slot: number): void {
    for (const term of termsOf(this.#titles[slot] ?? "")) this.#dictionary.remove(term, slot);
    this.#entries[slot] = undefined;
    this.#freeSlots.push(slot);
  }

  spellOut({ words }: Pick<CaseText, "words">, { typos } = { typos: true }): TypedWord[] {
    return spellOut(words, this.#dictionary, this.#entries.length, typos);
  }

  /** The entry of every title that has a term of each word, in no order. */
  having(words: TypedWord[]): Entry[] {
    let common: Set<number> | undefined;
    for (const word of words) {
      const found = new Set<number>();
      this.#forEachTerm(word, (slots) => {
        for (const slot of slots) if (common?.has(slot) ?? true) found.add(slot);
      });
      common = found;
    }
    return Array.from(common ?? [], (slot) => this.#entries[slot] as Entry);
  }

  /** The best matches first, one for each entry. */
  search(text: Pick<CaseText, "words">, options: SearchOptions<Entry>): TitleMatch<Entry>[] {
    const words = this.spellOut(text);
    const byScore = (a: TitleMatch<Entry>, b: TitleMatch<Entry>): number => b.score - a.score;
    return [...this.shortlist(words, options)]
      .flatMap(([entry, titles]) => {
        const boost = this.#boosts[this.#slotsByEntry.get(entry)?.[0] ?? -1] ?? 0;
        const matches = titles.map((title) => {
          const fit = fitTitle(words, title);
          return { entry, title, fit, score: fitScore(fit) + boost };
        });
        return matches.sort(byScore).slice(0, 1);
      })
      .sort(byScore);
  }

  /** The likeliest entries with their likeliest titles, by a count of shared words. */
  shortlist(
    words: TypedWord[],
    { limit, accepts, within = Infinity }: SearchOptions<Entry>,
  ): Map<Entry, string[]> {
    const { slots, scores } = this.#roughScores(words);
    const found = new Map<Entry, string[]>();
    let leastScore = -Infinity;
    for (const row of rowsByFallingScore(scores)) {
      const [slot = -1, score = 0] = [slots[row], scores[row]];
      const [entry, title = ""] = [this.#entries[slot] as Entry, this.#titles[slot]];
      const titles = found.get(entry);
      if (score < leastScore || (!titles && found.size >= limit)) break;
      if (titles) titles.push(title);
      else if (accepts?.(entry) !== false) {
        found.set(entry, [title]);
        leastScore = Math.max(leastScore, score - within);
      }
    }
    return found;
  }

  #forEachTerm(
    word: TypedWord,
    visit: (slots: readonly number[], similarity: number) => void,
  ): void {
    word.terms.forEach((similarity, term) => visit(this.#dictionary.slotsOf(term), similarity));
    for (const { slots, length } of completions(word, this.#dictionary)) {
      visit(slots, completionSimilarity(word, length));
    }
  }

  /** A row for each title that has an essential word. Optional words only add to those rows. */
  #roughScores(words: TypedWord[]): { slots: number[]; scores: number[] } {
    const needed = neededWords(words);
    const optional = words.filter((word) => word.optional && isDistinctive(word.key));
    if (this.#tallies.length < TALLY * this.#entries.length) {
      this.#tallies = new Float32Array(TALLY * (this.#entries.length + 1000));
    }
    const tallies = this.#tallies;
    const slots: number[] = [];

    [...needed, ...optional].forEach((word, place) => {
      const weight = word.optional ? 0 : word.weight;
      // A word counts once in a title, by its nearest term. Each of its pieces counts.
      const credit = (withTerm: readonly number[], similarity: number, isPiece = false): void => {
        for (const slot of withTerm) {
          const at = TALLY * slot;
          const lastWord = tallies[at];
          const counted = lastWord === place + 1 && !isPiece ? (tallies[at + 1] ?? 0) : 0;
          if (similarity <= counted || (lastWord === 0 && word.optional)) continue;
          if (lastWord === 0) slots.push(slot);
          tallies[at] = place + 1;
          tallies[at + 1] = similarity;
          tallies[at + 2] = (tallies[at + 2] ?? 0) + weight * (similarity - counted);
          tallies[at + 3] = (tallies[at + 3] ?? 0) + similarity - counted;
        }
      };
      this.#forEachTerm(word, credit);
      for (const term of word.respaced) credit(this.#dictionary.slotsOf(term), 0.9, true);
    });

    const typedWeight = needed.reduce((sum, word) => sum + word.weight, 0);
    const scores = slots.map((slot) => {
      const at = TALLY * slot;
      const typed = Math.min(1, (tallies[at + 2] ?? 0) / typedWeight);
      const title = Math.min(1, (tallies[at + 3] ?? 0) / (this.#wordCounts[slot] ?? 1));
      tallies[at] = tallies[at + 1] = tallies[at + 2] = tallies[at + 3] = 0;
      return fitScore({ typed, title, jumps: 0 }) + (this.#boosts[slot] ?? 0);
    });
    return { slots, scores };
  }
}
