import type { Item } from "../item";
import { type Finding, gatherEvidence, TITLE } from "./finding";
import { HABIT_FINDERS } from "./habit-findings";
import { VALUE_FINDERS } from "./value-findings";

const SHOWN = { least: 3, most: 5 };
/** Below this, a finding only makes up the number. */
const NOTEWORTHY = 0.25;

/** Everything that the figures support, most unusual first. */
export function allFindings(items: readonly Item[], today: string): Finding[] {
  const evidence = gatherEvidence(items, today);
  if (!evidence) return [];
  return [...VALUE_FINDERS, ...HABIT_FINDERS]
    .flatMap((finder) => finder(evidence) ?? [])
    .sort((a, b) => b.surprise - a.surprise);
}

/** The best three to five, or all that a very small shelf supports. */
export function bestFindings(items: readonly Item[], today: string): Finding[] {
  return allFindings(items, today)
    .filter(({ surprise }, rank) => rank < SHOWN.least || surprise >= NOTEWORTHY)
    .slice(0, SHOWN.most);
}

export function withTitle(sentence: string, { items: [first] }: Finding): string {
  return sentence.split(TITLE).join(first?.title);
}
