import type { Work, WorkKind } from "@shelf/rules/contents";
import type { Franchise, FranchisePart, Person, SourceFacts, WorkId } from "@shelf/rules/facts";

/** A film or a series as TMDB's lists give it. */
export interface ListedWork extends Omit<Work, "seasons"> {
  tmdbId: number;
  /** Only where it differs from the title. */
  originalTitle: string | null;
  /** YYYY-MM-DD. */
  releaseDate: string | null;
  backdropPath: string | null;
  overview: string;
  votes: number;
}

export interface FullWork extends ListedWork, SourceFacts {}

export function franchisePart(film: ListedWork): FranchisePart {
  const { tmdbId, title, year, posterPath, genreIds, releaseDate } = film;
  return { tmdbId, title, year, posterPath, genreIds, releaseDate };
}

export interface ListedPerson extends Person {
  kind: "person";
  posterPath: string | null;
  role: "director" | "actor";
  knownFor: ListedWork[];
}

export interface Filmography extends Person {
  posterPath: string | null;
  directed: ListedWork[];
  actedIn: ListedWork[];
}

/** A list names a franchise without its parts. */
export type ListRow = ListedWork | ListedPerson | { kind: "set"; id: string };

export interface ListPage<Row = ListRow> {
  rows: Row[];
  lastPage: number;
}

/** "any" finds films, series and people at once, but no franchises. */
export type SearchScope = ListRow["kind"] | "any";

export interface TmdbSearch {
  scope: SearchScope;
  title: string;
  page?: number;
  /** Only films first released in this year. */
  year?: number;
}

/** What a call is for, the most urgent first. */
export const PRIORITIES = ["typing", "list", "facts", "warming"] as const;
export type Priority = (typeof PRIORITIES)[number];

/** Who waits for the answer, which settles whose call goes first. */
export interface Caller {
  priority: Priority;
  /** Left out when the answer serves every account. */
  accountId?: string;
}

/** Where works come from: TMDB, or the starter catalogue. A failed call throws `SourceFailure`. */
export interface WorkSource {
  name: "tmdb" | "starter";
  search(query: TmdbSearch, caller: Caller): Promise<ListPage>;
  /** These four answer null when there is no such thing. */
  work(id: WorkId, caller: Caller): Promise<FullWork | null>;
  workByImdbId(imdbId: string, caller: Caller): Promise<ListedWork | null>;
  franchise(id: string, caller: Caller): Promise<Franchise | null>;
  person(id: string, language: string | undefined, caller: Caller): Promise<Filmography | null>;
  mostVoted(kind: WorkKind, page: number): Promise<ListPage<ListedWork>>;
  trending(): Promise<ListedWork[]>;
  newReleases(): Promise<ListedWork[]>;
  filmsLike(tmdbId: number): Promise<ListedWork[]>;
  /** Null when there is no such picture. */
  picture(size: string, file: string): Promise<Uint8Array | null>;
}

export type FailureKind = "token" | "rate" | "unreachable" | "refused" | "nonsense";

export class SourceFailure extends Error {
  constructor(readonly kind: FailureKind) {
    super(`TMDB gave no answer (${kind})`);
    this.name = "SourceFailure";
  }
}

/** The name of one of TMDB's pictures, without its leading slash. */
export const PICTURE_FILE = /^[\w-]{1,80}\.(?:jpg|png|webp)$/;

/** TMDB serves no page of any list past this one. */
export const LAST_PAGE = 500;
