import { TITLE } from "./finding";

const MAX_WORDING_LENGTH = 400;
const SMALL_NUMBERS = "zero one two three four five six seven eight nine ten eleven twelve".split(
  " ",
);
const NUMBER_WORDS = new RegExp(
  `\\b(${SMALL_NUMBERS.join("|")}|(thir|four|fif|six|seven|eigh|nine)teen|(twen|thir|for|fif|six|seven|eigh|nine)ty|(dozen|hundred|thousand|million|billion|third|quarter|fifth|tenth)s?|half|halved|twice|(doubl|tripl|quadrupl)ed?|\\w+fold)\\b`,
  "g",
);
const NUMERALS = /(\p{Sc}\s?)?(\d+(?:,\d{3})*(?:\.\d+)?)(\s?%|\s?per ?cent|[km]\b)?/gu;

/** Each number with its unit, however it is spelled: "$12.00" and "$12" are the same claim. */
function numbersIn(sentence: string): string[] {
  const text = sentence.toLowerCase();
  const numerals = [...text.matchAll(NUMERALS)].map(([, sign = "", digits = "", unit = ""]) =>
    [sign, Number(digits.replace(/,/g, "")), unit.replace(/per ?cent/, "%")]
      .join("")
      .replace(/\s/g, ""),
  );
  const words = (text.match(NUMBER_WORDS) ?? []).map((word) =>
    SMALL_NUMBERS.includes(word) ? String(SMALL_NUMBERS.indexOf(word)) : word,
  );
  return [...numerals, ...words];
}

/** Whether a rewording brings no number of its own, and leaves a place for the title if one is due. */
export function isFaithful(wording: string, sentence: string): boolean {
  const known = new Set(numbersIn(sentence));
  return (
    wording.length <= MAX_WORDING_LENGTH &&
    wording.includes(TITLE) === sentence.includes(TITLE) &&
    !/[[\]]/.test(wording.split(TITLE).join("")) &&
    numbersIn(wording).every((number) => known.has(number))
  );
}
