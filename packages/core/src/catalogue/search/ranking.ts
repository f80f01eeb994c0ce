// One score for every kind: how well a title fits the typed words, how well known the entry is, and
// whether its kind, year and director are the ones meant.
import type { SearchKind } from "@shelf/api/schemas/movies";
import { type CaseText, isInTitle } from "@shelf/rules/case-text";
import { titleKey, titleWords } from "@shelf/rules/title-key";
import {
  fitScore,
  fitTitle,
  hasEveryWord,
  type TitleFit,
} from "@shelf/rules/title-search/title-fit";
import type { TitleMatch } from "@shelf/rules/title-search/title-index";
import { similarityTo, type TypedWord } from "@shelf/rules/title-search/typed-words";

import { findCandidates } from "./candidates";
import type { CatalogueIndex } from "./catalogue-index";
import { type Entry, type IndexedWork, isWork, localTitle, popularity, surnameOf } from "./entries";

/** What someone is looking for. */
export interface Query extends CaseText {
  kinds: readonly SearchKind[];
  language?: string;
  /** As a file's column or a remark beside the title names them. */
  director?: string | null;
}

export interface Ranked extends TitleMatch<Entry> {
  /** The query's seasons or parts apply to it. False when that wording is in its title. */
  usesWording: boolean;
  /** How far its year is from the one typed. Null when none was, or when that says nothing. */
  yearsOff: number | null;
  /** Null when no director was named, or its own is unknown. */
  hasDirector: boolean | null;
}

/** What each kind loses, by the wording typed. */
const KIND_COSTS = {
  none: { film: 0, series: 0.04, set: 0.13, person: 0.05 },
  seasons: { film: 0.5, series: 0, set: 0.6, person: 0.5 },
  completeSeries: { film: 0.5, series: 0, set: 0.25, person: 0.5 },
  parts: { film: 0.4, series: 0.15, set: 0, person: 0.2 },
};
const COSTS = {
  americanTitle: 0.06,
  otherTitle: 0.07,
  namesTyped: 0.08,
  lacksNamed: 0.15,
  tooNewForTape: 0.05,
};
const CREDITS = { wordingInTitle: 0.12, director: 0.3 };
/** By years off. A disc often carries the year before or after TMDB's. */
const YEAR_CREDITS = [0.3, 0.17, 0.05];
const LAST_TAPE_YEAR = 2008;
/** Entries this far below the best are left out, unless they have every typed word. */
const MAX_SCORE_GAP = 0.55;

function titleCost(entry: Entry, title: string, language?: string): number {
  if (title === entry.title || (isWork(entry) && title === localTitle(entry, language))) return 0;
  const others = isWork(entry) ? entry.facts?.otherTitles : undefined;
  const isAmerican = others?.some((other) => other.country === "US" && other.title === title);
  return isAmerican ? COSTS.americanTitle : COSTS.otherTitle;
}

function bestTitle(
  words: TypedWord[],
  entry: Entry,
  titles: string[],
  language?: string,
): TitleMatch<Entry> {
  return titles
    .map((title) => {
      const fit = fitTitle(words, title);
      return { entry, title, fit, score: fitScore(fit) - titleCost(entry, title, language) };
    })
    .reduce((best, match) => (match.score > best.score ? match : best));
}

/** The words that its title lacks and that name its people or its franchise: "suspiria guadagnino". */
function namesTyped(
  index: CatalogueIndex,
  words: TypedWord[],
  work: IndexedWork,
  fit: TitleFit,
): TypedWord[] {
  if (!work.facts || fit.missing === 0 || fit.title < 0.3) return [];
  const named = [...work.facts.directors, ...work.facts.cast, index.franchiseOf(work)];
  const names = titleWords(named.map((entry) => entry?.title).join(" "));
  const lacked = words.filter((_, at) => !fit.found[at]);
  // "Rocky and Rocky II" names a second film, and not the franchise.
  if (lacked.some(({ key }) => key === "and") && !names.includes("and")) return [];
  return lacked.filter((word) =>
    names.some((name) => similarityTo(word, name) > 0 || word.key === `${name}s`),
  );
}

function matchEntry(
  index: CatalogueIndex,
  words: TypedWord[],
  [entry, titles]: [Entry, string[]],
  { language, titles: listed }: Query,
): TitleMatch<Entry> {
  const match = bestTitle(words, entry, titles, language);
  const names =
    isWork(entry) && listed.length === 0 ? namesTyped(index, words, entry, match.fit) : [];
  if (names.length === 0) return match;
  const rest = words.map((word) => (names.includes(word) ? { ...word, optional: true } : word));
  const ofRest = bestTitle(rest, entry, titles, language);
  return { ...ofRest, score: ofRest.score - COSTS.namesTyped };
}

function yearsOffOf({ year }: Query, { entry, title }: TitleMatch<Entry>): number | null {
  if (year === null || !isWork(entry) || (year !== entry.year && title.includes(`${year}`)))
    return null;
  // A season, or its disc, may be of any year after the series began.
  if (entry.kind === "series" && year > (entry.year ?? 0) + 1) return null;
  return Math.abs(year - (entry.year ?? Infinity));
}

function isDirectedBy(entry: Entry, named: string): boolean | null {
  const directors = entry.kind === "film" ? entry.facts?.directors : undefined;
  if (!directors?.length) return null;
  return directors.some(({ title }) => titleKey(named).includes(titleKey(surnameOf(title))));
}

/** It has no such season, or fewer parts than were named. */
function lacksNamed({ seasons, parts }: Query, entry: Entry): boolean {
  if (entry.kind === "set") return Array.isArray(parts) && parts.length > entry.parts.length;
  const aired = entry.kind === "series" ? entry.facts?.seasons : undefined;
  return Array.isArray(seasons) && !!aired && !seasons.every((season) => aired.includes(season));
}

function wordingOf({ seasons }: Query): keyof typeof KIND_COSTS {
  if (seasons === null) return "parts";
  return seasons === "all" ? "completeSeries" : "seasons";
}

function rankOne(query: Query, words: TypedWord[], match: TitleMatch<Entry>): Ranked {
  const { entry, title, fit } = match;
  const { contentsWording, director } = query;
  const usesWording =
    contentsWording !== "" && !(entry.kind === "film" && isInTitle(contentsWording, title));
  const yearsOff = yearsOffOf(query, match);
  const hasDirector = director && !usesWording ? isDirectedBy(entry, director) : null;
  const hasOptionalWord = words.some(
    (word, at) => word.optional && word.weight >= 0.5 && fit.found[at],
  );
  const isTape = query.labels.some((label) => label.format === "VHS");

  // These settle between entries that fit. They must not lift one that barely does.
  const credits =
    (YEAR_CREDITS[yearsOff ?? -1] ?? 0) +
    (hasDirector ? CREDITS.director : 0) +
    (hasOptionalWord ? CREDITS.wordingInTitle : 0);
  const costs =
    KIND_COSTS[usesWording ? wordingOf(query) : "none"][entry.kind] +
    (lacksNamed(query, entry) ? COSTS.lacksNamed : 0) +
    (isTape && isWork(entry) && (entry.year ?? 0) > LAST_TAPE_YEAR ? COSTS.tooNewForTape : 0);
  const score =
    match.score + popularity(entry) + credits * fit.typed * (0.3 + 0.7 * fit.title ** 3) - costs;
  return { entry, title, fit, score, usesWording, yearsOff, hasDirector };
}

function yearOf({ entry }: Ranked): number {
  return (isWork(entry) && entry.year) || 0;
}

/** The index's entries and those that TMDB found, as one list with the likeliest first. */
export function rank(
  index: CatalogueIndex,
  query: Query,
  found: ReadonlySet<Entry> = new Set(),
): Ranked[] {
  const words = index.titles.spellOut(query);
  const ranked = [...findCandidates(index, query, words, found)]
    .map((candidate) => rankOne(query, words, matchEntry(index, words, candidate, query)))
    .sort((a, b) => b.score - a.score || yearOf(b) - yearOf(a));

  const leastScore = (ranked[0]?.score ?? 0) - MAX_SCORE_GAP;
  return ranked.filter(
    (one) =>
      found.has(one.entry) || one.fit.typed > 0.95 || (one.score >= leastScore && isPlausible(one)),
  );
}

export function isPlausible({ fit }: Ranked): boolean {
  return fit.typed >= 0.4 || (fit.typed >= 0.1 && fit.title >= 0.75);
}

/** It accounts for every typed word, the wording of seasons or a set included. */
export function explainsAll({ entry, fit, usesWording }: Ranked): boolean {
  return hasEveryWord(fit) && (!usesWording || entry.kind === "series" || entry.kind === "set");
}

/** Good enough that nothing better need be looked for. */
export function isAnswer(best: Ranked | undefined): boolean {
  return (
    !!best && explainsAll(best) && best.fit.typed >= 0.8 && best.fit.title >= 0.75 && !best.yearsOff
  );
}
