import { readCaseText } from "@shelf/rules/case-text";
import { ROMAN_NUMERALS } from "@shelf/rules/numerals";

const OTHER_NUMERAL = new Map(
  [...ROMAN_NUMERALS].flatMap(([roman, value]): [string, string][] => [
    [roman, `${value}`],
    [`${value}`, roman],
  ]),
);

/** How a seller may have written a typed title: with no article, format or year, and "II" for "2". */
export function otherSpellings(typed: string): string[] {
  const title = readCaseText(typed)
    .title.toLowerCase()
    .replace(/^(the|an?) /, "");
  const spellings = new Set([
    title,
    title.replace(/(?<= )[\p{L}\d]+/gu, (word) => OTHER_NUMERAL.get(word) ?? word),
    title.replaceAll("-", ""),
    title.replaceAll(" ", ""),
  ]);
  return [...spellings].filter((spelling) => spelling && spelling !== typed.toLowerCase());
}
