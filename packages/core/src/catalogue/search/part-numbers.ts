import { titleWords } from "@shelf/rules/title-key";
import { commonForm, isDistinctive } from "@shelf/rules/title-search/vocabulary";

import type { IndexedFranchise, IndexedWork } from "./entries";

function distinctiveForms(title: string): string[] {
  return titleWords(title).filter(isDistinctive).map(commonForm);
}

/** The digit that follows the franchise's name in a title, or 0. */
function numberInTitle(name: string[], title: string): number {
  const words = distinctiveForms(title);
  const number = name.every((word, at) => words[at] === word) ? Number(words[name.length]) : 0;
  return number < 10 ? number : 0;
}

/**
 * A part keeps the number in its title, and the others take the rest in order of release. So
 * "Star Wars: Episode I" is 1, and the film of 1977 is 4.
 */
export function partsByNumber({ title, parts }: IndexedFranchise): Map<number, IndexedWork> {
  const name = distinctiveForms(title);
  const byNumber = new Map<number, IndexedWork>();
  const unnumbered = parts.filter((part) => {
    const number = numberInTitle(name, part.title);
    const isItsOwn = number > 0 && !byNumber.has(number);
    if (isItsOwn) byNumber.set(number, part);
    return !isItsOwn;
  });
  let next = 1;
  for (const part of unnumbered) {
    while (byNumber.has(next)) next += 1;
    byNumber.set(next, part);
  }
  return byNumber;
}
