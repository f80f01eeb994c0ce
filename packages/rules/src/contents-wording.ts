// Wording that says which seasons of a series, or which parts of a franchise, are in the case.
import { anyOf } from "./case-wording";
import { MAX_SEASON } from "./limits";
import { CARDINALS, NUMBER_WORDS, ORDINALS, ROMAN_NUMERALS } from "./numerals";

/** Which seasons or parts are meant. Numbers are distinct and rising. */
export type Selection = number[] | "all" | "last";

interface ContentsWording {
  of: "seasons" | "parts";
  pattern: RegExp;
  /** Takes the pattern's group. Null when the numbers make no sense. */
  read: (numbers: string) => Selection | null;
}

function range(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, at) => first + at);
}

/** The numbers that a selection means, given those that exist. Named ones need not exist. */
export function selected(selection: Selection, existing: number[]): number[] {
  if (selection === "all") return existing;
  return selection === "last" ? existing.slice(-1) : selection;
}

const wordsOf = (numbers: Map<string, number>): string => [...numbers.keys()].join("|");
const TENS = "(?:(?:twenty|thirty) )?";
const CARDINAL = `(?:\\d{1,3}|${TENS}(?:${wordsOf(CARDINALS)})|${wordsOf(ROMAN_NUMERALS)})`;
const ORDINAL = `(?:\\d{1,2}(?:st|nd|rd|th|e|eme|ere|a|\\.)|${TENS}(?:${wordsOf(ORDINALS)}))`;
const PART = `(?:\\d{1,2}|${wordsOf(ROMAN_NUMERALS)})`;

const TO = "-|to|thru|through|bis|a";
const JOIN = `\\s?(?:,\\s?(?:and|&)|[-,&+]|\\b(?:${TO}|and|und|et|y)\\b)\\s?`;
/** Spaces alone join numbers only in a count from one: "1 2 3". */
const COUNTING = "1\\s2(?:\\s[3-9])+";
const SEASON =
  "(?:seasons?|s[sz]n|series|staffeln?|saisons?|temporadas?|stagion[ei]|seizoen|s[ae_]song?)";
const COMPLETE = "(?:(?:the|die|la) )?(?:(?:complete|official|entire|full|komplette) )?";
const WHOLE =
  "(?:(?:the|la|die) )?(?:(?:complete|ultimate|definitive|essential|original|entire) )?";
const FILMS = "(?:movies?|film[se]?|motion pictures?)";
const BOX = "(?:[ck]olle[ck]tion|coleccion|anthology|box(?:ed)? set|coffret)";

/** "1-3 & 5", "twenty-first", "I to III". */
function readList(list: string): number[] | null {
  const inDigits = list
    .replace(/(twenty|thirty)[ -]?([a-z]+)/g, (both, tens: string, unit: string) => {
      const [first = 0, second = Infinity] = [NUMBER_WORDS.get(tens), NUMBER_WORDS.get(unit)];
      return second < 10 ? `${first + second}` : both;
    })
    .replace(/[a-z]+/g, (word) => `${NUMBER_WORDS.get(word) ?? word}`);
  const runs = inDigits.matchAll(new RegExp(`(\\d+)(?:[a-z.]*(?:-| (?:${TO}) )\\D*(\\d+))?`, "g"));
  const numbers = [...runs].flatMap(([, first, last]) =>
    range(Number(first), Number(last ?? first)),
  );
  const isRising = numbers.every((number, at) => number > (numbers[at - 1] ?? -1));
  return isRising && (numbers.at(-1) ?? Infinity) <= MAX_SEASON ? numbers : null;
}

function wording(
  of: ContentsWording["of"],
  meaning: Selection | ContentsWording["read"],
  ...sources: string[]
): ContentsWording {
  const read = typeof meaning === "function" ? meaning : () => meaning;
  return { of, read, pattern: anyOf(...sources) };
}

function firstParts(count: number, names: string): ContentsWording {
  return wording("parts", range(1, count), `${WHOLE}(?:${FILMS} )?(?:${names})`);
}

/** Where several match, the first here says what is meant. */
export const CONTENTS_WORDINGS: ContentsWording[] = [
  wording(
    "seasons",
    readList,
    `${COMPLETE}${SEASON}:? #?(${COUNTING}|${CARDINAL}(?:${JOIN}(?:${SEASON} )?${CARDINAL})*)`,
  ),
  wording(
    "seasons",
    readList,
    `${COMPLETE}(${ORDINAL}(?:${JOIN}${ORDINAL})*)(?: (?:and|&) final| complete)? ${SEASON}`,
  ),
  wording("seasons", readList, "s(\\d\\d?(?:\\s?[-,&+]\\s?s?\\d\\d?)*)(?:e\\d+)?"),
  wording("seasons", "last", `${COMPLETE}(?:final|last) season`),
  wording(
    "seasons",
    "all",
    "(?:the )?(?:complete|entire|full|whole) (?:(?:original|classic|animated|tv|mini) )?(?:series|seasons)",
    "(?:the )?(?:tv|television|mini) (?:series|show)|all (?:\\d+ )?seasons",
    "(?:die )?komplette serie|(?:la )?serie complet[ae]|(?:l')?integrale de la serie",
  ),

  wording(
    "parts",
    readList,
    `(?!^)(?:(?:parts?|vol(?:ume)?s?|episodes?|chapters?|${FILMS}) )?(${COUNTING}|${PART}(?:${JOIN}${PART})+)`,
  ),
  wording(
    "parts",
    (count) => readList(`1-${count}`),
    `${WHOLE}(${CARDINAL})(?: ${FILMS} (?:${BOX}|set|pack|marathon|favou?rites)|-${FILMS}| (?:movies|films|pack))`,
  ),
  wording("parts", range(4, 6), "(?:the )?prequel trilogy"),
  wording("parts", range(7, 9), "(?:the )?sequel trilogy"),
  firstParts(2, "d(?:uo|i)log(?:y|ie|ia)|(?:double|twin) (?:feature|pack|bill)"),
  firstParts(3, "trilog(?:y|ie|ia)|triple (?:feature|pack|bill)"),
  firstParts(4, "(?:quadri|tetra)log(?:y|ie|ia)|quadruple feature"),
  firstParts(5, "pentalog(?:y|ie|ia)"),
  firstParts(6, "hexalog(?:y|ie|ia)"),
  wording(
    "parts",
    "all",
    `${WHOLE}(?:${FILMS} )?(?:${BOX}|saga|franchise)`,
    "(?:the )?complete(?: set|$)|(?:l')?integrale|komplett box|(?!^)set$",
  ),
];
