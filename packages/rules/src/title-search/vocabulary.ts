import { NUMBER_WORDS } from "../numerals";

/** Each spelling, and the one form under which its variants meet. */
const COMMON_FORMS = new Map<string, string>([
  ...[...NUMBER_WORDS].map(([word, value]): [string, string] => [word, `${value}`]),
  ["versus", "vs"],
  ["xmas", "christmas"],
  ["pt", "part"],
  ["volume", "vol"],
  ["ep", "episode"],
  ["doctor", "dr"],
  ["drive", "dr"],
  ["mister", "mr"],
  ["saint", "st"],
  ["street", "st"],
  ["brothers", "bros"],
  ["n", "and"],
]);

const weighing = (weight: number, words: string): [string, number][] =>
  words.split(" ").map((word) => [word, weight]);

const SMALL_WORDS = new Map([
  ...weighing(0.1, "the a an"),
  ...weighing(0.25, "and n of in on at to for with from or vs versus"),
  ...weighing(0.25, "part pt vol volume chapter episode ep movie film"),
  ...weighing(0.25, "le les du des et der das und partie teil"),
]);

/** The letter that each digit stands for inside a word: Se7en, M3GAN. */
const LETTERS_OF_DIGITS = "oizeasgvbg";

/** "II", "two" and "2nd" all give "2". Most words are their own common form. */
export function commonForm(word: string): string {
  const plain = /\d/.test(word)
    ? word
        .replace(/^(\d+)(?:st|nd|rd|th)$/, "$1")
        .replace(/^(\D+)(\d)(?=\D+$)/, (_, start, digit) => start + LETTERS_OF_DIGITS[digit])
    : word;
  return COMMON_FORMS.get(plain) ?? plain;
}

/** How much it matters that a word is missing: people drop and add the small ones freely. */
export function wordWeight(word: string): number {
  return SMALL_WORDS.get(word) ?? 1;
}

export function isDistinctive(word: string): boolean {
  return !SMALL_WORDS.has(word);
}

/** A letter for each word, with numerals as digits: "tlotr", "mi3". */
export function initialsOf(words: string[]): string {
  return words.map((word) => (/^[ivx]{2,}$/.test(word) ? commonForm(word) : word)[0]).join("");
}

/** The index term for initials. Capitals keep it apart from real words, even misspelt ones. */
export function initialsTerm(initials: string): string {
  return initials.slice(0, 3).toUpperCase();
}
