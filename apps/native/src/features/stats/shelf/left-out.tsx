import type { ReactNode } from "react";

import { Notice } from "@/ui/notice";
import { DEFAULT_CURRENCY } from "@shelf/rules/currencies";
import { type Figure, totalOf } from "@shelf/rules/statistics/figures";
import type { Shelf } from "@shelf/rules/statistics/owned-works";

import { openFigure } from "../figures/figure-link";
import { exactFigure } from "../figures/figure-words";

const NAMES = { match: "Not matched", facts: "No details yet" };

interface Props {
  shelf: Shelf;
  lacks: keyof typeof NAMES;
  /** What the section may get wrong because of them. */
  effect: string;
}

/** Counts and opens the items that a section cannot look inside. */
export function LeftOut({ shelf, lacks, effect }: Props): ReactNode {
  const figure: Figure = { measure: "count", currency: DEFAULT_CURRENCY, where: { lacks } };
  const total = totalOf(shelf, figure);
  if (total.outOf === 0) return null;
  return (
    <Notice
      message={`${NAMES[lacks]}: ${exactFigure(total, "count")}`}
      detail={effect}
      action={{ label: "Show", onPress: () => openFigure(figure, NAMES[lacks]) }}
    />
  );
}
