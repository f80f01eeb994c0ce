import { titleWords } from "@shelf/rules/title-key";
import type { WorkLink } from "@shelf/rules/work-link";
import type { Caller, TmdbSearch } from "@shelf/tmdb/source";

import type { CatalogueContext } from "../context";
import { fetchFranchise, fetchWork, unlessMissing } from "../fetching";
import { NO_ANSWER } from "../tmdb-guard";
import type { CatalogueIndex } from "./catalogue-index";
import { type Entry, type IndexedWork, isWork } from "./entries";

const MAX_SEARCHES = 3;
/** Each costs a call for its parts. */
const FRANCHISES_OF_A_PAGE = 5;

/** The calls to TMDB of one search or one matched row. All that they bring goes into the cache. */
export class TmdbSession {
  readonly index: CatalogueIndex;
  /** A call failed or came too late, so asking again may find more. */
  degraded = false;
  searches = 0;
  readonly #answered: (TmdbSearch & { lastPage: number })[] = [];

  constructor(
    private readonly context: CatalogueContext,
    private readonly caller: Caller,
    /** On the scale of `performance.now()`. */
    private readonly deadline: number,
  ) {
    this.index = context.cache.index;
  }

  /** It has no words, repeats a search, or only adds words to one whose results all came. */
  wouldFindNothingNew({ scope, title, year }: TmdbSearch): boolean {
    const words = new Set(titleWords(title));
    const covers = (earlier: TmdbSearch & { lastPage: number }): boolean => {
      const asked = new Set(titleWords(earlier.title));
      const isWider = earlier.scope === scope && earlier.year === year && asked.isSubsetOf(words);
      return isWider && (earlier.lastPage <= 1 || asked.size === words.size);
    };
    return words.size === 0 || this.#answered.some(covers);
  }

  /** Gives nothing when TMDB fails, or when the searches are used up. */
  async search(search: TmdbSearch): Promise<{ entries: Entry[]; next?: TmdbSearch } | undefined> {
    const { context, caller, index } = this;
    if (this.searches >= MAX_SEARCHES || !context.cache.stored) return undefined;
    this.searches += 1;
    return this.#call(async () => {
      const { rows, lastPage } = await context.source.search(search, caller);
      this.#answered.push({ ...search, lastPage });
      const people = rows.filter((row) => row.kind === "person");
      const sets = rows.filter((row) => row.kind === "set").slice(0, FRANCHISES_OF_A_PAGE);
      const [works] = await Promise.all([
        context.cache.saveChanged(rows.filter(isWork)),
        context.cache.saveChanged(people.flatMap((person) => person.knownFor)),
        ...sets.map(({ id }) => this.#fetchFranchise(id)),
      ]);
      const entries = [
        ...works,
        ...people.map((person) => index.putPerson(person, context.clock.now())),
        ...sets.flatMap(({ id }) => index.franchises.get(id) ?? []),
      ];
      const page = (search.page ?? 1) + 1;
      return { entries, next: page <= lastPage ? { ...search, page } : undefined };
    });
  }

  /** The work that an id names. A series comes with its seasons. */
  async follow(link: WorkLink): Promise<IndexedWork | undefined> {
    const { context, caller } = this;
    const work =
      this.index.linkedWork(link) ??
      (await this.#call(async () => {
        const fetched = await ("imdbId" in link
          ? unlessMissing(context, link.imdbId, () =>
              context.source.workByImdbId(link.imdbId, caller),
            )
          : fetchWork(context, link, caller));
        return fetched ? (await context.cache.saveChanged([fetched]))[0] : undefined;
      }));
    if (work?.kind === "series") await this.fetchFacts([work]);
    return work;
  }

  /** Fetches the facts and franchises of those that are works and lack them. Answers whether any did. */
  async fetchFacts(entries: Entry[]): Promise<boolean> {
    const lacking = [...new Set(entries)].filter(isWork).filter((work) => !work.facts);
    const fetchOne = async (id: IndexedWork): Promise<void> => {
      const work = await fetchWork(this.context, id, this.caller);
      if (work) await this.context.cache.trySave([work]);
      if (work?.franchiseId) await this.#fetchFranchise(work.franchiseId);
    };
    await Promise.all(lacking.map((work) => this.#call(() => fetchOne(work))));
    return lacking.length > 0;
  }

  async #fetchFranchise(id: string): Promise<void> {
    if (!this.index.franchises.has(id)) await fetchFranchise(this.context, id, this.caller);
  }

  /** After one failure no more calls are made, since whoever asked is waiting. */
  async #call<Value>(call: () => Promise<Value>): Promise<Value | undefined> {
    const mayCall = !this.degraded && performance.now() < this.deadline;
    const answer = mayCall ? await this.context.guard.ask(call(), this.deadline) : NO_ANSWER;
    if (answer !== NO_ANSWER) return answer;
    this.degraded = true;
    return undefined;
  }
}
