import { setImmediate as yieldToRequests } from "node:timers/promises";

import PQueue from "p-queue";

import type { LineMatch, PackageHit } from "@shelf/api/schemas/movies";
import { copyNamed, readCaseText } from "@shelf/rules/case-text";
import { contentsKey, type WorkKind } from "@shelf/rules/contents";
import { readWorkLink } from "@shelf/rules/work-link";

import type { CatalogueContext } from "./context";
import { filmHit, hitsOf, isPackage } from "./search/hits";
import { type Finding, findInIndex, findingOf, findWithTmdb } from "./search/lookup";
import { type Query, rank } from "./search/ranking";
import { TmdbSession } from "./search/tmdb-session";
import { agreesWithId, isSure, isWorthOffering } from "./search/verdict";

export interface RowToMatch {
  /** As written, with any seasons, set wording, format, year or link. */
  title: string;
  originalTitle?: string | null;
  year?: number | null;
  tmdbId?: number | null;
  imdbId?: string | null;
  director?: string | null;
  kind?: WorkKind | null;
}

export interface RowMatch extends Omit<LineMatch, "candidates"> {
  /** Best first, and empty when unmatched. A sure row holds the first one's contents. */
  candidates: PackageHit[];
}

export interface MatchOptions {
  language?: string;
  accountId?: string;
}

interface Outcome {
  sure: boolean;
  /** Their results are offered in this order. */
  findings: Finding[];
}

const CANDIDATES = 5;
const ROWS_AT_ONCE = 6;
const TIMEOUT_MS = { least: 12_000, eachRow: 400 };
const KINDS = {
  film: ["film", "set"],
  series: ["series"],
  any: ["film", "series", "set"],
} as const;

function queryOf(row: RowToMatch, title: string, language?: string): Query {
  const text = readCaseText(title);
  const kind = row.kind ?? (text.seasons ? "series" : "film");
  return {
    ...text,
    year: row.year ?? text.year,
    link: row.tmdbId ? { kind, tmdbId: row.tmdbId } : (readWorkLink(row.imdbId ?? "") ?? text.link),
    // Some programs call every disc a film.
    kinds: KINDS[text.seasons ? "any" : (row.kind ?? "any")],
    director: row.director,
    language,
  };
}

async function matchTitle(tmdb: TmdbSession, query: Query, indexIsFull: boolean): Promise<Outcome> {
  // Most rows name a well-known work exactly, and so cost no call to TMDB.
  const indexed = findInIndex(tmdb.index, query);
  const [best] = indexed.ranked;
  const directorIsUnchecked = !!query.director && best?.yearsOff !== 0 && !best?.hasDirector;
  const mayBeOneRareTitle = indexed.members.length > 0;
  if (indexIsFull && !directorIsUnchecked && !mayBeOneRareTitle && isSure(indexed, false)) {
    return { sure: true, findings: [indexed] };
  }
  const finding = await findWithTmdb(tmdb, query);
  return { sure: !tmdb.degraded && isSure(finding, tmdb.searches > 0), findings: [finding] };
}

async function matchRow(
  tmdb: TmdbSession,
  row: RowToMatch,
  query: Query,
  indexIsFull: boolean,
): Promise<Outcome> {
  const titles = [row.title, row.originalTitle ?? ""].filter(
    (title) => title.trim() && !readWorkLink(title),
  );
  const queries = [...new Set(titles)].map((title) => ({
    ...(title === row.title ? query : queryOf(row, title, query.language)),
    link: null,
  }));
  const findings: Finding[] = [];

  const work = query.link && (await tmdb.follow(query.link));
  if (work) {
    findings.push(findingOf({ ...query, kinds: KINDS.any }, work));
    const agrees = (): boolean =>
      queries.some((ofTitle) =>
        agreesWithId(rank(tmdb.index, { ...ofTitle, kinds: KINDS.any }, new Set([work])), work),
      );
    const sure = queries.length === 0 || agrees() || ((await tmdb.fetchFacts([work])) && agrees());
    if (sure) return { sure, findings };
  }
  for (const ofTitle of queries) {
    const outcome = await matchTitle(tmdb, ofTitle, indexIsFull);
    if (outcome.sure && !work) return outcome;
    findings.push(...outcome.findings);
  }
  return { sure: false, findings };
}

/** A box that gives no count may be older than the last part or two of its franchise. */
function withEarlierBoxes(finding: Finding): Finding[] {
  const [best] = finding.ranked;
  if (best?.entry.kind !== "set" || finding.query.parts !== "all") return [finding];
  const numbers = best.entry.parts.map((_, at) => at + 1);
  const earlier = [numbers.slice(0, -1), numbers.slice(0, -2)]
    .filter((parts) => parts.length > 1)
    .map((parts) => ({ ...finding.query, parts, contentsWording: `1–${parts.length}` }));
  return [
    ...[finding.query, ...earlier].map((query) => ({ ...finding, query, ranked: [best] })),
    finding,
  ];
}

function candidatesOf(findings: Finding[]): PackageHit[] {
  const hits = findings
    .flatMap(withEarlierBoxes)
    .flatMap((finding) =>
      hitsOf({ ...finding, ranked: finding.ranked.filter(isWorthOffering) }, CANDIDATES),
    )
    .filter(isPackage);
  const keys = hits.map((hit) => contentsKey(hit.contents));
  return hits.filter((_, at) => keys.indexOf(keys[at] ?? "") === at).slice(0, CANDIDATES);
}

/** One match for each row of a file or a pasted list, in order. */
export async function matchRows(
  context: CatalogueContext,
  rows: RowToMatch[],
  { language, accountId }: MatchOptions,
  indexIsFull: boolean,
): Promise<RowMatch[]> {
  await context.cache.loaded();
  const deadline = performance.now() + Math.max(TIMEOUT_MS.least, TIMEOUT_MS.eachRow * rows.length);
  const match = async (row: RowToMatch): Promise<RowMatch> => {
    await yieldToRequests();
    const tmdb = new TmdbSession(context, { priority: "list", accountId }, deadline);
    const query = queryOf(row, row.title, language);
    const { sure, findings } = await matchRow(tmdb, row, query, indexIsFull);
    const candidates = candidatesOf(findings);
    const verdict = candidates.length === 0 ? "unmatched" : sure ? "sure" : "unsure";
    return {
      verdict,
      candidates,
      degraded: tmdb.degraded,
      ...copyNamed(query, candidates[0]?.title),
    };
  };
  return new PQueue({ concurrency: ROWS_AT_ONCE }).addAll(rows.map((row) => () => match(row)));
}

/** For a caller that takes only single films. */
export function asLineMatch({ verdict, candidates, ...match }: RowMatch): LineMatch {
  const films = candidates.flatMap(({ kind, tmdbId, ...hit }) =>
    kind === "film" && tmdbId !== null ? filmHit({ ...hit, tmdbId }) : [],
  );
  const ofOtherKind = films.length > 0 ? "unsure" : "unmatched";
  return {
    ...match,
    verdict: candidates[0]?.kind === "film" ? verdict : ofOtherKind,
    candidates: films,
  };
}
