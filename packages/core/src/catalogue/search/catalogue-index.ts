import type { WorkCard } from "@shelf/db/queries/movies";
import { allSeasons, type Franchise, type Person, type WorkId } from "@shelf/rules/facts";
import { TitleIndex } from "@shelf/rules/title-search/title-index";
import type { WorkLink } from "@shelf/rules/work-link";
import type { ListedPerson } from "@shelf/tmdb/source";

import {
  type Entry,
  type IndexedFacts,
  type IndexedFranchise,
  type IndexedPerson,
  type IndexedWork,
  popularity,
  titlesOf,
  workEntry,
} from "./entries";

const ACTING_SHARE = 1 / 3;
/** Most people have one small part. Below these votes they are left to TMDB's search. */
const LEAST_VOTES = { credited: 1000, searchedFor: 100 };

/** This process's copy of the movie cache. An entry is changed in place, so others may refer to it. */
export class CatalogueIndex {
  readonly titles = new TitleIndex<Entry>();
  readonly works = { film: new Map<number, IndexedWork>(), series: new Map<number, IndexedWork>() };
  readonly #worksByImdbId = new Map<string, IndexedWork>();
  readonly franchises = new Map<string, IndexedFranchise>();
  readonly #people = new Map<string, IndexedPerson>();

  constructor(private readonly today: () => string) {}

  work({ kind, tmdbId }: WorkId): IndexedWork | undefined {
    return this.works[kind].get(tmdbId);
  }

  linkedWork(link: WorkLink): IndexedWork | undefined {
    return "imdbId" in link ? this.#worksByImdbId.get(link.imdbId) : this.work(link);
  }

  franchiseOf({ facts }: IndexedWork): IndexedFranchise | undefined {
    return this.franchises.get(facts?.franchiseId ?? "");
  }

  /** A card without facts keeps those that the index has. */
  putWork(card: WorkCard): void {
    const latest = workEntry(card, card.fetchedAt.getTime());
    const work = this.work(card) ?? latest;
    if (work.fetchedAt <= latest.fetchedAt) Object.assign(work, latest, { facts: work.facts });
    if (card.facts) work.facts = this.#indexFacts(work, card.facts);
    this.works[work.kind].set(work.tmdbId, work);
    this.#indexTitles(work);
  }

  putFranchise({ id, name, parts: listed }: Franchise, fetchedAt: Date): void {
    const today = this.today();
    const parts = listed
      .filter(({ releaseDate }) => releaseDate !== null && releaseDate <= today)
      .map((part) => this.works.film.get(part.tmdbId) ?? workEntry(part));
    const votes = Math.max(0, ...parts.map((part) => part.votes));
    const franchise = {
      kind: "set" as const,
      id,
      title: name,
      parts,
      votes,
      fetchedAt: fetchedAt.getTime(),
    };
    const before = this.franchises.get(id);
    if (before) this.titles.remove(before);
    this.franchises.set(id, franchise);
    this.#indexTitles(franchise);
  }

  putPerson(listed: ListedPerson, fetchedAt: Date): IndexedPerson {
    const isNew = !this.#people.has(listed.id);
    const works = listed.knownFor.flatMap((work) => this.work(work) ?? []);
    const person = this.#credit(listed, listed.role, works, fetchedAt);
    if (person.votes >= LEAST_VOTES.searchedFor) this.#indexTitles(person);
    else if (isNew) this.#people.delete(person.id);
    return Object.assign(person, { posterPath: listed.posterPath });
  }

  /** Drops all that was fetched before then, and these films. */
  expire(before: Date, filmIds: number[]): void {
    const trimmed = new Set<unknown>(filmIds.map((tmdbId) => this.works.film.get(tmdbId)));
    const isGone = (entry: Entry | IndexedFacts): boolean =>
      entry.fetchedAt < before.getTime() || trimmed.has(entry);
    const { film, series } = this.works;
    const maps: Map<unknown, Entry>[] = [
      film,
      series,
      this.#worksByImdbId,
      this.franchises,
      this.#people,
    ];
    for (const entries of maps) {
      for (const [id, entry] of entries) {
        if (isGone(entry)) {
          entries.delete(id);
          this.titles.remove(entry);
        } else if (entry.kind === "person")
          entry.works = entry.works.filter((work) => !isGone(work));
        else if (entry.kind !== "set" && entry.facts && isGone(entry.facts)) {
          entry.facts = null;
          this.#indexTitles(entry);
        }
      }
    }
  }

  #indexTitles(entry: Entry): void {
    this.titles.add(entry, titlesOf(entry, "indexed"), popularity(entry));
  }

  #indexFacts(work: IndexedWork, facts: NonNullable<WorkCard["facts"]>): IndexedFacts {
    const { imdbId, franchiseId, fetchedAt } = facts;
    if (imdbId) this.#worksByImdbId.set(imdbId, work);
    return {
      otherTitles: facts.otherTitles.filter((other) => other.title !== work.title),
      directors: facts.directors.map((person) =>
        this.#credit(person, "director", [work], fetchedAt),
      ),
      cast: facts.cast.map((person) => this.#credit(person, "actor", [work], fetchedAt)),
      franchiseId,
      seasons: allSeasons(facts.seasons, this.today()),
      fetchedAt: fetchedAt.getTime(),
    };
  }

  #credit(
    { id, name }: Person,
    role: ListedPerson["role"],
    works: IndexedWork[],
    fetchedAt: Date,
  ): IndexedPerson {
    const person: IndexedPerson = this.#people.get(id) ?? {
      kind: "person",
      id,
      title: name,
      posterPath: null,
      works: [],
      votes: 0,
      votesAsDirector: 0,
      fetchedAt: 0,
    };
    this.#people.set(id, person);
    person.fetchedAt = Math.max(person.fetchedAt, fetchedAt.getTime());
    for (const work of works) {
      if (person.works.includes(work)) continue;
      person.works.push(work);
      person.votes += role === "director" ? work.votes : ACTING_SHARE * work.votes;
      if (role === "director") person.votesAsDirector += work.votes;
    }
    if (person.votes >= LEAST_VOTES.credited) this.#indexTitles(person);
    return person;
  }
}
