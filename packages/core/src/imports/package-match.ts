import type { ImportRow } from "@shelf/api/schemas/imports";
import type { ReadRow } from "@shelf/importer/read-rows";
import type { WorkQuery } from "@shelf/importer/rows/entry";
import { readCaseText } from "@shelf/rules/case-text";
import {
  distinctWorks,
  type Package,
  packageOf,
  pickPackage,
  type Work,
} from "@shelf/rules/contents";
import { MAX_WORKS } from "@shelf/rules/limits";

import type { RowMatch } from "../catalogue/match-rows";

/** What the catalogue made of one row's works. It depends on nothing else of the row. */
export interface PackageMatch
  extends Pick<ImportRow, "verdict" | "candidates">, Partial<Pick<RowMatch, "format" | "edition">> {
  /** As far as it is sure. */
  known?: Package;
}

export interface MatchedWork extends RowMatch {
  query: WorkQuery;
}

function asTyped({ kind = "film", title, year }: WorkQuery): Work {
  const work = { kind, tmdbId: null, title, year: year ?? null, posterPath: null, genreIds: [] };
  const { seasons, title: name } = readCaseText(title);
  return name && Array.isArray(seasons)
    ? { ...work, kind: "series", title: name, year: null, seasons }
    : work;
}

/** A set of the first candidate of each member that is taken. The others keep the file's titles. */
function setOf(members: MatchedWork[], isTaken: (member: MatchedWork) => boolean): Package {
  const works = members.flatMap(
    (member) => (isTaken(member) && member.candidates[0]?.contents) || asTyped(member.query),
  );
  return packageOf(distinctWorks(works).slice(0, MAX_WORKS));
}

const isSure = ({ verdict }: MatchedWork): boolean => verdict === "sure";

export function packageMatch(works: MatchedWork[]): PackageMatch {
  const [first] = works;
  if (!first) return { verdict: "unmatched", candidates: [] };
  if (works.length === 1) {
    const { verdict, format, edition } = first;
    const candidates = first.candidates.map(pickPackage);
    return {
      verdict,
      format,
      edition,
      ...(isSure(first) ? { known: candidates[0], candidates: [] } : { candidates }),
    };
  }
  const known = setOf(works, isSure);
  if (works.some(({ verdict }) => verdict === "unsure")) {
    return { verdict: "unsure", known, candidates: [setOf(works, () => true)] };
  }
  return { verdict: works.every(isSure) ? "sure" : "unmatched", known, candidates: [] };
}

/** A match fills in what the file left out, and never replaces its title or year. */
export function reviewRow(
  { id, line, list, unread, ...row }: ReadRow,
  match: PackageMatch,
): ImportRow {
  const { known, candidates } = match;
  const draft = {
    ...known,
    edition: match.edition ?? undefined,
    ...row.draft,
    format: (row.formatIsOpen && match.format) || row.draft.format,
  };
  // Shelf's own export brings its contents with it.
  const verdict = row.draft.contents?.length ? "sure" : match.verdict;
  return { id, line, list, verdict, draft, candidates, unread };
}
