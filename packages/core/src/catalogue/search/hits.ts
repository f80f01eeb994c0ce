// Turns entries into what the API answers.
import type { FilmHit, PackageHit, PersonHit, SearchHit } from "@shelf/api/schemas/movies";
import { capitalised } from "@shelf/rules/case-text";
import { distinctWorks, packageOf, type Work } from "@shelf/rules/contents";
import { selected, type Selection } from "@shelf/rules/contents-wording";
import { MAX_LENGTH, MAX_WORKS } from "@shelf/rules/limits";
import { readable } from "@shelf/rules/readable";
import { titleKey, titleWords } from "@shelf/rules/title-key";
import { commonForm } from "@shelf/rules/title-search/vocabulary";

import {
  type IndexedFranchise,
  type IndexedPerson,
  type IndexedWork,
  localTitle,
  titlesOf,
} from "./entries";
import type { Finding } from "./lookup";
import { partsByNumber } from "./part-numbers";
import { explainsAll, type Query, type Ranked } from "./ranking";

const DIRECTORS_NAMED = 3;
const KNOWN_FOR = 3;
/** Above the most that one clause earns: "star wars" opens the title in a dozen languages. */
const MOST_OF_A_TITLE = 0.81;

export function filmHit(film: FilmHit): FilmHit {
  const { tmdbId, title, originalTitle, year, posterPath, genreIds } = film;
  return { tmdbId, title, originalTitle, year, posterPath, genreIds };
}

export function directorOf({ kind, facts }: IndexedWork): string | null {
  const directors = kind === "film" ? facts?.directors.slice(0, DIRECTORS_NAMED) : undefined;
  return directors?.map((person) => person.title).join(", ") || null;
}

/** A series has no `seasons` while they are unknown, which stands for all of them. */
export function workOf(
  entry: IndexedWork,
  title = entry.title,
  selection: Selection = "all",
): Work {
  const { kind, tmdbId, year, posterPath, genreIds, facts } = entry;
  const work = { kind, tmdbId, title, year, posterPath, genreIds };
  const isKnown = kind === "series" && (facts !== null || Array.isArray(selection));
  return isKnown ? { ...work, seasons: selected(selection, facts?.seasons ?? []) } : work;
}

/** It goes by the first of the titles, with the next that differs beneath. */
function titledHit(entry: IndexedWork, titles: string[], selection: Selection = "all"): PackageHit {
  const [title = entry.title] = titles;
  const { kind, tmdbId, originalTitle, year, posterPath, genreIds } = entry;
  const contents = [workOf(entry, title, selection)];
  const otherTitle = [...titles, entry.title, originalTitle].find(
    (other) => other && other !== title && titleKey(other) !== titleKey(title),
  );
  return {
    kind,
    tmdbId,
    title: kind === "series" && selection !== "all" ? packageOf(contents).title : title,
    originalTitle: originalTitle === title ? null : originalTitle,
    otherTitle: otherTitle ?? null,
    year,
    posterPath,
    genreIds,
    contents,
    director: directorOf(entry),
    franchiseId: entry.facts?.franchiseId ?? null,
  };
}

export function workHit(entry: IndexedWork, language?: string): PackageHit {
  return titledHit(entry, [localTitle(entry, language)]);
}

function matchedWorkHit(entry: IndexedWork, { title, fit }: Ranked, query: Query): PackageHit {
  const local = localTitle(entry, query.language);
  // "Die Hard 4" finds a film, but is no title of it.
  const matched = title === entry.title || titlesOf(entry).includes(title) ? title : local;
  const showsMatched = query.language !== undefined && fit.title >= MOST_OF_A_TITLE;
  const titles = showsMatched ? [matched, local] : [local, matched];
  return titledHit(entry, titles, query.seasons ?? query.parts ?? "all");
}

function setHit(contents: Work[]): PackageHit {
  const unnamed = {
    tmdbId: null,
    originalTitle: null,
    otherTitle: null,
    director: null,
    franchiseId: null,
  };
  return { kind: "set", ...packageOf(contents), ...unnamed };
}

/** "Episodes IV-VI" goes by the parts' numbers, and a count or "trilogy" by their release. */
function partsMeant(franchise: IndexedFranchise, { parts, contentsWording }: Query): IndexedWork[] {
  if (!Array.isArray(parts)) return franchise.parts;
  const endsInNumber = Number(commonForm(titleWords(contentsWording).at(-1) ?? "")) > 0;
  const byNumber = endsInNumber ? partsByNumber(franchise) : undefined;
  const named = new Set(
    parts.flatMap((number) => byNumber?.get(number) ?? franchise.parts[number - 1] ?? []),
  );
  return named.size > 1 ? [...named] : franchise.parts;
}

function franchiseHit(franchise: IndexedFranchise, query: Query): PackageHit {
  const { id, title: name } = franchise;
  const films = partsMeant(franchise, query).slice(0, MAX_WORKS);
  const isAsTyped = query.parts === "all" || films.length === query.parts?.length;
  const wording = isAsTyped ? capitalised(query.contentsWording) : "Collection";
  const title = titleKey(name).endsWith(titleKey(wording)) ? name : `${name} ${wording}`;
  return {
    ...setHit(films.map((film) => workOf(film, localTitle(film, query.language)))),
    title: readable(title, MAX_LENGTH.title),
    franchiseId: id,
  };
}

function personHit({
  id,
  title,
  posterPath,
  works,
  votes,
  votesAsDirector,
}: IndexedPerson): PersonHit {
  const knownFor = works.toSorted((a, b) => b.votes - a.votes).slice(0, KNOWN_FOR);
  return {
    kind: "person",
    id,
    tmdbId: Number(id) || null,
    title,
    year: null,
    posterPath,
    genreIds: [],
    role: votesAsDirector > votes / 2 ? "director" : "actor",
    knownFor: knownFor.map((work) => work.title),
  };
}

function hitOf(ranked: Ranked, query: Query): SearchHit {
  const { entry } = ranked;
  if (entry.kind === "person") return personHit(entry);
  return entry.kind === "set" ? franchiseHit(entry, query) : matchedWorkHit(entry, ranked, query);
}

export function isPackage(hit: SearchHit): hit is PackageHit {
  return hit.kind !== "person";
}

/** It holds a series whose seasons are neither named nor fetched, so it is not ready to be an item. */
export function lacksSeasons(hit: SearchHit): boolean {
  return isPackage(hit) && hit.contents.some((work) => work.kind === "series" && !work.seasons);
}

/** The set that a list of titles names, if each was found. "Der Pate / The Godfather" is one film. */
function listHit(members: Finding[]): PackageHit[] {
  const hits = members
    .flatMap(({ query, ranked: [best] }) => (best && explainsAll(best) ? hitOf(best, query) : []))
    .filter(isPackage);
  if (hits.length < members.length) return [];
  const contents = distinctWorks(hits.flatMap((hit) => hit.contents));
  return contents.length > 1 ? [setHit(contents)] : hits.slice(0, 1);
}

export function hitsOf({ query, ranked, members }: Finding, limit: number): SearchHit[] {
  const list = listHit(members);
  return [...list, ...ranked.slice(0, limit - list.length).map((one) => hitOf(one, query))];
}
