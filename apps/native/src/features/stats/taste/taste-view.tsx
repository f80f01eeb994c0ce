import type { ReactNode } from "react";
import { View } from "react-native";

import { Card } from "@/ui/card";
import { Section } from "@/ui/section";
import { breakdownOf, isKnown } from "@shelf/rules/statistics/figures";

import { BarList } from "../charts/bar-list";
import { ChartOrSentence } from "../charts/chart-or-sentence";
import { Deferred } from "../figures/deferred";
import { marksOf } from "../figures/marks-of";
import { type Scope, worksMeasure } from "../figures/scope";
import { YearBanner } from "../year/year-banner";
import { Extremes } from "./extremes";
import { ReleaseYears } from "./release-years";
import { TopPeople } from "./top-people";
import { ViewingCard } from "./viewing-card";

const TOP_GENRES = 6;

export function TasteView({ scope }: { scope: Scope }): ReactNode {
  return (
    <>
      <ViewingCard scope={scope} />
      <TopPeople scope={scope} by="director" />
      <Deferred>
        <TopPeople scope={scope} by="actor" />
        <Genres scope={scope} />
        <View className="gap-3">
          <ReleaseYears scope={scope} />
          <Extremes scope={scope} />
        </View>
        <YearBanner shelf={scope.shelf} />
      </Deferred>
    </>
  );
}

function Genres({ scope }: { scope: Scope }): ReactNode {
  const figure = { ...scope, measure: worksMeasure(scope.shelf) };
  const parts = breakdownOf(scope.shelf, figure, "genre");
  const marks = marksOf(parts, figure, "genre");
  if (!parts.some(isKnown)) return null;
  return (
    <Section title="Genres" caption="A film or series counts once in each of its genres">
      <ChartOrSentence marks={marks} sentence={({ name }) => `It is all ${name}.`}>
        <Card className="py-2">
          <BarList label="Genres" marks={marks} first={TOP_GENRES} />
        </Card>
      </ChartOrSentence>
    </Section>
  );
}
