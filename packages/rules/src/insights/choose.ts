import { type Finder, type Finding, type InsightInputs, summariseShelf } from "./finding";
import { concentration, insurance, lent, unvalued, worn } from "./insurance";
import { forSale, spareItems } from "./marketplace";
import { PLAIN_FACTS } from "./plain-facts";
import { cheaperStore, likelyTypo, pace } from "./spending";
import { unwatched } from "./unwatched";

/** Each says what to do, and the most pressing comes first. */
const ADVICE = [
  likelyTypo,
  forSale,
  spareItems,
  lent,
  unwatched,
  cheaperStore,
  pace,
  insurance,
  unvalued,
  worn,
  concentration,
];

const SMALL_SHELF = { items: 30, findings: 3 };

/** All the advice that a shelf supports. Plain facts fill in on a small shelf, or where there is none. */
export function findingsFor(inputs: InsightInputs): Finding[] {
  const summary = summariseShelf(inputs);
  if (!summary) return [];
  const find = (finders: Finder[]): Finding[] => finders.flatMap((finder) => finder(summary) ?? []);
  const advice = find(ADVICE);
  const wanted = inputs.shelf.items.length < SMALL_SHELF.items ? SMALL_SHELF.findings : 1;
  return advice.length >= wanted ? advice : [...advice, ...find(PLAIN_FACTS)].slice(0, wanted);
}
