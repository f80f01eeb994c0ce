const NONE: readonly never[] = [];

function startsOf(term: string): string[] {
  return [1, 2, 3].slice(0, term.length).map((letters) => term.slice(0, letters));
}

function addTo<Value>(lists: Map<string, Value[]>, key: string, value: Value): void {
  const list = lists.get(key);
  if (list) list.push(value);
  else lists.set(key, [value]);
}

function removeFrom<Value>(lists: Map<string, Value[]>, key: string, value: Value): void {
  const list = lists.get(key) ?? [];
  list.splice(list.indexOf(value), 1);
  if (list.length === 0) lists.delete(key);
}

/** The terms of an index, each with the slots of the titles that have it. */
export class Dictionary {
  readonly #slots = new Map<string, number[]>();
  /** By their first one, two and three letters. These lists scan far faster than a radix tree. */
  readonly #termsByStart = new Map<string, string[]>();

  add(term: string, slot: number): void {
    if (!this.has(term)) for (const start of startsOf(term)) addTo(this.#termsByStart, start, term);
    addTo(this.#slots, term, slot);
  }

  remove(term: string, slot: number): void {
    removeFrom(this.#slots, term, slot);
    if (this.has(term)) return;
    for (const start of startsOf(term)) removeFrom(this.#termsByStart, start, term);
  }

  has(term: string): boolean {
    return this.#slots.has(term);
  }

  slotsOf(term: string): readonly number[] {
    return this.#slots.get(term) ?? NONE;
  }

  startingWith(start: string): readonly string[] {
    const terms = this.#termsByStart.get(start.slice(0, 3)) ?? NONE;
    return start.length > 3 ? terms.filter((term) => term.startsWith(start)) : terms;
  }
}
