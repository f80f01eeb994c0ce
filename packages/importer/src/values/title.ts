import type { Format } from "@shelf/rules/media";

import { bareFormats } from "./formats";

/** What may follow a title: something in brackets, something after a dash or comma, or a last word. */
const ENDINGS = [
  /\s*[([]([^()[\]]+)[)\]]$/,
  /(?: [-–—|]|,) ((?:(?! [-–—|] )[^,()[\]]){2,30})$/,
  / (4K(?: UHD)?|DVD|VHS|Blu-?ray)$/i,
];
const YEAR = /\b(?:18|19|20)\d\d\b/;

export function isTotal(text: string): boolean {
  return /^(?:(?:grand |sub)?totals?|average|summe|gesamt)(?: (?:spent|paid|value|cost|items|films|movies))?(?::.*|[\s\d.,$£€]*)$/i.test(
    text,
  );
}

/** Not empty, a ruled line or a total. */
export function isTitle(text: string): boolean {
  return /[^-–—=_*~#.:|`\s]/.test(text) && !isTotal(text.trim());
}

/** Without links and bold type. */
export function withoutMarkdown(text: string): string {
  return text.replace(/\[([^[\]]+)\]\(http[^()]*\)|\*\*(\w[^*]*)\*\*/g, "$1$2");
}

/** Takes the year and formats off the end of "Alien (1979) [4K]". All else stays as written. */
export function splitTitle(text: string): { title: string; year?: number; formats: Format[] } {
  for (const ending of ENDINGS) {
    const { 1: words = "", index = 0 } = ending.exec(text) ?? { index: 0, 1: "" };
    const year = Number(YEAR.exec(words)?.[0]) || undefined;
    const besidesYear = words.replace(YEAR, "");
    const formats = bareFormats(besidesYear);
    if (index === 0 || (besidesYear && !formats)) continue;
    // The format is part of a longer wording: "Alien 4K Blu-ray", "Heat on DVD".
    if (/(?:[+/&]|\b(?:on|4K|UHD|HD))$/i.test(text.slice(0, index)) && !year) continue;
    const rest = splitTitle(text.slice(0, index));
    return { ...rest, year: year ?? rest.year, formats: [...rest.formats, ...(formats ?? [])] };
  }
  return { title: text, formats: [] };
}
