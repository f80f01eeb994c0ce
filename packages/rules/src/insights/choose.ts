import type { Item } from "../item";
import { type Finding, summariseShelf, TITLE } from "./finding";
import { HABIT_FINDERS } from "./habit-findings";
import { VALUE_FINDERS } from "./value-findings";

const SHOWN = { least: 3, most: 5 };
/** Below this, a finding is shown only to reach the minimum. */
const MIN_SCORE = 0.25;

/** Everything that the figures support, most unusual first. */
export function allFindings(items: readonly Item[], today: string): Finding[] {
  const summary = summariseShelf(items, today);
  if (!summary) return [];
  return [...VALUE_FINDERS, ...HABIT_FINDERS]
    .flatMap((finder) => finder(summary) ?? [])
    .sort((a, b) => b.score - a.score);
}

/** The best three to five, or all that a very small shelf supports. */
export function bestFindings(items: readonly Item[], today: string): Finding[] {
  return allFindings(items, today)
    .filter(({ score }, rank) => rank < SHOWN.least || score >= MIN_SCORE)
    .slice(0, SHOWN.most);
}

export function withTitle(sentence: string, { title, items: [first] }: Finding): string {
  return sentence.split(TITLE).join(title ?? first?.title);
}
