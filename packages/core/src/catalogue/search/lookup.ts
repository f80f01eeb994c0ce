import { readCaseText } from "@shelf/rules/case-text";
import { WORK_KINDS } from "@shelf/rules/contents";
import { SEARCH_PAGE_SIZE } from "@shelf/rules/limits";
import { hasEveryWord } from "@shelf/rules/title-search/title-fit";
import type { TmdbSearch } from "@shelf/tmdb/source";

import type { CatalogueIndex } from "./catalogue-index";
import {
  type Entry,
  type IndexedWork,
  isEnglish,
  isWork,
  localTitle,
  weightedVotes,
} from "./entries";
import { explainsAll, isAnswer, isPlausible, type Query, rank, type Ranked } from "./ranking";
import { literalSearches, looserSearches } from "./tmdb-searches";
import type { TmdbSession } from "./tmdb-session";

export interface Finding {
  query: Query;
  ranked: Ranked[];
  /** One for each title, when the text is a list of them. */
  members: Finding[];
  /** The search for TMDB's next page of results. */
  more?: TmdbSearch;
}

/** How many works' facts one step of a search waits for. */
const FACTS_AT_ONCE = 4;

/** A work that is known by its id, and so fits perfectly. */
export function findingOf(query: Query, entry: IndexedWork | undefined): Finding {
  if (!entry || !query.kinds.includes(entry.kind)) return { query, ranked: [], members: [] };
  const fit = { typed: 1, title: 1, found: [], missing: 0, jumps: 0 };
  const usesWording = entry.kind === "series";
  const best = {
    entry,
    title: localTitle(entry, query.language),
    fit,
    score: 0,
    usesWording,
    yearsOff: null,
    hasDirector: null,
  };
  return { query, ranked: [best], members: [] };
}

/** One work or franchise goes by all the words, in their order: "Face/Off", "Fast & Furious 1-4". */
function isOneTitle({ entry, fit }: Ranked): boolean {
  const isNamed = entry.kind === "set" || (isWork(entry) && fit.typed >= 0.8 && fit.title >= 0.75);
  return isNamed && hasEveryWord(fit) && fit.jumps === 0;
}

function memberQueries({ titles, kinds, language }: Query, [best]: Ranked[]): Query[] {
  if (!kinds.includes("set") || (best && isOneTitle(best))) return [];
  return titles.map((title) => ({
    ...readCaseText(title),
    titles: [],
    kinds: WORK_KINDS,
    language,
  }));
}

export function findInIndex(index: CatalogueIndex, query: Query): Finding {
  if (query.link) return findingOf(query, index.linkedWork(query.link));
  const ranked = rank(index, query);
  const members = memberQueries(query, ranked).map((member) => findInIndex(index, member));
  return { query, ranked, members };
}

/** The works whose facts could change the best result. Lists show no other title, person or franchise. */
function worksInDoubt(query: Query, ranked: Ranked[], firstFound: Entry[]): Entry[] {
  const [best] = ranked;
  const votesToBeat = best && isAnswer(best) ? weightedVotes(best.entry) : -1;
  const foundByOtherTitle = ranked.filter(
    (one) =>
      firstFound.includes(one.entry) &&
      !isAnswer(one) &&
      weightedVotes(one.entry) > votesToBeat &&
      (one.fit.missing > 0 || one.yearsOff === 0),
  );
  const isSettled = best && explainsAll(best) && !query.director;
  const namesakes = isSettled ? [] : ranked.filter(isPlausible).slice(0, FACTS_AT_ONCE);
  return [...foundByOtherTitle, ...namesakes].map((one) => one.entry);
}

/** A series needs facts for its seasons, and any work for its title in another language. */
function worksToComplete({ language }: Query, ranked: Ranked[]): Entry[] {
  const shown = ranked.slice(0, SEARCH_PAGE_SIZE);
  const series = shown.filter((one) => one.entry.kind === "series").slice(0, 2 * FACTS_AT_ONCE);
  const toTranslate = isEnglish(language) ? [] : shown.filter(explainsAll).slice(0, FACTS_AT_ONCE);
  return [...series, ...toTranslate].map((one) => one.entry);
}

/** Asks TMDB, one search after another, until the best result is good enough. */
async function searchTitle(
  tmdb: TmdbSession,
  query: Query,
): Promise<Pick<Finding, "ranked" | "more">> {
  const { index } = tmdb;
  const found = new Set<Entry>();
  let ranked = rank(index, query);
  let more: TmdbSearch | undefined;

  /** Answers whether to stop. All that a literal search finds is kept, as it may fit unseen. */
  async function ask(search: TmdbSearch, isLiteral: boolean): Promise<boolean> {
    if (tmdb.wouldFindNothingNew(search)) return false;
    const page = await tmdb.search(search);
    if (!page) return true;
    if (isLiteral) more ??= page.next;

    const withPage = found.union(new Set(page.entries));
    ranked = rank(index, query, withPage);
    const inDoubt = worksInDoubt(query, ranked, page.entries.slice(0, FACTS_AT_ONCE));
    if (await tmdb.fetchFacts(inDoubt)) ranked = rank(index, query, withPage);
    ranked = ranked.filter((one) => isLiteral || found.has(one.entry) || isPlausible(one));
    for (const { entry } of ranked) if (withPage.has(entry)) found.add(entry);
    return isAnswer(ranked[0]);
  }

  async function askInTurn(searches: TmdbSearch[], isLiteral: boolean): Promise<boolean> {
    for (const search of searches) if (await ask(search, isLiteral)) return true;
    return false;
  }

  // A list of titles keeps its other searches for them.
  const isList = memberQueries(query, ranked).length > 0;
  const isDone = await askInTurn(literalSearches(query).slice(0, isList ? 1 : undefined), true);
  const isHalfTyped = found.size > 0 && ranked[0] !== undefined && explainsAll(ranked[0]);
  if (!isDone && !isList && !isHalfTyped) {
    await askInTurn(looserSearches(query, index.titles.spellOut(query)), false);
  }
  if (await tmdb.fetchFacts(worksToComplete(query, ranked))) ranked = rank(index, query, found);
  return { ranked, more };
}

/** The searches are few, so they go to the titles that the index lacks. */
async function findMember(tmdb: TmdbSession, query: Query): Promise<Finding> {
  const indexed = findInIndex(tmdb.index, query);
  if (!isAnswer(indexed.ranked[0])) return findWithTmdb(tmdb, query);
  await tmdb.fetchFacts(worksToComplete(query, indexed.ranked.slice(0, 1)));
  return indexed;
}

export async function findWithTmdb(tmdb: TmdbSession, query: Query): Promise<Finding> {
  if (query.link) return findingOf(query, await tmdb.follow(query.link));
  const { ranked, more } = await searchTitle(tmdb, query);
  const members = memberQueries(query, ranked).map((member) => findMember(tmdb, member));
  return { query, ranked, more, members: await Promise.all(members) };
}
