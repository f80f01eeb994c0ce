import { haptic } from "@/lib/haptics";
import { FORMAT_COLOURS, palette } from "@/ui/palette";
import type { Part } from "@shelf/rules/breakdown";
import { type Figure, type Grouping, UNKNOWN } from "@shelf/rules/figures";

import type { Mark } from "./charts/mark";
import { keyIn, openFigure } from "./figure-link";
import { columnName, exactFigure, figureName, shortFigure } from "./figure-words";

/** The currency and format that the whole screen is showing. */
export type Scope = Pick<Figure, "currency" | "format">;

export function scopeColour({ format }: Scope): string {
  return format ? FORMAT_COLOURS[format] : palette.amber;
}

/** Names and colours the parts of a figure, and links each to the items behind it. */
export function marksOf(parts: Part[], whole: Figure, by: Grouping): Mark[] {
  const largest = Math.max(...parts.map(({ figure }) => figure));
  return parts.map(({ key, figure }) => {
    const named = { ...whole, group: { by, key } };
    const exact = exactFigure(figure, whole);
    const format = keyIn(FORMAT_COLOURS, key) ?? whole.format;
    return {
      key,
      figure,
      label: columnName(by, key),
      shortFigure: shortFigure(figure, whole, largest),
      exactFigure: exact,
      spoken: `${figureName(named)}: ${exact}`,
      colour: key === UNKNOWN ? palette.quiet : scopeColour({ ...whole, format }),
      open: () => {
        haptic("tap");
        openFigure(named);
      },
    };
  });
}
