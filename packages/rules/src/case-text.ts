import { WORDINGS } from "./case-wording";
import { MAX_LENGTH } from "./limits";
import type { Format } from "./media";
import { titleKey, titleWords } from "./title-key";

/** How many lines of a pasted list one request matches. */
export const LINES_PER_MATCH = 25;

export interface CaseWord {
  key: string;
  /** It seems to describe the copy, so a film need not have it in its title. One still may. */
  optional: boolean;
}

interface Label {
  text: string;
  format?: Format;
  isEdition?: boolean;
}

/** What someone typed from a disc's case, taken apart. */
export interface CaseText {
  /** The likeliest title. */
  title: string;
  /** The title with whatever might belong to it: the year of "Class of 1984", say. */
  longTitle: string;
  year: number | null;
  words: CaseWord[];
  labels: Label[];
  tmdbId: number | null;
  imdbId: string | null;
}

export interface CopyNamed {
  format: Format | null;
  edition: string | null;
}

interface Span {
  start: number;
  end: number;
  /** Brackets and format names are packaging beyond much doubt; a bare year is not. */
  sure: boolean;
}

const BRACKETED = /[([{][^()[\]{}]*(?:\([^()]*\)[^()[\]{}]*)?(?:[)\]}]|$)/g;
const YEAR = /(?<![\p{L}\p{N}])(?:18[89]|19\d|20[0-3])\d(?![\p{L}\p{N}])/gu;
const STOP_WORDS = new Set(["the", "a", "an", "and", "on", "in"]);

function spanOf(match: RegExpExecArray, sure: boolean): Span {
  return { start: match.index, end: match.index + match[0].length, sure };
}

function blankOut(text: string, spans: Span[]): string {
  return spans.reduce(
    (rest, { start, end }) => rest.slice(0, start) + " ".repeat(end - start) + rest.slice(end),
    text,
  );
}

function tidy(title: string): string {
  return title
    .replace(/\s+/g, " ")
    .replace(/^[\s\-–—:,;|/+]+|[\s\-–—:,;|/+]+$/g, "")
    .replace(/^(.+), (the|an?)$/i, "$2 $1");
}

function hasTitleWords(text: string): boolean {
  return titleWords(text).some((word) => !STOP_WORDS.has(word));
}

/** "1917 4K" and "The Final Cut" match as packaging throughout: the likeliest piece is the title. */
function withoutTitleSpan(text: string, spans: Span[]): Span[] {
  if (hasTitleWords(blankOut(text, spans))) return spans;
  const [title] = [...spans].sort((a, b) => Number(a.sure) - Number(b.sure) || a.start - b.start);
  return spans.filter((span) => !title || span.end <= title.start || span.start >= title.end);
}

/** Once packaging has followed a title, the rest is a shop's list of actors and genres. */
function spansAfterTitle(text: string, spans: Span[]): Span[] {
  const bare = blankOut(text, spans);
  const starts = spans
    .filter(({ start, sure }) => sure && hasTitleWords(bare.slice(0, start)))
    .map(({ start }) => start);
  return starts.length > 0 ? [{ start: Math.min(...starts), end: text.length, sure: false }] : [];
}

function wordsOf(text: string, spans: Span[]): CaseWord[] {
  const cuts = [0, text.length, ...spans.flatMap(({ start, end }) => [start, end])];
  return cuts
    .sort((a, b) => a - b)
    .flatMap((from, at) => {
      const optional = spans.some(({ start, end }) => start <= from && from < end);
      return titleWords(text.slice(from, cuts[at + 1])).map((key) => ({ key, optional }));
    });
}

export function readCaseText(typed: string): CaseText {
  const text = typed
    .slice(0, MAX_LENGTH.searchQuery)
    .replace(/[\s_]+/g, " ")
    .trim();
  const labelled = WORDINGS.flatMap(({ pattern, ...meaning }) =>
    [...text.matchAll(pattern)].map((match) => ({
      ...meaning,
      ...spanOf(match, meaning.format !== undefined),
      text: match[0],
    })),
  );
  // A number that opens the text is the title's own ("2001: A Space Odyssey") unless a dash follows.
  const year = [...text.matchAll(YEAR)]
    .filter((match) => match.index > 0 || /^\d+ [-–—] /.test(text))
    .pop();
  const packaging = withoutTitleSpan(text, [
    ...labelled,
    ...[...text.matchAll(BRACKETED)].map((match) => spanOf(match, true)),
    ...(year ? [spanOf(year, false)] : []),
  ]);
  const spans = [...packaging, ...spansAfterTitle(text, packaging)];
  const sureSpans = spans.filter((span) => span.sure);
  const tmdbId = /(?:themoviedb\.org\/movie\/|\btmdb(?:id)?[:=-] ?)(\d{1,9})(?!\d)/i.exec(
    text,
  )?.[1];

  return {
    title: tidy(blankOut(text, spans)),
    longTitle: tidy(blankOut(text, sureSpans)),
    year: year && spans.some(({ start }) => start === year.index) ? Number(year[0]) : null,
    words: wordsOf(text, spans),
    labels: labelled.filter((label) => spans.includes(label)),
    tmdbId: Number(tmdbId) || null,
    imdbId: /\btt\d{7,9}\b/i.exec(text)?.[0].toLowerCase() ?? null,
  };
}

function capitalised(text: string): string {
  if (text !== text.toLowerCase() && text !== text.toUpperCase()) return text;
  return text.toLowerCase().replace(/(?:^|[\s-])\p{L}/gu, (start) => start.toUpperCase());
}

/** The format and edition that the text names, leaving out what belongs to this film's title. */
export function copyNamed({ labels }: CaseText, filmTitle = ""): CopyNamed {
  const titleRuns = titleWords(filmTitle).map((_, from, words) => words.slice(from).join(""));
  const ofTheCopy = labels.filter(
    ({ text }) => !titleRuns.some((run) => run.startsWith(titleKey(text))),
  );
  const editions = ofTheCopy
    .filter((label) => label.isEdition)
    .map(({ text }) => capitalised(text));
  return {
    format: ofTheCopy.find((label) => label.format)?.format ?? null,
    edition: [...new Set(editions)].join(", ").slice(0, MAX_LENGTH.edition).trim() || null,
  };
}
