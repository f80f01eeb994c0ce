import { LRUCache } from "lru-cache";

import type {
  FilmDetails,
  FilmDirector,
  FranchiseDetails,
  PackageHit,
  PersonDetails,
  SeriesDetails,
} from "@shelf/api/schemas/movies";
import { airedSeasons } from "@shelf/rules/facts";
import type { Caller, Filmography, ListedWork } from "@shelf/tmdb/source";

import { Refusal } from "../refusal";
import { today } from "./ages";
import type { CatalogueContext } from "./context";
import { fetchFranchise, unlessMissing } from "./fetching";
import { type IndexedFranchise, isEnglish, workEntry } from "./search/entries";
import { directorOf, workHit } from "./search/hits";
import { TmdbSession } from "./search/tmdb-session";
import { INTERACTIVE_TIMEOUT_MS, NO_ANSWER } from "./tmdb-guard";
import { currentWork, listedFilm } from "./works";

type WorkRequest = { tmdbId: number; language?: string };
type NamedRequest = { id: string; language?: string };

const DIRECTORS_TIMEOUT_MS = 5000;

function typing(accountId?: string): Caller {
  return { priority: "typing", accountId };
}

/** What a search result opens: a film, a series' seasons, a person's films or a franchise's parts. */
export class Details {
  readonly #people = new LRUCache<string, PersonDetails>({ max: 100, ttl: 60 * 60 * 1000 });

  constructor(private readonly context: CatalogueContext) {}

  async film({ tmdbId, language }: WorkRequest, accountId?: string): Promise<FilmDetails> {
    const { context } = this;
    const listed = await listedFilm(context, tmdbId);
    const withoutFacts = listed && {
      ...listed,
      directors: [],
      cast: [],
      runtime: null,
      franchiseId: null,
    };
    const film = await currentWork(
      context,
      { kind: "film", tmdbId },
      typing(accountId),
      withoutFacts,
    );
    if (!film) throw new Refusal("MOVIE_NOT_FOUND");
    const { backdropPath, overview, runtime, directors, cast, franchiseId } = film;
    const found = franchiseId ? await this.#franchise(franchiseId, accountId) : undefined;
    const franchise = found && found !== NO_ANSWER ? { id: found.id, name: found.title } : null;
    const hit = workHit(await context.cache.entryOf(film), language);
    return { ...hit, tmdbId, backdropPath, overview, runtime, directors, cast, franchise };
  }

  async series({ tmdbId, language }: WorkRequest, accountId?: string): Promise<SeriesDetails> {
    const { context } = this;
    const series = await currentWork(context, { kind: "series", tmdbId }, typing(accountId));
    if (!series) throw new Refusal("MOVIE_NOT_FOUND");
    const { backdropPath, overview } = series;
    const seasons = airedSeasons(series.seasons, today(context.clock));
    return {
      ...workHit(await context.cache.entryOf(series), language),
      backdropPath,
      overview,
      seasons,
    };
  }

  async franchise({ id, language }: NamedRequest, accountId?: string): Promise<FranchiseDetails> {
    const franchise = await this.#franchise(id, accountId);
    if (franchise === NO_ANSWER) throw new Refusal("MOVIES_UNAVAILABLE");
    if (!franchise) throw new Refusal("MOVIE_NOT_FOUND");
    const tmdb = new TmdbSession(
      this.context,
      typing(accountId),
      performance.now() + INTERACTIVE_TIMEOUT_MS,
    );
    const parts = () => franchise.parts.map((part) => tmdb.index.work(part) ?? part);
    if (!isEnglish(language)) await tmdb.fetchFacts(parts());
    return {
      id: franchise.id,
      name: franchise.title,
      parts: parts().map((part) => workHit(part, language)),
    };
  }

  async person({ id, language }: NamedRequest, accountId?: string): Promise<PersonDetails> {
    const { context } = this;
    const key = `${id} ${language}`;
    const kept = this.#people.get(key);
    if (kept) return kept;
    const call = () => context.source.person(id, language, typing(accountId));
    const person = await context.guard.ask(unlessMissing(context, `person:${id}`, call));
    if (person === NO_ANSWER) throw new Refusal("MOVIES_UNAVAILABLE");
    if (!person) throw new Refusal("MOVIE_NOT_FOUND");
    const details = this.#describe(person, language);
    this.#people.set(key, details);
    return details;
  }

  /** A film whose facts do not come in time has none. */
  async directors(tmdbIds: number[], accountId?: string): Promise<FilmDirector[]> {
    await this.context.cache.loaded();
    const deadline = performance.now() + DIRECTORS_TIMEOUT_MS;
    const tmdb = new TmdbSession(this.context, { priority: "list", accountId }, deadline);
    return Promise.all(
      tmdbIds.map(async (tmdbId) => {
        const film = await tmdb.follow({ kind: "film", tmdbId });
        if (film) await tmdb.fetchFacts([film]);
        return { tmdbId, director: film ? directorOf(film) : null };
      }),
    );
  }

  #describe({ directed, actedIn, ...person }: Filmography, language?: string): PersonDetails {
    const { cache, clock } = this.context;
    const released = (films: ListedWork[]): PackageHit[] =>
      films
        .filter(({ releaseDate }) => releaseDate !== null && releaseDate <= today(clock))
        .sort((a, b) => `${b.releaseDate}`.localeCompare(`${a.releaseDate}`))
        .map((film) =>
          workHit({ ...workEntry(film), facts: cache.index.work(film)?.facts ?? null }, language),
        );
    return { ...person, directed: released(directed), actedIn: released(actedIn) };
  }

  async #franchise(
    id: string,
    accountId?: string,
  ): Promise<IndexedFranchise | undefined | typeof NO_ANSWER> {
    const { cache, guard } = this.context;
    await cache.loaded();
    if (!cache.index.franchises.has(id)) {
      const deadline = performance.now() + INTERACTIVE_TIMEOUT_MS;
      const answer = await guard.ask(fetchFranchise(this.context, id, typing(accountId)), deadline);
      if (answer === NO_ANSWER) return answer;
    }
    return cache.index.franchises.get(id);
  }
}
