import type { Option } from "@/ui/option";
import { breakdownOf, totalOf } from "@shelf/rules/statistics/figures";
import { type GroupingName, GROUPING_NAMES, GROUPINGS } from "@shelf/rules/statistics/groupings";
import { type MeasureName, MEASURES } from "@shelf/rules/statistics/measures";
import type { Where } from "@shelf/rules/statistics/selection";

import type { Mark } from "../charts/mark";
import { coverage } from "../figures/figure-words";
import { marksOf } from "../figures/marks-of";
import { type Scope, worksMeasure } from "../figures/scope";

export const MEASURE_OPTIONS: Option<MeasureName>[] = [
  { value: "count", label: "Count" },
  ...Object.entries(MEASURES)
    .filter(([, { unit }]) => unit === "money" || unit === "minute")
    .map(([value, { label }]) => ({ value: value as MeasureName, label })),
];

export const GROUPING_OPTIONS: Option<GroupingName>[] = GROUPING_NAMES.flatMap((value) => {
  const { label } = GROUPINGS[value];
  return label ? [{ value, label }] : [];
});

export interface Explored {
  marks: Mark[];
  /** What the bars leave out, and why they may add up to more than the whole. */
  note: string;
}

/** `within` is the bar that is being split. */
export function explore(
  scope: Scope,
  chosen: MeasureName,
  by: GroupingName,
  within?: { where: Where; name: string },
): Explored {
  const where: Where = { ...scope.where, ...within?.where };
  // Genres and people are counted through contents, and the rest by item.
  const ofWorks = GROUPING_NAMES.some(
    (name) => (name === by || where[name]) && "ofWork" in GROUPINGS[name],
  );
  const works = worksMeasure(scope.shelf);
  const measure = chosen === "count" && ofWorks ? works : chosen;
  const figure = { measure, currency: scope.currency, where };

  const total = totalOf(scope.shelf, figure);
  const parts = breakdownOf(scope.shelf, figure, by);
  const overlap = parts.reduce((sum, { outOf }) => sum + outOf, 0) > total.outOf;
  const notes = [
    measure === "works" && "Counts films and series.",
    total.known < total.outOf && `${coverage(total, measure, works)}.`,
    overlap &&
      total.known > 0 &&
      `${"ofItem" in MEASURES[measure] ? "An item" : "A title"} that belongs under several of these counts in full under each.`,
  ];
  return {
    marks: marksOf(
      parts.filter(({ known }) => known > 0),
      figure,
      by,
      within?.name,
    ),
    note: notes.filter(Boolean).join(" "),
  };
}
