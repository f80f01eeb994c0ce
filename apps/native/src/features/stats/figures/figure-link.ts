import { router } from "expo-router";

import { haptic } from "@/lib/haptics";
import type { Figure } from "@shelf/rules/statistics/figures";
import { GROUPING_NAMES } from "@shelf/rules/statistics/groupings";
import { type MeasureName, MEASURES } from "@shelf/rules/statistics/measures";
import type { Where } from "@shelf/rules/statistics/selection";

export type FigureParams = Where & Partial<Record<"measure" | "currency" | "name", string>>;

function groupsIn(where: Where = {}): Where {
  return Object.fromEntries(
    GROUPING_NAMES.flatMap((by) => (typeof where[by] === "string" ? [[by, where[by]]] : [])),
  );
}

/** Opens the items behind a figure. `name` is that of its group, if it has one. */
export function openFigure({ measure, currency, where }: Figure, name?: string): void {
  haptic("tap");
  router.push({
    pathname: "/stats/items",
    params: { measure, currency, ...groupsIn(where), ...(name && { name }) },
  });
}

/** The figure that an address names, if it names one. */
export function linkedFigure({
  measure = "",
  currency = "",
  ...where
}: FigureParams): Figure | undefined {
  if (!Object.keys(MEASURES).includes(measure) || !/^[A-Z]{3}$/.test(currency)) return undefined;
  return { measure: measure as MeasureName, currency, where: groupsIn(where) };
}
