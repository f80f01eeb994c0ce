import { type ReactNode, useState } from "react";

import { Section } from "@/ui/section";
import { breakdownOf, type Figure, isKnown, totalOf } from "@shelf/rules/statistics/figures";

import { ChartOrSentence } from "../charts/chart-or-sentence";
import { largestSize } from "../charts/mark";
import { Timeline } from "../charts/timeline";
import { ThinBars } from "../charts/timeline-drawings";
import { marksOf } from "../figures/marks-of";
import type { Scope } from "../figures/scope";
import { knownFor } from "./known-for";

const TITLE = "By year of release";

export function ReleaseYears({ scope }: { scope: Scope }): ReactNode {
  const [year, setYear] = useState<string>();
  const figure: Figure = { ...scope, measure: "films" };
  const parts = breakdownOf(scope.shelf, figure, "releaseYear");
  const marks = marksOf(parts.filter(isKnown), figure, "releaseYear");
  const largest = largestSize(marks);
  if (largest === 0) return null;

  const chosen = marks.findIndex(({ key }) => key === year);
  const selected = chosen >= 0 ? chosen : marks.findIndex(({ size }) => size === largest);
  return (
    <Section title={TITLE} caption={knownFor(parts, totalOf(scope.shelf, figure), "films")}>
      <ChartOrSentence
        marks={marks}
        sentence={({ name, exactFigure }) => `All from ${name}: ${exactFigure}.`}
      >
        <Timeline
          label={TITLE}
          marks={marks}
          selected={selected}
          onSelect={(index) => setYear(marks[index]?.key)}
          drawing={<ThinBars marks={marks} selected={selected} />}
        />
      </ChartOrSentence>
    </Section>
  );
}
