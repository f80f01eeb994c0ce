import { readBarcode } from "../barcode";
import { type CaseText, copyNamed, readCaseText } from "../case-text";
import { contentsKey } from "../contents";
import type { FactsByWork } from "../facts";
import type { Format } from "../media";
import { titleKey } from "../title-key";
import { formatReason, textReason } from "./reasons";
import type { Match, MatchesById, ShelfIndex } from "./shelf-index";
import { details, type Searchable } from "./texts";

export interface SearchResult<Row> {
  /** Best first. Equal matches keep their order. */
  rows: readonly Row[];
  /** False when these are only the closest: another spelling, sequel, year or season. */
  exact: boolean;
  /** Why a row is here. Empty where its card shows that already. */
  reasonFor: (row: Row) => string;
}

interface Found<Row> {
  row: Row;
  match: Match;
}

/** A disc often carries the year before or after TMDB's. */
function hasYear({ row, match }: Found<Searchable>, { year }: CaseText): boolean {
  if (year === null || row.year === null || match.text.includes(`${year}`)) return true;
  return [row, ...row.contents].some((dated) => Math.abs((dated.year ?? 0) - year) <= 1);
}

/** A series with no seasons is there whole. Any other row may name them in its title. */
function hasSeason({ row }: Found<Searchable>, { seasons }: CaseText): boolean {
  if (!Array.isArray(seasons)) return true;
  const series = row.contents.filter(({ kind }) => kind === "series");
  const held =
    series.length > 0
      ? series.flatMap((work) => (work.seasons?.length ? work.seasons : seasons))
      : readCaseText(row.title).seasons;
  return Array.isArray(held) ? held.some((season) => seasons.includes(season)) : held === "all";
}

function hasFormat(row: Searchable, format: Format): boolean {
  return [row.format ?? row.preferredFormat ?? format, ...(row.extraFormats ?? [])].includes(
    format,
  );
}

/** A title that is not there in the format stays, as the copies that there are. */
function preferFormat<Row extends Searchable>(all: Found<Row>[], format: Format): Found<Row>[] {
  const keyOf = ({ row }: Found<Row>): string => contentsKey(row.contents) || titleKey(row.title);
  const inFormat = new Set(all.filter(({ row }) => hasFormat(row, format)).map(keyOf));
  if (inFormat.size === 0) return all;
  return all.filter(
    (found) =>
      hasFormat(found.row, format) ||
      (found.match.source !== details && !inFormat.has(keyOf(found))),
  );
}

export function searchShelf<Row extends Searchable>(
  { index, facts }: { index: ShelfIndex; facts: FactsByWork },
  rows: readonly Row[],
  text: string,
): SearchResult<Row> {
  const barcode = readBarcode(text).value;
  if (barcode !== null || text.trim() === "") {
    const found = barcode === null ? rows : rows.filter((row) => row.barcode === barcode);
    return {
      rows: found,
      exact: found.length > 0,
      reasonFor: () => (barcode ? "Same barcode" : ""),
    };
  }

  const typed = readCaseText(text);
  const { format, edition } = copyNamed(typed);
  const hasEdition = ({ row }: Found<Row>): number =>
    Number(edition !== null && titleKey(row.edition ?? "").includes(titleKey(edition)));

  function ranked(matches: MatchesById): Found<Row>[] {
    const found: Found<Row>[] = [];
    for (const row of matches.size > 0 ? rows : []) {
      const match = matches.get(row.id);
      if (match) found.push({ row, match });
    }
    return found.sort((a, b) => b.match.score - a.match.score || hasEdition(b) - hasEdition(a));
  }

  const withEveryWord = index.exactMatches(typed);
  const matches = withEveryWord.size > 0 ? withEveryWord : index.closeMatches(typed);
  const all = ranked(matches);
  const asNamed = all.filter((found) => hasYear(found, typed) && hasSeason(found, typed));
  const best = asNamed.length > 0 ? asNamed : all;
  const exact = withEveryWord.size > 0 && asNamed.length > 0;

  return {
    rows: (format ? preferFormat(best, format) : best).map(({ row }) => row),
    exact,
    reasonFor(row) {
      const match = matches.get(row.id);
      const reasons = [
        format && !hasFormat(row, format) && formatReason(row),
        match && textReason(row, facts, match, typed),
      ];
      return reasons.filter(Boolean).join(". ");
    },
  };
}
