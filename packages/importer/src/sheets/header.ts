import type { Line } from "../table";
import { bareFormats } from "../values/formats";
import { isBlank } from "../values/words";
import { meaningsOfHeading, plainMeaning } from "./headings";
import { programOf } from "./programs";

/** A sheet may have its own title, notes and totals above its headings. */
const HEADER_WITHIN = 30;
const PROGRAM_SCORE = 1000;
const ENOUGH_ALONE = ["title", "originalTitle", "unused"] as const;

export interface Header {
  /** Its index among the lines. */
  at: number;
  headings: string[];
  score: number;
}

function scoreOf(headings: string[], others: Line[]): number {
  if (programOf(headings)) return PROGRAM_SCORE;
  const filled = headings.filter(Boolean);
  if (filled.length > 1 && filled.every(bareFormats)) return 1;
  const meanings = new Set(headings.flatMap((heading) => meaningsOfHeading(heading).slice(0, 1)));
  if (headings.some((heading) => plainMeaning(heading) === "title")) return meanings.size + 2;
  // "Film" heads a column of titles, but also fills a column of kinds.
  const isData =
    headings.some((heading) => /^[\d.,]+$/.test(heading)) ||
    others.some(({ cells }) => {
      const same = headings.filter((heading, at) => heading && heading === cells[at]?.trim());
      return same.length > 0 && same.length < filled.length;
    });
  if (isData) return 0;
  const isEnough = meanings.size > 1 || ENOUGH_ALONE.some((meaning) => meanings.has(meaning));
  return isEnough ? meanings.size : 0;
}

/** Headings in any language are words, where a column below holds only numbers. */
function headsNumbers(headings: string[], below: Line[]): boolean {
  if (below.length < 3 || headings.some((text) => /\d/.test(text) || isBlank(text))) return false;
  return headings.some((_, at) => below.every(({ cells }) => /^[\d., ]+$/.test(cells[at] ?? "")));
}

/** The line near the top that names the most columns. */
export function findHeader(lines: Line[]): Header | undefined {
  const top = lines.slice(0, HEADER_WITHIN);
  const width = ({ headings }: Header): number => headings.filter(Boolean).length;
  const candidates = top.map(({ cells }, at) => {
    const headings = cells.map((cell) => cell.trim());
    return {
      at,
      headings,
      score: scoreOf(headings, top) || Number(at === 0 && headsNumbers(headings, top.slice(1))),
    };
  });
  const isWide = candidates.filter((line) => width(line) > 1).length > top.length / 2;
  return candidates
    .filter((header) => header.score > (isWide && width(header) === 1 ? 1 : 0))
    .sort((a, b) => b.score - a.score || width(b) - width(a))[0];
}
