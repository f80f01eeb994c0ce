import type { Meaning } from "@shelf/rules/imports";
import { IMPORT_LIMITS } from "@shelf/rules/limits";

import type { Line } from "../table";
import { looksLikeAmount } from "../values/amounts";
import { barcodeIn, imdbIdIn, tmdbIdIn, yearIn } from "../values/codes";
import { looksLikeDay } from "../values/days";
import { bareFormats, copyIn } from "../values/formats";
import { conditionIn, flagIn, isBlank, kindIn, statusIn, watchedIn } from "../values/words";
import { meaningsOfHeading, plainMeaning } from "./headings";

const VALUES_SAMPLED = 100;

const hasWords = (text: string): boolean => /\p{L}{2}/u.test(text);

/** Whether a cell is of the sort that a column holds. */
const FITS: Partial<Record<Meaning, (text: string) => unknown>> = {
  year: (text) => yearIn(text) && (!hasWords(text) || looksLikeDay(text)),
  imdbId: (text) => /tt\d{7}/.test(text) && imdbIdIn(text),
  // A score has at most two digits.
  tmdbId: (text) => /\d{3}/.test(text) && tmdbIdIn(text),
  barcode: (text) => text.length >= 11 && barcodeIn(text) !== undefined,
  format: (text) => copyIn(text).formats.length > 0,
  kind: kindIn,
  condition: conditionIn,
  purchaseDate: looksLikeDay,
  purchasePrice: looksLikeAmount,
  status: (text) => statusIn(text, "") ?? undefined,
  watched: (text) => watchedIn(text) !== undefined,
  season: (text) => /\d|complet|all/i.test(text),
  boxSet: (text) => hasWords(text) && flagIn(text) === undefined,
  store: hasWords,
  notes: hasWords,
};

/** Several columns can have these meanings. Of any other, a second column is not used. */
const REPEATABLE: Meaning[] = [
  "format",
  "edition",
  "barcode",
  "imdbId",
  "location",
  "tags",
  "status",
  "notes",
];

/** Undefined where any text would do. */
export function fits(meaning: Meaning, text: string): boolean | undefined {
  const test = FITS[meaning];
  return test && Boolean(test(text.trim().slice(0, 200)));
}

function valuesOf(lines: Line[], column: number): string[] {
  const values = lines.values().map(({ cells }) => cells[column]?.trim() ?? "");
  return values
    .filter((text) => !isBlank(text))
    .take(VALUES_SAMPLED)
    .toArray();
}

function share(values: string[], test: (text: string) => unknown): number {
  return values.filter(test).length / values.length || 0;
}

/** What a column holds, where its values alone leave no doubt. */
function meaningOfValues(values: string[]): Meaning | undefined {
  if (share(values, (text) => text.length <= 6 && yearIn(text)) > 0.7) return "year";
  if (share(values, (text) => bareFormats(text.split(" ")[0] ?? "")) > 0.7) return "format";
  const certain: Meaning[] = ["imdbId", "barcode", "kind", "condition", "purchasePrice"];
  return certain.find((meaning) => share(values, (text) => fits(meaning, text)) > 0.7);
}

function meaningOfDoubtful(heading: string, values: string[]): Meaning | undefined {
  const possible = meaningsOfHeading(heading);
  if (possible.includes("title") && meaningOfValues(values) === "kind") return "kind";
  const fitting = possible.find(
    (meaning) => share(values, (text) => fits(meaning, text) ?? true) >= 0.5,
  );
  if (fitting) return fitting;
  if (/^format/i.test(heading)) return "format";
  // A column of ticks under "Blu-ray" or "Steelbook".
  if (share(values, (text) => flagIn(text) !== undefined) > 0.7) {
    if (bareFormats(heading)) return "format";
    if (copyIn(heading).edition) return "edition";
  }
  // A year or an amount under an unknown heading may be anything: a disc's year, a list price.
  const found = meaningOfValues(values);
  return heading && (found === "year" || found === "purchasePrice") ? undefined : found;
}

/** The first column of words that mostly differ from row to row. */
function likeliestTitle(meanings: Meaning[], columns: string[][]): number {
  if (meanings.includes("originalTitle")) return meanings.indexOf("originalTitle");
  const counts = columns.map((values, at) =>
    meanings[at] === "unused" ? new Set(values.filter(hasWords)).size : -1,
  );
  const most = Math.max(0, ...counts);
  return Math.max(
    0,
    counts.findIndex((count) => count >= 0.8 * most),
  );
}

/** A column's meaning is in its heading, and in its values where the heading leaves a doubt. */
export function meaningsOf(headings: string[], lines: Line[]): Meaning[] {
  const columns = headings.map((_, at) => valuesOf(lines, at));
  const plain = headings.map(plainMeaning);
  const found = headings.map(
    (heading, at) => plain[at] ?? meaningOfDoubtful(heading, columns[at] ?? []),
  );
  // A filled column comes before an empty one, then a plain heading before a doubtful one,
  // then "Price paid" before "Price".
  const rank = (at: number): number =>
    (columns[at]?.length ? 4 : 0) +
    (plain[at] ? 2 : 0) +
    (/paid|purchas/i.test(headings[at] ?? "") ? 1 : 0);
  const ranked = [...found.keys()].sort((a, b) => rank(b) - rank(a));
  const meanings = found.map((meaning = "unused", at) =>
    REPEATABLE.includes(meaning) || ranked.find((other) => found[other] === meaning) === at
      ? meaning
      : "unused",
  );
  if (!meanings.includes("title")) meanings[likeliestTitle(meanings, columns)] = "title";
  return meanings;
}

export function widthOf(lines: Line[]): number {
  return lines.reduce(
    (most, { cells }) => Math.max(most, cells.findLastIndex((cell) => cell.trim()) + 1),
    0,
  );
}

export function meaningsWithoutHeadings(lines: Line[]): Meaning[] {
  const width = Math.min(widthOf(lines), IMPORT_LIMITS.columns);
  return meaningsOf(
    Array.from({ length: width }, () => ""),
    lines,
  );
}
