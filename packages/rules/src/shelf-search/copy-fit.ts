// Whether a row whose words match is also the very copy that was named: its year, number, season and format.
import { type CaseText, readCaseText } from "../case-text";
import { contentsKey, isSet } from "../contents";
import type { Format } from "../media";
import { titleKey, titleWords } from "../title-key";
import { neededWords } from "../title-search/typed-words";
import { commonForm } from "../title-search/vocabulary";
import type { Match } from "./shelf-index";
import { details, isNumeral, type Searchable } from "./texts";

export interface Found<Row = Searchable> {
  row: Row;
  match: Match;
  score: number;
}

/** A disc often carries the year before or after TMDB's, and a season any year after its series'. */
function hasYear({ row, match }: Found, year: number): boolean {
  if (row.year === null || Math.abs(row.year - year) <= 1 || match.text.includes(`${year}`))
    return true;
  return row.contents.some((work) => {
    const later = year - (work.year ?? year);
    return later >= -1 && (later <= 1 || work.kind === "series");
  });
}

/** A series with no seasons is there whole. Any other row may name them in its title. */
function hasSeason({ contents, title }: Searchable, wanted: number[]): boolean {
  const series = contents.filter(({ kind }) => kind === "series");
  const held =
    series.length > 0
      ? series.flatMap(({ seasons }) => (seasons?.length ? seasons : wanted))
      : readCaseText(title).seasons;
  return Array.isArray(held) ? held.some((season) => wanted.includes(season)) : held === "all";
}

/** Any other last word may be half typed, but "Rocky II" is not the start of "Rocky III". */
function hasOnlyLongerNumber(text: string, typed: string): boolean {
  const numerals = titleWords(text).filter(isNumeral);
  return (
    numerals.some((word) => word.startsWith(typed)) &&
    !numerals.map(commonForm).includes(commonForm(typed))
  );
}

export function asNamed<Row extends Searchable>(
  all: Found<Row>[],
  { year, seasons, words }: CaseText,
): Found<Row>[] {
  const last = neededWords(words).slice(1).pop()?.key ?? "";
  const endsInNumber = isNumeral(last);
  return all.filter(
    (found) =>
      (year === null || hasYear(found, year)) &&
      (!Array.isArray(seasons) || hasSeason(found.row, seasons)) &&
      !(endsInNumber && hasOnlyLongerNumber(found.match.text, last)),
  );
}

/** Added to a match's score. "Trilogy" lifts a set, and the rest settles between copies of one title. */
export function copyBoost(
  row: Searchable,
  { parts, seasons }: CaseText,
  edition: string | null,
): number {
  const seasonCount = seasons === null ? 0 : (row.contents[0]?.seasons?.length ?? 0);
  return (
    0.3 * Number(parts !== null && isSet(row)) +
    0.01 * Number(edition !== null && titleKey(row.edition ?? "").includes(titleKey(edition))) +
    0.0001 * (seasons === "all" ? seasonCount : -seasonCount)
  );
}

/** A wish for any format has them all. */
export function hasFormat(row: Searchable, format: Format): boolean {
  return (
    (row.format ?? row.preferredFormat ?? format) === format || !!row.extraFormats?.includes(format)
  );
}

/** A title that is not there in the format stays, as the copies that there are. */
export function preferFormat<Row extends Searchable>(
  all: Found<Row>[],
  format: Format,
): Found<Row>[] {
  const keyOf = (row: Row): string => contentsKey(row.contents) || titleKey(row.title);
  const inFormat = all.filter(({ row }) => hasFormat(row, format));
  const titles = new Set(inFormat.map(({ row, match }) => match.source !== details && keyOf(row)));
  if (inFormat.length === 0) return all;
  return all.filter(
    ({ row, match }) =>
      hasFormat(row, format) || (match.source !== details && !titles.has(keyOf(row))),
  );
}
