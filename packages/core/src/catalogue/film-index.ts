import SearchableMap from "minisearch/SearchableMap";

import type { FilmHit } from "@shelf/api/schemas/movies";
import type { CaseText } from "@shelf/rules/case-text";
import { titleKey, titleWords } from "@shelf/rules/title-key";

import { spellOut, type TypedWord } from "./typed-words";
import { commonForm, initialsOf, initialsTerm, wordWeight } from "./vocabulary";

export interface IndexedFilm extends FilmHit {
  votes: number;
  /** In milliseconds. */
  fetchedAt: number;
}

/** From 0 for a film that nobody has voted on to about 1 for the best known. */
export function popularity(film: IndexedFilm): number {
  return Math.log10(film.votes + 1) / 4.5;
}

/** Its words, their common forms, its initials, and punctuated runs as one word: "spiderman", "ripd". */
function termsOf({ title, originalTitle }: IndexedFilm): Set<string> {
  const titles = `${title} ${originalTitle ?? ""}`;
  const words = titleWords(titles);
  const runs = titles.match(/\S*[\p{L}\p{N}][^\p{L}\p{N}\s'’]+[\p{L}\p{N}]\S*/gu) ?? [];
  const { initials } = initialsOf(titleWords(title));
  const abbreviated = /^[a-z]{2}./.test(initials) ? [initialsTerm(initials)] : [];
  return new Set([...words, ...words.map(commonForm), ...runs.map(titleKey), ...abbreviated]);
}

/**
 * The films in memory, by the words of their titles. MiniSearch's tree finds the words that a typed
 * one may stand for. The postings are plain lists of slots, a fraction of the size of its own.
 */
export class FilmIndex {
  readonly #postings = new SearchableMap<number[]>();
  readonly #slotOf = new Map<number, number>();
  readonly #films: (IndexedFilm | undefined)[] = [];
  readonly #titleWeights: number[] = [];
  readonly #freeSlots: number[] = [];
  #scratch = { scores: new Float32Array(0), lastWord: new Uint8Array(0) };

  get size(): number {
    return this.#slotOf.size;
  }

  get(tmdbId: number): IndexedFilm | undefined {
    return this.#films[this.#slotOf.get(tmdbId) ?? -1];
  }

  put(film: IndexedFilm): void {
    const oldSlot = this.#slotOf.get(film.tmdbId) ?? -1;
    const before = this.#films[oldSlot];
    if (before?.title === film.title && before.originalTitle === film.originalTitle) {
      this.#films[oldSlot] = film;
      return;
    }
    if (before) this.#remove(before, oldSlot);

    const slot = this.#freeSlots.pop() ?? this.#films.length;
    this.#slotOf.set(film.tmdbId, slot);
    this.#films[slot] = film;
    this.#titleWeights[slot] = titleWords(film.title).reduce((sum, w) => sum + wordWeight(w), 0);
    for (const term of termsOf(film)) this.#postings.fetch(term, () => []).push(slot);
  }

  removeWhere(isUnwanted: (film: IndexedFilm) => boolean): void {
    this.#films.forEach((film, slot) => {
      if (film && isUnwanted(film)) this.#remove(film, slot);
    });
  }

  #remove(film: IndexedFilm, slot: number): void {
    for (const term of termsOf(film)) {
      const slots = this.#postings.get(term) ?? [];
      slots.splice(slots.indexOf(slot), 1);
      if (slots.length === 0) this.#postings.delete(term);
    }
    this.#slotOf.delete(film.tmdbId);
    this.#films[slot] = undefined;
    this.#freeSlots.push(slot);
  }

  spellOut(text: CaseText): TypedWord[] {
    return spellOut(text.words, this.#postings, this.size);
  }

  /** A rough first cut, cheap enough for every film that shares a word with the text. */
  shortlist(words: TypedWord[], year: number | null, length: number): IndexedFilm[] {
    const { scores, lastWord } = this.#blankScratch();
    const touched: number[] = [];
    const credit = (slot: number, amount: number): void => {
      if (scores[slot] === 0) touched.push(slot);
      scores[slot] = (scores[slot] ?? 0) + amount;
    };
    words.forEach(({ terms, respaced, weight }, place) => {
      for (const term of respaced) {
        for (const slot of this.#postings.get(term) ?? []) credit(slot, weight * 0.9);
      }
      for (const [term, similarity] of terms) {
        for (const slot of this.#postings.get(term) ?? []) {
          if (lastWord[slot] === place + 1) continue;
          lastWord[slot] = place + 1;
          credit(slot, weight * similarity);
        }
      }
    });

    const typedWeight = words.reduce((sum, word) => sum + (word.optional ? 0 : word.weight), 0.01);
    const rough = new Float32Array(touched.length);
    touched.forEach((slot, at) => {
      const [film, found] = [this.#films[slot], scores[slot] ?? 0];
      if (!film) return;
      const ofTitle = Math.min(1, found / (this.#titleWeights[slot] ?? 1));
      const inYear = year !== null && film.year === year ? 0.15 : 0;
      rough[at] = found / typedWeight + 0.3 * ofTitle + 0.4 * popularity(film) + inYear;
    });
    const threshold = rough.toSorted().at(-length) ?? 0;
    return touched
      .filter((_, at) => (rough[at] ?? 0) >= threshold)
      .slice(0, 2 * length)
      .flatMap((slot) => this.#films[slot] ?? []);
  }

  #blankScratch(): { scores: Float32Array; lastWord: Uint8Array } {
    if (this.#scratch.scores.length < this.#films.length) {
      const capacity = this.#films.length + 1000;
      this.#scratch = { scores: new Float32Array(capacity), lastWord: new Uint8Array(capacity) };
    }
    this.#scratch.scores.fill(0);
    this.#scratch.lastWord.fill(0);
    return this.#scratch;
  }
}
