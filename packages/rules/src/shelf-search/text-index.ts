import type { CaseText } from "../case-text";
import type { FactsByWork } from "../facts";
import { fitTitle, type TitleFit } from "../title-search/title-fit";
import { TitleIndex } from "../title-search/title-index";
import type { TypedWord } from "../title-search/typed-words";
import type { Searchable, TextSource } from "./texts";

/** Fitting a text word by word is slow, so only about two screens of them are ranked. */
const RANKED_TEXTS = 24;

/** Rows by one kind of text. A text that many share, such as a director's name, is indexed once. */
export class TextIndex {
  readonly #texts = new TitleIndex<string>();
  readonly #idsByText = new Map<string, string[]>();
  readonly #indexed = new Map<string, { row: Searchable; facts: FactsByWork; texts: string[] }>();

  constructor(readonly source: TextSource) {}

  /** The steps that bring the index up to date, one a row, so that a caller can pause between them. */
  *changes(rows: readonly Searchable[], facts: FactsByWork): Generator<() => void> {
    for (const row of rows) {
      const before = this.#indexed.get(row.id);
      if (before?.row !== row || before.facts !== facts) yield () => this.#put(row, facts);
    }
    if (this.#indexed.size === rows.length) return;
    const ids = new Set(rows.map(({ id }) => id));
    for (const id of this.#indexed.keys()) if (!ids.has(id)) yield () => this.#delete(id);
  }

  #put(row: Searchable, facts: FactsByWork): void {
    const before = this.#indexed.get(row.id)?.texts ?? [];
    const texts = new Set<string>();
    this.source(row, facts, (text) => text && texts.add(text));
    this.#indexed.set(row.id, { row, facts, texts: [...texts] });
    for (const text of before) if (!texts.delete(text)) this.#remove(text, row.id);
    for (const text of texts) this.#add(text, row.id);
  }

  #delete(id: string): void {
    for (const text of this.#indexed.get(id)?.texts ?? []) this.#remove(text, id);
    this.#indexed.delete(id);
  }

  #add(text: string, id: string): void {
    if (this.#idsByText.get(text)?.push(id)) return;
    this.#idsByText.set(text, [id]);
    this.#texts.add(text, [text]);
  }

  #remove(text: string, id: string): void {
    const ids = this.#idsByText.get(text) ?? [];
    ids.splice(ids.indexOf(id), 1);
    if (ids.length > 0) return;
    this.#idsByText.delete(text);
    this.#texts.remove(text);
  }

  idsWith(text: string): readonly string[] {
    return this.#idsByText.get(text) ?? [];
  }

  spellOut(typed: CaseText, options: { typos: boolean }): TypedWord[] {
    return this.#texts.spellOut(typed, options);
  }

  textsHaving(words: TypedWord[]): string[] {
    return this.#texts.having(words);
  }

  textsContaining(characters: string): string[] {
    return [...this.#idsByText.keys()].filter((text) => text.includes(characters));
  }

  likeliestTexts(words: TypedWord[]): { text: string; fit: TitleFit }[] {
    const texts = this.#texts.shortlist(words, { limit: RANKED_TEXTS }).keys();
    return [...texts].map((text) => ({ text, fit: fitTitle(words, text) }));
  }
}
