import { numeral } from "@/lib/locale";
import { FORMAT_OPTIONS } from "@/ui/option";
import { palette } from "@/ui/palette";
import { type Figure, isKnown, type Part } from "@shelf/rules/statistics/figures";
import type { GroupingName } from "@shelf/rules/statistics/groupings";

import type { Mark } from "../charts/mark";
import { openFigure } from "./figure-link";
import { exactFigure, monthName, shortFigure } from "./figure-words";

function colourOf(part: Part, format: string | undefined): string {
  if (!isKnown(part)) return palette.quiet;
  if ((part.figure ?? 0) < 0) return palette.danger;
  return FORMAT_OPTIONS.find(({ value }) => value === format)?.colour ?? palette.amber;
}

/**
 * Names and colours the parts of a figure, and links each to the items behind it. `within` is the
 * name of the group that is being split.
 */
export function marksOf(parts: Part[], whole: Figure, by: GroupingName, within?: string): Mark[] {
  const { measure } = whole;
  const sizeOf = ({ figure, currency }: Part): number =>
    currency === whole.currency ? Math.abs(figure ?? 0) : 0;
  const largest = parts.reduce((most, part) => Math.max(most, sizeOf(part)), 0);
  return parts.map((part) => {
    const { id, currency } = part;
    const where = { ...whole.where, [by]: id };
    const isMonth = by.startsWith("month") && isKnown(part);
    const name = isMonth ? monthName(id) : part.name;
    const exact = exactFigure(part, measure);
    return {
      key: id,
      size: sizeOf(part),
      unknown: !isKnown(part),
      name,
      shortName: isMonth ? monthName(id, "shortMonth") : name,
      shortFigure:
        currency === whole.currency ? shortFigure(part.figure, measure, largest) : currency,
      // "Films and series" is too long for every bar, so the chart's caption says it.
      exactFigure: measure === "works" ? numeral(part.known) : exact,
      spoken: `${name}: ${exact}`,
      colour: colourOf(part, where.format),
      open: () => openFigure({ measure, currency, where }, within ? `${within} · ${name}` : name),
    };
  });
}
