// A sentence keeps its figures and names apart from its words, so a language model sees only the words.
import { showCount } from "../money";

/** The sentences are English, and so are their numbers. */
export const LOCALE = "en-US";

const MAX_WORDING_LENGTH = 400;
const PLACEHOLDER = /\[[A-Z]+\]/g;
const QUANTITY =
  /[\p{N}\p{Sc}%[\]]|\b(zero|one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|\w+teen|(twen|thir|for|fif|six|seven|eigh|nine)ty|(dozen|hundred|thousand|million|billion|third|quarter|fifth|tenth)s?|half|halved|twice|(doubl|tripl|quadrupl)ed?|\w+fold)\b/gu;

export interface Sentence {
  /** Such as "You paid [PRICE] for [TITLE]." */
  template: string;
  /** One for each placeholder, in order. */
  values: string[];
}

/** In the template, `${{ title }}` makes a placeholder, and a plain string is more words. */
export function say(
  words: TemplateStringsArray,
  ...inserts: (string | Record<string, string>)[]
): Sentence {
  const texts = inserts.map((insert) =>
    typeof insert === "string" ? insert : `[${Object.keys(insert).join().toUpperCase()}]`,
  );
  return {
    template: words.map((word, at) => word + (texts[at] ?? "")).join(""),
    values: inserts.flatMap((insert) => (typeof insert === "string" ? [] : Object.values(insert))),
  };
}

export function fillIn({ template, values }: Sentence): string {
  let next = 0;
  return template.replace(PLACEHOLDER, () => values[next++] ?? "");
}

/** Whether a rewording has the same placeholders in the same order, and no quantity of its own. */
export function isFaithful(wording: string, template: string): boolean {
  const quantitiesIn = (text: string): string[] =>
    text.replace(PLACEHOLDER, " ").toLowerCase().match(QUANTITY) ?? [];
  return (
    wording.length <= MAX_WORDING_LENGTH &&
    `${wording.match(PLACEHOLDER)}` === `${template.match(PLACEHOLDER)}` &&
    quantitiesIn(wording).every((quantity) => quantitiesIn(template).includes(quantity))
  );
}

export function counted(count: number, noun = ""): string {
  const numeral = showCount(count, LOCALE);
  return noun ? `${numeral} ${noun}${count === 1 ? "" : "s"}` : numeral;
}

/** The words that agree with a list's length. */
export function agree({ length }: readonly unknown[], one: string, many: string): string {
  return length === 1 ? one : many;
}

/** "a, b or c". */
export function eitherOf(words: readonly string[]): string {
  return [words.slice(0, -1).join(", "), words.at(-1)].filter(Boolean).join(" or ");
}

/** Rounded, but never to 0% or 100% unless it is exactly that. */
export function percent(part: number, whole: number): string {
  const rounded = Math.round((100 * part) / whole);
  const exact = part === 0 || part === whole;
  return `${exact ? rounded : Math.min(99, Math.max(1, rounded))}%`;
}
