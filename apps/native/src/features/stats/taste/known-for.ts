import { numeral } from "@/lib/locale";
import { isKnown, type Part, type Total } from "@shelf/rules/statistics/figures";
import type { MeasureName } from "@shelf/rules/statistics/measures";

import { exactFigure } from "../figures/figure-words";

/** What a breakdown of a count leaves out: "Known for 412 of 430 films". Undefined if nothing. */
export function knownFor(
  parts: readonly Part[],
  whole: Total,
  measure: MeasureName,
): string | undefined {
  const unknown = parts.find((part) => !isKnown(part))?.outOf;
  return unknown
    ? `Known for ${numeral(whole.outOf - unknown)} of ${exactFigure(whole, measure)}`
    : undefined;
}
