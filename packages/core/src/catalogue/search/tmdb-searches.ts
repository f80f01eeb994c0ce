// What to ask TMDB. It forgives no typo and no extra word, but it does match the start of a word.
import { clausesOf } from "@shelf/rules/case-text";
import { titleWords } from "@shelf/rules/title-key";
import type { TypedWord } from "@shelf/rules/title-search/typed-words";
import { commonForm, isDistinctive } from "@shelf/rules/title-search/vocabulary";
import type { SearchScope, TmdbSearch } from "@shelf/tmdb/source";

import type { Query } from "./ranking";

/** The one kind that is wanted, or else any. Sets come with their films. */
function scopeWanted({ kinds }: Query): SearchScope {
  const [only = "set", ...others] = kinds.filter((kind) => kind !== "set");
  return others.length > 0 ? "any" : only;
}

function scopeMeant(query: Query): SearchScope {
  return query.seasons && query.kinds.includes("series") ? "series" : scopeWanted(query);
}

/** The text as typed, in each way that it can be read, the likeliest first. */
export function literalSearches(query: Query): TmdbSearch[] {
  const { title, longTitle, year, kinds, parts } = query;
  const scope = scopeMeant(query);
  const mayBeFilm = kinds.includes("film") && scope !== "series";
  const searches: (TmdbSearch | false)[] = [
    parts !== null && kinds.includes("set") && { scope: "set", title: title.replace(/^the /i, "") },
    year !== null && parts === null && mayBeFilm && { scope: "film", title, year },
    { scope, title },
    { scope: scopeWanted(query), title: longTitle },
  ];
  return searches.filter((search) => search !== false);
}

/** Also takes "TheBigRedOne" apart. Numbers are left out, since they are spelt in many ways. */
function distinctiveWords(title: string): string[] {
  const spaced = title.includes(" ") ? title : title.replace(/(\p{Ll})(\p{Lu})/gu, "$1 $2");
  return titleWords(spaced).filter(
    (word) => isDistinctive(word) && !/^\d\d?$/.test(commonForm(word)),
  );
}

/** The nearest word that some indexed title has, or else its first letters. */
function respelt({ key, terms }: TypedWord): string {
  const nearest = terms.entries().find(([term, similarity]) => term !== key && similarity >= 0.85);
  return nearest?.[0] ?? key.slice(0, 3);
}

/** For when the text finds little. These leave out or change what is most likely wrong. */
export function looserSearches(query: Query, typed: TypedWord[]): TmdbSearch[] {
  const words = distinctiveWords(query.title);
  const withoutTypos = words.map((key) => {
    const unknown = typed.find((word) => word.key === key && !word.known);
    if (!unknown) return key;
    return words.length > 1 ? key.slice(0, 2) : respelt(unknown);
  });
  // A shop puts actors and genres after the title, so its opening words are the safest.
  const [clause = ""] = clausesOf(query.title);
  const opening = distinctiveWords(clause).slice(0, Math.min(2, Math.ceil(words.length / 2)));

  const vowelsSwapped = words.map((word) => word.replace(/([aeiou])([aeiou])/, "$2$1"));
  const endingsCut = words.map((word) => word.slice(0, Math.max(4, word.length - 3)));
  return [withoutTypos, opening, vowelsSwapped, endingsCut].map((guess) => ({
    scope: scopeMeant(query),
    title: guess.join(" "),
  }));
}
