/** A term, and the slots of the titles that have it. */
export interface Posting {
  term: string;
  /** The term's. Scans read it from here, which spares them fetching each string. */
  length: number;
  slots: number[];
}

function startsOf(term: string): string[] {
  return [1, 2, 3].slice(0, term.length).map((letters) => term.slice(0, letters));
}

function removeFrom<Value>(list: Value[], value: Value): void {
  list.splice(list.indexOf(value), 1);
}

/** The terms of an index. */
export class Dictionary {
  readonly #byTerm = new Map<string, Posting>();
  /** By their first one, two and three letters. These lists scan far faster than a radix tree. */
  readonly #byStart = new Map<string, Posting[]>();

  add(term: string, slot: number): void {
    const existing = this.#byTerm.get(term);
    if (existing) return void existing.slots.push(slot);
    const posting = { term, length: term.length, slots: [slot] };
    this.#byTerm.set(term, posting);
    for (const start of startsOf(term)) {
      const others = this.#byStart.get(start);
      if (others) others.push(posting);
      else this.#byStart.set(start, [posting]);
    }
  }

  remove(term: string, slot: number): void {
    const posting = this.#byTerm.get(term);
    if (!posting) return;
    removeFrom(posting.slots, slot);
    if (posting.slots.length > 0) return;
    this.#byTerm.delete(term);
    for (const start of startsOf(term)) removeFrom(this.#byStart.get(start) ?? [], posting);
  }

  has(term: string): boolean {
    return this.#byTerm.has(term);
  }

  slotsOf(term: string): readonly number[] {
    return this.#byTerm.get(term)?.slots ?? [];
  }

  startingWith(start: string): readonly Posting[] {
    const postings = this.#byStart.get(start.slice(0, 3)) ?? [];
    if (start.length <= 3) return postings;
    return postings.filter(({ term, length }) => length >= start.length && term.startsWith(start));
  }
}
