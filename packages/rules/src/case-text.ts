import { foldLetters, WORDINGS } from "./case-wording";
import { CONTENTS_WORDINGS, type Selection } from "./contents-wording";
import { MAX_LENGTH } from "./limits";
import type { Format } from "./media";
import { NUMBER_WORDS } from "./numerals";
import { titleWords } from "./title-key";
import { readWorkLink, type WorkLink } from "./work-link";

/** How many lines of a pasted list one request matches. */
export const LINES_PER_MATCH = 25;

export interface CaseWord {
  key: string;
  /** It seems to describe the copy, so a work need not have it in its title. One still may. */
  optional: boolean;
}

interface Label {
  text: string;
  format?: Format;
  isEdition?: boolean;
  isNumbered?: boolean;
}

/** What someone typed from a disc's case, taken apart. Any piece may yet belong to the title. */
export interface CaseText {
  /** The likeliest title. */
  title: string;
  /** The title with whatever might belong to it: the end of "Class of 1984" or "Open Season 2". */
  longTitle: string;
  /** Each title of "Face/Off / Snake Eyes (1998)". Empty unless there may be several. */
  titles: string[];
  year: number | null;
  seasons: Selection | null;
  /** Of a franchise, counted in order of release. */
  parts: Selection | null;
  /** The wording that gave the seasons or the parts: "The Complete First Season", "trilogy". */
  contentsWording: string;
  /** The words in brackets or after a format that are no known wording, as in "Dune (Lynch)". */
  remark: string;
  words: CaseWord[];
  labels: Label[];
  link: WorkLink | null;
}

export interface CopyNamed {
  format: Format | null;
  edition: string | null;
}

interface Span {
  start: number;
  end: number;
}

const BRACKETED = /[([{][^()[\]{}]*(?:\([^()]*\)[^()[\]{}]*)?(?:[)\]}]|$)/g;
const YEAR = /\b(?:18[89]|19\d|20[0-3])\d\b/g;
const STOP_WORDS = new Set(["the", "a", "an", "and", "on", "in"]);
const SPACED = [/\s[/|]\s|;\s/, /\s\+\s/];
const UNSPACED = /[/+]/;
/** By the wording beside them. The first that occurs divides a list of titles. */
const SEPARATORS = {
  seasons: SPACED,
  none: [...SPACED, UNSPACED],
  parts: [...SPACED, UNSPACED, /,\s|\s&\s/, /\sand\s/i],
};

function spanOf(match: RegExpExecArray): Span {
  return { start: match.index, end: match.index + match[0].length };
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
    .replace(/^[\s\-–—:,;|/+]+|[\s\-–—:,;|/+([]+$/g, "")
    .replace(/^(.+), (the|an?)$/i, "$2 $1");
}

function hasTitleWords(text: string): boolean {
  return titleWords(text).some((word) => !STOP_WORDS.has(word));
}

/** "1917 4K" and "The Final Cut" are wording throughout. Then the first of the spans is the title. */
function withoutTitleSpan(text: string, spans: Span[]): Span[] {
  const [title] = spans;
  if (!title || hasTitleWords(blankOut(text, spans))) return spans;
  return spans.filter((span) => span.end <= title.start || span.start >= title.end);
}

/** Once one of these spans has followed a title, the rest is a shop's list of actors and genres. */
function restAfter(bareTitle: string, spans: Span[]): Span {
  const starts = spans
    .map(({ start }) => start)
    .filter((start) => hasTitleWords(bareTitle.slice(0, start)));
  return { start: Math.min(bareTitle.length, ...starts), end: bareTitle.length };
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

function findLabels(text: string, folded: string): (Label & Span)[] {
  return WORDINGS.flatMap(({ pattern, ...kind }) =>
    [...folded.matchAll(pattern)]
      .map(spanOf)
      .map(({ start, end }) => ({ start, end, ...kind, text: text.slice(start, end) })),
  );
}

function findContents(
  folded: string,
  labels: (Label & Span)[],
): (Span & { of: "seasons" | "parts"; selection: Selection })[] {
  const editions = labels.filter((label) => label.isEdition);
  const rest = blankOut(
    folded,
    labels.filter((label) => !label.isEdition),
  );
  // The last word of "Criterion Collection" names no set.
  const endsEdition = ({ start, end }: Span): boolean =>
    editions.some((edition) => edition.start < start && edition.end === end);
  return CONTENTS_WORDINGS.flatMap(({ of, pattern, read }) =>
    [...rest.matchAll(pattern)].flatMap((match) => {
      const [span, selection] = [spanOf(match), read(match[1] ?? "")];
      return !selection || (selection === "all" && endsEdition(span))
        ? []
        : { ...span, of, selection };
    }),
  );
}

function splitTitles(list: string, separators: RegExp[]): string[] {
  const separator = separators.find((pattern) => pattern.test(list));
  const titles = separator ? list.split(separator).map(tidy).filter(hasTitleWords) : [];
  return titles.length > 1 ? titles : [];
}

export function readCaseText(typed: string): CaseText {
  const text = typed
    .slice(0, MAX_LENGTH.searchQuery)
    .replace(/\/season\//, " season ")
    .replace(/[\s_]+/g, " ")
    .trim();
  const folded = foldLetters(text);
  const labels = findLabels(text, folded);
  const contents = findContents(folded, labels);
  const brackets = [...text.matchAll(BRACKETED)].map(spanOf);
  // A number that opens the text is the title's own ("2001: A Space Odyssey") unless a dash follows,
  // or it is a set's.
  const years = [...folded.matchAll(YEAR)]
    .filter((match) => match.index > 0 || contents.length > 0 || /^\d+ - /.test(folded))
    .slice(-1)
    .map(spanOf);

  const formats = labels.filter((label) => label.format);
  const byPlace = (spans: Span[]): Span[] => spans.sort((a, b) => a.start - b.start);
  const unread = blankOut(text, [...labels, ...contents, ...years]);
  const wording = withoutTitleSpan(text, [
    // A title may be all in brackets: "[REC] trilogy".
    ...brackets.filter(({ start, end }) => start === 0 && hasTitleWords(unread.slice(0, end))),
    ...byPlace([...labels.filter((label) => !label.format), ...contents, ...years]),
    ...byPlace([...formats, ...brackets]),
  ]);
  const isWording = (span: Span): boolean => wording.includes(span);
  const packaging = [...formats, ...brackets].filter(isWording);
  const [year, named] = [years.find(isWording), contents.find(isWording)];
  const bareTitle = blankOut(text, wording);

  // Each title of a list keeps its own year and seasons.
  const isYear = ({ start, end }: Span): boolean => /^\W?\d{4}\W?$/.test(text.slice(start, end));
  const seasons: Span[] = contents.filter((span) => span.of === "seasons" && isWording(span));
  const list = blankOut(text, [
    ...wording.filter((span) => !isYear(span) && !seasons.includes(span)),
    restAfter(bareTitle, formats),
  ]);
  const titles = splitTitles(list, SEPARATORS[named?.of ?? "none"]);
  const titleEnds = titles.length > 0 ? formats : [...packaging, ...seasons];
  const optional = [...wording, restAfter(bareTitle, titleEnds)];
  const remark = wordsOf(unread, optional).filter((word) => word.optional);
  const numbered = labels.filter((label) => label.isNumbered && isWording(label));

  return {
    title: tidy(blankOut(text, optional)),
    longTitle: tidy(blankOut(text, packaging)),
    titles,
    year: year ? Number(text.slice(year.start, year.end)) : null,
    seasons: named?.of === "seasons" ? named.selection : null,
    parts: named?.of === "parts" ? named.selection : null,
    contentsWording: named ? text.slice(named.start, named.end) : "",
    remark: remark.map((word) => word.key).join(" "),
    words: wordsOf(blankOut(text, numbered), optional),
    labels: labels.filter(isWording),
    link: readWorkLink(text),
  };
}

/** "Sam Fuller's The Big Red One - Restored" gives "The Big Red One" and "Restored". */
export function clausesOf(title: string): string[] {
  return title.replace(/^\S+ \S+['’]s /, "").split(/:\s|\s[-–—]\s/);
}

/** Leaves text of mixed case as it is. */
export function capitalised(text: string): string {
  if (text !== text.toLowerCase() && text !== text.toUpperCase()) return text;
  return text
    .toLowerCase()
    .replace(/(?:^|[\s-])(?:[ivx]+\b|\p{L})/gu, (start) => start.toUpperCase());
}

/** Whether what looked like wording is this title's own, as "Season 2" is of "Open Season 2". */
export function isInTitle(wording: string, title: string): boolean {
  const inDigits = (text: string) => titleWords(text).map((word) => NUMBER_WORDS.get(word) ?? word);
  const key = inDigits(wording).join("");
  return inDigits(title).some((_, from, words) => words.slice(from).join("").startsWith(key));
}

/** The format and edition that the text names, leaving out what belongs to this work's title. */
export function copyNamed({ labels }: CaseText, workTitle = ""): CopyNamed {
  const ofTheCopy = labels.filter(({ text }) => !isInTitle(text, workTitle));
  const editions = ofTheCopy
    .filter((label) => label.isEdition)
    .map(({ text }) => capitalised(text));
  return {
    format: ofTheCopy.find((label) => label.format)?.format ?? null,
    edition: [...new Set(editions)].join(", ").slice(0, MAX_LENGTH.edition).trim() || null,
  };
}
