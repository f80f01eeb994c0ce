import {
  breakdownOf,
  type Contribution,
  contributionsTo,
  type Figure,
  type Part,
  type Total,
  totalOf,
} from "./figures";
import type { MeasureName } from "./measures";
import type { Shelf } from "./owned-works";

const TOP_COUNT = 10;

/** What Stats shows under its total and its pie. */
export interface ValueSummary extends Record<"spent" | "averageValue" | "gain", Total> {
  conditions: Part[];
  spendingByYear: Part[];
  /** Without any that is worth nothing. */
  mostValuable: Contribution[];
}

export function valueSummaryOf(
  shelf: Shelf,
  { currency, where }: Omit<Figure, "measure">,
): ValueSummary {
  const figure = (measure: MeasureName): Figure => ({ measure, currency, where });
  return {
    spent: totalOf(shelf, figure("spent")),
    averageValue: totalOf(shelf, figure("averageValue")),
    gain: totalOf(shelf, figure("gain")),
    conditions: breakdownOf(shelf, figure("count"), "condition"),
    spendingByYear: breakdownOf(shelf, figure("spent"), "yearBought"),
    mostValuable: contributionsTo(shelf, figure("value"), TOP_COUNT).filter(
      (each) => each.figure > 0,
    ),
  };
}
